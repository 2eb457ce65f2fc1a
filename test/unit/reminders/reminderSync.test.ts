import {getServices} from '../../../src/features/core/services/services';
import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {TEST_REMINDER_SETTING} from '../../../src/features/reminderSetup/reminderSettings';
import {buildIntakeTime, markDose, storeMedication} from '../../support/medicationBuilders';
import {createReminderPhone, storeSetting} from '../../support/reminderPhone';
import {createTestStandIns} from '../../support/testServices';

const SIX_TIMES = ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00'];
const BENS_MEDICATION = {id: 'cetirizin', name: 'Cetirizin', profileId: 'ben'};

const listDates = notifications => notifications.map(({date}) => date.toISOString());

describe('times', () => {
  it('keeps 08:00 across the spring clock change while the app stays closed', async () => {
    const {listPending} = await createReminderPhone({time: '2027-03-26T12:00+01:00'});

    expect(listDates(listPending()).slice(0, 2)).toEqual([
      '2027-03-27T07:00:00.000Z',
      '2027-03-28T06:00:00.000Z',
    ]);
  });

  it('reminds once at 21:00 local time after the phone moves to New York', async () => {
    const {device, services, listPending} = await createReminderPhone({
      medications: [{times: ['21:00']}],
    });

    device.updateState({timeZone: 'America/New_York'});
    await syncReminders(services);

    expect(listDates(listPending('intake-2027-01-11'))).toEqual(['2027-01-12T02:00:00.000Z']);
  });

  it('schedules nothing for an intake time whose reminder is off', async () => {
    const {listPending} = await createReminderPhone({
      medications: [{intakeTimes: [buildIntakeTime('08:00', {reminderOn: false})]}],
    });

    expect(listPending()).toEqual([]);
  });

  it('schedules the next dose of a quarterly medicine although it is beyond 14 days', async () => {
    const {listPending} = await createReminderPhone({
      medications: [{frequency: {kind: 'interval', intervalDays: 90}}],
    });

    expect(listDates(listPending('intake'))).toEqual(['2027-04-01T06:00:00.000Z']);
  });

  it('schedules the following dose of a quarterly medicine when the next is marked ahead', async () => {
    const {services, listPending} = await createReminderPhone({
      medications: [{frequency: {kind: 'interval', intervalDays: 90}}],
    });

    await markDose(services, {date: '2027-04-01'});
    await syncReminders(services);

    expect(listDates(listPending('intake'))).toEqual(['2027-06-30T06:00:00.000Z']);
  });

  it('schedules a requested test reminder', async () => {
    const {services, listPending} = await createReminderPhone({medications: []});

    await storeSetting(services, TEST_REMINDER_SETTING, '2027-01-11T06:00:10.000Z');
    await syncReminders(services);

    expect(listPending()).toMatchObject([{title: 'Test reminder'}]);
  });
});

describe('capacity', () => {
  it('covers 14 days of 12 medicines taken twice daily with 28 notifications', async () => {
    const medications = Array.from({length: 12}, (_, index) => ({
      id: `medication-${index}`,
      times: ['08:00', '20:00'],
    }));

    const {listPending} = await createReminderPhone({medications});

    expect(listPending('intake')).toHaveLength(28);
  });

  it('keeps the earliest reminders and reports their end when six times a day exceed 64', async () => {
    const {services} = await createReminderPhone({medications: [{times: SIX_TIMES}]});

    expect(await syncReminders(services)).toEqual({
      plannedCount: 64,
      coveredUntil: new Date('2027-01-21T12:00+01:00'),
    });
  });

  it('asks the user to open the app in the last notification when more doses follow', async () => {
    const {listPending} = await createReminderPhone({medications: [{times: SIX_TIMES}]});

    expect(listPending().at(-1)).toMatchObject({
      title: 'Please open Apobell',
      date: new Date('2027-01-21T12:01+01:00'),
    });
  });

  it("asks the user to open the app after a quarterly medicine's next dose", async () => {
    const {listPending} = await createReminderPhone({
      medications: [{frequency: {kind: 'interval', intervalDays: 90}}],
    });

    expect(listPending().at(-1).id).toBe('coverageEnd-2027-04-01-08:01');
  });

  it('does not ask the user to open the app after the last dose of a course', async () => {
    const {listPending} = await createReminderPhone({medications: [{endDate: '2027-01-15'}]});

    expect(listPending().at(-1).id).toBe('intake-2027-01-15-08:00');
  });
});

describe('content', () => {
  it('names the person and the time but no medicine by default', async () => {
    const {listPending} = await createReminderPhone();

    expect(listPending()[0]).toMatchObject({
      title: 'Anna: medication at 08:00',
      body: 'One medicine is due.',
      actions: 'snooze',
    });
  });

  it("offers Taken when it names one person's medicines", async () => {
    const {listPending} = await createReminderPhone({showsNames: true});

    expect(listPending()[0]).toMatchObject({
      body: 'Ramipril (1 tablet)',
      actions: 'takenAndSnooze',
    });
  });

  it('names two people in one notification without a Taken action', async () => {
    const {listPending} = await createReminderPhone({
      showsNames: true,
      medications: [{}, BENS_MEDICATION],
    });

    expect(listPending('intake-2027-01-11')).toMatchObject([
      {title: 'Anna, Ben: medication at 08:00', actions: 'snooze'},
    ]);
  });

  it('uses the language of the phone', async () => {
    const {listPending} = await createReminderPhone({languageCode: 'de'});

    expect(listPending()[0].title).toBe('Anna: Einnahme um 08:00 Uhr');
  });
});

describe('changed records', () => {
  const createPhoneWithDoseTakenEarly = async () => {
    const phone = await createReminderPhone({
      time: '2027-01-11T19:30+01:00',
      medications: [{times: ['20:00']}],
    });
    await markDose(phone.services, {time: '20:00'});
    await syncReminders(phone.services);
    return phone;
  };

  it('cancels the notification of a dose marked as taken early', async () => {
    const {listPending} = await createPhoneWithDoseTakenEarly();

    expect(listPending('intake-2027-01-11')).toEqual([]);
  });

  it('restores the notification when the mark is undone', async () => {
    const {services, listPending, advanceClock} = await createPhoneWithDoseTakenEarly();
    await advanceClock('2027-01-11T19:45+01:00');

    await markDose(services, {time: '20:00', state: null});
    await syncReminders(services);

    expect(listPending('intake-2027-01-11-20:00')).toHaveLength(1);
  });

  it('cancels the notifications of an intake time that was moved', async () => {
    const {services, listPending} = await createReminderPhone();

    await storeMedication(services, {times: ['09:30']});
    await syncReminders(services);

    expect(new Set(listPending('intake').map(({id}) => id.slice(-5)))).toEqual(new Set(['09:30']));
  });

  it('removes the pending and displayed notifications of a deleted profile', async () => {
    const {services, advanceClock, listPending, listDisplayedIds} = await createReminderPhone();
    await advanceClock('2027-01-11T08:05+01:00');

    await deleteProfile(services, 'anna');
    await syncReminders(services);

    expect([...listPending(), ...listDisplayedIds()]).toEqual([]);
  });

  it('removes a deleted profile from a shared notification', async () => {
    const {services, listPending} = await createReminderPhone({medications: [{}, BENS_MEDICATION]});

    await deleteProfile(services, 'anna');
    await syncReminders(services);

    expect(listPending()[0].title).toBe('Ben: medication at 08:00');
  });
});

describe('notifier calls', () => {
  it('schedules and cancels nothing when nothing changed', async () => {
    const {services, notifier, advanceClock} = await createReminderPhone();
    await advanceClock('2027-01-11T07:30+01:00');
    const spies = [
      vi.spyOn(notifier, 'scheduleNotification'),
      vi.spyOn(notifier, 'cancelNotifications'),
    ];

    await syncReminders(services);

    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  it('schedules every notification again after a cold start', async () => {
    const {device, listPending} = await createReminderPhone();
    const standIns = await createTestStandIns(device);
    const scheduleNotification = vi.spyOn(standIns.notifier, 'scheduleNotification');

    await syncReminders(await getServices(standIns));

    expect(scheduleNotification).toHaveBeenCalledTimes(listPending().length);
  });

  it('schedules every notification again when exact alarms become allowed', async () => {
    const {device, services, notifier, listPending} = await createReminderPhone({
      areExactAlarmsAllowed: false,
    });
    const scheduleNotification = vi.spyOn(notifier, 'scheduleNotification');

    device.updateState({areExactAlarmsAllowed: true});
    await syncReminders(services);

    expect(scheduleNotification).toHaveBeenCalledTimes(listPending().length);
  });

  it('schedules the remaining notifications and rejects when one is refused', async () => {
    const {services, notifier, listPending} = await createReminderPhone({medications: []});
    await storeMedication(services);
    vi.spyOn(notifier, 'scheduleNotification').mockRejectedValueOnce(new Error('Alarm limit'));

    await expect(syncReminders(services)).rejects.toThrow('intake-2027-01-11-08:00');

    expect(listPending('intake')).toHaveLength(13);
  });
});
