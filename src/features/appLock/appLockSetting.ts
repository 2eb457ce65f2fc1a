import {z} from 'zod';

import type {Setting} from '../core/settings/settingsRepository';

/** The authority on whether the lock is on. Secrets can outlive an uninstall or miss a restore. */
export const APP_LOCK_SETTING: Setting<boolean> = {
  name: 'appLock',
  schema: z.boolean(),
  defaultValue: false,
};
