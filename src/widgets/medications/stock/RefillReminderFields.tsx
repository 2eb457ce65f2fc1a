import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {THRESHOLD_KINDS} from '../../../features/medications/stock/stockForm';
import {SPACING} from '../../../shared/theme/metrics';
import {SegmentedTabs} from '../../../shared/ui/buttons/SegmentedTabs';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {SwitchRow} from '../../../shared/ui/rows/SwitchRow';

type RefillReminderFieldsProps = {control: MedicationControl; unit: string};

export const RefillReminderFields = ({control, unit}: RefillReminderFieldsProps): ReactElement => {
  const {t} = useTranslation('stock');
  const {field: reminderField} = useController({control, name: 'refillReminder'});
  const {field: kindField} = useController({control, name: 'thresholdKind'});
  const isInDays = kindField.value === 'days';
  const fieldName = isInDays ? 'refillLeadDays' : 'refillThreshold';
  return (
    <View>
      <SwitchRow
        title={t('form.refillReminder')}
        icon={ShoppingBag}
        isOn={reminderField.value}
        onChange={reminderField.onChange}
      />
      {reminderField.value && (
        <View style={styles.threshold}>
          <SegmentedTabs
            options={THRESHOLD_KINDS.map(value => ({value, title: t(`form.kinds.${value}`)}))}
            value={kindField.value}
            onChange={kindField.onChange}
          />
          <FormTextField
            key={fieldName}
            control={control}
            name={fieldName}
            label={t(`fields.${fieldName}`)}
            hint={t('form.thresholdHint')}
            unit={isInDays ? t('form.days') : unit}
            keyboardType="number-pad"
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  threshold: {gap: SPACING.card, padding: SPACING.row, paddingTop: 0},
});
