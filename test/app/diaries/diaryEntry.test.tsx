import {screen, waitFor} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {buildMigraineEntry, buildWeightEntry, listEntryContents} from '../../support/diaryBuilders';
import {openChart, openDiaries, saveBloodPressure} from '../../support/diaryScreens';
import {storeMedication} from '../../support/medicationBuilders';
import {pickOption, pressButton, pressControl, typeText} from '../../support/userActions';

const openForm = async name => {
  const app = await openDiaries();
  await pressButton(`Add entry: ${name}`);
  await screen.findByLabelText('Save');
  return app;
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
