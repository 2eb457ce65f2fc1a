import {listDueDoses} from '../../../src/features/medications/intakes/dueDoses';
import {setIntakeReminder} from '../../../src/features/medications/intakes/intakeReminders';
import {findNextDose} from '../../../src/features/medications/intakes/nextDose';
import {
  endMedication,
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {readZonedTime} from '../../../src/shared/datetime/zonedTime';
import {buildIntakeTime, markDose, storeMedication} from '../../support/medicationBuilders';
import {AS_NEEDED, createMedicationFixture} from './medicationFixture';

const listDaysOfMonth = doses => doses.map(dose => Number(dose.date.slice(8)));

describe('due doses', () => {
  it.each([
    ['chosen weekdays', {frequency: {kind: 'weekdays', weekdays: [1, 7]}}, [3, 4, 10, 11]],
    ['every third day', {frequency: {kind: 'interval', intervalDays: 3}}, [1, 4, 7, 10]],
    ['a start and end date', {startDate: '2027-01-05', endDate: '2027-01-07'}, [5, 6, 7]],
    ['as-needed use', AS_NEEDED, []],
    ['a missing schedule', {frequency: null}, []],
  ])('follow %s', async (_name, overrides, expectedDays) => {
    const {listDoses} = await createMedicationFixture(overrides);

    expect(listDaysOfMonth(await listDoses('2026-12-20', '2027-01-12'))).toEqual(expectedDays);
  });

  it('fall on 1 to 21 February and from 1 March for 21 days on and 7 off', async () => {
    const {listDoses} = await createMedicationFixture({
      frequency: {kind: 'cycle', intakeDays: 21, breakDays: 7},
      startDate: '2027-02-01',
    });

    expect(await listDoses('2027-02-01', '2027-02-21')).toHaveLength(21);
    expect(listDaysOfMonth(await listDoses('2027-02-22', '2027-03-02'))).toEqual([1, 2]);
  });

  it('are sorted by time and then by name across profiles', async () => {
    const {services, listDoses} = await createMedicationFixture({times: ['20:00', '08:00']});
    await storeMedication(services, {id: 'z', name: 'aspirin', profileId: 'ben'});

    expect(await listDoses('2027-01-11')).toMatchObject([
      {id: 'z/2027-01-11/08:00', profileId: 'ben'},
      {id: 'ramipril/2027-01-11/08:00', profileId: 'anna'},
      {id: 'ramipril/2027-01-11/20:00', profileId: 'anna'},
    ]);
  });

  it('are limited to the requested profile', async () => {
    const {services} = await createMedicationFixture();
    await storeMedication(services, {id: 'aspirin', profileId: 'ben'});

    const doses = await listDueDoses(
      services.database,
      {
        profileId: 'ben',
        startDate: '2027-01-11',
        endDate: '2027-01-11',
      },
      readZonedTime(services.clock),
    );

    expect(doses).toMatchObject([{medicationId: 'aspirin'}]);
  });

  it('log a 23:30 dose confirmed at 00:20 for its own date', async () => {
    const {services, setTime, describeDay} = await createMedicationFixture({times: ['23:30']});
    setTime('2027-01-12T00:20');

    await markDose(services, {date: '2027-01-11', time: '23:30'});

    expect(await describeDay('2027-01-11')).toEqual(['23:30 1 taken']);
    expect(await describeDay('2027-01-12')).toEqual(['23:30 1 unmarked']);
  });

  it('have the reminder of one intake time turned off', async () => {
    const {runAction, listDoses} = await createMedicationFixture({times: ['08:00', '20:00']});

    await runAction(setIntakeReminder, {medicationId: 'ramipril', scheduledTime: '20:00'}, false);

    const expected = [{reminderOn: true}, {reminderOn: false}];
    expect(await listDoses('2027-01-11')).toMatchObject(expected);
  });
});

it.each([
  [{frequency: {kind: 'interval', intervalDays: 3}}, '2027-01-13'],
  [{frequency: {kind: 'weekdays', weekdays: [1]}, startDate: '2027-02-02'}, '2027-02-08'],
  [{endDate: '2027-01-10'}, undefined],
  [{frequency: {kind: 'monthly', intervalMonths: 12}}, '2028-01-01'],
  [{startDate: '2031-05-06'}, '2031-05-06'],
])('finds the next intake date of %j on 11 January as %s', async (overrides, expected) => {
  const medication = await (await createMedicationFixture(overrides)).readMedication();

  expect(findNextDose(medication, '2027-01-11', 'Europe/Berlin', () => true)?.date).toBe(expected);
});

describe('an edit', () => {
  const TWO_AT_18 = {intakeTimes: [buildIntakeTime('18:00', {amount: 2})]};

  it('leaves past days unchanged and adds no second dose on the day of the change', async () => {
    const {services, setTime, listDoses, describeDay} = await createMedicationFixture();
    setTime('2027-01-10T12:00');
    for (const {date} of await listDoses('2027-01-01', '2027-01-10')) {
      await markDose(services, {date});
    }

    await storeMedication(services, TWO_AT_18);

    expect(await listDoses('2027-01-01', '2027-01-10')).toMatchObject(
      Array(10).fill({time: '08:00', amount: 1, log: {state: 'taken'}}),
    );
    expect(await describeDay('2027-01-11')).toEqual(['18:00 2 unmarked']);
  });

  it('adds a second dose today when the user chooses today', async () => {
    const {services, describeDay} = await createMedicationFixture();
    await markDose(services);

    await storeMedication(services, TWO_AT_18, {confirmedStart: '2027-01-11T10:01'});

    expect(await describeDay('2027-01-11')).toEqual(['08:00 1 taken', '18:00 2 unmarked']);
  });

  it('replaces an upcoming dose at once', async () => {
    const {services, describeDay} = await createMedicationFixture({times: ['20:00']});

    await storeMedication(services, TWO_AT_18);

    expect(await describeDay('2027-01-11')).toEqual(['18:00 2 unmarked']);
  });

  it('keeps the evening dose and its reminder when the new time has already passed', async () => {
    const {services, listDoses} = await createMedicationFixture({times: ['20:00']});

    await storeMedication(services, {times: ['08:00']});

    expect(await listDoses('2027-01-11')).toMatchObject([{time: '20:00', reminderOn: true}]);
  });

  it('counts a taken dose towards the passed time that replaces it', async () => {
    const {services, describeDay} = await createMedicationFixture({times: ['08:00', '20:00']});
    await markDose(services);

    await storeMedication(services, {times: ['09:00', '21:00']});

    expect(await describeDay('2027-01-11')).toEqual(['08:00 1 taken', '21:00 1 unmarked']);
  });

  it('turns off the reminder of a dose that stays today at its former time', async () => {
    const {services, listDoses} = await createMedicationFixture({times: ['20:00']});

    await storeMedication(services, {hasIntakeReminders: false});

    expect(await listDoses('2027-01-11')).toMatchObject([{time: '20:00', reminderOn: false}]);
  });

  it('keeps the unit of past doses', async () => {
    const {services, listDoses} = await createMedicationFixture({times: ['20:00']});

    await storeMedication(services, {times: ['20:00'], doseUnit: 'Messlöffel'});

    expect(await listDoses('2027-01-10', '2027-01-11')).toMatchObject([
      {unit: 'tablet'},
      {unit: 'Messlöffel'},
    ]);
  });

  it('starts a first schedule now, not on the earlier start date', async () => {
    const {services, listDoses} = await createMedicationFixture({frequency: null, times: []});

    await storeMedication(services);

    expect(listDaysOfMonth(await listDoses('2027-01-01', '2027-01-12'))).toEqual([12]);
  });

  it('neither moves nor repeats a dose that was marked ahead', async () => {
    const {services, describeDay} = await createMedicationFixture({times: ['08:00', '20:00']});
    await markDose(services, {date: '2027-01-12', time: '20:00'});

    await storeMedication(services, {times: ['09:00', '21:00']});

    expect(await describeDay('2027-01-12')).toEqual(['08:00 1 unmarked', '20:00 1 taken']);
    expect(await describeDay('2027-01-13')).toEqual(['09:00 1 unmarked', '21:00 1 unmarked']);
  });

  it('keeps a dose that was marked ahead', async () => {
    const {services, describeDay} = await createMedicationFixture();
    await markDose(services, {date: '2027-01-12'});

    await storeMedication(services, AS_NEEDED);

    expect(await describeDay('2027-01-12')).toEqual(['08:00 1 taken']);
  });
});

describe('pausing, ending and resuming', () => {
  it.each([
    ['paused', pauseMedication],
    ['ended', endMedication],
  ])('removes only the upcoming doses of a medication that is %s', async (status, action) => {
    const {runAction, listDoses, readMedication} = await createMedicationFixture({
      times: ['08:00', '20:00'],
    });

    await runAction(action, 'ramipril');

    expect(listDaysOfMonth(await listDoses('2027-01-10', '2027-01-20'))).toEqual([10, 10, 11]);
    expect(await readMedication()).toMatchObject({status});
  });

  it('leaves the paused days empty and keeps the interval', async () => {
    const {runAction, setTime, listDoses} = await createMedicationFixture({
      frequency: {kind: 'interval', intervalDays: 3},
    });
    await runAction(pauseMedication, 'ramipril');
    setTime('2027-01-17T07:00');

    await runAction(resumeMedication, 'ramipril');

    expect(listDaysOfMonth(await listDoses('2027-01-10', '2027-01-22'))).toEqual([10, 19, 22]);
  });

  it('restores the evening dose when resumed on the same day', async () => {
    const {runAction, describeDay} = await createMedicationFixture({times: ['08:00', '20:00']});
    await runAction(pauseMedication, 'ramipril');

    await runAction(resumeMedication, 'ramipril');

    expect(await describeDay('2027-01-11')).toEqual(['08:00 1 unmarked', '20:00 1 unmarked']);
  });

  it('adds no second dose when the time was moved during the pause', async () => {
    const {services, runAction, describeDay} = await createMedicationFixture();
    await markDose(services);
    await runAction(pauseMedication, 'ramipril');
    await storeMedication(services, {times: ['18:00']});

    await runAction(resumeMedication, 'ramipril');

    expect(await describeDay('2027-01-11')).toEqual(['08:00 1 taken']);
    expect(await describeDay('2027-01-12')).toEqual(['18:00 1 unmarked']);
  });

  it('reports a medication as ended from the day after its end date', async () => {
    const {readMedication, setTime} = await createMedicationFixture({endDate: '2027-01-11'});

    setTime('2027-01-11T23:59');
    expect(await readMedication()).toMatchObject({status: 'active'});
    setTime('2027-01-12T00:00');
    expect(await readMedication()).toMatchObject({status: 'ended'});
  });

  it.each([
    ['2027-01-05', 'ended'],
    ['2027-01-15', 'active'],
  ])('keeps the end date %s when resumed on 11 January, and is %s', async (endDate, status) => {
    const {runAction, readMedication} = await createMedicationFixture({endDate});
    await runAction(endMedication, 'ramipril');

    await runAction(resumeMedication, 'ramipril');

    expect(await readMedication()).toMatchObject({status, currentRegimen: {endDate}});
  });
});
