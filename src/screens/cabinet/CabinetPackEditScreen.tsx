import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePack} from '../../features/cabinet/cabinetHooks';
import {createPack} from '../../features/cabinet/cabinetPack';
import {createProductPack} from '../../features/cabinet/packForm';
import type {RootScreenProps} from '../../features/navigation/routes';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Screen} from '../../shared/ui/layout/Screen';
import {PackEditor} from '../../widgets/cabinet/PackEditor';

export const CabinetPackEditScreen = ({
  navigation,
  route,
}: RootScreenProps<'CabinetPackEdit'>): ReactElement => {
  const {t} = useTranslation('cabinet');
  const {packId, scannedPack} = route.params;
  const query = usePack(packId);
  const [newPack] = useState(() => (scannedPack ? createProductPack(scannedPack) : createPack()));

  return packId !== undefined && query.data === undefined ? (
    <Screen title={t('form.editTitle')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  ) : (
    <PackEditor
      pack={query.data ?? newPack}
      isStored={packId !== undefined}
      onOpenProduct={productId => navigation.navigate('ProductDetail', {productId})}
    />
  );
};
