import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatDose} from '../../../features/medications/doseFormat';
import type {AsNeededEntry} from '../../../features/medications/today/dailyOverview';
import {formatDuration} from '../../../features/medications/today/durationFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {Sheet} from '../../../shared/ui/overlays/Sheet';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../../shared/ui/rows/RowLayout';
import {MedicationAvatar} from '../MedicationAvatar';
import {AsNeededForm} from './AsNeededForm';

type AsNeededCardProps = {
  entry: AsNeededEntry;
  date: LocalDate;
  personName: string;
  showsPerson: boolean;
  onUndo: (logId: string) => void;
};

export const AsNeededCard = ({
  entry: {medication, logs, lastLog, countIn24Hours},
  date,
  personName,
  showsPerson,
  onUndo,
}: AsNeededCardProps): ReactElement => {
  const {t} = useTranslation('today');
  const {t: translateMedication} = useTranslation('medications');
  const {currentTime} = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const identity = {name: medication.name, person: personName};
  const duration = lastLog && formatDuration(new Date(lastLog.takenAt), currentTime, t);
  const lastDoseText = duration ? t('asNeeded.last', {duration}) : t('asNeeded.lastJustNow');

  return (
    <>
      <RowGroup>
        <RowLayout
          leading={<MedicationAvatar medication={medication} size={40} />}
          title={showsPerson ? `${medication.name} · ${personName}` : medication.name}
          subtitle={
            lastLog
              ? `${lastDoseText}\n${t('asNeeded.count', {count: countIn24Hours})}`
              : t('asNeeded.never')
          }
          trailing={
            <IconButton
              icon={Plus}
              color="accent"
              background="accentTint"
              label={t('asNeeded.logLabel', identity)}
              onPress={() => setIsSheetOpen(true)}
            />
          }
        />
        {logs.map((log, index) => (
          <View key={log.id} style={styles.log}>
            <AppText>{`${t('slot.time', {time: log.time})} · ${formatDose(log, translateMedication)}`}</AppText>
            <IconButton
              icon={Undo}
              label={t('asNeeded.undoLabel', {...identity, time: log.time, number: index + 1})}
              onPress={() => onUndo(log.id)}
            />
          </View>
        ))}
      </RowGroup>
      <Sheet title={medication.name} isOpen={isSheetOpen} onClose={closeSheet}>
        <AsNeededForm medication={medication} initialDate={date} onSaved={closeSheet} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  log: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.row,
  },
});
