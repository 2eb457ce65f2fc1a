import type {Migration} from '../../../../shared/database/schema';

export const PROFILES_MIGRATION: Migration = [
  `CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    value_json TEXT NOT NULL
  )`,
  `CREATE TABLE profiles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    birth_date TEXT,
    color TEXT NOT NULL,
    created_at TEXT NOT NULL
  )`,
];
