import {useCallback, useEffect, useRef, useState} from 'react';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import type {PositionResult} from '../../shared/dependencies/deviceServices';
import type {PositionState} from './pharmacySearch';

export type PositionControls = {
  position: PositionState;
  requestPosition: () => void;
  /** Never asks for the permission. */
  refreshPosition: () => void;
};

/** Determines the phone's position on mount and on each return to the foreground. */
export const usePosition = (): PositionControls => {
  const {appLifecycle, geolocation} = useDependencies();
  const [position, setPosition] = useState<PositionState>({kind: 'locating'});
  const isRequestPending = useRef(false);

  const updatePosition = useCallback(async (getPosition: () => Promise<PositionResult>) => {
    // Android reports the end of its permission dialog as a return to the foreground.
    if (!isRequestPending.current) {
      isRequestPending.current = true;
      setPosition(await getPosition());
      isRequestPending.current = false;
    }
  }, []);

  useEffect(() => {
    void updatePosition(geolocation.getCurrentPosition);
    return appLifecycle.subscribeToState(
      state => state === 'active' && updatePosition(geolocation.refreshPosition),
    );
  }, [appLifecycle, geolocation, updatePosition]);

  return {
    position,
    refreshPosition: () => updatePosition(geolocation.refreshPosition),
    requestPosition: () => {
      setPosition(current => (current.kind === 'located' ? current : {kind: 'locating'}));
      void updatePosition(geolocation.getCurrentPosition);
    },
  };
};
