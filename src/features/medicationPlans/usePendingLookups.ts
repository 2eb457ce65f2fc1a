import {useEffect, useEffectEvent} from 'react';

import {subscribeToRetryEvents} from '../core/api/retryEvents';
import {useServices} from '../core/services/ServicesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {listPendingLookups, type LookupFinding, resolvePendingLookups} from './pendingLookups';

/** Resolves pending lookups at once, and again on reconnection and in the foreground. */
export const usePendingLookups = (onFindings: (findings: LookupFinding[]) => void): void => {
  const services = useServices();
  const {data: lookups} = usePersonalQuery(['pendingProductLookups'], listPendingLookups);
  const reportFindings = useEffectEvent(onFindings);

  useEffect(() => {
    if (!lookups?.length) {
      return undefined;
    }
    const resolveLookups = (): void => {
      resolvePendingLookups(services)
        .then(findings => findings.length > 0 && reportFindings(findings))
        .catch(error => console.warn('Resolving the pending product lookups failed', error));
    };
    resolveLookups();
    return subscribeToRetryEvents(services, resolveLookups);
  }, [services, lookups]);
};
