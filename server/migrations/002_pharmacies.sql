-- The Mercator projection keeps circles round, so a GiST index on it serves radius and
-- nearest-neighbour queries without PostGIS. Its unit is one degree of longitude.
CREATE FUNCTION project_position(lat float8, lon float8) RETURNS point
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS 'SELECT point(lon, degrees(asinh(tan(radians(lat)))))';

-- The margin of 5% covers the change of the projection's scale within the circle.
CREATE FUNCTION project_circle(lat float8, lon float8, radius_km float8) RETURNS circle
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS 'SELECT circle(project_position(lat, lon), 1.05 * degrees(radius_km / 6371) / cos(radians(lat)))';

CREATE FUNCTION get_distance_km(lat1 float8, lon1 float8, lat2 float8, lon2 float8) RETURNS float8
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  AS 'SELECT 2 * 6371 * asin(float8smaller(1, sqrt(sin(radians(lat2 - lat1) / 2) ^ 2
        + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lon2 - lon1) / 2) ^ 2)))';

CREATE TABLE localities (
  id integer PRIMARY KEY,
  name text NOT NULL,
  -- Null unless the locality has exactly one postcode.
  postcode text,
  postcode_count integer NOT NULL,
  district text NOT NULL,
  state_code text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL
);

-- Each sequence of consecutive words in a locality's normalised name.
CREATE TABLE locality_search_keys (
  search_key text COLLATE "C" NOT NULL,
  locality_id integer NOT NULL,
  is_name_start boolean NOT NULL
);
CREATE INDEX locality_search_keys_key ON locality_search_keys (search_key);

-- One row per locality and postcode.
CREATE TABLE postal_areas (
  postcode text,
  name text NOT NULL,
  district text NOT NULL,
  state_code text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  is_postcode_centre boolean NOT NULL
);
CREATE INDEX postal_areas_postcode ON postal_areas (postcode);
CREATE INDEX postal_areas_position ON postal_areas USING gist (project_position(lat, lon));

CREATE TABLE pharmacies (
  id text COLLATE "C" PRIMARY KEY,
  -- False for a pharmacy that the pharmacy file lacks. It exists only as long as it has duties.
  is_listed boolean NOT NULL,
  name text,
  street text,
  postcode text,
  is_postcode_derived boolean NOT NULL,
  town text NOT NULL,
  state_code text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  is_position_approximate boolean NOT NULL,
  phone text,
  email text,
  web text,
  opening_hours json,
  holiday_hours json NOT NULL,
  reduced_hours json,
  opening_hours_note text,
  -- A roster's values fill the gaps of the pharmacy file and outlast its next import.
  roster_name text,
  roster_street text,
  roster_phone text,
  -- The API record without its duties, serialised once instead of at every request.
  record_json text NOT NULL,
  UNIQUE (id, state_code, lat, lon)
);
CREATE INDEX pharmacies_position ON pharmacies USING gist (project_position(lat, lon));
CREATE INDEX pharmacies_postcode ON pharmacies (postcode);

CREATE FUNCTION serialise_pharmacy() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT row_to_json(fields) INTO NEW.record_json FROM (
    SELECT NEW.id,
      coalesce(NEW.name, NEW.roster_name, 'Apotheke') AS name,
      coalesce(NEW.street, NEW.roster_street) AS street,
      NEW.postcode, NEW.town, NEW.state_code AS "stateCode", NEW.lat, NEW.lon,
      NEW.is_position_approximate AS "isPositionApproximate",
      coalesce(NEW.phone, NEW.roster_phone) AS phone,
      NEW.email, NEW.web, NEW.opening_hours AS "openingHours",
      NEW.holiday_hours AS "holidayHours", NEW.reduced_hours AS "reducedHours",
      NEW.opening_hours_note AS "openingHoursNote"
  ) fields;
  RETURN NEW;
END $$;
CREATE TRIGGER serialise_pharmacy BEFORE INSERT OR UPDATE ON pharmacies
  FOR EACH ROW EXECUTE FUNCTION serialise_pharmacy();

-- The pharmacy's state and position are repeated for the indexes; the foreign key keeps them equal.
CREATE TABLE duties (
  pharmacy_id text COLLATE "C" NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  kind text NOT NULL CHECK (kind IN ('standby', 'onCall')),
  source_name text NOT NULL,
  state_code text NOT NULL,
  lat float8 NOT NULL,
  lon float8 NOT NULL,
  PRIMARY KEY (pharmacy_id, ends_at, starts_at, kind, source_name),
  FOREIGN KEY (pharmacy_id, state_code, lat, lon)
    REFERENCES pharmacies (id, state_code, lat, lon) ON UPDATE CASCADE
);
CREATE INDEX duties_state_end ON duties (state_code, ends_at);
CREATE INDEX duties_period_position ON duties
  USING gist (tstzrange(starts_at, ends_at), project_position(lat, lon));
