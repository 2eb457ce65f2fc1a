import type {Migration} from '../../../shared/database/database';

export const DIARIES_MIGRATION: Migration = [
  `CREATE TABLE measurement_reminders (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    diary_type TEXT NOT NULL,
    time TEXT NOT NULL,
    PRIMARY KEY (profile_id, diary_type)
  )`,
];
