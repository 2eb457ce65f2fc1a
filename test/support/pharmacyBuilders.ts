export const buildWeeklyHours = (from = '08:00', to = '18:00', weekdays = [1, 2, 3, 4, 5, 6]) =>
  weekdays.map(weekday => ({weekday, from, to}));

/** Lies at the simulated phone's default position, and opens Monday to Saturday 08:00-18:00. */
export const buildPharmacy = (overrides = {}) => ({
  id: 'stadt',
  name: 'Stadt-Apotheke',
  street: 'Hauptstr. 1',
  postcode: '10115',
  town: 'Berlin',
  stateCode: 'BE',
  lat: 52.5321,
  lon: 13.3846,
  phone: '+49 30 23125001',
  openingHours: buildWeeklyHours(),
  holidayHours: [],
  duties: [],
  ...overrides,
});

const KM_PER_LATITUDE_DEGREE = 111.195;

/** Lies `distanceKm` north of the simulated phone's default position. */
export const buildPharmacyAtDistance = (name, distanceKm, overrides = {}) =>
  buildPharmacy({id: name, name, lat: 52.5321 + distanceKm / KM_PER_LATITUDE_DEGREE, ...overrides});

/** Covers the night from Monday 11 January 2027 to Tuesday. */
export const buildDuty = (overrides = {}) => ({
  start: '2027-01-11T18:00:00+01:00',
  end: '2027-01-12T08:00:00+01:00',
  kind: 'standby',
  ...overrides,
});

export const buildLocality = (overrides = {}) => ({
  name: 'Berlin',
  postcode: '10115',
  district: 'Berlin',
  lat: 52.5321,
  lon: 13.3846,
  ...overrides,
});

export const buildPharmacyResponse = (overrides = {}) => ({
  localities: [],
  pharmacies: [buildPharmacy()],
  alternativePharmacies: [],
  dutyRosterValidUntil: '2027-01-25T08:00:00+01:00',
  ...overrides,
});
