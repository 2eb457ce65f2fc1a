import {screen} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {buildDuty, buildPharmacy} from '../../support/pharmacyBuilders';
import {findPharmacyRow, renderPharmacies, TUESDAY_NIGHT} from '../../support/pharmacyScreens';
import {restartApp} from '../../support/renderApp';
import {pressButton, pressControl} from '../../support/userActions';

const CONTACT_DETAILS = {email: 'info@stadt.example', web: 'https://stadt.example/'};

const openDetail = async (overrides = {}, deviceState = {}) => {
  const app = await renderPharmacies({pharmacies: [buildPharmacy(overrides)]}, deviceState);
  await pressControl('checkbox', 'On duty now');
  await pressButton(/^Stadt-Apotheke, /);
  await screen.findByText('Opening hours');
  return app;
};

it('opens the dialer with the number of the pharmacy', async () => {
  const {device} = await openDetail();

  await pressButton('Call');

  expect(device.getState().openedUrls).toEqual(['tel:+493023125001']);
});

it('hands directions, e-mail and website to the system', async () => {
  const {device} = await openDetail(CONTACT_DETAILS);

  await pressButton('Directions');
  await pressControl('link', 'E-mail, info@stadt.example');
  await pressControl('link', 'Website, stadt.example');

  expect(device.getState().openedUrls).toEqual([
    'geo:52.5321,13.3846',
    'mailto:info@stadt.example',
    'https://stadt.example/',
  ]);
});

it('asks for directions by address when the position is approximate', async () => {
  const {device} = await openDetail({isPositionApproximate: true});

  await pressButton('Directions');

  expect(device.getState().openedUrls.map(decodeURIComponent)).toEqual([
    'geo:0,0?q=Stadt-Apotheke, Hauptstr. 1, 10115 Berlin',
  ]);
});

it('offers no call without a phone number', async () => {
  await openDetail({phone: null});

  expect(screen.queryByRole('button', {name: 'Call'})).toBeNull();
});

it('marks the public holidays among the next seven days', async () => {
  await openDetail({}, {currentTime: new Date('2026-12-25T10:00+01:00')});

  expect(screen.getAllByText(/public holiday\)$/).map(text => text.props.children)).toEqual([
    'Friday (today, public holiday)',
    'Saturday (public holiday)',
  ]);
});

it('lists an upcoming duty period with both of its days', async () => {
  await openDetail({duties: [buildDuty()]});

  expect(screen.getByText(/11 Jan, 18:00 to Tue,? 12 Jan, 08:00/)).toBeOnTheScreen();
});

it.each([
  ['standby', /^Ring the night bell/],
  ['onCall', /^Call first/],
])('tells the visitor what to do during %s duty', async (kind, expectedAdvice) => {
  await openDetail({duties: [buildDuty({kind})]}, {currentTime: TUESDAY_NIGHT});

  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
});

it('gives every control a role and a distinct name', async () => {
  await openDetail({...CONTACT_DETAILS, duties: [buildDuty()]});

  expect(findAccessibilityViolations()).toEqual([]);
});

describe('the favourite', () => {
  const saveFavourite = async overrides => {
    const app = await openDetail(overrides);
    await pressButton('Save as my pharmacy');
    await screen.findByRole('button', {name: 'Remove as my pharmacy'});
    return app;
  };

  it('can be removed', async () => {
    await saveFavourite({});

    await pressButton('Remove as my pharmacy');

    expect(await screen.findByRole('button', {name: 'Save as my pharmacy'})).toBeOnTheScreen();
  });

  it('does not show a duty from the roster at the time of saving', async () => {
    const app = await saveFavourite({duties: [buildDuty()]});
    // A reachable server would supply the duty again.
    app.backend.fault = 'serverError';

    await restartApp(app, () =>
      app.device.updateState({isLocationAllowed: false, currentTime: TUESDAY_NIGHT}),
    );

    expect(await findPharmacyRow('Stadt-Apotheke')).toHaveAccessibleName(
      /My pharmacy, Closed, opens 08:00, duty unknown/,
    );
  });
});

it('names the source with its licence and date', async () => {
  const source = {
    kind: 'pharmacies',
    name: 'OpenStreetMap',
    licence: 'ODbL',
    date: '2027-01-04',
    isDemo: false,
  };

  await renderPharmacies({}, {}, {'/sources': [source]});
  await findPharmacyRow('Stadt-Apotheke');

  expect(
    await screen.findByText('Pharmacies: OpenStreetMap (ODbL), as of 4 Jan 2027'),
  ).toBeOnTheScreen();
});
