import {z} from 'zod';

import type {LocalDate, LocalTime} from '../../shared/datetime/localDate';

export const DOSE_UNITS = [
  'tablet',
  'capsule',
  'drop',
  'ml',
  'mg',
  'g',
  'iu',
  'unit',
  'puff',
  'spray',
  'sachet',
  'patch',
  'suppository',
] as const;

export type StandardDoseUnit = (typeof DOSE_UNITS)[number];

/** One of `DOSE_UNITS`, or any other text, which is shown as it is. */
export type DoseUnit = string;

export type Dose = {amount: number; unit: DoseUnit};

/** The longest interval, and the longest part of a cycle. */
export const MAX_FREQUENCY_DAYS = 365;

const dayCountSchema = z.int().min(1).max(MAX_FREQUENCY_DAYS);

/** Intervals and cycles count from the medication's `startDate`. Weekdays are ISO, 1 to 7. */
export const recurringFrequencySchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('daily')}),
  z.object({kind: z.literal('weekdays'), weekdays: z.array(z.int().min(1).max(7))}),
  z.object({kind: z.literal('interval'), intervalDays: dayCountSchema}),
  z.object({kind: z.literal('cycle'), intakeDays: dayCountSchema, breakDays: dayCountSchema}),
]);

export const frequencySchema = recurringFrequencySchema.or(z.object({kind: z.literal('asNeeded')}));

export type RecurringFrequency = z.infer<typeof recurringFrequencySchema>;

export type Frequency = z.infer<typeof frequencySchema>;

export type IntakeTime = {time: LocalTime; amount: number; reminderOn: boolean};

export type MedicationStatus = 'active' | 'paused' | 'ended';

/** Amounts are in `doseUnit`, with at most three decimals. */
export type Medication = {
  id: string;
  profileId: string;
  productId: string | null;
  name: string;
  /** The as-needed dose, and the default for a new intake time. */
  doseAmount: number;
  doseUnit: DoseUnit;
  /** Null until the user chooses a schedule. */
  frequency: Frequency | null;
  /** Sorted by time. Doses are due at these times only with a recurring `frequency`. */
  intakeTimes: IntakeTime[];
  intakeAdvice: string | null;
  notes: string | null;
  /** A file name in the photo directory. */
  photoUri: string | null;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** As the user set it. `getMedicationStatus` also takes `endDate` into account. */
  status: MedicationStatus;
  stockCount: number | null;
  refillThreshold: number | null;
  refillReminder: boolean;
  /** Set while `status` is active, `refillReminder` is on and stock is at most the threshold. */
  thresholdReachedAt: string | null;
  createdAt: string;
};

export type MedicationInput = Omit<
  Medication,
  'status' | 'stockCount' | 'thresholdReachedAt' | 'createdAt'
> & {
  /** Omit it to keep the stored stock, which may have changed since the medication was read. */
  stockCount?: number | null;
};

/** The fields that determine which doses are due. */
export type Regimen = Pick<
  Medication,
  'doseUnit' | 'frequency' | 'intakeTimes' | 'startDate' | 'endDate'
>;

export const isStandardDoseUnit = (unit: DoseUnit): unit is StandardDoseUnit =>
  DOSE_UNITS.some(standardUnit => standardUnit === unit);

export const isRecurring = (frequency: Frequency | null): frequency is RecurringFrequency =>
  frequency !== null && frequency.kind !== 'asNeeded';

export const isPastEndDate = ({endDate}: Pick<Medication, 'endDate'>, date: LocalDate): boolean =>
  endDate !== null && endDate < date;

export const getMedicationStatus = (medication: Medication, today: LocalDate): MedicationStatus =>
  isPastEndDate(medication, today) ? 'ended' : medication.status;

export const hasReminder = ({intakeTimes, refillReminder}: MedicationInput): boolean =>
  refillReminder || intakeTimes.some(({reminderOn}) => reminderOn);
