import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {formatWeekday} from '../../../shared/datetime/dateFormat';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {ChoiceError} from './ChoiceError';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

type WeekdayFieldProps = {control: MedicationControl};

export const WeekdayField = ({control}: WeekdayFieldProps): ReactElement => {
  const {t, i18n} = useTranslation('medications');
  const {field, fieldState} = useController({control, name: 'weekdays'});
  const toggleWeekday = (weekday: number): void =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(day => day !== weekday)
        : [...field.value, weekday],
    );
  return (
    <>
      <AppText color="textSecondary">{t('fields.weekdays')}</AppText>
      <WrapRow>
        {WEEKDAYS.map(weekday => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            title={formatWeekday(weekday, 'shortWeekday', i18n.language)}
            label={formatWeekday(weekday, 'weekday', i18n.language)}
            isChecked={field.value.includes(weekday)}
            style={styles.chip}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </WrapRow>
      <ChoiceError message={fieldState.error?.message} />
    </>
  );
};

const styles = StyleSheet.create({
  // The width leaves room for the check mark, so that chips do not move when one is selected.
  chip: {minWidth: '22.5%', paddingHorizontal: SPACING.tight, borderRadius: RADIUS.cell},
});
