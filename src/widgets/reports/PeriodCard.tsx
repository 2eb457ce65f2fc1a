import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {PeriodChoice} from '../../features/reports/reportPeriod';
import type {DateRange, LocalDate} from '../../shared/datetime/localDate';
import {SPACING} from '../../shared/theme/metrics';
import {REGULAR_WIDTH, useScaledWidth} from '../../shared/theme/useScaledWidth';
import {ChoiceChip} from '../../shared/ui/buttons/ChoiceChip';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../shared/ui/fields/FieldRow';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

type PeriodCardProps = {
  period: DateRange;
  choice: PeriodChoice;
  today: LocalDate;
  onChange: (choice: PeriodChoice) => void;
};

export const PeriodCard = ({period, choice, today, onChange}: PeriodCardProps): ReactElement => {
  const {t} = useTranslation(['reports', 'diaries']);
  const isNarrow = useScaledWidth() < REGULAR_WIDTH;
  const {startDate, endDate} = period;
  const presets = [
    {title: t('diaries:values.days', {count: 30}), value: 30},
    {title: t('diaries:values.days', {count: 90}), value: 90},
    {title: t('diaries:chart.year'), value: 365},
    {title: t('period.all'), value: 'all'},
  ] as const;

  return (
    <Card style={styles.card}>
      <WrapRow role="radiogroup" aria-label={t('period.title')}>
        {presets.map(preset => (
          <ChoiceChip
            key={preset.title}
            role="radio"
            title={preset.title}
            isChecked={preset.value === choice}
            style={[styles.preset, isNarrow && styles.widePreset]}
            onPress={() => onChange(preset.value)}
          />
        ))}
      </WrapRow>
      <FieldRow minFieldWidth={150}>
        <DateTimeField
          mode="date"
          label={t('period.start')}
          value={startDate}
          maximumDate={today}
          onChange={date => onChange({startDate: date, endDate: date > endDate ? date : endDate})}
        />
        <DateTimeField
          mode="date"
          label={t('period.end')}
          value={endDate}
          maximumDate={today}
          onChange={date =>
            onChange({startDate: date < startDate ? date : startDate, endDate: date})
          }
        />
      </FieldRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  // The fields reserve a line for a message below them.
  card: {paddingBottom: SPACING.tight},
  preset: {flexGrow: 1, paddingHorizontal: SPACING.chip},
  widePreset: {minWidth: '45%'},
});
