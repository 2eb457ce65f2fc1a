import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {VaccinationFormMethods} from '../../features/vaccinations/useVaccinationForm';
import type {Vaccination} from '../../features/vaccinations/vaccination';
import {formatDate} from '../../shared/datetime/dateFormat';
import {SPACING} from '../../shared/theme/metrics';
import {Banner} from '../../shared/ui/feedback/Banner';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {PastDateField} from '../../shared/ui/fields/PastDateField';
import {TextField} from '../../shared/ui/fields/TextField';
import {Card} from '../../shared/ui/layout/Card';
import {Gutter} from '../../shared/ui/layout/Gutter';

type DoseFieldsProps = {
  form: VaccinationFormMethods;
  vaccination: Vaccination;
  canBeBooster: boolean;
};

export const DoseFields = ({
  form: {control},
  vaccination,
  canBeBooster,
}: DoseFieldsProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const date = useController({control, name: 'dateText', rules: {deps: 'reminderDate'}});
  const doseNumber = useController({control, name: 'doseNumber'});
  const expiryDate = useWatch({control, name: 'pack'})?.expiryDate;
  return (
    <>
      {expiryDate !== undefined && expiryDate < vaccination.date && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('edit.packExpired', {date: formatDate(expiryDate, 'medium', i18n.language)})}
          />
        </Gutter>
      )}
      <Card style={styles.card}>
        <PastDateField
          label={t('edit.date')}
          hint={t('edit.dateHint')}
          text={date.field.value}
          error={date.fieldState.error?.message}
          onChangeText={date.field.onChange}
        />
        <TextField
          label={t('edit.doseNumber')}
          hint={t('edit.doseNumberHint')}
          value={doseNumber.field.value ?? String(vaccination.doseNumber ?? '')}
          error={doseNumber.fieldState.error?.message}
          keyboardType="number-pad"
          selectTextOnFocus
          onChangeText={doseNumber.field.onChange}
        />
        {canBeBooster && doseNumber.field.value === null && (
          <Banner
            message={t('edit.firstDoseAssumed')}
            action={{title: t('edit.markAsBooster'), onPress: () => doseNumber.field.onChange('')}}
          />
        )}
        <FormTextField
          control={control}
          name="batch"
          label={t('edit.batch')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.chip, paddingBottom: SPACING.chip},
});
