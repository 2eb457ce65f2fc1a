import type {Locality, Pharmacy, PharmacySearchResponse} from '@apobell/contract/pharmacies';

import type {Database} from '../../shared/database/database';
import type {Coordinates, PositionResult} from '../../shared/dependencies/deviceServices';
import type {Services} from '../core/services/services';
import {readSetting, type Setting, writeSetting} from '../core/settings/settingsRepository';
import {getDistanceKm, roundCoordinates} from './distance';
import {FAVOURITE_PHARMACY_SETTING, toStoredPharmacy} from './favouritePharmacySetting';
import {formatLocalityName} from './localityFormat';
import type {SearchTarget} from './pharmaciesApi';
import {recordRecentPlace} from './recentPlaces';
import {LAST_LOCATION_SETTING, LAST_PLACE_SETTING, type SearchArea} from './searchAreaSettings';

export type PositionState = PositionResult | {kind: 'locating'};

/**
 * `lastArea` applies without a position. `otherArea` is the cached response for an earlier area,
 * shown when none can be loaded for the phone's position.
 */
type SearchMode = 'place' | 'position' | 'lastArea' | 'otherArea';

export type SearchResult = {
  mode: SearchMode;
  /** Distances are measured from here. */
  origin: SearchArea;
  response: PharmacySearchResponse;
  /** The end of the period for which `response` holds every known duty. */
  dutyRosterValidUntil: string | null;
};

type LastAreas = {lastLocation: SearchArea | null; lastPlace: SearchArea | null};

/** One character, or the start of a postcode, cannot identify a place. */
export const isIncompleteSearchText = (text: string): boolean => /^(.|\d{1,4})$/.test(text);

export const toSearchArea = (locality: Locality): SearchArea => ({
  lat: locality.lat,
  lon: locality.lon,
  placeName: formatLocalityName(locality),
  locality,
});

export const findPharmacy = (response: PharmacySearchResponse, id: string): Pharmacy | undefined =>
  [...response.pharmacies, ...response.alternativePharmacies].find(pharmacy => pharmacy.id === id);

/** Selects what to load while the search field is empty. */
export const selectDefaultSearch = (
  position: PositionState,
  {lastLocation, lastPlace}: LastAreas,
): {mode: SearchMode; target: SearchArea | null} => {
  switch (position.kind) {
    case 'locating':
      return {mode: 'position', target: null};
    case 'located':
      return {mode: 'position', target: position.coordinates};
    case 'unavailable':
      return {mode: 'lastArea', target: lastLocation ?? lastPlace};
    case 'denied':
      // A stored position is not sent once the permission is withdrawn.
      return {mode: 'lastArea', target: lastPlace};
  }
};

/** Returns null for a text that matches several localities, or none. */
export const resolveOrigin = (
  target: SearchTarget,
  {localities}: PharmacySearchResponse,
): SearchArea | null => {
  if (typeof target !== 'string') {
    return target;
  }
  return localities.length === 1 ? {...toSearchArea(localities[0]), searchText: target} : null;
};

export const findClosestArea = (
  position: Coordinates,
  {lastLocation, lastPlace}: LastAreas,
): SearchArea | undefined =>
  [lastLocation, lastPlace]
    .filter(area => area !== null)
    .sort((first, second) => getDistanceKm(position, first) - getDistanceKm(position, second))
    .at(0);

// Every commit refreshes all queries and reminders, so an unchanged value is not written.
const updateSetting = async <Value>(
  database: Database,
  setting: Setting<Value>,
  value: Value,
): Promise<void> => {
  if (
    JSON.stringify(await readSetting(database, setting)) !==
    JSON.stringify(setting.schema.parse(value))
  ) {
    await database.runTransaction(transaction => writeSetting(transaction, setting, value));
  }
};

/** Stores the area of a fresh result, and the favourite's current details if it contains them. */
export const recordSearchResult = async (
  services: Services,
  {mode, origin, response}: SearchResult,
): Promise<void> => {
  const {database} = services;
  if (mode === 'position') {
    await updateSetting(database, LAST_LOCATION_SETTING, roundCoordinates(origin));
  } else if (mode === 'place') {
    await recordRecentPlace(services, origin);
    await updateSetting(database, LAST_PLACE_SETTING, origin);
  }
  const storedFavourite = await readSetting(database, FAVOURITE_PHARMACY_SETTING);
  const favourite = storedFavourite && findPharmacy(response, storedFavourite.id);
  if (favourite) {
    await updateSetting(database, FAVOURITE_PHARMACY_SETTING, toStoredPharmacy(favourite));
  }
};
