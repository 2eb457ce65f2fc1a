import {createPeriod} from '../../../src/features/diaries/diaryPeriod';
import {saveGlucoseUnit} from '../../../src/features/diaries/diaryRepository';
import {createDiaryTextOptions} from '../../../src/features/diaries/diaryText';
import {saveDiaryTarget} from '../../../src/features/diaries/target/targetRepository';
import {createTargetSchema} from '../../../src/features/diaries/target/targetSchema';
import {createI18n} from '../../../src/features/localisation/i18n';
import {
  buildBloodPressureEntry,
  buildBloodSugarEntry,
  readAnalysis,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {createTestServices} from '../../support/testServices';

const analyseEntries = async (entries, target, glucoseUnit = 'mgPerDl') => {
  const {services} = await createTestServices();
  await seedDiaryEntries(services, entries);
  await services.database.runTransaction(async transaction => {
    await saveDiaryTarget(transaction, entries[0], target);
    await saveGlucoseUnit(transaction, 'anna', glucoseUnit);
  });
  return readAnalysis(services, entries[0].type, createPeriod('2027-01-11', 7));
};

const analyseGlucose = (values, limits, glucoseUnit) =>
  analyseEntries(
    values.map(glucoseMgPerDl => buildBloodSugarEntry({glucoseMgPerDl})),
    {glucoseMgPerDl: limits},
    glucoseUnit,
  );

it('has no band and no share without limits', async () => {
  const {charts, statistics} = await analyseGlucose([90, 300], {min: null, max: null});

  expect(charts[0].series[0].target).toBeNull();
  expect(statistics).not.toHaveProperty('In target range');
});

it('counts a reading on a limit as inside', async () => {
  const {statistics} = await analyseGlucose([69, 70, 180, 181], {min: 70, max: 180});

  expect(statistics['In target range']).toBe('50% (2 of 4)');
});

it('counts a blood pressure only when both values are inside', async () => {
  const entries = [
    [130, 80],
    [130, 90],
    [140, 80],
  ].map(([systolic, diastolic]) => buildBloodPressureEntry({systolic, diastolic}));

  const {statistics} = await analyseEntries(entries, {
    systolic: {min: null, max: 135},
    diastolic: {min: null, max: 85},
  });

  expect(statistics['In target range']).toBe('33% (1 of 3)');
});

it('counts 100 mg/dl as inside a limit of 101 when both show as 5.6 mmol/L', async () => {
  const {statistics} = await analyseGlucose([100, 120], {min: 101, max: null}, 'mmolPerL');

  expect(statistics['In target range']).toBe('100% (2 of 2)');
});

it('does not round 299 of 300 up to 100%', async () => {
  const {statistics} = await analyseGlucose([...Array(299).fill(100), 40], {min: 70, max: 180});

  expect(statistics['In target range']).toBe('99% (299 of 300)');
});

it('draws the whole band in the displayed unit', async () => {
  const {charts} = await analyseGlucose([100, 102], {min: 72, max: 180}, 'mmolPerL');

  expect(charts[0]).toMatchObject({
    series: [{target: {min: 4, max: 10}}],
    valueAxis: {min: 4, max: 10},
  });
});

it('refuses an upper limit below the lower limit', () => {
  const schema = createTargetSchema('weight', createDiaryTextOptions(createI18n('en'), 'mgPerDl'));

  expect(schema.safeParse({weightKg: {min: '75', max: '70'}}).error.issues).toMatchObject([
    {path: ['weightKg', 'max'], message: 'Must be greater than the lower limit.'},
  ]);
});
