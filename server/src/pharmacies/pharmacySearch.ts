import type {PharmacySearchResponse} from '@apobell/contract/pharmacies';
import type {Pool} from 'pg';

import {estimateDistanceKm, type Position} from '../geography/position';
import {assertClientConnected} from '../http/concurrencyLimit';
import {findDuties, findNearestOnDutyIds, getRosterValidity} from './dutyRepository';
import {findByIds, findNearest, findWithinRadius} from './pharmacyRepository';

const LOCAL_RADIUS_KM = 5;

type NearbyQuery = Position & {radiusKm: number; currentTime: Date; stateCode?: string};
type PharmacySearchResult = Omit<PharmacySearchResponse, 'localities' | 'suggestions'>;

export const EMPTY_SEARCH_RESULT: PharmacySearchResult = {
  pharmacies: [],
  alternativePharmacies: [],
  dutyRosterValidUntil: null,
};

/** Stops after the first queries when `signal` reports that the client has disconnected. */
export const searchPharmacies = async (
  pool: Pool,
  query: NearbyQuery,
  signal: AbortSignal,
): Promise<PharmacySearchResult> => {
  const [rowsInRadius, onDutyIds, rosterValidity] = await Promise.all([
    findWithinRadius(pool, query),
    findNearestOnDutyIds(pool, query),
    getRosterValidity(pool, query),
  ]);
  assertClientConnected(signal);
  const nearbyRows = rowsInRadius.length > 0 ? rowsInRadius : await findNearest(pool, query);
  const nearbyIds = nearbyRows.map(row => row.id);
  const distantIds = onDutyIds.filter(id => !nearbyIds.includes(id));
  const [distantRows, dutiesById] = await Promise.all([
    distantIds.length > 0 ? findByIds(pool, query, distantIds) : [],
    findDuties(pool, [...nearbyIds, ...distantIds], query.currentTime),
  ]);
  const records = [...nearbyRows, ...distantRows].map(row =>
    Object.assign(row, {duties: dutiesById.get(row.id) ?? []}),
  );
  const pharmacies = rowsInRadius.some(row => estimateDistanceKm(query, row) <= LOCAL_RADIUS_KM)
    ? records.slice(0, nearbyRows.length)
    : records.slice(0, 1).map(pharmacy => ({...pharmacy, nearest: true}));
  return {pharmacies, alternativePharmacies: records.slice(pharmacies.length), ...rosterValidity};
};
