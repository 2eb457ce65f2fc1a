import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {storePacks} from '../../support/cabinetBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

const addPacks = async ({services}, packs) => {
  await storePacks(services, packs);
  await syncReminders(services);
};

/** The time is 11 January 2027, 07:00. */
const createPhone = async (packs, options = {}) => {
  const phone = await createReminderPhone({medications: [], ...options});
  await addPacks(phone, packs);
  return phone;
};

it('counts the packs of a month in one reminder on its first day', async () => {
  const phone = await createPhone(
    ['2027-03-15', '2027-03-31', '2027-04-30', null].map(expiryDate => ({expiryDate})),
  );

  expect(phone.listPending('expiry')[0]).toMatchObject({
    date: new Date('2027-03-01T09:00+01:00'),
    title: '2 packs expire by the end of the month',
  });
});

it.each([false, true])('follows the setting for medicine names: %s', async showsNames => {
  const phone = await createPhone([{expiryDate: '2027-03-31'}], {showsNames});

  expect(JSON.stringify(phone.listPending('expiry')).includes('Dolorin')).toBe(showsNames);
});

it('sends no second reminder for a pack that is added later in the month', async () => {
  const phone = await createPhone([{expiryDate: '2027-02-28'}]);
  await phone.advanceClock('2027-02-02T12:00+01:00');

  await addPacks(phone, [{expiryDate: '2027-02-28'}]);

  expect(phone.listPending('expiry')[0].date).toEqual(new Date('2027-03-01T09:00+01:00'));
});

it('reminds of drops that are opened and expire between two reminders', async () => {
  const phone = await createPhone([{openedDate: '2027-01-02', useWithinCount: 4}]);

  expect(phone.listPending('expiry')[0].date).toEqual(new Date('2027-02-01T09:00+01:00'));
});

it('schedules nothing for packs without a date', async () => {
  expect((await createPhone([{}])).listPending('expiry')).toEqual([]);
});
