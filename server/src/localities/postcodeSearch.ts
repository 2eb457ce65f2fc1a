import type {Pool} from 'pg';

import {estimateDistanceKm} from '../geography/position';
import {findByPostcode, findPharmacyCentre, type LocalityRow} from './localityRepository';
import {isBoroughOf} from './postalLocalities';
import {getSearchKey} from './searchWords';

const MIN_CORRECTION_KM = 2;
const MAX_CORRECTION_KM = 25;

/** Returns the one hit for a known `postcode`. `nameKey` may select among its localities. */
export const resolvePostcode = async (
  pool: Pool,
  postcode: string,
  nameKey: string,
): Promise<LocalityRow | undefined> => {
  const [areas, centre] = await Promise.all([
    findByPostcode(pool, postcode),
    findPharmacyCentre(pool, postcode),
  ]);
  const namedArea = areas.find(area => getSearchKey(area.name) === nameKey);
  const candidates = namedArea
    ? areas.filter(area => area === namedArea || isBoroughOf(area, namedArea))
    : areas;
  if (!centre || candidates.length === 0) {
    return candidates[0];
  }
  // GeoNames puts many postcodes of outer boroughs at the city's centre, so the pharmacies with
  // the postcode locate it better, unless the name selects one of its several localities.
  const [area] = candidates.toSorted(
    (first, second) => estimateDistanceKm(first, centre) - estimateDistanceKm(second, centre),
  );
  const errorKm = estimateDistanceKm(area, centre);
  const isMisplaced = errorKm > MIN_CORRECTION_KM && errorKm < MAX_CORRECTION_KM;
  return isMisplaced && candidates.length === areas.length ? {...area, ...centre} : area;
};
