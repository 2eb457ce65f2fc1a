import {screen} from '@testing-library/react-native';

import {createEncryption} from '../../../src/native/security/encryption';
import {launchApp} from '../../support/renderApp';
import {createTestServices, createTestStandIns} from '../../support/testServices';
import {TEST_VIEWS} from '../../support/testViews';
import {pressTab} from '../../support/userActions';

const TEXTS_BY_TAB = {
  Pharmacies: 'Map',
  Medicines: 'Look up a medicine',
  'My Health': 'No medicines yet',
  News: 'No articles yet',
  More: 'Appearance',
};

// Jest runs a factory when its module is first used, which is when Metro evaluates it.
const mockLoadLibrary = jest.fn();
jest.mock('victory-native', () => mockLoadLibrary('victory-native'));
jest.mock('@cantoo/pdf-lib', () => mockLoadLibrary('@cantoo/pdf-lib'));
jest.mock('@cantoo/fontkit', () => mockLoadLibrary('@cantoo/fontkit'));
jest.mock('react-native-quick-crypto', () => mockLoadLibrary('react-native-quick-crypto'));

it('starts and opens each tab without loading a chart, PDF or cryptography library', async () => {
  const {device, backend} = await createTestServices({routes: {'/news': []}});
  launchApp({
    ...(await createTestStandIns(device, backend, TEST_VIEWS)),
    encryption: createEncryption(async () => require('react-native-quick-crypto')),
  });

  for (const [tabName, text] of Object.entries(TEXTS_BY_TAB)) {
    await pressTab(tabName);
    await screen.findByText(text);
  }

  expect(mockLoadLibrary).not.toHaveBeenCalled();
});
