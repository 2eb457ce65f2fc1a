import {parseFeedDate} from '../../../server/src/news/feedParser';

it.each([
  'Mon, 11 Jan 2027 09:00:00 GMT',
  'Mon, 11 Jan 2027 09:00:00 UTC',
  'Mon, 11 Jan 2027 10:00:00 +01:00',
  'Mo, 11 Jan 2027 10:00:00 CET',
  '2027-01-11T10:00:00+01:00',
  '11.01.2027 10:00',
])('reads the date %s', text => {
  expect(parseFeedDate(text)).toEqual(new Date('2027-01-11T09:00:00Z'));
});

it('reads a date with a German month name', () => {
  expect(parseFeedDate('Mi, 30 Dez 2026 10:00:00 +0100')).toEqual(new Date('2026-12-30T09:00:00Z'));
});
