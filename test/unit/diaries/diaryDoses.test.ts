import {listDiaryDoses} from '../../../src/features/diaries/diaryDoses';
import {createPeriod, resolveChartRange} from '../../../src/features/diaries/diaryPeriod';
import {listEntryPage} from '../../../src/features/diaries/diaryRepository';
import {logAsNeededDose} from '../../../src/features/medications/intakes/asNeededIntakes';
import {
  buildMigraineEntry,
  buildTemperatureEntry,
  readAnalysis,
  seedDiaryEntries,
  submitEntry,
} from '../../support/diaryBuilders';
import {storeMedication} from '../../support/medicationBuilders';
import {expectAtomicAction} from '../../support/sqlFaults';
import {createTestServices} from '../../support/testServices';

const MONTH = createPeriod('2027-01-11', 30);

let phone;
let services;

beforeEach(async () => {
  phone = await createTestServices();
  services = phone.services;
  await storeMedication(services, {
    id: 'ibuprofen',
    name: 'Ibuprofen',
    frequency: {kind: 'asNeeded'},
    times: [],
  });
});

const logDose = time =>
  services.database.runTransaction(transaction =>
    logAsNeededDose(
      transaction,
      {medicationId: 'ibuprofen', takenAt: new Date(`${time}+01:00`)},
      services.clock,
    ),
  );

const listDoseTimes = async () =>
  (await listDiaryDoses(services.database, 'anna', MONTH)).map(dose => dose.takenAt);

describe('the temperature chart', () => {
  beforeEach(async () => {
    await seedDiaryEntries(services, [
      buildTemperatureEntry({recordedAt: '2027-01-10T21:00', temperatureCelsius: 39.4}),
      buildTemperatureEntry({recordedAt: '2027-01-11T07:00', temperatureCelsius: 38.1}),
    ]);
    for (const time of ['2027-01-09T10:30', '2027-01-09T20:00', '2027-01-10T21:05']) {
      await logDose(time);
    }
  });

  it('marks the as-needed doses of 48 hours', async () => {
    const period = resolveChartRange({dayCount: 2, endDate: null}, '2027-01-11T10:00');

    const {charts} = await readAnalysis(services, 'temperature', period);

    expect(charts[0]).toMatchObject({
      doseMarkers: [
        {timestamp: Date.parse('2027-01-09T20:00Z'), letter: 'A'},
        {timestamp: Date.parse('2027-01-10T21:05Z'), letter: 'A'},
      ],
      captions: [expect.stringMatching(/A\s=\sIbuprofen/)],
    });
  });

  it('lists only the doses on dates with a reading in 30 days', async () => {
    const {table} = await readAnalysis(services, 'temperature', MONTH);

    expect(table.rows).toEqual([['Ibuprofen, 1\u00A0tablet', '10 Jan', '21:05']]);
  });
});

describe('the medicine of a migraine attack', () => {
  const INTAKE = {
    id: 'first',
    medicationId: 'ibuprofen',
    name: 'Ibuprofen',
    takenAt: null,
    effect: null,
    logId: null,
  };

  const saveAttack = overrides =>
    submitEntry(services, buildMigraineEntry({intakes: [INTAKE], ...overrides}));

  const editIntakes = async updateIntakes => {
    const diary = {profileId: 'anna', type: 'migraine'};
    const [attack] = await listEntryPage(services.database, diary, {limit: 1});
    await submitEntry(services, {...attack, intakes: updateIntakes(attack.intakes)}, attack);
  };

  it('is logged at the start of the attack', async () => {
    await saveAttack({recordedAt: '2027-01-10T15:00'});

    expect(await listDoseTimes()).toEqual(['2027-01-10T15:00']);
  });

  it('is logged at the current time while the attack is ongoing', async () => {
    await saveAttack({recordedAt: '2027-01-10T15:00', isOngoing: true});

    expect(await listDoseTimes()).toEqual(['2027-01-11T10:00']);
  });

  it('is not logged again when its effect is added', async () => {
    await saveAttack();

    await editIntakes(([intake]) => [{...intake, effect: 'helped'}]);

    expect(await listDoseTimes()).toEqual(['2027-01-11T07:30']);
  });

  it('is not logged again when it was logged before the attack was entered', async () => {
    await logDose('2027-01-11T06:45');

    await saveAttack();

    expect(await listDoseTimes()).toEqual(['2027-01-11T06:45']);
  });

  it('does not take over the dose of an earlier attack', async () => {
    await saveAttack({recordedAt: '2027-01-11T08:00'});

    await saveAttack({recordedAt: '2027-01-11T09:00'});

    expect(await listDoseTimes()).toEqual(['2027-01-11T08:00', '2027-01-11T09:00']);
  });

  it('can be taken a second time, which counts for its own day', async () => {
    await saveAttack({recordedAt: '2027-01-09T22:00'});

    await editIntakes(intakes => [
      ...intakes,
      {...INTAKE, id: 'second', takenAt: '2027-01-10T08:00'},
    ]);

    expect(await listDoseTimes()).toEqual(['2027-01-09T22:00', '2027-01-10T08:00']);
    expect((await readAnalysis(services, 'migraine', MONTH)).table.rows[0][2]).toBe('2 days');
  });

  it('moves its log when its time is corrected', async () => {
    await saveAttack();

    await editIntakes(([intake]) => [{...intake, takenAt: '2027-01-11T07:45'}]);

    expect(await listDoseTimes()).toEqual(['2027-01-11T07:45']);
  });

  it('deletes its own log when it is removed', async () => {
    await saveAttack();

    await editIntakes(() => []);

    expect(await listDoseTimes()).toEqual([]);
  });

  it('keeps a log from elsewhere when it is removed', async () => {
    await logDose('2027-01-11T06:45');
    await saveAttack();

    await editIntakes(() => []);

    expect(await listDoseTimes()).toEqual(['2027-01-11T06:45']);
  });

  it('is saved together with the attack or not at all', async () => {
    await expectAtomicAction(phone, () => saveAttack());
  });
});
