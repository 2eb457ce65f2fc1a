import type {Migration} from '../../../../shared/database/schema';

export const CABINET_MIGRATION: Migration = [
  `CREATE TABLE cabinet_packs (
    id TEXT PRIMARY KEY NOT NULL,
    product_code TEXT,
    is_lookup_pending INTEGER NOT NULL,
    product_id TEXT,
    name TEXT,
    description TEXT,
    substance_names TEXT,
    form_category TEXT,
    expiry_date TEXT,
    batch TEXT,
    opened_date TEXT,
    use_within_count INTEGER,
    use_within_unit TEXT NOT NULL,
    medication_id TEXT REFERENCES medications (id) ON DELETE SET NULL
  )`,
];
