import {selectMatch} from '../../../server/src/duties/pharmacyMatching';

const ROSTER_PHARMACY = {
  name: 'Löwen-Apotheke',
  street: 'Hauptstr. 1',
  postcode: '10115',
  phone: '+493023125001',
  isPositionApproximate: false,
};
const UNPOSITIONED_PHARMACY = {...ROSTER_PHARMACY, isPositionApproximate: true};

const buildCandidate = overrides => ({
  name: 'Löwen-Apotheke',
  street: null,
  postcode: '10115',
  phone: null,
  distanceKm: 0.06,
  ...overrides,
});

it.each([
  ['another spelling', {name: 'Loewenapotheke OHG, Inh. A. Muster'}],
  ['a longer name', {name: 'Löwen-Apotheke am Markt'}],
  ['a former name at the same address', {name: 'Adler-Apotheke', street: 'Hauptstraße 1'}],
  ['a former name with the same phone number', {name: 'Adler-Apotheke', phone: '+493023125001'}],
  ['a former name in the same building', {name: 'Adler-Apotheke', distanceKm: 0.01}],
  ['the only nearby pharmacy when it has no name', {name: null}],
  ['the same name and postcode 600 m away', {distanceKm: 0.6}],
])('matches %s', (_description, overrides) => {
  const candidate = buildCandidate(overrides);

  expect(selectMatch(ROSTER_PHARMACY, [candidate])).toBe(candidate);
});

it.each([
  ['a neighbour with another name', {name: 'Adler-Apotheke'}],
  ['a namesake in another street', {street: 'Ringweg 4', distanceKm: 0.6}],
  ['a namesake 3 km away', {distanceKm: 3}],
])('does not match %s', (_description, overrides) => {
  expect(selectMatch(ROSTER_PHARMACY, [buildCandidate(overrides)])).toBeUndefined();
});

it('prefers the same name to a shorter distance', () => {
  const candidates = [
    buildCandidate({name: 'Adler-Apotheke', distanceKm: 0}),
    buildCandidate({distanceKm: 0.09}),
  ];

  expect(selectMatch(ROSTER_PHARMACY, candidates)).toBe(candidates[1]);
});

it("ignores closeness to a postcode's centre", () => {
  expect(
    selectMatch(UNPOSITIONED_PHARMACY, [buildCandidate({name: null, distanceKm: 0})]),
  ).toBeUndefined();
});

it('does not choose between namesakes without a position', () => {
  const candidates = [buildCandidate({distanceKm: 1}), buildCandidate({distanceKm: 4})];

  expect(selectMatch(UNPOSITIONED_PHARMACY, candidates)).toBeUndefined();
});
