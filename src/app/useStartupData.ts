import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useServices} from '../features/core/services/ServicesContext';
import {
  readStoredSettings,
  type StoredSettings,
} from '../features/core/settings/settingsRepository';
import {refreshPersonalQueries, usePersonalQuery} from '../features/core/storage/usePersonalQuery';
import {listProfiles, type Profile} from '../features/profiles/profileRepository';
import {deleteSharedFiles} from '../features/sharing/sharedFiles';

type StartupData = {profiles: Profile[]; settings: StoredSettings};

/** Opens the personal database and keeps the profiles and settings, which every screen reads. */
export const useStartupData = (): UseQueryResult<StartupData> => {
  const {database, fileStorage} = useServices();
  const queryClient = useQueryClient();
  // The previous process may have ended while a report was being shared.
  useEffect(() => {
    void deleteSharedFiles(fileStorage);
  }, [fileStorage]);
  useEffect(
    () => database.subscribeToCommits(() => refreshPersonalQueries(queryClient)),
    [database, queryClient],
  );
  return usePersonalQuery(['profilesAndSettings'], async reader => ({
    profiles: await listProfiles(reader),
    settings: await readStoredSettings(reader),
  }));
};
