import {useRef, useState} from 'react';

import type {ScannerParams} from '../products/productRouteParams';
import {useServices} from '../services/ServicesContext';
import type {PackBarcode} from './packBarcode';
import {lookUpPack, type PackLookup, type PackMatch} from './packLookup';

export type PackScanState = {kind: 'scanning'} | {kind: 'lookingUp'} | PackLookup;

type PackScan = {
  state: PackScanState;
  /** For the camera, which reports a code in every frame. Looks each text up once. */
  handleScan: (text: string) => void;
  lookUpText: (text: string) => void;
  retryLookup: () => void;
};

/** Calls `onSingleMatch` when a code has exactly one match. Several are left in `state`. */
export const usePackScan = (
  purpose: ScannerParams['purpose'],
  onSingleMatch: (match: PackMatch, barcode: PackBarcode) => void,
): PackScan => {
  const services = useServices();
  const [state, setState] = useState<PackScanState>({kind: 'scanning'});
  // Refs, because several frames can arrive before the next render.
  const isLatched = useRef(false);
  const scannedTexts = useRef(new Set<string>());
  const lastText = useRef('');

  const lookUpText = async (text: string): Promise<void> => {
    if (isLatched.current) {
      return;
    }
    isLatched.current = true;
    scannedTexts.current.add(text);
    lastText.current = text;
    setState({kind: 'lookingUp'});
    const lookup = await lookUpPack(services, text, purpose);
    setState(lookup);
    if (lookup.kind === 'matched' && lookup.matches.length === 1) {
      onSingleMatch(lookup.matches[0], lookup.barcode);
    }
    isLatched.current = false;
  };

  return {
    state,
    handleScan: text => {
      if (!scannedTexts.current.has(text)) {
        lookUpText(text);
      }
    },
    lookUpText,
    retryLookup: () => lookUpText(lastText.current),
  };
};
