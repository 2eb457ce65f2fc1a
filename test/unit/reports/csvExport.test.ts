import {GLUCOSE_CONTEXTS} from '../../../src/features/diaries/definitions/bloodSugar';
import {TEMPERATURE_SITES} from '../../../src/features/diaries/definitions/temperature';
import {saveGlucoseUnit} from '../../../src/features/diaries/diaryRepository';
import {saveImport} from '../../../src/features/diaryImport/importRepository';
import {logAsNeededDose} from '../../../src/features/medications/intakes/asNeededIntakes';
import {createCsvExport} from '../../../src/features/reports/csvExport';
import {
  buildBloodPressureEntry,
  buildBloodSugarEntry,
  buildMenstrualEntry,
  buildMigraineEntry,
  buildTemperatureEntry,
  buildWeightEntry,
  listEntryContents,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {previewImport} from '../../support/diaryImports';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {buildReportScope} from '../../support/reportBuilders';
import {createTestServices} from '../../support/testServices';

let phone;
let services;

beforeEach(async () => {
  phone = await createTestServices({profiles: [ANNA, BEN]});
  services = phone.services;
});

const exportCsv = (section, language = 'en') =>
  createCsvExport(services.database, buildReportScope(services, {language}), section);

const exportRows = async section => (await exportCsv(section)).split('\r\n').slice(1, -1);

it('writes a byte order mark, semicolons, German dates and decimal commas', async () => {
  await seedDiaryEntries(services, [buildWeightEntry({weightKg: 7.4, note: 'müde; satt'})]);

  expect(await exportCsv('weight', 'de')).toBe(
    '\uFEFFDatum;Uhrzeit;Gewicht (kg);Notiz\r\n11.01.2027;07:30;7,4;"müde; satt"\r\n',
  );
});

it.each(['=1+1', '+49 30', '-2 kg', '@home'])('keeps the note %s as text', async note => {
  await seedDiaryEntries(services, [buildWeightEntry({note})]);

  expect(await exportRows('weight')).toEqual([`11.01.2027;07:30;70,0;"'${note}"`]);
});

it.each([
  [
    'migraine',
    buildMigraineEntry({
      durationMinutes: 90,
      medicationTaken: 'Sumatriptan',
      hasAura: true,
      triggers: ['stress'],
    }),
    '5;90;Sumatriptan;;;;Yes;;Stress',
  ],
  ['menstrual', buildMenstrualEntry({symptoms: ['cramps', 'nausea']}), 'Medium;3;Cramps, Nausea;'],
])('exports the values of a %s entry', async (type, entry, expectedCells) => {
  await seedDiaryEntries(services, [entry]);

  expect(await exportRows(type)).toEqual([`11.01.2027;07:30;${expectedCells}`]);
});

it('exports four due doses as two taken, one skipped and one not recorded', async () => {
  await storeMedication(services, {times: ['11:00', '12:00', '14:00', '16:00']});
  phone.device.updateState({currentTime: new Date('2027-01-11T18:00:00+01:00')});
  await markDose(services, {time: '11:00'});
  await markDose(services, {time: '12:00'});
  await markDose(services, {time: '14:00', state: 'skipped'});

  expect(await exportRows('intakes')).toEqual([
    '11.01.2027;11:00;Ramipril;1;tablet;Taken',
    '11.01.2027;12:00;Ramipril;1;tablet;Taken',
    '11.01.2027;14:00;Ramipril;1;tablet;Skipped',
    '11.01.2027;16:00;Ramipril;1;tablet;Not recorded',
  ]);
});

it('exports an as-needed dose', async () => {
  await storeMedication(services, {frequency: {kind: 'asNeeded'}, times: []});
  await services.database.runTransaction(transaction =>
    logAsNeededDose(transaction, {medicationId: 'ramipril', amount: 0.5}, services.clock),
  );

  expect(await exportRows('intakes')).toEqual(['11.01.2027;10:00;Ramipril;0,5;tablets;As needed']);
});

describe.each(['de', 'en'])('an export in %s', language => {
  const notes = [
    '=1+1',
    '+49',
    '-',
    '@home',
    "'=quoted",
    "'tis",
    'null',
    'a; "b", "c"\n=d',
    'Yılmaz 😀',
  ];

  it.each([
    ['bloodPressure', [buildBloodPressureEntry(), buildBloodPressureEntry({pulse: 61})]],
    ['bloodSugar', GLUCOSE_CONTEXTS.map(context => buildBloodSugarEntry({context}))],
    ['temperature', [...TEMPERATURE_SITES, null].map(site => buildTemperatureEntry({site}))],
    ['weight', notes.map(note => buildWeightEntry({weightKg: 7.4, note}))],
  ])('imports as the same %s entries', async (type, entries) => {
    await seedDiaryEntries(services, entries);

    await saveImport(
      services,
      await previewImport(phone, type, await exportCsv(type, language), {profileId: BEN.id}),
    );

    expect(await listEntryContents(services, type, BEN.id)).toEqual(
      await listEntryContents(services, type),
    );
  });
});

it('recognises 91 mg/dl in its own export as 5.1 mmol/L', async () => {
  await seedDiaryEntries(services, [buildBloodSugarEntry({glucoseMgPerDl: 91})]);
  await services.database.runTransaction(transaction =>
    saveGlucoseUnit(transaction, ANNA.id, 'mmolPerL'),
  );

  const preview = await previewImport(phone, 'bloodSugar', await exportCsv('bloodSugar'));

  expect(preview.duplicate).toHaveLength(1);
});
