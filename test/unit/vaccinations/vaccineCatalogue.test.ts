import {BUNDLED_CATALOGUE} from '@apobell/contract/vaccineCatalogue';
import {DISEASE_CODES} from '@apobell/contract/vaccines';

import {createI18n} from '../../../src/features/localisation/i18n';
import {RESOURCES} from '../../../src/features/localisation/resources';
import {groupCalendarByAge} from '../../../src/features/vaccinations/calendar/calendarByAge';
import {isRowForAge} from '../../../src/features/vaccinations/calendar/calendarDates';
import {mergeCatalogues} from '../../../src/features/vaccinations/catalogueMerge';
import {formatCalendarAge} from '../../../src/features/vaccinations/catalogueText';
import {getVaccine, RECOMMENDATIONS, VACCINES} from '../../support/vaccinationBuilders';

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

  it('refers only to its own vaccines in calendar rows', () => {
    const codes = RECOMMENDATIONS.flatMap(({calendar}) => calendar).flatMap(row => [
      ...Object.keys(row.supersededVaccines ?? {}),
      ...(row.exceptAfterVaccineCodes ?? []),
    ]);

    expect(codes.filter(code => !getVaccine(code))).toEqual([]);
  });

  it('names travel as an indication for hepatitis B', () => {
    expect(RECOMMENDATIONS.find(({code}) => code === 'hepatitisB').recommendation).toEqual({
      de: expect.stringContaining('Reise'),
      en: expect.stringContaining('Travel'),
    });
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
  ['tetanus', '2022-01-12', ['At 1 to 4 years']],
  ['tetanus', '2022-01-11', ['At 5 to 6 years', 'From 5 years']],
  ['tetanus', '2020-01-12', ['At 5 to 6 years', 'From 5 years']],
  ['tetanus', '2020-01-11', ['From 5 years']],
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

describe('calendar by age', () => {
  const ageGroups = groupCalendarByAge(RECOMMENDATIONS, 'regular');

  it('runs from birth to 75 years', () => {
    const ages = ageGroups.map(([{row}]) => formatCalendarAge(row, getTranslator('en')));

    expect(ages.slice(0, 3)).toEqual(['At 0 to 11 months', 'At 6 to 12 weeks', 'At 2 months']);
    expect(ages.slice(-3)).toEqual(['From 18 years', 'From 60 years', 'From 75 years']);
  });

  it('shows diseases with the same dose as one entry', () => {
    expect(ageGroups.find(([{row}]) => row.age.from === 15)).toMatchObject([
      {diseaseCodes: ['measles', 'mumps', 'rubella', 'varicella']},
    ]);
  });
});

describe('updates from the server', () => {
  const mergeServedTetanus = date => {
    const [tetanus] = RECOMMENDATIONS;
    const recommendations = [{...tetanus, calendar: [], source: {...tetanus.source, date}}];
    return mergeCatalogues(BUNDLED_CATALOGUE, {vaccines: [], recommendations}).recommendations[0];
  };

  it('takes a calendar with a later source date', () => {
    expect(mergeServedTetanus('2099-01-22').calendar).toEqual([]);
  });

  it('keeps the bundled calendar for the same source date', () => {
    expect(mergeServedTetanus(RECOMMENDATIONS[0].source.date)).toEqual(RECOMMENDATIONS[0]);
  });

  it('adds a vaccine that only the server has, in name order', () => {
    const vaccine = {...getVaccine('tetana'), code: 'aavax', name: 'Aavax'};

    const {vaccines} = mergeCatalogues(BUNDLED_CATALOGUE, {
      vaccines: [vaccine],
      recommendations: [],
    });

    expect(vaccines.slice(0, 2)).toEqual([vaccine, getVaccine('abrysvo')]);
  });
});
