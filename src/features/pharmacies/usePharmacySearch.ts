import type {PharmacySearchResponse} from '@apobell/contract/pharmacies';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {type Fetched, getCacheKey, readCachedResponse} from '../core/api/cachedRequest';
import {type RemoteQuery, useRemoteQuery} from '../core/api/useRemoteQuery';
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
import {LAST_LOCATION_SETTING, LAST_PLACE_SETTING, type SearchArea} from './searchAreaSettings';

type PharmacySearch = {query: RemoteQuery<PharmacySearchResponse>; result: SearchResult | null};

/** Reads the cache once `isEnabled` is true, and keeps the response while a retry runs. */
const useCachedResponse = (
  area: SearchArea | undefined,
  isEnabled: boolean,
): Fetched<PharmacySearchResponse> | null | undefined => {
  const services = useServices();
  const request = area && createPharmacyRequest(area);
  return useQuery({
    queryKey: ['cachedPharmacies', area],
    queryFn: request
      ? () => readCachedResponse(services, getCacheKey(request), request.schema)
      : skipToken,
    enabled: isEnabled,
    gcTime: 0,
  }).data;
};

/** Loads the pharmacies around `placeTarget` or, when that is null, around the phone. */
export const usePharmacySearch = (
  placeTarget: SearchTarget | null,
  position: PositionState,
): PharmacySearch => {
  const {database} = useServices();
  const lastAreas = {
    lastLocation: useSetting(LAST_LOCATION_SETTING),
    lastPlace: useSetting(LAST_PLACE_SETTING),
  };
  const search = placeTarget
    ? {mode: 'place' as const, target: placeTarget}
    : selectDefaultSearch(position, lastAreas);
  const {target} = search;
  const targetQuery = useRemoteQuery(target === null ? null : createPharmacyRequest(target));
  const fallback = useCachedResponse(
    !placeTarget && position.kind === 'located' && !targetQuery.data
      ? findClosestArea(position.coordinates, lastAreas)
      : undefined,
    targetQuery.failure !== null,
  );
  const query = {...targetQuery, ...fallback};
  const mode = fallback ? 'otherArea' : search.mode;
  const {data: response, fetchedAt} = query;

  const result = useMemo(() => {
    if (target === null || !response || !fetchedAt) {
      return null;
    }
    const origin = resolveOrigin(target, response);
    const dutyRosterValidUntil = limitRosterEnd(response.dutyRosterValidUntil, fetchedAt);
    return origin && {mode, origin, response, dutyRosterValidUntil};
  }, [mode, target, response, fetchedAt]);

  const freshResult = query.isFetching || query.failure || fallback ? null : result;
  useEffect(() => {
    if (freshResult) {
      recordSearchResult(database, freshResult).catch(error =>
        console.warn(`Settings write failed for search mode ${freshResult.mode}`, error),
      );
    }
  }, [database, freshResult]);

  return {query, result};
};
