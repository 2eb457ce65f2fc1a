import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {
  DOSE_LIMITS,
  formatAmountInput,
  parseAmountInput,
} from '../../../features/medications/amountInput';
import {formatUnit} from '../../../features/medications/doseFormat';
import {useLogAsNeededDose} from '../../../features/medications/intakes/intakeHooks';
import type {Medication} from '../../../features/medications/medication';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {getCurrentLocalDateTime, toInstant} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {Button} from '../../../shared/ui/buttons/Button';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';

type AsNeededFormProps = {medication: Medication; initialDate: LocalDate; onSaved: () => void};

export const AsNeededForm = ({
  medication,
  initialDate,
  onSaved,
}: AsNeededFormProps): ReactElement => {
  const {t, i18n} = useTranslation('today', {keyPrefix: 'asNeeded'});
  const {t: translateMedication} = useTranslation('medications');
  const {clock} = useDependencies();
  // Midnight or a notification can change the screen's date while the form is open.
  const [date] = useState(initialDate);
  const schema = z.object({
    amount: z
      .string()
      .transform(text => parseAmountInput(text, DOSE_LIMITS))
      .pipe(z.number(translateMedication('errors.amount'))),
    takenAt: z
      .string()
      .transform(time => toInstant({date, time}, clock.getTimeZone()))
      .refine(takenAt => takenAt <= clock.getCurrentTime(), t('futureTime')),
  });
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      amount: formatAmountInput(medication.doseAmount, i18n.language),
      takenAt: getCurrentLocalDateTime(clock).time,
    },
  });
  const logging = useLogAsNeededDose(medication.id);

  return (
    <>
      <FormTextField
        control={control}
        name="amount"
        label={t('amount')}
        unit={formatUnit(medication.doseUnit, 2, translateMedication)}
        keyboardType="decimal-pad"
      />
      <Controller
        control={control}
        name="takenAt"
        render={({field, fieldState}) => (
          <DateTimeField
            mode="time"
            label={t('time')}
            error={fieldState.error?.message}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        title={t('log')}
        isBusy={logging.isBusy}
        onPress={handleSubmit(intake => logging.mutate(intake, {onSuccess: onSaved}))}
      />
    </>
  );
};
