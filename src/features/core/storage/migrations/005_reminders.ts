import type {Migration} from '../../../../shared/database/schema';

export const REMINDERS_MIGRATION: Migration = [
  `CREATE TABLE intake_snoozes (
    medication_id TEXT NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    time TEXT NOT NULL,
    snoozed_until TEXT NOT NULL,
    PRIMARY KEY (medication_id, date, time)
  )`,
  'CREATE INDEX intake_snoozes_by_end ON intake_snoozes (snoozed_until)',
];
