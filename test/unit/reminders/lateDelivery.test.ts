import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {markDose} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

const LOW_STOCK = {
  frequency: {kind: 'asNeeded'},
  times: [],
  stockCount: 8,
  refillThreshold: 8,
  refillReminder: true,
};

describe("Anna's and Ben's 08:00 reminder, whose inexact alarm has not fired at 08:20", () => {
  let phone;
  beforeEach(async () => {
    phone = await createReminderPhone({
      areExactAlarmsAllowed: false,
      medications: [{}, {id: 'cetirizin', profileId: 'ben'}],
    });
    phone.device.updateState({currentTime: new Date('2027-01-11T08:20+01:00')});
  });

  const deliverAndListTitles = async () => {
    await syncReminders(phone.services);
    await phone.advanceClock('2027-01-11T08:40+01:00');
    return phone.device.getState().displayedNotifications.map(({title}) => title);
  };

  it('keeps its alarm while nothing changes', async () => {
    await syncReminders(phone.services);

    expect(phone.listPending('intake-2027-01-11')).toMatchObject([
      {date: new Date('2027-01-11T08:00+01:00')},
    ]);
  });

  it('does not name a dose that was marked meanwhile', async () => {
    await markDose(phone.services);

    expect(await deliverAndListTitles()).toEqual(['Ben: medication at 08:00']);
  });

  it("still reminds Ben after Anna's profile is deleted", async () => {
    await deleteProfile(phone.services, 'anna');

    expect(await deliverAndListTitles()).toEqual(['Ben: medication at 08:00']);
  });
});

describe('travel', () => {
  it('reminds at once of a dose whose time the new zone skips', async () => {
    const {device, services, advanceClock, listDisplayedIds} = await createReminderPhone({
      time: '2027-01-11T07:30Z',
      timeZone: 'Europe/London',
    });

    device.updateState({timeZone: 'Europe/Berlin'});
    await syncReminders(services);
    await advanceClock('2027-01-11T08:31+01:00');

    expect(listDisplayedIds()).toEqual(['intake-2027-01-11-08:00']);
  });

  it.each([
    ['15:01', []],
    ['21:00', ['intake-2027-01-11-21:00']],
  ])(
    'with the app closed from Berlin to New York displays at %s: %j',
    async (time, expectedIds) => {
      const {device, advanceClock, listDisplayedIds} = await createReminderPhone({
        medications: [{times: ['21:00']}],
      });

      device.updateState({timeZone: 'America/New_York'});
      await advanceClock(`2027-01-11T${time}-05:00`);

      expect(listDisplayedIds()).toEqual(expectedIds);
    },
  );
});

describe('a reminder that Android replays after the phone was off until 15:00', () => {
  const listIdsAfterReboot = async medication => {
    const {device, advanceClock, listDisplayedIds} = await createReminderPhone({
      medications: [medication],
    });
    device.updateState({currentTime: new Date('2027-01-11T15:00+01:00')});
    await advanceClock('2027-01-11T15:01+01:00');
    return listDisplayedIds();
  };

  it('is removed when it is for a dose', async () => {
    expect(await listIdsAfterReboot({times: ['08:00']})).toEqual([]);
  });

  it('stays when it is the one refill reminder', async () => {
    expect(await listIdsAfterReboot(LOW_STOCK)).toEqual(['refill-2027-01-11-09:00']);
  });
});

describe('opening the app after a force stop at 07:00', () => {
  const listIdsAfterOpening = async (time, medication = {}) => {
    const phone = await createReminderPhone({medications: [medication]});
    phone.notifier.simulateForceStop();
    await phone.advanceClock(`2027-01-11T${time}:00+01:00`);
    expect(phone.listDisplayedIds()).toEqual([]);

    await phone.openApp();
    await phone.advanceClock(`2027-01-11T${time}:30+01:00`);
    return phone.listDisplayedIds();
  };

  it('delivers the reminder that fell due meanwhile', async () => {
    expect(await listIdsAfterOpening('08:20')).toEqual(['intake-2027-01-11-08:00']);
  });

  it('does not deliver its passed follow-ups as well', async () => {
    expect(await listIdsAfterOpening('08:40', {hasFollowUpReminders: true})).toEqual([
      'intake-2027-01-11-08:00',
    ]);
  });

  it('does not replay a dose that is over three hours overdue', async () => {
    expect(await listIdsAfterOpening('11:01')).toEqual([]);
  });
});
