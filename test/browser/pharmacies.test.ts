import {afterAll, beforeAll, expect, it} from 'vitest';

import {seedDemoData} from '../../dev/demoData/seedDemoData';
import {addDays} from '../../src/shared/datetime/localDate';
import {toLocalDateTime} from '../../src/shared/datetime/zonedTime';
import {startTestApi} from '../support/testApi';
import {startTestBrowser} from '../support/testBrowser';

let api;
let browser;

beforeAll(async () => {
  api = await startTestApi();
  await seedDemoData(api.databaseUrl, new Date());
  browser = await startTestBrowser(api.url);
});

afterAll(async () => {
  await browser?.stopBrowser();
  await api?.stopApi();
});

it('calls a pharmacy on duty at night for a village postcode, from a fresh install', async () => {
  const {phone, controls, consoleErrors} = await browser.openPreview();
  // The server selects duties by the real clock.
  const tomorrow = addDays(toLocalDateTime(new Date(), 'Europe/Berlin').date, 1);
  await controls.getByLabel('Date and time').fill(`${tomorrow}T02:00`);
  await controls.getByLabel('Location', {exact: true}).uncheck();
  await phone.getByLabel('Name', {exact: true}).fill('Anna');
  await phone.getByRole('button', {name: 'Get started'}).click();

  await phone.getByRole('tab', {name: 'Pharmacies'}).click();
  await phone.getByRole('searchbox', {name: 'Place or postcode'}).fill('17194');
  await phone.getByText('Nearest pharmacy').waitFor();
  await phone.getByText('Demo data', {exact: true}).waitFor();
  await phone.getByRole('tab', {name: 'Map'}).click();
  await phone.getByRole('button', {name: /(Standby duty|On call), until/}).click();
  await phone.getByRole('button', {name: 'Call', exact: true}).click();

  expect(await controls.getByLabel('Last opened link').textContent()).toMatch(/^tel:\+49\d+$/);
  expect(consoleErrors).toEqual([]);
});
