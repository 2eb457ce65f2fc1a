import type {ProductSummary} from '@apobell/contract/products';
import type {ProductFilters} from '@apobell/contract/productSearch';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useProductFilterOptions} from '../../features/products/productSearchApi';
import {SPACING} from '../../shared/theme/metrics';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {ProductSearchResults} from './ProductSearchResults';
import {SearchFilter} from './SearchFilter';

type FilteredSearchResultsProps = {
  text: string;
  recentProducts: ProductSummary[];
  onSelect: (productId: string) => void;
};

export const FilteredSearchResults = ({
  text,
  recentProducts,
  onSelect,
}: FilteredSearchResultsProps): ReactElement => {
  const {t} = useTranslation(['productSearch', 'products']);
  const [filters, setFilters] = useState<ProductFilters>({});
  const query = {q: text, ...filters};
  const {data: options, failure} = useProductFilterOptions(query);
  // The row is shown while its options load, so that the results do not shift when they arrive.
  const canFilter = options ? options.forms.length > 0 : !failure;
  const isFiltered = Boolean(filters.form ?? filters.strength);

  return (
    <>
      {(canFilter || isFiltered) && (
        <WrapRow style={styles.filters}>
          <SearchFilter
            kind="form"
            options={options?.forms ?? []}
            value={filters.form}
            formatValue={form => t(`products:formCategory.${form}`)}
            onChange={form => setFilters({...filters, form})}
          />
          <SearchFilter
            kind="strength"
            options={options?.strengths ?? []}
            value={filters.strength}
            onChange={strength => setFilters({...filters, strength})}>
            <Footnote text={t('filters.strength.hint')} />
          </SearchFilter>
        </WrapRow>
      )}
      <ProductSearchResults
        key={JSON.stringify(filters)}
        query={query}
        recentProducts={recentProducts}
        onSelect={onSelect}
      />
    </>
  );
};

const styles = StyleSheet.create({
  filters: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.chip},
});
