import type {Pool} from 'pg';

import {findNearestOnDutyIds, getRosterEnd} from './dutyRepository';
import {
  findByIds,
  findNearest,
  findWithinRadius,
  type NearbyQuery,
  type PharmacyRow,
} from './pharmacyRepository';

const LOCAL_RADIUS_KM = 5;

export type PharmacySearchResult = {
  pharmacies: PharmacyRow[];
  /** True when no pharmacy is local, so that `pharmacies` holds only the nearest one. */
  isNearestOnly: boolean;
  alternativePharmacies: PharmacyRow[];
  rosterEnd: Date | null;
};

export const EMPTY_SEARCH_RESULT: PharmacySearchResult = {
  pharmacies: [],
  isNearestOnly: false,
  alternativePharmacies: [],
  rosterEnd: null,
};

export const searchPharmacies = async (
  pool: Pool,
  query: NearbyQuery & {stateCode?: string},
): Promise<PharmacySearchResult> => {
  const [rowsInRadius, onDutyIds, rosterEnd] = await Promise.all([
    findWithinRadius(pool, query),
    findNearestOnDutyIds(pool, query, query.currentTime),
    getRosterEnd(pool, query),
  ]);
  const isNearestOnly = !rowsInRadius.some(row => row.distanceKm <= LOCAL_RADIUS_KM);
  const nearbyRows = rowsInRadius.length > 0 ? rowsInRadius : await findNearest(pool, query);
  const distantIds = onDutyIds.filter(id => !nearbyRows.some(row => row.id === id));
  const distantRows = distantIds.length > 0 ? await findByIds(pool, query, distantIds) : [];
  const listedCount = isNearestOnly ? 1 : nearbyRows.length;
  return {
    pharmacies: nearbyRows.slice(0, listedCount),
    isNearestOnly,
    alternativePharmacies: [...nearbyRows.slice(listedCount), ...distantRows],
    rosterEnd,
  };
};
