import type {UseQueryResult} from '@tanstack/react-query';

import type {LocalDate} from '../../shared/datetime/localDate';
import {readClock} from '../../shared/datetime/useCurrentTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {ReportOverview} from './reportOverview';
import {readReportOverview} from './reportOverview';
import type {PeriodChoice} from './reportPeriod';

export const useReportOverview = (
  profileId: string,
  periodChoice: PeriodChoice,
  today: LocalDate,
): UseQueryResult<ReportOverview> => {
  const {clock} = useDependencies();
  return usePersonalQuery(
    ['reportOverview', profileId, periodChoice, today],
    reader => readReportOverview(reader, profileId, periodChoice, readClock(clock)),
    {keepsPreviousData: true},
  );
};
