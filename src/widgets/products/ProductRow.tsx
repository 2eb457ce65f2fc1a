import type {ProductSummary} from '@apobell/contract/products';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatPackDescription, formatProductIdentity} from '../../features/products/productSummary';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {FormAvatar} from './FormAvatar';

type ProductRowProps = {product: ProductSummary; onPress: () => void};

export const ProductRow = ({product, onPress}: ProductRowProps): ReactElement => {
  const details = [formatPackDescription(product), formatProductIdentity(product)].filter(Boolean);
  return (
    <Touchable
      aria-label={[product.name, ...details].join(', ')}
      onPress={onPress}
      style={styles.row}>
      <Decoration>
        <FormAvatar category={product.formCategory} />
      </Decoration>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{product.name}</AppText>
        {details.map(detail => (
          <AppText key={detail} variant="metadata" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  texts: {flex: 1, gap: 1},
});
