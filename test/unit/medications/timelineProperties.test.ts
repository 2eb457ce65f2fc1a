import {containsTime, getScheduledAt} from '../../../src/features/medications/timeline/timeline';
import {listRegimenDoses} from '../../../src/features/medications/timeline/timelineDoses';
import {listDates} from '../../../src/shared/datetime/localDate';
import {MAX_WALL_CLOCK_TIME} from '../../../src/shared/datetime/wallClockTime';
import {describePlanDoses, MODEL_RANGE} from './timelineModel';
import {MODELLED_ACTIONS, runScenarios} from './timelineScenarios';

const describeAmount = dose => `${getScheduledAt(dose)} ${dose.amount} ${dose.unit}`;

const describeDose = dose =>
  `${describeAmount(dose)} ${dose.log?.state ?? (dose.hiddenBy ? 'hidden' : 'due')}`;

let modelledSteps;
let allSteps;

beforeAll(async () => {
  modelledSteps = await runScenarios(MODELLED_ACTIONS, {hasModel: true});
  const homeTimeActions = [...MODELLED_ACTIONS, 'travel', 'chooseHomeTime', 'chooseHomeTime'];
  allSteps = [...modelledSteps, ...(await runScenarios(homeTimeActions, {hasModel: false}))];
}, 600_000);

it('has the doses of the model, which starts each change at the earliest safe time', () => {
  modelledSteps.forEach(({after, modelDoses, action}, index) =>
    expect(after.doses.map(describeDose), `step ${index}, ${action}`).toEqual(modelDoses),
  );
});

it('has the amounts, unit and weekday of a scanned plan once its change has started', () => {
  const lastWeek = listDates({startDate: '2027-03-25', endDate: MODEL_RANGE.endDate});
  const describeRow = ({planRow}) => JSON.stringify({...planRow, p: undefined});
  // A plan that repeats the former one keeps the user's own schedule.
  const steps = allSteps
    .filter(({action, clockError}) => action === 'scanPlan' && clockError !== 'beforeCreation')
    .filter(
      (step, index, scans) => index === 0 || describeRow(step) !== describeRow(scans[index - 1]),
    );

  expect(steps).not.toHaveLength(0);
  for (const {after, planRow} of steps) {
    const doses = after.doses
      .filter(({scheduledDate}) => lastWeek.includes(scheduledDate))
      .map(({scheduledDate, amount, unit}) => `${scheduledDate} ${amount} ${unit}`);
    expect(doses.sort()).toEqual(describePlanDoses(planRow, lastWeek).sort());
  }
});

it('shows as current the regimen whose doses are due next', () => {
  for (const {after} of allSteps) {
    const {currentRegimen, plannedChanges, timelineTime} = after.medication;
    const validity = {
      startsAt: timelineTime,
      endsAt: plannedChanges[0]?.startsAt ?? MAX_WALL_CLOCK_TIME,
    };
    const markedTimes = after.doses.filter(({log}) => log).map(getScheduledAt);
    const isUpcoming = dose =>
      containsTime(validity, getScheduledAt(dose)) && !markedTimes.includes(getScheduledAt(dose));

    expect(after.doses.filter(isUpcoming).map(describeAmount)).toEqual(
      listRegimenDoses(currentRegimen, MODEL_RANGE).filter(isUpcoming).map(describeAmount),
    );
  }
});

it('changes no past dose, except by marking it', () => {
  for (const {before, after, currentTime} of allSteps.filter(({action}) => action !== 'mark')) {
    const pastDoseCount = before.doses.filter(({dueAt}) => dueAt <= currentTime).length;
    const expected = before.doses.slice(0, pastDoseCount).map(describeDose).sort();

    expect(after.doses.map(describeDose).sort().slice(0, pastDoseCount)).toEqual(expected);
  }
});

it('neither moves, changes nor deletes a log', () => {
  const listLogs = ({doses}) => doses.flatMap(({log}) => log ?? []);
  for (const {before, after} of allSteps) {
    expect(listLogs(after)).toEqual(expect.arrayContaining(listLogs(before)));
  }
});

it.each([
  ['pause', 'end', 'resume'],
  ['travel', 'chooseHomeTime'],
])('neither adds, drops nor alters a dose on %s or %s', (...actions) => {
  const steps = allSteps.filter(({action}) => actions.includes(action));

  expect(steps).not.toHaveLength(0);
  for (const {before, after} of steps) {
    expect(after.doses.map(describeAmount).sort()).toEqual(before.doses.map(describeAmount).sort());
  }
});

it('changes nothing while the clock is before the creation', () => {
  const steps = allSteps.filter(({clockError}) => clockError === 'beforeCreation');

  expect(steps).not.toHaveLength(0);
  for (const {before, after} of steps) {
    expect(after.doses.map(describeDose)).toEqual(before.doses.map(describeDose));
  }
});
