-- The bfarm importer writes the reference_ columns and the products importer writes the others,
-- so neither erases the other's values and their order does not matter.
CREATE TABLE product_records (
  id text COLLATE "C" PRIMARY KEY,
  reference_name text,
  reference_strength text,
  reference_form text,
  reference_ingredients text[],
  name text,
  strength text,
  form text,
  active_ingredients text[],
  pack_size text,
  manufacturer text,
  barcodes text[],
  barcode_keys text[],
  leaflet_html text,
  insert_html text,
  intake_advice text,
  photo_urls text[],
  video_urls text[]
);

-- With fastupdate, every lookup scans the list of pending entries until the next vacuum.
CREATE INDEX product_records_barcode_keys ON product_records USING gin (barcode_keys)
  WITH (fastupdate = off) WHERE barcode_keys IS NOT NULL;

CREATE VIEW products AS
SELECT
  id,
  coalesce(
    name,
    reference_name,
    nullif(array_to_string(ingredients[1:3], ' + '), '')
      || CASE WHEN cardinality(ingredients) > 3 THEN ' + …' ELSE '' END,
    'PZN ' || id COLLATE "default"
  ) AS name,
  coalesce(name, reference_name) IS NOT NULL AS has_trade_name,
  coalesce(strength, reference_strength) AS strength,
  coalesce(form, reference_form) AS form,
  ingredients AS active_ingredients,
  pack_size,
  manufacturer,
  coalesce(barcodes, '{}') AS barcodes,
  barcode_keys,
  leaflet_html,
  insert_html,
  intake_advice,
  coalesce(photo_urls, '{}') AS photo_urls,
  coalesce(video_urls, '{}') AS video_urls
FROM product_records,
  LATERAL (SELECT coalesce(active_ingredients, reference_ingredients, '{}') AS ingredients) AS merged
WHERE name IS NOT NULL OR active_ingredients IS NOT NULL OR reference_ingredients IS NOT NULL;

-- The search vocabulary: one row for each distinct normalised word.
CREATE TABLE product_terms (
  term text COLLATE "C" PRIMARY KEY,
  spelling text COLLATE "C" NOT NULL,
  phonetic_key text COLLATE "C" NOT NULL,
  deletion_keys text[] COLLATE "C" NOT NULL,
  product_count integer NOT NULL
);

CREATE INDEX product_terms_phonetic_key ON product_terms (phonetic_key);
CREATE INDEX product_terms_deletion_keys ON product_terms USING gin (deletion_keys)
  WITH (fastupdate = off);
CREATE INDEX product_terms_trigrams ON product_terms USING gin (phonetic_key gin_trgm_ops)
  WITH (fastupdate = off);

-- One row for each word of each product. search_text repeats all terms of the product, so that the
-- other words of a query are checked without a join.
CREATE TABLE product_postings (
  term text COLLATE "C" NOT NULL,
  sort_key text COLLATE "C" NOT NULL,
  product_id text COLLATE "C" NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  PRIMARY KEY (term, sort_key, product_id)
);

-- Packs whose search result looks the same as that of a pack with a lower id. They rank last.
CREATE TABLE product_duplicates (id text COLLATE "C" PRIMARY KEY);

-- No foreign key: a report may be imported before its product.
CREATE TABLE product_shortages (
  product_id text COLLATE "C" NOT NULL,
  start_date date NOT NULL,
  expected_end_date date,
  reason text
);

CREATE INDEX product_shortages_product_id ON product_shortages (product_id);
