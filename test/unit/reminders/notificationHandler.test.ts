import {pauseMedication} from '../../../src/features/medications/medicationActions';
import {handleNotificationEvent} from '../../../src/features/reminders/notificationHandler';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {listStoredDoses, listStoredMedications, markDose} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';
import {expectAtomicAction} from '../../support/sqlFaults';

const MORNING_ID = 'intake-2027-01-11-08:00';

const listStates = async services =>
  (await listStoredDoses(services, '2027-01-11', '2027-01-12')).map(
    dose => dose.log?.state ?? 'unmarked',
  );

const createPhoneAfterDelivery = async () => {
  const phone = await createReminderPhone({showsNames: true, medications: [{stockCount: 10}]});
  await phone.advanceClock('2027-01-11T08:05+01:00');
  return phone;
};

describe('a dose due at 23:30 and confirmed at 00:20', () => {
  let phone;
  beforeEach(async () => {
    phone = await createReminderPhone({showsNames: true, medications: [{times: ['23:30']}]});
    await phone.advanceClock('2027-01-12T00:20+01:00');
    await phone.notifier.respondToNotification('intake-2027-01-11-23:30', 'taken');
  });

  it('is logged for the day on which it was due', async () => {
    expect(await listStates(phone.services)).toEqual(['taken', 'unmarked']);
  });

  it("does not suppress the next day's reminder", async () => {
    await phone.advanceClock('2027-01-12T23:30+01:00');

    expect(phone.listDisplayedIds()).toEqual(['intake-2027-01-12-23:30']);
  });
});

it('deducts the stock once when a dose is confirmed from the notification and from Today', async () => {
  const {services, notifier} = await createPhoneAfterDelivery();

  await notifier.respondToNotification(MORNING_ID, 'taken');
  await markDose(services);

  expect((await listStoredMedications(services))[0].stockCount).toBe(9);
});

it('keeps a skipped dose skipped when an outdated notification is confirmed', async () => {
  const {services, notifier} = await createPhoneAfterDelivery();
  await markDose(services, {state: 'skipped'});

  await notifier.respondToNotification(MORNING_ID, 'taken');

  expect(await listStates(services)).toEqual(['skipped', 'unmarked']);
});

it('reminds again 15 minutes after a snooze, also after another synchronisation', async () => {
  const {services, notifier, advanceClock, device} = await createPhoneAfterDelivery();

  await notifier.respondToNotification(MORNING_ID, 'snooze');
  await syncReminders(services);
  await advanceClock('2027-01-11T08:20+01:00');

  expect(device.getState().displayedNotifications).toMatchObject([
    {id: 'postponed-2027-01-11-08:20', title: 'Anna: postponed dose from 08:00'},
  ]);
});

it('cancels a snooze when its medication is paused', async () => {
  const {services, notifier, listPending} = await createPhoneAfterDelivery();
  await notifier.respondToNotification(MORNING_ID, 'snooze');

  await services.database.runTransaction(transaction =>
    pauseMedication(transaction, 'ramipril', services.clock),
  );
  await syncReminders(services);

  expect(listPending()).toEqual([]);
});

describe.each(['taken', 'snooze'])('a failed write of the %s action', type => {
  it('saves none of its doses', async () => {
    const phone = await createReminderPhone({medications: [{stockCount: 10}, {id: 'metformin'}]});
    await phone.advanceClock('2027-01-11T08:05+01:00');
    const [notification] = phone.device.getState().displayedNotifications;

    await expectAtomicAction(phone, () =>
      handleNotificationEvent(phone.services, {type, notification}),
    );
  });

  it('is reported by a new notification, also after another synchronisation', async () => {
    const {services, notifier, sqlFaults, advanceClock, device} = await createPhoneAfterDelivery();
    sqlFaults.failWriteAfter();

    await expect(notifier.respondToNotification(MORNING_ID, type)).rejects.toThrow('disk is full');
    await syncReminders(services);
    await advanceClock('2027-01-11T08:06+01:00');

    expect(device.getState().displayedNotifications).toMatchObject([
      {
        title: 'Your answer was not saved',
        body: expect.stringContaining('Anna: medication at 08:00'),
      },
    ]);
  });
});

it('removes a displayed notification once its dose is marked in the app', async () => {
  const {services, listDisplayedIds} = await createPhoneAfterDelivery();

  await markDose(services);
  await syncReminders(services);

  expect(listDisplayedIds()).toEqual([]);
});

it('keeps reminding for a month without the app being opened when deliveries run the handler', async () => {
  const {advanceClock, listDisplayedIds} = await createReminderPhone();

  await advanceClock('2027-02-11T08:00+01:00');

  expect(listDisplayedIds()).toContain('intake-2027-02-11-08:00');
});

it('ends with a request to open the app when deliveries run no handler', async () => {
  const {advanceClock, removeHandler, listDisplayedIds} = await createReminderPhone();
  removeHandler();

  await advanceClock('2027-02-11T08:00+01:00');

  expect(listDisplayedIds().at(-1)).toBe('coverageEnd-2027-01-24-08:01');
});

it('removes the request to open the app once the app has synchronised', async () => {
  const {services, advanceClock, removeHandler, listDisplayedIds} = await createReminderPhone();
  removeHandler();
  await advanceClock('2027-01-24T09:00+01:00');

  await syncReminders(services);

  expect(listDisplayedIds()).toEqual(['intake-2027-01-24-08:00']);
});
