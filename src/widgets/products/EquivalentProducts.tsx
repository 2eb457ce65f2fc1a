import type {ProductSummary} from '@apobell/contract/products';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {Card} from '../../shared/ui/layout/Card';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ProductRow} from './ProductRow';

const COLLAPSED_ROW_COUNT = 3;

type EquivalentProductsProps = {products: ProductSummary[]; onSelect: (productId: string) => void};

export const EquivalentProducts = ({products, onSelect}: EquivalentProductsProps): ReactElement => {
  const {t} = useTranslation('products');
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeading title={t('equivalents.title')} />
      <Card style={styles.card}>
        {products.slice(0, rowCount).map(product => (
          <ProductRow key={product.id} product={product} onPress={() => onSelect(product.id)} />
        ))}
        {products.length > rowCount && (
          <Button
            variant="link"
            title={t('equivalents.showMore', {number: products.length - rowCount})}
            onPress={() => setRowCount(Infinity)}
          />
        )}
      </Card>
      <Footnote text={t('equivalents.hint')} />
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, padding: SPACING.chip},
});
