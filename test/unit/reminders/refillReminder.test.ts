import {readFileSync} from 'node:fs';

import {
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {countStock, restockMedication} from '../../../src/features/medications/stock/stock';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {addDays} from '../../../src/shared/datetime/localDate';
import RECORDS from '../../fixtures/release1/records.json';
import {buildDailyPhase, listStoredMedications, markDose} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

/** 40 tablets at two a day, entered on 11 January: they run out on 31 January. */
const createPhone = async (overrides = {}, phoneOptions = {}) => {
  const medication = {times: ['08:00', '20:00'], hasIntakeReminders: false, stockCount: 40};
  const phone = await createReminderPhone({
    medications: [{...medication, ...overrides}],
    ...phoneOptions,
  });
  const {services} = phone;
  return {
    ...phone,
    runAction: async (action, ...parameters) => {
      await services.database.runTransaction(transaction =>
        action(transaction, 'ramipril', ...parameters, services.clock),
      );
      await syncReminders(services);
    },
    listRefillIds: async () => {
      await syncReminders(services);
      return phone.listPending('refill').map(({id}) => id);
    },
  };
};

it.each([
  ['default settings', {}, '2027-01-21'],
  ['3 lead days', {refillLeadDays: 3}, '2027-01-28'],
  ['a threshold of 10 tablets', {refillThreshold: 10}, '2027-01-26'],
  ['a threshold of 0 tablets', {refillThreshold: 0}, '2027-01-30'],
])('schedules the reminder ahead for %s', async (_name, overrides, date) => {
  const {listRefillIds} = await createPhone(overrides);

  expect(await listRefillIds()).toEqual([`refill-${date}-09:00`]);
});

it.each([
  ['the reminder is off', {refillReminder: false}],
  ['the stock is not tracked', {stockCount: null}],
  ['10 tablets cover the last 4 days', {stockCount: 10, refillThreshold: 9, endDate: '2027-01-14'}],
])('schedules no reminder when %s', async (_name, overrides) => {
  const {listRefillIds} = await createPhone(overrides);

  expect(await listRefillIds()).toEqual([]);
});

it('turns the reminder on with the first stock', async () => {
  const {runAction, listRefillIds} = await createPhone({stockCount: null, refillReminder: false});

  await runAction(restockMedication, 40);

  expect(await listRefillIds()).toEqual(['refill-2027-01-21-09:00']);
});

describe('a stock of 10 with a threshold of 8', () => {
  const STOCK = {stockCount: 10, refillThreshold: 8};
  const EVENING = {time: '2027-01-11T21:00+01:00'};

  it('is reminded of at the next 09:00 after two doses are taken', async () => {
    const {services, listRefillIds} = await createPhone(STOCK, EVENING);

    await markDose(services, {time: '08:00'});
    await markDose(services, {time: '20:00'});

    expect(await listStoredMedications(services)).toMatchObject([{stockCount: 8}]);
    expect(await listRefillIds()).toEqual(['refill-2027-01-12-09:00']);
  });

  it('is reminded of at the next 09:00 after ten doses of 0.2', async () => {
    const phases = [buildDailyPhase({'20:00': 0.2})];
    const {services, listRefillIds} = await createPhone({...STOCK, phases}, EVENING);

    for (let index = 0; index < 10; index++) {
      await markDose(services, {date: addDays('2027-01-01', index), time: '20:00'});
    }

    expect(await listStoredMedications(services)).toMatchObject([{stockCount: 8}]);
    expect(await listRefillIds()).toEqual(['refill-2027-01-12-09:00']);
  });
});

describe('a delivered reminder', () => {
  const createRemindedPhone = async () => {
    const phone = await createPhone();
    await phone.advanceClock('2027-01-25T07:00+01:00');
    return phone;
  };

  it('stays displayed while the stock is low', async () => {
    const {services, listDisplayedIds} = await createRemindedPhone();

    await markDose(services, {date: '2027-01-25'});

    expect(listDisplayedIds()).toEqual(['refill-2027-01-21-09:00']);
  });

  it('is not repeated while the stock is low', async () => {
    const {services, listRefillIds} = await createRemindedPhone();

    await markDose(services, {date: '2027-01-25'});

    expect(await listRefillIds()).toEqual([]);
  });

  it('is not repeated after a pause', async () => {
    const {runAction, advanceClock, listRefillIds} = await createRemindedPhone();
    await runAction(pauseMedication);
    await advanceClock('2027-02-25T07:00+01:00');

    await runAction(resumeMedication);

    expect(await listRefillIds()).toEqual([]);
  });

  it('is not repeated after a count that is still low', async () => {
    const {runAction, listRefillIds} = await createRemindedPhone();

    await runAction(countStock, 14);

    expect(await listRefillIds()).toEqual([]);
  });

  it.each([
    ['a restock of 28', restockMedication, 28],
    ['a count of 40', countStock, 40],
  ])('is replaced by the next one after %s', async (_name, action, amount) => {
    const {runAction, listRefillIds, listDisplayedIds} = await createRemindedPhone();

    await runAction(action, amount);

    expect(await listRefillIds()).toEqual(['refill-2027-02-04-09:00']);
    expect(listDisplayedIds()).toEqual([]);
  });

  it('is followed by another after a new pack is counted during a pause', async () => {
    const {runAction, listRefillIds} = await createRemindedPhone();
    await runAction(pauseMedication);

    await runAction(countStock, 40);
    await runAction(resumeMedication);

    expect(await listRefillIds()).toEqual(['refill-2027-02-04-09:00']);
  });

  it('is followed by another after the count of a new pack that is low from the start', async () => {
    const {runAction, advanceClock, listRefillIds} = await createRemindedPhone();
    await advanceClock('2027-01-31T10:00+01:00');

    await runAction(countStock, 14);

    expect(await listRefillIds()).toEqual(['refill-2027-02-01-09:00']);
  });

  it('is not repeated after the update from release 1.0.0', async () => {
    const content = new Uint8Array(readFileSync('test/fixtures/release1/personal.db'));
    const files = {'/databases/personal.db': content};

    const {listRefillIds} = await createPhone(
      {},
      {medications: [], files, time: RECORDS.currentTime},
    );

    expect(await listRefillIds()).toEqual([]);
  });
});

it('keeps a reminder whose inexact alarm is still pending at 09:20', async () => {
  const {device, listRefillIds} = await createPhone();

  device.updateState({currentTime: new Date('2027-01-21T09:20+01:00')});

  expect(await listRefillIds()).toEqual(['refill-2027-01-21-09:00']);
});
