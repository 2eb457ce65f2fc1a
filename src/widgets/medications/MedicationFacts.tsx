import BookOpen from 'lucide-react-native/icons/book-open';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import {getPhotoPath} from '../../features/medications/medicationPhotos';
import {findPhaseSpan} from '../../features/medications/regimen/regimen';
import {
  describePhaseSpan,
  formatPeriod,
  formatPhaseAt,
} from '../../features/medications/regimen/regimenFormat';
import {formatEffectiveTime} from '../../features/medications/timeline/timeFormat';
import {useSetRegimenTimeZone} from '../../features/medications/timeline/timelineHooks';
import {
  formatFormerStrength,
  listUpcomingSteps,
} from '../../features/medications/timeline/upcomingSteps';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {joinTexts} from '../../shared/text/joinTexts';
import {SPACING} from '../../shared/theme/metrics';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {HomeTimeRow} from './HomeTimeRow';
import {MedicationPhoto} from './MedicationPhoto';

type MedicationFactsProps = {medication: Medication; onOpenProduct: (productId: string) => void};

export const MedicationFacts = ({
  medication,
  onOpenProduct,
}: MedicationFactsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {fileStorage} = useDependencies();
  const {currentRegimen, substances, reason, intakeAdvice, notes, photoUri, productId} = medication;
  const setTimeZone = useSetRegimenTimeZone();
  const span = findPhaseSpan(currentRegimen, medication.timelineTime);
  const text = span && describePhaseSpan(span, currentRegimen, t);
  const steps = medication.status === 'ended' ? [] : listUpcomingSteps(medication);
  return (
    <RowGroup>
      {text && (
        <RowLayout
          caption={t('detail.schedule')}
          title={joinTexts(
            [formatFormerStrength(medication, t), text.frequency, ...text.dosageLines],
            '\n',
          )}
          subtitle={formatPeriod(currentRegimen, t)}
        />
      )}
      {steps.map(({startsAt, regimen}) => (
        <RowLayout
          key={startsAt}
          caption={t('detail.plannedFrom', {start: formatEffectiveTime(startsAt, t)})}
          title={formatPhaseAt(regimen, startsAt, t)}
        />
      ))}
      {currentRegimen.timeZone !== null && (
        <HomeTimeRow
          medication={medication}
          title={t('homeTime.title')}
          homeZone={currentRegimen.timeZone}
          onChange={setTimeZone}
        />
      )}
      {substances.length > 0 && (
        <RowLayout
          caption={t('detail.substances', {count: substances.length})}
          title={substances.join(', ')}
        />
      )}
      {reason !== null && <RowLayout caption={t('fields.reason')} title={reason} />}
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
