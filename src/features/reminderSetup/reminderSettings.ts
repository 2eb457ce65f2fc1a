import {z} from 'zod';

import type {Setting} from '../core/settings/settingsRepository';

/** Whether notifications name medicines. Null until the user has been offered the choice. */
export const MEDICINE_NAMES_SETTING: Setting<boolean | null> = {
  name: 'showMedicineNames',
  schema: z.boolean().nullable(),
  defaultValue: null,
};

/** The instant of the last requested test reminder. */
export const TEST_REMINDER_SETTING: Setting<string | null> = {
  name: 'testReminderAt',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** The zone that the user knows reminders to follow. A different phone zone shows a notice. */
export const KNOWN_TIME_ZONE_SETTING: Setting<string | null> = {
  name: 'knownTimeZone',
  schema: z.string().nullable(),
  defaultValue: null,
};
