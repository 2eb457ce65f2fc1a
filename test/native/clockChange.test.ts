import {readFileSync} from 'node:fs';

import {AppRegistry} from 'react-native';

import {syncReminders} from '../../src/features/reminders/reminderSync';
import {createNativeDependencies} from '../../src/native/nativeDependencies';
import {storeMedication} from '../support/medicationBuilders';
import {createTestServices, createTestStandIns} from '../support/testServices';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('../../src/app/App', () => ({}));
jest.mock('../../src/native/nativeDependencies', () => ({createNativeDependencies: jest.fn()}));

const RECEIVER_PATH = 'android/app/src/main/java/de/apobell/app/ClockChangeReceiver.kt';

it("moves a reminder to the new zone when Android's receiver starts its task", async () => {
  const {device, services} = await createTestServices();
  await storeMedication(services, {times: ['21:00']});
  await syncReminders(services);
  device.updateState({timeZone: 'America/New_York'});
  createNativeDependencies.mockReturnValue(await createTestStandIns(device));
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const [, taskKey] = /TASK_KEY = "(\w+)"/.exec(readFileSync(RECEIVER_PATH, 'utf8'));

  require('../../index');
  const [, getTask] = registerTask.mock.calls.find(([key]) => key === taskKey);
  await getTask()();

  expect(device.getState().pendingNotifications[0].date).toEqual(
    new Date('2027-01-11T21:00-05:00'),
  );
});
