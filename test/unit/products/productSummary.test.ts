import {getDopingStatus} from '../../../src/features/products/dopingStatus';
import {getLabelStrength} from '../../../src/features/products/labelStrength';
import {filterProducts, formatPackDescription} from '../../../src/features/products/productSummary';
import {buildProduct} from '../../support/productBuilders';

it('describes a pack by its strength, form and size', () => {
  const product = buildProduct({strength: '400 mg', form: 'Filmtablette', packSize: '20 St'});

  expect(formatPackDescription(product)).toBe('400 mg · Filmtablette · 20 St');
});

it.each([
  ['METFORMIN AUWALD 1000MG', '780 mg'],
  ['DICLOFENAC AUWALD 50', '46,5 mg'],
  ['TILIDIN AUWALD 50/4MG', '44,1 mg + 4 mg'],
  ['METAMIZOL AUWALD500MG/ML', '50 g'],
])('omits a strength that contradicts the name: %s, %s', (name, strength) => {
  expect(getLabelStrength(buildProduct({name, strength}))).toBeNull();
});

it.each([
  ['RAMIPRIL AUWALD 2.5MG', '2,5 mg'],
  ['RAMIPRIL COMP AUWALD 5MG', '5 mg + 25 mg'],
  ['Cardiol 1 A Pharma', '1,25 mg'],
  ['Vitamin B12 Auwald', '10 µg'],
  ['Omega 3 Auwald', '1000 mg'],
  ['Dolorin Saft 100 ml', '120 mg/5 ml'],
])('keeps a strength that the name does not contradict: %s, %s', (name, strength) => {
  expect(getLabelStrength(buildProduct({name, strength}))).toBe(strength);
});

it('keeps the strength of a product that is named by a substance with a number', () => {
  const product = buildProduct({
    name: 'Glycerol 85%',
    activeIngredients: ['Glycerol 85%'],
    strength: '1 g',
  });

  expect(getLabelStrength(product)).toBe('1 g');
});

it.each([
  [true, 'listed'],
  [false, 'noMatch'],
  [null, 'notAssessed'],
])('maps a dopingWarning of %s to the status %s', (dopingWarning, expectedStatus) => {
  expect(getDopingStatus(buildProduct({dopingWarning}))).toBe(expectedStatus);
});

it.each([
  ['DOLO', 1],
  ['ibu 400mg', 1],
  ['ibu 600', 0],
])('filters cached products by %s to %i results', (query, expectedCount) => {
  expect(filterProducts([buildProduct()], query)).toHaveLength(expectedCount);
});

it.each(['folsaeure', 'FOLSÄURE', 'folsaure'])('finds Folsäure offline by %s', query => {
  const product = buildProduct({name: 'Folsäure'});

  expect(filterProducts([product], query)).toEqual([product]);
});
