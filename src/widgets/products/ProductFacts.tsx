import {parsePzn} from '@apobell/contract/productCodes';
import type {Product} from '@apobell/contract/products';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type ProductFactsProps = {product: Product};

export const ProductFacts = ({product}: ProductFactsProps): ReactElement => {
  const {t} = useTranslation('products');
  const {id, activeIngredients, manufacturer, strength, registerStrength} = product;
  return (
    <RowGroup>
      <RowLayout
        caption={t('detail.substances', {count: activeIngredients.length})}
        title={activeIngredients.join('\n') || t('detail.missing')}
      />
      {registerStrength !== null && strength === null && (
        <RowLayout
          caption={t('detail.substanceAmount')}
          title={registerStrength}
          subtitle={t('detail.substanceAmountHint')}
        />
      )}
      <RowLayout caption={t('detail.manufacturer')} title={manufacturer ?? t('detail.missing')} />
      {parsePzn(id) === id && <RowLayout caption={t('detail.pzn')} title={id} />}
    </RowGroup>
  );
};
