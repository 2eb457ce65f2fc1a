import {getMinuteOfDay, type LocalTime, toLocalTime} from '../../../shared/datetime/localDate';
import {compareText} from '../../../shared/text/textOrder';
import type {IntakeTime} from './intakeTimes';
import {isSameRegimen, type Regimen} from './regimen';
import {listInitialTimes} from './regimenEdits';

/** Amounts for morning, noon, evening and, optionally, night, as doctors write them. */
export const DOSE_NOTATIONS = [
  '1-0-0',
  '0-0-1',
  '1-0-1',
  '1-1-1',
  '0-1-0',
  '1-1-0',
  '0-0-0-1',
  '1-1-1-1',
];

export const HOUR_INTERVALS = [6, 8, 12];

export const COURSE_DAY_COUNTS = [3, 5, 7, 10, 14];

export const CYCLES = [
  {intakeDays: 21, breakDays: 7},
  {intakeDays: 24, breakDays: 4},
];

const applyDailyTimes = (
  regimen: Regimen,
  intakeTimes: IntakeTime[],
  startTime: LocalTime,
): Regimen => ({
  ...regimen,
  startTime,
  phases: [
    {
      dayCount: regimen.phases.at(0)?.dayCount ?? null,
      kind: 'daily',
      intakeTimes: [...intakeTimes].sort((first, second) => compareText(first.time, second.time)),
    },
  ],
});

/** `periodTimes` are the clock times of morning, noon, evening and night. */
export const applyNotation = (
  regimen: Regimen,
  notation: string,
  periodTimes: LocalTime[],
): Regimen => {
  const intakeTimes = notation
    .split('-')
    .map((amount, index) => ({time: periodTimes[index], amount: Number(amount)}))
    .filter(({amount}) => amount > 0);
  return applyDailyTimes(regimen, intakeTimes, '00:00');
};

/** The course starts with the dose at `firstTime`, so N days have exactly N × 24 / `hours` doses. */
export const applyHourInterval = (
  regimen: Regimen,
  hours: number,
  firstTime: LocalTime,
): Regimen => {
  const [{amount}] = listInitialTimes(regimen);
  const intakeTimes = Array.from({length: 24 / hours}, (_, index) => ({
    time: toLocalTime(getMinuteOfDay(firstTime) + index * hours * 60),
    amount,
  }));
  return applyDailyTimes(regimen, intakeTimes, firstTime);
};

export const findHourInterval = (regimen: Regimen): number | undefined =>
  HOUR_INTERVALS.find(hours =>
    isSameRegimen(regimen, applyHourInterval(regimen, hours, regimen.startTime)),
  );

/** Under an hour interval, the other doses move with the first. */
export const setFirstDoseTime = (regimen: Regimen, startTime: LocalTime): Regimen => {
  const hours = findHourInterval(regimen);
  return hours ? applyHourInterval(regimen, hours, startTime) : {...regimen, startTime};
};

export const applyCycle = (regimen: Regimen, cycle: (typeof CYCLES)[number]): Regimen => ({
  ...regimen,
  startTime: '00:00',
  phases: [
    {
      dayCount: regimen.phases.at(0)?.dayCount ?? null,
      kind: 'cycle',
      ...cycle,
      intakeTimes: listInitialTimes(regimen),
    },
  ],
});
