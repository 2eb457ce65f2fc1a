import type {Locality} from '@apobell/contract/pharmacies';
import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';
import type {Position} from '../geography/position';

export type LocalityRow = Locality & {stateCode: string};
export type LocalityMatch = LocalityRow & {isNameStart: boolean};

const buildMatchQuery = (keyCondition: string): string =>
  `SELECT name, postcode, district, lat, lon, state_code AS "stateCode",
     bool_or(is_name_start) AS "isNameStart"
   FROM locality_search_keys JOIN localities ON id = locality_id
   WHERE ${keyCondition}
   GROUP BY id ORDER BY postcode_count DESC, name, district, id`;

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

export const findBySearchKey = (pool: Pool, searchKey: string): Promise<LocalityMatch[]> =>
  queryRows(pool, {
    name: 'localities-by-key',
    text: buildMatchQuery('search_key = $1'),
    values: [searchKey],
  });

/** Finds the names whose words begin with `wordPrefixes`, and those with one of `searchKeys`. */
export const findByPrefixesOrKeys = (
  pool: Pool,
  wordPrefixes: string[],
  searchKeys: string[],
): Promise<LocalityMatch[]> =>
  // Not a prepared statement: LIKE uses the index only when the planner sees the pattern.
  queryRows(pool, {
    text: buildMatchQuery(
      'search_key LIKE $1 OR search_key = ANY (ARRAY(SELECT unnest($2::text[])))',
    ),
    values: [wordPrefixes.map(prefix => `${prefix}%`).join(' '), searchKeys],
  });
