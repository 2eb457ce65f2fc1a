import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {suggestIntakeTime} from '../../../features/medications/form/medicationFormValues';
import type {MedicationForm} from '../../../features/medications/form/useMedicationForm';
import {SPACING} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/buttons/Button';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../../shared/ui/rows/SwitchRow';
import {IntakeTimeRow} from './IntakeTimeRow';

type IntakeTimeFieldsProps = {form: MedicationForm};

export const IntakeTimeFields = ({
  form: {control, setValue},
}: IntakeTimeFieldsProps): ReactElement | null => {
  const {t} = useTranslation('medications');
  const {fields, append, remove} = useFieldArray({control, name: 'intakeTimes'});
  const [frequencyKind, intakeTimes] = useWatch({control, name: ['frequencyKind', 'intakeTimes']});
  if (frequencyKind === null || frequencyKind === 'asNeeded') {
    return null;
  }
  const nextIntakeTime = suggestIntakeTime(intakeTimes);
  const remindedTimes = intakeTimes.filter(({reminderOn}) => reminderOn).map(({time}) => time);
  const isReminderOn = remindedTimes.length > 0;
  const setReminders = (reminderOn: boolean): void =>
    fields.forEach((_field, index) =>
      setValue(`intakeTimes.${index}.reminderOn`, reminderOn, {shouldDirty: true}),
    );

  return (
    <>
      <SectionHeading title={t('fields.intakeTimes')} />
      <RowGroup>
        <View style={styles.times}>
          {fields.map(({id}, index) => (
            <IntakeTimeRow
              key={id}
              control={control}
              index={index}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
          ))}
          {nextIntakeTime && (
            <Button
              title={t('form.addTime')}
              icon={Plus}
              variant="tinted"
              onPress={() => append(nextIntakeTime)}
            />
          )}
        </View>
        <SwitchRow
          title={t('form.intakeReminder')}
          subtitle={
            isReminderOn && remindedTimes.length < intakeTimes.length
              ? t('form.someReminders', {times: remindedTimes.join(', ')})
              : undefined
          }
          icon={Bell}
          isOn={isReminderOn}
          onChange={setReminders}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  times: {gap: SPACING.tight, padding: SPACING.row},
});
