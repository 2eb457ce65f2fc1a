import type {ProductSearchResult} from '@apobell/contract/products';
import {FlashList} from '@shopify/flash-list';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ProductRow} from './ProductRow';

type ProductListProps = {
  products: ProductSearchResult[];
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
  onSelect: (productId: string) => void;
};

export const ProductList = ({
  products,
  header,
  footer,
  onEndReached,
  onSelect,
}: ProductListProps): ReactElement => {
  const {t} = useTranslation('products');
  return (
    <FlashList
      data={products}
      keyExtractor={product => product.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onEndReached={onEndReached}
      renderItem={({item, index}) => (
        <>
          {item.correctedQuery !== undefined &&
            item.correctedQuery !== products[index - 1]?.correctedQuery && (
              <Gutter style={styles.correction}>
                <Banner
                  tone="warning"
                  icon={SpellCheck}
                  title={t('search.corrected.title', {query: item.correctedQuery})}
                  message={t('search.corrected.message')}
                />
              </Gutter>
            )}
          <ProductRow product={item} onPress={() => onSelect(item.id)} />
        </>
      )}
    />
  );
};

const styles = StyleSheet.create({
  correction: {paddingVertical: SPACING.tight},
  footer: {paddingBottom: SPACING.gutter},
});
