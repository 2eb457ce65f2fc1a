import type {Product} from '@apobell/contract/products';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useProductPacks} from '../../features/cabinet/cabinetHooks';
import {formatAvailability, summarisePacks} from '../../features/cabinet/packText';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';

type ProductCabinetRowsProps = {product: Product; onOpenCabinet: () => void; onAddPack: () => void};

export const ProductCabinetRows = ({
  product,
  onOpenCabinet,
  onAddPack,
}: ProductCabinetRowsProps): ReactElement => {
  const {t} = useTranslation('cabinet');
  const {today} = useCurrentTime();
  const {data: packs = []} = useProductPacks(product);
  return (
    <RowGroup>
      {packs.length > 0 && (
        <ActionRow
          icon={BriefcaseMedical}
          title={formatAvailability(packs, today, t)}
          subtitle={summarisePacks(packs, today, t).text}
          onPress={onOpenCabinet}
        />
      )}
      <ActionRow icon={Plus} title={t('atHome.add')} onPress={onAddPack} />
    </RowGroup>
  );
};
