import type {Migration} from '../../../../shared/database/schema';

export const SUPPLY_MIGRATION: Migration = [
  "ALTER TABLE medications ADD COLUMN stock_counted_at TEXT NOT NULL DEFAULT ''",
  "ALTER TABLE medications ADD COLUMN refill_armed_at TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE medications ADD COLUMN refill_lead_days INTEGER NOT NULL DEFAULT 10',
  'ALTER TABLE medications ADD COLUMN order_date TEXT',
  // The time of the last count is unknown, and the earliest possible one never delays a reminder.
  // A taken dose without a deduction shows that the present stock was entered after it.
  `UPDATE medications SET refill_armed_at = created_at, stock_counted_at = COALESCE(
    (SELECT MAX(logged_at) FROM intake_logs
     WHERE medication_id = medications.id AND state = 'taken' AND deducted_thousandths = 0
       AND dose_unit = medications.stock_unit),
    created_at)`,
  `CREATE TABLE practices (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    phone TEXT,
    email TEXT
  )`,
  `CREATE TABLE medication_practices (
    medication_id TEXT PRIMARY KEY NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    practice_id TEXT NOT NULL REFERENCES practices (id) ON DELETE CASCADE
  )`,
  // A trigger also covers cascades, so that a deleted profile leaves none of its practices behind.
  `CREATE TRIGGER delete_unused_practice AFTER DELETE ON medication_practices BEGIN
    DELETE FROM practices
    WHERE id = OLD.practice_id AND id NOT IN (SELECT practice_id FROM medication_practices);
  END`,
];
