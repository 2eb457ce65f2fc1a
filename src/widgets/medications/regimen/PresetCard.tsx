import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatCycle} from '../../../features/medications/regimen/kinds/cycle';
import {
  applyCycle,
  applyHourInterval,
  CYCLES,
  findHourInterval,
  HOUR_INTERVALS,
  setFirstDoseTime,
} from '../../../features/medications/regimen/regimenPresets';
import type {RegimenDraft} from '../../../features/medications/regimen/useRegimenDraft';
import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {toLocalDateTime} from '../../../shared/datetime/zonedTime';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {PresetChips} from './PresetChips';
import {useNotationPresets} from './useNotationPresets';

type PresetCardProps = {draft: RegimenDraft};

export const PresetCard = ({draft: {regimen, setRegimen}}: PresetCardProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {currentTime, timeZone} = useCurrentTime();
  const currentHour = `${toLocalDateTime(currentTime, timeZone).time.slice(0, 2)}:00`;
  const hasFirstDoseTime = regimen.startTime !== '00:00' || findHourInterval(regimen) !== undefined;
  const notationPresets = useNotationPresets(regimen);
  const hourPresets = HOUR_INTERVALS.map(hours => ({
    title: t('regimen.everyHours', {hours}),
    label: t('regimen.everyHoursLabel', {hours}),
    regimen: applyHourInterval(regimen, hours, hasFirstDoseTime ? regimen.startTime : currentHour),
  }));
  const cyclePresets = CYCLES.map(cycle => ({
    title: `${cycle.intakeDays}/${cycle.breakDays}`,
    label: formatCycle(cycle, t),
    regimen: applyCycle(regimen, cycle),
  }));

  return (
    <>
      <SectionHeading title={t('regimen.presets')} />
      <Card style={styles.card}>
        <AppText variant="metadata" color="textSecondary">
          {t('regimen.notationHint')}
        </AppText>
        {[notationPresets, hourPresets, cyclePresets].map((presets, index) => (
          <PresetChips key={index} presets={presets} regimen={regimen} onChange={setRegimen} />
        ))}
        {hasFirstDoseTime && (
          <DateTimeField
            mode="time"
            label={t('regimen.firstDose')}
            value={regimen.startTime}
            onChange={time => setRegimen(setFirstDoseTime(regimen, time))}
          />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.chip},
});
