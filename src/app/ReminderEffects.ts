import {useNotificationNavigation} from '../features/reminders/useNotificationNavigation';
import {useReminderSynchronisation} from '../features/reminders/useReminderSynchronisation';

/** A component of its own, so that its render each minute does not render the navigators. */
export const ReminderEffects = (): null => {
  useReminderSynchronisation();
  useNotificationNavigation();
  return null;
};
