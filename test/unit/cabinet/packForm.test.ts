import {createPack} from '../../../src/features/cabinet/cabinetPack';
import {parseExpiryInput} from '../../../src/features/cabinet/expiryInput';
import {createPackSchema, toPackFormValues} from '../../../src/features/cabinet/packForm';

const PACK = createPack({
  name: 'Dolorin',
  productCode: '17000010',
  productId: '17000010',
  expiryDate: '2028-03-15',
});

const parseForm = changes =>
  createPackSchema(PACK, '2027-01-11', key => key).safeParse({
    ...toPackFormValues(PACK),
    ...changes,
  });

it.each(['02/2028', '2/28', '02.2028', '02,28', ' 02 2028 ', '022028', '0228', '2028-02'])(
  'reads %j as the last day of February 2028',
  text => {
    expect(parseExpiryInput(text)).toBe('2028-02-29');
  },
);

it.each(['15.03.2028', '15.3.28', '15032028', '2028-03-15'])('reads the day in %j', text => {
  expect(parseExpiryInput(text)).toBe('2028-03-15');
});

it.each(['', '2028', '13/2028', '31.02.2028', '280331', '03/1928', '1.2.3.28', 'März'])(
  'refuses the expiry date %j',
  text => {
    expect(parseExpiryInput(text)).toBeNull();
  },
);

it('saves an untouched form as the same pack', () => {
  expect(parseForm({}).data).toEqual(PACK);
});

it('discards the former product when the PZN is corrected', () => {
  expect(parseForm({productCode: 'PZN 1700 0027'}).data).toMatchObject({
    productCode: '17000027',
    productId: null,
    name: null,
    isLookupPending: true,
  });
});

it.each([
  ['name', {name: ' ', productCode: ''}],
  ['productCode', {productCode: '17000011'}],
  ['expiryDate', {expiryDate: '13.2028'}],
  ['batch', {batch: 'x'.repeat(41)}],
  ['openedDate', {openedDate: '2027-01-12'}],
  ['useWithinCount', {useWithinCount: '1,5'}],
])('reports an error at %s', (field, changes) => {
  expect(parseForm(changes).error.issues.map(({path}) => path)).toEqual([[field]]);
});
