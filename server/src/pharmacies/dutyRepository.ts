import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';
import type {Position} from '../geography/position';

/** Returns the ids of the pharmacies that are the nearest on duty at some time in the next 48 hours. */
export const findNearestOnDutyIds = async (
  pool: Pool,
  {lat, lon}: Position,
  currentTime: Date,
): Promise<string[]> => {
  // The nearest pharmacies on duty change only when a duty starts or ends. Two are kept for each
  // such time, because the phone's exact position may be closer to the second.
  const rows = await queryRows<{id: string}>(pool, {
    name: 'nearest-on-duty',
    text: `WITH candidates AS MATERIALIZED (
             SELECT pharmacy_id, starts_at, ends_at, get_distance_km($1, $2, lat, lon) AS distance_km
             FROM duties
             WHERE project_position(lat, lon) <@ project_circle($1, $2, 100)
               AND tstzrange(starts_at, ends_at) && tstzrange($3::timestamptz, $3 + interval '48 hours')
           ), handovers (instant) AS (
             SELECT greatest(starts_at, $3) FROM candidates
             UNION SELECT ends_at FROM candidates WHERE ends_at < $3 + interval '48 hours'
           )
           SELECT DISTINCT pharmacy_id AS id FROM handovers CROSS JOIN LATERAL (
             SELECT pharmacy_id FROM candidates
             WHERE starts_at <= instant AND instant < ends_at AND distance_km <= 100
             ORDER BY distance_km, pharmacy_id LIMIT 2
           ) nearest`,
    values: [lat, lon, currentTime],
  });
  return rows.map(row => row.id);
};

/** Returns the end of the last duty in `stateCode`, which defaults to the state of the position. */
export const getRosterEnd = async (
  pool: Pool,
  {lat, lon, stateCode}: Position & {stateCode?: string},
): Promise<Date | null> => {
  const [{rosterEnd}] = await queryRows<{rosterEnd: Date | null}>(pool, {
    name: 'roster-end',
    text: `SELECT max(ends_at) AS "rosterEnd" FROM duties WHERE state_code = coalesce($3, (
             SELECT state_code FROM postal_areas
             ORDER BY project_position(lat, lon) <-> project_position($1, $2) LIMIT 1))`,
    values: [lat, lon, stateCode],
  });
  return rosterEnd;
};
