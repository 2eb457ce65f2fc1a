import type {ProductSummary} from '@apobell/contract/products';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';
import {ProductRow} from './ProductRow';

type ProductListProps = {
  products: ProductSummary[];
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
}: ProductListProps): ReactElement => (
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
    renderItem={({item}) => <ProductRow product={item} onPress={() => onSelect(item.id)} />}
  />
);

const styles = StyleSheet.create({
  footer: {paddingBottom: SPACING.gutter},
});
