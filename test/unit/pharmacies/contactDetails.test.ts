import {
  normaliseEmail,
  normalisePhone,
  normaliseWebsite,
} from '../../../server/src/pharmacies/contactDetails';

it.each([
  '+49 30 23125001',
  '030/23125-001',
  '(030) 231 25 001',
  '0049 30 23125001',
  '+49 (0)30 23125001',
  '+ 49 30 23125001',
  'Tel. 030 23125001; 030 23125002',
  '030 23125001 / 030 23125002',
])('normalises the phone number %s', text => {
  expect(normalisePhone(text)).toBe('+493023125001');
});

it.each(['23125001', '4.93023E+11', 'keine', ''])('drops "%s", which cannot be dialled', text => {
  expect(normalisePhone(text)).toBeNull();
});

it.each([
  ['mailto:info@stadt.example', 'info@stadt.example'],
  ['a@stadt.example; b@stadt.example', 'a@stadt.example'],
  ['info(at)stadt.example', null],
])('normalises the e-mail address %s to %s', (text, expectedEmail) => {
  expect(normaliseEmail(text)).toBe(expectedEmail);
});

it.each([
  ['www.stadt.example', 'https://www.stadt.example/'],
  ['http://a.example/x; https://b.example', 'http://a.example/x'],
  ['tel:112', null],
  ['info@stadt.example', null],
  ['keine', null],
])('normalises the website %s to %s', (text, expectedUrl) => {
  expect(normaliseWebsite(text)).toBe(expectedUrl);
});
