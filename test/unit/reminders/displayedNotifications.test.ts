import {getServices} from '../../../src/features/core/services/services';
import {LANGUAGE_SETTING} from '../../../src/features/core/settings/appearanceSettings';
import {readSetting} from '../../../src/features/core/settings/settingsRepository';
import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {endMedication} from '../../../src/features/medications/medicationActions';
import {ACTIVE_PROFILE_SETTING} from '../../../src/features/profiles/activeProfileSetting';
import {handleNotificationEvent} from '../../../src/features/reminders/notificationHandler';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {MEDICINE_NAMES_SETTING} from '../../../src/features/reminderSetup/reminderSettings';
import {
  buildIntakeTime,
  listStoredDoses,
  markDose,
  storeMedication,
} from '../../support/medicationBuilders';
import {createReminderPhone, storeSetting} from '../../support/reminderPhone';
import {createTestStandIns} from '../../support/testServices';

const MORNING_ID = 'intake-2027-01-11-08:00';
const METFORMIN = {id: 'metformin', name: 'Metformin'};

const RELEASE_1_NOTIFICATION = {
  id: MORNING_ID,
  date: new Date('2027-01-11T07:00:00.000Z'),
  title: 'Anna: medication at 08:00',
  body: 'Ramipril (1 tablet)',
  actions: 'takenAndSnooze',
  data: {
    kind: 'intake',
    dueAt: '2027-01-11T07:00:00.000Z',
    targets:
      '[{"kind":"intake","profileId":"anna","recordId":"ramipril","date":"2027-01-11","time":"08:00"}]',
  },
};

const createPhoneAfterDelivery = async (options = {}) => {
  const phone = await createReminderPhone({showsNames: true, ...options});
  await phone.advanceClock('2027-01-11T08:05+01:00');
  return phone;
};

const listLoggedDoses = async services =>
  (await listStoredDoses(services, '2027-01-11'))
    .filter(({log}) => log)
    .map(({medicationId, time, amount}) => `${time} ${medicationId} ${amount}`);

const HALF_DOSE = {intakeTimes: [buildIntakeTime('08:00', {amount: 0.5})]};

describe('after the delivery, Metformin is ended and Ramipril is changed to ½', () => {
  let phone;
  beforeEach(async () => {
    phone = await createPhoneAfterDelivery({medications: [{}, METFORMIN]});
    const {services} = phone;
    await services.database.runTransaction(transaction =>
      endMedication(transaction, 'metformin', services.clock),
    );
    await storeMedication(services, HALF_DOSE);
    await syncReminders(services);
  });

  it("rewrites the notification to Ramipril's passed dose, which the change does not alter", () => {
    expect(phone.listDisplayed()).toMatchObject([{id: MORNING_ID, body: 'Ramipril (1 tablet)'}]);
  });

  it('logs on Taken only what the notification shows', async () => {
    await phone.notifier.respondToNotification(MORNING_ID, 'taken');

    expect(await listLoggedDoses(phone.services)).toEqual(['08:00 ramipril 1']);
  });
});

describe.each([
  ['amount', HALF_DOSE],
  ['strength', {name: 'Ramipril 10 mg', ...HALF_DOSE}],
  ['unit', {doseUnit: 'ml'}],
  ['time', {times: ['20:00']}],
])('after the delivery, the %s is changed', (_name, changes) => {
  const RAMIPRIL = {name: 'Ramipril 5 mg', hasFollowUpReminders: true};
  let phone;
  beforeEach(async () => {
    phone = await createPhoneAfterDelivery({medications: [RAMIPRIL]});
    await storeMedication(phone.services, {...RAMIPRIL, ...changes});
    await syncReminders(phone.services);
    await phone.advanceClock('2027-01-11T08:20+01:00');
  });

  it('shows the dose that was due in the reminder and its follow-up', () => {
    expect(phone.listDisplayed().map(({body}) => body)).toEqual([
      'Ramipril 5 mg (1 tablet)',
      'Ramipril 5 mg (1 tablet)',
    ]);
  });

  it('logs that dose on Taken, as the only one of the day', async () => {
    await phone.notifier.respondToNotification(MORNING_ID, 'taken');

    expect(await listStoredDoses(phone.services, '2027-01-11')).toMatchObject([
      {medication: {name: 'Ramipril 5 mg'}, log: {state: 'taken', amount: 1, unit: 'tablet'}},
    ]);
  });
});

it('shows and logs ½ when the change precedes the delivery', async () => {
  const phone = await createReminderPhone({showsNames: true, reportsDeliveries: false});
  await storeMedication(phone.services, HALF_DOSE);
  await syncReminders(phone.services);
  await phone.advanceClock('2027-01-11T08:05+01:00');
  const [{body}] = phone.listDisplayed();

  await phone.notifier.respondToNotification(MORNING_ID, 'taken');

  expect(body).toBe('Ramipril (½ tablet)');
  expect(await listLoggedDoses(phone.services)).toEqual(['08:00 ramipril 0.5']);
});

it('reports instead of logging a dose whose amount is not the one shown', async () => {
  const {services, listPending, listDisplayed} = await createReminderPhone({showsNames: true});
  const [notification] = listPending();
  await storeMedication(services, HALF_DOSE);

  await handleNotificationEvent(services, {type: 'taken', notification});

  expect(await listLoggedDoses(services)).toEqual([]);
  expect(listDisplayed()).toMatchObject([{title: 'A dose was not marked'}]);
});

it('removes a dose that is marked in the app from the notification', async () => {
  const {services, listDisplayed} = await createPhoneAfterDelivery({medications: [{}, METFORMIN]});

  await markDose(services);
  await syncReminders(services);

  expect(listDisplayed()).toMatchObject([{body: 'Metformin (1 tablet)'}]);
});

it('removes the names from the notification when they are turned off', async () => {
  const {services, listDisplayed} = await createPhoneAfterDelivery();

  await storeSetting(services, MEDICINE_NAMES_SETTING, false);
  await syncReminders(services);

  expect(listDisplayed()).toMatchObject([{body: 'One medicine is due.', actions: 'snooze'}]);
});

it('does not display an unchanged notification again', async () => {
  const {services, notifier} = await createPhoneAfterDelivery({medications: [{}, METFORMIN]});
  const displayNotification = vi.spyOn(notifier, 'displayNotification');

  await syncReminders(services);

  expect(displayNotification).not.toHaveBeenCalled();
});

describe('deleting one of two people in a displayed reminder', () => {
  let phone;
  beforeEach(async () => {
    phone = await createPhoneAfterDelivery({medications: [{}, {...METFORMIN, profileId: 'ben'}]});
    await storeSetting(phone.services, ACTIVE_PROFILE_SETTING, 'anna');
    await deleteProfile(phone.services, 'anna');
    await syncReminders(phone.services);
  });

  it('keeps the reminder for the other', () => {
    expect(phone.listDisplayed()).toMatchObject([
      {title: 'Ben: medication at 08:00', body: 'Metformin (1 tablet)'},
    ]);
  });

  it('clears the deleted id from the active profile setting', async () => {
    expect(await readSetting(phone.services.database, ACTIVE_PROFILE_SETTING)).toBeNull();
  });
});

it("reports in the user's language that Taken saved nothing when the database cannot be opened", async () => {
  const {device, services, listDisplayed} = await createPhoneAfterDelivery();
  await storeSetting(services, LANGUAGE_SETTING, 'de');
  await syncReminders(services);
  const [notification] = listDisplayed();
  const standIns = await createTestStandIns(device);
  vi.spyOn(standIns.sqliteDriver, 'openConnection').mockRejectedValue(new Error('unable to open'));

  await expect(
    handleNotificationEvent(getServices(standIns), {type: 'taken', notification}),
  ).rejects.toThrow('unable to open');

  expect(listDisplayed().at(-1).body).toMatch(
    /^Anna: Einnahme um 08:00 Uhr\nEs wurde nichts gespeichert/,
  );
});

describe('on Android 7 to 11', () => {
  const OPTIONS = {
    canIdentifyResponses: false,
    medications: [{times: ['08:00', '12:00'], hasFollowUpReminders: true}],
  };

  it('offers no actions', async () => {
    const {listPending} = await createPhoneAfterDelivery(OPTIONS);

    expect(new Set(listPending().map(({actions}) => actions))).toEqual(new Set(['none']));
  });

  it('reports instead of logging when Taken at 08:00 carries the payload of 12:00', async () => {
    const {services, notifier, advanceClock, listDisplayed} =
      await createPhoneAfterDelivery(OPTIONS);
    await advanceClock('2027-01-11T12:05+01:00');

    await notifier.respondToNotification(MORNING_ID, 'taken');

    expect(await listLoggedDoses(services)).toEqual([]);
    expect(listDisplayed().at(-1).title).toBe('Your answer was not saved');
  });
});

describe('a notification of release 1.0.0', () => {
  it.each([
    [1, ['08:00 ramipril 1']],
    [0.5, []],
  ])('that shows 1 tablet logs on Taken for a dose of %d: %j', async (amount, expectedDoses) => {
    const {services} = await createPhoneAfterDelivery({
      medications: [{intakeTimes: [buildIntakeTime('08:00', {amount})]}],
    });

    await handleNotificationEvent(services, {type: 'taken', notification: RELEASE_1_NOTIFICATION});

    expect(await listLoggedDoses(services)).toEqual(expectedDoses);
  });

  it('is replaced while pending', async () => {
    const {device, openApp, listPending} = await createReminderPhone({showsNames: true});
    const expectedRequests = listPending();
    device.updateState({pendingNotifications: [RELEASE_1_NOTIFICATION]});

    await openApp();

    expect(listPending()).toEqual(expectedRequests);
  });

  it('stays displayed and loses its actions on Android 7 to 11', async () => {
    const {device, openApp, listDisplayed} = await createPhoneAfterDelivery({
      canIdentifyResponses: false,
    });
    device.updateState({displayedNotifications: [RELEASE_1_NOTIFICATION]});

    await openApp();

    expect(listDisplayed()).toMatchObject([{body: 'Ramipril (1 tablet)', actions: 'none'}]);
  });
});

describe.each([
  {targets: '[{'},
  {targets: '[{"recordId":"ramipril"}]'},
  {kind: 'unknown'},
  {dueAt: 'soon'},
])('a notification with the invalid payload %j', invalidData => {
  const notification = {
    ...RELEASE_1_NOTIFICATION,
    data: {...RELEASE_1_NOTIFICATION.data, ...invalidData},
  };

  it('logs nothing on Taken, and says so', async () => {
    const {services, listDisplayed} = await createPhoneAfterDelivery();

    await handleNotificationEvent(services, {type: 'taken', notification});

    expect(await listLoggedDoses(services)).toEqual([]);
    expect(listDisplayed().at(-1).title).toBe('Your answer was not saved');
  });

  it('is removed by a synchronisation', async () => {
    const {device, services, listDisplayed} = await createPhoneAfterDelivery();
    device.updateState({displayedNotifications: [notification]});

    await syncReminders(services);

    expect(listDisplayed()).toEqual([]);
  });
});
