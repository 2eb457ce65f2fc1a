import type {Pharmacy} from '@apobell/contract/pharmacies';

import {getDistanceKm} from './distance';
import {SEARCH_RADIUS_KM} from './pharmaciesApi';
import type {PharmacySnapshot} from './pharmacyRouteParams';
import type {SearchResult} from './pharmacySearch';
import {
  canServe,
  getPharmacyStatus,
  getScheduledStatus,
  type PharmacyStatus,
} from './pharmacyStatus';

export type PharmacyEntry = {
  pharmacy: Pharmacy;
  status: PharmacyStatus;
  distanceKm?: number;
  isFavourite?: boolean;
  isNearest?: boolean;
  /** The closest pharmacy that can serve when no listed one can. */
  isAlternative?: boolean;
  /** The pharmacy that was searched by name. */
  isSearched?: boolean;
  /** The next one nearby to open or to start a duty, when none nearby can serve. */
  isFirstToOpen?: boolean;
  /** Set for a favourite that the response does not contain. */
  snapshot?: PharmacySnapshot;
  /** The time of `status`, unless that is the current time. */
  laterTime?: Date;
};

export type HiddenCounts = {closed: number; unknown: number};

export type PharmacyList = {entries: PharmacyEntry[]; hiddenCounts: HiddenCounts};

type TimeOptions = {statusTime: Date; isLaterTime: boolean};

type ListOptions = TimeOptions & {isFiltered: boolean; favourite: PharmacySnapshot | null};

type LocatedEntry = PharmacyEntry & {distanceKm: number};

const buildEntry = (pharmacy: Pharmacy, {statusTime, isLaterTime}: TimeOptions): PharmacyEntry =>
  isLaterTime
    ? {pharmacy, status: getScheduledStatus(pharmacy, statusTime), laterTime: statusTime}
    : {pharmacy, status: getPharmacyStatus(pharmacy, statusTime)};

export const buildFavouriteEntry = (
  snapshot: PharmacySnapshot,
  options: TimeOptions,
): PharmacyEntry => ({
  ...buildEntry(snapshot.pharmacy, options),
  isFavourite: true,
  snapshot,
});

const listEntriesByDistance = (
  {mode, origin, response}: SearchResult,
  options: ListOptions,
): LocatedEntry[] => {
  const entries = [...response.pharmacies, ...response.alternativePharmacies]
    .map<LocatedEntry>(pharmacy => ({
      ...buildEntry(pharmacy, options),
      distanceKm: getDistanceKm(origin, pharmacy),
      isFavourite: pharmacy.id === options.favourite?.pharmacy.id,
      isSearched: mode === 'place' && pharmacy.id === origin.locality?.pharmacyId,
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  // The backend measured from rounded coordinates, so another pharmacy may be the nearest.
  if (mode !== 'otherArea' && response.pharmacies.some(pharmacy => pharmacy.nearest)) {
    entries[0].isNearest = true;
  }
  return entries;
};

export const canServeNearby = ({status, distanceKm = Infinity, snapshot}: PharmacyEntry): boolean =>
  !snapshot && canServe(status) && distanceKm <= SEARCH_RADIUS_KM;

/** Of those that open at the same time, returns the first in `entries`. */
const findFirstToOpen = (entries: LocatedEntry[], statusTime: Date): LocatedEntry | undefined => {
  const candidates = entries.filter(
    entry => entry.isNearest || entry.distanceKm <= SEARCH_RADIUS_KM,
  );
  const startTimes = candidates.map(({pharmacy}) => {
    const status = getScheduledStatus(pharmacy, statusTime);
    return ('opensAt' in status && (status.dutyStartsAt ?? status.opensAt)?.getTime()) || Infinity;
  });
  const firstStartTime = Math.min(...startTimes);
  return firstStartTime < Infinity ? candidates[startTimes.indexOf(firstStartTime)] : undefined;
};

/** Returns the rows: the favourite, those listed by distance, the alternative, the first to open. */
export const buildPharmacyList = (result: SearchResult, options: ListOptions): PharmacyList => {
  const {mode, origin, response} = result;
  const {statusTime, isFiltered, favourite} = options;
  const allEntries = listEntriesByDistance(result, options);
  const matchIds = new Set(
    response.pharmacies.filter(({nearest}) => !nearest || mode === 'otherArea').map(({id}) => id),
  );
  const isListed = ({pharmacy, distanceKm, isNearest}: LocatedEntry): boolean =>
    isNearest || matchIds.has(pharmacy.id) || (!origin.placeName && distanceKm <= SEARCH_RADIUS_KM);

  const firstToOpen = allEntries.some(canServeNearby)
    ? undefined
    : findFirstToOpen(allEntries, statusTime);
  if (firstToOpen) {
    firstToOpen.isFirstToOpen = true;
  }

  const entries: PharmacyEntry[] = [];
  const hiddenCounts = {closed: 0, unknown: 0};
  for (const entry of allEntries) {
    if (entry.isFavourite) {
      entries.unshift(entry);
    } else if (entry.isSearched) {
      entries.push(entry);
    } else if (!isListed(entry)) {
      continue;
    } else if (!isFiltered || entry.isNearest || canServe(entry.status)) {
      entries.push(entry);
    } else if (!entry.isFirstToOpen) {
      hiddenCounts[entry.status.kind === 'unknown' ? 'unknown' : 'closed']++;
    }
  }

  const servingEntries = allEntries.filter(entry => canServe(entry.status));
  const alternative = servingEntries.some(isListed) ? undefined : servingEntries.at(0);
  if (alternative && !alternative.isFavourite) {
    entries.push({...alternative, isAlternative: true});
  }
  if (firstToOpen && !entries.includes(firstToOpen)) {
    entries.push(firstToOpen);
  }
  if (favourite && mode !== 'place' && !entries.at(0)?.isFavourite) {
    entries.unshift({
      ...buildFavouriteEntry(favourite, options),
      distanceKm: getDistanceKm(origin, favourite.pharmacy),
    });
  }
  return {entries, hiddenCounts};
};

/** Returns the rows that the response contains, nearest first, also ahead of the favourite. */
export const listMapEntries = ({entries}: PharmacyList): PharmacyEntry[] =>
  entries
    .filter(entry => !entry.snapshot)
    .sort((first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0));
