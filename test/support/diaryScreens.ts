import {screen} from '@testing-library/react-native';

import {seedDiaryEntries} from './diaryBuilders';
import {renderApp} from './renderApp';
import {pressButton, pressTab, typeText} from './userActions';

export const openDiaries = async (entries = [], options = {}) => {
  const app = await renderApp({
    seedRecords: services => seedDiaryEntries(services, entries),
    ...options,
  });
  await pressTab('My Health');
  await pressButton(/^Diaries/);
  await screen.findByLabelText('Add entry: Weight');
  return app;
};

export const openChart = async (name, entries, options) => {
  const app = await openDiaries(entries, options);
  await pressButton(new RegExp(`^${name},`));
  await screen.findByLabelText('Daily reminder');
  return app;
};

export const saveBloodPressure = async (systolic, diastolic) => {
  await typeText('Systolic (mmHg)', systolic);
  await typeText('Diastolic (mmHg)', diastolic);
  await pressButton('Save');
};
