import type {Migration} from '../../../../shared/database/schema';

export const MEDICATION_PLANS_MIGRATION: Migration = [
  // The latest plan that was saved for each profile.
  `CREATE TABLE medication_plans (
    profile_id TEXT PRIMARY KEY NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    issued_at TEXT,
    notes_json TEXT NOT NULL
  )`,
  // The plan row that a medication was last saved from.
  `CREATE TABLE medication_plan_rows (
    medication_id TEXT PRIMARY KEY NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    row_json TEXT NOT NULL
  )`,
];
