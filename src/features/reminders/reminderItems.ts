import type {SqlReader} from '../../shared/database/database';
import {toInstant, type ZonedTime} from '../../shared/datetime/zonedTime';
import {REMINDER_KIND_NAMES, REMINDER_KINDS} from './kinds/reminderKinds';
import type {ReminderItem} from './reminder';

/** Reads what is still open, of every kind and for all profiles. */
export const listReminderItems = async (
  reader: SqlReader,
  now: ZonedTime,
): Promise<ReminderItem[]> => {
  const items: ReminderItem[] = [];
  for (const kind of REMINDER_KIND_NAMES) {
    for (const occurrence of await REMINDER_KINDS[kind].listOccurrences(reader, now)) {
      const dueAt = occurrence.dueAt ?? toInstant(occurrence, now.timeZone);
      items.push({...occurrence, kind, dueAt});
    }
  }
  return items;
};
