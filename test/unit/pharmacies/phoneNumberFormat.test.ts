import {formatPhoneNumber} from '../../../src/features/pharmacies/phoneNumberFormat';

it('separates the area code of a German number', () => {
  expect(formatPhoneNumber('+493023125001')).toBe('030 23125001');
});

it('keeps the country code of a foreign number', () => {
  expect(formatPhoneNumber('+442079460001')).toBe('+442079460001');
});
