import {expect, it} from 'vitest';

import {createI18n} from '../../../src/features/localisation/i18n';
import {
  formatAddress,
  formatDistance,
  formatRosterAge,
  formatStatusNote,
  getDistinctiveName,
} from '../../../src/features/pharmacies/pharmacyFormat';
import {buildPharmacy} from '../../support/pharmacyBuilders';

const buildContext = language => ({
  t: createI18n(language).getFixedT(language, 'pharmacies'),
  language,
  currentTime: new Date('2026-12-25T10:00+01:00'),
});

it.each([
  [0.347, '350 m'],
  [0.998, '1 km'],
  [6.04, '6 km'],
  [6.26, '6,3 km'],
  [24.4, '24 km'],
])('formats %s km as %s', (distanceKm, expectedText) => {
  expect(formatDistance(buildPharmacy(), distanceKm, buildContext('de'))).toBe(expectedText);
});

it('formats the distance to an approximate position in whole kilometres', () => {
  expect(
    formatDistance(buildPharmacy({isPositionApproximate: true}), 0.05, buildContext('en')),
  ).toBe('about 1 km');
});

it.each([
  [{kind: 'open'}, /^around the clock$/],
  [{kind: 'open', closesAt: new Date('2026-12-25T17:00Z')}, /^until 18:00$/],
  [{kind: 'open', closesAt: new Date('2026-12-25T23:00Z')}, /^until 24:00$/],
  [{kind: 'standby', dutyEndsAt: new Date('2026-12-26T07:30Z')}, /^until tomorrow 08:30$/],
  [{kind: 'closed', opensAt: new Date('2026-12-28T07:00Z')}, /^opens Mon,? 28 Dec, 08:00$/],
  [{kind: 'unknown', dutyStartsAt: new Date('2026-12-25T19:00Z')}, /^on duty from 20:00$/],
])('describes the next change of %j', (status, expectedText) => {
  expect(formatStatusNote(status, true, buildContext('en'))).toMatch(expectedText);
});

it.each([
  ['2026-12-28T17:30Z', /^until 18:30$/],
  ['2026-12-29T07:30Z', /^until Tue,? 29 Dec, 08:30$/],
])('dates the closing time %s relative to the chosen day', (closesAt, expectedText) => {
  const context = {...buildContext('en'), laterTime: new Date('2026-12-28T18:10+01:00')};

  expect(formatStatusNote({kind: 'open', closesAt: new Date(closesAt)}, true, context)).toMatch(
    expectedText,
  );
});

it.each([
  ['2026-12-24T23:30Z', 'Roster updated today, 00:30'],
  ['2026-12-24T05:00Z', 'Roster updated yesterday, 06:00'],
  ['2026-12-20T05:00Z', 'Roster updated 5 days ago'],
])('gives the age of a roster from %s', (updatedAt, expectedText) => {
  expect(formatRosterAge(new Date(updatedAt), buildContext('en'))).toBe(expectedText);
});

it('omits the unknown parts of an address', () => {
  const pharmacy = buildPharmacy({street: null, postcode: null});

  expect(formatAddress(pharmacy, buildContext('de').t)).toBe('Berlin');
});

it('names only the area when the postcode is derived from the nearest locality', () => {
  const pharmacy = buildPharmacy({street: 'Hauptstr. 1', isPostcodeDerived: true});

  expect(formatAddress(pharmacy, buildContext('de').t)).toBe('Hauptstr. 1, Raum Berlin');
});

it.each([
  ['Apotheke an der Oper', 'Oper'],
  ['Stadt-Apotheke', 'Stadt-Apotheke'],
  ['Apotheke', 'Apotheke'],
])('takes the initials of %s from %s', (name, expectedName) => {
  expect(getDistinctiveName(buildPharmacy({name}))).toBe(expectedName);
});
