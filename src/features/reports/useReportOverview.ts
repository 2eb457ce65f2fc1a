import type {UseQueryResult} from '@tanstack/react-query';

import type {DateRange, LocalDate} from '../../shared/datetime/localDate';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {ReportOverview} from './reportOverview';
import {readReportOverview} from './reportOverview';

export const useReportOverview = (
  profileId: string,
  period: DateRange,
  today: LocalDate,
): UseQueryResult<ReportOverview> =>
  usePersonalQuery(
    ['reportOverview', profileId, period, today],
    reader => readReportOverview(reader, profileId, period, today),
    {keepsPreviousData: true},
  );
