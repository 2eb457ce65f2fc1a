import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {formatCycle} from '../../../features/medications/regimen/kinds/cycle';
import {hasSchedule} from '../../../features/medications/regimen/regimen';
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
  // An existing schedule is usually opened to change a dose, which should then be in view.
  const [isExpanded, setIsExpanded] = useState(!hasSchedule(regimen) || hasFirstDoseTime);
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

  if (!isExpanded) {
    const action = {
      title: t('regimen.show'),
      label: t('regimen.showPresets'),
      onPress: () => setIsExpanded(true),
    };
    return <SectionHeading title={t('regimen.presets')} action={action} />;
  }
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
