import {
  type Duty,
  DUTY_HORIZON_DAYS,
  MAX_DAYS_AHEAD,
  type PharmacySearchResponse,
} from '@apobell/contract/pharmacies';
import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';
import type {Position} from '../geography/position';

const MAX_ALTERNATIVE_DISTANCE_KM = 100;
/** Reaches the end of the last day that the app offers, also from a response cached overnight. */
const ALTERNATIVE_HORIZON_DAYS = MAX_DAYS_AHEAD + 2;

type DutyQuery = Position & {currentTime: Date};
type PeriodRow = {ids: string[]; start: Date; end: Date; kind: Duty['kind']};

/** Returns the duties by pharmacy id. The past day is included, since the phone's clock may lag. */
export const findDuties = async (
  pool: Pool,
  pharmacyIds: string[],
  currentTime: Date,
): Promise<Map<string, Duty[]>> => {
  // A city's thousands of duties share a few periods, so each period is transferred once.
  const rows = await queryRows<PeriodRow>(pool, {
    name: 'duties-by-pharmacy',
    text: `SELECT starts_at AS start, ends_at AS end, kind, json_agg(pharmacy_id) AS ids FROM duties
           WHERE pharmacy_id = ANY ($1) AND ends_at > $2::timestamptz - interval '24 hours'
             AND starts_at < $2 + interval '${DUTY_HORIZON_DAYS} days'
           GROUP BY starts_at, ends_at, kind ORDER BY starts_at, ends_at, kind`,
    values: [pharmacyIds, currentTime],
  });
  const dutiesById = new Map<string, Duty[]>(pharmacyIds.map(id => [id, []]));
  for (const {start, end, kind, ids} of rows) {
    const duty = {start: start.toISOString(), end: end.toISOString(), kind};
    ids.forEach(id => dutiesById.get(id)?.push(duty));
  }
  return dutiesById;
};

/** Returns the ids of the pharmacies that are the nearest on duty at a time that the app offers. */
export const findNearestOnDutyIds = async (
  pool: Pool,
  {lat, lon, currentTime}: DutyQuery,
): Promise<string[]> => {
  // The nearest pharmacies on duty change only when a duty starts or ends. Two are kept for each
  // such time, because the phone's exact position may be closer to the second.
  const rows = await queryRows<{id: string}>(pool, {
    name: 'nearest-on-duty',
    text: `WITH nearby AS (
             SELECT pharmacy_id, starts_at, ends_at, get_distance_km($1, $2, lat, lon) AS distance_km
             FROM duties
             WHERE project_position(lat, lon) <@ project_circle($1, $2, ${MAX_ALTERNATIVE_DISTANCE_KM})
               AND tstzrange(starts_at, ends_at)
                 && tstzrange($3::timestamptz, $3 + interval '${ALTERNATIVE_HORIZON_DAYS} days')
           ), candidates AS MATERIALIZED (
             SELECT * FROM (
               SELECT *, row_number()
                 OVER (PARTITION BY starts_at, ends_at ORDER BY distance_km, pharmacy_id) AS rank
               FROM nearby
             ) ranked WHERE rank <= 2 AND distance_km <= ${MAX_ALTERNATIVE_DISTANCE_KM}
           ), handovers (instant) AS (
             SELECT greatest(starts_at, $3) FROM candidates UNION SELECT ends_at FROM candidates
           )
           SELECT DISTINCT pharmacy_id AS id FROM handovers CROSS JOIN LATERAL (
             SELECT pharmacy_id FROM candidates WHERE starts_at <= instant AND instant < ends_at
             ORDER BY distance_km, pharmacy_id LIMIT 2
           ) nearest`,
    values: [lat, lon, currentTime],
  });
  return rows.map(row => row.id);
};

/** Describes the roster of the position's district. `stateCode` settles a position near a border. */
export const getRosterValidity = async (
  pool: Pool,
  {lat, lon, stateCode, currentTime}: DutyQuery & {stateCode?: string},
): Promise<Pick<PharmacySearchResponse, 'dutyRosterValidUntil' | 'dutyRosterUpdatedAt'>> => {
  const [roster] = await queryRows<{validUntil: Date; importedAt: Date}>(pool, {
    name: 'roster-validity',
    text: `SELECT valid_until AS "validUntil", imported_at AS "importedAt"
           FROM find_district($1, $2, $3), get_roster_validity(chamber_area, district, $4)`,
    values: [lat, lon, stateCode, currentTime],
  });
  return {
    dutyRosterValidUntil: roster?.validUntil.toISOString() ?? null,
    dutyRosterUpdatedAt: roster?.importedAt.toISOString() ?? null,
  };
};
