import {screen, waitFor} from '@testing-library/react-native';

import {writeSetting} from '../../../src/features/core/settings/settingsRepository';
import {MEDICINE_NAMES_SETTING} from '../../../src/features/reminderSetup/reminderSettings';
import {storeMedication} from '../../support/medicationBuilders';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressTab} from '../../support/userActions';

export const openMedicationList = async ({
  medications = [],
  settings = [[MEDICINE_NAMES_SETTING, false]],
  ...options
} = {}) => {
  const app = await renderApp({
    ...options,
    seedRecords: async services => {
      for (const [setting, value] of settings) {
        await services.database.runTransaction(transaction =>
          writeSetting(transaction, setting, value),
        );
      }
      for (const overrides of medications) {
        await storeMedication(services, overrides);
      }
    },
  });
  await pressTab('My Health');
  await pressButton(/^Medication/);
  return app;
};

export const openRegimenScreen = () => pressButton(/^Schedule, /);

export const waitUntilFormCloses = () =>
  waitFor(() => expect(screen.queryAllByLabelText('Save').length).toBe(0));

export const openMedicationDetail = async (overrides = {}, options = {}) => {
  const app = await openMedicationList({...options, medications: [overrides]});
  await pressButton(/^Ramipril/);
  await screen.findByRole('heading', {name: 'History'});
  return app;
};
