import {setDoseStates} from '../../../src/features/medications/intakes/intakeLogging';
import {
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {toMedicationInput} from '../../../src/features/medications/medicationState';
import {confirmClock} from '../../../src/features/medications/timeline/clockCheck';
import {readDailyOverview} from '../../../src/features/medications/today/dailyOverview';
import {readZonedTime} from '../../../src/shared/datetime/zonedTime';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {
  buildDaily,
  buildWeekly,
  createMedicationFixture,
  listDoseDates,
  listReminderTimes,
  saveDraft,
} from './medicationFixture';

describe('a change from tomorrow, followed by a pause and a resume', () => {
  const changeAndPause = async (storedAmounts, newAmounts) => {
    const fixture = await createMedicationFixture(buildDaily(storedAmounts));
    fixture.setTime('2027-01-11T12:00');
    await saveDraft(fixture.services, {...buildDaily(newAmounts), changeDate: '2027-01-12'});
    await fixture.runAction(pauseMedication, 'ramipril');
    fixture.setTime('2027-01-11T13:00');
    await fixture.runAction(resumeMedication, 'ramipril');
    return fixture;
  };

  it("keeps tonight's dose and its reminder", async () => {
    const fixture = await changeAndPause({'20:00': 1}, {'08:00': 2});

    expect(await fixture.describeDay('2027-01-11')).toEqual(['20:00 1 unmarked']);
    expect(await listReminderTimes(fixture)).toContainEqual(new Date('2027-01-11T20:00+01:00'));
  });

  it("keeps today's former time and amount", async () => {
    const {describeDay} = await changeAndPause({'09:00': 1, '21:00': 1}, {'09:00': 2, '22:00': 2});

    expect(await describeDay('2027-01-11')).toEqual(['09:00 1 unmarked', '21:00 1 unmarked']);
    expect(await describeDay('2027-01-12')).toEqual(['09:00 2 unmarked', '22:00 2 unmarked']);
  });
});

describe('a change from 1 at 08:00 and 20:00 to 2 at 20:00, after the morning dose', () => {
  const TWO_AT_20 = buildDaily({'20:00': 2});
  let fixture;

  beforeEach(async () => {
    fixture = await createMedicationFixture({times: ['08:00', '20:00']});
    await markDose(fixture.services);
    fixture.setTime('2027-01-11T14:00');
  });

  it('leaves 2 for today', async () => {
    await storeMedication(fixture.services, TWO_AT_20);

    expect(await fixture.describeDay('2027-01-11')).toEqual(['08:00 1 taken', '20:00 1 unmarked']);
  });

  it('is shown as planned until it starts', async () => {
    await storeMedication(fixture.services, TWO_AT_20);

    expect(await fixture.readMedication()).toMatchObject({
      currentRegimen: buildDaily({'08:00': 1, '20:00': 1}),
      plannedChanges: [{startsAt: '2027-01-12T00:00', regimen: TWO_AT_20}],
    });
  });

  it('is cancelled by saving the current regimen', async () => {
    await storeMedication(fixture.services, TWO_AT_20);

    await storeMedication(fixture.services, {times: ['08:00', '20:00']});

    expect(await fixture.readMedication()).toMatchObject({plannedChanges: []});
  });

  it('makes the form ask, with now as the alternative', async () => {
    expect(await saveDraft(fixture.services, TWO_AT_20)).toMatchObject({
      kind: 'changeStart',
      review: {proposal: {startsAt: '2027-01-12T00:00'}, alternatives: [{isNow: true}]},
    });
  });
});

it('asks before a start that leaves today with less than both regimens', async () => {
  const {services} = await createMedicationFixture({times: ['08:00', '20:00']});

  expect(await saveDraft(services, buildDaily({'08:00': 2}))).toMatchObject({
    review: {proposal: {isNow: true}, alternatives: [{startsAt: '2027-01-12T00:00'}]},
  });
});

it('keeps the date of a planned change when only the notes are edited', async () => {
  const {services, describeDay} = await createMedicationFixture({times: ['20:00']});
  await saveDraft(services, {...buildDaily({'20:00': 2}), changeDate: '2027-01-15'});

  await saveDraft(services, {...buildDaily({'20:00': 2}), notes: 'White box'});

  expect(await describeDay('2027-01-14')).toEqual(['20:00 1 unmarked']);
});

describe('a weekly dose that moves from Saturday, when it was taken, to Sunday', () => {
  it.each([
    ['next week', {}, ['2027-01-16', '2027-01-24']],
    [
      'tomorrow if the user confirms it',
      {confirmedStart: '2027-01-17T00:00'},
      ['2027-01-16', '2027-01-17', '2027-01-24'],
    ],
  ])('is due %s', async (_name, options, expectedDates) => {
    const {services, setTime, listDoses} = await createMedicationFixture(buildWeekly(6));
    setTime('2027-01-16T09:00');
    await markDose(services, {date: '2027-01-16'});

    await storeMedication(services, buildWeekly(7), options);

    expect(listDoseDates(await listDoses('2027-01-16', '2027-01-30'))).toEqual(expectedDates);
  });
});

it('keeps a week between doses when the schedule was removed in between', async () => {
  const {services, setTime, listDoses} = await createMedicationFixture(buildWeekly(1));
  await storeMedication(services, {frequency: null});
  setTime('2027-01-12T10:00');

  await storeMedication(services, buildWeekly(3));

  expect(listDoseDates(await listDoses('2027-01-11', '2027-01-21'))).toEqual([
    '2027-01-11',
    '2027-01-20',
  ]);
});

describe('a change of strength from 2 × 5 mg at 08:00 to 1 × 10 mg at 12:00 and 20:00', () => {
  const changeStrength = async () => {
    const fixture = await createMedicationFixture({
      name: 'Ramipril 5 mg',
      ...buildDaily({'08:00': 2}),
    });
    await storeMedication(fixture.services, {name: 'Ramipril 10 mg', times: ['12:00', '20:00']});
    return fixture;
  };

  it('compares the number of doses', async () => {
    const {describeDay} = await changeStrength();

    expect(await describeDay('2027-01-11')).toEqual(['08:00 2 unmarked', '20:00 1 unmarked']);
  });

  it('shows each amount with the strength that it refers to', async () => {
    const doses = await (await changeStrength()).listDoses('2027-01-11');

    expect(doses.map(({medication}) => medication.name)).toEqual([
      'Ramipril 5 mg',
      'Ramipril 10 mg',
    ]);
  });
});

describe('a pause', () => {
  const pauseBetween = async (startTime, endTime) => {
    const fixture = await createMedicationFixture({times: ['08:00', '20:00']});
    fixture.setTime(`2027-01-12T${startTime}`);
    await fixture.runAction(pauseMedication, 'ramipril');
    fixture.setTime(`2027-01-12T${endTime}`);
    await fixture.runAction(resumeMedication, 'ramipril');
    return fixture;
  };

  it('changes no dose when it contains none', async () => {
    const {describeDay} = await pauseBetween('08:00', '19:59');

    expect(await describeDay('2027-01-12')).toEqual(['08:00 1 unmarked', '20:00 1 unmarked']);
  });

  it('from 07:55 to 08:05 leaves the 08:00 dose in Today, where it can be recorded', async () => {
    const {services, runAction, describeDay} = await pauseBetween('07:55', '08:05');
    const {slots} = await readDailyOverview(services.database, {
      date: '2027-01-12',
      ...readZonedTime(services.clock),
    });

    await runAction(setDoseStates, slots[0].doses, 'taken');

    expect(await describeDay('2027-01-12')).toEqual(['08:00 1 taken', '20:00 1 unmarked']);
  });
});

describe('a wrong clock', () => {
  it('a year ahead is repaired by saving the same edit again', async () => {
    const {services, setTime, describeDay, readMedication} = await createMedicationFixture();
    setTime('2028-01-11T10:00');
    await saveDraft(services, buildDaily({'08:00': 2}));
    setTime('2027-01-11T10:05');

    await saveDraft(services, toMedicationInput(await readMedication()));

    expect(await describeDay('2027-01-12')).toEqual(['08:00 2 unmarked']);
    expect(await readMedication()).toMatchObject({
      currentRegimen: buildDaily({'08:00': 2}),
      plannedChanges: [],
    });
  });

  it('a year ahead, under which a dose was marked, does not postpone a later change', async () => {
    const {services, setTime, describeDay} = await createMedicationFixture();
    setTime('2028-01-11T10:00');
    await markDose(services, {date: '2028-01-11'});
    setTime('2027-01-11T10:00');

    await storeMedication(services, {times: ['09:00']});

    expect(await describeDay('2027-01-12')).toEqual(['09:00 1 unmarked']);
  });

  it('in 1970 cannot be confirmed', async () => {
    const {runAction} = await createMedicationFixture();

    await expect(runAction(confirmClock, ['ramipril'], new Date(0))).rejects.toThrow('1970');
  });

  it('at the creation allows an edit once the user confirms the right date', async () => {
    const {services, setTime, runAction, describeDay} = await createMedicationFixture();
    setTime('2026-12-01T10:00');
    await runAction(confirmClock, ['ramipril'], services.clock.getCurrentTime());

    await storeMedication(services, {startDate: '2026-12-01'});

    expect(await describeDay('2026-12-02')).toEqual(['08:00 1 unmarked']);
  });
});
