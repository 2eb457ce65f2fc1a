import {readSetting} from '../../../src/features/core/settings/settingsRepository';
import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {DELIVERY_LOG_SETTING} from '../../../src/features/reminders/deliveryLog';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {createFileContent, restoreFile, stubKeyDerivation} from '../../support/backupPhones';
import {storeMedication} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';
import {storeVaccinations} from '../../support/vaccinationBuilders';

const KIND_SETUPS = {
  refill: services =>
    storeMedication(services, {
      id: 'ibuprofen',
      frequency: {kind: 'asNeeded'},
      stockCount: 8,
      refillThreshold: 8,
      refillReminder: true,
    }),
  vaccination: services => storeVaccinations(services, [{dueDate: '2027-01-11'}]),
};

describe.each(Object.keys(KIND_SETUPS))('a %s reminder for 11 January', kind => {
  const createPhone = async (options = {}) => {
    const phone = await createReminderPhone({medications: [], ...options});
    await KIND_SETUPS[kind](phone.services);
    await syncReminders(phone.services);
    return phone;
  };

  describe.each([true, false])('when reportsDeliveries is %s', reportsDeliveries => {
    it('comes at the next 09:00 after notifications are allowed', async () => {
      const phone = await createPhone({reportsDeliveries, notificationPermission: 'denied'});
      await phone.advanceClock('2027-01-13T11:00+01:00');

      phone.device.updateState({notificationPermission: 'granted'});
      await phone.openApp();
      await phone.advanceClock('2027-01-16T12:00+01:00');

      expect(phone.listDisplayedIds()).toEqual([`${kind}-2027-01-14-09:00`]);
    });

    it('is scheduled again when the permission was revoked while the app was closed', async () => {
      const phone = await createPhone({reportsDeliveries});
      phone.device.updateState({notificationPermission: 'denied'});
      await phone.advanceClock('2027-01-11T11:00+01:00');

      await phone.openApp();

      expect(phone.listPending()).toMatchObject([{id: `${kind}-2027-01-12-09:00`}]);
    });

    it('does not come again after the user has dismissed it', async () => {
      const phone = await createPhone({reportsDeliveries});
      await phone.advanceClock('2027-01-11T11:00+01:00');
      await phone.notifier.dismissNotifications(phone.listDisplayedIds());

      await phone.openApp();

      expect(phone.listPending()).toEqual([]);
    });
  });

  it('comes at once when the app is opened days after a force stop', async () => {
    const phone = await createPhone();
    phone.notifier.simulateForceStop();
    await phone.advanceClock('2027-01-14T15:00+01:00');

    await phone.openApp();
    await phone.advanceClock('2027-01-14T15:01+01:00');

    expect(phone.listDisplayedIds()).toEqual([`${kind}-2027-01-11-09:00`]);
  });

  it('does not come again after an earlier backup is restored', async () => {
    const phone = await createPhone();
    stubKeyDerivation(phone.services);
    const backupContent = await createFileContent(phone);
    await phone.advanceClock('2027-01-11T11:00+01:00');

    await restoreFile(phone, backupContent);
    await syncReminders(phone.services);

    expect(phone.listPending()).toEqual([]);
  });

  it('comes at once when travel skips its time', async () => {
    const phone = await createPhone();

    phone.device.updateState({timeZone: 'Asia/Kolkata'});
    await syncReminders(phone.services);
    await phone.advanceClock('2027-01-11T07:01+01:00');

    expect(phone.listDisplayedIds()).toEqual([`${kind}-2027-01-11-09:00`]);
  });

  it('is not displaced by the synchronisation that a dose at 09:00 starts', async () => {
    const phone = await createPhone({medications: [{times: ['09:00']}]});

    await phone.advanceClock('2027-01-11T09:01+01:00');

    expect(phone.listDisplayedIds()).toContain(`${kind}-2027-01-11-09:00`);
  });

  it('leaves the delivery log with its profile', async () => {
    const {services, advanceClock} = await createPhone();
    await advanceClock('2027-01-11T11:00+01:00');

    await deleteProfile(services, 'anna');
    await syncReminders(services);

    expect(await readSetting(services.database, DELIVERY_LOG_SETTING)).toEqual([]);
  });
});

it('schedules no vaccination reminder that is set at 11:00 for today, as its form says', async () => {
  const {services, listPending} = await createReminderPhone({
    time: '2027-01-11T11:00+01:00',
    medications: [],
  });

  await KIND_SETUPS.vaccination(services);
  await syncReminders(services);

  expect(listPending()).toEqual([]);
});
