import {DUTY_HORIZON_DAYS} from '@apobell/contract/pharmacies';
import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';
import type {Position} from '../geography/position';

export type NearbyQuery = Position & {radiusKm: number; currentTime: Date};

export type PharmacyRow = {
  id: string;
  distanceKm: number;
  /** A JSON object with every field but `duties` and `nearest`. */
  recordJson: string;
  dutiesJson: string;
};

const formatInstant = (column: string): string =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

// Builds a map from pharmacy id to duties in one index scan, which is several times faster than a
// lookup per pharmacy, and formats each period once. The past day is included because the phone
// computes the status by its own clock.
const buildDutyMapQuery = (condition: string): string =>
  `WITH periods AS MATERIALIZED (
     SELECT array_agg(DISTINCT id) AS ids, format('{"start":"%s","end":"%s","kind":"%s"}',
       ${formatInstant('starts_at')}, ${formatInstant('ends_at')}, kind) AS duty_json
     FROM (SELECT pharmacy_id AS id, * FROM duties) duties
     WHERE ${condition} AND tstzrange(starts_at, ends_at)
       && tstzrange($3::timestamptz - interval '24 hours', $3 + interval '${DUTY_HORIZON_DAYS} days')
     GROUP BY starts_at, ends_at, kind
   )
   SELECT jsonb_object_agg(id, duties_json) FROM (
     SELECT id, '[' || string_agg(duty_json, ',' ORDER BY duty_json) || ']' AS duties_json
     FROM periods, unnest(ids) id GROUP BY id
   ) pharmacy_duties`;

/** `condition` may use `id`, `lat` and `lon`. $1 and $2 are the position; $3 is the current time. */
const buildPharmacyQuery = (condition: string): string =>
  `SELECT id, get_distance_km($1, $2, lat, lon) AS "distanceKm", record_json AS "recordJson",
     coalesce((${buildDutyMapQuery(condition)}) ->> id, '[]') AS "dutiesJson"
   FROM pharmacies WHERE ${condition} ORDER BY "distanceKm", id`;

export const findWithinRadius = (pool: Pool, query: NearbyQuery): Promise<PharmacyRow[]> =>
  queryRows(pool, {
    name: 'pharmacies-within-radius',
    text: buildPharmacyQuery(
      `project_position(lat, lon) <@ project_circle($1, $2, $4)
       AND get_distance_km($1, $2, lat, lon) <= $4`,
    ),
    values: [query.lat, query.lon, query.currentTime, query.radiusKm],
  });

/** Returns the nearest pharmacy at any distance, or no row when there are no pharmacies. */
export const findNearest = (pool: Pool, query: NearbyQuery): Promise<PharmacyRow[]> =>
  queryRows(pool, {
    name: 'nearest-pharmacy',
    // The index orders by projected distance, so the true distance decides among its first rows.
    text: `${buildPharmacyQuery(
      `id = ANY (ARRAY(SELECT id FROM pharmacies
         ORDER BY project_position(lat, lon) <-> project_position($1, $2) LIMIT 10))`,
    )} LIMIT 1`,
    values: [query.lat, query.lon, query.currentTime],
  });

export const findByIds = (pool: Pool, query: NearbyQuery, ids: string[]): Promise<PharmacyRow[]> =>
  queryRows(pool, {
    name: 'pharmacies-by-id',
    text: buildPharmacyQuery('id = ANY ($4)'),
    values: [query.lat, query.lon, query.currentTime, ids],
  });
