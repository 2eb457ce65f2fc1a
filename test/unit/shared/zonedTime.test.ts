import {toInstant, toLocalDateTime} from '../../../src/shared/datetime/zonedTime';

const toBerlinInstant = (date, time) => toInstant({date, time}, 'Europe/Berlin').toISOString();

it('moves a time that the spring clock change skips forward by an hour', () => {
  expect(toBerlinInstant('2027-03-28', '02:30')).toBe('2027-03-28T01:30:00.000Z');
});

it('uses the first occurrence of a time that the autumn clock change repeats', () => {
  expect(toBerlinInstant('2027-10-31', '02:30')).toBe('2027-10-31T00:30:00.000Z');
});

it('applies summer time decades ahead', () => {
  expect(toBerlinInstant('2057-07-01', '09:00')).toBe('2057-07-01T07:00:00.000Z');
});

it('returns the date of the given zone when it differs from the UTC date', () => {
  expect(toLocalDateTime(new Date('2027-01-12T02:00:00Z'), 'America/New_York')).toEqual({
    date: '2027-01-11',
    time: '21:00',
  });
});

describe.each([
  {timeZone: 'GMT+01:00', time: '13:00'},
  {timeZone: 'GMT-03:30', time: '08:30'},
  {timeZone: 'GMT+0545', time: '17:45'},
  {timeZone: 'Europe/Unlisted', time: '15:00'},
])('the zone name $timeZone on a phone at UTC+3', ({timeZone, time}) => {
  const instant = new Date('2027-07-01T12:00:00Z');

  beforeEach(() => {
    vi.stubEnv('TZ', 'Europe/Kyiv');
  });
  afterEach(() => vi.unstubAllEnvs());

  it(`converts 12:00 UTC to ${time}`, () => {
    expect(toLocalDateTime(instant, timeZone)).toEqual({date: '2027-07-01', time});
  });

  it(`converts ${time} to 12:00 UTC`, () => {
    expect(toInstant({date: '2027-07-01', time}, timeZone)).toEqual(instant);
  });
});
