import {addDays, type DateRange, getIsoWeekday, listDates, type LocalDate} from './localDate';

const WEEKDAY_COUNT = 7;

export const getMonthStart = (date: LocalDate): LocalDate => `${date.slice(0, 7)}-01`;

/** Returns the first date of the month that is `monthCount` months after that of `date`. */
export const shiftMonth = (date: LocalDate, monthCount: number): LocalDate => {
  const monthStart = new Date(getMonthStart(date));
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthCount);
  return monthStart.toISOString().slice(0, 10);
};

export const getMonthRange = (date: LocalDate): DateRange => ({
  startDate: getMonthStart(date),
  endDate: addDays(shiftMonth(date, 1), -1),
});

/** Lists the month of `date` in rows from Monday to Sunday. Dates of other months are null. */
export const listMonthWeeks = (date: LocalDate): (LocalDate | null)[][] => {
  const dates = listDates(getMonthRange(date));
  const offset = getIsoWeekday(dates[0]) - 1;
  return Array.from({length: Math.ceil((offset + dates.length) / WEEKDAY_COUNT)}, (_, weekIndex) =>
    Array.from(
      {length: WEEKDAY_COUNT},
      (_cell, dayIndex) => dates[weekIndex * WEEKDAY_COUNT + dayIndex - offset] ?? null,
    ),
  );
};
