import type {UseQueryResult} from '@tanstack/react-query';

import {usePersonalQuery} from '../../core/storage/usePersonalQuery';
import type {DailyOverview, DailyOverviewQuery} from './dailyOverview';
import {readDailyOverview} from './dailyOverview';

export const useDailyOverview = (query: DailyOverviewQuery): UseQueryResult<DailyOverview> =>
  usePersonalQuery(['dailyOverview', query], reader => readDailyOverview(reader, query), {
    keepsPreviousData: true,
  });
