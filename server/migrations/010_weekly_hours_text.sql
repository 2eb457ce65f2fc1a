-- Returns text such as `1 08:00-18:30,6 09:00-12:00`. As JSON, the hours would slow a city's query
-- by a quarter.
CREATE FUNCTION format_weekly_hours(intervals json) RETURNS text
  LANGUAGE sql STABLE STRICT AS $$
  SELECT array_to_string(ARRAY(
    SELECT format('%s %s-%s', weekday, "from", "to")
    FROM json_to_recordset(intervals) AS entry(weekday integer, "from" text, "to" text)
  ), ',')
$$;

ALTER TABLE pharmacies ALTER COLUMN opening_hours TYPE text USING format_weekly_hours(opening_hours);
