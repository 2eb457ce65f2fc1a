import {runWithClient} from '../../../server/src/database/writeTransaction';
import {dutyImporter} from '../../../server/src/duties/dutyImporter';
import {productCsvImporter} from '../../../server/src/products/csv/productCsvImporter';
import {shortageImporter} from '../../../server/src/shortages/shortageImporter';
import {CSV_VARIANTS} from '../../support/csvVariants';
import {setUpPharmacyApi} from '../../support/pharmacyFiles';

const PZN = '01234562';
const ROSTER_ROWS = [
  ['Name', 'Lat', 'Lon', 'Start', 'End'],
  ['Löwen-Apotheke', '52.5312', '13.3805', '2027-01-11 08:30', '2027-01-12 08:30'],
];
const PRODUCT_ROWS = [
  ['Id', 'Name', 'Strength'],
  [PZN, 'Tensomin Lösung', '2.5 mg'],
];
const SHORTAGE_ROWS = [
  ['PZN', 'Beginn', 'Ende', 'Grund'],
  [PZN, '2020-02-01', '2999-12-31', 'Erhöhte Nachfrage'],
];
const {'a byte order mark': formatWithByteOrderMark, ...WINDOWS_1252_VARIANTS} = CSV_VARIANTS;

const api = setUpPharmacyApi();

const importProducts = content => api.importContent(productCsvImporter, 'products.csv', content);
const importShortages = content => api.importContent(shortageImporter, 'shortages.csv', content);
const getProduct = async () => (await api.getJson(`/products/${PZN}`)).body;

beforeEach(async () => {
  await importProducts(`id,name,strength\n${PZN},Vorher,`);
  await runWithClient(api.databaseUrl, client => client.query('DELETE FROM product_shortages'));
});

it.each(Object.entries(CSV_VARIANTS))('reads a roster with %s', async (_variant, formatRows) => {
  await api.importContent(dutyImporter, 'roster.csv', formatRows(ROSTER_ROWS));

  expect(await api.listPharmacies()).toMatchObject([
    {
      name: 'Löwen-Apotheke',
      lat: 52.5312,
      lon: 13.3805,
      duties: [{start: '2027-01-11T07:30:00.000Z', end: '2027-01-12T07:30:00.000Z'}],
    },
  ]);
});

it.each(Object.entries(CSV_VARIANTS))('reads products with %s', async (_variant, formatRows) => {
  await importProducts(formatRows(PRODUCT_ROWS));

  expect(await getProduct()).toMatchObject({name: 'Tensomin Lösung', strength: '2,5 mg'});
});

it.each(Object.entries(WINDOWS_1252_VARIANTS))(
  'reads shortages with %s',
  async (_variant, formatRows) => {
    await importShortages(Buffer.from(formatRows(SHORTAGE_ROWS), 'latin1'));

    expect((await getProduct()).shortage).toEqual({
      startDate: '2020-02-01',
      expectedEndDate: '2999-12-31',
      reason: 'Erhöhte Nachfrage',
    });
  },
);

it('names the encoding when it refuses shortages with a byte order mark', async () => {
  await expect(importShortages(formatWithByteOrderMark(SHORTAGE_ROWS))).rejects.toThrow(
    /must be Windows-1252.*received UTF-8/,
  );
});
