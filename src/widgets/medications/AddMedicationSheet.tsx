import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ActionSheet} from '../../shared/ui/overlays/ActionSheet';

const ENTRY_METHODS = [
  {method: 'search', icon: Search},
  {method: 'scan', icon: ScanBarcode},
  {method: 'type', icon: Pencil},
  {method: 'plan', icon: ClipboardList},
] as const;

export type EntryMethod = (typeof ENTRY_METHODS)[number]['method'];

type AddMedicationSheetProps = {
  isOpen: boolean;
  onSelect: (method: EntryMethod) => void;
  onClose: () => void;
};

export const AddMedicationSheet = ({
  isOpen,
  onSelect,
  onClose,
}: AddMedicationSheetProps): ReactElement => {
  const {t} = useTranslation('medications');
  return (
    <ActionSheet
      title={t('list.add')}
      actions={ENTRY_METHODS.map(({method, icon}) => ({
        icon,
        title: t(`add.${method}.title`),
        subtitle: t(`add.${method}.subtitle`),
        onPress: () => onSelect(method),
      }))}
      isOpen={isOpen}
      onClose={onClose}
    />
  );
};
