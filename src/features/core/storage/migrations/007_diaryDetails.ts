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
  `CREATE TABLE diary_targets (
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    diary_type TEXT NOT NULL,
    field_name TEXT NOT NULL,
    min_value REAL,
    max_value REAL,
    PRIMARY KEY (profile_id, diary_type, field_name)
  )`,
  `CREATE TABLE diary_imports (
    id TEXT PRIMARY KEY NOT NULL,
    profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    file_name TEXT NOT NULL,
    imported_at TEXT NOT NULL
  )`,
  'ALTER TABLE diary_entries ADD COLUMN temperature_celsius REAL',
  'ALTER TABLE diary_entries ADD COLUMN site TEXT',
  'ALTER TABLE diary_entries ADD COLUMN is_ongoing INTEGER',
  'ALTER TABLE diary_entries ADD COLUMN has_aura INTEGER',
  'ALTER TABLE diary_entries ADD COLUMN triggers_json TEXT',
  'ALTER TABLE diary_entries ADD COLUMN intakes_json TEXT',
  `ALTER TABLE diary_entries
   ADD COLUMN import_id TEXT REFERENCES diary_imports (id) ON DELETE CASCADE`,
  // Minutes since the Unix epoch, for an imported row that names an instant.
  'ALTER TABLE diary_entries ADD COLUMN unix_minute INTEGER',
  'ALTER TABLE diary_entries ADD COLUMN original_json TEXT',
  // The earlier schema does not say which entries were imported, or in which time zone.
  'ALTER TABLE diary_entries ADD COLUMN has_unknown_origin INTEGER',
  'UPDATE diary_entries SET has_unknown_origin = 1',
  'CREATE INDEX diary_entries_by_import ON diary_entries (import_id)',
];
