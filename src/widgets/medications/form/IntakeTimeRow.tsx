import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {SPACING} from '../../../shared/theme/metrics';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '../../../shared/theme/typography';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {DoseField} from './DoseField';

type IntakeTimeRowProps = {control: MedicationControl; index: number; onRemove?: () => void};

export const IntakeTimeRow = ({control, index, onRemove}: IntakeTimeRowProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {fontScale} = useWindowDimensions();
  const doseAmount = useWatch({control, name: 'doseAmount'});
  const {field, fieldState} = useController({
    control,
    name: `intakeTimes.${index}.time`,
    rules: {deps: 'intakeTimes'},
  });
  const number = index + 1;
  const labelHeight = TYPOGRAPHY.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <FieldRow minFieldWidth={104}>
          <DateTimeField
            mode="time"
            label={t('form.time', {number})}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
          <DoseField
            control={control}
            name={`intakeTimes.${index}.amount`}
            label={t('form.timeDose', {number})}
            placeholder={doseAmount}
          />
        </FieldRow>
      </View>
      {onRemove && (
        <IconButton
          icon={X}
          label={t('form.removeTime', {number})}
          style={[styles.remove, {top: labelHeight}]}
          onPress={onRemove}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  fields: {flex: 1},
  remove: {marginTop: 6, marginRight: -SPACING.gutter},
});
