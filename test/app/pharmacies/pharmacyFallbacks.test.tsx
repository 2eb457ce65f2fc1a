import {screen, waitFor} from '@testing-library/react-native';

import {readSetting} from '../../../src/features/core/settings/settingsRepository';
import {
  LAST_LOCATION_SETTING,
  LAST_PLACE_SETTING,
} from '../../../src/features/pharmacies/searchAreaSettings';
import {buildLocality} from '../../support/pharmacyBuilders';
import {findPharmacyRow, renderPharmacies, searchPlace} from '../../support/pharmacyScreens';
import {restartApp} from '../../support/renderApp';
import {pressButton, updateDevice} from '../../support/userActions';

const CACHE_NOTICE = 'Last updated 11 Jan 2027, 10:00. This may be outdated.';

const waitForSetting = ({services}, setting) =>
  waitFor(async () => expect(await readSetting(services.database, setting)).not.toBeNull());

const loadNearbyList = async (response = {}) => {
  const app = await renderPharmacies(response);
  await waitForSetting(app, LAST_LOCATION_SETTING);
  return app;
};

const restartWithDeviceState = (app, deviceState) =>
  restartApp(app, () => app.device.updateState(deviceState));

describe('offline', () => {
  it('recomputes the status from the last list after a cold start', async () => {
    const app = await loadNearbyList();

    await restartWithDeviceState(app, {
      isConnected: false,
      currentTime: new Date('2027-01-12T17:40+01:00'),
    });

    await screen.findByText(CACHE_NOTICE);
    expect(await screen.findByText('Closes in 20 min')).toBeOnTheScreen();
  });

  it('shows the last list with distances from the new position after moving', async () => {
    const app = await loadNearbyList();

    await restartWithDeviceState(app, {isConnected: false, position: {lat: 52.5771, lon: 13.3846}});

    await screen.findByText(/saved for another location/);
    expect(await findPharmacyRow('Stadt-Apotheke')).toHaveAccessibleName(/, 5 km, /);
  });

  it('replaces the list of another location when the connection returns', async () => {
    const app = await loadNearbyList();
    await restartWithDeviceState(app, {isConnected: false, position: {lat: 52.5771, lon: 13.3846}});
    await screen.findByText(CACHE_NOTICE);

    await updateDevice(app.device, {isConnected: true});

    expect(await screen.findByText('Near you')).toBeOnTheScreen();
  });

  it('shows the last searched place after a cold start without location access', async () => {
    const app = await renderPharmacies({localities: [buildLocality()]}, {isLocationAllowed: false});
    await searchPlace('10115');
    await waitForSetting(app, LAST_PLACE_SETTING);

    await restartWithDeviceState(app, {isConnected: false});

    await screen.findByText(CACHE_NOTICE);
    expect(screen.getByText('Near 10115 Berlin')).toBeOnTheScreen();
  });

  it('finds a searched place again by its postcode', async () => {
    const app = await renderPharmacies({
      localities: [buildLocality({name: 'Klocksin', postcode: '17194'})],
    });
    await searchPlace('Klocksin');
    await waitForSetting(app, LAST_PLACE_SETTING);
    await updateDevice(app.device, {isConnected: false});

    await searchPlace('17194');

    await screen.findByText(CACHE_NOTICE);
    expect(screen.getByText('Near 17194 Klocksin')).toBeOnTheScreen();
  });

  it('shows the offline message for a search that is not cached', async () => {
    const {device} = await loadNearbyList();
    await updateDevice(device, {isConnected: false});

    await searchPlace('Hamburg');

    expect(await screen.findByText('Connect to the internet and try again.')).toBeOnTheScreen();
  });

  it('shows "Duty unknown" with a number to call when the cached roster ended yesterday', async () => {
    const app = await loadNearbyList({dutyRosterValidUntil: '2027-01-12T08:00:00+01:00'});

    await restartWithDeviceState(app, {
      isConnected: false,
      currentTime: new Date('2027-01-13T23:00+01:00'),
    });

    await screen.findByText('Duty unknown');
    expect(screen.getByRole('button', {name: 'Call 22833'})).toBeOnTheScreen();
  });

  it('shows "Duty unknown" when the cached response is older than the duty horizon', async () => {
    const app = await loadNearbyList({dutyRosterValidUntil: '2027-12-31T08:00:00+01:00'});

    await restartWithDeviceState(app, {
      isConnected: false,
      currentTime: new Date('2027-03-01T23:00+01:00'),
    });

    expect(await screen.findByText('Duty unknown')).toBeOnTheScreen();
  });

  it('dials the emergency numbers with nothing cached', async () => {
    const {device} = await renderPharmacies({}, {isConnected: false});
    await screen.findByText('No connection');

    await pressButton(/^Call 112,/);
    await pressButton(/^Call 116117,/);
    await pressButton(/^Call 22833, .* 69 cents/);

    expect(device.getState().openedUrls).toEqual(['tel:112', 'tel:116117', 'tel:22833']);
  });
});

it('shows the cached list with the notice when the backend fails', async () => {
  const app = await loadNearbyList();
  app.backend.fault = 'serverError';

  await restartApp(app);

  await screen.findByText('Apobell cannot be reached');
  expect(await findPharmacyRow('Stadt-Apotheke')).toBeOnTheScreen();
});

describe('the position', () => {
  it('can be requested again after a failed fix', async () => {
    const {device} = await renderPharmacies({}, {position: null});
    await screen.findByText('Your location was not found');
    await updateDevice(device, {position: {lat: 52.53, lon: 13.38}});

    await pressButton('Locate again');

    expect(await findPharmacyRow('Stadt-Apotheke')).toBeOnTheScreen();
  });

  it('is used without a new prompt after access was allowed in the system settings', async () => {
    const {device, standIns} = await renderPharmacies({}, {isLocationAllowed: false});
    await screen.findByRole('button', {name: 'Allow location'});
    const getCurrentPosition = jest.spyOn(standIns.geolocation, 'getCurrentPosition');

    await updateDevice(device, {isLocationAllowed: true, lifecycleState: 'active'});

    await findPharmacyRow('Stadt-Apotheke');
    expect(getCurrentPosition).not.toHaveBeenCalled();
  });
});
