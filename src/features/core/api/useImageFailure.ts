import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {REMOTE_QUERY_KEY} from './useRemoteQuery';

type ImageFailure = {hasFailed: boolean; reportFailure: () => void};

/** Remembers that the image at `path` failed to load, until the backend next answers a request. */
export const useImageFailure = (path: string): ImageFailure => {
  const queryClient = useQueryClient();
  // A list recycles its rows, so the failure is stored with its path.
  const [failedPath, setFailedPath] = useState<string>();
  const hasFailed = failedPath === path;

  useEffect(() => {
    if (!hasFailed) {
      return;
    }
    return queryClient.getQueryCache().subscribe(event => {
      const {queryKey} = event.query;
      const isRequest = queryKey[0] === REMOTE_QUERY_KEY && queryKey.at(-1) === 'network';
      if (isRequest && event.type === 'updated' && event.action.type === 'success') {
        setFailedPath(undefined);
      }
    });
  }, [hasFailed, queryClient]);

  return {hasFailed, reportFailure: () => setFailedPath(path)};
};
