import {DISEASE_CODES} from '@apobell/contract/vaccines';

import {createI18n} from '../../../src/features/localisation/i18n';
import {RESOURCES} from '../../../src/features/localisation/resources';
import {formatCalendarAge} from '../../../src/features/vaccinations/catalogueText';
import {isRowForAge, suggestReminder} from '../../../src/features/vaccinations/vaccinationCalendar';
import {searchVaccines} from '../../../src/features/vaccinations/vaccineSearch';
import {buildVaccination, RECOMMENDATIONS, VACCINES} from '../../support/vaccinationBuilders';

const getTranslator = language => createI18n(language).getFixedT(language, 'vaccinations');

describe('shipped catalogue', () => {
  it('has calendar rows for exactly the diseases of the 2026 standard calendar', () => {
    const codes = RECOMMENDATIONS.filter(({calendar}) => calendar.length > 0).map(({code}) => code);

    expect(codes.sort()).toEqual([
      'covid19',
      'diphtheria',
      'hepatitisB',
      'herpesZoster',
      'hib',
      'hpv',
      'influenza',
      'measles',
      'meningococcalAcwy',
      'meningococcalB',
      'mumps',
      'pertussis',
      'pneumococcal',
      'polio',
      'rotavirus',
      'rsv',
      'rubella',
      'tetanus',
      'varicella',
    ]);
  });

  it('has a recommendation for every disease that the app names', () => {
    expect(new Set(RECOMMENDATIONS.map(({code}) => code))).toEqual(new Set(DISEASE_CODES));
  });

  it('has a vaccine for every disease', () => {
    expect(new Set(VACCINES.flatMap(vaccine => vaccine.diseaseCodes))).toEqual(
      new Set(DISEASE_CODES),
    );
  });

  it('assigns each PZN to one vaccine', () => {
    const barcodes = VACCINES.flatMap(vaccine => vaccine.barcodes);

    expect(new Set(barcodes).size).toBe(barcodes.length);
  });

  it('never says that someone is protected', () => {
    const texts = JSON.stringify([
      VACCINES,
      RECOMMENDATIONS,
      RESOURCES.de.vaccinations,
      RESOURCES.en.vaccinations,
    ]);

    expect(texts).not.toMatch(/protect|schütz|schutz/i);
  });
});

it.each([
  ['tetanus', '2022-01-12', ['From 1 year']],
  ['tetanus', '2022-01-11', ['At 5 to 6 years', 'From 1 year']],
  ['tetanus', '2020-01-12', ['At 5 to 6 years', 'From 1 year']],
  ['tetanus', '2020-01-11', ['From 1 year']],
  ['tetanus', '2026-11-11', ['At 2 months']],
  ['rotavirus', '2026-12-01', []],
  ['rotavirus', '2026-11-30', ['At 6 to 12 weeks']],
  ['measles', '1970-12-31', []],
  ['measles', '1971-01-01', ['From 18 years']],
  ['covid19', '1952-01-12', []],
  ['covid19', '1952-01-11', ['From 75 years']],
])(
  'matches %s rows on 11 January 2027 for the birth date %s: %j',
  (diseaseCode, birthDate, expectedAges) => {
    const {calendar} = RECOMMENDATIONS.find(({code}) => code === diseaseCode);

    const rows = calendar.filter(row => isRowForAge(row, birthDate, '2027-01-11'));

    expect(rows.map(row => formatCalendarAge(row, getTranslator('en')))).toEqual(expectedAges);
  },
);

describe('reminder suggestion', () => {
  const getSuggestion = (vaccination, birthDate) =>
    suggestReminder(buildVaccination(vaccination), birthDate, {
      vaccines: VACCINES,
      recommendations: RECOMMENDATIONS,
    });

  it('offers tetanus and diphtheria ten years after a four-fold booster', () => {
    expect(getSuggestion({vaccineCode: 'repevax', date: '2026-03-02'}, null)).toMatchObject({
      dueDate: '2036-03-02',
      diseaseCodes: ['tetanus', 'diphtheria'],
    });
  });

  it('offers 28 February after a dose on a leap day', () => {
    expect(getSuggestion({date: '2024-02-29'}, null).dueDate).toBe('2034-02-28');
  });

  it('offers influenza a year later to someone who is 60 by then', () => {
    expect(getSuggestion({vaccineCode: 'influvac', date: '2026-10-20'}, '1967-10-20').dueDate).toBe(
      '2027-10-20',
    );
  });

  it.each([
    ['a five-year-old, whose next tetanus booster is due sooner', 'boostrix', '2021-01-05'],
    ['an eight-year-old, who would skip the booster at 9 to 16', 'boostrix', '2018-01-05'],
    ['an infant vaccine, even without a birth date', 'hexyon', null],
    ['influenza at 40', 'influvac', '1986-01-05'],
    ['tick-borne encephalitis, which has no fixed interval', 'encepur-erwachsene', null],
  ])('offers nothing for %s', (_description, vaccineCode, birthDate) => {
    expect(getSuggestion({vaccineCode, date: '2026-03-02'}, birthDate)).toBeNull();
  });
});

describe('search', () => {
  const searchCodes = query =>
    searchVaccines(VACCINES, query, getTranslator('de')).map(({code}) => code);

  it.each(['Gürtelrose', 'guertelrose', 'GURTELROSE ', 'herpes zoster'])(
    'finds the shingles vaccines by %j',
    query => {
      expect(searchCodes(query)).toEqual(['shingrix', 'zostavax']);
    },
  );

  it.each([
    ['mmrvax', 'm-m-rvaxpro'],
    ['merieux', 'ipv-merieux'],
    ['polio boostrix', 'boostrix-polio'],
    ['fsme immun junior', 'fsme-immun-junior'],
    ['engerix b kinder', 'engerix-b-kinder'],
  ])('finds a trade name by %j', (query, expectedCode) => {
    expect(searchCodes(query)).toEqual([expectedCode]);
  });

  it('tells hepatitis A from hepatitis B', () => {
    expect(searchCodes('Hepatitis A')).toContain('havrix-1440');
    expect(searchCodes('Hepatitis A')).not.toContain('fendrix');
  });
});
