import {buildOsmNode, moveNorth, setUpPharmacyApi} from '../../support/pharmacyFiles';

const TOWNS = {
  Hamburg: {postcode: '20095', stateCode: 'HH', lat: 53.55, lon: 10},
  Kiel: {postcode: '24103', stateCode: 'SH', lat: 54.32, lon: 10.13},
  Essen: {postcode: '45127', stateCode: 'NW', lat: 51.46, lon: 7.01},
  Münster: {postcode: '48143', stateCode: 'NW', lat: 51.96, lon: 7.63},
  München: {postcode: '80331', stateCode: 'BY', lat: 48.14, lon: 11.57},
  Nürnberg: {postcode: '90402', stateCode: 'BY', lat: 49.45, lon: 11.08},
};
const PHARMACIES_PER_TOWN = 30;
export const DUTIES_PER_DAY = 5;

export const listIndexes = count => Array.from({length: count}, (_, index) => index);
export const getDate = dayIndex =>
  new Date(Date.UTC(2027, 0, 11 + dayIndex)).toISOString().slice(0, 10);

/** Day 0 is today, Monday 11 January 2027. */
export const buildDuty = (town, pharmacyIndex, dayIndex) => ({
  name: `${town} ${pharmacyIndex}`,
  ...moveNorth(TOWNS[town], pharmacyIndex * 0.15),
  start: `${getDate(dayIndex)} 08:30`,
  end: `${getDate(dayIndex + 1)} 08:30`,
});

/** Pharmacies 0 to 4 serve on the first day, 5 to 9 on the second, and so on. */
export const buildRoster = (town, dayCount, firstDayIndex = 0) =>
  listIndexes(dayCount * DUTIES_PER_DAY).map(index =>
    buildDuty(
      town,
      index % PHARMACIES_PER_TOWN,
      firstDayIndex + Math.floor(index / DUTIES_PER_DAY),
    ),
  );

/** Today's roster after pharmacy 0 has passed its duty to pharmacy 29. */
export const buildSwappedRoster = town => buildRoster(town, 1).with(0, buildDuty(town, 29, 0));

/** Registers hooks that give each test an API with the pharmacies of `TOWNS` and no roster. */
export const setUpRosterApi = () => {
  const api = setUpPharmacyApi();
  beforeEach(async () => {
    await api.importLocalities(
      Object.entries(TOWNS).map(([name, {postcode, stateCode, lat, lon}]) => [
        postcode,
        name,
        stateCode,
        name,
        lat,
        lon,
      ]),
    );
    await api.importPharmacies(
      Object.keys(TOWNS)
        .flatMap(town => listIndexes(PHARMACIES_PER_TOWN).map(index => buildDuty(town, index, 0)))
        .map(({name, lat, lon}, index) => buildOsmNode(index + 1, {lat, lon}, {name})),
    );
  });

  const searchTown = town => api.searchPharmacies(moveNorth(TOWNS[town], 0));
  const listNamesOnDuty = async town =>
    (await searchTown(town)).pharmacies.flatMap(({name, duties}) => duties.map(() => name));
  const countDuties = async town => (await listNamesOnDuty(town)).length;
  const getValidUntil = async town => (await searchTown(town)).dutyRosterValidUntil;
  const listRosterSources = async () =>
    (await api.getJson('/sources')).body
      .filter(({kind}) => kind === 'duties')
      .map(({name}) => name);

  return {api, searchTown, listNamesOnDuty, countDuties, getValidUntil, listRosterSources};
};
