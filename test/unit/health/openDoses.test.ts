import {
  endMedication,
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {listNextSlots} from '../../../src/features/medications/today/doseSlots';
import {isPostponable} from '../../../src/features/medications/today/doseStatus';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {createAgendaFixture} from './agendaFixture';

/** Due on 1, 4, 7, 10 and 13 January. */
const PATCH = {frequency: {kind: 'interval', intervalDays: 3}};

describe("the status of today's 08:00 dose", () => {
  it.each([
    ['07:59', 'planned'],
    ['08:00', 'due'],
    ['08:59', 'due'],
    ['09:00', 'overdue'],
    ['23:59', 'overdue'],
  ])('at %s is %s', async (time, expectedStatus) => {
    const {setTime, listStatuses} = await createAgendaFixture();

    setTime(`2027-01-11T${time}`);

    expect(await listStatuses()).toEqual([expectedStatus]);
  });

  it.each([
    ['ended', endMedication],
    ['paused', pauseMedication],
  ])('is %s when the medication is at 10:00', async (expectedStatus, action) => {
    const {runAction, listStatuses} = await createAgendaFixture();

    await runAction(action, 'ramipril');

    expect(await listStatuses()).toEqual([expectedStatus]);
  });

  it('is ended when the schedule is removed at 10:00', async () => {
    const {services, listStatuses} = await createAgendaFixture();

    await storeMedication(services, {frequency: null});

    expect(await listStatuses()).toEqual(['ended']);
  });

  it('is superseded when the medication turns weekly, from Thursday on, at 10:00', async () => {
    const {services, listStatuses} = await createAgendaFixture();

    await storeMedication(services, {frequency: {kind: 'weekdays', weekdays: [4]}});

    expect(await listStatuses()).toEqual(['superseded']);
  });

  it('is paused after a pause from 07:55 to 09:05', async () => {
    const {setTime, runAction, listStatuses} = await createAgendaFixture();
    setTime('2027-01-11T07:55');
    await runAction(pauseMedication, 'ramipril');
    setTime('2027-01-11T09:05');

    await runAction(resumeMedication, 'ramipril');

    expect(await listStatuses()).toEqual(['paused']);
  });

  it.each([
    ['11:59', 'postponed'],
    ['12:00', 'overdue'],
  ])('at %s is %s after a postponement to 12:00', async (time, expectedStatus) => {
    const {setTime, postponeFirstDose, listStatuses} = await createAgendaFixture();
    await postponeFirstDose('2027-01-11T12:00');

    setTime(`2027-01-11T${time}`);

    expect(await listStatuses()).toEqual([expectedStatus]);
  });
});

describe('the open doses', () => {
  it("are the passed, unmarked doses of every person's day", async () => {
    const {services, describeOpenDoses} = await createAgendaFixture({times: ['08:00', '18:00']});

    await storeMedication(services, {id: 'cetirizin', profileId: 'ben', times: ['07:00']});

    expect(await describeOpenDoses()).toEqual([
      '2027-01-11 07:00 overdue',
      '2027-01-11 08:00 overdue',
    ]);
  });

  it.each([
    ['10:01', ['2027-01-11 08:00 taken']],
    ['10:02', []],
  ])('at %s are %j after a mark at 10:00', async (time, expectedDoses) => {
    const {services, setTime, describeOpenDoses} = await createAgendaFixture();
    await markDose(services);

    setTime(`2027-01-11T${time}`);

    expect(await describeOpenDoses()).toEqual(expectedDoses);
  });

  it('keep a marked dose while another of the same time is unmarked', async () => {
    const {services, setTime, describeOpenDoses} = await createAgendaFixture();
    await storeMedication(services, {id: 'simvastatin', name: 'Simvastatin'});
    await markDose(services);

    setTime('2027-01-11T11:00');

    expect(await describeOpenDoses()).toEqual([
      '2027-01-11 08:00 taken',
      '2027-01-11 08:00 overdue',
    ]);
  });

  it.each([
    ['a daily medication', {}],
    ['a patch', PATCH],
  ])('omit %s that was ended', async (_name, overrides) => {
    const {runAction, describeOpenDoses} = await createAgendaFixture(overrides);

    await runAction(endMedication, 'ramipril');

    expect(await describeOpenDoses()).toEqual([]);
  });
});

describe('the last unmarked dose of a medication that is not daily', () => {
  it.each([
    ['2027-01-11T10:00', '2027-01-10 08:00 overdue'],
    ['2027-01-13T07:59', '2027-01-10 08:00 overdue'],
    ['2027-01-13T08:00', '2027-01-13 08:00 due'],
  ])('at %s is %s for a patch', async (time, expectedDose) => {
    const {setTime, describeOpenDoses} = await createAgendaFixture(PATCH);

    setTime(time);

    expect(await describeOpenDoses()).toEqual([expectedDose]);
  });

  it('stays open on Wednesday when it is taken on Saturdays and Sundays', async () => {
    const {setTime, describeOpenDoses} = await createAgendaFixture({
      frequency: {kind: 'weekdays', weekdays: [6, 7]},
    });

    setTime('2027-01-13T10:00');

    expect(await describeOpenDoses()).toEqual(['2027-01-10 08:00 overdue']);
  });

  it('stays open for the whole year of a yearly injection', async () => {
    const {setTime, describeOpenDoses} = await createAgendaFixture({
      frequency: {kind: 'monthly', intervalMonths: 12},
    });

    setTime('2028-01-01T07:00');

    expect(await describeOpenDoses()).toEqual(['2027-01-01 08:00 overdue']);
  });

  it('is not replaced by an older one after it is marked', async () => {
    const {services, setTime, describeOpenDoses} = await createAgendaFixture(PATCH);
    await markDose(services, {date: '2027-01-10', state: 'skipped'});

    setTime('2027-01-11T11:00');

    expect(await describeOpenDoses()).toEqual([]);
  });

  it('does not return after a pause that hid the following dose', async () => {
    const {setTime, runAction, describeOpenDoses} = await createAgendaFixture(PATCH);
    await runAction(pauseMedication, 'ramipril');
    setTime('2027-01-15T10:00');

    await runAction(resumeMedication, 'ramipril');

    expect(await describeOpenDoses()).toEqual([]);
  });

  it('is not open when it was due before the medication was entered', async () => {
    const {services, describeOpenDoses} = await createAgendaFixture({frequency: null});

    await storeMedication(services, {id: 'patch', ...PATCH});

    expect(await describeOpenDoses()).toEqual([]);
  });
});

describe("yesterday's unmarked 23:30 dose", () => {
  const EVERY_WEEKDAY = {frequency: {kind: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6, 7]}};

  it.each([
    ['a daily medication', '00:20', ['2027-01-11 23:30 due'], {}],
    ['a course that ended with it', '00:20', ['2027-01-11 23:30 due'], {endDate: '2027-01-11'}],
    ['a daily medication', '05:30', [], {}],
    ['a medication with a dose on each weekday', '05:30', [], EVERY_WEEKDAY],
  ])('of %s leaves open at %s: %j', async (_name, time, expectedDoses, overrides) => {
    const {setTime, describeOpenDoses} = await createAgendaFixture({
      times: ['23:30'],
      ...overrides,
    });

    setTime(`2027-01-12T${time}`);

    expect(await describeOpenDoses()).toEqual(expectedDoses);
  });

  it('stays open on the day to which it was postponed', async () => {
    const {setTime, postponeFirstDose, describeOpenDoses} = await createAgendaFixture({
      times: ['23:30'],
    });
    await postponeFirstDose('2027-01-12T07:00');

    setTime('2027-01-12T09:00');

    expect(await describeOpenDoses()).toEqual(['2027-01-11 23:30 overdue']);
  });
});

it('offers no postponement for a dose whose successor is already due', async () => {
  const {listTodayDoses, getNow} = await createAgendaFixture({times: ['06:00', '09:00', '20:00']});

  const doses = await listTodayDoses();

  expect(doses.map(dose => isPostponable(dose, getNow()))).toEqual([false, true, true]);
});

describe('the next doses', () => {
  const describeNextSlots = async ({readToday, getNow}) =>
    listNextSlots(await readToday(), getNow()).map(
      ({profileId, date, time, doses}) => `${profileId} ${date} ${time} ${doses.length}`,
    );

  it.each([
    [['08:00'], []],
    [['08:00', '18:00'], ['anna 2027-01-11 18:00 1']],
  ])('for the times %j are %j while the 08:00 dose is open', async (times, expectedSlots) => {
    expect(await describeNextSlots(await createAgendaFixture({times}))).toEqual(expectedSlots);
  });

  it("are each person's earliest time slot, however distant", async () => {
    const fixture = await createAgendaFixture({times: ['18:00', '22:00']});
    await storeMedication(fixture.services, {id: 'metformin', times: ['18:00']});
    await storeMedication(fixture.services, {
      id: 'injection',
      profileId: 'ben',
      frequency: {kind: 'monthly', intervalMonths: 3},
    });

    expect(await describeNextSlots(fixture)).toEqual([
      'anna 2027-01-11 18:00 2',
      'ben 2027-04-01 08:00 1',
    ]);
  });

  it('include a postponed dose at its new time', async () => {
    const fixture = await createAgendaFixture();

    await fixture.postponeFirstDose('2027-01-11T12:00');

    expect(await describeNextSlots(fixture)).toEqual(['anna 2027-01-11 12:00 1']);
  });
});
