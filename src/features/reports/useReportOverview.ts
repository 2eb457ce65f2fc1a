import type {UseQueryResult} from '@tanstack/react-query';

import type {DateRange, LocalDate} from '../../shared/datetime/localDate';
import {readClock} from '../../shared/datetime/useCurrentTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {ReportOverview} from './reportOverview';
import {readReportOverview} from './reportOverview';

export const useReportOverview = (
  profileId: string,
  period: DateRange,
  today: LocalDate,
): UseQueryResult<ReportOverview> => {
  const {clock} = useDependencies();
  return usePersonalQuery(
    ['reportOverview', profileId, period, today],
    reader => readReportOverview(reader, profileId, period, readClock(clock)),
    {keepsPreviousData: true},
  );
};
