import {groupItems} from '@apobell/contract/groupItems';
import type {TFunction} from 'i18next';
import {z} from 'zod';

import {formatWeekday} from '../../../../shared/datetime/dateFormat';
import {getIsoWeekday} from '../../../../shared/datetime/localDate';
import {
  createIntakeListSchema,
  describeIntakeTimes,
  formatList,
  intakeTimeSchema,
} from '../intakeTimes';
import {phaseBaseSchema, type PhaseKind} from '../phaseKind';

/** `weekday` is the ISO weekday. */
const weekdayTimeSchema = intakeTimeSchema.extend({weekday: z.int().min(1).max(7)});

export type WeekdayTime = z.infer<typeof weekdayTimeSchema>;

export const weekdaysPhaseSchema = phaseBaseSchema.extend({
  kind: z.literal('weekdays'),
  intakeTimes: createIntakeListSchema(weekdayTimeSchema, ({weekday, time}) => `${weekday} ${time}`),
});

export const listWeekdays = (intakeTimes: WeekdayTime[]): number[] =>
  [...new Set(intakeTimes.map(({weekday}) => weekday))].filter(Number.isInteger).sort();

export const filterByWeekday = (intakeTimes: WeekdayTime[], weekday: number): WeekdayTime[] =>
  intakeTimes.filter(intakeTime => intakeTime.weekday === weekday);

const formatFrequency = (weekdays: number[], t: TFunction<'medications'>): string => {
  const names = weekdays.map(weekday => formatWeekday(weekday, 'weekday', t('languageCode')));
  return names.length === 7
    ? t('schedule.daily')
    : t('schedule.weekdays', {count: names.length, weekdays: formatList(names, t)});
};

/** Each weekday has its own times and amounts. */
export const WEEKDAYS_KIND: PhaseKind<z.infer<typeof weekdaysPhaseSchema>> = {
  createPhase: ({dayCount, intakeTimes}) => ({
    dayCount,
    kind: 'weekdays',
    intakeTimes: intakeTimes.map(intakeTime => ({...intakeTime, weekday: NaN})),
  }),
  listDoses: ({intakeTimes}, date) => filterByWeekday(intakeTimes, getIsoWeekday(date)),
  getShortestGapDays: ({intakeTimes}) => {
    const weekdays = listWeekdays(intakeTimes);
    return Math.min(
      ...weekdays.map((day, index) => (weekdays[index + 1] ?? weekdays[0] + 7) - day),
    );
  },
  describePhase: ({intakeTimes}, {unit, t}) => {
    const weekdays = listWeekdays(intakeTimes);
    const weekdaysByDosage = groupItems(
      weekdays,
      weekday => describeIntakeTimes(filterByWeekday(intakeTimes, weekday), unit, t).dosage,
    );
    if (weekdaysByDosage.size === 1) {
      return {
        frequency: formatFrequency(weekdays, t),
        ...describeIntakeTimes(filterByWeekday(intakeTimes, weekdays[0]), unit, t),
      };
    }
    const dosageLines = [...weekdaysByDosage].map(([dosage, days]) => {
      const names = days.map(day => formatWeekday(day, 'shortWeekday', t('languageCode')));
      return `${names.join(', ')} ${dosage}`;
    });
    return {frequency: t('schedule.byWeekday'), dosage: dosageLines.join('; '), dosageLines};
  },
};
