import {EXPIRY_REMINDER_SETTING} from '../cabinet/expiryReminderSetting';
import {LANGUAGE_SETTING, THEME_SETTING} from '../core/settings/appearanceSettings';
import {PERIOD_TIMES_SETTING} from '../medicationPlans/periodTimes';
import {FAVOURITE_PHARMACY_SETTING} from '../pharmacies/favouritePharmacySetting';
import {ACTIVE_PROFILE_SETTING} from '../profiles/activeProfileSetting';
import {MEDICINE_NAMES_SETTING} from '../reminderSetup/reminderSettings';

/** Every other setting, such as the app lock, belongs to the device and is never transferred. */
const PORTABLE_SETTINGS = [
  ACTIVE_PROFILE_SETTING,
  EXPIRY_REMINDER_SETTING,
  FAVOURITE_PHARMACY_SETTING,
  LANGUAGE_SETTING,
  MEDICINE_NAMES_SETTING,
  PERIOD_TIMES_SETTING,
  THEME_SETTING,
];

/** An SQL condition on a row of `settings`. */
export const IS_PORTABLE_SETTING = `name IN (${PORTABLE_SETTINGS.map(({name}) => `'${name}'`).join(', ')})`;
