import {readIntakeHistory} from '../../../src/features/medications/intakes/intakeHistory';
import {setDoseStates} from '../../../src/features/medications/intakes/intakeLogging';
import {
  continueCourse,
  getRepeatedCourse,
} from '../../../src/features/medications/timeline/courseContinuation';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {
  buildDaily,
  buildWeekly,
  createMedicationFixture,
  listDoseDates,
  saveDraft,
} from './medicationFixture';

describe('a course that was taken from 1 to 3 March, edited on the 6th', () => {
  const COURSE = {startDate: '2027-03-01'};
  let fixture;
  const readHistory = () =>
    readIntakeHistory(
      fixture.services.database,
      {startDate: '2027-02-01', endDate: '2027-03-31'},
      fixture.device.getState(),
    );

  beforeEach(async () => {
    fixture = await createMedicationFixture(COURSE);
    fixture.setTime('2027-03-06T07:00');
    await fixture.runAction(
      setDoseStates,
      await fixture.listDoses('2027-03-01', '2027-03-03'),
      'taken',
    );
  });

  it('asks whether an end on the 3rd is a correction', async () => {
    expect(await saveDraft(fixture.services, {...COURSE, endDate: '2027-03-03'})).toEqual({
      kind: 'correction',
      date: 'end',
    });
  });

  it.each([
    [true, 0],
    [false, 2],
  ])('has, with correctsPast %s, %i unrecorded doses', async (correctsPast, unrecordedCount) => {
    await saveDraft(fixture.services, {...COURSE, endDate: '2027-03-03'}, {correctsPast});

    expect(await readHistory()).toMatchObject({takenCount: 3, unrecordedCount});
  });

  it('keeps the logs outside the corrected dates', async () => {
    await saveDraft(
      fixture.services,
      {startDate: '2027-03-02', endDate: '2027-03-02'},
      {correctsPast: true},
    );

    expect(await readHistory()).toMatchObject({takenCount: 3, unrecordedCount: 0});
  });
});

it('keeps the amounts of earlier versions when the start is corrected', async () => {
  const {services, describeDay} = await createMedicationFixture();
  await storeMedication(services, buildDaily({'08:00': 2}));

  await storeMedication(
    services,
    {...buildDaily({'08:00': 2}), startDate: '2026-12-30'},
    {correctsPast: true},
  );

  expect(await describeDay('2026-12-30')).toEqual(['08:00 1 unmarked']);
  expect(await describeDay('2027-01-10')).toEqual(['08:00 1 unmarked']);
});

it('keeps a week between doses when a corrected end comes with another weekday', async () => {
  const {services, listDoses} = await createMedicationFixture({
    ...buildWeekly(6),
    endDate: '2027-01-09',
  });

  await storeMedication(services, buildWeekly(2), {correctsPast: true});

  expect(listDoseDates(await listDoses('2027-01-09', '2027-01-20'))).toEqual([
    '2027-01-09',
    '2027-01-19',
  ]);
});

it('offers no correction of the start that would shift the intake days of an interval', async () => {
  const frequency = {kind: 'interval', intervalDays: 7};
  const {services, listDoses} = await createMedicationFixture({frequency, startDate: '2027-01-04'});
  await markDose(services);

  await storeMedication(services, {frequency, startDate: '2027-01-05'}, {correctsPast: true});

  expect(listDoseDates(await listDoses('2027-01-11', '2027-01-20'))).toEqual([
    '2027-01-11',
    '2027-01-19',
  ]);
});

it('repeats a finished course in full, from tomorrow once a dose of today has passed', async () => {
  const {runAction, readMedication, listDoses} = await createMedicationFixture({
    endDate: '2027-01-02',
  });

  await runAction(continueCourse, 'ramipril', getRepeatedCourse(await readMedication()));

  expect(listDoseDates(await listDoses('2027-01-01', '2027-02-28'))).toEqual([
    '2027-01-01',
    '2027-01-02',
    '2027-01-12',
    '2027-01-13',
  ]);
});
