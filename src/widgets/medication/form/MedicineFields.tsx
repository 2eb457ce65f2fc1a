import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatUnit} from '../../../features/medications/doseFormat';
import {DOSE_UNITS} from '../../../features/medications/medication';
import type {MedicationForm} from '../../../features/medications/useMedicationForm';
import {SPACING} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/buttons/Button';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {PickerField} from '../../../shared/ui/fields/PickerField';
import {Card} from '../../../shared/ui/layout/Card';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {DoseField} from './DoseField';
import {FieldRow} from './FieldRow';

type MedicineFieldsProps = {form: MedicationForm; onSearch: () => void; onScan: () => void};

export const MedicineFields = ({
  form: {control, formState},
  onSearch,
  onScan,
}: MedicineFieldsProps): ReactElement => {
  const {t} = useTranslation('medication');
  const {field: unitField} = useController({control, name: 'doseUnit'});
  // An imported unit with its own text stays selectable.
  const units = [...new Set([...DOSE_UNITS, formState.defaultValues?.doseUnit ?? unitField.value])];
  return (
    <Card>
      <WrapRow>
        <Button
          title={t('form.search')}
          label={t('add.search.title')}
          icon={Search}
          variant="tinted"
          style={styles.button}
          onPress={onSearch}
        />
        <Button
          title={t('form.scan')}
          label={t('add.scan.title')}
          icon={ScanBarcode}
          variant="tinted"
          style={styles.button}
          onPress={onScan}
        />
      </WrapRow>
      <View>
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
    </Card>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACING.card},
});
