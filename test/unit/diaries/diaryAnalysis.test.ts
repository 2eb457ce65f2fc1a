import {createPeriod} from '../../../src/features/diaries/diaryPeriod';
import {
  analyseEntries,
  buildBloodPressureEntry,
  buildBloodSugarEntry,
  buildMenstrualEntry,
  buildMigraineEntry,
  buildWeightEntry,
} from '../../support/diaryBuilders';

const YEAR = createPeriod('2027-01-31', 365);
const WEEK = {startDate: '2027-01-11', endDate: '2027-01-17'};

const readStatistics = async (...parameters) => (await analyseEntries(...parameters)).statistics;

describe('period', () => {
  it('has no statistics or chart with one entry', async () => {
    const {charts, statistics} = await analyseEntries([buildWeightEntry()]);

    expect([charts, statistics]).toEqual([[], {}]);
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
    const {charts} = await analyseEntries(readingsWithoutPulse);

    expect(charts[0].series.map(({points}) => points.map(point => point.mean))).toEqual([
      [120, 130, 140],
      [80, 80, 80],
    ]);
  });

  it('gives no mean pulse for readings without pulse', async () => {
    expect(await readStatistics(readingsWithoutPulse)).not.toHaveProperty('Average pulse');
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
  it('counts 3 attacks with a mean of 6.3 among two pain-free days', async () => {
    const statistics = await readStatistics(
      [8, 0, 4, 0, 7].map((intensity, index) =>
        buildMigraineEntry({recordedAt: `2027-01-0${index + 1}T08:00`, intensity}),
      ),
    );

    expect(statistics).toMatchObject({
      Attacks: '3',
      'Days with symptoms': '3',
      'Average intensity': '6.3 of 10',
      Minimum: '4 of 10',
    });
  });

  it('counts an aura without pain as an attack that has no intensity', async () => {
    const statistics = await readStatistics(
      [true, false].map(hasAura => buildMigraineEntry({intensity: 0, hasAura})),
    );

    expect(statistics).toEqual({
      Attacks: '1',
      'Days with symptoms': '1',
      'Days with medication': '0',
    });
  });

  it.each([
    ['2027-01-13T09:00', '3 days'],
    ['2027-01-30T09:00', '1 day'],
  ])('at %s, counts an attack ongoing since 11 January as %s', async (currentTime, expected) => {
    const {table} = await analyseEntries(
      [buildMigraineEntry({isOngoing: true})],
      WEEK,
      currentTime,
    );

    expect(table.rows[0][1]).toBe(expected);
  });

  it('counts 2 attacks and 3 days with symptoms when the attacks share a day', async () => {
    const statistics = await readStatistics([
      buildMigraineEntry({recordedAt: '2027-01-11T22:00', durationMinutes: 30 * 60}),
      buildMigraineEntry({recordedAt: '2027-01-13T18:00', durationMinutes: 2 * 60}),
    ]);

    expect(statistics).toMatchObject({Attacks: '2', 'Days with symptoms': '3'});
  });

  it('does not count the next day for an attack that ends at midnight', async () => {
    const {table} = await analyseEntries([
      buildMigraineEntry({recordedAt: '2027-01-11T22:00', durationMinutes: 120}),
    ]);

    expect(table.rows).toEqual([['January 2027', '1 day', '0 days']]);
  });

  it('leaves an attack without a duration out of the mean duration', async () => {
    const statistics = await readStatistics(
      [90, null].map(durationMinutes => buildMigraineEntry({durationMinutes})),
    );

    expect(statistics['Average duration']).toBe('1 h 30 min');
  });

  it('counts the whole calendar month, with an attack that began in the month before', async () => {
    const {table} = await analyseEntries(
      [
        buildMigraineEntry({recordedAt: '2026-12-31T20:00', durationMinutes: 600}),
        buildMigraineEntry({recordedAt: '2027-01-31T08:00', medicationTaken: 'Ibuprofen'}),
        buildMigraineEntry({recordedAt: '2027-01-31T18:00', medicationTaken: 'Sumatriptan'}),
      ],
      WEEK,
    );

    expect(table.rows).toEqual([['January 2027', '2 days', '1 day']]);
  });

  it('lists a month without attacks only after the diary began', async () => {
    const {table} = await analyseEntries(
      [buildMigraineEntry({recordedAt: '2026-12-20T08:00'})],
      YEAR,
    );

    expect(table.rows.map(([month]) => month)).toEqual(['January 2027', 'December 2026']);
  });

  it('draws one bar with the mean intensity for two attacks on one day', async () => {
    const {charts} = await analyseEntries([4, 8].map(intensity => buildMigraineEntry({intensity})));

    expect(charts[0]).toMatchObject({kind: 'bar', series: [{points: [{max: 6}]}]});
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

    expect((await analyseEntries(entries, WEEK)).table.rows).toEqual([
      ['29 November 2026', '31 days'],
      ['1 November 2026', '28 days'],
    ]);
  });

  it('leaves pain-free entries out of the mean pain', async () => {
    const statistics = await readStatistics([6, 4, 0, 0].map(pain => buildMenstrualEntry({pain})));

    expect(statistics['Average pain']).toBe('5 of 10');
  });

  it('draws the flow of each day with bleeding', async () => {
    const {charts} = await analyseEntries(
      buildEntries({'2027-01-04': 3, '2027-01-05': 1, '2027-01-06': 0}),
    );

    expect(charts[0].series).toMatchObject([{name: 'Flow', points: [{max: 3}, {max: 1}]}]);
  });

  it('does not count a day without flow, pain or symptoms', async () => {
    const statistics = await readStatistics(buildEntries({'2027-01-04': 1, '2027-01-05': 0}));

    expect(statistics['Days with symptoms']).toBe('1');
  });
});
