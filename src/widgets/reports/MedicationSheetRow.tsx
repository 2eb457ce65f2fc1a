import Printer from 'lucide-react-native/icons/printer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useActiveProfile} from '../../features/profiles/useProfiles';
import {createMedicationSheetFile} from '../../features/reports/reportFiles';
import {useFileShare} from '../../features/reports/useFileShare';
import {readClock} from '../../shared/datetime/useCurrentTime';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';

/** Shares the active profile's one-page medication list. */
export const MedicationSheetRow = (): ReactElement => {
  const {t, i18n} = useTranslation('reports');
  const profile = useActiveProfile();
  const fileShare = useFileShare();
  const shareSheet = (): void => {
    if (!fileShare.isPending) {
      fileShare.mutate(services =>
        createMedicationSheetFile(services, {
          profile,
          clockReading: readClock(services.clock),
          i18n,
        }),
      );
    }
  };
  return (
    <RowGroup>
      <ActionRow
        icon={Printer}
        title={t('sheet.share')}
        subtitle={t(fileShare.isPending ? 'creatingFile' : 'sheet.shareHint')}
        onPress={shareSheet}
      />
    </RowGroup>
  );
};
