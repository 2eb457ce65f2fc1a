import type {Product} from '@apobell/contract/products';

import type {LocalDate, LocalTime} from '../../../shared/datetime/localDate';
import type {FileInfo} from '../../../shared/dependencies/fileServices';
import {formatAmountInput} from '../amountInput';
import type {Frequency, Medication} from '../medication';
import {getProductPrefill} from '../productPrefill';

/** An empty `amount` stands for the medication's `doseAmount`. */
type IntakeTimeValues = {time: LocalTime; amount: string; reminderOn: boolean};

type TextFieldName =
  | 'name'
  | 'doseAmount'
  | 'intervalDays'
  | 'intakeDays'
  | 'breakDays'
  | 'intakeAdvice'
  | 'notes'
  | 'stockCount'
  | 'refillThreshold';

export type MedicationFormValues = Record<TextFieldName, string> &
  Pick<
    Medication,
    | 'id'
    | 'profileId'
    | 'productId'
    | 'doseUnit'
    | 'photoUri'
    | 'startDate'
    | 'endDate'
    | 'refillReminder'
  > & {
    frequencyKind: Frequency['kind'] | null;
    weekdays: number[];
    intakeTimes: IntakeTimeValues[];
    /** A temporary file that replaces `photoUri` on save. */
    pickedPhoto: FileInfo | null;
  };

type PrefilledValues = Pick<
  MedicationFormValues,
  'productId' | 'name' | 'doseUnit' | 'intakeAdvice' | 'stockCount'
>;

const SUGGESTED_HOURS = [
  8, 20, 12, 18, 22, 16, 10, 14, 6, 7, 9, 11, 13, 15, 17, 19, 21, 23, 0, 1, 2, 3, 4, 5,
];

/** Returns a row with a time that is not in use, or null when there is one for every hour. */
export const suggestIntakeTime = (intakeTimes: IntakeTimeValues[]): IntakeTimeValues | null => {
  const time = SUGGESTED_HOURS.map(hour => `${String(hour).padStart(2, '0')}:00`).find(
    candidate => !intakeTimes.some(intakeTime => intakeTime.time === candidate),
  );
  const reminderOn =
    intakeTimes.length === 0 || intakeTimes.some(intakeTime => intakeTime.reminderOn);
  return time === undefined ? null : {time, amount: '', reminderOn};
};

export const getPrefilledValues = (
  product: Product | undefined,
  language: string,
): PrefilledValues => {
  const prefill = product && getProductPrefill(product);
  return {
    productId: product?.id ?? null,
    name: prefill?.name ?? '',
    doseUnit: prefill?.doseUnit ?? 'tablet',
    intakeAdvice: product?.intakeAdvice ?? '',
    stockCount: formatAmountInput(prefill?.packAmount ?? null, language),
  };
};

/**
 * Applies a product to an open form. It sets the name, and keeps the unit, advice and stock that
 * the user entered. `formerPrefill` is null for a stored medication, whose values are all the user's.
 */
export const mergePrefilledValues = (
  values: MedicationFormValues,
  prefill: PrefilledValues,
  formerPrefill: PrefilledValues | null,
): MedicationFormValues => {
  const chooseValue = (field: 'doseUnit' | 'intakeAdvice' | 'stockCount', value: string): string =>
    values[field] === '' || values[field] === formerPrefill?.[field] ? value : values[field];
  const doseUnit = chooseValue('doseUnit', prefill.doseUnit);
  return {
    ...values,
    productId: prefill.productId,
    name: prefill.name,
    doseUnit,
    intakeAdvice: chooseValue('intakeAdvice', prefill.intakeAdvice),
    stockCount: chooseValue('stockCount', doseUnit === prefill.doseUnit ? prefill.stockCount : ''),
  };
};

export const getBlankFormValues = (
  identity: Pick<Medication, 'id' | 'profileId'>,
  today: LocalDate,
  language: string,
): MedicationFormValues => ({
  id: identity.id,
  profileId: identity.profileId,
  ...getPrefilledValues(undefined, language),
  doseAmount: '1',
  // A weekly medicine taken daily can be fatal, so the user must choose the frequency.
  frequencyKind: null,
  weekdays: [],
  intervalDays: '',
  intakeDays: '',
  breakDays: '',
  intakeTimes: [{time: '08:00', amount: '', reminderOn: true}],
  startDate: today,
  endDate: null,
  notes: '',
  photoUri: null,
  pickedPhoto: null,
  refillReminder: false,
  refillThreshold: '',
});

export const toFormValues = (medication: Medication, language: string): MedicationFormValues => {
  const {frequency, doseAmount} = medication;
  const intakeTimes = medication.intakeTimes.map(({time, amount, reminderOn}) => ({
    time,
    amount: formatAmountInput(amount === doseAmount ? null : amount, language),
    reminderOn,
  }));
  return {
    ...getBlankFormValues(medication, medication.startDate, language),
    productId: medication.productId,
    name: medication.name,
    doseAmount: formatAmountInput(doseAmount, language),
    doseUnit: medication.doseUnit,
    frequencyKind: frequency?.kind ?? null,
    ...(frequency?.kind === 'weekdays' && {weekdays: frequency.weekdays}),
    ...(frequency?.kind === 'interval' && {intervalDays: String(frequency.intervalDays)}),
    ...(frequency?.kind === 'cycle' && {
      intakeDays: String(frequency.intakeDays),
      breakDays: String(frequency.breakDays),
    }),
    ...(intakeTimes.length > 0 && {intakeTimes}),
    endDate: medication.endDate,
    intakeAdvice: medication.intakeAdvice ?? '',
    notes: medication.notes ?? '',
    photoUri: medication.photoUri,
    stockCount: formatAmountInput(medication.stockCount, language),
    refillReminder: medication.refillReminder,
    refillThreshold: formatAmountInput(medication.refillThreshold, language),
  };
};
