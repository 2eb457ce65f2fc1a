import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {PhaseOf} from '../../../../features/medications/regimen/phase';
import {SegmentedTabs} from '../../../../shared/ui/buttons/SegmentedTabs';
import {AmountField} from '../AmountField';
import {IntakeTimeFields} from '../IntakeTimeFields';
import type {PhaseFieldsProps} from '../phaseFieldsProps';

const DAYS_PER_UNIT = {days: 1, weeks: 7};

type IntervalUnit = keyof typeof DAYS_PER_UNIT;

export const IntervalFields = (props: PhaseFieldsProps<PhaseOf<'interval'>>): ReactElement => {
  const {t} = useTranslation('medications', {keyPrefix: 'regimen'});
  const {phase, getError, onChange} = props;
  const [unit, setUnit] = useState<IntervalUnit>(phase.intervalDays % 7 === 0 ? 'weeks' : 'days');
  const unitCount = phase.intervalDays / DAYS_PER_UNIT[unit];
  const changeInterval = (count: number, intervalUnit: IntervalUnit): void => {
    setUnit(intervalUnit);
    onChange({...phase, intervalDays: count * DAYS_PER_UNIT[intervalUnit]});
  };
  return (
    <>
      <SegmentedTabs
        options={[
          {value: 'days', title: t('inDays')},
          {value: 'weeks', title: t('inWeeks')},
        ]}
        value={unit}
        onChange={selectedUnit => changeInterval(unitCount, selectedUnit)}
      />
      <AmountField
        label={t('interval')}
        unit={t(unit)}
        hint={t('countsFromStart')}
        error={getError('intervalDays')}
        keyboardType="number-pad"
        value={unitCount}
        onChange={count => changeInterval(count, unit)}
      />
      <IntakeTimeFields {...props} />
    </>
  );
};
