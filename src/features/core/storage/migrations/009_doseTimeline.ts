import {z} from 'zod';

import type {Transaction} from '../../../../shared/database/database';
import type {Migration} from '../../../../shared/database/schema';
import {convertSchedules} from './doseTimelineConversion';

const planSourceSchema = z.object({
  row: z.object({
    substances: z.array(z.object({name: z.string().optional()})),
    reason: z.string().optional(),
  }),
});

const copyPlanDetails = async (transaction: Transaction): Promise<void> => {
  const sources = await transaction.selectRows<{id: string; json: string}>(
    'SELECT medication_id AS id, row_json AS json FROM medication_plan_rows',
  );
  for (const {id, json} of sources) {
    const {substances, reason} = planSourceSchema.parse(JSON.parse(json)).row;
    await transaction.executeStatement(
      'UPDATE medications SET substances_json = ?, reason = ? WHERE id = ?',
      [JSON.stringify(substances.flatMap(({name}) => name ?? [])), reason ?? null, id],
    );
  }
};

export const DOSE_TIMELINE_MIGRATION: Migration = [
  `CREATE TABLE regimen_versions (
    medication_id TEXT NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    starts_at TEXT NOT NULL,
    regimen_json TEXT NOT NULL,
    saved_at TEXT NOT NULL,
    former_name TEXT,
    PRIMARY KEY (medication_id, starts_at)
  )`,
  // An open pause ends at 9999-12-31T24:00, so that one index range finds open and closed ones.
  `CREATE TABLE medication_pauses (
    medication_id TEXT NOT NULL REFERENCES medications (id) ON DELETE CASCADE,
    starts_at TEXT NOT NULL,
    ends_at TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('paused', 'ended')),
    PRIMARY KEY (medication_id, ends_at)
  )`,
  convertSchedules,
  `CREATE TABLE new_medications (
    id TEXT PRIMARY KEY NOT NULL,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    product_id TEXT,
    name TEXT NOT NULL CHECK (name <> ''),
    substances_json TEXT NOT NULL DEFAULT '[]',
    composition_key TEXT,
    form_category TEXT,
    reason TEXT,
    intake_advice TEXT,
    notes TEXT,
    photo_uri TEXT,
    has_intake_reminders INTEGER NOT NULL DEFAULT 1,
    muted_times_json TEXT NOT NULL DEFAULT '[]',
    has_follow_up_reminders INTEGER NOT NULL DEFAULT 0,
    stock_unit TEXT NOT NULL DEFAULT '',
    stock_thousandths INTEGER CHECK (stock_thousandths >= 0),
    refill_threshold_thousandths INTEGER,
    refill_reminder INTEGER NOT NULL DEFAULT 0,
    threshold_reached_at TEXT,
    created_at TEXT NOT NULL
  )`,
  `INSERT INTO new_medications (id, profile_id, product_id, name, intake_advice, notes, photo_uri,
     stock_unit, stock_thousandths, refill_threshold_thousandths, refill_reminder,
     threshold_reached_at, created_at, has_intake_reminders)
   SELECT id, profile_id, product_id, name, intake_advice, notes, photo_uri,
     dose_unit, stock_thousandths, refill_threshold_thousandths, refill_reminder,
     threshold_reached_at, created_at,
     (SELECT COALESCE(MAX(reminder_on), 1) FROM intake_times WHERE medication_id = medications.id)
   FROM medications ORDER BY rowid`,
  `UPDATE new_medications SET muted_times_json = (
     SELECT '[' || COALESCE(GROUP_CONCAT('"' || time || '"'), '') || ']' FROM intake_times
     WHERE medication_id = new_medications.id AND reminder_on = 0)
   WHERE has_intake_reminders = 1`,
  'DROP TABLE intake_schedules',
  'DROP TABLE intake_times',
  'DROP TABLE medications',
  'ALTER TABLE new_medications RENAME TO medications',
  'CREATE INDEX medications_by_profile ON medications (profile_id)',
  'ALTER TABLE intake_logs ADD COLUMN taken_at TEXT',
  "UPDATE intake_logs SET taken_at = logged_at WHERE state = 'taken'",
  copyPlanDetails,
];
