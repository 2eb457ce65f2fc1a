import {useEffect, useRef, useState} from 'react';

import {useServices} from '../core/services/ServicesContext';
import type {ScannerParams} from '../products/productRouteParams';
import type {PackBarcode} from './packBarcode';
import {lookUpPack, type PackLookup, type PackMatch} from './packLookup';
import {createScanFilter} from './scanFilter';

export type PackScanState = {kind: 'scanning'} | {kind: 'lookingUp'} | PackLookup;

type InputSource = 'camera' | 'keyboard';

type PackScan = {
  state: PackScanState;
  /** Where the text of the latest lookup came from. */
  inputSource: InputSource;
  /** For the camera, which reports a code in every frame. Looks it up when it comes into view. */
  handleScan: (text: string) => void;
  lookUpTypedText: (text: string) => void;
  retryLookup: () => void;
};

/** Calls `onSingleMatch` when a code has exactly one match. Several are left in `state`. */
export const usePackScan = (
  purpose: ScannerParams['purpose'],
  onSingleMatch: (match: PackMatch, barcode: PackBarcode) => void,
): PackScan => {
  const services = useServices();
  const [state, setState] = useState<PackScanState>({kind: 'scanning'});
  const [inputSource, setInputSource] = useState<InputSource>('camera');
  // Refs, because several frames can arrive before the next render.
  const isLookupPending = useRef(false);
  const lastText = useRef('');
  const [scanFilter] = useState(createScanFilter);
  const {clock, networkState} = services;
  useEffect(
    () => networkState.subscribeToConnection(isConnected => isConnected && scanFilter.clearScans()),
    [networkState, scanFilter],
  );

  const lookUpText = async (text: string, source: InputSource): Promise<void> => {
    if (isLookupPending.current) {
      return;
    }
    isLookupPending.current = true;
    lastText.current = text;
    setInputSource(source);
    setState({kind: 'lookingUp'});
    const lookup = await lookUpPack(services, text, purpose);
    setState(lookup);
    if (lookup.kind === 'matched' && lookup.matches.length === 1) {
      onSingleMatch(lookup.matches[0], lookup.barcode);
    }
    isLookupPending.current = false;
  };

  return {
    state,
    inputSource,
    handleScan: text => {
      // A code that appears during a lookup stays new, so that it is looked up afterwards.
      if (isLookupPending.current && !scanFilter.hasScan(text)) {
        return;
      }
      const isNewInView = scanFilter.acceptScan(text, clock.getCurrentTime());
      if (isNewInView && !(state.kind === 'matched' && text === lastText.current)) {
        void lookUpText(text, 'camera');
      }
    },
    lookUpTypedText: text => lookUpText(text, 'keyboard'),
    retryLookup: () => lookUpText(lastText.current, inputSource),
  };
};
