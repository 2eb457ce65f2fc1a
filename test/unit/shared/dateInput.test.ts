import {parsePastDateInput} from '../../../src/shared/datetime/dateInput';

const TODAY = '2027-01-11';

it.each([
  '12.3.85',
  '12.03.1985',
  '12,3,85',
  '12/3/85',
  ' 12. 3. 85 ',
  '120385',
  '12031985',
  '1985-03-12',
  '12. März 1985',
])('reads %j as 12 March 1985', text => {
  expect(parsePastDateInput(text, TODAY)).toBe('1985-03-12');
});

it.each([
  ['1.1.27', '2027-01-01'],
  ['1.1.28', '1928-01-01'],
  ['1.1.65', '1965-01-01'],
])('reads the two-digit year of %s as the past', (text, expectedDate) => {
  expect(parsePastDateInput(text, TODAY)).toBe(expectedDate);
});

it.each([
  '',
  '12.3',
  '12385',
  '1231985',
  '31.2.85',
  '3.13.85',
  '12.3.985',
  '12.3.1085',
  '00000000',
])('rejects %j', text => {
  expect(parsePastDateInput(text, TODAY)).toBeNull();
});
