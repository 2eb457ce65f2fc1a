import type {Migration} from '../../../../shared/database/schema';

export const DIARIES_MIGRATION: Migration = [
  // An entry fills only the columns of its diary type.
  `CREATE TABLE diary_entries (
    id TEXT PRIMARY KEY NOT NULL,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    diary_type TEXT NOT NULL,
    recorded_at TEXT NOT NULL,
    note TEXT,
    systolic INTEGER,
    diastolic INTEGER,
    pulse INTEGER,
    glucose_mg_per_dl INTEGER,
    context TEXT,
    weight_kg REAL,
    intensity INTEGER,
    duration_minutes INTEGER,
    medication_taken TEXT,
    flow INTEGER,
    pain INTEGER,
    symptoms_json TEXT
  )`,
  'CREATE INDEX diary_entries_by_time ON diary_entries (profile_id, diary_type, recorded_at)',
  `CREATE TABLE diary_preferences (
    profile_id TEXT PRIMARY KEY NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    glucose_unit TEXT NOT NULL
  )`,
  `CREATE TABLE measurement_reminders (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    diary_type TEXT NOT NULL,
    time TEXT NOT NULL,
    PRIMARY KEY (profile_id, diary_type)
  )`,
];
