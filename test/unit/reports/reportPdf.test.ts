import {BUNDLED_CATALOGUE} from '@apobell/contract/vaccineCatalogue';

import {wrapLines} from '../../../src/features/reports/pdf/lineWrapping';
import {createPdfFile} from '../../../src/features/reports/reportFiles';
import {exceedsPdfLimit, readReportOverview} from '../../../src/features/reports/reportOverview';
import {saveVaccinationReminder} from '../../../src/features/vaccinations/vaccinationRepository';
import {addDays} from '../../../src/shared/datetime/localDate';
import {readClock} from '../../../src/shared/datetime/useCurrentTime';
import {
  buildBloodPressureEntry,
  buildWeightEntry,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {readPdfPages} from '../../support/pdfText';
import {ANNA, BEN, buildProfile} from '../../support/profileBuilders';
import {buildReportScope} from '../../support/reportBuilders';
import {createTestServices} from '../../support/testServices';
import {storeVaccinations} from '../../support/vaccinationBuilders';

let services;
let device;

beforeEach(async () => {
  ({services, device} = await createTestServices({
    profiles: [ANNA, BEN],
    deviceState: {currentTime: new Date('2027-01-11T09:00:00+01:00')},
  }));
});

const renderPages = async (sections, scope = {}) =>
  readPdfPages(
    (
      await createPdfFile(
        services,
        buildReportScope(services, scope),
        sections,
        BUNDLED_CATALOGUE.recommendations,
      )
    ).content,
  );

const renderText = async (sections, scope) => (await renderPages(sections, scope)).flat().join('|');

describe('200 readings, the last today at 07:30', () => {
  const notes = Array.from({length: 200}, (_, index) => `Reading ${index}`);

  beforeEach(() =>
    seedDiaryEntries(
      services,
      notes.map((note, index) =>
        buildBloodPressureEntry({note, recordedAt: `${addDays('2027-01-11', index - 199)}T07:30`}),
      ),
    ),
  );

  it('prints each once across the page breaks', async () => {
    const pages = await renderPages(['bloodPressure']);

    expect(pages.length).toBeGreaterThan(2);
    expect(pages.flat().filter(text => text.startsWith('Reading'))).toEqual(notes);
  });

  it('prints the name, table header and page number on each page', async () => {
    const pages = await renderPages(['bloodPressure'], {language: 'de'});

    expect(pages).toEqual(
      pages.map((_, index) =>
        expect.arrayContaining(['Anna', 'Uhrzeit', `Seite ${index + 1} von ${pages.length}`]),
      ),
    );
  });
});

it('counts four due doses as 2 taken, 1 skipped and 1 not recorded', async () => {
  await storeMedication(services, {times: ['10:00', '12:00', '14:00', '16:00', '22:00']});
  device.updateState({currentTime: new Date('2027-01-11T18:00:00+01:00')});
  await markDose(services, {time: '10:00'});
  await markDose(services, {time: '12:00'});
  await markDose(services, {time: '14:00', state: 'skipped'});

  expect(await renderText(['intakes'])).toContain('Taken|2|Skipped|1|Not recorded|1|');
});

describe('the share taken of three due doses', () => {
  beforeEach(async () => {
    await storeMedication(services, {times: ['10:00', '12:00', '14:00']});
    device.updateState({currentTime: new Date('2027-01-11T18:00:00+01:00')});
  });

  it('is absent when none was marked', async () => {
    expect(await renderText(['intakes'])).not.toContain('%');
  });

  it('does not count an unrecorded dose as skipped', async () => {
    await markDose(services, {time: '10:00'});
    await markDose(services, {time: '12:00', state: 'skipped'});

    expect(await renderText(['intakes'])).toContain('Ramipril|1|1|1|50%');
  });
});

it.each([
  ['Yılmaz, Łukasz, ≤ 140', 'Yılmaz, Łukasz, ≤ 140'],
  ['Good 😀 中', 'Good □ □'],
  ['Keuch\u00ADhusten', 'Keuchhusten'],
  ['Mu\u0308de', 'Müde'],
])('prints the note %j as %j', async (note, expectedText) => {
  await seedDiaryEntries(services, [buildWeightEntry({note})]);

  expect(await renderText(['weight'])).toContain(`|${expectedText}|`);
});

it('continues a note that is taller than a page', async () => {
  const lines = Array.from({length: 120}, (_, index) => `L${index}`);
  await seedDiaryEntries(services, [buildWeightEntry({note: lines.join('\n')})]);

  const pages = await renderPages(['weight']);

  expect(pages).toHaveLength(3);
  expect(pages.flat().filter(text => /^L\d/.test(text))).toEqual(lines);
});

it('computes the statistics from the chosen profile and period only', async () => {
  await seedDiaryEntries(services, [
    buildWeightEntry({weightKg: 70}),
    buildWeightEntry({weightKg: 72, recordedAt: '2026-01-12T00:00'}),
    buildWeightEntry({weightKg: 90, recordedAt: '2026-01-11T23:59'}),
    buildWeightEntry({weightKg: 20, profileId: BEN.id}),
  ]);

  expect(await renderText(['weight'])).toContain('Average|71.0 kg');
});

it('prints a vaccination from before the period', async () => {
  await storeVaccinations(services, [{date: '2015-03-02'}]);

  expect(await renderText(['vaccinations'])).toContain('02/03/2015|Boostrix');
});

describe('the next vaccination date', () => {
  const profile = {...ANNA, birthDate: '1980-05-01'};

  it('comes from the calendar', async () => {
    await storeVaccinations(services, [{date: '2019-03-02'}]);

    expect(await renderText(['vaccinations'], {profile})).toContain('02/03/2029|STIKO calendar');
  });

  it("is the user's own where a reminder is set", async () => {
    await storeVaccinations(services, [{date: '2019-03-02', dueDate: '2028-06-01'}]);

    expect(await renderText(['vaccinations'], {profile})).toContain(
      '01/06/2028|Own reminder|Recorded vaccinations',
    );
  });

  it('is absent once the reminder is completed', async () => {
    await storeVaccinations(services, [{dueDate: '2028-06-01', isCompleted: true}]);

    expect(await renderText(['vaccinations'])).not.toContain('Next vaccination dates');
  });
});

it('offers the vaccination section to a person who has only a reminder', async () => {
  const {clock, database} = services;
  await database.runTransaction(transaction =>
    saveVaccinationReminder(transaction, {
      id: 'tetanus',
      profileId: ANNA.id,
      vaccinationId: null,
      dueDate: '2027-06-01',
      title: 'Tetanus',
      diseaseCodes: ['tetanus'],
      isCompleted: false,
    }),
  );

  const {recordCounts} = await readReportOverview(database, ANNA.id, 30, readClock(clock));

  expect(recordCounts.vaccinations).toBe(1);
});

it('starts with the medication list', async () => {
  await storeMedication(services);

  expect((await renderPages(['medications', 'intakes']))[0]).toContain('Anna’s medication list');
});

it("prints a medication's start and notes after the list", async () => {
  await storeMedication(services, {notes: 'Dry cough'});

  expect((await renderPages(['medications']))[1].join('|')).toContain(
    'Ramipril|From 1 January 2027|Dry cough',
  );
});

it('keeps path separators out of the file name', async () => {
  const scope = buildReportScope(services, {profile: buildProfile({name: '../Ayşe Yılmaz'})});

  expect((await createPdfFile(services, scope, [])).name).toBe(
    'Health-report-Ayşe-Yılmaz-2027-01-11.pdf',
  );
});

it('counts the records of each section in the period', async () => {
  await storeMedication(services);
  await seedDiaryEntries(services, [
    buildWeightEntry(),
    buildWeightEntry({recordedAt: '2020-05-01T08:00'}),
  ]);

  expect(
    await readReportOverview(
      services.database,
      ANNA.id,
      buildReportScope(services).period,
      readClock(services.clock),
    ),
  ).toEqual({
    recordCounts: {medications: 1, intakes: 1, vaccinations: 0, weight: 1},
    earliestDate: '2020-05-01',
  });
});

it.each([
  [4000, false],
  [4001, true],
])('reports 6,000 and %i entries as past the limit: %s', (weight, expected) => {
  expect(exceedsPdfLimit(['bloodSugar', 'weight'], {bloodSugar: 6000, weight, migraine: 5})).toBe(
    expected,
  );
});

it.each([
  ['one two three', ['one two', 'three']],
  ['Beta-Blocker', ['Beta-', 'Blocker']],
  ['Delix 5 mg', ['Delix', '5 mg']],
  ['16 mg/12,5 mg', ['16 mg/', '12,5 mg']],
  ['abcdefghijk', ['abcdefgh', 'ijk']],
])('wraps %j to eight characters', (text, expectedLines) => {
  expect(wrapLines(text, 8, line => line.length)).toEqual(expectedLines);
});
