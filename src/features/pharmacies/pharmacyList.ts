import type {Pharmacy} from '@apobell/contract/pharmacies';

import {getDistanceKm} from './distance';
import {SEARCH_RADIUS_KM} from './pharmaciesApi';
import type {SearchResult} from './pharmacySearch';
import {canServe, getPharmacyStatus, type PharmacyStatus} from './pharmacyStatus';

export type PharmacyEntry = {
  pharmacy: Pharmacy;
  status: PharmacyStatus;
  distanceKm?: number;
  isFavourite?: boolean;
  isNearest?: boolean;
  /** The closest pharmacy that can serve when no listed one can. */
  isAlternative?: boolean;
  /** The favourite as stored, without duties, because the response does not contain it. */
  isStoredCopy?: boolean;
};

export type HiddenCounts = {closed: number; unknown: number};

export type PharmacyList = {entries: PharmacyEntry[]; hiddenCounts: HiddenCounts};

type ListOptions = {statusTime: Date; isFiltered: boolean; favourite: Pharmacy | null};

type LocatedEntry = PharmacyEntry & {distanceKm: number};

export const buildStoredEntry = (favourite: Pharmacy, statusTime: Date): PharmacyEntry => ({
  pharmacy: favourite,
  status: getPharmacyStatus(favourite, statusTime),
  isFavourite: true,
  isStoredCopy: true,
});

const listEntriesByDistance = (
  {mode, origin, response}: SearchResult,
  {statusTime, favourite}: ListOptions,
): LocatedEntry[] => {
  const entries = [...response.pharmacies, ...response.alternativePharmacies]
    .map<LocatedEntry>(pharmacy => ({
      pharmacy,
      status: getPharmacyStatus(pharmacy, statusTime),
      distanceKm: getDistanceKm(origin, pharmacy),
      isFavourite: pharmacy.id === favourite?.id,
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  // The backend measured from rounded coordinates, so another pharmacy may be the nearest.
  if (mode !== 'otherArea' && response.pharmacies.some(pharmacy => pharmacy.nearest)) {
    entries[0].isNearest = true;
  }
  return entries;
};

/** Returns the rows in display order: the favourite, those listed by distance, the alternative. */
export const buildPharmacyList = (result: SearchResult, options: ListOptions): PharmacyList => {
  const {mode, origin, response} = result;
  const {statusTime, isFiltered, favourite} = options;
  const allEntries = listEntriesByDistance(result, options);
  const matchIds = new Set(
    response.pharmacies.filter(({nearest}) => !nearest || mode === 'otherArea').map(({id}) => id),
  );
  const isListed = ({pharmacy, distanceKm, isNearest}: LocatedEntry): boolean =>
    isNearest || matchIds.has(pharmacy.id) || (!origin.placeName && distanceKm <= SEARCH_RADIUS_KM);

  const entries: PharmacyEntry[] = [];
  const hiddenCounts = {closed: 0, unknown: 0};
  for (const entry of allEntries) {
    if (entry.isFavourite) {
      entries.unshift(entry);
    } else if (!isListed(entry)) {
      continue;
    } else if (!isFiltered || entry.isNearest || canServe(entry.status)) {
      entries.push(entry);
    } else {
      hiddenCounts[entry.status.kind === 'unknown' ? 'unknown' : 'closed']++;
    }
  }

  const servingEntries = allEntries.filter(entry => canServe(entry.status));
  const alternative = servingEntries.some(isListed) ? undefined : servingEntries.at(0);
  if (alternative && !alternative.isFavourite) {
    entries.push({...alternative, isAlternative: true});
  }
  if (favourite && mode !== 'place' && !entries.at(0)?.isFavourite) {
    entries.unshift({
      ...buildStoredEntry(favourite, statusTime),
      distanceKm: getDistanceKm(origin, favourite),
    });
  }
  return {entries, hiddenCounts};
};

/** Returns the rows that the response contains, nearest first, also ahead of the favourite. */
export const listMapEntries = ({entries}: PharmacyList): PharmacyEntry[] =>
  entries
    .filter(entry => !entry.isStoredCopy)
    .sort((first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0));
