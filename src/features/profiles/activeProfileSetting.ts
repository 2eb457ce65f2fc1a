import {z} from 'zod';

import type {Setting} from '../core/settings/settingsRepository';

export const ACTIVE_PROFILE_SETTING: Setting<string | null> = {
  name: 'activeProfileId',
  schema: z.string().nullable(),
  defaultValue: null,
};
