import {BUNDLED_CATALOGUE, type VaccineCatalogue} from '@apobell/contract/vaccineCatalogue';
import {useMemo} from 'react';

import {useRemoteQuery} from '../core/api/useRemoteQuery';
import {mergeCatalogues} from './catalogueMerge';
import {RECOMMENDATIONS_REQUEST, VACCINES_REQUEST} from './vaccinesApi';

/** Returns the bundled catalogue at once, and with the server's updates when they arrive. */
export const useVaccineCatalogue = (): VaccineCatalogue => {
  const vaccines = useRemoteQuery(VACCINES_REQUEST).data;
  const recommendations = useRemoteQuery(RECOMMENDATIONS_REQUEST).data;
  return useMemo(
    () =>
      mergeCatalogues(BUNDLED_CATALOGUE, {
        vaccines: vaccines ?? [],
        recommendations: recommendations ?? [],
      }),
    [vaccines, recommendations],
  );
};
