import {pauseMedication} from '../../../src/features/medications/medicationActions';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {listStoredDoses, markDose, storeMedication} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

const createPhone = (medication = {}, options = {}) =>
  createReminderPhone({
    showsNames: true,
    medications: [{hasFollowUpReminders: true, ...medication}],
    ...options,
  });

const listTimes = notifications => notifications.map(({id}) => id.slice(-5));

it('schedules no follow-up by default', async () => {
  const {listPending} = await createReminderPhone();

  expect(listPending('followUp')).toEqual([]);
});

it('reminds again after 15, 30 and 60 minutes although deliveries run no code', async () => {
  const {advanceClock, listDisplayed} = await createPhone({}, {reportsDeliveries: false});

  await advanceClock('2027-01-11T12:00+01:00');

  expect(listTimes(listDisplayed())).toEqual(['08:00', '08:15', '08:30', '09:00']);
});

it('words a follow-up as a question about the original time', async () => {
  const {listPending} = await createPhone();

  expect(listPending('followUp')[0]).toMatchObject({
    title: 'Anna: was the dose from 08:00 taken?',
    body: 'Ramipril (1 tablet)',
  });
});

it('names only the medicines that have follow-ups', async () => {
  const {services, listPending} = await createPhone();

  await storeMedication(services, {id: 'metformin', name: 'Metformin'});
  await syncReminders(services);

  expect(listPending('followUp')[0].body).toBe('Ramipril (1 tablet)');
});

it.each(['taken', 'skipped'])('removes the follow-ups of a dose marked as %s', async state => {
  const {services, advanceClock, listPending, listDisplayed} = await createPhone();
  await advanceClock('2027-01-11T08:20+01:00');

  await markDose(services, {state});
  await syncReminders(services);

  expect([...listDisplayed(), ...listPending('followUp-2027-01-11')]).toEqual([]);
});

describe('when a daily medicine is changed on Monday at 08:05', () => {
  const listMondayNotifications = async frequency => {
    const {services, advanceClock, listPending, listDisplayed} = await createPhone();
    await advanceClock('2027-01-11T08:05+01:00');
    await storeMedication(services, {hasFollowUpReminders: true, frequency});
    await syncReminders(services);
    return [...listDisplayed(), ...listPending('followUp-2027-01-11')];
  };

  it.each([
    ['no schedule', null],
    ['as needed', {kind: 'asNeeded'}],
    ['Thursdays', {kind: 'weekdays', weekdays: [4]}],
  ])('to %s, the passed dose is no longer reminded', async (_name, frequency) => {
    expect(await listMondayNotifications(frequency)).toEqual([]);
  });

  it("to Mondays, the passed dose is still reminded as this week's", async () => {
    const notifications = await listMondayNotifications({kind: 'weekdays', weekdays: [1]});

    expect(listTimes(notifications)).toEqual(['08:00', '08:15', '08:30', '09:00']);
  });
});

it('does not remind of a paused medicine when travel sets the clock back before the pause', async () => {
  const {device, services, advanceClock, listPending} = await createPhone();
  await advanceClock('2027-01-11T09:05+01:00');
  await services.database.runTransaction(transaction =>
    pauseMedication(transaction, 'ramipril', services.clock),
  );

  device.updateState({timeZone: 'Europe/London'});
  await syncReminders(services);

  expect(listPending()).toEqual([]);
});

it('names the day of the dose in a follow-up after midnight', async () => {
  const {listPending} = await createPhone({times: ['23:30']});

  expect(listPending('followUp-2027-01-12-00:30')).toMatchObject([
    {title: 'Anna: was the dose from yesterday, 23:30 taken?'},
  ]);
});

it("logs a course's last dose from a follow-up after midnight", async () => {
  const {services, notifier, advanceClock} = await createPhone({
    times: ['23:30'],
    endDate: '2027-01-11',
  });
  await advanceClock('2027-01-12T00:35+01:00');

  await notifier.respondToNotification('followUp-2027-01-12-00:30', 'taken');

  expect(await listStoredDoses(services, '2027-01-11')).toMatchObject([{log: {state: 'taken'}}]);
});

it('uses 16 of 64 slots, for the earliest follow-ups', async () => {
  const {listPending} = await createPhone();

  expect(listPending('followUp')).toHaveLength(16);
  expect(listPending('followUp').at(-1).id).toBe('followUp-2027-01-16-08:15');
});

it('keeps apart two follow-ups at 02:00 on the night of the autumn clock change', async () => {
  const {listPending} = await createPhone(
    {times: ['01:30', '02:00']},
    {time: '2027-10-31T00:00+02:00'},
  );

  expect(listPending('followUp-2027-10-31-02:00').map(({date}) => date)).toEqual([
    new Date('2027-10-31T02:00+02:00'),
    new Date('2027-10-31T02:00+01:00'),
  ]);
});
