import {useMemo} from 'react';

import {useRemoteQuery} from '../core/api/useRemoteQuery';
import {useSetting} from '../core/settings/useSetting';
import {limitRosterEnd} from './dutyPeriods';
import {FAVOURITE_PHARMACY_SETTING} from './favouritePharmacySetting';
import {createFavouriteRequest} from './pharmaciesApi';
import type {PharmacySnapshot} from './pharmacyRouteParams';
import {findPharmacy, type SearchResult} from './pharmacySearch';

type FavouriteQuery = {favourite: PharmacySnapshot | null; refetchFavourite: () => void};

/** Returns the stored favourite. While it is shown and `result` lacks it, loads its current duties. */
export const useFavouritePharmacy = (
  result: SearchResult | null,
  isShown: boolean,
): FavouriteQuery => {
  const stored = useSetting(FAVOURITE_PHARMACY_SETTING);
  const isMissing = stored && isShown && !(result && findPharmacy(result.response, stored.id));
  const {data, fetchedAt, failure, refetchData} = useRemoteQuery(
    isMissing ? createFavouriteRequest(stored) : null,
  );
  const favourite = useMemo(() => {
    const pharmacy = stored && data && findPharmacy(data, stored.id);
    if (!pharmacy || !fetchedAt) {
      return stored && {pharmacy: stored};
    }
    return {
      pharmacy,
      dutyRosterValidUntil: limitRosterEnd(data.dutyRosterValidUntil, fetchedAt),
      cachedAt: failure ? fetchedAt : undefined,
    };
  }, [stored, data, fetchedAt, failure]);
  return {favourite, refetchFavourite: refetchData};
};
