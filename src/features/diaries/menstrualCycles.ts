import {countDaysBetween, type LocalDate} from '../../shared/datetime/localDate';
import {listEntryDates} from './aggregation';
import type {DiaryEntry} from './diaryEntry';

/** Long enough that unrecorded days within one menstruation do not start a new cycle. */
const MIN_DAYS_SINCE_BLEEDING = 10;

type MenstrualCycle = {startDate: LocalDate; dayCount: number};

/** Newest first. The current cycle has no length yet and is left out. */
export const listCompletedCycles = (entries: DiaryEntry<'menstrual'>[]): MenstrualCycle[] => {
  const startDates = listEntryDates(entries.filter(entry => entry.flow > 0)).filter(
    (date, index, dates) =>
      index === 0 || countDaysBetween(dates[index - 1], date) >= MIN_DAYS_SINCE_BLEEDING,
  );
  return startDates
    .slice(0, -1)
    .map((startDate, index) => ({
      startDate,
      dayCount: countDaysBetween(startDate, startDates[index + 1]),
    }))
    .reverse();
};
