import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import type {NotificationPermissionStatus} from '../../shared/dependencies/notifier';

const PERMISSION_QUERY_KEY = ['reminders', 'permission'];

/** Returns the system's current answer, which the user can change while the app is inactive. */
export const useNotificationPermission = (): NotificationPermissionStatus | undefined => {
  const {appLifecycle, notifier} = useDependencies();
  const {data, refetch} = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: notifier.getPermissionStatus,
    staleTime: 0,
  });
  useEffect(
    () => appLifecycle.subscribeToState(state => state === 'active' && refetch()),
    [appLifecycle, refetch],
  );
  return data;
};

/** Returns a function that shows the system's prompt, if the system still asks. It never rejects. */
export const useRequestNotificationPermission = (): (() => Promise<void>) => {
  const {notifier} = useDependencies();
  const queryClient = useQueryClient();
  return async () => {
    // A failed request leaves the permission missing, which the permission banner reports.
    await notifier.requestPermission().catch(() => {});
    await queryClient.invalidateQueries({queryKey: PERMISSION_QUERY_KEY});
  };
};
