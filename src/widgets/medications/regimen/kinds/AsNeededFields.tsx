import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatUnit} from '../../../../features/medications/doseFormat';
import type {PhaseOf} from '../../../../features/medications/regimen/phase';
import {AmountField} from '../AmountField';
import type {PhaseFieldsProps} from '../phaseFieldsProps';

export const AsNeededFields = ({
  phase,
  unit,
  getError,
  onChange,
}: PhaseFieldsProps<PhaseOf<'asNeeded'>>): ReactElement => {
  const {t} = useTranslation('medications');
  const unitName = formatUnit(unit, 2, t);
  return (
    <View>
      <AmountField
        label={t('regimen.dose')}
        unit={unitName}
        error={getError('amount')}
        value={phase.amount}
        onChange={amount => onChange({...phase, amount})}
      />
      <AmountField
        label={t('regimen.minInterval')}
        unit={t('regimen.hours')}
        error={getError('minIntervalHours')}
        keyboardType="decimal-pad"
        value={phase.minIntervalHours}
        onChange={minIntervalHours => onChange({...phase, minIntervalHours})}
        onClear={() => onChange({...phase, minIntervalHours: null})}
      />
      <AmountField
        label={t('regimen.maxAmount')}
        unit={unitName}
        hint={t('regimen.limitsHint')}
        error={getError('maxAmountPer24Hours')}
        value={phase.maxAmountPer24Hours}
        onChange={maxAmountPer24Hours => onChange({...phase, maxAmountPer24Hours})}
        onClear={() => onChange({...phase, maxAmountPer24Hours: null})}
      />
    </View>
  );
};
