import {
  getMonthRange,
  listMonthWeeks,
  shiftMonth,
} from '../../../src/shared/datetime/calendarMonth';

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-15', -1, '2026-12-01'],
])('shifts %s by %i months to %s', (date, monthCount, expected) => {
  expect(shiftMonth(date, monthCount)).toBe(expected);
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({startDate: '2028-02-01', endDate: '2028-02-29'});
});

it('lays out a month that starts on a Sunday in six weeks from Monday', () => {
  const weeks = listMonthWeeks('2027-08-01');

  expect(weeks[0]).toEqual([null, null, null, null, null, null, '2027-08-01']);
  expect(weeks.slice(5)).toEqual([['2027-08-30', '2027-08-31', null, null, null, null, null]]);
});
