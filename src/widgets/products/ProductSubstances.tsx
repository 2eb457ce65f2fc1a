import type {Product} from '@apobell/contract/products';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Footnote} from '../../shared/ui/layout/Footnote';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type ProductSubstancesProps = {product: Product};

export const ProductSubstances = ({product}: ProductSubstancesProps): ReactElement => {
  const {t, i18n} = useTranslation('products');
  const {activeIngredients, substanceGroups} = product;
  const language = i18n.language === 'de' ? 'de' : 'en';
  return (
    <>
      <SectionHeading title={t('detail.substances', {count: activeIngredients.length})} />
      <RowGroup>
        {activeIngredients.map((name, index) => (
          <RowLayout
            key={index}
            title={name}
            subtitle={substanceGroups.find(({substance}) => substance === name)?.[language]}
          />
        ))}
      </RowGroup>
      {substanceGroups.length > 0 && <Footnote text={t('detail.substanceGroupHint')} />}
    </>
  );
};
