import type {Locality} from '@apobell/contract/pharmacies';
import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';
import type {Position} from '../geography/position';
import {removeQualifier} from './searchWords';

export type LocalityRow = Locality & {stateCode: string};

/** A locality with one of its search keys. */
export type LocalityMatch = LocalityRow & {
  id: number;
  population: number;
  postcodeCount: number;
  searchKey: string;
  isWholeName: boolean;
};

/** A prefix of two letters matches thousands of keys, of which the largest places suffice. */
const MAX_SIMILAR_KEY_COUNT = 200;

const buildMatchQuery = (keyCondition: string): string =>
  `SELECT id, name, postcode, town, district, lat, lon, state_code AS "stateCode", population,
     postcode_count AS "postcodeCount", search_key AS "searchKey", is_whole_name AS "isWholeName"
   FROM locality_search_keys JOIN localities ON id = locality_id
   WHERE ${keyCondition}
   ORDER BY population DESC, postcode_count DESC, name, district, id, is_whole_name DESC`;

/** Returns the localities of a postcode, the central one first. */
export const findByPostcode = (pool: Pool, postcode: string): Promise<LocalityRow[]> =>
  queryRows(pool, {
    name: 'localities-by-postcode',
    text: `SELECT name, postcode, district, lat, lon, state_code AS "stateCode"
           FROM postal_areas WHERE postcode = $1 ORDER BY is_postcode_centre DESC, name`,
    values: [postcode],
  });

/** Returns the median position of the pharmacies whose address states `postcode`, if any. */
export const findPharmacyCentre = async (
  pool: Pool,
  postcode: string,
): Promise<Position | undefined> => {
  const [centre] = await queryRows<Position>(pool, {
    name: 'pharmacy-centre',
    text: `SELECT round(1000 * percentile_cont(0.5) WITHIN GROUP (ORDER BY lat)) / 1000 AS lat,
             round(1000 * percentile_cont(0.5) WITHIN GROUP (ORDER BY lon)) / 1000 AS lon
           FROM pharmacies WHERE postcode = $1 AND is_listed AND NOT is_postcode_derived
           HAVING count(*) > 0`,
    values: [postcode],
  });
  return centre;
};

/** Returns the larger localities first. */
export const findBySearchKeys = (pool: Pool, searchKeys: string[]): Promise<LocalityMatch[]> =>
  queryRows(pool, {
    name: 'localities-by-keys',
    text: buildMatchQuery('search_key = ANY ($1)'),
    values: [searchKeys],
  });

/** Finds the names whose words begin with `wordPrefixes`, and those that are one of `searchKeys`. */
export const findByPrefixesOrKeys = (
  pool: Pool,
  wordPrefixes: string[],
  searchKeys: string[],
): Promise<LocalityMatch[]> =>
  // Not a prepared statement: LIKE uses the index only when the planner sees the pattern.
  queryRows(pool, {
    text: `${buildMatchQuery(
      'search_key LIKE $1 OR (is_whole_name AND search_key = ANY (ARRAY(SELECT unnest($2::text[]))))',
    )} LIMIT ${MAX_SIMILAR_KEY_COUNT}`,
    values: [wordPrefixes.map(prefix => `${prefix}%`).join(' '), searchKeys],
  });

/** Returns, as hits, the pharmacies within 3 km of a place, or within 25 km with its name as town. */
export const findPharmaciesIn = (pool: Pool, places: LocalityRow[]): Promise<LocalityRow[]> =>
  queryRows(pool, {
    name: 'pharmacies-in-places',
    text: `SELECT DISTINCT ON (id) id AS "pharmacyId", coalesce(name, roster_name, '') AS name,
             coalesce(street, roster_street) AS street, postcode, town, district,
             state_code AS "stateCode", lat, lon
           FROM unnest($1::text[], $2::text[], $3::float8[], $4::float8[])
             AS places(place_name, district, place_lat, place_lon)
           JOIN pharmacies ON project_position(lat, lon) <@ project_circle(place_lat, place_lon, 25)
           WHERE starts_with(replace(town, '/', ' ') || ' ', place_name || ' ')
             OR starts_with(town, place_name || '-')
             OR get_distance_km(place_lat, place_lon, lat, lon) < 3
           ORDER BY id, get_distance_km(place_lat, place_lon, lat, lon)`,
    values: [
      places.map(place => removeQualifier(place.name)),
      places.map(place => place.district),
      places.map(place => place.lat),
      places.map(place => place.lon),
    ],
  });
