import type {TFunction} from 'i18next';

import {formatDate, formatWeekday} from '../../shared/datetime/dateFormat';
import {formatDose} from './doseFormat';
import type {Frequency, Medication, Regimen} from './medication';

export type ScheduleDescription = Regimen & Pick<Medication, 'doseAmount'>;

const formatList = (items: string[], t: TFunction<'medications'>): string =>
  items.length > 1
    ? t('schedule.list', {items: items.slice(0, -1).join(', '), lastItem: items[items.length - 1]})
    : items.join('');

const formatWeekdays = (weekdays: number[], t: TFunction<'medications'>): string => {
  const names = [...weekdays].sort().map(day => formatWeekday(day, 'weekday', t('languageCode')));
  return names.length === 7
    ? t('schedule.daily')
    : t('schedule.weekdays', {count: names.length, weekdays: formatList(names, t)});
};

/** Writes `Every day` or `Once a week on Monday`. */
export const formatFrequency = (
  frequency: Frequency | null,
  t: TFunction<'medications'>,
): string => {
  switch (frequency?.kind) {
    case undefined:
      return t('schedule.missing');
    case 'daily':
      return t('schedule.daily');
    case 'weekdays':
      return formatWeekdays(frequency.weekdays, t);
    case 'interval':
      return t('schedule.interval', {count: frequency.intervalDays});
    case 'cycle':
      return t('schedule.cycle', {
        intakeDays: t('schedule.dayCount', {count: frequency.intakeDays}),
        breakDays: t('schedule.dayCount', {count: frequency.breakDays}),
      });
    case 'asNeeded':
      return t('schedule.asNeeded');
  }
};

/** Writes `1 tablet at 08:00 and 20:00`, `1 tablet at 08:00 and ½ tablet at 20:00` or `1 tablet`. */
export const formatDosage = (
  {intakeTimes, doseAmount, doseUnit: unit}: ScheduleDescription,
  t: TFunction<'medications'>,
): string => {
  if (intakeTimes.length === 0) {
    return formatDose({amount: doseAmount, unit}, t);
  }
  const formatTimes = (amount: number, times: string[]): string =>
    t('schedule.doseAtTimes', {dose: formatDose({amount, unit}, t), times: formatList(times, t)});
  const firstAmount = intakeTimes[0].amount;
  if (intakeTimes.every(({amount}) => amount === firstAmount)) {
    const times = intakeTimes.map(({time}) => time);
    return formatTimes(firstAmount, times);
  }
  const doses = intakeTimes.map(({amount, time}) => formatTimes(amount, [time]));
  return formatList(doses, t);
};

export const formatPeriod = (
  {startDate, endDate}: Regimen,
  t: TFunction<'medications'>,
): string => {
  const start = formatDate(startDate, 'long', t('languageCode'));
  return endDate === null
    ? t('schedule.openPeriod', {start})
    : t('schedule.closedPeriod', {start, end: formatDate(endDate, 'long', t('languageCode'))});
};

/** Writes `Once a week on Monday: 1 tablet at 08:00`. */
export const formatScheduleSummary = (
  schedule: ScheduleDescription,
  t: TFunction<'medications'>,
): string =>
  schedule.frequency === null
    ? t('schedule.missing')
    : `${formatFrequency(schedule.frequency, t)}: ${formatDosage(schedule, t)}`;
