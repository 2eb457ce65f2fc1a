import type {TFunction} from 'i18next';
import {z} from 'zod';

import {compareText} from '../../../shared/text/textOrder';
import {DOSE_LIMITS} from '../amountInput';
import {formatDose} from '../doseFormat';
import type {DoseUnit} from '../medication';

export const amountSchema = z.number().min(DOSE_LIMITS.minimum).max(DOSE_LIMITS.maximum);

export const localTimeSchema = z.iso.time({precision: -1});

export const intakeTimeSchema = z.object({time: localTimeSchema, amount: amountSchema});

export type IntakeTime = z.infer<typeof intakeTimeSchema>;

/** Accepts a non-empty list with distinct keys, and sorts it by key. */
export const createIntakeListSchema = <Item extends IntakeTime>(
  itemSchema: z.ZodType<Item, Item>,
  getKey: (item: Item) => string,
): z.ZodType<Item[], Item[]> =>
  z
    .array(itemSchema)
    .min(1)
    .superRefine((items, context) =>
      items.map(getKey).forEach((key, index, keys) => {
        if (keys.indexOf(key) < index) {
          const message = `time must be unique, received ${key} twice`;
          context.addIssue({code: 'custom', path: [index, 'time'], message});
        }
      }),
    )
    .overwrite(items =>
      [...items].sort((first, second) => compareText(getKey(first), getKey(second))),
    );

export const intakeTimesSchema = createIntakeListSchema(intakeTimeSchema, ({time}) => time);

/** `dosage` is one phrase. `dosageLines` states the same in short lines. */
export type DosageText = {dosage: string; dosageLines: string[]};

export const formatList = (items: string[], t: TFunction<'medications'>): string =>
  items.length > 1
    ? t('schedule.list', {items: items.slice(0, -1).join(', '), lastItem: items[items.length - 1]})
    : items.join('');

/** Writes `1 tablet at 08:00 and 20:00`, or `1 tablet at 08:00 and ½ tablet at 20:00`. */
export const describeIntakeTimes = (
  intakeTimes: IntakeTime[],
  unit: DoseUnit,
  t: TFunction<'medications'>,
): DosageText => {
  const formatTimes = (amount: number, times: string[]): string =>
    t('schedule.doseAtTimes', {dose: formatDose({amount, unit}, t), times: formatList(times, t)});
  const dosageLines = intakeTimes.map(({amount, time}) => formatTimes(amount, [time]));
  const times = intakeTimes.map(({time}) => time);
  const firstAmount = intakeTimes[0].amount;
  return {
    dosage: intakeTimes.every(({amount}) => amount === firstAmount)
      ? formatTimes(firstAmount, times)
      : formatList(dosageLines, t),
    dosageLines,
  };
};
