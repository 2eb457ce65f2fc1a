import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatUnit} from '../../../features/medications/doseFormat';
import type {MedicationForm} from '../../../features/medications/form/useMedicationForm';
import {DOSE_UNITS} from '../../../features/medications/medication';
import {SPACING} from '../../../shared/theme/metrics';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {PickerField} from '../../../shared/ui/fields/PickerField';
import {DoseField} from './DoseField';

type NameAndDoseFieldsProps = {form: MedicationForm};

export const NameAndDoseFields = ({
  form: {control, formState},
}: NameAndDoseFieldsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {field: unitField} = useController({control, name: 'doseUnit'});
  // An imported unit with its own text stays selectable.
  const units = [...new Set([...DOSE_UNITS, formState.defaultValues?.doseUnit ?? unitField.value])];
  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('form.namePlaceholder')}
        autoCorrect={false}
      />
      <FieldRow>
        <DoseField control={control} name="doseAmount" label={t('fields.doseAmount')} />
        <PickerField
          label={t('form.unit')}
          options={units.map(unit => ({value: unit, title: formatUnit(unit, 1, t)}))}
          value={unitField.value}
          onChange={unitField.onChange}
        />
      </FieldRow>
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: SPACING.chip},
});
