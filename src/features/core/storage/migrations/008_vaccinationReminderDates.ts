import type {Migration} from '../../../../shared/database/schema';

export const VACCINATION_REMINDER_DATES_MIGRATION: Migration = [
  'ALTER TABLE vaccination_reminders ADD COLUMN created_date TEXT',
];
