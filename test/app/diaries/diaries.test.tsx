import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Bar, Curve} from 'victory-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {
  buildBloodSugarEntry,
  buildMenstrualEntry,
  buildMigraineEntry,
  buildWeightEntry,
} from '../../support/diaryBuilders';
import {openChart, openDiaries, saveBloodPressure} from '../../support/diaryScreens';
import {ANNA, BEN} from '../../support/profileBuilders';
import {
  pickDateTime,
  pressButton,
  pressControl,
  pressTab,
  typeText,
} from '../../support/userActions';

describe('chart screen', () => {
  it('shows two lines and the mean after blood pressure is entered for three days', async () => {
    await openDiaries();
    for (const [date, systolic, diastolic] of [
      ['2027-01-08', '120', '80'],
      ['2027-01-09', '130', '85'],
      ['2027-01-10', '140', '90'],
    ]) {
      await pressButton('Add entry: Blood pressure');
      await pickDateTime('Date', date);
      await saveBloodPressure(systolic, diastolic);
    }

    await pressButton(/^Blood pressure,/);

    expect(await screen.findByLabelText(/^Average: 130 over 85/)).toHaveTextContent(/130\/85 mmHg/);
    // A curved line could overshoot its points.
    expect(screen.UNSAFE_getAllByType(Curve).map(({props}) => props.interpolation)).toEqual([
      'linear',
      'linear',
    ]);
  });

  it('shows the reading nearest to a tap', async () => {
    await openChart('Weight', [
      buildWeightEntry({recordedAt: '2026-12-14T08:00', weightKg: 72}),
      buildWeightEntry({recordedAt: '2027-01-10T08:00', weightKg: 70}),
    ]);

    fireEvent(screen.getByLabelText(/^Line chart/), 'responderRelease', {
      nativeEvent: {locationX: 50, locationY: 100},
    });

    // Once in the history and once in the tooltip.
    expect(screen.getAllByText('14 Dec 2026, 08:00')).toHaveLength(2);
  });

  it('draws one bar for each day with migraine', async () => {
    await openChart('Migraine', [
      buildMigraineEntry({recordedAt: '2027-01-04T22:00', durationMinutes: 600}),
      buildMigraineEntry({recordedAt: '2027-01-09T08:00'}),
    ]);

    expect(screen.UNSAFE_getAllByType(Bar)).toHaveLength(3);
  });

  it('marks migraine and bleeding in one calendar, and adds an entry to a chosen day', async () => {
    await openChart('Period', [
      buildMigraineEntry({recordedAt: '2026-12-29T22:00', durationMinutes: 600}),
      buildMenstrualEntry({recordedAt: '2026-12-30T08:00'}),
    ]);

    await pressButton('Previous month');
    await pressControl('radio', /30 December, Migraine, Bleeding$/);
    await pressButton('Add an entry for 30 Dec');

    expect(await screen.findByLabelText('Date, 30 Dec 2026')).toBeOnTheScreen();
  });

  it('shows "Not enough data" for a range with one entry', async () => {
    await openChart('Weight', [
      buildWeightEntry(),
      buildWeightEntry({recordedAt: '2027-01-04T08:00'}),
    ]);

    await pressTab('7 days');

    expect(await screen.findByText('Not enough data')).toBeOnTheScreen();
  });

  it('steps back to the readings of earlier dates', async () => {
    await openChart(
      'Weight',
      [80, 82].map(weightKg => buildWeightEntry({recordedAt: '2026-12-01T08:00', weightKg})),
    );

    await pressButton('Earlier dates');

    expect(await screen.findByLabelText('Average: 81.0 kilograms')).toBeOnTheScreen();
  });

  it('lists an entry that is added while earlier dates are shown', async () => {
    await openChart('Weight', [buildWeightEntry({recordedAt: '2026-12-01T08:00', weightKg: 80})]);
    await pressButton('Earlier dates');

    await pressButton('Add entry');
    await typeText('Weight (kg)', '79.4');
    await pressButton('Save');

    expect(await screen.findByRole('button', {name: /^79.4 kilograms/})).toBeOnTheScreen();
  });

  it('draws the extremes when all readings merge into one point', async () => {
    await openChart(
      'Blood sugar',
      Array.from({length: 61}, (_, index) => buildBloodSugarEntry({glucoseMgPerDl: 60 + index})),
    );

    expect(screen.UNSAFE_getByType(Bar).props.datum).toMatchObject({y0: 60, y: 120});
  });

  it('loads older entries at the end of the history', async () => {
    await openChart(
      'Weight',
      Array.from({length: 130}, () => buildWeightEntry({recordedAt: '2020-01-01T08:00'})),
    );
    const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
    expect(getList().props.data).toHaveLength(100);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(130));
  });

  it("does not show one profile's entries under another", async () => {
    await openChart('Weight', [buildWeightEntry()], {profiles: [ANNA, BEN]});

    await pressButton(/^Switch profile/);
    await pressControl('radio', /^Ben/);

    expect(await screen.findByText('Add your weight to see how it changes.')).toBeOnTheScreen();
  });

  it('schedules the daily reminder from the next morning', async () => {
    const {device} = await openChart('Weight', [], {
      deviceState: {notificationPermission: 'undetermined'},
    });

    await pressControl('switch', 'Daily reminder');

    await waitFor(() => {
      const {notificationPermission, pendingNotifications} = device.getState();
      expect(notificationPermission).toBe('granted');
      expect(pendingNotifications).toContainEqual(
        expect.objectContaining({date: new Date('2027-01-12T08:00:00+01:00')}),
      );
    });
  });
});

it('gives every control of the diary screens a role and a distinct name', async () => {
  await openDiaries([90, 100].map(glucoseMgPerDl => buildBloodSugarEntry({glucoseMgPerDl})));
  expect(findAccessibilityViolations()).toEqual([]);

  for (const name of [
    'Blood pressure',
    'Blood sugar',
    'Weight',
    'Temperature',
    'Migraine',
    'Period',
  ]) {
    await pressButton(`Add entry: ${name}`);
    await screen.findByLabelText('Save');
    expect(findAccessibilityViolations()).toEqual([]);
    await pressButton('Back');
  }

  await pressButton(/^Blood sugar,/);
  await screen.findByLabelText('Daily reminder');
  expect(findAccessibilityViolations()).toEqual([]);
});
