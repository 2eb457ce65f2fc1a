import type {UseQueryResult} from '@tanstack/react-query';

import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {DailyOverviewQuery} from '../medications/today/dailyOverview';
import {type Agenda, readAgenda} from './agenda';

export const useAgenda = (query: DailyOverviewQuery): UseQueryResult<Agenda> =>
  usePersonalQuery(['agenda', query], reader => readAgenda(reader, query), {
    keepsPreviousData: true,
  });
