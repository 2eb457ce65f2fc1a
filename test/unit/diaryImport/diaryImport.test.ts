import {formatFileError} from '../../../src/features/diaryImport/importFile';
import {saveImport} from '../../../src/features/diaryImport/importRepository';
import {createI18n} from '../../../src/features/localisation/i18n';
import {addDays} from '../../../src/shared/datetime/localDate';
import {listEntryContents} from '../../support/diaryBuilders';
import {importFile, previewImport} from '../../support/diaryImports';
import {listTemporaryPaths} from '../../support/reportBuilders';
import {expectAtomicAction} from '../../support/sqlFaults';
import {createTestServices} from '../../support/testServices';

let phone;

beforeEach(async () => {
  phone = await createTestServices();
});

const listAcceptedEntries = async (type, text, options) =>
  (await previewImport(phone, type, text, options)).accepted.map(row => row.entry);

const buildWeightCsv = rowCount =>
  [
    'Date;kg',
    ...Array.from({length: rowCount}, (_, index) => `${addDays('2027-01-11', -index)};70`),
  ].join('\n');

it.each([
  ['05.01.2027 7:30', '2027-01-05T07:30'],
  ['5.1.27, 07.30 Uhr', '2027-01-05T07:30'],
  ['5. März 2026 07:30', '2026-03-05T07:30'],
  ['Di., 05.01.2027', '2027-01-05T00:00'],
  ['Dienstag, 5. Januar 2027 07:30', '2027-01-05T07:30'],
  ['Tuesday, January 5, 2027', '2027-01-05T00:00'],
  ['Jan 5, 2027 12:30 AM', '2027-01-05T00:30'],
  ['2027-01-05T06:30:00Z', '2027-01-05T07:30'],
  ['1799130600000', '2027-01-05T07:30'],
  ['1799130600', '2027-01-05T07:30'],
  ['05.01.2027 24:00', '2027-01-06T00:00'],
  ['11.01.2027', '2027-01-11T00:00'],
])('reads the date %s as %s', async (text, recordedAt) => {
  expect(await listAcceptedEntries('weight', `Datum;kg\n${text};70`)).toMatchObject([{recordedAt}]);
});

it('reads an ambiguous date in the order that the user chooses', async () => {
  const preview = await previewImport(phone, 'weight', 'Date,kg\n01/02/2026,70', {
    dateOrder: 'dayFirst',
  });

  expect(preview).toMatchObject({
    needsDateOrder: true,
    accepted: [{entry: {recordedAt: '2026-02-01T00:00'}}],
  });
});

it('takes the order of day and month from another row', async () => {
  const [entry] = await listAcceptedEntries('weight', 'Date,kg\n01/02/2026,70\n01/25/2026,71');

  expect(entry.recordedAt).toBe('2026-01-02T00:00');
});

it.each([
  [
    'bloodPressure',
    'Mein Blutdruck\n\nDATUM\tRR\tPuls\n\n5.1.2027\t120/80\t-',
    {systolic: 120, diastolic: 80, pulse: null},
  ],
  [
    'bloodPressure',
    'date, sys, dia, notes\n5.1.2027, 120, 80, "tired, cold"',
    {note: 'tired, cold'},
  ],
  ['bloodSugar', 'Datum;BZ in mmol/l;Kontext\n5.1.2027;25;nüchtern', {glucoseMgPerDl: 450}],
  ['bloodSugar', 'Datum;Wert;Einheit;Kontext\n5.1.2027;25;mg/dL;nüchtern', {glucoseMgPerDl: 25}],
  ['weight', 'Datum;Gewicht\n5.1.2027;72,36 kg', {weightKg: 72.4}],
  ['weight', 'Date,kg,BMI\n5.1.2027,70,24', {weightKg: 70}],
  ['weight', 'Date;Time;kg\n5.1.2027;-;70', {recordedAt: '2027-01-05T00:00'}],
  ['weight', 'Date,Weight (lbs)\n2027-01-05,160', {weightKg: 72.6}],
  ['weight', 'Date;kg;lb\n5.1.2027;70;154', {weightKg: 70}],
  ['weight', 'Date;kg\n5.1.2027;72.350', {weightKg: 72.4}],
  ['weight', 'Date;kg;Note\n5.1.2027;70;-', {note: null}],
  ['weight', 'Date;Time;kg\n5.1.2027 00:00;19:14;70', {recordedAt: '2027-01-05T19:14'}],
  ['bloodPressure', 'Date;Sys;Dia;Pulse\n5.1.2027;120;80;0', {systolic: 120, pulse: null}],
  ['bloodPressure', 'Date;Sys;Dia\n-;mmHg;mmHg\n5.1.2027;120;80', {systolic: 120}],
  ['bloodSugar', 'Date;mg/dl;Meal\n5.1.2027;95;not fasting', {context: null, note: 'not fasting'}],
  ['bloodSugar', 'Datum;BZ nüchtern (mg/dl)\n5.1.2027;95', {context: 'fasting'}],
  [
    'temperature',
    'Datum;Fieber;Messort\n5.1.2027;38,5;Ohr',
    {temperatureCelsius: 38.5, site: 'ear'},
  ],
  ['temperature', 'Datum;Fieber\n5.1.2027;38,5°', {temperatureCelsius: 38.5}],
  ['temperature', 'Date;Temperature (°F)\n5.1.2027;101.3', {temperatureCelsius: 38.5}],
])('reads %s from %j', async (type, text, expectedEntry) => {
  expect(await listAcceptedEntries(type, text)).toMatchObject([expectedEntry]);
});

it.each([
  ['bloodPressure', 'Date;Sys;Dia\n5.1.2027;312;80', 'systolic', /60 to 260/],
  ['bloodPressure', 'Date;Sys;Dia\n5.1.2027;120;130', 'systolic', /greater than the diastolic/],
  ['bloodPressure', 'Date;Sys;Dia\n5.1.2027;120;null', 'diastolic', /value is missing/],
  ['bloodSugar', 'Date;Glucose;Meal\n5.1.2027;25;Fasting', 'glucoseMgPerDl', /mg\/dl or mmol\/L/],
  ['bloodSugar', 'Date;mg/dl;Unit;Meal\n5.1.2027;25;mmol/L;Fasting', 'glucoseMgPerDl', /unclear/],
  ['bloodSugar', 'Date;mg/dl\n5.1.2027;HI', 'glucoseMgPerDl', /20 to 600/],
  ['weight', 'Date;Weight\n5.1.2027;160', 'weightKg', /kg or lb/],
  ['weight', 'Date;kg\n01/02/2026;70', 'date', /could be swapped/],
  ['weight', 'Date;kg\n31.02.2026;70', 'date', /Write the date and time/],
  ['weight', 'Date;kg\n11.01.2027 10:01;70', 'date', /future/],
  ['weight', 'Date,kg\n5.1.2027,70,5', null, /decimal commas/],
  ['weight', 'Date,kg,Note\n5.1.2027,70,5', null, /decimal commas/],
  ['bloodSugar', 'Date,mmol/L,Insulin\n5.1.2027,5,9,', null, /decimal commas/],
])('refuses the %s row of %j', async (type, text, field, message) => {
  expect((await previewImport(phone, type, text)).refused).toMatchObject([
    {rowNumber: 2, field, message: expect.stringMatching(message)},
  ]);
});

it.each([
  ['no content', '', /no table with dates and readings/],
  ['only a header', 'Date;kg\n', /no readings/],
  ['more than 20 tables', 'Date;Steps\n5.1.2027;70\n'.repeat(21), /more than 20 tables/],
  ['an unclosed quote', 'Date;kg;Note\n5.1.2027;70;"open\n', /Row 2 .* quotation mark/],
  ['a cut-off row', 'Date;kg;Note\n5.1.2027;7', /middle of row 2/],
  ['Latin-1 text', Uint8Array.of(0x6d, 0xfc, 0x64), /CSV UTF-8/],
  ['more than 5 MB', new Uint8Array(5_000_001), /more than 5 MB/],
  ['more than 50,000 rows', `Date;kg\n${'1;1\n'.repeat(50_001)}`, /50,000 rows/],
])('names the cause for a file with %s', async (_description, content, message) => {
  const error = await previewImport(phone, 'weight', content).catch(reason => reason);

  expect(formatFileError(error, createI18n('en').getFixedT(null, 'diaryImport'))).toMatch(message);
});

it('stores the text after a NUL character in a note', async () => {
  await importFile(phone, 'weight', 'Date;kg;Note\n5.1.2027;70;before \0after');

  expect(await listEntryContents(phone.services, 'weight')).toMatchObject([{note: 'before after'}]);
});

it('applies the chosen context only to rows without one', async () => {
  const entries = await listAcceptedEntries(
    'bloodSugar',
    'Date;mg/dl;Meal\n5.1.2027;95;\n6.1.2027;150;After meal',
    {context: 'fasting'},
  );

  expect(entries.map(entry => entry.context)).toEqual(['fasting', 'afterMeal']);
});

it('adds nothing on a second import', async () => {
  await importFile(phone, 'weight', buildWeightCsv(400));
  await importFile(phone, 'weight', buildWeightCsv(400));

  expect(await listEntryContents(phone.services, 'weight')).toHaveLength(400);
});

it('saves all batches of a large file or none', async () => {
  const preview = await previewImport(phone, 'weight', buildWeightCsv(400));

  await expectAtomicAction(phone, () => saveImport(phone.services, preview));
});

it('deletes the copy of a refused file', async () => {
  await expect(previewImport(phone, 'weight', 'No table')).rejects.toThrow();

  expect(listTemporaryPaths(phone)).toEqual([]);
});
