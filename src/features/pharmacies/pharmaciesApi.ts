import {
  type PharmacySearchResponse,
  pharmacySearchResponseSchema,
} from '@apobell/contract/pharmacies';

import type {SqlReader} from '../../shared/database/database';
import type {Coordinates} from '../../shared/dependencies/deviceServices';
import {type CachedRequest, getCacheKey} from '../core/api/cachedRequest';
import {readSetting} from '../core/settings/settingsRepository';
import {roundCoordinates} from './distance';
import {LAST_LOCATION_SETTING, LAST_PLACE_SETTING, type SearchArea} from './searchAreaSettings';

export const SEARCH_RADIUS_KM = 20;
export const MAX_CACHED_RESPONSE_COUNT = 20;

/** Rounding moves a position by at most 0.7 km. */
const FAVOURITE_RADIUS_KM = 1;

/** An area, or a text that the backend has yet to resolve to one. */
export type SearchTarget = SearchArea | string;

const toParameters = (target: SearchTarget): Record<string, string | number> => {
  if (typeof target === 'string') {
    return {q: target};
  }
  return target.searchText
    ? {q: target.searchText}
    : {...roundCoordinates(target), radiusKm: SEARCH_RADIUS_KM};
};

const listRetainedKeys = async (reader: SqlReader): Promise<string[]> =>
  [await readSetting(reader, LAST_LOCATION_SETTING), await readSetting(reader, LAST_PLACE_SETTING)]
    .filter(area => area !== null)
    .map(area => getCacheKey(createPharmacyRequest(area)));

export const createPharmacyRequest = (
  target: SearchTarget,
): CachedRequest<PharmacySearchResponse> => ({
  path: '/pharmacies',
  parameters: toParameters(target),
  schema: pharmacySearchResponseSchema,
  cachePolicy: {
    collection: 'pharmacies',
    maxEntryCount: MAX_CACHED_RESPONSE_COUNT,
    listRetainedKeys,
  },
});

/** Requests the favourite's surroundings, so that the backend learns only a rounded position. */
export const createFavouriteRequest = (
  favourite: Coordinates,
): CachedRequest<PharmacySearchResponse> => ({
  path: '/pharmacies',
  parameters: {...roundCoordinates(favourite), radiusKm: FAVOURITE_RADIUS_KM},
  schema: pharmacySearchResponseSchema,
  cachePolicy: {collection: 'favouritePharmacy', maxEntryCount: 1},
});
