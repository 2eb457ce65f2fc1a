import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {DAY_PERIODS} from '../../features/medicationPlans/medicationPlan';
import {listDuplicatePeriods, type PeriodTimes} from '../../features/medicationPlans/periodTimes';
import {SPACING} from '../../shared/theme/metrics';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../shared/ui/fields/FieldRow';
import {Card} from '../../shared/ui/layout/Card';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';

const PERIOD_PAIRS = [DAY_PERIODS.slice(0, 2), DAY_PERIODS.slice(2)];

type PeriodTimeFieldsProps = {
  times: PeriodTimes;
  hasStoredRows: boolean;
  onChange: (times: PeriodTimes) => void;
};

export const PeriodTimeFields = ({
  times,
  hasStoredRows,
  onChange,
}: PeriodTimeFieldsProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const duplicatePeriods = listDuplicatePeriods(times);
  return (
    <>
      <SectionHeading title={t('times.title')} />
      <Card style={styles.card}>
        {PERIOD_PAIRS.map(periods => (
          <FieldRow key={periods[0]}>
            {periods.map(period => (
              <DateTimeField
                key={period}
                mode="time"
                label={t(`times.${period}`)}
                error={duplicatePeriods.includes(period) ? t('times.duplicate') : undefined}
                value={times[period]}
                onChange={time => onChange({...times, [period]: time})}
              />
            ))}
          </FieldRow>
        ))}
      </Card>
      {hasStoredRows && <Footnote text={t('times.storedHint')} />}
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, paddingBottom: SPACING.chip},
});
