import {parsePzn} from '@apobell/contract/productCodes';
import type {Product} from '@apobell/contract/products';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getRegisterAmountKind} from '../../features/products/productDetails';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type ProductFactsProps = {product: Product};

export const ProductFacts = ({product}: ProductFactsProps): ReactElement => {
  const {t} = useTranslation('products');
  const {id, manufacturer, strength, registerStrength} = product;
  return (
    <>
      <SectionHeading title={t('detail.facts')} />
      <RowGroup>
        {strength === null && registerStrength !== null && (
          <RowLayout
            caption={t('registerAmount.title')}
            title={registerStrength}
            subtitle={t(`registerAmount.${getRegisterAmountKind(product)}`)}
          />
        )}
        {manufacturer !== null && (
          <RowLayout caption={t('detail.manufacturer')} title={manufacturer} />
        )}
        <RowLayout
          caption={t(parsePzn(id) === id ? 'detail.pzn' : 'detail.productCode')}
          title={id}
        />
      </RowGroup>
    </>
  );
};
