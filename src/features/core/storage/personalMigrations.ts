import type {Migration} from '../../../shared/database/schema';
import {PROFILES_MIGRATION} from './migrations/001_profiles';
import {MEDICATIONS_MIGRATION} from './migrations/002_medications';
import {VACCINATIONS_MIGRATION} from './migrations/003_vaccinations';
import {DIARIES_MIGRATION} from './migrations/004_diaries';
import {REMINDERS_MIGRATION} from './migrations/005_reminders';
import {MEDICATION_PLANS_MIGRATION} from './migrations/006_medicationPlans';
import {DIARY_DETAILS_MIGRATION} from './migrations/007_diaryDetails';
import {VACCINATION_REMINDER_DATES_MIGRATION} from './migrations/008_vaccinationReminderDates';
import {DOSE_TIMELINE_MIGRATION} from './migrations/009_doseTimeline';
import {SUPPLY_MIGRATION} from './migrations/010_supply';
import {CABINET_MIGRATION} from './migrations/011_cabinet';

/** The schema version is the length of this list. Append to it; never edit a released migration. */
export const PERSONAL_MIGRATIONS: Migration[] = [
  PROFILES_MIGRATION,
  MEDICATIONS_MIGRATION,
  VACCINATIONS_MIGRATION,
  DIARIES_MIGRATION,
  REMINDERS_MIGRATION,
  MEDICATION_PLANS_MIGRATION,
  DIARY_DETAILS_MIGRATION,
  VACCINATION_REMINDER_DATES_MIGRATION,
  DOSE_TIMELINE_MIGRATION,
  SUPPLY_MIGRATION,
  CABINET_MIGRATION,
];
