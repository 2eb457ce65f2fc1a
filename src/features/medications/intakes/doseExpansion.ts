import {listDates} from '../../../shared/datetime/localDate';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getIsoWeekday,
  type LocalDate,
  type LocalTime,
} from '../../../shared/datetime/localDate';
import {
  type Dose,
  type IntakeTime,
  isPastEndDate,
  isRecurring,
  MAX_FREQUENCY_DAYS,
  type RecurringFrequency,
  type Regimen,
} from '../medication';

/** Identifies a scheduled dose. Edits and time zone changes do not alter it. */
export type DoseKey = {medicationId: string; date: LocalDate; time: LocalTime};

export type ScheduledDose = DoseKey & Dose & {reminderOn: boolean};

/** One intake time during one validity period, from `firstDate` to `lastDate` inclusive. */
export type IntakeSchedule = Omit<ScheduledDose, 'date'> & {
  id: string;
  frequency: RecurringFrequency;
  /** The first day of an interval or cycle. It is never after `firstDate`. */
  anchorDate: LocalDate;
  firstDate: LocalDate;
  lastDate: LocalDate;
};

export const getDoseId = ({medicationId, date, time}: DoseKey): string =>
  `${medicationId}/${date}/${time}`;

const matchesFrequency = (
  frequency: RecurringFrequency,
  anchorDate: LocalDate,
  date: LocalDate,
): boolean => {
  switch (frequency.kind) {
    case 'daily':
      return true;
    case 'weekdays':
      return frequency.weekdays.includes(getIsoWeekday(date));
    case 'interval':
      return countDaysBetween(anchorDate, date) % frequency.intervalDays === 0;
    case 'cycle': {
      const {intakeDays, breakDays} = frequency;
      return countDaysBetween(anchorDate, date) % (intakeDays + breakDays) < intakeDays;
    }
  }
};

export const isScheduleDue = (schedule: IntakeSchedule, date: LocalDate): boolean =>
  schedule.firstDate <= date &&
  date <= schedule.lastDate &&
  matchesFrequency(schedule.frequency, schedule.anchorDate, date);

/** Returns the intake times that `regimen` prescribes for `date`, whatever was stored earlier. */
export const listRegimenTimes = (regimen: Regimen, date: LocalDate): IntakeTime[] =>
  isRecurring(regimen.frequency) &&
  regimen.startDate <= date &&
  !isPastEndDate(regimen, date) &&
  matchesFrequency(regimen.frequency, regimen.startDate, date)
    ? regimen.intakeTimes
    : [];

/** Returns the first date from `today` on for which `regimen` prescribes a dose, if there is one. */
export const findNextIntakeDate = (regimen: Regimen, today: LocalDate): LocalDate | null => {
  const firstDate = regimen.startDate > today ? regimen.startDate : today;
  for (let dayOffset = 0; dayOffset <= MAX_FREQUENCY_DAYS; dayOffset++) {
    const date = addDays(firstDate, dayOffset);
    if (listRegimenTimes(regimen, date).length > 0) {
      return date;
    }
  }
  return null;
};

/** Returns the doses by date, and within a date in the order of `schedules`. */
export const expandSchedules = (schedules: IntakeSchedule[], range: DateRange): ScheduledDose[] => {
  const doses: ScheduledDose[] = [];
  for (const date of listDates(range)) {
    for (const schedule of schedules) {
      if (isScheduleDue(schedule, date)) {
        const {medicationId, time, amount, unit, reminderOn} = schedule;
        doses.push({medicationId, date, time, amount, unit, reminderOn});
      }
    }
  }
  return doses;
};
