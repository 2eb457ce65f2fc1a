import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {IntakeTime} from '../../../../features/medications/regimen/intakeTimes';
import {
  filterByWeekday,
  listWeekdays,
  type WeekdayTime,
} from '../../../../features/medications/regimen/kinds/weekdays';
import type {PhaseOf} from '../../../../features/medications/regimen/phase';
import {suggestTime} from '../../../../features/medications/regimen/regimenEdits';
import {
  addTimeToEachDay,
  hasSameTimesEachDay,
  selectWeekdays,
} from '../../../../features/medications/regimen/weekdayEdits';
import {formatWeekday} from '../../../../shared/datetime/dateFormat';
import {RADIUS, SPACING} from '../../../../shared/theme/metrics';
import {Button} from '../../../../shared/ui/buttons/Button';
import {ChoiceChip} from '../../../../shared/ui/buttons/ChoiceChip';
import {WrapRow} from '../../../../shared/ui/layout/WrapRow';
import {ChoiceError} from '../../form/ChoiceError';
import {IntakeTimeRow} from '../IntakeTimeRow';
import type {PhaseFieldsProps} from '../phaseFieldsProps';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const WeekdaysFields = ({
  phase,
  unit,
  getError,
  onChange,
}: PhaseFieldsProps<PhaseOf<'weekdays'>>): ReactElement => {
  const {t, i18n} = useTranslation('medications', {keyPrefix: 'regimen'});
  const {intakeTimes} = phase;
  const weekdays = listWeekdays(intakeTimes);
  const rows = weekdays.length > 0 ? intakeTimes : [];
  const hasAllDays = weekdays.length === WEEKDAYS.length;
  const [isTimeShared, setIsTimeShared] = useState(() => hasSameTimesEachDay(intakeTimes));
  const suggestedTime = suggestTime(intakeTimes);

  const setTimes = (times: WeekdayTime[]): void => onChange({...phase, intakeTimes: times});
  const setWeekdays = (days: number[]): void => setTimes(selectWeekdays(intakeTimes, days));
  const updateRows = (targets: WeekdayTime[], changes: Partial<IntakeTime>): void =>
    setTimes(rows.map(row => (targets.includes(row) ? {...row, ...changes} : row)));
  const getRowName = (row: WeekdayTime): string => {
    const dayRows = filterByWeekday(rows, row.weekday);
    const dayName = formatWeekday(row.weekday, 'shortWeekday', i18n.language);
    return dayRows.length > 1 ? `${dayName} ${dayRows.indexOf(row) + 1}` : dayName;
  };

  return (
    <>
      <WrapRow>
        {WEEKDAYS.map(weekday => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            title={formatWeekday(weekday, 'shortWeekday', i18n.language)}
            label={formatWeekday(weekday, 'weekday', i18n.language)}
            isChecked={weekdays.includes(weekday)}
            style={styles.chip}
            onPress={() =>
              setWeekdays(
                weekdays.includes(weekday)
                  ? weekdays.filter(day => day !== weekday)
                  : [...weekdays, weekday],
              )
            }
          />
        ))}
        <ChoiceChip
          role="checkbox"
          title={t('allDays')}
          label={t('allDaysLabel')}
          isChecked={hasAllDays}
          style={styles.chip}
          onPress={() => setWeekdays(hasAllDays ? [] : WEEKDAYS)}
        />
      </WrapRow>
      <ChoiceError message={getError('intakeTimes.0.weekday')} />
      {weekdays.length > 1 && (
        <ChoiceChip
          role="checkbox"
          title={t('sameTime')}
          isChecked={isTimeShared}
          onPress={() => setIsTimeShared(!isTimeShared)}
        />
      )}
      {rows.length > 0 && (
        <View>
          {rows.map((row, index) => (
            <IntakeTimeRow
              key={index}
              intakeTime={row}
              unit={unit}
              index={index}
              rowName={getRowName(row)}
              getError={getError}
              onChangeTime={time =>
                updateRows(isTimeShared ? rows.filter(other => other.time === row.time) : [row], {
                  time,
                })
              }
              onChangeAmount={amount => updateRows([row], {amount})}
              onRemove={
                rows.length > 1 ? () => setTimes(rows.filter(other => other !== row)) : undefined
              }
            />
          ))}
          {suggestedTime && (
            <Button
              title={t('addTime')}
              icon={Plus}
              variant="tinted"
              onPress={() => setTimes(addTimeToEachDay(rows, suggestedTime))}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // The width leaves room for the check mark, so that chips do not move when one is selected.
  chip: {minWidth: '22.5%', paddingHorizontal: SPACING.tight, borderRadius: RADIUS.cell},
});
