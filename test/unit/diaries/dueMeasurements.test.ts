import {listDueMeasurements} from '../../../src/features/diaries/dueMeasurements';
import {saveReminderSchedule} from '../../../src/features/diaries/measurementReminderRepository';
import {splitWallClockTime} from '../../../src/shared/datetime/wallClockTime';
import {
  buildBloodPressureEntry,
  buildMigraineEntry,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

const MONDAY = {startDate: '2027-01-11', endDate: '2027-01-11'};
const DIARY = {profileId: 'anna', type: 'bloodPressure'};

let database;

beforeEach(async () => {
  ({database} = (await createTestServices({profiles: [ANNA, BEN]})).services);
});

const saveSchedule = ({times, endDate = null, savedAt = '2027-01-10T12:00', diary = DIARY}) =>
  database.runTransaction(transaction =>
    saveReminderSchedule(transaction, diary, {times, endDate}, splitWallClockTime(savedAt)),
  );

const saveReading = recordedAt =>
  seedDiaryEntries({database}, [buildBloodPressureEntry({recordedAt})]);

const listDueTimes = async range =>
  (await listDueMeasurements(database, range)).map(({date, time}) => `${date} ${time}`);

it('is due at each time, from the moment of saving to the end date', async () => {
  await saveSchedule({times: ['20:00', '08:00'], endDate: '2027-01-11'});

  expect(await listDueTimes({startDate: '2027-01-09', endDate: '2027-01-13'})).toEqual([
    '2027-01-10 20:00',
    '2027-01-11 08:00',
    '2027-01-11 20:00',
  ]);
});

it('keeps the start of an existing time when another is added', async () => {
  await saveSchedule({times: ['08:00']});
  await saveSchedule({times: ['07:00', '08:00'], savedAt: '2027-01-11T12:00'});

  expect(await listDueTimes(MONDAY)).toEqual(['2027-01-11 08:00']);
});

it('is not due between its end and its reactivation', async () => {
  await saveSchedule({times: ['08:00'], endDate: '2027-01-10'});
  await saveSchedule({times: ['08:00'], savedAt: '2027-01-20T12:00'});

  expect(await listDueTimes(MONDAY)).toEqual([]);
});

it('stores a repeated time once', async () => {
  await saveSchedule({times: ['08:00', '08:00']});

  expect(await listDueTimes(MONDAY)).toEqual(['2027-01-11 08:00']);
});

it.each([
  {times: ['08:00', '20:00'], readingTime: '07:10', expected: [true, false]},
  {times: ['08:00', '20:00'], readingTime: '15:00', expected: [true, false]},
  {times: ['08:00', '20:00'], readingTime: '17:00', expected: [false, true]},
  {times: ['08:00', '20:00'], readingTime: '00:20', expected: [false, false]},
  {times: ['12:00', '14:00'], readingTime: '12:05', expected: [true, false]},
  {times: ['20:00'], readingTime: '07:10', expected: [false]},
])(
  'logs $times as $expected with a reading at $readingTime',
  async ({times, readingTime, expected}) => {
    await saveSchedule({times});
    await saveReading(`2027-01-11T${readingTime}`);

    const measurements = await listDueMeasurements(database, MONDAY);

    expect(measurements.map(({isLogged}) => isLogged)).toEqual(expected);
  },
);

it('counts a migraine entry of the morning for the evening', async () => {
  await saveSchedule({times: ['20:00'], diary: {...DIARY, type: 'migraine'}});
  await seedDiaryEntries({database}, [buildMigraineEntry({recordedAt: '2027-01-11T07:30'})]);

  expect(await listDueMeasurements(database, MONDAY)).toMatchObject([{isLogged: true}]);
});

it('does not count the reading of another profile', async () => {
  await saveSchedule({times: ['08:00']});
  await saveSchedule({times: ['08:00'], diary: {...DIARY, profileId: 'ben'}});
  await saveReading('2027-01-11T08:00');

  expect(await listDueMeasurements(database, {...MONDAY, profileId: 'ben'})).toMatchObject([
    {profileId: 'ben', isLogged: false},
  ]);
});
