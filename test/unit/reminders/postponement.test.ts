import {
  getPostponementInstant,
  postponeDose,
  readPostponements,
} from '../../../src/features/medications/intakes/postponements';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {listStoredDoses, storeMedication} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

const parseTime = (time, date = '2027-01-11') => new Date(`${date}T${time}+01:00`);

/** It is 08:05, and the reminder for Ramipril and Simvastatin is displayed. */
const createPhone = async (ramipril = {}) => {
  const phone = await createReminderPhone({
    showsNames: true,
    medications: [
      {times: ['08:00', '20:00'], ...ramipril},
      {id: 'simvastatin', name: 'Simvastatin'},
    ],
  });
  const {services, device} = phone;
  await phone.advanceClock(parseTime('08:05'));
  const [dose] = await listStoredDoses(services, '2027-01-11');
  const postponeRamipril = async (time, date = undefined) => {
    await services.database.runTransaction(transaction =>
      postponeDose(transaction, dose, time && parseTime(time, date), device.getState()),
    );
    await syncReminders(services);
  };
  return {...phone, dose, postponeRamipril};
};

it('reminds of only the postponed dose at the chosen time', async () => {
  const {postponeRamipril, listPending} = await createPhone();

  await postponeRamipril('10:30');

  expect(listPending()[0]).toMatchObject({
    date: parseTime('10:30'),
    title: 'Anna: postponed dose from 08:00',
    body: 'Ramipril (1 tablet)',
  });
});

it("names the day of a dose postponed to the next morning, apart from that morning's doses", async () => {
  const {postponeRamipril, listPending} = await createPhone({
    times: ['08:00'],
    frequency: {kind: 'weekdays', weekdays: [1]},
  });

  await postponeRamipril('08:00', '2027-01-12');

  expect([...listPending('postponed'), ...listPending('intake-2027-01-12')]).toMatchObject([
    {title: 'Anna: postponed dose from yesterday, 08:00', body: 'Ramipril (1 tablet)'},
    {title: 'Anna: medication at 08:00', body: 'Simvastatin (1 tablet)'},
  ]);
});

it('logs a postponed dose for its own time on Taken', async () => {
  const {services, notifier, postponeRamipril, advanceClock} = await createPhone();
  await postponeRamipril('10:30');
  await advanceClock(parseTime('10:31'));

  await notifier.respondToNotification('postponed-2027-01-11-10:30', 'taken');

  const doses = await listStoredDoses(services, '2027-01-11');
  expect(doses.filter(({log}) => log)).toMatchObject([{medicationId: 'ramipril', time: '08:00'}]);
});

it('omits a snoozed dose whose successor falls due during the snooze', async () => {
  const {notifier, advanceClock, listPending} = await createPhone();
  await advanceClock(parseTime('19:50'));

  await notifier.respondToNotification('intake-2027-01-11-08:00', 'snooze');

  expect(listPending('postponed')).toMatchObject([{body: 'Simvastatin (1 tablet)'}]);
});

it('cancels the reminder when a change puts the next dose before it', async () => {
  const {services, postponeRamipril, listPending} = await createPhone();
  await postponeRamipril('19:00');

  await storeMedication(services, {times: ['08:00', '18:00']});
  await syncReminders(services);

  expect(listPending('postponed')).toEqual([]);
});

it('removes the postponed dose from the displayed notification', async () => {
  const {postponeRamipril, listDisplayed} = await createPhone();

  await postponeRamipril('10:30');

  expect(listDisplayed()).toMatchObject([{body: 'Simvastatin (1 tablet)'}]);
});

it('moves the follow-ups with the dose', async () => {
  const {postponeRamipril, listPending} = await createPhone({hasFollowUpReminders: true});

  await postponeRamipril('10:30');

  expect(
    listPending('followUp')
      .slice(0, 3)
      .map(({date}) => date),
  ).toEqual(['10:45', '11:00', '11:30'].map(time => parseTime(time)));
});

it('reminds of a postponed dose whose reminder is off', async () => {
  const {postponeRamipril, listPending} = await createPhone({hasIntakeReminders: false});

  await postponeRamipril('10:30');

  expect(listPending('postponed')).toHaveLength(1);
});

it('cancels the reminder when the postponement is removed', async () => {
  const {postponeRamipril, listPending} = await createPhone();
  await postponeRamipril('10:30');

  await postponeRamipril(null);

  expect(listPending('postponed')).toEqual([]);
});

it("reads a dose's postponement by its id", async () => {
  const {services, dose, postponeRamipril} = await createPhone();
  await postponeRamipril('10:30');

  const postponements = await readPostponements(services.database, parseTime('08:05'));

  expect(postponements.get(dose.id)).toEqual(parseTime('10:30'));
});

it.each([
  ['08:05', 'tooEarly'],
  ['20:00', 'afterNextDose'],
])('refuses %s as %s', async (time, expectedError) => {
  const {postponeRamipril} = await createPhone();

  await expect(postponeRamipril(time)).rejects.toThrow(expectedError);
});

it('takes a time that has passed today as tomorrow', async () => {
  const {dose, device} = await createPhone();

  expect(getPostponementInstant(dose, '00:30', device.getState())).toEqual(
    new Date('2027-01-12T00:30+01:00'),
  );
});
