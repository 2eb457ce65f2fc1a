import fc from 'fast-check';

import {
  listCombinedDiseases,
  listOverviewRows,
} from '../../../src/features/vaccinations/calendar/calendarComparison';
import {addDays} from '../../../src/shared/datetime/localDate';
import {buildVaccination, RECOMMENDATIONS, VACCINES} from '../../support/vaccinationBuilders';

const buildDoses = (vaccineCode, ...dates) => dates.map(date => ({vaccineCode, date}));

const listRows = (birthDate, doses = [], today = '2027-01-11') =>
  listOverviewRows({vaccinations: doses.map(buildVaccination), birthDate, today}, RECOMMENDATIONS);

const findRow = (rows, code) => rows.find(row => row.code === code);

const describeRow = (rows, code) => {
  const {enteredCount, expectedCount, nextDose} = findRow(rows, code);
  return `${enteredCount} of ${expectedCount}, next ${nextDose?.date ?? 'none'}`;
};

describe('diseases for the age', () => {
  it.each([
    ['1964-05-20', ['pneumococcal', 'influenza', 'herpesZoster']],
    ['1950-05-20', ['pneumococcal', 'influenza', 'covid19', 'rsv', 'herpesZoster']],
    ['1970-12-31', []],
    ['1985-04-02', ['measles']],
    ['2005-04-02', ['measles', 'meningococcalAcwy']],
  ])('for an adult born on %s are the four basic ones and %j', (birthDate, expectedCodes) => {
    expect(listRows(birthDate).map(({code}) => code)).toEqual([
      'tetanus',
      'diphtheria',
      'pertussis',
      'polio',
      ...expectedCodes,
    ]);
  });

  it('has only the RSV antibody open for a baby born last week in January', () => {
    expect(listRows('2027-01-04').filter(({status}) => status === 'open')).toMatchObject([
      {code: 'rsv'},
    ]);
  });

  it('drops the RSV antibody after the first season', () => {
    expect(findRow(listRows('2027-01-04', [], '2027-05-03'), 'rsv').nextDose).toBeUndefined();
  });

  it('does not start rotavirus after 12 weeks', () => {
    expect(findRow(listRows('2026-09-20'), 'rotavirus').nextDose).toBeUndefined();
  });
});

describe('children', () => {
  it("reports a two-year-old's second MMR dose as open", () => {
    const rows = listRows('2024-12-01', buildDoses('priorix', '2025-11-03'));

    expect(findRow(rows, 'measles')).toMatchObject({
      status: 'open',
      enteredCount: 1,
      expectedCount: 2,
      lastDose: {date: '2025-11-03'},
      nextDose: {doseNumber: 2, date: '2026-03-01'},
    });
  });

  it('combines the diseases of the last injection for a reminder', () => {
    const rows = listRows('2024-12-01', buildDoses('priorix', '2025-11-03'));

    expect(listCombinedDiseases(findRow(rows, 'measles'), rows)).toEqual([
      'measles',
      'mumps',
      'rubella',
    ]);
  });

  it.each([
    [
      'MMRV as dose 2 after MMR',
      '2024-12-01',
      [
        ...buildDoses('priorix', '2025-11-03'),
        {vaccineCode: 'proquad', date: '2026-03-02', doseNumber: 2},
      ],
      'varicella',
      '1 of 2, next 2026-03-30',
    ],
    [
      'one dose entered twice',
      '2024-12-01',
      buildDoses('priorix', '2025-11-03', '2025-11-03'),
      'measles',
      '1 of 2, next 2026-03-01',
    ],
    [
      'doses at 2, 4 and 11 months',
      '2025-01-01',
      buildDoses('hexyon', '2025-03-03', '2025-05-05', '2025-12-01'),
      'tetanus',
      '3 of 3, next 2030-01-01',
    ],
    [
      'doses at 2, 3 and 4 months',
      '2026-06-01',
      buildDoses('hexyon', '2026-08-03', '2026-09-03', '2026-10-05'),
      'tetanus',
      '3 of 4, next 2027-05-01',
    ],
    [
      'a booster missed at 5 to 6',
      '2017-01-01',
      buildDoses('hexyon', '2017-03-03', '2017-05-05', '2017-12-01'),
      'tetanus',
      '3 of 4, next 2026-01-01',
    ],
    [
      'MMR at 7 and 11 months',
      '2024-12-01',
      buildDoses('priorix', '2025-07-07', '2025-11-03'),
      'measles',
      '1 of 2, next 2026-03-01',
    ],
    [
      'MMR at 9 and 12 months',
      '2024-12-01',
      buildDoses('priorix', '2025-09-01', '2025-12-01'),
      'measles',
      '2 of 2, next none',
    ],
    [
      'a booster just before the fifth birthday',
      '2020-11-01',
      [
        ...buildDoses('hexyon', '2021-01-04', '2021-03-08', '2021-10-04'),
        ...buildDoses('boostrix', '2025-10-20'),
      ],
      'tetanus',
      '4 of 4, next 2030-10-20',
    ],
    ['no Hib dose by two', '2024-12-01', [], 'hib', '0 of 1, next 2025-12-01'],
    [
      'one Hib dose as a baby and one at 14 months',
      '2024-12-01',
      buildDoses('hexyon', '2025-02-03', '2026-02-03'),
      'hib',
      '2 of 2, next none',
    ],
    [
      'Bexsero begun at 13 months',
      '2025-06-01',
      buildDoses('bexsero', '2026-07-06', '2026-09-07'),
      'meningococcalB',
      '2 of 3, next 2027-09-07',
    ],
    [
      'Bexsero begun at three',
      '2023-06-01',
      buildDoses('bexsero', '2026-07-06', '2026-09-07'),
      'meningococcalB',
      '2 of 2, next none',
    ],
    [
      'two doses of Rotarix',
      '2026-09-20',
      buildDoses('rotarix', '2026-11-09', '2026-12-21'),
      'rotavirus',
      '2 of 2, next none',
    ],
    [
      'two doses of RotaTeq',
      '2026-09-20',
      buildDoses('rotateq', '2026-11-09', '2026-12-21'),
      'rotavirus',
      '2 of 3, next 2027-01-20',
    ],
    [
      'two HPV doses six months apart',
      '2014-06-01',
      buildDoses('gardasil-9', '2026-01-05', '2026-07-06'),
      'hpv',
      '2 of 2, next none',
    ],
    [
      'two HPV doses two months apart',
      '2014-06-01',
      buildDoses('gardasil-9', '2026-09-07', '2026-11-09'),
      'hpv',
      '2 of 3, next 2027-04-09',
    ],
    [
      'HPV begun at 15',
      '2010-06-01',
      buildDoses('gardasil-9', '2026-01-05', '2026-07-06'),
      'hpv',
      '2 of 3, next 2027-01-06',
    ],
    [
      'an ACWY dose before 12',
      '2014-06-01',
      buildDoses('nimenrix', '2016-01-04'),
      'meningococcalAcwy',
      '0 of 1, next 2026-06-01',
    ],
  ])('compares %s', (_description, birthDate, doses, code, expected) => {
    expect(describeRow(listRows(birthDate, doses), code)).toBe(expected);
  });
});

describe('adults', () => {
  it.each([
    ['no entry', [], '0 of 1, next 2003-04-02'],
    ['one childhood dose', ['1986-08-04'], '1 of 2, next 2003-04-02'],
    ['two childhood doses', ['1986-08-04', '1991-08-05'], '2 of 2, next none'],
    ['one adult dose', ['2015-08-03'], '1 of 1, next none'],
  ])('compares %s for measles', (_description, dates, expected) => {
    expect(describeRow(listRows('1985-04-02', buildDoses('priorix', ...dates)), 'measles')).toBe(
      expected,
    );
  });

  it.each([
    ['pneumovax-23', '2024-10-07', 'pneumococcal', '0 of 1, next 2030-10-07'],
    ['prevenar-20', '2024-10-07', 'pneumococcal', '1 of 1, next none'],
    ['zostavax', '2016-10-03', 'herpesZoster', '0 of 2, next 2024-05-20'],
    ['shingrix', '2026-12-07', 'herpesZoster', '1 of 2, next 2027-02-07'],
    ['efluelda', '2026-10-05', 'influenza', '1 of 1, next 2027-10-01'],
    ['efluelda', '2026-01-05', 'influenza', '0 of 1, next 2026-10-01'],
    ['boostrix', '2020-03-02', 'tetanus', '1 of 3, next 2030-03-02'],
    ['boostrix', '2020-03-02', 'pertussis', '1 of 1, next none'],
    ['td-pur', '2020-03-02', 'pertussis', '0 of 1, next 2030-03-02'],
  ])('at 62, compares %s on %s for %s', (vaccineCode, date, code, expected) => {
    expect(describeRow(listRows('1964-05-20', [{vaccineCode, date}]), code)).toBe(expected);
  });

  it('takes a dose number as evidence of earlier doses, and says that they are not entered', () => {
    const rows = listRows('1964-05-20', [{vaccineCode: 'shingrix', doseNumber: 2}]);

    expect(findRow(rows, 'herpesZoster')).toMatchObject({
      status: 'noFurtherDose',
      enteredCount: 1,
      hasImpliedDoses: true,
    });
  });

  it('reports an entry with a superseded vaccine as excluded', () => {
    const rows = listRows('1964-05-20', [{vaccineCode: 'zostavax'}]);

    expect(findRow(rows, 'herpesZoster').excludedCount).toBe(1);
  });

  it('asks for no polio booster after one in adolescence', () => {
    const doses = buildDoses(
      'polio-oral-opv',
      '1964-11-02',
      '1965-01-04',
      '1965-11-01',
      '1974-11-04',
    );

    expect(describeRow(listRows('1964-05-20', doses), 'polio')).toBe('4 of 4, next none');
  });
});

it('never shows a full count on an open row, whatever the entries', () => {
  const doseArbitrary = fc.record({
    vaccineCode: fc.constantFrom(...VACCINES.map(({code}) => code)),
    agePercent: fc.integer({min: 0, max: 100}),
    doseNumber: fc.constantFrom(null, 1, 2, 3, 9),
  });
  const ageDaysArbitrary = fc.oneof(fc.nat(800), fc.nat(7000), fc.nat(33000));

  fc.assert(
    fc.property(
      ageDaysArbitrary,
      fc.array(doseArbitrary, {maxLength: 40, size: 'max'}),
      (ageDays, doses) => {
        const birthDate = addDays('2027-01-11', -ageDays);
        const datedDoses = doses.map(({agePercent, ...dose}) => ({
          ...dose,
          date: addDays(birthDate, Math.floor((ageDays * agePercent) / 100)),
        }));

        const openRows = listRows(birthDate, datedDoses).filter(({status}) => status === 'open');

        expect(openRows.filter(row => row.enteredCount >= row.expectedCount)).toEqual([]);
      },
    ),
  );
});
