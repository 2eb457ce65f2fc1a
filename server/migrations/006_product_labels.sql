-- Many packs share a leaflet. The hash is that of the text as imported, before it was sanitised.
CREATE TABLE product_documents (content_hash text COLLATE "C" PRIMARY KEY, html text NOT NULL);

INSERT INTO product_documents
SELECT encode(sha256(convert_to(html, 'UTF8')), 'hex'), html
FROM product_records, unnest(ARRAY[leaflet_html, insert_html]) AS html
WHERE html IS NOT NULL
ON CONFLICT DO NOTHING;

DROP VIEW products;

-- A change of type rewrites the table, which frees the space of the repeated texts.
ALTER TABLE product_records
  ALTER leaflet_html TYPE text COLLATE "C"
    USING encode(sha256(convert_to(leaflet_html, 'UTF8')), 'hex'),
  ALTER insert_html TYPE text COLLATE "C"
    USING encode(sha256(convert_to(insert_html, 'UTF8')), 'hex');
ALTER TABLE product_records RENAME leaflet_html TO leaflet_hash;
ALTER TABLE product_records RENAME insert_html TO insert_hash;

-- What the two importers say about each product that is served.
CREATE VIEW product_sources AS
SELECT
  id,
  coalesce(name, reference_name) AS source_name,
  strength AS publisher_strength,
  reference_strength AS register_strength,
  coalesce(form, reference_form) AS form,
  coalesce(active_ingredients, reference_ingredients, '{}') AS active_ingredients,
  coalesce(active_ingredients = reference_ingredients, true) AS has_register_ingredients,
  pack_size,
  manufacturer,
  coalesce(barcodes, '{}') AS barcodes,
  barcode_keys,
  leaflet_hash,
  insert_hash,
  intake_advice,
  coalesce(photo_urls, '{}') AS photo_urls,
  coalesce(video_urls, '{}') AS video_urls
FROM product_records
WHERE name IS NOT NULL OR active_ingredients IS NOT NULL OR reference_ingredients IS NOT NULL;

-- Derived from product_sources after each import and migration, by src/products/labels.
CREATE TABLE product_labels (
  id text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  strength text,
  form_category text NOT NULL,
  dose_unit text NOT NULL,
  base_substances text[] NOT NULL,
  composition_key text COLLATE "C"
);

CREATE INDEX product_labels_composition_key ON product_labels (composition_key);

-- A product that has no label yet shows only a strength that a product CSV gave it.
CREATE VIEW products AS
SELECT
  sources.*,
  coalesce(
    name,
    source_name,
    nullif(array_to_string(active_ingredients, ' + '), ''),
    'PZN ' || id COLLATE "default"
  ) AS name,
  source_name IS NOT NULL AS has_trade_name,
  CASE WHEN labels.id IS NULL THEN publisher_strength ELSE strength END AS strength,
  coalesce(form_category, 'other') AS form_category,
  coalesce(dose_unit, 'unit') AS dose_unit,
  coalesce(base_substances, active_ingredients) AS base_substances,
  composition_key,
  leaflet_hash IS NOT NULL AS has_leaflet,
  (SELECT html FROM product_documents WHERE content_hash = leaflet_hash) AS leaflet_html,
  (SELECT html FROM product_documents WHERE content_hash = insert_hash) AS insert_html
FROM product_sources AS sources LEFT JOIN product_labels AS labels USING (id);

-- Of several reports for one product, the one that ends last.
CREATE VIEW current_shortages AS
SELECT DISTINCT ON (product_id) product_id, start_date, expected_end_date, reason
FROM product_shortages
WHERE (now() AT TIME ZONE 'Europe/Berlin')::date
  BETWEEN start_date AND coalesce(expected_end_date, 'infinity')
ORDER BY product_id, expected_end_date DESC, start_date;
