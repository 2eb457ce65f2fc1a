import type {ProductSummary} from '@apobell/contract/products';
import type {ProductQuery} from '@apobell/contract/productSearch';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {searchCachedProducts} from '../../features/products/cachedSearch';
import {useProductSearch} from '../../features/products/useProductSearch';
import {Banner} from '../../shared/ui/feedback/Banner';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {SkeletonList} from '../../shared/ui/feedback/SkeletonList';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {CachedDataNotice} from '../remote/CachedDataNotice';
import {RemoteContent} from '../remote/RemoteContent';
import {ProductList} from './ProductList';
import {SearchNotices} from './SearchNotices';
import {SearchPlaceholder} from './SearchPlaceholder';

type ProductSearchResultsProps = {
  query: ProductQuery;
  recentProducts: ProductSummary[];
  onSelect: (productId: string) => void;
};

export const ProductSearchResults = ({
  query,
  recentProducts,
  onSelect,
}: ProductSearchResultsProps): ReactElement => {
  const {t} = useTranslation(['productSearch', 'common']);
  const search = useProductSearch(query);
  const {data: results = [], failure, hasNextPageFailed, fetchNextPage} = search;
  useAnnouncement(results.length > 0 ? t('resultCount', {count: results.length}) : undefined);

  if (results.length > 0) {
    return (
      <ProductList
        products={results}
        header={
          <>
            <CachedDataNotice query={search} />
            <SearchNotices results={results} />
          </>
        }
        footer={
          <>
            {search.isFetchingNextPage && <SkeletonList rowCount={2} />}
            {hasNextPageFailed && (
              <Gutter>
                <Banner
                  tone="warning"
                  message={t('nextPageFailed')}
                  action={{title: t('common:retry'), onPress: fetchNextPage}}
                />
              </Gutter>
            )}
          </>
        }
        onEndReached={hasNextPageFailed ? undefined : fetchNextPage}
        onSelect={onSelect}
      />
    );
  }

  const recentMatches = searchCachedProducts(recentProducts, query);
  if (failure && recentMatches.length > 0) {
    return (
      <ProductList
        products={recentMatches}
        header={
          <Gutter>
            <Banner
              tone="warning"
              title={t(`common:remote.${failure}.title`)}
              message={t('recentOnly')}
              action={{title: t('common:retry'), onPress: search.refetchData}}
            />
          </Gutter>
        }
        onSelect={onSelect}
      />
    );
  }
  return (
    <SearchPlaceholder>
      <CachedDataNotice query={search} />
      <RemoteContent query={search}>
        {() => (
          <EmptyState
            icon={SearchX}
            title={t('empty.title', {query: query.q})}
            message={t('empty.message')}
          />
        )}
      </RemoteContent>
    </SearchPlaceholder>
  );
};
