import {saveReminderSchedule} from '../../../src/features/diaries/measurementReminderRepository';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {createReminderPhone} from '../../support/reminderPhone';

it('schedules a measurement reminder on each of 14 days', async () => {
  const {services, listPending} = await createReminderPhone({medications: []});

  await services.database.runTransaction(transaction =>
    saveReminderSchedule(
      transaction,
      {profileId: 'anna', type: 'weight'},
      {times: ['07:30'], endDate: null},
      {date: '2027-01-01', time: '00:00'},
    ),
  );
  await syncReminders(services);

  expect(listPending('measurement')).toHaveLength(14);
});
