import type {ProductSummary} from '@apobell/contract/products';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {filterProducts} from '../../features/products/productSummary';
import {useProductSearch} from '../../features/products/useProductSearch';
import {Banner} from '../../shared/ui/feedback/Banner';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {SkeletonList} from '../../shared/ui/feedback/SkeletonList';
import {useAnnouncement} from '../../shared/ui/feedback/useAnnouncement';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {CachedDataNotice} from '../remote/CachedDataNotice';
import {RemoteContent} from '../remote/RemoteContent';
import {ProductList} from './ProductList';
import {SearchPlaceholder} from './SearchPlaceholder';

type ProductSearchResultsProps = {
  query: string;
  recentProducts: ProductSummary[];
  onSelect: (productId: string) => void;
};

export const ProductSearchResults = ({
  query,
  recentProducts,
  onSelect,
}: ProductSearchResultsProps): ReactElement => {
  const {t} = useTranslation(['products', 'common']);
  const search = useProductSearch(query);
  const {data: results = [], failure, hasNextPageFailed, fetchNextPage} = search;
  useAnnouncement(
    results.length > 0 ? t('search.resultCount', {count: results.length}) : undefined,
  );

  if (results.length > 0) {
    return (
      <ProductList
        products={results}
        header={<CachedDataNotice query={search} />}
        footer={
          <>
            {search.isFetchingNextPage && <SkeletonList rowCount={2} />}
            {hasNextPageFailed && (
              <Gutter>
                <Banner
                  tone="warning"
                  message={t('search.nextPageFailed')}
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

  const recentMatches = filterProducts(recentProducts, query);
  if (failure && recentMatches.length > 0) {
    return (
      <ProductList
        products={recentMatches}
        header={
          <Gutter>
            <Banner
              tone="warning"
              title={t(`common:remote.${failure}.title`)}
              message={t('search.recentOnly')}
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
            title={t('search.empty.title', {query})}
            message={t('search.empty.message')}
          />
        )}
      </RemoteContent>
    </SearchPlaceholder>
  );
};
