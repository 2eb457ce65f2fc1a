import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PhaseOf} from '../../../../features/medications/regimen/phase';
import {AmountField} from '../AmountField';
import {IntakeTimeFields} from '../IntakeTimeFields';
import type {PhaseFieldsProps} from '../phaseFieldsProps';

export const MonthlyFields = (props: PhaseFieldsProps<PhaseOf<'monthly'>>): ReactElement => {
  const {t} = useTranslation('medications', {keyPrefix: 'regimen'});
  const {phase, getError, onChange} = props;
  return (
    <>
      <AmountField
        label={t('interval')}
        unit={t('months')}
        hint={t('monthlyHint')}
        error={getError('intervalMonths')}
        keyboardType="number-pad"
        value={phase.intervalMonths}
        onChange={intervalMonths => onChange({...phase, intervalMonths})}
      />
      <IntakeTimeFields {...props} />
    </>
  );
};
