import {groupByDisease} from '../../../src/features/vaccinations/diseases';
import {getReminderStatus} from '../../../src/features/vaccinations/vaccination';
import {
  createRowReminder,
  getFirstNotificationDate,
} from '../../../src/features/vaccinations/vaccinationReminder';
import {
  deleteVaccination,
  listOpenVaccinationReminders,
  listVaccinations,
  saveVaccinationReminder,
} from '../../../src/features/vaccinations/vaccinationRepository';
import {ANNA, BEN} from '../../support/profileBuilders';
import {expectAtomicAction, readAllTables} from '../../support/sqlFaults';
import {createTestServices} from '../../support/testServices';
import {
  buildVaccination,
  buildVaccinationEntry,
  storeVaccinations,
} from '../../support/vaccinationBuilders';

const OLD_DOSE = {id: 'old', vaccineCode: 'boostrix', date: '2016-05-02', dueDate: '2026-05-02'};

const createApp = async entries => {
  const app = await createTestServices({profiles: [ANNA, BEN]});
  await storeVaccinations(app.services, entries);
  return {...app, database: app.services.database};
};

const listOpenDueDates = async ({database}) =>
  (await listOpenVaccinationReminders(database)).map(reminder => reminder.dueDate);

describe('records', () => {
  it('reads back every field', async () => {
    const fields = {
      doseNumber: 3,
      batch: '00123',
      vaccinationLocation: "Dr. O'Neill",
      notes: 'Left arm',
    };
    const {database} = await createApp([fields]);

    expect(await listVaccinations(database, 'anna')).toEqual([buildVaccination(fields)]);
  });

  it('lists the newest first, whatever the order of entry', async () => {
    const {database} = await createApp([
      {date: '2016-05-02'},
      {date: '2026-03-02'},
      {date: '2006-01-09'},
    ]);

    const vaccinations = await listVaccinations(database, 'anna');

    expect(vaccinations.map(({date}) => date)).toEqual(['2026-03-02', '2016-05-02', '2006-01-09']);
  });

  it('saves a new record and its reminder atomically', async () => {
    const app = await createApp([]);

    await expectAtomicAction(app, () => storeVaccinations(app.services, [OLD_DOSE]));
  });

  it('saves an edit and its changed reminder atomically', async () => {
    const app = await createApp([OLD_DOSE]);

    await expectAtomicAction(app, () =>
      storeVaccinations(app.services, [{...OLD_DOSE, batch: 'A1', dueDate: '2027-05-02'}]),
    );
  });

  it("deletes a profile's records and reminders with the profile", async () => {
    const {database} = await createApp([{...OLD_DOSE, profileId: 'ben'}]);

    await database.runTransaction(transaction =>
      transaction.executeStatement("DELETE FROM profiles WHERE id = 'ben'"),
    );

    expect(await readAllTables(database)).toMatchObject({
      vaccinations: [],
      vaccination_reminders: [],
    });
  });
});

describe('grouping by disease', () => {
  it('lists one tetanus, diphtheria, pertussis and polio record under four diseases', () => {
    const vaccinations = [buildVaccination({vaccineCode: 'repevax'})];

    expect(groupByDisease(vaccinations)).toEqual(
      ['tetanus', 'diphtheria', 'pertussis', 'polio'].map(code => ({code, vaccinations})),
    );
  });

  it.each([[[]], [['addedByNewerServer']]])(
    'lists a record with the diseases %j under other',
    diseaseCodes => {
      const vaccinations = [buildVaccination({diseaseCodes})];

      expect(groupByDisease(vaccinations)).toEqual([{code: 'other', vaccinations}]);
    },
  );
});

describe('reminders', () => {
  it('lists those of all profiles, earliest first', async () => {
    const app = await createApp([{dueDate: '2036-03-02'}, {...OLD_DOSE, profileId: 'ben'}]);

    expect(await listOpenDueDates(app)).toEqual(['2026-05-02', '2036-03-02']);
  });

  it.each([
    ['2027-01-10', 'overdue'],
    ['2027-01-11', 'dueToday'],
    ['2027-01-12', 'upcoming'],
  ])('reports one due %s as %s on 11 January 2027', (dueDate, expectedStatus) => {
    expect(getReminderStatus({dueDate}, '2027-01-11')).toBe(expectedStatus);
  });

  it.each([
    ['the same vaccine', {}, [{vaccineCode: 'boostrix'}]],
    [
      'a past dose, if it was overdue when it was set',
      {createdDate: '2027-01-11'},
      [{date: '2026-03-02'}],
    ],
    ['another brand', {}, [{vaccineCode: 'covaxis'}]],
    ['a wider combination', {}, [{vaccineCode: 'repevax'}]],
    ['the same name typed without diseases', {}, [{vaccineCode: null, vaccineName: 'BOOSTRIX®'}]],
    [
      'single vaccines that cover a combination',
      {vaccineCode: 'twinrix-erwachsene'},
      [{vaccineCode: 'avaxim'}, {vaccineCode: 'engerix-b-erwachsene'}],
    ],
    [
      'a narrower vaccine that covers the due booster',
      {dueDiseaseCodes: ['tetanus', 'diphtheria']},
      [{vaccineCode: 'td-immun'}],
    ],
  ])('is completed by %s', async (_description, firstDose, laterDoses) => {
    const app = await createApp([{...OLD_DOSE, ...firstDose}, ...laterDoses]);

    expect(await listOpenDueDates(app)).toEqual([]);
  });

  it.each([
    ['a vaccine for another disease', {}, {vaccineCode: 'influvac'}],
    ['one part of a combination', {vaccineCode: 'twinrix-erwachsene'}, {vaccineCode: 'avaxim'}],
    ['an older dose that is entered afterwards', {}, {date: '2006-01-09'}],
    [
      'a dose that had been given before the reminder was set',
      {createdDate: '2026-04-01'},
      {date: '2019-06-03'},
    ],
    ['an earlier dose number whose date was left at the default', {doseNumber: 3}, {doseNumber: 2}],
    ['a second record on the same day', {}, {date: OLD_DOSE.date}],
    ["another profile's dose", {}, {profileId: 'ben'}],
    [
      'another typed vaccine without diseases',
      {vaccineCode: null},
      {vaccineCode: null, vaccineName: 'BCG'},
    ],
    [
      'the same typed name for another disease',
      {vaccineCode: null, vaccineName: 'Unknown', diseaseCodes: ['hepatitisA']},
      {vaccineCode: null, vaccineName: 'Unknown', diseaseCodes: ['influenza']},
    ],
  ])('stays open after %s', async (_description, firstDose, otherDose) => {
    const app = await createApp([{...OLD_DOSE, ...firstDose}, otherDose]);

    expect(await listOpenDueDates(app)).toEqual(['2026-05-02']);
  });

  it('reopens when the record that completed it is deleted', async () => {
    const app = await createApp([OLD_DOSE, {id: 'new', dueDate: '2036-03-02'}]);

    await app.database.runTransaction(transaction => deleteVaccination(transaction, 'new'));

    expect(await listOpenDueDates(app)).toEqual(['2026-05-02']);
  });

  it('reopens when the record that completed it is corrected to another vaccine', async () => {
    const app = await createApp([OLD_DOSE, {id: 'new'}]);

    await storeVaccinations(app.services, [{id: 'new', vaccineCode: 'influvac'}]);

    expect(await listOpenDueDates(app)).toEqual(['2026-05-02']);
  });

  it('is completed when marked as done', async () => {
    const app = await createApp([OLD_DOSE]);

    await app.database.runTransaction(transaction =>
      saveVaccinationReminder(
        transaction,
        buildVaccinationEntry({...OLD_DOSE, isCompleted: true}).reminder,
      ),
    );

    expect(await listOpenDueDates(app)).toEqual([]);
  });

  it('is removed when its record is saved without a reminder', async () => {
    const app = await createApp([OLD_DOSE]);

    await storeVaccinations(app.services, [{...OLD_DOSE, dueDate: null}]);

    expect(await listOpenDueDates(app)).toEqual([]);
  });
});

describe('a reminder from the overview', () => {
  const createAppWithRowReminder = async (row, entries = []) => {
    const app = await createApp(entries);
    const fields = {profileId: 'anna', title: 'Shingles', diseaseCodes: ['herpesZoster']};
    const reminder = createRowReminder(row, fields, {date: '2027-01-11', time: '11:00'});
    await app.database.runTransaction(transaction =>
      saveVaccinationReminder(transaction, reminder),
    );
    return app;
  };

  it('is completed by a dose from that day on', async () => {
    const app = await createAppWithRowReminder({}, [{vaccineCode: 'shingrix', date: '2027-01-11'}]);

    expect(await listOpenDueDates(app)).toEqual([]);
  });

  it('stays open when an older dose is entered', async () => {
    const app = await createAppWithRowReminder({}, [{vaccineCode: 'zostavax', date: '2015-05-04'}]);

    expect(await listOpenDueDates(app)).toEqual(['2027-01-12']);
  });

  it("stays open for the dose after today's", async () => {
    const lastDose = {vaccineCode: 'shingrix', date: '2027-01-11'};

    const app = await createAppWithRowReminder({lastDose, nextDose: {date: '2027-03-11'}}, [
      lastDose,
    ]);

    expect(await listOpenDueDates(app)).toEqual(['2027-03-11']);
  });
});

it.each([
  ['08:59', '2027-01-11'],
  ['09:00', '2027-01-12'],
])('at %s on 11 January, can first notify on %s', (time, expectedDate) => {
  expect(getFirstNotificationDate({date: '2027-01-11', time})).toBe(expectedDate);
});
