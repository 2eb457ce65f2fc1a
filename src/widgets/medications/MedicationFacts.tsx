import BookOpen from 'lucide-react-native/icons/book-open';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import {getPhotoPath} from '../../features/medications/medicationPhotos';
import {
  formatDosage,
  formatFrequency,
  formatPeriod,
} from '../../features/medications/scheduleFormat';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {SPACING} from '../../shared/theme/metrics';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {MedicationPhoto} from './MedicationPhoto';

type MedicationFactsProps = {medication: Medication; onOpenProduct: (productId: string) => void};

export const MedicationFacts = ({
  medication,
  onOpenProduct,
}: MedicationFactsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {fileStorage} = useDependencies();
  const {frequency, intakeTimes, intakeAdvice, notes, photoUri, productId} = medication;
  const dosageLines =
    intakeTimes.length === 0
      ? [formatDosage(medication, t)]
      : intakeTimes.map(intakeTime => formatDosage({...medication, intakeTimes: [intakeTime]}, t));
  return (
    <RowGroup>
      {frequency !== null && (
        <RowLayout
          caption={t('detail.schedule')}
          title={[formatFrequency(frequency, t), ...dosageLines].join('\n')}
          subtitle={formatPeriod(medication, t)}
        />
      )}
      {intakeAdvice !== null && (
        <RowLayout caption={t('fields.intakeAdvice')} title={intakeAdvice} />
      )}
      {notes !== null && <RowLayout caption={t('fields.notes')} title={notes} />}
      {productId !== null && (
        <ActionRow
          title={t('detail.product')}
          icon={BookOpen}
          onPress={() => onOpenProduct(productId)}
        />
      )}
      {photoUri !== null && (
        <View style={styles.photo}>
          <MedicationPhoto path={getPhotoPath(fileStorage, photoUri)} />
        </View>
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  photo: {padding: SPACING.row},
});
