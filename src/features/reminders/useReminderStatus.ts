import type {UseQueryResult} from '@tanstack/react-query';

import {useServices} from '../services/ServicesContext';
import {usePersonalQuery} from '../storage/usePersonalQuery';
import {type ReminderStatus, syncReminders} from './reminderSync';

/** Synchronises the reminders and reports the outcome. As a personal query, it runs after each commit. */
export const useReminderStatus = (): UseQueryResult<ReminderStatus> => {
  const services = useServices();
  return usePersonalQuery(['reminderStatus'], () => syncReminders(services));
};
