import type {UseQueryResult} from '@tanstack/react-query';

import type {LocalDate} from '../../shared/datetime/localDate';
import {readZonedTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {readWeekPlan, type WeekPlan} from './weekPlan';

export const useWeekPlan = (profileId: string, startDate: LocalDate): UseQueryResult<WeekPlan> => {
  const {clock} = useDependencies();
  return usePersonalQuery(['weekPlan', profileId, startDate], reader =>
    readWeekPlan(reader, {profileId, startDate}, readZonedTime(clock)),
  );
};
