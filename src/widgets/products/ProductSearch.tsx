import {MAX_QUERY_LENGTH} from '@apobell/contract/fields';
import Pill from 'lucide-react-native/icons/pill';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useRecentProducts} from '../../features/products/useRecentProducts';
import {useDebouncedValue} from '../../shared/react/useDebouncedValue';
import {SPACING} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {SkeletonList} from '../../shared/ui/feedback/SkeletonList';
import {SearchField} from '../../shared/ui/fields/SearchField';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {FilteredSearchResults} from './FilteredSearchResults';
import {ProductList} from './ProductList';
import {SearchPlaceholder} from './SearchPlaceholder';

const SEARCH_DEBOUNCE_MS = 300;

type ProductSearchProps = {
  autoFocus?: boolean;
  onSelect: (productId: string) => void;
  onOpenScanner: () => void;
};

export const ProductSearch = ({
  autoFocus,
  onSelect,
  onOpenScanner,
}: ProductSearchProps): ReactElement => {
  const {t} = useTranslation('productSearch');
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const query = useDebouncedValue(trimmedText, trimmedText ? SEARCH_DEBOUNCE_MS : 0);
  const recentProducts = useRecentProducts();

  const renderContent = (): ReactNode => {
    if (query) {
      // The key resets the filters and the scroll position for each query.
      return (
        <FilteredSearchResults
          key={query}
          text={query}
          recentProducts={recentProducts ?? []}
          onSelect={onSelect}
        />
      );
    }
    if (recentProducts?.length) {
      return (
        <ProductList
          products={recentProducts}
          header={<SectionHeading title={t('recent')} />}
          onSelect={onSelect}
        />
      );
    }
    return (
      <SearchPlaceholder>
        {recentProducts ? (
          <EmptyState
            icon={Pill}
            title={t('introduction.title')}
            message={t('introduction.message')}
          />
        ) : (
          <SkeletonList />
        )}
      </SearchPlaceholder>
    );
  };

  return (
    <>
      <Gutter style={styles.controls}>
        <View style={styles.field}>
          <SearchField
            label={t('label')}
            value={text}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus={autoFocus}
            onChangeText={setText}
          />
        </View>
        <IconButton
          icon={ScanBarcode}
          label={t('scan')}
          color="textOnFill"
          background="accent"
          onPress={onOpenScanner}
        />
      </Gutter>
      {renderContent()}
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.chip,
    paddingBottom: SPACING.chip,
  },
  field: {flex: 1},
});
