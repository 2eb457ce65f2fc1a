import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Medication} from '../../../features/medications/medication';
import type {AsNeededMedication} from '../../../features/medications/today/dailyOverview';
import {formatDuration} from '../../../features/medications/today/durationFormat';
import type {Profile} from '../../../features/profiles/profileRepository';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {SPACING} from '../../../shared/theme/metrics';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {Sheet} from '../../../shared/ui/overlays/Sheet';
import {ActionRow} from '../../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {type RowContent, RowLayout} from '../../../shared/ui/rows/RowLayout';
import {MedicationAvatar} from '../MedicationAvatar';
import {AsNeededForm} from './AsNeededForm';
import {PersonHeading} from './PersonHeading';

type AsNeededCardProps = {
  profile: Profile;
  date: LocalDate;
  medications: AsNeededMedication[];
  /** Replaces the row of each medication by one button that asks which was taken. */
  isCompact: boolean;
  timelineRows: ReactNode[];
};

/** One person's as-needed medications and the timeline of their doses. */
export const AsNeededCard = ({
  profile,
  date,
  medications,
  isCompact,
  timelineRows,
}: AsNeededCardProps): ReactElement => {
  const {t} = useTranslation('today');
  const {currentTime, today} = useCurrentTime();
  const [sheet, setSheet] = useState<{isOpen: boolean; medication?: Medication}>({isOpen: false});
  const openSheet = (medication?: Medication): void => setSheet({isOpen: true, medication});
  const closeSheet = (): void => setSheet({...sheet, isOpen: false});
  const person = profile.name;

  const getRowContent = ({medication, lastLog, countIn24Hours}: AsNeededMedication): RowContent => {
    const duration = lastLog && formatDuration(new Date(lastLog.takenAt), currentTime, t);
    const lastDoseText = duration ? t('asNeeded.last', {duration}) : t('asNeeded.lastJustNow');
    return {
      leading: <MedicationAvatar medication={medication} size={40} />,
      title: medication.name,
      subtitle: lastLog
        ? `${lastDoseText}\n${t('asNeeded.count', {count: countIn24Hours})}`
        : t('asNeeded.never'),
    };
  };

  const renderLogButton = (label: string, medication?: Medication): ReactElement => (
    <IconButton
      icon={Plus}
      color="accent"
      background="accentTint"
      label={label}
      onPress={() => openSheet(medication)}
    />
  );

  return (
    <>
      <RowGroup>
        <View>
          <View style={styles.header}>
            <PersonHeading
              profile={profile}
              subtitle={
                date === today && timelineRows.length > 0 ? t('asNeeded.recent') : undefined
              }
            />
            {isCompact &&
              medications.length > 0 &&
              renderLogButton(
                t('asNeeded.logForPerson', {person}),
                medications.length === 1 ? medications[0].medication : undefined,
              )}
          </View>
          {timelineRows}
        </View>
        {!isCompact &&
          medications.map(item => (
            <RowLayout
              key={item.medication.id}
              {...getRowContent(item)}
              trailing={renderLogButton(
                t('asNeeded.logLabel', {name: item.medication.name, person}),
                item.medication,
              )}
            />
          ))}
      </RowGroup>
      <Sheet
        title={sheet.medication?.name ?? t('asNeeded.choose', {person})}
        isOpen={sheet.isOpen}
        onClose={closeSheet}>
        {sheet.medication ? (
          <AsNeededForm medication={sheet.medication} initialDate={date} onSaved={closeSheet} />
        ) : (
          medications.map(item => (
            <ActionRow
              key={item.medication.id}
              {...getRowContent(item)}
              isCompact
              onPress={() => openSheet(item.medication)}
            />
          ))
        )}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.gutter,
    paddingLeft: SPACING.row,
  },
});
