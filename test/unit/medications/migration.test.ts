// The cases that the release's own database in test/fixtures does not contain.
import {PERSONAL_MIGRATIONS} from '../../../src/features/core/storage/personalMigrations';
import {listDueDoses} from '../../../src/features/medications/intakes/dueDoses';
import {getMedication} from '../../../src/features/medications/medicationRepository';
import {createDatabase} from '../../../src/shared/database/database';
import {insertRow, insertRows} from '../../../src/shared/database/rowWriter';
import {createTestStandIns} from '../../support/testServices';

const NOW = {currentTime: new Date('2027-01-11T10:00+01:00'), timeZone: 'Europe/Berlin'};
const ONE_TABLET_DAILY = {
  dose_thousandths: 1000,
  dose_unit: 'tablet',
  frequency_json: '{"kind":"daily"}',
};

const migrateMedication = async ({medication = {}, times = [{}], schedules = [], logs = []}) => {
  const {sqliteDriver} = await createTestStandIns();
  const timeRow = {medication_id: 'm', time: '08:00', dose_thousandths: 1000, reminder_on: 1};
  const period = {anchor_date: '2027-01-01', first_date: '2027-01-01', last_date: '9999-12-31'};
  const created_at = '2027-01-01T06:00:00.000Z';
  await createDatabase(sqliteDriver, 'personal', PERSONAL_MIGRATIONS.slice(0, 6)).runTransaction(
    async transaction => {
      await insertRow(transaction, 'profiles', {
        id: 'anna',
        name: 'Anna',
        color: 'blue',
        created_at,
      });
      await insertRow(transaction, 'medications', {
        id: 'm',
        profile_id: 'anna',
        name: 'Ramipril',
        ...ONE_TABLET_DAILY,
        start_date: '2027-01-01',
        status: 'active',
        refill_reminder: 0,
        created_at,
        ...medication,
      });
      await insertRows(
        transaction,
        'intake_times',
        times.map(row => ({...timeRow, ...row})),
      );
      await insertRows(
        transaction,
        'intake_schedules',
        schedules.map((row, id) => ({id, ...timeRow, ...ONE_TABLET_DAILY, ...period, ...row})),
      );
      const logRow = {
        medication_id: 'm',
        state: 'taken',
        dose_thousandths: 1000,
        dose_unit: 'tablet',
        deducted_thousandths: 0,
        logged_at: NOW.currentTime.toISOString(),
      };
      await insertRows(
        transaction,
        'intake_logs',
        logs.map(row => ({...logRow, ...row})),
      );
    },
  );
  const database = createDatabase(sqliteDriver, 'personal', PERSONAL_MIGRATIONS);
  return {
    medication: await getMedication(database, 'm', NOW),
    doses: await listDueDoses(database, {startDate: '2027-01-11', endDate: '2027-01-11'}, NOW),
  };
};

it('keeps a day that mixes the doses of two units and frequencies', async () => {
  const weekly = {dose_unit: 'ml', frequency_json: '{"kind":"weekdays","weekdays":[1]}'};

  const {doses} = await migrateMedication({
    medication: weekly,
    times: [{time: '06:00'}],
    schedules: [{last_date: '2027-01-11'}, {...weekly, time: '06:00', first_date: '2027-01-11'}],
  });

  expect(doses).toMatchObject([
    {time: '06:00', unit: 'ml'},
    {time: '08:00', unit: 'tablet'},
  ]);
});

it.each([[[true, false]], [[false, false]]])('keeps the reminder switches %j', async switches => {
  const times = ['08:00', '20:00'].map((time, index) => ({
    time,
    reminder_on: Number(switches[index]),
  }));

  const {doses} = await migrateMedication({times, schedules: times});

  expect(doses.map(({reminderOn}) => reminderOn)).toEqual(switches);
});

it.each([
  ['paused this morning', {}, [{last_date: '2027-01-11'}]],
  ['paused before its start', {start_date: '2027-02-01'}, []],
  ['as needed and paused', {frequency_json: '{"kind":"asNeeded"}'}, []],
])('keeps the status of a medication that was %s', async (_name, columns, schedules) => {
  const {medication} = await migrateMedication({
    medication: {...columns, status: 'paused'},
    schedules,
  });

  expect(medication.status).toBe('paused');
});

it("keeps the status of a medication that was paused after today's 20:00 dose was marked ahead", async () => {
  const {medication} = await migrateMedication({
    medication: {status: 'paused'},
    times: [{time: '20:00'}],
    schedules: [{time: '20:00', last_date: '2027-01-11'}],
    logs: [{date: '2027-01-11', time: '20:00'}],
  });

  expect(medication.status).toBe('paused');
});

it('keeps the status of a weekly 20:00 medication that was resumed this morning', async () => {
  const weekly = {frequency_json: '{"kind":"weekdays","weekdays":[6]}'};

  const {medication} = await migrateMedication({
    medication: weekly,
    times: [{time: '20:00'}],
    schedules: [{last_date: '2027-01-05'}, {first_date: '2027-01-12'}].map(dates => ({
      ...weekly,
      ...dates,
      time: '20:00',
    })),
  });

  expect(medication.status).toBe('active');
});

it('shows an edit that was made with the clock a year ahead as a planned change', async () => {
  const {medication} = await migrateMedication({
    times: [{dose_thousandths: 2000}],
    schedules: [{last_date: '2028-01-10'}, {dose_thousandths: 2000, first_date: '2028-01-11'}],
  });

  expect(medication.plannedChanges).toMatchObject([{startsAt: '2028-01-11T00:00'}]);
});

it('adds no dose to a course that was resumed on its last day, after its last dose', async () => {
  const {doses, medication} = await migrateMedication({
    medication: {end_date: '2027-01-11'},
    schedules: [{last_date: '2027-01-05'}],
  });

  expect(doses).toEqual([]);
  expect(medication.status).toBe('active');
});

it.each([
  [0, '2027-01-09T07:05:00.000Z'],
  [1000, '2027-01-01T06:00:00.000Z'],
])(
  'dates a stock whose last log deducted %d thousandths to %s',
  async (deducted_thousandths, stockCountedAt) => {
    const logged_at = '2027-01-09T07:05:00.000Z';

    const {medication} = await migrateMedication({
      medication: {stock_thousandths: 20_000},
      logs: [{date: '2027-01-09', time: '08:00', logged_at, deducted_thousandths}],
    });

    expect(medication).toMatchObject({stockCountedAt});
  },
);
