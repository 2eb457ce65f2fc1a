import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {saveMedicationPlan} from '../../../src/features/medicationPlans/planSaving';
import {pauseMedication} from '../../../src/features/medications/medicationActions';
import {readMedicationSheet} from '../../../src/features/reports/content/medicationSheet';
import {formatStrength} from '../../../src/features/reports/content/productCells';
import {createMedicationSheetFile} from '../../../src/features/reports/reportFiles';
import {LONG_MEDICATION_LIST, storeMedicationList} from '../../support/longMedicationList';
import {buildDailyPhase, storeMedication} from '../../support/medicationBuilders';
import {readPdfPages} from '../../support/pdfText';
import {buildPlanImport, buildPlanXml, buildRow, buildSection} from '../../support/planBuilders';
import {ANNA} from '../../support/profileBuilders';
import {buildReportScope} from '../../support/reportBuilders';
import {createTestServices} from '../../support/testServices';

let services;

beforeEach(async () => {
  ({services} = await createTestServices({
    profiles: [ANNA],
    deviceState: {currentTime: new Date('2027-01-11T09:00:00+01:00')},
  }));
});

const getCellText = cell => cell.paragraphs?.flatMap(({text}) => text || []).join('\n') ?? cell;

const readRows = async () =>
  (await readMedicationSheet(services.database, buildReportScope(services))).table.rows.map(row =>
    row.map(getCellText),
  );

/** Returns the lines that replace the grid in the first row. */
const readScheduleLines = async () => (await readRows())[0][4].split('\n');

const renderPages = async (language = 'en') =>
  readPdfPages(
    (await createMedicationSheetFile(services, buildReportScope(services, {language}))).content,
  );

it('states substance, name, strength, form, doses, advice and reason', async () => {
  await storeMedication(services, {
    name: 'Delix 5 mg',
    substances: ['Ramipril'],
    phases: [buildDailyPhase({'08:00': 1, '19:00': 0.5})],
    intakeAdvice: 'With water',
    reason: 'Blood pressure',
  });

  expect(await readRows()).toEqual([
    [
      'Ramipril',
      'Delix 5 mg',
      '5 mg',
      'Tablet',
      '1\n08:00',
      '–',
      '½\n19:00',
      '–',
      'With water',
      'Blood pressure',
    ],
  ]);
});

it('names the unit of a dose that is no number of tablets', async () => {
  await storeMedication(services, {
    formCategory: 'tablet',
    doseUnit: 'mg',
    phases: [buildDailyPhase({'08:00': 2.5})],
  });

  expect((await readRows())[0]).toContain('2.5\nmg\n08:00');
});

it.each([
  [
    'a weekly dose',
    {frequency: {kind: 'weekdays', weekdays: [5]}},
    ['Once a week on Friday: 1 tablet at 08:00'],
  ],
  ['an as-needed dose', {frequency: {kind: 'asNeeded'}}, ['As needed: 1 tablet']],
  [
    'two doses in one morning',
    {times: ['07:00', '10:00']},
    ['Every day: 1 tablet at 07:00 and 10:00'],
  ],
  [
    'each amount by weekday on its own line',
    {
      phases: [
        {
          kind: 'weekdays',
          dayCount: null,
          intakeTimes: [1, 2].map(weekday => ({weekday, time: '18:00', amount: weekday})),
        },
      ],
    },
    ['By weekday: Mon 1 tablet at 18:00', 'Tue 2 tablets at 18:00'],
  ],
  ['a later start', {startDate: '2027-01-15'}, ['From 15 Jan · Every day: 1 tablet at 08:00']],
  [
    'the remaining steps of a taper',
    {phases: [3, 2, 1].map(amount => buildDailyPhase({'08:00': amount}, 7))},
    [
      'From 11 Jan · Every day: 2 tablets at 08:00',
      'From 15 Jan · Every day: 1 tablet at 08:00',
      'Last day: 21 Jan 2027',
    ],
  ],
])('spells out %s', async (_description, overrides, expectedLines) => {
  await storeMedication(services, overrides);

  expect(await readScheduleLines()).toEqual(expectedLines);
});

it('names the last dose of a course that ends during a day', async () => {
  const phases = [buildDailyPhase({'08:00': 1, '20:00': 1}, 5)];
  await storeMedication(services, {startDate: '2027-01-11', startTime: '20:00', phases});

  expect((await readRows())[0]).toContain('Last dose: 16 Jan 2027 at 08:00');
});

it('names the former strength until a planned one starts', async () => {
  await storeMedication(services, {name: 'Ramipril 5 mg', phases: [buildDailyPhase({'08:00': 2})]});
  await storeMedication(services, {name: 'Ramipril 10 mg'}, {earliestDate: '2027-01-14'});

  expect(await readScheduleLines()).toEqual([
    'From 11 Jan · Every day: 2 tablets at 08:00 · Still with Ramipril 5 mg',
    'From 14 Jan · Every day: 1 tablet at 08:00',
  ]);
});

it('gives a paused medication no doses in the grid', async () => {
  await storeMedication(services);
  await services.database.runTransaction(transaction =>
    pauseMedication(transaction, 'ramipril', services.clock),
  );

  expect(await readScheduleLines()).toEqual([
    'Paused',
    'Before the pause: Every day: 1 tablet at 08:00',
  ]);
});

it('leaves out a medication that has ended', async () => {
  await storeMedication(services, {endDate: '2027-01-07'});

  expect(await readRows()).toEqual([]);
});

it("prints the plan's dosage for a scanned medication without a schedule", async () => {
  const xmlText = buildPlanXml({sections: [buildSection([buildRow()], {c: 411})]});
  await saveMedicationPlan(services, buildPlanImport(parseMedicationPlan(xmlText)));

  expect(await readScheduleLines()).toEqual([
    'On the medication plan:',
    'Bedarfsmedikation',
    '1 – 0 – 0 – 0 Stück',
  ]);
});

it("prints a plan's free-text dosage once", async () => {
  const xmlText = buildPlanXml({rows: [buildRow({m: undefined, t: 'nach Messwert'})]});
  await saveMedicationPlan(services, buildPlanImport(parseMedicationPlan(xmlText)));

  expect((await readScheduleLines()).join().match(/nach Messwert/g)).toHaveLength(1);
});

it.each(['de', 'en'])('fits twelve medicines with long names on one page in %s', async language => {
  await storeMedicationList(services, LONG_MEDICATION_LIST);

  expect(await renderPages(language)).toHaveLength(1);
});

it('keeps a long substance name whole in the largest type', async () => {
  await storeMedication(services, {substances: ['Hydrochlorothiazid']});

  expect((await renderPages())[0]).toContain('Hydrochlorothiazid');
});

it('repeats the title and the header when the list needs another page', async () => {
  await storeMedicationList(services, Array(20).fill({}));

  expect(await renderPages()).toEqual(
    Array(2).fill(expect.arrayContaining(['Anna’s medication list', 'Morning'])),
  );
});

it.each([
  ['Metoprolol - 1 A Pharma 47,5 mg', '47,5 mg'],
  ['Ramipril comp. 5 mg + 25 mg', '5 mg + 25 mg'],
  ['Symbicort 160/4,5 µg', '160/4,5 µg'],
  ['Amoxi 250mg/5ml Saft 100 ml', '250mg/5ml'],
  ['Cosopt 20 mg/ml + 5 mg/ml', '20 mg/ml + 5 mg/ml'],
  ['Fentanyl 25 µg/h', '25 µg/h'],
  ['Vitamin D3 20.000 I.E.', '20.000 I.E.'],
  ['Diclofenac Gel 1% 100 g', '1%'],
  ['L-Thyroxin 75', ''],
])('reads the strength in %j as %j', (name, expectedStrength) => {
  expect(formatStrength({name})).toBe(expectedStrength);
});
