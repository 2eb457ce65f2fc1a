import {z} from 'zod';

import type {Setting} from '../settings/settingsRepository';

/** Whether notifications name medicines. Null until the user has been offered the choice. */
export const MEDICINE_NAMES_SETTING: Setting<boolean | null> = {
  name: 'showMedicineNames',
  schema: z.boolean().nullable(),
  defaultValue: null,
};
