import {
  findVaccineByProductName,
  parseDiseaseQuery,
  searchVaccines,
} from '../../../src/features/vaccinations/vaccineSearch';
import {VACCINES} from '../../support/vaccinationBuilders';

describe('search', () => {
  const searchCodes = query => searchVaccines(VACCINES, query).map(({code}) => code);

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

  it.each([
    ['MMRV', ['priorix-tetra', 'proquad']],
    ['MMR-V', ['priorix-tetra', 'proquad']],
    ['Pocken', ['pocken-impfstoff']],
    ['Pockenschutzimpfung', ['pocken-impfstoff']],
    ['smallpox', ['pocken-impfstoff']],
    ['BioNTech', ['comirnaty']],
    ['Moderna', ['spikevax']],
    ['BCG', ['bcg']],
    ['OPV', ['polio-oral-opv']],
    ['Polio Schluckimpfung', ['polio-oral-opv']],
    ['Gardasil', ['gardasil', 'gardasil-9']],
    ['Tetanol', ['tetanol', 'tetanol-pur']],
  ])('finds exactly its vaccines for %j', (query, expectedCodes) => {
    expect(searchCodes(query)).toEqual(expectedCodes);
  });

  it.each([
    'Sechsfach',
    '6-fach',
    '6fach Impfung',
    'Sechsfachimpfstoff',
    '6-in-1',
    'DTaP-IPV-Hib-HepB',
  ])('finds the six-fold vaccines by %j', query => {
    expect(searchCodes(query)).toEqual(['hexavac', 'hexyon', 'infanrix-hexa', 'vaxelis']);
  });

  it.each([
    ['Tdap', ['boostrix', 'covaxis', 'tdap-immun', 'repevax']],
    ['Grippeimpfung', ['efluelda', 'influvac']],
    ['flu jab', ['efluelda', 'influvac']],
    ['Zeckenimpfung', ['encepur-erwachsene', 'fsme-immun-junior']],
    ['Vierfach', ['repevax', 'priorix-tetra']],
    ['Meningokokken', ['bexsero', 'nimenrix', 'neisvac-c']],
  ])('includes its vaccines for %j', (query, expectedCodes) => {
    expect(searchCodes(query)).toEqual(expect.arrayContaining(expectedCodes));
  });

  it.each([
    ['Masern', 'masern-impfstoff-ssw'],
    ['Röteln', 'ervevax'],
  ])('lists a single vaccine first for %j', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  it('finds every vaccine by its own name', () => {
    expect(VACCINES.filter(({code, name}) => !searchCodes(name).includes(code))).toEqual([]);
  });
});

it.each([
  ['Diphtherie und Tetanus', ['tetanus', 'diphtheria']],
  ['DPT', ['tetanus', 'diphtheria', 'pertussis']],
  ['Boostrix Polio', []],
  ['', []],
])('reads the query %j as the diseases %j', (query, expectedCodes) => {
  expect(parseDiseaseQuery(query)).toEqual(expectedCodes);
});

it.each([
  ['Influvac Saison 2026/2027', 'influvac'],
  ['PREVENAR 20 Injektionssuspension', 'prevenar-20'],
  ['Boostrix® Polio', 'boostrix-polio'],
  ['BCG-medac', undefined],
  ['Ibuprofen 400', undefined],
])('identifies the product %j as %s', (productName, expectedCode) => {
  expect(findVaccineByProductName(VACCINES, productName)?.code).toBe(expectedCode);
});
