import {saveMedicationDraft} from '../../../src/features/medications/form/medicationEditing';
import {getMedication} from '../../../src/features/medications/medicationRepository';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {readZonedTime} from '../../../src/shared/datetime/zonedTime';
import {
  buildDailyPhase,
  buildMedication,
  listStoredDoses,
  storeMedication,
} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

export const AS_NEEDED = {frequency: {kind: 'asNeeded'}, times: []};

/** Stores one medication on 1 January 2027, then sets the clock to 11 January, 10:00. */
export const createMedicationFixture = async (overrides = {}) => {
  const app = await createTestServices({profiles: [ANNA, BEN]});
  const {database, clock} = app.services;
  const setTime = text => app.device.updateState({currentTime: new Date(`${text}:00+01:00`)});
  setTime('2027-01-01T00:00');
  await storeMedication(app.services, overrides);
  setTime('2027-01-11T10:00');

  const listDoses = (startDate, endDate) => listStoredDoses(app.services, startDate, endDate);
  const readMedication = () => getMedication(database, 'ramipril', readZonedTime(clock));
  return {
    ...app,
    setTime,
    listDoses,
    /** Runs `action(transaction, ...parameters, clock)` in a transaction. */
    runAction: (action, ...parameters) =>
      database.runTransaction(transaction => action(transaction, ...parameters, clock)),
    readMedication,
    readStock: async () => (await readMedication()).stockCount,
    describeDay: async date =>
      (await listDoses(date)).map(
        ({time, amount, log}) => `${time} ${amount} ${log?.state ?? 'unmarked'}`,
      ),
  };
};

export const saveDraft = (services, overrides, answers = undefined) =>
  saveMedicationDraft(services, {draft: buildMedication(overrides), answers});

export const buildDaily = amountsByTime => ({phases: [buildDailyPhase(amountsByTime)]});

export const buildWeekly = weekday => ({frequency: {kind: 'weekdays', weekdays: [weekday]}});

export const listDoseDates = doses => doses.map(({date}) => date);

export const listReminderTimes = async ({services, device}) => {
  await syncReminders(services);
  return device.getState().pendingNotifications.map(({date}) => date);
};
