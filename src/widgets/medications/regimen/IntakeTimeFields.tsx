import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {IntakeTime} from '../../../features/medications/regimen/intakeTimes';
import {suggestTime} from '../../../features/medications/regimen/regimenEdits';
import {SPACING} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/buttons/Button';
import {IntakeTimeRow} from './IntakeTimeRow';
import type {PhaseFieldsProps} from './phaseFieldsProps';

/** The times and amounts of a phase whose intake days are all alike. */
export const IntakeTimeFields = <KindPhase extends {intakeTimes: IntakeTime[]}>({
  phase,
  unit,
  getError,
  onChange,
}: PhaseFieldsProps<KindPhase>): ReactElement => {
  const {t} = useTranslation('medications');
  const {intakeTimes} = phase;
  const suggestedTime = suggestTime(intakeTimes);
  const setTimes = (times: IntakeTime[]): void => onChange({...phase, intakeTimes: times});
  const updateRow = (row: IntakeTime, changes: Partial<IntakeTime>): void =>
    setTimes(intakeTimes.map(other => (other === row ? {...row, ...changes} : other)));

  return (
    <View style={styles.rows}>
      {intakeTimes.map((row, index) => (
        <IntakeTimeRow
          key={index}
          intakeTime={row}
          unit={unit}
          index={index}
          rowName={String(index + 1)}
          getError={getError}
          onChangeTime={time => updateRow(row, {time})}
          onChangeAmount={amount => updateRow(row, {amount})}
          onRemove={
            intakeTimes.length > 1
              ? () => setTimes(intakeTimes.filter(other => other !== row))
              : undefined
          }
        />
      ))}
      {suggestedTime && (
        <Button
          title={t('regimen.addTime')}
          icon={Plus}
          variant="tinted"
          onPress={() => setTimes([...intakeTimes, {...intakeTimes[0], time: suggestedTime}])}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {gap: SPACING.tight},
});
