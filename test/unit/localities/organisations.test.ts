import {expect, it} from 'vitest';

import {findOrganisationRows} from '../../../server/src/localities/organisations';

const buildRow = (name, overrides = {}) => ({
  name,
  postcode: '80200',
  stateCode: 'BY',
  regionCode: '091',
  ...overrides,
});

const listOrganisations = rows => [...findOrganisationRows(rows)].map(row => row.name);

it.each(['Muster AG', 'Muster & Söhne', 'Finanzamt Nord', 'Stadt Musterstadt', 'Kreissparkasse'])(
  'takes "%s" for an organisation',
  name => {
    expect(listOrganisations([buildRow(name)])).toEqual([name]);
  },
);

it.each(['Freiamt', 'Freigericht', 'Niederkassel', 'Hohenkammer', 'Untergruppenbach', 'Krems II'])(
  'takes "%s" for a place',
  name => {
    expect(listOrganisations([buildRow(name)])).toEqual([]);
  },
);

it('takes any name that shares a postcode with a firm for an organisation', () => {
  expect(listOrganisations([buildRow('Muster AG'), buildRow('Huber')])).toContain('Huber');
});

it('takes a row without the region code of its state for an organisation', () => {
  const rows = [
    buildRow('Stadt Wehlen', {postcode: '01829', stateCode: 'SN', regionCode: '00'}),
    buildRow('Huber', {postcode: '01050', stateCode: 'SN', regionCode: ''}),
  ];

  expect(listOrganisations(rows)).toEqual(['Huber']);
});

it("keeps a town's row that shares its postcode with a firm", () => {
  const rows = [
    buildRow('Potsdam', {postcode: '14461', stateCode: 'BB', regionCode: '00'}),
    buildRow('Muster AG', {postcode: '14461', stateCode: 'BB', regionCode: ''}),
  ];

  expect(listOrganisations(rows)).toEqual(['Muster AG']);
});
