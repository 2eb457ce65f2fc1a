import {foldText} from '@apobell/contract/textFolding';
import {z} from 'zod';

import {cacheResponse, getCacheKey, readCachedResponse} from '../core/api/cachedRequest';
import type {Services} from '../core/services/services';
import {MAX_CACHED_RESPONSE_COUNT} from './pharmaciesApi';
import {type SearchArea, searchAreaSchema} from './searchAreaSettings';

/** An index of the cached responses. It is stored with them, outside every backup. */
const RECENT_PLACES_ENTRY = {
  path: 'recentPlaces',
  schema: z.array(searchAreaSchema),
  cachePolicy: {collection: 'recentPlaces', maxEntryCount: 1},
};

/** Letter case, umlaut spelling, punctuation and word order make no difference. */
const getTextKey = (...texts: (string | null | undefined)[]): string =>
  (foldText(texts.join(' ')).match(/[a-z0-9]+/g) ?? []).sort().join(' ');

const listTextKeys = ({searchText, locality}: SearchArea): string[] => {
  const {name, postcode, town} = locality ?? {};
  return [[searchText], [name], [postcode], [postcode, name], [town, name]].map(texts =>
    getTextKey(...texts),
  );
};

const listRecentPlaces = async (services: Services): Promise<SearchArea[]> =>
  (await readCachedResponse(services, getCacheKey(RECENT_PLACES_ENTRY), RECENT_PLACES_ENTRY.schema))
    ?.data ?? [];

export const recordRecentPlace = async (services: Services, place: SearchArea): Promise<void> => {
  const otherPlaces = (await listRecentPlaces(services)).filter(
    ({lat, lon}) => lat !== place.lat || lon !== place.lon,
  );
  const places = [place, ...otherPlaces].slice(0, MAX_CACHED_RESPONSE_COUNT);
  await cacheResponse(services, RECENT_PLACES_ENTRY, places);
};

/** Returns the most recently shown place that `text` names, for use without a connection. */
export const findRecentPlace = async (
  services: Services,
  text: string,
): Promise<SearchArea | undefined> => {
  const textKey = getTextKey(text);
  const places = textKey === '' ? [] : await listRecentPlaces(services);
  return places.find(place => listTextKeys(place).includes(textKey));
};
