import type {UseQueryResult} from '@tanstack/react-query';

import type {LocalDate} from '../../shared/datetime/localDate';
import {readClock} from '../../shared/datetime/useCurrentTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {HealthSummary} from './healthSummary';
import {readHealthSummary} from './healthSummary';

export const useHealthSummary = (
  profileId: string,
  today: LocalDate,
): UseQueryResult<HealthSummary> => {
  const {clock} = useDependencies();
  return usePersonalQuery(['healthSummary', profileId, today], reader =>
    readHealthSummary(reader, profileId, readClock(clock)),
  );
};
