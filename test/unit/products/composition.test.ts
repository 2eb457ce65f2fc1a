import {describeComposition} from '../../../server/src/products/bfarm/composition';
import {formatStrength} from '../../../server/src/products/strengthFormat';

const describeSubstances = (...entries) =>
  describeComposition(entries.map(([name, strength]) => ({name, strength})));

it.each([
  ['.025 mg', '0,025 mg'],
  [' 2,5  mg', '2,5 mg'],
  ['3.125 mg', '3,125 mg'],
  ['200.000 µg', '200 µg'],
  ['10.000 I.E./0.4 ml', '10.000 I.E./0,4 ml'],
  ['1.000.000 I.E.', '1.000.000 I.E.'],
  ['100 mg', '100 mg'],
  ['0 NI', null],
  ['', null],
])('formats the strength "%s" as %s', (text, expected) => {
  expect(formatStrength(text)).toBe(expected);
});

it.each([
  ['Mustersulfat (Ph.Eur.)  1.5 H<2>O', 'Mustersulfat'],
  ['Musteracetat (1:x) ((mit Angaben (Tierart) zur Herkunft))', 'Musteracetat'],
  ['((14)C)Muster', '((14)C)Muster'],
  ['Vitamin B<12>', 'Vitamin B12'],
])('formats the substance name %s as %s', (name, expected) => {
  expect(describeSubstances([name, '1 mg']).ingredients).toEqual([expected]);
});

it('lists each strength of a starter pack with one substance', () => {
  expect(describeSubstances(['Muster', '12.5 mg'], ['Muster', '25 mg'])).toEqual({
    ingredients: ['Muster'],
    strength: '12,5 mg + 25 mg',
  });
});

it('omits the strength when one of several amounts is unknown', () => {
  expect(describeSubstances(['Erstol', '0 NI'], ['Zweitol', '5 mg']).strength).toBeNull();
});

it('omits the strength when the amounts do not pair with the substances', () => {
  expect(
    describeSubstances(['Erstol', '1 mg'], ['Erstol', '2 mg'], ['Zweitol', '5 mg']).strength,
  ).toBeNull();
});
