import {useEffect} from 'react';

import type {Commit} from '../../shared/database/database';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {useServices} from '../core/services/ServicesContext';
import {LANGUAGE_SETTING} from '../core/settings/appearanceSettings';
import {useSaveSetting, useSetting} from '../core/settings/useSetting';
import {
  KNOWN_TIME_ZONE_SETTING,
  MEDICINE_NAMES_SETTING,
  TEST_REMINDER_SETTING,
} from '../reminderSetup/reminderSettings';
import {useNotificationPermission} from '../reminderSetup/useNotificationPermission';
import {useReminderStatus, useStartReminderSync} from './useReminderStatus';

const hasWrittenRecords = ({writtenTables}: Commit): boolean =>
  writtenTables === 'all' || writtenTables.some(table => table !== 'settings');

/** Synchronises at start, in the foreground, and when a record or another input of the plan changes. */
export const useReminderSynchronisation = (): void => {
  const {appLifecycle, database} = useServices();
  const startSync = useStartReminderSync();
  const status = useReminderStatus();
  const permission = useNotificationPermission();
  const {timeZone, today} = useCurrentTime();
  const language = useSetting(LANGUAGE_SETTING);
  const showsNames = useSetting(MEDICINE_NAMES_SETTING);
  const testReminderAt = useSetting(TEST_REMINDER_SETTING);
  const saveKnownTimeZone = useSaveSetting(KNOWN_TIME_ZONE_SETTING);
  const isFirstReminder =
    useSetting(KNOWN_TIME_ZONE_SETTING) === null &&
    status.kind === 'succeeded' &&
    status.plannedCount > 0;

  useEffect(startSync, [
    startSync,
    permission,
    timeZone,
    today,
    language,
    showsNames,
    testReminderAt,
  ]);

  useEffect(
    () => database.subscribeToCommits(commit => hasWrittenRecords(commit) && startSync()),
    [database, startSync],
  );

  useEffect(
    () => appLifecycle.subscribeToState(state => state === 'active' && startSync()),
    [appLifecycle, startSync],
  );

  useEffect(() => {
    if (isFirstReminder) {
      saveKnownTimeZone(timeZone);
    }
  }, [isFirstReminder, saveKnownTimeZone, timeZone]);
};
