import {useCallback, useEffect, useRef, useState} from 'react';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {useExternalLinks} from '../links/useExternalLinks';
import type {PositionState} from './pharmacySearch';

export type PositionControls = {
  position: PositionState;
  requestPosition: () => void;
  openLocationSettings: () => void;
};

/** Determines the phone's position on mount and on each return to the foreground. */
export const usePosition = (): PositionControls => {
  const {appLifecycle, geolocation} = useDependencies();
  const {openAppSettings} = useExternalLinks();
  const [position, setPosition] = useState<PositionState>({kind: 'locating'});
  // Android reports its permission dialog as a return to the foreground, which must not ask again.
  const updatesInForeground = useRef(false);

  const updatePosition = useCallback(async () => {
    updatesInForeground.current = false;
    const result = await geolocation.getCurrentPosition();
    updatesInForeground.current = result.kind !== 'denied';
    setPosition(result);
  }, [geolocation]);

  useEffect(() => {
    updatePosition();
    return appLifecycle.subscribeToState(
      state => state === 'active' && updatesInForeground.current && updatePosition(),
    );
  }, [appLifecycle, updatePosition]);

  return {
    position,
    requestPosition: () => {
      setPosition(current => (current.kind === 'located' ? current : {kind: 'locating'}));
      updatePosition();
    },
    openLocationSettings: () => {
      updatesInForeground.current = true;
      openAppSettings();
    },
  };
};
