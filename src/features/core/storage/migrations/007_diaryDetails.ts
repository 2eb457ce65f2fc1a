import type {Migration} from '../../../../shared/database/schema';

export const DIARY_DETAILS_MIGRATION: Migration = [
  // One row per time. All rows of a diary have the same end_date.
  `CREATE TABLE new_measurement_reminders (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    diary_type TEXT NOT NULL,
    time TEXT NOT NULL,
    starts_at TEXT,
    end_date TEXT,
    PRIMARY KEY (profile_id, diary_type, time)
  )`,
  `INSERT INTO new_measurement_reminders (profile_id, diary_type, time)
   SELECT profile_id, diary_type, time FROM measurement_reminders`,
  'DROP TABLE measurement_reminders',
  'ALTER TABLE new_measurement_reminders RENAME TO measurement_reminders',
];
