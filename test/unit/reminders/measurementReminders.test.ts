import {saveReminderSchedule} from '../../../src/features/diaries/measurementReminderRepository';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {buildBloodPressureEntry, seedDiaryEntries} from '../../support/diaryBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

const createPhone = async endDate => {
  const phone = await createReminderPhone({medications: []});
  await phone.services.database.runTransaction(transaction =>
    saveReminderSchedule(
      transaction,
      {profileId: 'anna', type: 'bloodPressure'},
      {times: ['07:30', '19:30'], endDate},
      {date: '2027-01-11', time: '07:00'},
    ),
  );
  await syncReminders(phone.services);
  return phone;
};

it('schedules both times on each of 14 days', async () => {
  const {listPending} = await createPhone(null);

  expect(listPending('measurement')).toHaveLength(28);
});

it('schedules nothing after the end date', async () => {
  const {listPending} = await createPhone('2027-01-17');

  expect(listPending().at(-1).id).toBe('measurement-2027-01-17-19:30');
});

it('skips the time whose reading is already logged', async () => {
  const {services, listPending} = await createPhone(null);

  await seedDiaryEntries(services, [buildBloodPressureEntry({recordedAt: '2027-01-11T07:00'})]);
  await syncReminders(services);

  expect(listPending()[0].id).toBe('measurement-2027-01-11-19:30');
});
