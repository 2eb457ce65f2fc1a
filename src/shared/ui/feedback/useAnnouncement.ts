import {useEffect} from 'react';

import {useDependencies} from '../../dependencies/DependenciesContext';

/** Has the screen reader speak `text` when it appears or changes. */
export const useAnnouncement = (text: string | undefined): void => {
  const {screenReader} = useDependencies();
  useEffect(() => {
    if (text) {
      screenReader.announceText(text);
    }
  }, [screenReader, text]);
};
