import {getProductPrefill} from '../../../src/features/medications/productPrefill';
import {buildProduct} from '../../support/productBuilders';

const getPrefill = overrides => getProductPrefill(buildProduct(overrides));

it.each([
  ['Tabl magenfest', '3 x 100 Stk', 'tablet', 300],
  ['Saft', '100 ml', 'ml', 100],
  ['Creme', '2,5 g', 'g', 2.5],
  ['Augentropfen', '10 ml', 'drop', null],
  ['Dosierspray', '1 St', 'puff', null],
  [null, null, 'unit', null],
])(
  'prefills form %s in a pack of %s with the unit %s and the stock %s',
  (form, packSize, doseUnit, packAmount) => {
    expect(getPrefill({form, packSize})).toMatchObject({doseUnit, packAmount});
  },
);

it.each([
  ['Dolvara', 'Dolvara 400 mg'],
  ['Dolvara 400 akut', 'Dolvara 400 akut'],
])('enters a product named %s as %s', (name, expected) => {
  expect(getPrefill({name, strength: '400 mg'}).name).toBe(expected);
});

it.each([
  ['Dolvara Saft', 'Ibuprofen', true],
  ['Dolvara 1 A Pharma', 'Ibuprofen', true],
  ['Macrogol 3350', 'Macrogol 3350', true],
  ['Dolvara Saft 4 %', 'Ibuprofen', false],
])('sets isStrengthMissing for %s (%s) without a strength to %s', (name, substance, expected) => {
  const prefill = getPrefill({name, activeIngredients: [substance], strength: null});

  expect(prefill.isStrengthMissing).toBe(expected);
});
