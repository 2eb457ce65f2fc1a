import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {writeSetting} from '../../../src/features/core/settings/settingsRepository';
import {FAVOURITE_PHARMACY_SETTING} from '../../../src/features/pharmacies/favouritePharmacySetting';
import {
  buildDuty,
  buildLocality,
  buildPharmacy,
  buildPharmacyAtDistance,
  buildPharmacyResponse,
} from '../../support/pharmacyBuilders';
import {
  findPharmacyRow,
  renderPharmacies,
  searchPlace,
  TUESDAY_NIGHT,
} from '../../support/pharmacyScreens';
import {renderApp} from '../../support/renderApp';
import {pressButton, updateDevice} from '../../support/userActions';

it('finds a pharmacy from the welcome screen, without a profile', async () => {
  await renderApp({profiles: [], routes: {'/pharmacies': buildPharmacyResponse()}});

  await pressButton('Find a pharmacy now');
  await pressButton(/^Stadt-Apotheke, /);

  expect(await screen.findByRole('button', {name: 'Directions'})).toBeOnTheScreen();
});

it('links to the duty search when nothing can serve', async () => {
  const {device} = await renderPharmacies({}, {currentTime: TUESDAY_NIGHT});

  await pressButton('Search duties on aponet.de');

  expect(device.getState().openedUrls).toEqual(['https://www.aponet.de/apotheke/notdienstsuche']);
});

it('mentions unknown duty without a banner while a pharmacy is open', async () => {
  await renderPharmacies({dutyRosterValidUntil: null});

  await screen.findByText('Duty unknown');
  expect(screen.queryByText(/We have no current roster/)).toBeNull();
});

it('lists the pharmacies of a doubtful place after it is confirmed', async () => {
  const suggestions = [
    buildLocality({name: 'Geising', postcode: '01778', correction: 'corrected'}),
  ];
  await renderPharmacies(({q}) => (q ? {suggestions, pharmacies: []} : {}));
  await searchPlace('Giesing');
  await screen.findByText(/^No exact match/);

  await pressButton(/^Geising/);

  expect(await screen.findByText('Near 01778 Geising')).toBeOnTheScreen();
});

it('shows no distance for the pharmacy that was searched by name', async () => {
  await renderPharmacies({localities: [buildLocality({pharmacyId: buildPharmacy().id})]});
  await searchPlace('Stadt-Apotheke Berlin');

  await pressButton(/^Stadt-Apotheke, Your search/);

  await screen.findByRole('button', {name: 'Directions'});
  expect(screen.queryByText(/in a straight line/)).toBeNull();
});

it('says that a name was corrected', async () => {
  await renderPharmacies({
    localities: [buildLocality({correction: 'corrected'})],
  });

  await searchPlace('Brelin');

  expect(await screen.findByText('Showing 10115 Berlin instead of “Brelin”.')).toBeOnTheScreen();
});

it('loads the duty of a distant favourite by its rounded position', async () => {
  const favourite = buildPharmacyAtDistance('Adler', 25, {duties: [buildDuty()]});
  const {services} = await renderPharmacies(
    ({lat}) => (Number(lat) === 52.76 ? {pharmacies: [favourite]} : {}),
    {currentTime: TUESDAY_NIGHT},
  );

  await act(() =>
    services.database.runTransaction(transaction =>
      writeSetting(transaction, FAVOURITE_PHARMACY_SETTING, favourite),
    ),
  );

  expect(
    await screen.findByRole('button', {name: /^Adler, My pharmacy, Standby duty/}),
  ).toBeOnTheScreen();
});

describe('a changed list', () => {
  const renderOutdatedList = async () => {
    const response = {pharmacies: [buildPharmacy()]};
    const app = await renderPharmacies(response);
    await findPharmacyRow('Stadt-Apotheke');
    response.pharmacies = [buildPharmacyAtDistance('Adler', 1)];
    return app;
  };

  it('appears after a pull to refresh', async () => {
    await renderOutdatedList();

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await findPharmacyRow('Adler')).toBeOnTheScreen();
  });

  it('appears by itself after five minutes', async () => {
    const {device} = await renderOutdatedList();

    await updateDevice(device, {currentTime: new Date('2027-01-11T10:05+01:00')});

    expect(await findPharmacyRow('Adler')).toBeOnTheScreen();
  });
});
