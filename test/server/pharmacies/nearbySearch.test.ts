import {pharmacySearchResponseSchema} from '@apobell/contract/pharmacies';

import {
  BERLIN,
  buildOsmNode,
  KLOCKSIN,
  moveNorth,
  MUNICH,
  setUpPharmacyApi,
} from '../../support/pharmacyFiles';

const api = setUpPharmacyApi();

const buildNodeAt = (distanceKm, index) =>
  buildOsmNode(index, moveNorth(KLOCKSIN, -distanceKm), {name: `${distanceKm} km`});
const buildDutyAt = (distanceKm, period = {}) => ({
  name: `${distanceKm} km`,
  ...moveNorth(KLOCKSIN, -distanceKm),
  ...period,
});
const listNames = pharmacies => pharmacies.map(pharmacy => pharmacy.name);

describe('pharmacies', () => {
  it('lists those within 20 km by distance', async () => {
    await api.importPharmacies([19.9, 4.9, 20.1, 12].map(buildNodeAt));

    expect(listNames(await api.listPharmacies(KLOCKSIN))).toEqual(['4.9 km', '12 km', '19.9 km']);
  });

  it('applies radiusKm', async () => {
    await api.importPharmacies([1, 49.9, 50.1].map(buildNodeAt));

    expect(listNames(await api.listPharmacies({...KLOCKSIN, radiusKm: 50}))).toEqual([
      '1 km',
      '49.9 km',
    ]);
  });

  it('holds only the nearest one when none is within 5 km', async () => {
    await api.importPharmacies([12, 5.1].map(buildNodeAt));

    expect(await api.listPharmacies({q: 'Klocksin'})).toMatchObject([
      {name: '5.1 km', nearest: true},
    ]);
  });

  it('selects the nearest one beyond the radius by kilometres, not degrees', async () => {
    const eastPosition = {lat: KLOCKSIN.lat, lon: KLOCKSIN.lon + 0.44};
    await api.importPharmacies([
      buildNodeAt(30, 1),
      buildOsmNode(2, eastPosition, {name: '29 km'}),
    ]);

    expect(listNames(await api.listPharmacies(KLOCKSIN))).toEqual(['29 km']);
  });

  it('is empty before any pharmacy is imported', async () => {
    expect(await api.listPharmacies()).toEqual([]);
  });

  it('omits duties that are long past or more than 31 days ahead', async () => {
    await api.importRoster(
      ['01-05', '02-10', '02-15'].map(day => ({
        start: `2027-${day} 09:00`,
        end: `2027-${day} 20:00`,
      })),
    );

    const [{duties}] = await api.listPharmacies();

    expect(duties).toMatchObject([{start: '2027-02-10T08:00:00.000Z'}]);
  });

  it('includes the reduced hours of a date exception', async () => {
    await api.importPharmacies([
      buildOsmNode(1, BERLIN, {opening_hours: 'Mo-Fr 08:00-18:00; Dec 24 off'}),
    ]);

    expect(await api.listPharmacies()).toMatchObject([{reducedHours: {'2027-12-24': []}}]);
  });

  it('returns no weekly hours for a pharmacy that opens only on holidays', async () => {
    await api.importPharmacies([buildOsmNode(1, BERLIN, {opening_hours: 'PH 10:00-12:00'})]);

    expect(await api.listPharmacies()).toMatchObject([{openingHours: []}]);
  });

  it('satisfies the contract with quotes and backslashes in a name', async () => {
    const name = 'Apotheke "Zum \\ Bären" }';
    await api.importRoster([{name}]);

    const response = pharmacySearchResponseSchema.parse(await api.searchPharmacies({q: '10115'}));

    expect(listNames(response.pharmacies)).toEqual([name]);
  });
});

describe('alternativePharmacies', () => {
  const listAlternatives = async () =>
    listNames((await api.searchPharmacies(KLOCKSIN)).alternativePharmacies);

  it('holds the omitted pharmacies within the radius and one on duty beyond it', async () => {
    await api.importPharmacies([6, 12, 22, 24].map(buildNodeAt));
    await api.importRoster([buildDutyAt(24)]);

    expect(await listAlternatives()).toEqual(['12 km', '24 km']);
  });

  it('holds the two nearest on duty for each time', async () => {
    await api.importPharmacies([buildNodeAt(1, 1)]);
    await api.importRoster([
      buildDutyAt(24),
      buildDutyAt(30),
      buildDutyAt(35),
      buildDutyAt(90, {start: '2027-01-12 08:30', end: '2027-01-13 08:30'}),
      buildDutyAt(21, {start: '2027-01-20 08:30', end: '2027-01-21 08:30'}),
    ]);

    expect(await listAlternatives()).toEqual(['24 km', '30 km', '90 km']);
  });

  it('reaches the last evening that the app offers, six days ahead', async () => {
    await api.importPharmacies([buildNodeAt(1, 1)]);
    await api.importRoster([buildDutyAt(24, {start: '2027-01-17 23:00', end: '2027-01-18 08:30'})]);

    expect(await listAlternatives()).toEqual(['24 km']);
  });

  it('holds a pharmacy for the night besides two nearer ones that serve from 20:00 to 22:00', async () => {
    const evening = {start: '2027-01-11 20:00', end: '2027-01-11 22:00'};
    await api.importPharmacies([buildNodeAt(1, 1)]);
    await api.importRoster([
      ...[22, 23, 24].map(distanceKm => buildDutyAt(distanceKm, evening)),
      buildDutyAt(40, {start: '2027-01-11 20:00'}),
    ]);

    expect(await listAlternatives()).toEqual(['22 km', '23 km', '40 km']);
  });

  it('ends at 100 km', async () => {
    await api.importRoster([buildDutyAt(1), buildDutyAt(101)]);

    expect(await listAlternatives()).toEqual([]);
  });
});

describe('dutyRosterValidUntil', () => {
  it('is the end of the roster at the searched position, even when past', async () => {
    await api.importRoster([{start: '2027-01-02 08:30', end: '2027-01-03 08:30'}, MUNICH]);

    expect((await api.searchPharmacies(BERLIN)).dutyRosterValidUntil).toBe(
      '2027-01-03T07:30:00.000Z',
    );
  });

  it('is null when only another state has a roster', async () => {
    await api.importRoster([BERLIN]);

    expect((await api.searchPharmacies({q: 'Bernau'})).dutyRosterValidUntil).toBeNull();
  });
});

describe('validation', () => {
  it.each([
    ['', 'lat'],
    ['lat=52', 'lon'],
    ['lat=NaN&lon=13', 'lat'],
    ['lat=91&lon=13', 'lat'],
    ['lat=52&lon=1e999', 'lon'],
    ['lat=52&lon=13&radiusKm=900', 'radiusKm'],
    ['q=Berlin&radiusKm=0', 'radiusKm'],
    ['q=', 'q'],
    ['q=Ber%00lin', 'q'],
  ])('answers "%s" with a 400 that names %s', async (query, parameter) => {
    expect(await api.getJson(`/pharmacies?${query}`)).toMatchObject({
      status: 400,
      body: {error: {message: expect.stringContaining(`${parameter} must be`)}},
    });
  });

  it('refuses a query of 10,000 characters', async () => {
    expect((await api.getJson(`/pharmacies?q=${'a'.repeat(10_000)}`)).status).toBe(400);
  });

  it('finds the nearest pharmacy from the poles, the origin and the antipode', async () => {
    await api.importRoster([BERLIN]);
    const positions = [
      {lat: 90, lon: 180},
      {lat: -90, lon: -180},
      {lat: 0, lon: 0},
      {lat: -BERLIN.lat, lon: BERLIN.lon - 180},
    ];

    const results = await Promise.all(positions.map(position => api.listPharmacies(position)));

    expect(results).toMatchObject(positions.map(() => [{nearest: true}]));
  });
});
