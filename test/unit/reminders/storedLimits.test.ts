import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {buildRegimen, markDose, storeMedication} from '../../support/medicationBuilders';
import {createTestServices} from '../../support/testServices';

it('plans the one dose of a medication that starts on 9999-12-31', async () => {
  const {services} = await createTestServices();
  await storeMedication(services, {startDate: '9999-12-31'});

  expect(await syncReminders(services)).toMatchObject({plannedCount: 1});
});

it('plans nothing when the dose of 9999-12-31 is marked', async () => {
  const {services} = await createTestServices();
  await storeMedication(services, {startDate: '9999-12-31'});
  await markDose(services, {date: '9999-12-31'});

  expect(await syncReminders(services)).toMatchObject({plannedCount: 0});
});

it('rejects a stored interval of 0 days', async () => {
  const {services} = await createTestServices();
  await storeMedication(services);
  await services.database.runTransaction(transaction =>
    transaction.executeStatement('UPDATE regimen_versions SET regimen_json = ?', [
      JSON.stringify(buildRegimen({frequency: {kind: 'interval', intervalDays: 0}})),
    ]),
  );

  await expect(syncReminders(services)).rejects.toThrow('intervalDays');
});
