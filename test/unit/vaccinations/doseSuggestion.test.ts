import {BUNDLED_CATALOGUE} from '@apobell/contract/vaccineCatalogue';

import {
  suggestDoseNumber,
  suggestReminder,
} from '../../../src/features/vaccinations/calendar/doseSuggestion';
import {buildVaccination} from '../../support/vaccinationBuilders';

const buildContext = (birthDate, otherDoses) => ({
  birthDate,
  vaccinations: otherDoses.map(buildVaccination),
  catalogue: BUNDLED_CATALOGUE,
});

const getSuggestion = (dose, birthDate, otherDoses = []) =>
  suggestReminder(
    buildVaccination({date: '2027-01-05', ...dose}),
    buildContext(birthDate, otherDoses),
  );

describe('the reminder after a dose on 5 January 2027', () => {
  it.each([
    ['shingrix', '1964-05-20', '2027-03-05'],
    ['shingrix', '1974-05-20', '2027-03-05'],
    ['shingrix', null, '2027-03-05'],
    ['gardasil-9', '2016-05-20', '2027-06-05'],
    ['gardasil-9', null, '2027-06-05'],
    ['priorix', '2026-02-01', '2027-05-01'],
    ['priorix', '2023-02-01', '2027-02-02'],
    ['priorix', null, '2027-05-05'],
    ['infanrix-hexa', '2026-11-01', '2027-03-05'],
    ['infanrix-hexa', null, '2027-03-05'],
    ['bexsero', '2026-11-01', '2027-03-05'],
    ['bexsero', null, '2027-03-05'],
    ['boostrix', '1985-04-02', '2027-02-05'],
    ['boostrix', null, '2027-02-05'],
  ])('is dose 2 of %s for the birth date %s, on %s', (vaccineCode, birthDate, date) => {
    expect(getSuggestion({vaccineCode, doseNumber: 1}, birthDate)).toMatchObject({
      doseNumber: 2,
      date,
    });
  });

  it.each([
    ['influvac', '1950-05-20', '2027-10-01'],
    ['influvac', '1967-12-20', '2027-10-01'],
    ['influvac', '1986-01-05', '2027-10-01'],
    ['fluenz', '2020-09-03', '2027-10-01'],
    ['influvac', null, '2027-10-01'],
    ['comirnaty', '1950-05-20', '2027-09-01'],
    ['comirnaty', '1964-05-20', '2027-09-01'],
    ['comirnaty', null, '2027-09-01'],
  ])('follows the season for %s and the birth date %s', (vaccineCode, birthDate, expectedDate) => {
    expect(getSuggestion({vaccineCode}, birthDate).date).toBe(expectedDate);
  });

  it.each([
    ['influvac', false],
    ['comirnaty', true],
  ])('of %s at 62 has isBelowSeasonalAge %s', (vaccineCode, expected) => {
    expect(getSuggestion({vaccineCode}, '1964-05-20').isBelowSeasonalAge).toBe(expected);
  });

  it('is tetanus and diphtheria ten years after a four-fold booster', () => {
    expect(getSuggestion({vaccineCode: 'repevax'}, '1985-04-02')).toMatchObject({
      date: '2037-01-05',
      diseaseCodes: ['tetanus', 'diphtheria'],
    });
  });

  it("is the adolescent booster after a five-year-old's", () => {
    expect(getSuggestion({doseNumber: 4}, '2021-11-01').date).toBe('2032-01-05');
  });

  it.each([
    ['the last dose of a series', {vaccineCode: 'shingrix', doseNumber: 2}, '1964-05-20'],
    ["an adult's measles dose", {vaccineCode: 'priorix', doseNumber: 1}, '1985-04-02'],
    ["a baby's RSV antibody", {vaccineCode: 'beyfortus'}, '2027-01-02'],
    ['a pneumococcal dose at an unknown age', {vaccineCode: 'prevenar-13'}, null],
    ['a disease outside the calendar', {vaccineCode: 'encepur-erwachsene'}, null],
  ])('is absent for %s', (_description, dose, birthDate) => {
    expect(getSuggestion(dose, birthDate)).toBeNull();
  });

  it('is absent when a later dose is entered', () => {
    expect(getSuggestion({}, '1985-04-02', [{date: '2027-01-08'}])).toBeNull();
  });
});

it('suggests 28 February ten years after a booster on a leap day', () => {
  expect(getSuggestion({date: '2024-02-29'}, null).date).toBe('2034-02-28');
});

it.each([
  ['the first entry', 'boostrix', [], 1],
  [
    'another brand after dose 2',
    'hexyon',
    [{vaccineCode: 'vaxelis', date: '2025-08-04', doseNumber: 2}],
    3,
  ],
  [
    'a dose after an unnumbered first one',
    'shingrix',
    [{vaccineCode: 'shingrix', date: '2025-12-01'}],
    2,
  ],
  ['a dose after an unnumbered booster', 'boostrix', [{date: '2016-05-02'}], null],
  ['a dose before the one numbered 1', 'boostrix', [{date: '2026-12-07', doseNumber: 1}], null],
  ['a seasonal vaccination', 'influvac', [], null],
])('numbers %s', (_description, vaccineCode, otherDoses, expectedNumber) => {
  expect(
    suggestDoseNumber(
      buildVaccination({vaccineCode, date: '2026-03-02'}),
      buildContext(null, otherDoses),
    ),
  ).toBe(expectedNumber);
});
