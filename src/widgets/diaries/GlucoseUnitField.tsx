import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSaveGlucoseUnit} from '../../features/diaries/diaryHooks';
import {GLUCOSE_UNITS, type GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {MEASUREMENT_RANGES} from '../../features/diaries/measurementRanges';
import {PickerField} from '../../shared/ui/fields/PickerField';

const UNIT_OPTIONS = GLUCOSE_UNITS.map(unit => ({
  value: unit,
  title: MEASUREMENT_RANGES[unit].unit,
}));

type GlucoseUnitFieldProps = {profileId: string; glucoseUnit: GlucoseUnit};

/** Saves the profile's unit as soon as it is chosen. */
export const GlucoseUnitField = ({profileId, glucoseUnit}: GlucoseUnitFieldProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const {mutate: saveUnit} = useSaveGlucoseUnit(profileId);
  return (
    <PickerField
      label={t('form.glucoseUnit')}
      hint={t('form.glucoseUnitHint')}
      options={UNIT_OPTIONS}
      value={glucoseUnit}
      onChange={saveUnit}
    />
  );
};
