CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE data_sources (
  kind text NOT NULL,
  name text NOT NULL,
  licence text,
  data_date date NOT NULL,
  is_demo boolean NOT NULL,
  PRIMARY KEY (kind, name)
);

CREATE TABLE media (
  content_hash text PRIMARY KEY,
  content_type text NOT NULL,
  content bytea NOT NULL
);
