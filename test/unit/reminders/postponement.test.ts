import {
  getPostponementInstant,
  postponeDose,
  readPostponements,
} from '../../../src/features/medications/intakes/postponements';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {listStoredDoses} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

const parseTime = time => new Date(`2027-01-11T${time}+01:00`);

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
  const postponeRamipril = async time => {
    await services.database.runTransaction(transaction =>
      postponeDose(transaction, dose, time && parseTime(time), device.getState()),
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
    title: 'Anna: medication at 08:00',
    body: 'Ramipril (1 tablet)',
  });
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
  ).toEqual(['10:45', '11:00', '11:30'].map(parseTime));
});

it('reminds of a postponed dose whose reminder is off', async () => {
  const {postponeRamipril, listPending} = await createPhone({hasIntakeReminders: false});

  await postponeRamipril('10:30');

  expect(listPending('intake-2027-01-11-10:30')).toHaveLength(1);
});

it('cancels the reminder when the postponement is removed', async () => {
  const {postponeRamipril, listPending} = await createPhone();
  await postponeRamipril('10:30');

  await postponeRamipril(null);

  expect(listPending('intake-2027-01-11-10:30')).toEqual([]);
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
