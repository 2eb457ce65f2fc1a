import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PERIOD_UNITS} from '../../features/cabinet/cabinetPack';
import {previewUseByDate} from '../../features/cabinet/packForm';
import type {PackForm} from '../../features/cabinet/usePackForm';
import {formatDate} from '../../shared/datetime/dateFormat';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {Banner} from '../../shared/ui/feedback/Banner';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../shared/ui/fields/FieldRow';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {PickerField} from '../../shared/ui/fields/PickerField';
import {Card} from '../../shared/ui/layout/Card';

type PackOpeningFieldsProps = {control: PackForm['control']};

export const PackOpeningFields = ({control}: PackOpeningFieldsProps): ReactElement => {
  const {t, i18n} = useTranslation('cabinet');
  const {today} = useCurrentTime();
  const {field: dateField, fieldState} = useController({control, name: 'openedDate'});
  const {field: unitField} = useController({control, name: 'useWithinUnit'});
  const useByDate = useWatch({control, compute: previewUseByDate});
  return (
    <Card style={styles.card}>
      <DateTimeField
        mode="date"
        label={t('form.openedDate')}
        placeholder={t('form.unopened')}
        value={dateField.value}
        maximumDate={today}
        error={fieldState.error?.message}
        onChange={dateField.onChange}
        onClear={() => dateField.onChange(null)}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="useWithinCount"
          label={t('form.useWithinCount')}
          hint={t('form.useWithinHint')}
          inputMode="numeric"
        />
        <PickerField
          label={t('form.useWithinUnit')}
          options={PERIOD_UNITS.map(unit => ({value: unit, title: t(`units.${unit}`)}))}
          value={unitField.value}
          onChange={unitField.onChange}
        />
      </FieldRow>
      {useByDate !== null && (
        <Banner
          tone={useByDate < today ? 'danger' : 'info'}
          message={t(useByDate < today ? 'form.expired' : 'form.usable', {
            date: formatDate(useByDate, 'long', i18n.language),
          })}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.tight},
});
