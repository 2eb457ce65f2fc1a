import {FlashList} from '@shopify/flash-list';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Bar, Curve} from 'victory-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {
  buildBloodSugarEntry,
  buildMigraineEntry,
  buildWeightEntry,
  seedDiaryEntries,
} from '../../support/diaryBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp} from '../../support/renderApp';
import {
  pickDateTime,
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

const pickOption = async (label, value) => {
  await pressButton(new RegExp(`^${label},`));
  // The sheet has the same label as the picker inside it.
  fireEvent((await screen.findAllByLabelText(label)).at(-1), 'valueChange', value);
  await pressButton('Done');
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

  it('adds the duration to an attack that was logged at its start', async () => {
    await openChart('Migraine', [buildMigraineEntry({recordedAt: '2027-01-11T07:30'})]);

    await pressButton(/No duration yet/);
    await pressButton('Ended just now');
    await pressButton('Save');

    expect(await screen.findByText('Today, 07:30 · 2 h 30 min')).toBeOnTheScreen();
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
    expect(screen.UNSAFE_getAllByType(Curve)).toHaveLength(2);
  });

  it('draws one bar for each day with migraine', async () => {
    await openChart('Migraine', [
      buildMigraineEntry({recordedAt: '2027-01-04T22:00', durationMinutes: 600}),
      buildMigraineEntry({recordedAt: '2027-01-09T08:00'}),
    ]);

    expect(screen.UNSAFE_getAllByType(Bar)).toHaveLength(3);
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

  for (const name of ['Blood pressure', 'Blood sugar', 'Weight', 'Migraine', 'Period']) {
    await pressButton(`Add entry: ${name}`);
    await screen.findByLabelText('Save');
    expect(findAccessibilityViolations()).toEqual([]);
    await pressButton('Back');
  }

  await pressButton(/^Blood sugar,/);
  await screen.findByLabelText('Daily reminder');
  expect(findAccessibilityViolations()).toEqual([]);
});
