import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {formatUnit} from '../../../features/medications/doseFormat';
import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {SPACING} from '../../../shared/theme/metrics';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {Gutter} from '../../../shared/ui/layout/Gutter';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../../shared/ui/rows/SwitchRow';

type StockFieldsProps = {control: MedicationControl};

export const StockFields = ({control}: StockFieldsProps): ReactElement => {
  const {t} = useTranslation('stock');
  const {t: tMedication} = useTranslation('medications');
  const unit = formatUnit(useWatch({control, name: 'regimen'}).doseUnit, 2, tMedication);
  const {field: recountField} = useController({
    control,
    name: 'needsRecount',
    rules: {deps: 'stockCount'},
  });
  const isUncounted = useWatch({control, name: 'stockCount'}) === '';
  const {field: reminderField} = useController({
    control,
    name: 'refillReminder',
    rules: {deps: 'stockCount'},
  });
  return (
    <>
      <SectionHeading title={t('title')} />
      {recountField.value && isUncounted && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('form.recount', {unit})}
            action={{
              title: t('form.stopTracking'),
              onPress: () => {
                reminderField.onChange(false);
                recountField.onChange(false);
              },
            }}
          />
        </Gutter>
      )}
      <RowGroup>
        <FormTextField
          control={control}
          name="stockCount"
          label={t('fields.stockCount')}
          hint={t('form.stockHint')}
          unit={unit}
          keyboardType="decimal-pad"
          style={styles.stock}
        />
        <View>
          <SwitchRow
            title={t('form.refillReminder')}
            icon={ShoppingBag}
            isOn={reminderField.value}
            onChange={reminderField.onChange}
          />
          {reminderField.value && (
            <FormTextField
              control={control}
              name="refillThreshold"
              label={t('fields.refillThreshold')}
              hint={t('form.thresholdHint')}
              unit={unit}
              keyboardType="number-pad"
              style={styles.threshold}
            />
          )}
        </View>
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  stock: {padding: SPACING.row},
  threshold: {padding: SPACING.row, paddingTop: 0},
});
