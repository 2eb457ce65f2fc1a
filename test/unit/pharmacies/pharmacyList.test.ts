import {describe, expect, it} from 'vitest';

import {buildPharmacyList, listMapEntries} from '../../../src/features/pharmacies/pharmacyList';
import {
  buildDuty,
  buildPharmacyAtDistance,
  buildPharmacyResponse,
  buildWeeklyHours,
} from '../../support/pharmacyBuilders';

const POSITION = {lat: 52.5321, lon: 13.3846};
const NOON = new Date('2027-01-11T12:00+01:00');
const NIGHT = new Date('2027-01-12T02:00+01:00');
const ON_DUTY = {duties: [buildDuty()]};

const buildList = (response, {mode = 'position', locality, ...options} = {}) =>
  buildPharmacyList(
    {
      mode,
      origin: mode === 'place' ? {...POSITION, placeName: 'Klocksin', locality} : POSITION,
      response: buildPharmacyResponse(response),
    },
    {statusTime: NOON, isFiltered: true, favourite: null, ...options},
  );

const listNames = list => list.entries.map(entry => entry.pharmacy.name);

const RURAL_RESPONSE = {
  pharmacies: [buildPharmacyAtDistance('Adler', 6, {nearest: true})],
  alternativePharmacies: [
    buildPharmacyAtDistance('Bären', 12),
    buildPharmacyAtDistance('Dom', 40, ON_DUTY),
    buildPharmacyAtDistance('City', 24, ON_DUTY),
  ],
};

const TOWN_RESPONSE = {
  pharmacies: [
    buildPharmacyAtDistance('Bären', 2),
    buildPharmacyAtDistance('Adler', 1),
    buildPharmacyAtDistance('City', 3, {openingHours: null}),
    buildPharmacyAtDistance('Dom', 4, ON_DUTY),
  ],
  alternativePharmacies: [buildPharmacyAtDistance('Engel', 24, ON_DUTY)],
};

describe('a town with pharmacies', () => {
  it('sorts by the distance from the exact position', () => {
    expect(listNames(buildList(TOWN_RESPONSE, {isFiltered: false}))).toEqual([
      'Adler',
      'Bären',
      'City',
      'Dom',
    ]);
  });

  it('keeps only the pharmacies that can serve', () => {
    expect(listNames(buildList(TOWN_RESPONSE, {statusTime: NIGHT}))).toEqual(['Dom']);
  });

  it('counts hidden closed and unknown pharmacies separately', () => {
    expect(buildList(TOWN_RESPONSE, {statusTime: NIGHT}).hiddenCounts).toEqual({
      closed: 2,
      unknown: 1,
    });
  });
});

describe('no pharmacy within 5 km', () => {
  it('lists only the nearest pharmacy for a searched place', () => {
    expect(buildList(RURAL_RESPONSE, {mode: 'place'}).entries).toMatchObject([
      {pharmacy: {name: 'Adler'}, isNearest: true},
    ]);
  });

  it('adds the alternatives within 20 km for the position of the phone', () => {
    expect(listNames(buildList(RURAL_RESPONSE))).toEqual(['Adler', 'Bären']);
  });

  it('follows a closed nearest pharmacy with the closest one on duty', () => {
    expect(buildList(RURAL_RESPONSE, {mode: 'place', statusTime: NIGHT}).entries).toMatchObject([
      {pharmacy: {name: 'Adler'}, isNearest: true, status: {kind: 'closed'}},
      {pharmacy: {name: 'City'}, isAlternative: true, distanceKm: expect.closeTo(24)},
    ]);
  });

  it('labels the pharmacy that is nearest to the exact position', () => {
    const list = buildList({
      ...RURAL_RESPONSE,
      alternativePharmacies: [buildPharmacyAtDistance('Bären', 5.8)],
    });

    expect(list.entries.filter(entry => entry.isNearest)).toMatchObject([
      {pharmacy: {name: 'Bären'}},
    ]);
  });

  it('labels no pharmacy as nearest in a response for another area', () => {
    const list = buildList(RURAL_RESPONSE, {mode: 'otherArea'});

    expect(list.entries.map(entry => entry.isNearest)).toEqual([undefined, undefined]);
  });

  it('returns no entries for an empty response', () => {
    expect(buildList({pharmacies: []}).entries).toEqual([]);
  });
});

describe('the favourite', () => {
  it('comes first and appears once', () => {
    const list = buildList(TOWN_RESPONSE, {
      favourite: {pharmacy: buildPharmacyAtDistance('Dom', 4)},
    });

    expect(listNames(list)).toEqual(['Dom', 'Adler', 'Bären']);
  });

  it('does not precede a nearer pharmacy on the map', () => {
    const list = buildList(TOWN_RESPONSE, {
      favourite: {pharmacy: buildPharmacyAtDistance('Dom', 4)},
    });

    expect(listNames({entries: listMapEntries(list)})).toEqual(['Adler', 'Bären', 'Dom']);
  });

  it('ignores the filter', () => {
    const list = buildList(TOWN_RESPONSE, {
      statusTime: NIGHT,
      favourite: {pharmacy: buildPharmacyAtDistance('Bären', 2)},
    });

    expect(listNames(list)).toEqual(['Bären', 'Dom']);
  });

  it('takes its duties from the response', () => {
    const list = buildList(TOWN_RESPONSE, {
      statusTime: NIGHT,
      favourite: {pharmacy: buildPharmacyAtDistance('Dom', 4)},
    });

    expect(list.entries[0].status.kind).toBe('standby');
  });

  it('is left out of a search for a place elsewhere', () => {
    const list = buildList(RURAL_RESPONSE, {
      mode: 'place',
      favourite: {pharmacy: buildPharmacyAtDistance('Zentral', 300)},
    });

    expect(listNames(list)).toEqual(['Adler']);
  });
});

describe('the first to open', () => {
  const buildEarlyOpener = (name, distanceKm, from) =>
    buildPharmacyAtDistance(name, distanceKm, {openingHours: buildWeeklyHours(from)});

  const listFirstToOpen = (pharmacies, statusTime = NIGHT) =>
    listNames({
      entries: buildList({pharmacies}, {statusTime}).entries.filter(entry => entry.isFirstToOpen),
    });

  it('is the nearest of those nearby that open earliest', () => {
    const pharmacies = [
      buildEarlyOpener('Adler', 1, '08:00'),
      buildEarlyOpener('Bären', 3, '07:30'),
      buildEarlyOpener('City', 4, '07:30'),
      buildEarlyOpener('Dom', 24, '06:00'),
    ];

    expect(listFirstToOpen(pharmacies)).toEqual(['Bären']);
  });

  it('may be one whose partial duty starts that evening', () => {
    const duties = [
      buildDuty({start: '2027-01-11T20:00:00+01:00', end: '2027-01-11T22:00:00+01:00'}),
    ];
    const pharmacies = [
      buildPharmacyAtDistance('Adler', 1),
      buildPharmacyAtDistance('Bären', 3, {duties}),
    ];

    expect(listFirstToOpen(pharmacies, new Date('2027-01-11T19:00+01:00'))).toEqual(['Bären']);
  });

  it('is not named while a pharmacy nearby can serve', () => {
    expect(listFirstToOpen(TOWN_RESPONSE.pharmacies)).toEqual([]);
  });

  it('is not counted as hidden', () => {
    expect(buildList({}, {statusTime: NIGHT}).hiddenCounts.closed).toBe(0);
  });
});

it('lists a closed pharmacy that was searched by name', () => {
  const list = buildList(TOWN_RESPONSE, {
    mode: 'place',
    locality: {pharmacyId: 'Adler'},
    statusTime: NIGHT,
  });

  expect(listNames(list)).toEqual(['Adler', 'Dom']);
});

it.each([
  ['2027-01-18T17:40+01:00', 'open'],
  ['2027-01-18T07:40+01:00', 'closed'],
])('shows no countdown for the later time %s', (time, expectedKind) => {
  const list = buildList({}, {statusTime: new Date(time), isLaterTime: true});

  expect(list.entries[0].status.kind).toBe(expectedKind);
});
