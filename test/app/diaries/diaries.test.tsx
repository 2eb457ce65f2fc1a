import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Bar, Curve} from 'victory-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {
  buildBloodSugarEntry,
  buildMenstrualEntry,
  buildMigraineEntry,
  buildWeightEntry,
  listEntryContents,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {storeMedication} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp} from '../../support/renderApp';
import {
  pickDateTime,
  pickOption,
  pressButton,
  pressControl,
  pressTab,
  typeText,
} from '../../support/userActions';

const openDiaries = async (entries = [], options = {}) => {
  const app = await renderApp({
    seedRecords: services => seedDiaryEntries(services, entries),
    ...options,
  });
  await pressTab('My Health');
  await pressButton(/^Diaries/);
  await screen.findByLabelText('Add entry: Weight');
  return app;
};

const openChart = async (name, entries, options) => {
  const app = await openDiaries(entries, options);
  await pressButton(new RegExp(`^${name},`));
  await screen.findByLabelText('Daily reminder');
  return app;
};

const openForm = async name => {
  const app = await openDiaries();
  await pressButton(`Add entry: ${name}`);
  await screen.findByLabelText('Save');
  return app;
};

const saveBloodPressure = async (systolic, diastolic) => {
  await typeText('Systolic (mmHg)', systolic);
  await typeText('Diastolic (mmHg)', diastolic);
  await pressButton('Save');
};

describe('entry form', () => {
  it('blocks saving a blood pressure of 120/130', async () => {
    const {services} = await openForm('Blood pressure');

    await saveBloodPressure('120', '130');

    expect(await screen.findByText(/^Must be greater than the diastolic value/)).toBeOnTheScreen();
    expect(await services.database.selectRows('SELECT id FROM diary_entries')).toEqual([]);
  });

  it('clears the systolic error when the diastolic value is corrected', async () => {
    await openForm('Blood pressure');
    await saveBloodPressure('120', '130');
    await screen.findByText(/^Must be greater/);

    await typeText('Diastolic (mmHg)', '80');

    await waitFor(() => expect(screen.queryByText(/^Must be greater/)).not.toBeOnTheScreen());
  });

  it('shows and speaks a blood sugar typed in mmol/L in that unit', async () => {
    await openForm('Blood sugar');

    await pickOption('Unit', 'mmolPerL');
    await typeText('Blood sugar (mmol/L)', '5,4');
    await pickOption('Measured', 'fasting');
    await pressButton('Save');

    expect(
      await screen.findByLabelText(/^Blood sugar, 5.4 millimoles per litre/),
    ).toHaveTextContent(/5.4 mmol\/L/);
  });

  it('ends an attack that is still going on', async () => {
    await openChart('Migraine', [
      buildMigraineEntry({recordedAt: '2027-01-11T07:30', isOngoing: true}),
    ]);

    await pressButton(/^End or update/);
    await pressButton('Ended just now');
    await pressButton('Save');

    expect(await screen.findByText('Today, 07:30 · 2 h 30 min')).toBeOnTheScreen();
  });

  it('keeps the unit when an entry is discarded after changing it', async () => {
    await openForm('Blood sugar');
    await pickOption('Unit', 'mmolPerL');
    await pressButton('Back');
    await pressButton('Discard');

    await pressButton('Add entry: Blood sugar');

    expect(await screen.findByLabelText('Blood sugar (mg/dl)')).toBeOnTheScreen();
  });

  it('saves a second blood pressure reading from the same form', async () => {
    const {services} = await openForm('Blood pressure');

    await pressButton('Add another reading');
    await typeText('2. Systolic (mmHg)', '126');
    await typeText('2. Diastolic (mmHg)', '81');
    await saveBloodPressure('134', '86');

    await screen.findByText('Entry saved');
    expect(await listEntryContents(services, 'bloodPressure')).toMatchObject([
      {systolic: 134, diastolic: 86},
      {systolic: 126, diastolic: 81},
    ]);
  });

  it('records an attack with aura, a symptom, a trigger and a medicine that helped', async () => {
    const {services} = await openChart('Migraine');
    await storeMedication(services, {
      name: 'Sumatriptan',
      frequency: {kind: 'asNeeded'},
      times: [],
    });

    await pressButton('Add entry');
    await pressControl('radio', 'Intensity 7 of 10');
    await pressControl('switch', 'Still going on');
    await pressButton('Add a dose of Sumatriptan');
    await pressControl('radio', 'Did it help? Yes');
    await pressControl('switch', 'With aura');
    await pressControl('checkbox', 'Nausea');
    await pressControl('checkbox', 'Stress');
    expect(findAccessibilityViolations()).toEqual([]);
    await pressButton('Save');

    expect(
      await screen.findByText(
        'Today, 10:00 · Still going on · With aura · Nausea · Triggers: Stress · Sumatriptan (helped)',
      ),
    ).toBeOnTheScreen();
  });

  it("asks before an attack's medicine passes the user's limit", async () => {
    const {services} = await openForm('Migraine');
    const phase = {
      kind: 'asNeeded',
      dayCount: null,
      amount: 1,
      minIntervalHours: null,
      maxAmountPer24Hours: 1,
    };
    await storeMedication(services, {name: 'Sumatriptan', phases: [phase]});
    await pressControl('radio', 'Intensity 7 of 10');
    await pressButton('Add a dose of Sumatriptan');
    await pressButton('Add a dose of Sumatriptan');

    await pressButton('Save');
    await pressButton('Cancel');
    expect(await listEntryContents(services, 'migraine')).toEqual([]);
    await pressButton('Save');
    await pressButton('Record anyway');

    expect(await screen.findByText('Entry saved')).toBeOnTheScreen();
  });

  it('records flow, pain and symptoms', async () => {
    await openChart('Period');

    await pressButton('Add entry');
    await pressControl('radio', 'Heavy');
    await pressControl('radio', 'Pain 6 of 10');
    await pressControl('checkbox', 'Cramps');
    await pressButton('Save');

    expect(
      await screen.findByLabelText('Heavy flow, Today, 10:00, Pain 6 of 10, Cramps'),
    ).toBeOnTheScreen();
  });

  it('reports a failed save and keeps the input', async () => {
    const {sqlFaults} = await openForm('Weight');
    await typeText('Weight (kg)', '7,4');

    sqlFaults.failWriteAfter(0);
    await pressButton('Save');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('7,4');
  });

  it('asks before discarding typed input', async () => {
    await openForm('Weight');
    await typeText('Weight (kg)', '70');

    await pressButton('Back');

    expect(await screen.findByRole('button', {name: 'Discard'})).toBeOnTheScreen();
  });

  it('deletes an entry after confirmation', async () => {
    await openChart('Weight', [buildWeightEntry({weightKg: 70})]);

    await pressButton(/^70.0 kilograms/);
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await screen.findByText('Add your weight to see how it changes.')).toBeOnTheScreen();
  });
});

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
