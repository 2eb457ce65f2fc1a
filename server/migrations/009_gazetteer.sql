-- The populated places of the GeoNames dump. `localities` derives from them and `postal_areas`.
CREATE TABLE gazetteer_places (
  name text NOT NULL,
  alternate_names text[] NOT NULL,
  municipality_key text,
  is_borough boolean NOT NULL,
  population integer NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL
);

ALTER TABLE localities
  -- The municipality, unless the locality is one itself.
  ADD COLUMN town text,
  -- Ranks namesakes. Estimated for most boroughs and villages, and 0 without a gazetteer.
  ADD COLUMN population integer NOT NULL DEFAULT 0;

-- True for a key that is a complete name, with or without a qualifier such as "am Main".
ALTER TABLE locality_search_keys RENAME COLUMN is_name_start TO is_whole_name;
UPDATE locality_search_keys keys SET is_whole_name = false
FROM localities, (
  SELECT locality_id, max(length(search_key)) AS name_length
  FROM locality_search_keys GROUP BY locality_id
) lengths
WHERE keys.locality_id = id AND lengths.locality_id = id AND is_whole_name
  AND length(search_key) < name_length AND name !~ '[(/,]| [a-z]';
