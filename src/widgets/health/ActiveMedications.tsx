import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import {getCourseProgress} from '../../features/medications/regimen/courseProgress';
import {formatCurrentPhase} from '../../features/medications/timeline/upcomingSteps';
import {SPACING} from '../../shared/theme/metrics';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {CourseFigures} from '../medications/CourseFigures';
import {MedicationAvatar} from '../medications/MedicationAvatar';

const MAX_ROW_COUNT = 3;

const hasProgress = ({currentRegimen, timelineTime}: Medication): boolean =>
  getCourseProgress(currentRegimen, timelineTime) !== null;

type ActiveMedicationsProps = {
  medications: Medication[];
  onOpenMedication: (medicationId: string) => void;
  onOpenList: () => void;
};

/** The first few of `medications`, starting with the courses and their progress. */
export const ActiveMedications = ({
  medications,
  onOpenMedication,
  onOpenList,
}: ActiveMedicationsProps): ReactElement | null => {
  const {t} = useTranslation('health', {keyPrefix: 'active'});
  const {t: translateMedication} = useTranslation('medications');
  const total = medications.length;
  if (total === 0) {
    return null;
  }
  const shownMedications = [...medications]
    .sort((first, second) => Number(hasProgress(second)) - Number(hasProgress(first)))
    .slice(0, MAX_ROW_COUNT);
  const listAction = {
    title: t('showAll', {total}),
    label: t('showAllLabel', {total}),
    onPress: onOpenList,
  };

  const renderMedication = (medication: Medication): ReactElement => {
    const {id, name} = medication;
    const schedule = formatCurrentPhase(medication, translateMedication);
    return (
      <View key={id}>
        <ActionRow
          title={name}
          subtitle={schedule}
          label={`${t('label', {name})}, ${schedule}`}
          leading={<MedicationAvatar medication={medication} size={44} />}
          onPress={() => onOpenMedication(id)}
        />
        {hasProgress(medication) && (
          <View style={styles.figures}>
            <CourseFigures medication={medication} />
          </View>
        )}
      </View>
    );
  };

  return (
    <>
      <SectionHeading title={t('title')} action={total > MAX_ROW_COUNT ? listAction : undefined} />
      <RowGroup>{shownMedications.map(renderMedication)}</RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  figures: {paddingHorizontal: SPACING.row, paddingBottom: SPACING.card},
});
