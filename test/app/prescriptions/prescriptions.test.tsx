import {screen, waitFor} from '@testing-library/react-native';

import {setPractice} from '../../../src/features/prescriptions/practiceRepository';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {storeMedication} from '../../support/medicationBuilders';
import {PRACTICE} from '../../support/practiceBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressControl, pressTab, typeText} from '../../support/userActions';

const SHORTAGE = {
  productId: '17000027',
  startDate: '2027-01-01',
  expectedEndDate: '2027-03-31',
  reason: null,
};

const MEDICATIONS = [
  {
    id: 'ramipril',
    productId: '17000027',
    formCategory: 'tablet',
    stockCount: 5,
    notes: 'Dizziness',
  },
  {id: 'iron', name: 'Iron & zinc', profileId: 'ben', stockCount: 20},
  {id: 'metformin', name: 'Metformin', stockCount: 100},
];

const REQUEST_TEXT = `Hello,

I would like repeat prescriptions for the following medicines.

For Anna, born 17 Mar 1952:
- Ramipril (PZN 17000027)

For Ben:
- Iron & zinc

Thank you.`;

const openPrescriptions = async (routes = {'/shortages': [SHORTAGE]}) => {
  const app = await renderApp({
    profiles: [{...ANNA, birthDate: '1952-03-17'}, BEN],
    routes,
    seedRecords: async services => {
      for (const medication of MEDICATIONS) {
        await storeMedication(services, medication);
        await services.database.runTransaction(transaction =>
          setPractice(transaction, medication.id, PRACTICE),
        );
      }
    },
  });
  await pressTab('My Health');
  await pressButton(/^Repeat prescriptions, 2 medicines to order/);
  return app;
};

it('notes a shortage beside its medicine', async () => {
  await openPrescriptions();

  expect(
    await screen.findByRole('button', {
      name: /^Ramipril, Anna.*Supply shortage until about 31 Mar/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/Supply shortage/)).toHaveLength(1);
  expect(findAccessibilityViolations()).toEqual([]);
});

it('sends the server nothing about the medicines', async () => {
  const {backend} = await openPrescriptions();
  await screen.findByText(/Supply shortage/);

  expect(JSON.stringify(backend.requests)).not.toMatch(/17000027|Ramipril|Lindner|\/products/);
});

it('says that shortages are unknown when their list cannot be loaded', async () => {
  await openPrescriptions({});

  expect(await screen.findByText('Supply shortages could not be loaded.')).toBeOnTheScreen();
});

it('hands one request for the due medicines to the share sheet and to the mail app', async () => {
  const {device} = await openPrescriptions();
  await pressButton('Request, Dr. Lindner');

  await pressButton('Share');
  await pressButton('E-mail');

  const {sharedFiles, openedUrls} = device.getState();
  expect(Buffer.from(sharedFiles[0].content).toString()).toBe(REQUEST_TEXT);
  const url = new URL(openedUrls[0]);
  expect(url.pathname).toBe(PRACTICE.email);
  expect(url.searchParams.get('body')).toBe(REQUEST_TEXT.replaceAll('\n', '\r\n'));
});

it('marks the chosen medicines as ordered', async () => {
  await openPrescriptions();
  await pressButton('Request, Dr. Lindner');
  await pressButton('Choose medicines');
  await pressControl('switch', /^Metformin/);
  await pressControl('switch', /^Ramipril/);
  await pressButton('Show request');

  await pressButton('Mark as ordered');

  expect(
    await screen.findByLabelText(/^Metformin, Anna.*Ordered on 11 Jan/, {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Ramipril.*Ordered/, {includeHiddenElements: true})).toBeNull();
});

it('removes a medicine from the list when its pack is received', async () => {
  await openPrescriptions();
  await pressButton(/^Ramipril, Anna/);
  await pressButton(/^Mark as received/);
  await typeText('Amount bought (tablets)', '100');

  await pressButton('Add to stock');

  await screen.findByRole('button', {name: /^Iron & zinc, Ben/});
  await waitFor(() => expect(screen.queryAllByLabelText(/^Ramipril, Anna/)).toHaveLength(0));
});

it('calls a newly entered practice', async () => {
  const {device} = await openPrescriptions();
  await pressButton(/^Ramipril, Anna/);
  await pressButton('Choose or edit the practice');
  await pressControl('radio', 'New practice');
  await typeText('Name of the practice', 'Dr. Aydın');
  await typeText('Phone (optional)', '030 / 23125-202');
  await pressButton('Save');

  await pressButton('Call Dr. Aydın');

  expect(device.getState().openedUrls).toEqual(['tel:+493023125202']);
});
