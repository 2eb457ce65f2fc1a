import {parseDecimalInput} from '../../../src/shared/numbers/decimalInput';

it.each([
  ['7,4', 7.4],
  ['7.4', 7.4],
  ['.5', 0.5],
  [',5', 0.5],
  [' 12 ', 12],
  ['0,125', 0.125],
  ['1000', 1000],
])('reads the decimal %j as %d', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

it.each([
  ['1/2', 0.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 1/2', 1.5],
  ['2 ¼', 2.25],
])('reads the fraction %j as %d', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

it.each([
  ['1.000,5', 1000.5],
  ['1,000.5', 1000.5],
  ['20 000', 20000],
  ['1.000.000', 1000000],
])('reads the grouped number %j as %d', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

it.each(['1.000', '1,000', '20.000', '11/2'])('returns null for the ambiguous text %j', text => {
  expect(parseDecimalInput(text)).toBeNull();
});

it.each(['', 'abc', '-1', '1e3', '1/0', '1,2,3', '7 4', '5 mg', 'Infinity'])(
  'returns null for the invalid text %j',
  text => {
    expect(parseDecimalInput(text)).toBeNull();
  },
);
