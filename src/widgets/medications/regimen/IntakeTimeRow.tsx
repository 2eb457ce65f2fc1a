import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {formatDose} from '../../../features/medications/doseFormat';
import type {DoseUnit} from '../../../features/medications/medication';
import type {IntakeTime} from '../../../features/medications/regimen/intakeTimes';
import type {LocalTime} from '../../../shared/datetime/localDate';
import {SPACING} from '../../../shared/theme/metrics';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '../../../shared/theme/typography';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {AmountField} from './AmountField';

type IntakeTimeRowProps = {
  intakeTime: IntakeTime;
  unit: DoseUnit;
  index: number;
  /** Tells the row's fields from those of other rows: its number or weekday. */
  rowName: string;
  getError: (path: string) => string | undefined;
  onChangeTime: (time: LocalTime) => void;
  onChangeAmount: (amount: number) => void;
  onRemove?: () => void;
};

export const IntakeTimeRow = ({
  intakeTime,
  unit,
  index,
  rowName,
  getError,
  onChangeTime,
  onChangeAmount,
  onRemove,
}: IntakeTimeRowProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {fontScale} = useWindowDimensions();
  const labelHeight = TYPOGRAPHY.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <FieldRow minFieldWidth={104}>
          <DateTimeField
            mode="time"
            label={t('regimen.time', {rowName})}
            error={getError(`intakeTimes.${index}.time`)}
            value={intakeTime.time}
            onChange={onChangeTime}
          />
          <AmountField
            label={t('regimen.timeDose', {rowName})}
            error={getError(`intakeTimes.${index}.amount`)}
            hint={
              intakeTime.amount > 0 ? formatDose({amount: intakeTime.amount, unit}, t) : undefined
            }
            value={intakeTime.amount}
            onChange={onChangeAmount}
          />
        </FieldRow>
      </View>
      {onRemove && (
        <IconButton
          icon={X}
          label={t('regimen.removeTime', {rowName})}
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
