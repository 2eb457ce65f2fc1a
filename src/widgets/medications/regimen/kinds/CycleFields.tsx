import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PhaseOf} from '../../../../features/medications/regimen/phase';
import {FieldRow} from '../../../../shared/ui/fields/FieldRow';
import {AmountField} from '../AmountField';
import {IntakeTimeFields} from '../IntakeTimeFields';
import type {PhaseFieldsProps} from '../phaseFieldsProps';

const CYCLE_PARTS = ['intakeDays', 'breakDays'] as const;

export const CycleFields = (props: PhaseFieldsProps<PhaseOf<'cycle'>>): ReactElement => {
  const {t} = useTranslation('medications', {keyPrefix: 'regimen'});
  const {phase, getError, onChange} = props;
  return (
    <>
      <FieldRow>
        {CYCLE_PARTS.map(part => (
          <AmountField
            key={part}
            label={t(part)}
            unit={t('days')}
            hint={part === 'intakeDays' ? t('countsFromStart') : undefined}
            error={getError(part)}
            keyboardType="number-pad"
            value={phase[part]}
            onChange={dayCount => onChange({...phase, [part]: dayCount})}
          />
        ))}
      </FieldRow>
      <IntakeTimeFields {...props} />
    </>
  );
};
