import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TabScreenProps} from '../../features/navigation/routes';
import {Screen} from '../../shared/ui/layout/Screen';
import {ProductSearch} from '../../widgets/products/ProductSearch';

export const MedicinesScreen = ({navigation}: TabScreenProps<'Medicines'>): ReactElement => {
  const {t} = useTranslation('products');
  return (
    <Screen title={t('title')} background="surface" isTabRoot>
      <ProductSearch
        onSelect={productId => navigation.navigate('ProductDetail', {productId})}
        onOpenScanner={() => navigation.navigate('Scanner', {purpose: 'product'})}
      />
    </Screen>
  );
};
