import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useEffect, useState} from 'react';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {
  DOSE_LIMITS,
  formatAmountInput,
  parseAmountInput,
} from '../../../features/medications/amountInput';
import {formatUnit} from '../../../features/medications/doseFormat';
import {useLogAsNeededDose} from '../../../features/medications/intakes/asNeededHooks';
import {findAsNeededPhase} from '../../../features/medications/intakes/asNeededIntakes';
import {
  describeExceededLimit,
  type ExceededLimit,
} from '../../../features/medications/intakes/asNeededLimits';
import type {Medication} from '../../../features/medications/medication';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {getCurrentLocalDateTime, toInstant} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {Button} from '../../../shared/ui/buttons/Button';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {AsNeededFacts} from '../AsNeededFacts';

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
      amount: formatAmountInput(findAsNeededPhase(medication)?.amount ?? null, i18n.language),
      takenAt: getCurrentLocalDateTime(clock).time,
    },
  });
  const logging = useLogAsNeededDose(medication);
  const [exceededLimits, setExceededLimits] = useState<ExceededLimit[]>([]);
  const {doseUnit} = medication.currentRegimen;
  const [amountText, timeText] = useWatch({control, name: ['amount', 'takenAt']});
  useEffect(() => setExceededLimits([]), [amountText, timeText]);

  const handleResult = (limits: ExceededLimit[]): void => {
    if (limits.length === 0) {
      return onSaved();
    }
    logging.reset();
    setExceededLimits(limits);
  };
  const submitForm = (overridesLimits: boolean): Promise<void> =>
    handleSubmit(intake =>
      logging.mutate({...intake, overridesLimits}, {onSuccess: handleResult}),
    )();

  return (
    <>
      <AsNeededFacts medication={medication} />
      <FormTextField
        control={control}
        name="amount"
        label={t('amount')}
        unit={formatUnit(doseUnit, 2, translateMedication)}
        keyboardType="numbers-and-punctuation"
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
      {/* The override is in the banner, so that a double tap on the button cannot confirm it. */}
      {exceededLimits.length > 0 && (
        <Banner
          tone="danger"
          title={translateMedication('asNeeded.limitTitle')}
          message={exceededLimits
            .map(limit =>
              describeExceededLimit(limit, doseUnit, clock.getTimeZone(), translateMedication),
            )
            .join('\n')}
          action={{
            title: translateMedication('asNeeded.logAnyway'),
            onPress: () => submitForm(true),
          }}
        />
      )}
      <Button title={t('log')} isBusy={logging.isBusy} onPress={() => submitForm(false)} />
    </>
  );
};
