import {
  DEFAULT_CHART_RANGES,
  fitChartRange,
  getPeriodLimits,
  resolveChartRange,
  shiftChartRange,
} from '../../../src/features/diaries/diaryPeriod';

const TODAY = '2027-01-11';

it.each([
  ['2027-01-11T02:10', ['2027-01-09T03:00', '2027-01-11T02:59']],
  ['2027-01-11T23:30', ['2027-01-10T00:00', '2027-01-11T23:59']],
])('covers 48 hours up to the hour of %s', (currentTime, expectedLimits) => {
  const period = resolveChartRange({dayCount: 2, endDate: null}, currentTime);

  expect(getPeriodLimits(period)).toEqual(expectedLimits);
});

it.each([
  ['2027-01-04', '2027-01-05', {dayCount: 30, endDate: null}],
  ['2026-11-01', '2026-12-20', {dayCount: 90, endDate: null}],
  ['2023-12-01', '2023-12-21', {dayCount: 30, endDate: '2023-12-21'}],
  ['2004-01-01', '2023-12-21', {dayCount: 365, endDate: '2023-12-21'}],
])('fits the chart to readings from %s to %s', (startDate, endDate, expectedRange) => {
  expect(fitChartRange({startDate, endDate}, DEFAULT_CHART_RANGES, TODAY)).toEqual(expectedRange);
});

it('follows the current date again after stepping past it', () => {
  expect(shiftChartRange({dayCount: 30, endDate: '2027-01-01'}, 1, TODAY).endDate).toBeNull();
});
