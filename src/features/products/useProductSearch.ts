import {PRODUCT_PAGE_SIZE} from '@apobell/contract/products';
import type {ProductQuery, ProductSearchResult} from '@apobell/contract/productSearch';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import {type RemoteQuery, useRemoteQuery} from '../core/api/useRemoteQuery';
import {useServices} from '../core/services/ServicesContext';
import {createProductSearchRequest} from './productSearchApi';

type ProductSearch = RemoteQuery<ProductSearchResult[]> & {
  isFetchingNextPage: boolean;
  hasNextPageFailed: boolean;
  fetchNextPage: () => void;
};

const isFullPage = (page: unknown[] = []): boolean => page.length >= PRODUCT_PAGE_SIZE;

/** An import between two requests shifts the offsets, so pages can overlap. */
const removeDuplicates = (results: ProductSearchResult[]): ProductSearchResult[] => [
  ...new Map(results.map(result => [result.id, result])).values(),
];

/**
 * Responses are stored under their query, so a late one cannot replace a newer one. Only the
 * first page is cached for offline use.
 */
export const useProductSearch = (query: ProductQuery): ProductSearch => {
  const {apiClient} = useServices();
  const firstPage = useRemoteQuery(createProductSearchRequest(query, 0));
  const laterPages = useInfiniteQuery({
    queryKey: ['productSearchPages', query],
    queryFn: ({pageParam}) => apiClient.fetchJson(createProductSearchRequest(query, pageParam)),
    initialPageParam: PRODUCT_PAGE_SIZE,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      isFullPage(lastPage) ? lastOffset + PRODUCT_PAGE_SIZE : undefined,
    enabled: false,
    gcTime: 0,
  });
  const pages = laterPages.data?.pages;
  const data = useMemo(
    () => firstPage.data && removeDuplicates([firstPage.data, ...(pages ?? [])].flat()),
    [firstPage.data, pages],
  );

  return {
    ...firstPage,
    data,
    isFetchingNextPage: laterPages.isFetching,
    hasNextPageFailed: laterPages.isError && !laterPages.isFetching,
    fetchNextPage: () => {
      if (isFullPage(pages?.at(-1) ?? firstPage.data)) {
        void laterPages.fetchNextPage({cancelRefetch: false});
      }
    },
  };
};
