import {useEffect} from 'react';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {useSaveSetting, useSetting} from '../settings/useSetting';
import {KNOWN_TIME_ZONE_SETTING} from './reminderSettings';
import {useNotificationPermission} from './useNotificationPermission';
import {useReminderStatus} from './useReminderStatus';

/** Synchronises at start, after each commit, in the foreground, and when the phone's state changes. */
export const useReminderSynchronisation = (): void => {
  const {appLifecycle} = useDependencies();
  const {data: status, refetch} = useReminderStatus();
  const permission = useNotificationPermission();
  const {timeZone, today} = useCurrentTime();
  const saveKnownTimeZone = useSaveSetting(KNOWN_TIME_ZONE_SETTING);
  const isFirstReminder =
    useSetting(KNOWN_TIME_ZONE_SETTING) === null && Boolean(status?.plannedCount);

  useEffect(() => {
    refetch();
  }, [permission, timeZone, today, refetch]);

  useEffect(
    () => appLifecycle.subscribeToState(state => state === 'active' && refetch()),
    [appLifecycle, refetch],
  );

  useEffect(() => {
    if (isFirstReminder) {
      saveKnownTimeZone(timeZone);
    }
  }, [isFirstReminder, saveKnownTimeZone, timeZone]);
};
