import {z} from 'zod';

import type {Setting} from '../core/settings/settingsRepository';

export const EXPIRY_REMINDER_SETTING: Setting<boolean> = {
  name: 'expiryReminder',
  schema: z.boolean(),
  defaultValue: true,
};
