import {deletePacks} from '../../../src/features/cabinet/cabinetRepository';
import {createScanSession} from '../../../src/features/cabinet/scanSession';
import {readPhoneState} from '../../support/backupPhones';
import {buildDataMatrix, listStoredPacks} from '../../support/cabinetBuilders';
import {storeMedication} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

const CODE_39 = '-17000010';
const FIRST_PACK = buildDataMatrix({serial: 'SN7Q4K2M9X'});
const SECOND_PACK = buildDataMatrix({serial: 'SN7Q4K2M9Y'});
const EAN_13 = '7680555000019';
const PACK_WITH_EAN = `010${EAN_13}1728030071017000010`;

let services;
let session;

beforeEach(async () => {
  ({services} = await createTestServices({profiles: [ANNA, BEN]}));
  session = createScanSession(services);
});

/** Starts all scans at once, as the camera does not wait for the database. */
const scanTexts = (...texts) => Promise.all(texts.map(text => session.addScan({text})));

it('stores the PZN, batch and expiry date of a DataMatrix', async () => {
  await scanTexts(FIRST_PACK);

  expect(await listStoredPacks(services)).toMatchObject([
    {productCode: '17000010', batch: 'L42', expiryDate: '2028-03-31'},
  ]);
});

it('stores no serial number', async () => {
  await scanTexts(FIRST_PACK);

  expect(JSON.stringify(await readPhoneState({services}))).not.toContain('SN7Q4K2M9X');
});

it.each([
  ['one pack that returns into view', [FIRST_PACK, FIRST_PACK], 1],
  ['two packs that differ only by serial number', [FIRST_PACK, SECOND_PACK, FIRST_PACK], 2],
  ['the plain barcode before the DataMatrix', [CODE_39, FIRST_PACK, CODE_39], 1],
  ['the plain barcode after the DataMatrix', [FIRST_PACK, CODE_39], 1],
  ['an EAN-13 around a DataMatrix that adds the PZN', [EAN_13, PACK_WITH_EAN, EAN_13], 1],
  ['both codes of two packs', [CODE_39, FIRST_PACK, CODE_39, SECOND_PACK], 2],
])('counts %s', async (_name, texts, expectedCount) => {
  await scanTexts(...texts);

  const expiryDates = (await listStoredPacks(services)).map(pack => pack.expiryDate);
  expect(expiryDates).toEqual(Array(expectedCount).fill('2028-03-31'));
});

it.each([CODE_39, buildDataMatrix({serial: null})])(
  'reports the repeated code %j as ambiguous, since it has no serial number',
  async text => {
    const outcomes = await scanTexts(text, text);

    expect(outcomes.map(({kind}) => kind)).toEqual(['added', 'ambiguous']);
  },
);

it.each([
  [EAN_13, CODE_39, null],
  [CODE_39, EAN_13, null],
  [EAN_13, FIRST_PACK, '2028-03-31'],
])(
  'merges the unlinked codes %j and %j for the rest of the session',
  async (first, second, expiryDate) => {
    await scanTexts(first, second);

    await session.mergePair();
    await scanTexts(first, second);

    expect(await listStoredPacks(services)).toMatchObject([{productCode: '17000010', expiryDate}]);
  },
);

it.each([
  ['two PZNs', CODE_39, '-17000027'],
  ['two codes with an expiry date', FIRST_PACK, `010${EAN_13}17280300`],
])('does not offer to merge %s', async (_name, first, second) => {
  expect((await scanTexts(first, second))[1]).toMatchObject({kind: 'added', canMerge: false});
});

it('adds a second pack with the same code once the user confirms it', async () => {
  await scanTexts(CODE_39);

  await session.addScan({text: CODE_39, isOtherPack: true});

  expect(await listStoredPacks(services)).toHaveLength(2);
});

it.each([
  ['L42', true],
  ['L43', false],
])('compares batch %s with the packs of an earlier session', async (batch, mayBeDuplicate) => {
  await scanTexts(FIRST_PACK);

  const outcome = await createScanSession(services).addScan({text: buildDataMatrix({batch})});

  expect(outcome).toMatchObject({kind: 'added', mayBeDuplicate});
});

it('adds a pack again that was removed during the session', async () => {
  const [{packId}] = await scanTexts(FIRST_PACK);
  await services.database.runTransaction(transaction => deletePacks(transaction, [packId]));

  await scanTexts(FIRST_PACK);

  expect(await listStoredPacks(services)).toHaveLength(1);
});

it('reports a wrong check digit as unreadable', async () => {
  expect(await scanTexts('-17000011')).toEqual([{kind: 'unreadable'}]);
});

it('assigns a pack to the only medication with its PZN', async () => {
  await storeMedication(services, {productId: '17000010'});

  await scanTexts(FIRST_PACK);

  expect(await listStoredPacks(services)).toMatchObject([{medicationId: 'ramipril'}]);
});

it('assigns no medication when two people take the product', async () => {
  await storeMedication(services, {productId: '17000010'});
  await storeMedication(services, {id: 'other', profileId: BEN.id, productId: '17000010'});

  await scanTexts(FIRST_PACK);

  expect(await listStoredPacks(services)).toMatchObject([{medicationId: null}]);
});
