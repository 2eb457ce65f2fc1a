import type {OpeningInterval, Pharmacy} from '@apobell/contract/pharmacies';
import type {Pool, QueryConfig} from 'pg';

import {type Queryable, queryRows} from '../database/servingPool';
import type {Position} from '../geography/position';
import {memoiseByText} from '../memoise';

type PharmacyRow = Omit<Pharmacy, 'duties' | 'nearest'>;
type StoredRow = Omit<PharmacyRow, 'openingHours' | 'holidayHours'> & {
  openingHours: string | null;
  holidayHours: string;
};

/** $1 and $2 are the position whose distance orders the rows. `OFFSET 0` has it computed once. */
const buildPharmacyQuery = (condition: string, distanceCondition = 'true'): string =>
  `SELECT id, coalesce(name, roster_name, 'Apotheke') AS name,
     coalesce(street, roster_street) AS street, postcode, town, state_code AS "stateCode", lat, lon,
     is_position_approximate AS "isPositionApproximate", coalesce(phone, roster_phone) AS phone,
     email, web, opening_hours AS "openingHours", holiday_hours::text AS "holidayHours",
     reduced_hours AS "reducedHours", opening_hours_note AS "openingHoursNote",
     is_postcode_derived AS "isPostcodeDerived"
   FROM (
     SELECT *, get_distance_km($1, $2, lat, lon) AS distance_km
     FROM pharmacies WHERE ${condition} OFFSET 0
   ) candidates
   WHERE ${distanceCondition} ORDER BY distance_km, id`;

/** Reads the text of the SQL function `format_weekly_hours`: `1 08:00-18:30,6 09:00-12:00`. */
const parseWeeklyHours = (text: string): OpeningInterval[] =>
  (text === '' ? [] : text.split(',')).map(interval => ({
    weekday: Number(interval[0]),
    from: interval.slice(2, 7),
    to: interval.slice(8),
  }));

const queryPharmacies = async (database: Queryable, query: QueryConfig): Promise<PharmacyRow[]> => {
  // Most pharmacies of a city have the same hours as another one.
  const getWeeklyHours = memoiseByText(parseWeeklyHours);
  const getHolidayHours = memoiseByText<Pharmacy['holidayHours']>(JSON.parse);
  return (await queryRows<StoredRow>(database, query)).map(row =>
    Object.assign(row, {
      openingHours: row.openingHours === null ? null : getWeeklyHours(row.openingHours),
      holidayHours: getHolidayHours(row.holidayHours),
    }),
  );
};

export const findWithinRadius = (
  pool: Pool,
  {lat, lon, radiusKm}: Position & {radiusKm: number},
): Promise<PharmacyRow[]> =>
  queryPharmacies(pool, {
    name: 'pharmacies-within-radius',
    text: buildPharmacyQuery(
      'project_position(lat, lon) <@ project_circle($1, $2, $3)',
      'distance_km <= $3',
    ),
    values: [lat, lon, radiusKm],
  });

/** Returns the nearest pharmacy at any distance, or no row when there are no pharmacies. */
export const findNearest = (pool: Pool, {lat, lon}: Position): Promise<PharmacyRow[]> =>
  queryPharmacies(pool, {
    name: 'nearest-pharmacy',
    // The index orders by projected distance, so the true distance decides among its first rows.
    text: `${buildPharmacyQuery(
      `id = ANY (ARRAY(SELECT id FROM pharmacies
         ORDER BY project_position(lat, lon) <-> project_position($1, $2) LIMIT 10))`,
    )} LIMIT 1`,
    values: [lat, lon],
  });

export const findByIds = (
  database: Queryable,
  {lat, lon}: Position,
  ids: string[],
): Promise<PharmacyRow[]> =>
  queryPharmacies(database, {
    name: 'pharmacies-by-id',
    text: buildPharmacyQuery('id = ANY ($3)'),
    values: [lat, lon, ids],
  });
