import {screen} from '@testing-library/react-native';

import {buildProduct, createProductRoutes} from './productBuilders';
import {renderApp} from './renderApp';
import {pressButton, pressTab, typeText} from './userActions';
import {getVaccine, storeVaccinations, VACCINE_ROUTES} from './vaccinationBuilders';

const ROUTES = {
  ...VACCINE_ROUTES,
  ...createProductRoutes([buildProduct({id: '17000027', name: 'Ibuprofen 400'})]),
  '/vaccines/by-barcode/02042959': [getVaccine('repevax')],
};
export const OVERDUE_DOSE = {
  vaccineCode: 'avaxim',
  date: '2026-02-02',
  doseNumber: 1,
  dueDate: '2026-08-03',
};

const navigateToVaccinations = async () => {
  await pressTab('My Health');
  await pressButton(/^Vaccinations/);
};

export const openVaccinations = async (entries = [], options = {}) => {
  const app = await renderApp({
    routes: ROUTES,
    seedRecords: services => storeVaccinations(services, entries),
    ...options,
  });
  await navigateToVaccinations();
  return {...app, database: app.services.database};
};

export const startRecord = async method => {
  await pressButton('Add vaccination');
  await pressButton(method);
};

export const pickVaccine = async name => {
  await typeText('Vaccine or disease', name);
  await pressButton(new RegExp(`^${name}, `));
};

export const saveRecord = async () => {
  await pressButton('Save');
  await screen.findByText('Vaccination saved');
};
