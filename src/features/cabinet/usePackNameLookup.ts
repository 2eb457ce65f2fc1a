import {useEffect, useState} from 'react';

import {createMutex} from '../../shared/concurrency/mutex';
import {subscribeToRetryEvents} from '../core/api/retryEvents';
import {useServices} from '../core/services/ServicesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {listPendingPacks} from './cabinetRepository';
import {resolvePackNames} from './nameLookup';

/** Looks up the name of each new pack, and retries while a lookup is pending. */
export const usePackNameLookup = (): void => {
  const services = useServices();
  const {data: pendingPacks} = usePersonalQuery(['pendingPacks'], listPendingPacks);
  // A scan during a request must not repeat that request.
  const [runExclusive] = useState(createMutex);

  useEffect(() => {
    if (!pendingPacks?.length) {
      return undefined;
    }
    const startLookup = (): void => {
      runExclusive(() => resolvePackNames(services)).catch(error =>
        console.warn('Resolving the names of cabinet packs failed', error),
      );
    };
    startLookup();
    return subscribeToRetryEvents(services, startLookup);
  }, [pendingPacks, runExclusive, services]);
};
