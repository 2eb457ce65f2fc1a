DROP FUNCTION serialise_pharmacy CASCADE;
ALTER TABLE pharmacies DROP COLUMN record_json;

ALTER TABLE data_sources ADD COLUMN imported_at timestamptz;
UPDATE data_sources SET imported_at = data_date::timestamp AT TIME ZONE 'Europe/Berlin';
ALTER TABLE data_sources ALTER COLUMN imported_at SET NOT NULL;

-- Each state has one chamber of pharmacists, except North Rhine-Westphalia, which has two.
CREATE FUNCTION get_chamber_area(state_code text, postcode text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE WHEN state_code <> 'NW' THEN state_code
    WHEN postcode ~ '^(4[0127]|45[1-4]|46[015]|464[4-9]|5[0-3])' THEN 'NW-Nordrhein'
    ELSE 'NW-Westfalen-Lippe' END $$;

CREATE FUNCTION list_districts() RETURNS TABLE (chamber_area text, district text)
  LANGUAGE sql STABLE AS
  'SELECT DISTINCT get_chamber_area(state_code, postcode), district FROM postal_areas';

-- The district of the nearest locality. A null `state` stands for any state.
CREATE FUNCTION find_district(latitude float8, longitude float8, state text)
  RETURNS TABLE (chamber_area text, district text) LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT get_chamber_area(state_code, postcode), district FROM postal_areas
  WHERE state IS NULL OR state_code = state
  ORDER BY project_position(lat, lon) <-> project_position(latitude, longitude) LIMIT 1 $$;

-- A roster day includes the following night, until 08:00. Handover times differ, so a duty is
-- measured without its first and last 12 hours, and a shorter one by its midpoint.
CREATE FUNCTION get_roster_days(starts_at timestamptz, ends_at timestamptz) RETURNS daterange
  LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT daterange(
    ((starts_at + least((ends_at - starts_at) / 2, '12 hours')) AT TIME ZONE 'Europe/Berlin'
      - interval '8 hours')::date,
    ((ends_at - least((ends_at - starts_at) / 2, '12 hours')) AT TIME ZONE 'Europe/Berlin'
      - interval '8 hours')::date,
    '[]') $$;

-- The roster days on which a duty lasts until midnight or longer, each with the period that the
-- duty proves to be planned. 09:00 is the latest usual handover.
CREATE FUNCTION list_duty_nights(duty_start timestamptz, duty_end timestamptz)
  RETURNS TABLE (day date, starts_at timestamptz, ends_at timestamptz)
  LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT day,
    least(greatest(duty_start, (day + time '00:00') AT TIME ZONE 'Europe/Berlin'),
      (day + time '09:00') AT TIME ZONE 'Europe/Berlin'),
    least(duty_end, (day + 1 + time '09:00') AT TIME ZONE 'Europe/Berlin')
  FROM get_roster_days(duty_start, duty_end) days,
    LATERAL (SELECT lower(days) + generate_series(0, upper(days) - lower(days) - 1) AS day) series
  WHERE duty_end >= (day + time '24:00') AT TIME ZONE 'Europe/Berlin' $$;

-- The districts and days whose duties are known completely.
CREATE TABLE roster_coverage (
  chamber_area text NOT NULL,
  district text NOT NULL,
  day date NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- False when the roster was mainly about another chamber's area.
  is_own_chamber boolean NOT NULL,
  source_name text NOT NULL,
  imported_at timestamptz NOT NULL,
  PRIMARY KEY (chamber_area, district, day)
);

-- Follows the coverage from the last day that began by `instant` to its first gap.
CREATE FUNCTION get_roster_validity(area text, district_name text, instant timestamptz)
  RETURNS TABLE (valid_until timestamptz, imported_at timestamptz) LANGUAGE sql STABLE AS $$
  SELECT (
    SELECT ends_at FROM (
      SELECT day, ends_at, lead(day) OVER (ORDER BY day) AS next_day FROM roster_coverage
      WHERE chamber_area = area AND district = district_name AND day >= current_day.day
    ) days WHERE next_day IS DISTINCT FROM day + 1 ORDER BY day LIMIT 1
  ), imported_at
  FROM (
    SELECT day, imported_at FROM roster_coverage
    WHERE chamber_area = area AND district = district_name AND starts_at <= instant
    ORDER BY day DESC LIMIT 1
  ) current_day $$;

-- A duty is stored once, whichever sources list it.
DELETE FROM duties USING duties other
WHERE (duties.pharmacy_id, duties.ends_at, duties.starts_at, duties.kind)
    = (other.pharmacy_id, other.ends_at, other.starts_at, other.kind)
  AND duties.source_name > other.source_name;
ALTER TABLE duties DROP CONSTRAINT duties_pkey,
  ADD PRIMARY KEY (pharmacy_id, ends_at, starts_at, kind),
  -- The duty's chamber area if its roster covered it, else that roster's main area, if known.
  ADD COLUMN roster_area text;
DROP INDEX duties_state_end;

-- The files of the stored duties are unknown. One night duty per 100 pharmacies is less than any
-- roster has, and more than the rows of a neighbour's roster usually reach.
WITH pharmacy_areas AS (
  SELECT id, chamber_area, count(*) OVER (PARTITION BY chamber_area) AS pharmacy_count
  FROM pharmacies, get_chamber_area(state_code, postcode) chamber_area
), covered_days AS (
  SELECT chamber_area, day, min(night.starts_at) AS starts_at, max(night.ends_at) AS ends_at,
    mode() WITHIN GROUP (ORDER BY source_name) AS source_name
  FROM duties JOIN pharmacy_areas ON id = pharmacy_id, list_duty_nights(starts_at, ends_at) night
  GROUP BY chamber_area, day HAVING 100 * count(*) >= max(pharmacy_count)
)
INSERT INTO roster_coverage
SELECT chamber_area, district, day, starts_at, ends_at, false, source_name,
  coalesce(imported_at, now())
FROM covered_days
JOIN list_districts() USING (chamber_area)
LEFT JOIN data_sources ON kind = 'duties' AND name = source_name;
