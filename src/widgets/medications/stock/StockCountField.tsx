import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {haveOtherStrengths} from '../../../features/medications/comparison/medicineComparison';
import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {getNameWithStrength} from '../../../features/medications/productPrefill';
import {useMedicationOverviews} from '../../../features/medications/useMedicationOverviews';
import {SPACING} from '../../../shared/theme/metrics';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';

type StockCountFieldProps = {
  control: MedicationControl;
  unit: string;
  /** The user confirmed that the number in the field counts the new strength. */
  onConfirm: () => void;
};

/** After a change of strength, the stored stock counts packs that are no longer taken. */
export const StockCountField = ({control, unit, onConfirm}: StockCountFieldProps): ReactElement => {
  const {t} = useTranslation('stock');
  const [medicationId, name, strength, stockText, needsRecount] = useWatch({
    control,
    name: ['id', 'name', 'strength', 'stockCount', 'needsRecount'],
  });
  const {medication, stock} = useMedicationOverviews({medicationId}).data?.[0] ?? {};
  const needsConfirmation =
    Boolean(stock) &&
    stockText.trim() !== '' &&
    !needsRecount &&
    haveOtherStrengths(medication?.name ?? '', getNameWithStrength({name, strength}));
  return (
    <View style={styles.container}>
      {needsConfirmation && (
        <Banner
          tone="warning"
          message={t('form.otherStrength')}
          action={{title: t('form.confirmStock'), onPress: onConfirm}}
        />
      )}
      <FormTextField
        control={control}
        name="stockCount"
        label={t('fields.stockCount')}
        hint={t('form.stockHint')}
        unit={unit}
        keyboardType="decimal-pad"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: SPACING.gutter, padding: SPACING.row},
});
