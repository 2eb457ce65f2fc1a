import Check from 'lucide-react-native/icons/check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Medication} from '../../features/medications/medication';
import {useChangeOrders} from '../../features/prescriptions/prescriptionHooks';
import {ActionSheet} from '../../shared/ui/overlays/ActionSheet';

type SupplyActionSheetProps = {
  medication: Medication;
  isOpen: boolean;
  onOpenRefill: (medicationId: string) => void;
  onOpenPractice: (medicationId: string) => void;
  onClose: () => void;
};

export const SupplyActionSheet = ({
  medication: {id, name, orderDate},
  isOpen,
  onOpenRefill,
  onOpenPractice,
  onClose,
}: SupplyActionSheetProps): ReactElement => {
  const {t} = useTranslation('prescriptions');
  const ordering = useChangeOrders();
  const isOrdered = orderDate !== null;
  const actions = [
    {
      icon: isOrdered ? Undo2 : Check,
      title: t(isOrdered ? 'order.unmark' : 'order.mark'),
      onPress: () => ordering.mutate({medicationIds: [id], isOrdered: !isOrdered}),
    },
    {
      icon: PackagePlus,
      title: t('order.receive'),
      subtitle: t('order.receiveHint'),
      onPress: () => onOpenRefill(id),
    },
    {icon: Stethoscope, title: t('practice.choose'), onPress: () => onOpenPractice(id)},
  ];
  return <ActionSheet title={name} actions={actions} isOpen={isOpen} onClose={onClose} />;
};
