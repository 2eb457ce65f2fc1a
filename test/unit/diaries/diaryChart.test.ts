import {createTimeAxis} from '../../../src/features/diaries/chart/chartAxes';
import {
  describeBucket,
  findNearestBucket,
} from '../../../src/features/diaries/chart/chartSelection';
import {MAX_POINT_COUNT} from '../../../src/features/diaries/chart/chartSeries';
import {createPeriod} from '../../../src/features/diaries/diaryPeriod';
import {DAY_MS, listDates} from '../../../src/shared/datetime/localDate';
import {addMinutes} from '../../../src/shared/datetime/wallClockTime';
import {
  analyseEntries,
  buildBloodSugarEntry,
  buildMigraineEntry,
  buildWeightEntry,
} from '../../support/diaryBuilders';

const YEAR = createPeriod('2027-01-31', 365);
const WEEK = {startDate: '2027-01-11', endDate: '2027-01-17'};

it('orders points and spaces them by time across the turn of the year', async () => {
  const dates = ['2027-01-02', '2026-12-01', '2026-12-31'];

  const {charts} = await analyseEntries(
    dates.map(date => buildWeightEntry({recordedAt: `${date}T00:00`})),
  );

  expect(
    charts[0].series[0].points.map(point => (point.timestamp - Date.parse('2026-12-01')) / DAY_MS),
  ).toEqual([0, 30, 32]);
});

it('bounds the points of one year and keeps adjacent extremes', async () => {
  const entries = listDates(YEAR).flatMap(date =>
    ['07:00', '12:00', '19:00'].map(time => buildBloodSugarEntry({recordedAt: `${date}T${time}`})),
  );
  entries[500].glucoseMgPerDl = 31;
  entries[501].glucoseMgPerDl = 580;

  const [{points}] = (await analyseEntries(entries, YEAR)).charts[0].series;

  expect(points.length).toBeLessThanOrEqual(MAX_POINT_COUNT.line);
  expect(points).toContainEqual(expect.objectContaining({min: 31, max: 580}));
});

it('bounds the bars of one year and keeps the worst day', async () => {
  const entries = listDates(YEAR).map(date => buildMigraineEntry({recordedAt: `${date}T07:00`}));
  entries[200].intensity = 10;

  const [{points}] = (await analyseEntries(entries, YEAR)).charts[0].series;

  expect(points.length).toBeLessThanOrEqual(MAX_POINT_COUNT.bar);
  expect(points).toContainEqual(expect.objectContaining({max: 10}));
});

it.each([
  [[92, 96].map(glucoseMgPerDl => buildBloodSugarEntry({glucoseMgPerDl})), {min: 60, max: 140}],
  [[70, 70].map(weightKg => buildWeightEntry({weightKg})), {min: 68, max: 72}],
  [[1.2, 1.4].map(weightKg => buildWeightEntry({weightKg})), {min: 0, max: 4}],
])('gives nearly equal readings a minimum axis span (%#)', async (entries, expectedAxis) => {
  expect((await analyseEntries(entries)).charts[0].valueAxis).toMatchObject(expectedAxis);
});

it('merges a week of sensor readings into points of three hours', async () => {
  const entries = Array.from({length: 7 * 24}, (_, hour) =>
    buildBloodSugarEntry({recordedAt: addMinutes('2027-01-11T00:00', hour * 60)}),
  );

  expect((await analyseEntries(entries, WEEK)).charts[0].buckets).toHaveLength(56);
});

it('selects between two readings of one minute by the height of the tap', async () => {
  const entries = [68, 72].map(weightKg => buildWeightEntry({weightKg}));

  const [chart] = (await analyseEntries(entries, WEEK)).charts;

  expect([0.1, 0.9].map(y => findNearestBucket(chart, {x: 0, y}))).toEqual([0, 1]);
});

it('describes a merged point by its mean and extremes', async () => {
  const entries = Array.from({length: 61}, (_, index) =>
    buildBloodSugarEntry({glucoseMgPerDl: 60 + index}),
  );

  const {charts, options} = await analyseEntries(entries);

  expect(describeBucket(charts[0], 0, '2027-01-31', options)).toEqual({
    title: 'Average of 61: 90 mg/dl',
    details: ['11 Jan', '60 mg/dl – 120 mg/dl'],
  });
});

it.each([
  [WEEK, 'Mon Tue Wed Thu Fri Sat Sun'],
  [YEAR, 'Feb Apr Jun Aug Oct Dec'],
  [{startDate: '2024-06-01', endDate: '2027-06-01'}, '2025 2026 2027'],
])('labels the time axis of %o with %s', (period, expectedLabels) => {
  expect(createTimeAxis(period, 'en').ticks.map(tick => tick.label)).toEqual(
    expectedLabels.split(' '),
  );
});
