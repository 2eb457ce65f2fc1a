import {useEffect} from 'react';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {deleteSharedFiles} from './sharedFiles';

/** Deletes the shared files when the screen closes. */
export const useSharedFileCleanup = (): void => {
  const {fileStorage} = useDependencies();
  useEffect(
    () => () => {
      void deleteSharedFiles(fileStorage);
    },
    [fileStorage],
  );
};
