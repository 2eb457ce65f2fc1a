-- Each jsonb text holds one string per language. Both tables have about 100 rows at most, so they
-- need no further index.
CREATE TABLE vaccination_recommendations (
  disease_code text PRIMARY KEY,
  information jsonb NOT NULL,
  recommendation jsonb NOT NULL,
  calendar jsonb NOT NULL,
  source jsonb NOT NULL
);

CREATE TABLE vaccines (
  code text PRIMARY KEY,
  name text NOT NULL,
  barcodes text[] NOT NULL,
  disease_codes text[] NOT NULL,
  description jsonb,
  is_for_children boolean NOT NULL,
  info_html jsonb NOT NULL
);
