import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type {LocalDate} from '../../shared/datetime/localDate';
import {useServices} from '../core/services/ServicesContext';
import {PERSONAL_QUERY_KEY} from '../core/storage/usePersonalQuery';
import type {Diary, DiaryEntry} from './diaryEntry';
import {listEntryPage} from './diaryRepository';

const PAGE_SIZE = 100;

const joinPages = ({pages}: {pages: DiaryEntry[][]}): DiaryEntry[] => pages.flat();

/** Loads entries page by page, newest first. Without `endDate` it starts at the latest one. */
export const useDiaryHistory = (
  diary: Diary,
  endDate?: LocalDate,
): UseInfiniteQueryResult<DiaryEntry[]> => {
  const {database} = useServices();
  return useInfiniteQuery({
    queryKey: [PERSONAL_QUERY_KEY, 'diaryHistory', diary, endDate],
    queryFn: ({pageParam}) =>
      listEntryPage(database, diary, {limit: PAGE_SIZE, offset: pageParam, endDate}),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE),
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};
