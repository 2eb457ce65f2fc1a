import {act, fireEvent, screen} from '@testing-library/react-native';

import {COLORS} from '../../../src/shared/theme/colors';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {
  buildDuty,
  buildLocality,
  buildPharmacy,
  buildPharmacyAtDistance,
} from '../../support/pharmacyBuilders';
import {
  findPharmacyRow,
  renderPharmacies,
  searchPlace,
  TUESDAY_NIGHT,
} from '../../support/pharmacyScreens';
import {
  pickDateTime,
  pressButton,
  pressControl,
  pressTab,
  updateDevice,
} from '../../support/userActions';

const TOWN = {
  pharmacies: [
    buildPharmacy(),
    buildPharmacyAtDistance('Mond-Apotheke', 2, {duties: [buildDuty()]}),
    buildPharmacyAtDistance('Park-Apotheke', 3, {openingHours: null}),
  ],
};

const VILLAGE = {
  localities: [buildLocality({name: 'Klocksin', postcode: '17194'})],
  pharmacies: [buildPharmacyAtDistance('Land-Apotheke', 6, {nearest: true})],
  alternativePharmacies: [buildPharmacyAtDistance('Mond-Apotheke', 24, {duties: [buildDuty()]})],
};

const FRANKFURT = {
  localities: [
    buildLocality({
      name: 'Frankfurt am Main',
      postcode: null,
      district: 'Hessen',
      lat: 50.11,
      lon: 8.68,
    }),
    buildLocality({
      name: 'Frankfurt (Oder)',
      postcode: null,
      district: 'Brandenburg',
      lat: 52.34,
      lon: 14.55,
    }),
  ],
  pharmacies: [],
};

const NO_LOCATION = {isLocationAllowed: false};

const openPlaceChooser = async () => {
  await searchPlace('Frankfurt');
  fireEvent(screen.getByLabelText('Place or postcode'), 'submitEditing');
  await screen.findAllByLabelText('Which place do you mean?');
};

describe('with the position of the phone', () => {
  it('changes the chip to "Closes in 20 min" when the clock reaches 17:40', async () => {
    const {device} = await renderPharmacies();
    await screen.findByText('Open');

    await updateDevice(device, {currentTime: new Date('2027-01-11T17:40+01:00')});

    expect(await screen.findByText('Closes in 20 min')).toBeOnTheScreen();
  });

  it('shows "Closes in 20 min" at 16:40 on a phone on London time', async () => {
    await renderPharmacies(
      {},
      {timeZone: 'Europe/London', currentTime: new Date('2027-01-11T16:40Z')},
    );

    expect(await screen.findByText('Closes in 20 min')).toBeOnTheScreen();
  });

  it('dials from a row', async () => {
    const {device} = await renderPharmacies();

    await pressButton(/^Call Stadt-Apotheke/);

    expect(device.getState().openedUrls).toEqual(['tel:+493023125001']);
  });

  it('shows the rows that the filter hides on request', async () => {
    await renderPharmacies(TOWN, {currentTime: TUESDAY_NIGHT});
    await screen.findByText('Not shown: 1 closed, 1 with unknown hours');

    await pressButton('Show all');

    expect(await findPharmacyRow('Stadt-Apotheke')).toHaveAccessibleName(/Closed, opens 08:00/);
  });
});

describe('place search', () => {
  it('lists pharmacies with their status for a postcode when location access is refused', async () => {
    await renderPharmacies(({q}) => ({localities: [buildLocality({postcode: q})]}), NO_LOCATION);
    await screen.findByText('Search by place or postcode');

    await searchPlace(' 10115 ');

    await screen.findByText('Near 10115 Berlin');
    expect(await findPharmacyRow('Stadt-Apotheke')).toHaveAccessibleName(/Open, until 18:00/);
  });

  it('says when no place matches', async () => {
    await renderPharmacies({pharmacies: []}, NO_LOCATION);

    await searchPlace('Atlantis');

    expect(await screen.findByText('No place found')).toBeOnTheScreen();
  });

  it('shows one result labelled "Nearest pharmacy" for a town without a pharmacy', async () => {
    await renderPharmacies(VILLAGE, NO_LOCATION);

    await searchPlace('Klocksin');

    expect(await findPharmacyRow('\\w+-Apotheke')).toHaveAccessibleName(
      /^Land-Apotheke, Nearest pharmacy, Open/,
    );
  });

  it('shows the pharmacy on duty at 24 km below the closed one at 6 km', async () => {
    await renderPharmacies(VILLAGE, {...NO_LOCATION, currentTime: TUESDAY_NIGHT});

    await searchPlace('Klocksin');

    await findPharmacyRow('Mond-Apotheke');
    expect(screen.getAllByText(/^Nearest|-Apotheke$/).map(text => text.props.children)).toEqual([
      'Nearest pharmacy · Opens first',
      'Land-Apotheke',
      'Nearest open or on duty',
      'Mond-Apotheke',
    ]);
  });

  it('loads the pharmacies of the place chosen among several matches', async () => {
    const {backend} = await renderPharmacies(({q}) => (q ? FRANKFURT : {}), NO_LOCATION);
    await searchPlace('Frankfurt');

    await pressButton('Frankfurt (Oder), Brandenburg');

    await screen.findByText('Near Frankfurt (Oder)');
    expect(backend.requests.map(request => request.parameters)).toContainEqual({
      lat: 52.34,
      lon: 14.55,
      radiusKm: 20,
    });
  });
});

describe('a later time', () => {
  it('shows who is on duty tonight at 23:00', async () => {
    await renderPharmacies(TOWN);
    await pressButton('Choose a later time');

    await pressControl('radio', 'Tonight 23:00');

    expect(await findPharmacyRow('\\w+-Apotheke')).toHaveAccessibleName(
      'Mond-Apotheke, Standby duty, until tomorrow 08:00, 2 km, Hauptstr. 1, Berlin',
    );
  });

  it('refuses a time that has passed', async () => {
    await renderPharmacies();
    await pressButton('Choose a later time');

    await pickDateTime('Time', '09:00');

    expect(await screen.findByRole('button', {name: 'Show pharmacies'})).toBeDisabled();
  });

  it('returns to the current time once the chosen time has passed', async () => {
    const {device} = await renderPharmacies();
    await pressButton('Choose a later time');
    await pickDateTime('Time', '12:00');
    await pressButton('Show pharmacies');
    await screen.findByRole('button', {name: 'Change time, currently 12:00'});

    await updateDevice(device, {currentTime: new Date('2027-01-11T17:40+01:00')});

    expect(await screen.findByText('Closes in 20 min')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  const openMap = async () => {
    await pressTab('Map');
    return screen.findByTestId('map');
  };

  afterEach(() => jest.useRealTimers());

  it('colours the markers by status', async () => {
    await renderPharmacies(TOWN, {currentTime: new Date('2027-01-11T17:40+01:00')});

    const map = await openMap();

    expect(map.props.markers).toMatchObject([
      {id: 'stadt', color: COLORS.light.warning},
      {id: 'Mond-Apotheke', color: COLORS.light.success},
    ]);
  });

  it('centres on the only place that matches', async () => {
    await renderPharmacies({localities: [FRANKFURT.localities[0]]}, NO_LOCATION);
    await searchPlace('Frankfurt a. M.');

    expect(await openMap()).toHaveProp('center', {lat: 50.11, lon: 8.68});
  });

  it('shows the row of the selected marker', async () => {
    await renderPharmacies(TOWN);

    fireEvent(await openMap(), 'selectMarker', 'Mond-Apotheke');

    expect(await findPharmacyRow('Mond-Apotheke')).toBeOnTheScreen();
  });

  it('offers the list when tiles fail to load', async () => {
    await renderPharmacies(TOWN);
    fireEvent(await openMap(), 'loadError');

    await pressButton('Show list');

    expect(await findPharmacyRow('Mond-Apotheke')).toBeOnTheScreen();
  });

  it('reports a map that has not loaded after 10 seconds', async () => {
    await renderPharmacies();
    await findPharmacyRow('Stadt-Apotheke');
    jest.useFakeTimers();
    await openMap();

    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByText('The map could not be loaded.')).toBeOnTheScreen();
  });
});

it.each([
  ['list', async () => {}],
  ['map', () => pressTab('Map')],
  ['time sheet', () => pressButton('Choose a later time')],
  ['emergency sheet', () => pressButton('Emergency numbers')],
  ['place chooser sheet', openPlaceChooser],
])('gives every control of the %s a role and a distinct name', async (_view, openView) => {
  await renderPharmacies(({q}) => (q ? FRANKFURT : {...TOWN, dutyRosterValidUntil: null}));
  await findPharmacyRow('Mond-Apotheke');

  await openView();

  expect(findAccessibilityViolations()).toEqual([]);
});
