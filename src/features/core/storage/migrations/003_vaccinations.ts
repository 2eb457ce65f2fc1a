import type {Migration} from '../../../../shared/database/schema';

export const VACCINATIONS_MIGRATION: Migration = [
  `CREATE TABLE vaccinations (
    id TEXT PRIMARY KEY NOT NULL,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    vaccine_code TEXT,
    vaccine_name TEXT NOT NULL,
    disease_codes_json TEXT NOT NULL DEFAULT '[]',
    date TEXT NOT NULL,
    dose_number INTEGER,
    batch TEXT,
    vaccination_location TEXT,
    notes TEXT
  )`,
  `CREATE TABLE vaccination_reminders (
    id TEXT PRIMARY KEY NOT NULL,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    vaccination_id TEXT UNIQUE REFERENCES vaccinations (id) ON DELETE CASCADE,
    due_date TEXT NOT NULL,
    title TEXT NOT NULL,
    disease_codes_json TEXT NOT NULL DEFAULT '[]',
    is_completed INTEGER NOT NULL
  )`,
];
