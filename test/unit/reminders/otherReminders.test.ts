import {saveReminderSchedule} from '../../../src/features/diaries/measurementReminderRepository';
import {restockMedication} from '../../../src/features/medications/stock/stock';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {addDays} from '../../../src/shared/datetime/localDate';
import {buildIntakeTime, markDose} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

describe('refill reminder at a stock of 10 and a threshold of 8', () => {
  const takeDoses = async (doseCount, amount = 1) => {
    const phone = await createReminderPhone({
      time: '2027-01-11T12:00+01:00',
      medications: [
        {
          intakeTimes: [buildIntakeTime('08:00', {amount})],
          stockCount: 10,
          refillThreshold: 8,
          refillReminder: true,
        },
      ],
    });
    for (let index = 0; index < doseCount; index++) {
      await markDose(phone.services, {date: addDays('2027-01-01', index)});
    }
    await syncReminders(phone.services);
    return phone;
  };

  it('is not scheduled after one dose of 1', async () => {
    expect((await takeDoses(1)).listPending('refill')).toEqual([]);
  });

  it.each([
    [2, 1],
    [10, 0.2],
  ])('is scheduled for the next 09:00 after %d doses of %d', async (doseCount, amount) => {
    const {listPending} = await takeDoses(doseCount, amount);

    expect(listPending('refill')).toMatchObject([{date: new Date('2027-01-12T09:00+01:00')}]);
  });

  it('does not fire again when the stock falls further', async () => {
    const {services, advanceClock, listPending} = await takeDoses(2);
    await advanceClock('2027-01-12T12:00+01:00');

    await markDose(services, {date: '2027-01-12'});
    await syncReminders(services);

    expect(listPending('refill')).toEqual([]);
  });

  it('stays displayed for days while the stock is low', async () => {
    const {advanceClock, listDisplayedIds} = await takeDoses(2);

    await advanceClock('2027-01-15T12:00+01:00');

    expect(listDisplayedIds()).toContain('refill-2027-01-12-09:00');
  });

  it('is cancelled by a restock', async () => {
    const {services, listPending} = await takeDoses(2);

    await services.database.runTransaction(transaction =>
      restockMedication(transaction, 'ramipril', 50, services.clock),
    );
    await syncReminders(services);

    expect(listPending('refill')).toEqual([]);
  });
});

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
