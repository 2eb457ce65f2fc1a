import type {TFunction} from 'i18next';
import {z} from 'zod';

import type {FileInfo} from '../../../shared/dependencies/fileServices';
import {DOSE_LIMITS, type NumberLimits, parseAmountInput, STOCK_LIMITS} from '../amountInput';
import {
  type Frequency,
  type IntakeTime,
  isRecurring,
  MAX_FREQUENCY_DAYS,
  type MedicationInput,
} from '../medication';
import type {ScheduleDescription} from '../scheduleFormat';
import type {MedicationFormValues} from './medicationFormValues';

const MAX_NAME_LENGTH = 300;
const MAX_TEXT_LENGTH = 5000;

const NUMBER_LIMITS = {
  amount: DOSE_LIMITS,
  stock: STOCK_LIMITS,
  threshold: {...STOCK_LIMITS, isInteger: true},
  dayCount: {minimum: 1, maximum: MAX_FREQUENCY_DAYS, isInteger: true},
} satisfies Record<string, NumberLimits>;

type NumberKind = keyof typeof NUMBER_LIMITS;

type ErrorCode =
  NumberKind | 'name' | 'tooLong' | 'frequency' | 'weekdays' | 'duplicateTime' | 'endDate';

type ReportError = (path: string, code: ErrorCode) => void;

export type MedicationDraft = MedicationInput & {pickedPhoto: FileInfo | null};

const readNumber = (
  text: string,
  kind: NumberKind,
  path: string,
  reportError: ReportError,
): number => {
  const value = parseAmountInput(text, NUMBER_LIMITS[kind]);
  if (value === null) {
    reportError(path, kind);
  }
  return value ?? NaN;
};

const readFrequency = (
  values: MedicationFormValues,
  reportError: ReportError,
): Frequency | null => {
  const kind = values.frequencyKind;
  const readDayCount = (field: 'intervalDays' | 'intakeDays' | 'breakDays'): number =>
    readNumber(values[field], 'dayCount', field, reportError);
  switch (kind) {
    case 'weekdays':
      if (values.weekdays.length === 0) {
        reportError('weekdays', 'weekdays');
      }
      return {kind, weekdays: [...values.weekdays].sort()};
    case 'interval':
      return {kind, intervalDays: readDayCount('intervalDays')};
    case 'cycle':
      return {kind, intakeDays: readDayCount('intakeDays'), breakDays: readDayCount('breakDays')};
    case 'asNeeded':
    case 'daily':
    case null:
      return kind && {kind};
  }
};

const readIntakeTimes = (
  {intakeTimes}: MedicationFormValues,
  doseAmount: number,
  reportError: ReportError,
): IntakeTime[] =>
  intakeTimes
    .map(({time, amount, reminderOn}, index) => {
      const path = `intakeTimes.${index}`;
      if (intakeTimes.findIndex(other => other.time === time) < index) {
        reportError(`${path}.time`, 'duplicateTime');
      }
      return {
        time,
        amount: amount.trim()
          ? readNumber(amount, 'amount', `${path}.amount`, reportError)
          : doseAmount,
        reminderOn,
      };
    })
    .sort((first, second) => first.time.localeCompare(second.time));

const readSchedule = (
  values: MedicationFormValues,
  reportError: ReportError,
): ScheduleDescription => {
  const {doseUnit, startDate, endDate} = values;
  const doseAmount = readNumber(values.doseAmount, 'amount', 'doseAmount', reportError);
  const frequency = readFrequency(values, reportError);
  const intakeTimes = isRecurring(frequency)
    ? readIntakeTimes(values, doseAmount, reportError)
    : [];
  if (endDate !== null && endDate < startDate) {
    reportError('endDate', 'endDate');
  }
  return {doseAmount, doseUnit, frequency, intakeTimes, startDate, endDate};
};

/** Returns the schedule that saving `values` would store, or null while it is incomplete. */
export const parseFormSchedule = (values: MedicationFormValues): ScheduleDescription | null => {
  const errorPaths: string[] = [];
  const schedule = readSchedule(values, path => errorPaths.push(path));
  return errorPaths.length === 0 && schedule.frequency ? schedule : null;
};

/** Validates the fields that the form shows. `storedValues` is null for a new medication. */
export const createMedicationSchema = (
  storedValues: MedicationFormValues | null,
  t: TFunction<'medications'>,
): z.ZodType<MedicationDraft, MedicationFormValues> =>
  z.custom<MedicationFormValues>().transform((values, context) => {
    const reportError: ReportError = (path, code) =>
      context.addIssue({code: 'custom', path: path.split('.'), message: t(`errors.${code}`)});
    const readText = (field: 'name' | 'intakeAdvice' | 'notes', maxLength: number): string => {
      if (values[field].length > maxLength) {
        reportError(field, 'tooLong');
      }
      return values[field].trim();
    };

    const {id, profileId, productId, photoUri, pickedPhoto, refillReminder} = values;
    const name = readText('name', MAX_NAME_LENGTH);
    if (name === '') {
      reportError('name', 'name');
    }
    // A medication that was imported without a schedule can be edited before it has one.
    if (values.frequencyKind === null && storedValues === null) {
      reportError('frequencyKind', 'frequency');
    }
    const schedule = readSchedule(values, reportError);
    const stockCount =
      refillReminder || values.stockCount.trim()
        ? readNumber(values.stockCount, 'stock', 'stockCount', reportError)
        : null;

    return {
      id,
      profileId,
      productId,
      name,
      ...schedule,
      intakeAdvice: readText('intakeAdvice', MAX_TEXT_LENGTH) || null,
      notes: readText('notes', MAX_TEXT_LENGTH) || null,
      photoUri,
      pickedPhoto,
      // A dose can be marked from a notification while the form shows the earlier stock.
      stockCount: values.stockCount === storedValues?.stockCount ? undefined : stockCount,
      refillReminder,
      refillThreshold: refillReminder
        ? readNumber(values.refillThreshold, 'threshold', 'refillThreshold', reportError)
        : parseAmountInput(values.refillThreshold, NUMBER_LIMITS.threshold),
    };
  });
