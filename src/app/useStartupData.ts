import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {listProfiles, type Profile} from '../features/profiles/profileRepository';
import {getServices, type Services} from '../features/services/services';
import {readStoredSettings, type StoredSettings} from '../features/settings/settingsRepository';
import {deleteSharedFiles} from '../features/sharing/sharedFiles';
import {PERSONAL_QUERY_KEY, refreshPersonalQueries} from '../features/storage/usePersonalQuery';
import {useDependencies} from '../shared/dependencies/DependenciesContext';

type StartupData = {
  data?: {services: Services; profiles: Profile[]; settings: StoredSettings};
  hasFailed: boolean;
  retryStartup: () => void;
};

/** Opens the personal database and keeps the profiles and settings, which every screen reads. */
export const useStartupData = (): StartupData => {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  // The previous process may have ended while a report was being shared.
  useEffect(() => {
    deleteSharedFiles(dependencies.fileStorage);
  }, [dependencies]);
  const servicesQuery = useQuery({
    queryKey: ['services'],
    queryFn: () => getServices(dependencies),
  });
  const services = servicesQuery.data;
  const recordsQuery = useQuery({
    queryKey: [PERSONAL_QUERY_KEY, 'profilesAndSettings'],
    queryFn: services
      ? async () => ({
          profiles: await listProfiles(services.database),
          settings: await readStoredSettings(services.database),
        })
      : skipToken,
  });
  useEffect(
    () => services?.database.subscribeToCommits(() => refreshPersonalQueries(queryClient)),
    [services, queryClient],
  );

  return {
    data: services && recordsQuery.data && {services, ...recordsQuery.data},
    hasFailed: servicesQuery.isError || recordsQuery.isError,
    retryStartup: () => (services ? recordsQuery : servicesQuery).refetch(),
  };
};
