import type {PharmacySearchResponse} from '@apobell/contract/pharmacies';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {type Fetched, getCacheKey, readCachedResponse} from '../core/api/cachedRequest';
import {type RemoteQuery, useRemoteQuery} from '../core/api/useRemoteQuery';
import type {Services} from '../core/services/services';
import {useServices} from '../core/services/ServicesContext';
import {useSetting} from '../core/settings/useSetting';
import {limitRosterEnd} from './dutyPeriods';
import {createPharmacyRequest, type SearchTarget} from './pharmaciesApi';
import {
  findClosestArea,
  type PositionState,
  recordSearchResult,
  resolveOrigin,
  type SearchResult,
  selectDefaultSearch,
} from './pharmacySearch';
import {findRecentPlace} from './recentPlaces';
import {LAST_LOCATION_SETTING, LAST_PLACE_SETTING, type SearchArea} from './searchAreaSettings';

type PharmacySearch = {query: RemoteQuery<PharmacySearchResponse>; result: SearchResult | null};

type Fallback = {area: SearchArea; cached: Fetched<PharmacySearchResponse>};

const readFallback = async (services: Services, target: SearchTarget): Promise<Fallback | null> => {
  const area = typeof target === 'string' ? await findRecentPlace(services, target) : target;
  if (!area) {
    return null;
  }
  const request = createPharmacyRequest(area);
  const cached = await readCachedResponse(services, getCacheKey(request), request.schema);
  return cached && {area, cached};
};

/** Reads the cache once `isEnabled` is true, and keeps the response while a retry runs. */
const useFallback = (target: SearchTarget | undefined, isEnabled: boolean): Fallback | null => {
  const services = useServices();
  const {data} = useQuery({
    queryKey: ['cachedPharmacies', target],
    queryFn: target ? () => readFallback(services, target) : skipToken,
    enabled: isEnabled,
    gcTime: 0,
  });
  return data ?? null;
};

/** Loads the pharmacies around `placeTarget` or, when that is null, around the phone. */
export const usePharmacySearch = (
  placeTarget: SearchTarget | null,
  position: PositionState,
): PharmacySearch => {
  const services = useServices();
  const lastAreas = {
    lastLocation: useSetting(LAST_LOCATION_SETTING),
    lastPlace: useSetting(LAST_PLACE_SETTING),
  };
  const search = placeTarget
    ? {mode: 'place' as const, target: placeTarget}
    : selectDefaultSearch(position, lastAreas);
  const targetQuery = useRemoteQuery(search.target ? createPharmacyRequest(search.target) : null);
  const closestArea =
    position.kind === 'located' ? findClosestArea(position.coordinates, lastAreas) : undefined;
  const fallback = useFallback(
    targetQuery.data ? undefined : (placeTarget ?? closestArea),
    targetQuery.failure !== null,
  );
  const query = {...targetQuery, ...fallback?.cached};
  const mode = fallback && !placeTarget ? 'otherArea' : search.mode;
  const target = fallback && placeTarget ? fallback.area : search.target;
  const {data: response, fetchedAt} = query;

  const result = useMemo(() => {
    if (target === null || !response || !fetchedAt) {
      return null;
    }
    const origin = resolveOrigin(target, response);
    const dutyRosterValidUntil = limitRosterEnd(response.dutyRosterValidUntil, fetchedAt);
    return origin && {mode, origin, response, dutyRosterValidUntil};
  }, [mode, target, response, fetchedAt]);

  const fetchedResult = query.isFetching || query.failure || fallback ? null : result;
  useEffect(() => {
    if (fetchedResult) {
      recordSearchResult(services, fetchedResult).catch(error =>
        console.warn(`Settings write failed for search mode ${fetchedResult.mode}`, error),
      );
    }
  }, [services, fetchedResult]);

  return {query, result};
};
