import {describeStatistics} from '../../../src/features/diaries/analysisText';
import {createTimeAxis, createValueAxis} from '../../../src/features/diaries/chartAxes';
import {MAX_POINT_COUNT} from '../../../src/features/diaries/chartSeries';
import {readDiaryAnalysis} from '../../../src/features/diaries/diaryAnalysis';
import {createPeriod, listPeriodDates} from '../../../src/features/diaries/diaryPeriod';
import {createI18n} from '../../../src/features/localisation/i18n';
import {DAY_MS} from '../../../src/shared/datetime/localDate';
import {
  buildBloodPressureEntry,
  buildBloodSugarEntry,
  buildMenstrualEntry,
  buildMigraineEntry,
  buildWeightEntry,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {createTestServices} from '../../support/testServices';

const TEXT_OPTIONS = {
  t: createI18n('en').getFixedT('en', 'diaries'),
  language: 'en',
  glucoseUnit: 'mgPerDl',
};
const YEAR = createPeriod('2027-01-31', 365);
const WEEK = {startDate: '2027-01-11', endDate: '2027-01-17'};

const analyseEntries = async (entries, period = createPeriod('2027-01-31', 90)) => {
  const {services} = await createTestServices();
  await seedDiaryEntries(services, entries);
  return readDiaryAnalysis(services.database, {profileId: 'anna', type: entries[0].type}, period);
};

const readStatistics = async (...parameters) =>
  Object.fromEntries(
    describeStatistics(await analyseEntries(...parameters), TEXT_OPTIONS).map(({label, value}) => [
      label,
      value,
    ]),
  );

describe('period', () => {
  it('has no statistics or chart with one entry', async () => {
    expect((await analyseEntries([buildWeightEntry()])).trend).toBeNull();
  });

  it('includes its first and last minute only', async () => {
    const times = ['2027-01-10T23:59', '2027-01-11T00:00', '2027-01-17T23:59', '2027-01-18T00:00'];

    const {entries} = await analyseEntries(
      times.map(recordedAt => buildWeightEntry({recordedAt})),
      WEEK,
    );

    expect(entries.map(entry => entry.recordedAt)).toEqual(times.slice(1, 3));
  });
});

describe('blood pressure', () => {
  const readingsWithoutPulse = [120, 130, 140].map(systolic => buildBloodPressureEntry({systolic}));

  it('draws a systolic and a diastolic line', async () => {
    const {trend} = await analyseEntries(readingsWithoutPulse);

    expect(trend.chart.series.map(points => points.map(point => point.mean))).toEqual([
      [120, 130, 140],
      [80, 80, 80],
    ]);
  });

  it('gives no mean pulse for readings without pulse', async () => {
    const {trend} = await analyseEntries(readingsWithoutPulse);

    expect(trend.statistics.meanPulse).toBeNull();
  });

  it('leaves a missing pulse out of the mean', async () => {
    const statistics = await readStatistics(
      [60, null, 80].map(pulse => buildBloodPressureEntry({pulse})),
    );

    expect(statistics['Average pulse']).toBe('70 /min');
  });

  it('averages mornings from 04:00 to 11:59 and evenings from 17:00', async () => {
    const systolicByTime = {
      '03:59': 200,
      '04:00': 120,
      '11:59': 130,
      '12:00': 200,
      '16:59': 200,
      '17:00': 140,
      '23:59': 150,
    };

    const statistics = await readStatistics(
      Object.entries(systolicByTime).map(([time, systolic]) =>
        buildBloodPressureEntry({recordedAt: `2027-01-11T${time}`, systolic}),
      ),
    );

    expect(statistics).toMatchObject({
      'Morning average': '125/80 mmHg',
      'Evening average': '145/80 mmHg',
    });
  });
});

it('averages blood sugar by context and overall', async () => {
  const statistics = await readStatistics([
    ...[90, 100].map(glucoseMgPerDl => buildBloodSugarEntry({glucoseMgPerDl, context: 'fasting'})),
    ...[180, 190].map(glucoseMgPerDl =>
      buildBloodSugarEntry({glucoseMgPerDl, context: 'afterMeal'}),
    ),
  ]);

  expect(statistics).toEqual({
    Average: '140 mg/dl',
    Minimum: '90 mg/dl',
    Maximum: '190 mg/dl',
    'Fasting average': '95 mg/dl',
    'Post-meal average': '185 mg/dl',
    Entries: '4',
  });
});

it('gives the weight change from the earliest to the latest reading', async () => {
  const statistics = await readStatistics([
    buildWeightEntry({recordedAt: '2027-01-10T07:00', weightKg: 71.1}),
    buildWeightEntry({recordedAt: '2027-01-01T07:00', weightKg: 72.4}),
    buildWeightEntry({recordedAt: '2027-01-05T07:00', weightKg: 75}),
  ]);

  expect(statistics.Change).toBe('−1.3 kg');
});

describe('migraine', () => {
  it('counts 2 attacks and 3 days with symptoms when the attacks share a day', async () => {
    const statistics = await readStatistics([
      buildMigraineEntry({recordedAt: '2027-01-11T22:00', durationMinutes: 30 * 60}),
      buildMigraineEntry({recordedAt: '2027-01-13T18:00', durationMinutes: 2 * 60}),
    ]);

    expect(statistics).toMatchObject({Attacks: '2', 'Days with symptoms': '3'});
  });

  it('does not count the next day for an attack that ends at midnight', async () => {
    const {migraineMonths} = await analyseEntries([
      buildMigraineEntry({recordedAt: '2027-01-11T22:00', durationMinutes: 120}),
    ]);

    expect(migraineMonths[0].symptomDayCount).toBe(1);
  });

  it('leaves an attack without a duration out of the mean duration', async () => {
    const statistics = await readStatistics(
      [90, null].map(durationMinutes => buildMigraineEntry({durationMinutes})),
    );

    expect(statistics['Average duration']).toBe('1 h 30 min');
  });

  it('counts the whole calendar month, with an attack that began in the month before', async () => {
    const {migraineMonths} = await analyseEntries(
      [
        buildMigraineEntry({recordedAt: '2026-12-31T20:00', durationMinutes: 600}),
        buildMigraineEntry({recordedAt: '2027-01-31T08:00', medicationTaken: 'Ibuprofen'}),
        buildMigraineEntry({recordedAt: '2027-01-31T18:00', medicationTaken: 'Sumatriptan'}),
      ],
      WEEK,
    );

    expect(migraineMonths).toEqual([
      {monthStart: '2027-01-01', symptomDayCount: 2, medicationDayCount: 1},
    ]);
  });

  it('lists a month without attacks only after the diary began', async () => {
    const {migraineMonths} = await analyseEntries(
      [buildMigraineEntry({recordedAt: '2026-12-20T08:00'})],
      YEAR,
    );

    expect(migraineMonths.map(month => month.monthStart)).toEqual(['2027-01-01', '2026-12-01']);
  });

  it('draws one bar with the mean intensity for two attacks on one day', async () => {
    const {trend} = await analyseEntries([4, 8].map(intensity => buildMigraineEntry({intensity})));

    expect(trend.chart).toMatchObject({kind: 'bar', series: [[{max: 6}]]});
  });
});

describe('menstrual', () => {
  const buildEntries = flowByDate =>
    Object.entries(flowByDate).map(([date, flow]) =>
      buildMenstrualEntry({recordedAt: `${date}T08:00`, flow, pain: 0}),
    );

  it('measures completed cycles from one first day of bleeding to the next', async () => {
    const entries = buildEntries({
      '2026-11-01': 2,
      '2026-11-05': 1,
      '2026-11-16': 0,
      '2026-11-29': 3,
      '2026-12-30': 2,
    });

    expect((await analyseEntries(entries, WEEK)).cycles).toEqual([
      {startDate: '2026-11-29', dayCount: 31},
      {startDate: '2026-11-01', dayCount: 28},
    ]);
  });

  it('does not count a day without flow, pain or symptoms', async () => {
    const statistics = await readStatistics(buildEntries({'2027-01-04': 1, '2027-01-05': 0}));

    expect(statistics['Days with symptoms']).toBe('1');
  });
});

describe('chart', () => {
  it('orders points and spaces them by time across the turn of the year', async () => {
    const dates = ['2027-01-02', '2026-12-01', '2026-12-31'];

    const {trend} = await analyseEntries(
      dates.map(date => buildWeightEntry({recordedAt: `${date}T00:00`})),
    );

    expect(
      trend.chart.series[0].map(point => (point.timestamp - Date.parse('2026-12-01')) / DAY_MS),
    ).toEqual([0, 30, 32]);
  });

  it('bounds the points of one year and keeps adjacent extremes', async () => {
    const entries = listPeriodDates(YEAR).flatMap(date =>
      ['07:00', '12:00', '19:00'].map(time =>
        buildBloodSugarEntry({recordedAt: `${date}T${time}`}),
      ),
    );
    entries[500].glucoseMgPerDl = 31;
    entries[501].glucoseMgPerDl = 580;

    const [points] = (await analyseEntries(entries, YEAR)).trend.chart.series;

    expect(points.length).toBeLessThanOrEqual(MAX_POINT_COUNT.line);
    expect(points).toContainEqual(expect.objectContaining({min: 31, max: 580}));
  });

  it('bounds the bars of one year and keeps the worst day', async () => {
    const entries = listPeriodDates(YEAR).map(date =>
      buildMigraineEntry({recordedAt: `${date}T07:00`}),
    );
    entries[200].intensity = 10;

    const [points] = (await analyseEntries(entries, YEAR)).trend.chart.series;

    expect(points.length).toBeLessThanOrEqual(MAX_POINT_COUNT.bar);
    expect(points).toContainEqual(expect.objectContaining({max: 10}));
  });

  it('gives the value axis a height when all readings are equal', async () => {
    const {trend} = await analyseEntries([70, 70].map(weightKg => buildWeightEntry({weightKg})));

    expect(createValueAxis(trend.chart, 'de').ticks.map(tick => tick.label)).toEqual([
      '69,5',
      '70,0',
      '70,5',
    ]);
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
});
