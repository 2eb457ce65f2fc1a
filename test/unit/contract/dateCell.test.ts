import {parseDateCell, parseDateTimeCell, parseTimeCell} from '@apobell/contract/csv/dateCell';

describe('date cells', () => {
  it.each(['2027-01-13', '13.01.2027', '13.1.27', '2027/01/13', '13/01/2027', '1/13/2027'])(
    'reads the date %s',
    text => {
      expect(parseDateCell(text)).toBe('2027-01-13');
    },
  );

  it.each(['01/02/2027', '31.02.2027', 'tomorrow', ''])('refuses the date %j', text => {
    expect(parseDateCell(text)).toBeNull();
  });

  it.each([
    ['8:05', '08:05:00'],
    ['08.30 Uhr', '08:30:00'],
    ['00:00:00', '00:00:00'],
    ['8:00 PM', '20:00:00'],
    ['24:00', '24:00:00'],
  ])('reads the time %s as %s', (text, expected) => {
    expect(parseTimeCell(text)).toBe(expected);
  });

  it.each(['13.01.2027 08:30', '13.01.2027, 8:30 Uhr', '2027-01-13 08:30', '2027-01-13T07:30:00Z'])(
    'reads %s as an instant in Berlin',
    text => {
      expect(parseDateTimeCell(text, 'Europe/Berlin')).toEqual(new Date('2027-01-13T07:30:00Z'));
    },
  );
});
