import {getDopingStatus} from '../../../src/features/products/dopingStatus';
import {filterProducts, formatPackDescription} from '../../../src/features/products/productSummary';
import {buildProduct} from '../../support/productBuilders';

it('describes a pack by its strength, form and size', () => {
  const product = buildProduct({strength: '400 mg', form: 'Filmtablette', packSize: '20 St'});

  expect(formatPackDescription(product)).toBe('400 mg · Filmtablette · 20 St');
});

it.each([
  ['Ramipril Auwald 2,5 mg', '2,5 mg'],
  ['Tilidin Auwald 50/4 mg', '4 mg + 50 mg'],
  ['Vitamin D3 Auwald 20.000', '20.000 I.E.'],
])('does not repeat the strength in the name %s', (name, strength) => {
  expect(formatPackDescription(buildProduct({name, strength}))).toBe('Filmtablette · 20 St');
});

it.each([
  ['Cardiol 1 A Pharma', '1 mg'],
  ['Vitamin B12 Auwald', '12 µg'],
  ['Dolorin Saft 100 ml', '100 mg/5 ml'],
])('does not mistake a number in the name %s for the strength %s', (name, strength) => {
  expect(formatPackDescription(buildProduct({name, strength}))).toContain(strength);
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
