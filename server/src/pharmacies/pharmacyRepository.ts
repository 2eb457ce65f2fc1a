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

// $1 and $2 are the position and $3 is the current time. The duties of the past day are included
// because the phone computes the status by its own clock.
const buildPharmacyQuery = (condition: string): string =>
  `SELECT id, get_distance_km($1, $2, lat, lon) AS "distanceKm", record_json AS "recordJson",
     array_to_json(ARRAY(
       SELECT duty FROM (
         SELECT DISTINCT ${formatInstant('starts_at')} AS start,
           ${formatInstant('ends_at')} AS "end", kind
         FROM duties
         WHERE pharmacy_id = id AND ends_at > $3::timestamptz - interval '24 hours'
           AND starts_at < $3::timestamptz + interval '${DUTY_HORIZON_DAYS} days'
         ORDER BY start, "end", kind
       ) duty
     ))::text AS "dutiesJson"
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
