import {useEffect} from 'react';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {deleteSharedFiles} from './sharedFiles';

/** Deletes the files of earlier shares when the component mounts and when it unmounts. */
export const useSharedFileCleanup = (): void => {
  const {fileStorage} = useDependencies();
  useEffect(() => {
    const startCleanup = (): void => {
      // The next cleanup retries a failed one, and the user can do nothing about it.
      deleteSharedFiles(fileStorage).catch(() => {});
    };
    startCleanup();
    return startCleanup;
  }, [fileStorage]);
};
