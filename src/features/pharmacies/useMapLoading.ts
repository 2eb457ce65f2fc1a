import {useEffect, useState} from 'react';

const MAP_LOAD_TIMEOUT_MS = 10_000;

type MapLoading = {hasFailed: boolean; onLoad: () => void; onLoadError: () => void};

/** A map that neither loads nor reports an error counts as failed after a timeout. */
export const useMapLoading = (): MapLoading => {
  const [state, setState] = useState<'loading' | 'loaded' | 'timedOut' | 'failed'>('loading');
  useEffect(() => {
    if (state === 'loading') {
      const timer = setTimeout(() => setState('timedOut'), MAP_LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [state]);
  return {
    hasFailed: state === 'failed' || state === 'timedOut',
    // The map also reports a finished load when its tiles have failed.
    onLoad: () => setState(current => (current === 'failed' ? current : 'loaded')),
    onLoadError: () => setState('failed'),
  };
};
