import {z} from 'zod';

import type {ColorScheme} from '../../../shared/theme/colors';
import type {Language} from '../../localisation/i18n';
import type {Setting} from './settingsRepository';

export const LANGUAGE_SETTING: Setting<Language | 'system'> = {
  name: 'language',
  schema: z.enum(['system', 'de', 'en']),
  defaultValue: 'system',
};

export const THEME_SETTING: Setting<ColorScheme | 'system'> = {
  name: 'theme',
  schema: z.enum(['system', 'light', 'dark']),
  defaultValue: 'system',
};
