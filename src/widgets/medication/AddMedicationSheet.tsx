import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../shared/ui/Avatar';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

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
  const {t} = useTranslation(['medication', 'common']);
  return (
    <Sheet title={t('common:add')} isOpen={isOpen} onClose={onClose}>
      <View>
        {ENTRY_METHODS.map(({method, icon}) => (
          <ActionRow
            key={method}
            isCompact
            title={t(`add.${method}.title`)}
            subtitle={t(`add.${method}.subtitle`)}
            leading={<Avatar icon={icon} hue="blue" shape="circle" size={44} />}
            onPress={() => {
              onClose();
              onSelect(method);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};
