import type {Migration} from '../../../../shared/database/schema';

export const MEDICATIONS_MIGRATION: Migration = [
  `CREATE TABLE medications (
    id TEXT PRIMARY KEY NOT NULL,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    product_id TEXT,
    name TEXT NOT NULL CHECK (name <> ''),
    dose_thousandths INTEGER NOT NULL CHECK (dose_thousandths > 0),
    dose_unit TEXT NOT NULL,
    frequency_json TEXT,
    intake_advice TEXT,
    notes TEXT,
    photo_uri TEXT,
    start_date TEXT NOT NULL,
    end_date TEXT CHECK (end_date >= start_date),
    status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'ended')),
    stock_thousandths INTEGER CHECK (stock_thousandths >= 0),
    refill_threshold_thousandths INTEGER,
    refill_reminder INTEGER NOT NULL,
    threshold_reached_at TEXT,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX medications_by_profile ON medications (profile_id)',
  `CREATE TABLE intake_times (
    medication_id TEXT NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    time TEXT NOT NULL,
    dose_thousandths INTEGER NOT NULL CHECK (dose_thousandths > 0),
    reminder_on INTEGER NOT NULL,
    PRIMARY KEY (medication_id, time)
  )`,
  `CREATE TABLE intake_schedules (
    id TEXT PRIMARY KEY NOT NULL,
    medication_id TEXT NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    time TEXT NOT NULL,
    dose_thousandths INTEGER NOT NULL CHECK (dose_thousandths > 0),
    dose_unit TEXT NOT NULL,
    reminder_on INTEGER NOT NULL,
    frequency_json TEXT NOT NULL,
    anchor_date TEXT NOT NULL,
    first_date TEXT NOT NULL,
    last_date TEXT NOT NULL CHECK (last_date >= first_date)
  )`,
  // A search by `last_date` skips every period that closed before the requested dates.
  'CREATE INDEX intake_schedules_by_medication ON intake_schedules (medication_id, last_date, first_date)',
  `CREATE TABLE intake_logs (
    medication_id TEXT NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    time TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('taken', 'skipped')),
    dose_thousandths INTEGER NOT NULL,
    dose_unit TEXT NOT NULL,
    deducted_thousandths INTEGER NOT NULL,
    logged_at TEXT NOT NULL,
    PRIMARY KEY (medication_id, date, time)
  )`,
  `CREATE TABLE as_needed_logs (
    id TEXT PRIMARY KEY NOT NULL,
    medication_id TEXT NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    time TEXT NOT NULL,
    dose_thousandths INTEGER NOT NULL CHECK (dose_thousandths > 0),
    dose_unit TEXT NOT NULL,
    deducted_thousandths INTEGER NOT NULL,
    taken_at TEXT NOT NULL
  )`,
  'CREATE INDEX as_needed_logs_by_date ON as_needed_logs (medication_id, date)',
  'CREATE INDEX as_needed_logs_by_instant ON as_needed_logs (medication_id, taken_at)',
];
