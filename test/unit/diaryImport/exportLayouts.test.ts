// The fixtures have the layouts of other apps' exports, with invented readings.
import {readFileSync} from 'node:fs';

import {addDays} from '../../../src/shared/datetime/localDate';
import {listEntryContents} from '../../support/diaryBuilders';
import {importFile, previewImport} from '../../support/diaryImports';
import {createTestServices} from '../../support/testServices';

let phone;

beforeEach(async () => {
  phone = await createTestServices();
});

const readFixture = name => readFileSync(`test/unit/diaryImport/fixtures/${name}.csv`, 'utf8');

const listEntries = async (...parameters) => {
  const {accepted, refused} = await previewImport(phone, ...parameters);
  expect(refused).toEqual([]);
  return accepted.map(row => row.entry);
};

it.each([
  ['mySugr.de', ['2027-01-04T07:12 104 fasting', '2027-01-04T14:35 161 afterMeal']],
  ['mySugr.en', ['2027-01-04T07:12 104 fasting', '2027-01-04T14:35 160 afterMeal']],
  [
    'libreView.de',
    ['2026-02-18T10:57 112 null', '2026-02-18T11:03 118 null', '2026-02-18T11:05 121 null'],
  ],
  ['libreView.en', ['2026-02-03T10:57 112 null', '2026-02-18T23:03 118 null']],
  [
    'accuChek.en',
    [
      '2027-01-05T07:10 98 beforeMeal',
      '2027-01-05T09:20 154 afterMeal',
      '2027-01-05T16:45 110 null',
    ],
  ],
  ['accuChek.de', ['2027-01-05T07:10 99 fasting', '2027-01-05T22:30 126 bedtime']],
  ['myTherapy.en', ['2027-01-04T07:05 101 beforeMeal']],
  ['myTherapy.de', ['2027-01-04T07:05 101 null']],
])('reads only the blood sugar readings of %s', async (name, expectedReadings) => {
  const entries = await listEntries('bloodSugar', readFixture(name));

  expect(
    entries.map(entry => `${entry.recordedAt} ${entry.glucoseMgPerDl} ${entry.context}`),
  ).toEqual(expectedReadings);
});

it('counts the rows that hold only insulin', async () => {
  const preview = await previewImport(phone, 'bloodSugar', readFixture('mySugr.de'));

  expect(preview.otherRowCount).toBe(2);
});

it('imports another diary of the same table when the user includes it', async () => {
  await importFile(phone, 'bloodSugar', readFixture('mySugr.de'), {includedTypes: {weight: true}});

  expect(await listEntryContents(phone.services, 'weight')).toMatchObject([{weightKg: 81.2}]);
});

it('reads the day first in a German LibreView export that ends before the 13th', async () => {
  const [entry] = await listEntries(
    'bloodSugar',
    readFixture('libreView.de').replaceAll('18-02', '03-02'),
  );

  expect(entry.recordedAt).toBe('2026-02-03T10:57');
});

it('joins the systolic, diastolic and pulse rows of a MyTherapy export', async () => {
  expect(await listEntries('bloodPressure', readFixture('myTherapy.en'))).toMatchObject([
    {systolic: 134, diastolic: 86, pulse: 71},
    {systolic: 127, diastolic: 83, pulse: null},
  ]);
});

it.each(['medisana', 'sanitas'])('reads the time of a %s weight', async name => {
  expect(await listEntries('weight', readFixture(name))).toMatchObject([
    {recordedAt: '2026-06-25T19:14', weightKg: 81.2},
  ]);
});

it('asks for the unit of an openScale export', async () => {
  expect(await previewImport(phone, 'weight', readFixture('openScale'))).toMatchObject({
    accepted: [],
    diaries: [{type: 'weight', needsUnit: true}],
  });
});

it.each([
  ['kg', 81.3],
  ['lb', 36.9],
])('reads an openScale export in %s', async (weight, weightKg) => {
  expect(
    await listEntries('weight', readFixture('openScale'), {unitNames: {weight}}),
  ).toMatchObject([{recordedAt: '2026-06-25T19:14', weightKg}]);
});

describe('a file with several tables', () => {
  const WEIGHT_TABLE = [
    'Datum;Uhrzeit;kg;BMI;Körperfett',
    ...Array.from({length: 30}, (_, index) => `${addDays('2026-12-01', index)};07:00;81,2;24,8;22`),
  ].join('\n');

  it.each(['weight', 'bloodPressure'])('fills both diaries when opened from %s', async type => {
    const pressureTable =
      'Datum;Uhrzeit;Sys;Dia;Puls\n04.01.2027;07:20;128;82;66\n05.01.2027;07:25;141;88;70';

    await importFile(phone, type, `${WEIGHT_TABLE}\n${pressureTable}`);

    const weights = await listEntryContents(phone.services, 'weight');
    expect(weights.map(entry => entry.weightKg)).toEqual(Array(30).fill(81.2));
    expect(await listEntryContents(phone.services, 'bloodPressure')).toMatchObject([
      {systolic: 128},
      {systolic: 141},
    ]);
  });

  it.each(['Tag;Beginn;Minuten', 'Blutdruck'])(
    'does not read the rows below %s as weights',
    async line => {
      const entries = await listEntries('weight', `${WEIGHT_TABLE}\n${line}\n04.01.2027;18:00;45`);

      expect(entries).toHaveLength(30);
    },
  );

  it('assigns a column named Value by the title of its table', async () => {
    const text =
      'Blutzucker\nDatum;Wert (mg/dl)\n4.1.2027;101\nCholesterin\nDatum;Wert (mg/dl)\n5.1.2027;188';

    expect(await listEntries('bloodSugar', text)).toMatchObject([{glucoseMgPerDl: 101}]);
  });

  it('offers no table for the personal details at its start', async () => {
    const {request} = await previewImport(phone, 'weight', readFixture('sections'));

    expect(request.file.sections.map(section => section.title)).toEqual(['Gewicht', 'Blutdruck']);
  });

  it('continues a table under a repeated header', async () => {
    const {request} = await previewImport(phone, 'weight', `${WEIGHT_TABLE}\n${WEIGHT_TABLE}`);

    expect(request.file.sections.map(section => section.rows.length)).toEqual([60]);
  });
});

describe('a table with unknown columns', () => {
  it.each([
    ['unknown headers', 'Jour;Heure;Poids\n05.01.2027;07:30;72,4'],
    ['no header', '05.01.2027;07:30;72,4'],
    [
      'tabs and a title',
      'Export, 6.1.2027\nJour\tHeure\tPoids\n05.01.2027\t07:30\t72,4\n06.01.2027\t07:30\t72',
    ],
  ])('is read with the columns and unit that the user chooses, given %s', async (_name, text) => {
    const choices = {roles: ['date', 'time', 'weightKg'], unitNames: {weight: 'kg'}};

    const [entry] = await listEntries('weight', text, choices);

    expect(entry).toMatchObject({recordedAt: '2027-01-05T07:30', weightKg: 72.4});
  });

  it('is reported as lacking a time when that column is unknown', async () => {
    const preview = await previewImport(phone, 'weight', 'Date;Heure;kg\n5.1.2027;07:30;70');

    expect(preview.lacksTime).toBe(true);
  });
});

it('reads two readings of one row, each with its own time', async () => {
  const text = 'Datum;Zeit;Sys;Dia;Zeit;Sys;Dia\n5.1.2027;07:00;130;85;19:00;122;79';

  expect(await listEntries('bloodPressure', text)).toMatchObject([
    {recordedAt: '2027-01-05T07:00', systolic: 130, diastolic: 85},
    {recordedAt: '2027-01-05T19:00', systolic: 122, diastolic: 79},
  ]);
});
