import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {getApiFailure} from '../../features/core/api/apiClient';
import type {RootScreenProps} from '../../features/navigation/routes';
import {useLoadProduct} from '../../features/products/useLoadProduct';
import {useTheme} from '../../shared/theme/ThemeContext';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {Screen} from '../../shared/ui/layout/Screen';
import {ProductSearch} from '../../widgets/products/ProductSearch';

export const ProductPickerScreen = ({
  navigation,
}: RootScreenProps<'ProductPicker'>): ReactElement => {
  const {t} = useTranslation(['products', 'common']);
  const {colors} = useTheme();
  const showToast = useShowToast();
  const selection = useLoadProduct();

  // These callbacks run only for the latest selection.
  const selectProduct = (productId: string): void =>
    selection.mutate(productId, {
      onSuccess: product =>
        navigation.isFocused() &&
        navigation.popTo('MedicationEdit', {product, expiryDate: undefined}, {merge: true}),
      onError: error => showToast(t(`common:remote.${getApiFailure(error)}.message`), 'danger'),
    });

  return (
    <Screen
      title={t('pickerTitle')}
      background="surface"
      headerActions={
        selection.isPending && (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />
        )
      }>
      <ProductSearch
        autoFocus
        onSelect={selectProduct}
        onOpenScanner={() => navigation.replace('Scanner', {purpose: 'medication'})}
      />
    </Screen>
  );
};
