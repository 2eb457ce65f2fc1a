import {convertOpeningHours} from '../../../server/src/pharmacies/openingHours/hoursConverter';
import {listSampleDays} from '../../../server/src/pharmacies/openingHours/sampleDays';

const IMPORT_TIME = new Date('2027-01-11T12:00:00Z');
const SAMPLE_DAYS = listSampleDays(IMPORT_TIME);

const convertHours = (value, sampleDays = SAMPLE_DAYS) => convertOpeningHours(value, sampleDays);

const listIntervals = (value, sampleDays = SAMPLE_DAYS) =>
  convertHours(value, sampleDays).openingHours.map(
    ({weekday, from, to}) => `${weekday} ${from}-${to}`,
  );

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['a lunch break', 'Mo 08:00-12:30,14:00-18:00', ['1 08:00-12:30', '1 14:00-18:00']],
  ['an overriding rule', 'Mo,Tu 08:00-18:00; Tu 08:00-13:00', ['1 08:00-18:00', '2 08:00-13:00']],
  ['hours past midnight', 'Su 20:00-02:00', ['1 00:00-02:00', '7 20:00-24:00']],
  ['a whole day', 'We 00:00-24:00', ['3 00:00-24:00']],
  ['German abbreviations', 'Di 8:00-18:00', ['2 08:00-18:00']],
  ['a holiday rule', 'Fr 08:00-18:00; PH off', ['5 08:00-18:00']],
  ['a permanent closure', 'closed', []],
])('converts %s', (_description, value, expectedIntervals) => {
  expect(listIntervals(value)).toEqual(expectedIntervals);
});

it.each([
  [
    'Nov-Mar Fr 08:00-12:00; Apr-Oct Fr 08:00-14:00',
    'Nov-Mär Fr 08:00-12:00; Apr-Okt Fr 08:00-14:00',
  ],
  ['Fr 08:00-12:00; week 02-52/2 Su 09:00-13:00', 'KW 02-52/2 So 09:00-13:00'],
  ['Fr 08:00-12:00; Sa[1] 09:00-13:00', 'Sa[1] 09:00-13:00'],
  ['Fr 08:00-12:00; Sa 09:00-12:00 "im Wechsel; off"', 'Sa 09:00-12:00 (im Wechsel; off)'],
  ['Fr 08:00-12:00; Su open "bei Dienst"', 'So geöffnet (bei Dienst)'],
  ['Fr 08:00-12:00 || "nach Absprache"', 'nach Absprache'],
  ['Fr 08:00-12:00; Su,PH off', null],
])('keeps what always holds of %s and notes the rest', (value, openingHoursNote) => {
  expect(convertHours(value)).toMatchObject({
    openingHours: [{weekday: 5, from: '08:00', to: '12:00'}],
    holidayHours: [],
    openingHoursNote,
  });
});

it.each([
  ['Dec 24 off', {'2027-12-24': []}],
  ['Dec 31 08:00-12:00', {'2027-12-31': [{from: '08:00', to: '12:00'}]}],
  ['easter +40 days off', {'2027-05-07': []}],
])('applies the rule %s to its date alone', (rule, reducedHours) => {
  expect(convertHours(`Fr 08:00-18:00; PH off; ${rule}`)).toEqual(
    expect.objectContaining({
      openingHours: [{weekday: 5, from: '08:00', to: '18:00'}],
      reducedHours,
    }),
  );
});

it.each([
  ['a longer season', 'Nov-Mar Fr 08:00-12:00; Apr-Oct Fr 08:00-14:00', '2027-07-02'],
  ['every second week', 'Mo 08:00-12:00; week 02-52/2 Fr 08:00-14:00', '2027-01-15'],
  ['a weekday with one closed date', 'Mo,Fr 08:00-14:00; Feb 08 off', '2027-02-15'],
])('keeps the full hours of %s', (_description, value, date) => {
  expect(convertHours(value).reducedHours[date]).toEqual([{from: '08:00', to: '14:00'}]);
});

it.each([
  ['depend on a comment', 'Sa 09:00-12:00 "im Wechsel"'],
  ["depend on the state's school holidays", 'SH Fr 08:00-14:00'],
  ['are a likely typing error', 'Jul Fr 02:00-14:00'],
])('gives no date the hours that %s', (_description, rule) => {
  expect(convertHours(`Fr 08:00-12:00; ${rule}`).reducedHours).toBeUndefined();
});

it.each([
  'bitte anrufen',
  'Mo-Fr 09:00+',
  'Mo sunrise-sunset',
  'Mo-Fr 02:00-18:00',
  'Sa 18:00-14:00',
])('leaves the hours unknown for %s', value => {
  expect(convertHours(value)).toMatchObject({openingHours: null, openingHoursNote: value});
});

it.each([
  'Mo-Su 08:00-20:00',
  '24/7',
  'PH off; Mo-Fr 08:00-18:00',
  'Mo-Fr 08:00-18:00; PH',
  'Mo-Fr 08:00-18:00; PH unknown',
  'Mo-Fr 08:00-18:00; PH 10:00-12:00 "bei Dienst"',
])('gives %s no holiday hours', value => {
  expect(convertHours(value).holidayHours).toEqual([]);
});

it.each([
  'Mo-Fr 08:00-18:00; PH 10:00-12:00',
  'Mo-Fr 08:00-18:00; PH,Sa-Su 10:00-12:00',
  'Mo-Fr 08:00-18:00, Su,PH 10:00-12:00',
])('reads the holiday hours of %s', value => {
  expect(convertHours(value).holidayHours).toEqual([{from: '10:00', to: '12:00'}]);
});

it.each(['Europe/Berlin', 'America/Santiago', 'Pacific/Kiritimati'])(
  'is unaffected by the process time zone %s',
  timeZone => {
    vi.stubEnv('TZ', timeZone);

    expect(
      listIntervals('Sa 20:00-02:30; Jun Mo 10:00-12:00', listSampleDays(IMPORT_TIME)),
    ).toEqual(['6 20:00-24:00', '7 00:00-02:30']);
  },
);
