import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GLUCOSE_RANGES, GLUCOSE_UNITS, type GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {PickerField} from '../../shared/ui/fields/PickerField';
import {Card} from '../../shared/ui/layout/Card';

const UNIT_OPTIONS = GLUCOSE_UNITS.map(value => ({value, title: GLUCOSE_RANGES[value].unit}));

type GlucoseUnitCardProps = {value: GlucoseUnit; onChange: (unit: GlucoseUnit) => void};

export const GlucoseUnitCard = (pickerProps: GlucoseUnitCardProps): ReactElement => {
  const {t} = useTranslation('diaries');
  return (
    <Card>
      <PickerField
        label={t('form.glucoseUnit')}
        hint={t('form.glucoseUnitHint')}
        options={UNIT_OPTIONS}
        {...pickerProps}
      />
    </Card>
  );
};
