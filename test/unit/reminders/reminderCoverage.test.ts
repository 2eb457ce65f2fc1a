import fc from 'fast-check';
import moment from 'moment-timezone';

import {listDueDoses} from '../../../src/features/medications/intakes/dueDoses';
import {isSupersededDose} from '../../../src/features/medications/intakes/outstandingDose';
import {parsePayload} from '../../../src/features/reminders/notificationPayload';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {addDays} from '../../../src/shared/datetime/localDate';
import {getCurrentLocalDateTime, readZonedTime} from '../../../src/shared/datetime/zonedTime';
import {createReminderPhone} from '../../support/reminderPhone';
import {scenarioArbitrary, STEP_RUNNERS} from '../../support/reminderScenarios';

const SCENARIO_COUNT = 8;

const MODES = [
  {mode: 'Android', seed: 1, deviceState: {}},
  {mode: 'iOS', seed: 2, deviceState: {reportsDeliveries: false}},
  {mode: 'a force stop before each step', seed: 3, deviceState: {}, isForceStopped: true},
  {
    mode: 'a refused prompt',
    seed: 4,
    deviceState: {
      notificationPermission: 'undetermined',
      notificationPromptResult: 'denied',
      reportsDeliveries: false,
    },
  },
];

// moment is independent of the app's own conversion, and slow enough to need a cache.
const instantCache = {};
const parseInstant = (text, timeZone) =>
  (instantCache[`${text} ${timeZone}`] ??= moment.tz(text, timeZone).toDate());

const listOpenDoses = async ({clock, database}) => {
  const today = getCurrentLocalDateTime(clock).date;
  const range = {startDate: addDays(today, -1), endDate: addDays(today, 45)};
  return (await listDueDoses(database, range, readZonedTime(clock)))
    .filter(dose => dose.reminderOn && !dose.log)
    .map(dose => ({
      ...dose,
      dueAt: parseInstant(`${dose.date}T${dose.time}`, clock.getTimeZone()),
    }));
};

const listFollowUps = (doses, currentTime) =>
  doses
    .filter(({medication}) => medication.hasFollowUpReminders)
    .filter(({medication, dueAt}) => medication.status === 'active' || dueAt > currentTime)
    .filter(dose => !isSupersededDose(dose))
    .flatMap(({id, dueAt}) =>
      [15, 30, 60].map(minutes => ({id, dueAt: new Date(dueAt.getTime() + minutes * 60_000)})),
    );

/** Lists each dose of the notifications of `kind` that will fire, except the late ones. */
const listNotifiedDoses = ({device, listPending}, kind) =>
  listPending(kind)
    .filter(({id}) => !device.getState().lostAlarmIds.includes(id))
    .filter(({data, date}) => data.dueAt === date.toISOString())
    .flatMap(request =>
      parsePayload(request).targets.map(({recordId, date, time}) => ({
        id: `${recordId}/${date}/${time}`,
        dueAt: request.date,
      })),
    );

const takeSnapshot = async phone => {
  const {currentTime} = phone.device.getState();
  const doses = await listOpenDoses(phone.services);
  const isUpcoming = ({dueAt}) => dueAt > currentTime;
  return {
    upcomingDoses: doses.filter(isUpcoming),
    upcomingFollowUps: listFollowUps(doses, currentTime).filter(isUpcoming),
    notifiedDoses: listNotifiedDoses(phone, 'intake'),
    notifiedFollowUps: listNotifiedDoses(phone, 'followUp'),
    followUpCount: phone.listPending('followUp').length,
    coverageEndCount: phone.listPending('coverageEnd').length,
  };
};

const describeDoses = doses => doses.map(({id, dueAt}) => `${id} ${dueAt.toISOString()}`).sort();

describe.each(MODES)('with $mode', ({seed, deviceState, isForceStopped}) => {
  // The scenarios run once, and each test checks its property on the state after every step.
  const snapshots = [];

  beforeAll(async () => {
    for (const {steps, ...options} of fc.sample(scenarioArbitrary, {
      seed,
      numRuns: SCENARIO_COUNT,
    })) {
      const phone = await createReminderPhone({...options, ...deviceState});
      await phone.notifier.requestPermission();
      for (const [index, step] of steps.entries()) {
        if (isForceStopped) {
          phone.notifier.simulateForceStop();
        }
        await STEP_RUNNERS[step.type](phone, step);
        snapshots.push({
          scenarioJson: JSON.stringify({...options, steps: steps.slice(0, index + 1)}),
          capacity: options.notificationCapacity,
          ...(await (isForceStopped ? phone.openApp() : syncReminders(phone.services))),
          ...(await takeSnapshot(phone)),
        });
      }
    }
  });

  it('covers each due dose with exactly one notification at its time, up to the covered date', () => {
    for (const {scenarioJson, upcomingDoses, coveredUntil, notifiedDoses} of snapshots) {
      const expectedDoses = upcomingDoses.filter(
        ({dueAt}) => coveredUntil === null || dueAt <= coveredUntil,
      );

      expect(describeDoses(notifiedDoses), scenarioJson).toEqual(describeDoses(expectedDoses));
    }
  });

  it('schedules the earliest follow-ups without a gap', () => {
    for (const {scenarioJson, upcomingFollowUps, notifiedFollowUps} of snapshots) {
      const lastDueAt = notifiedFollowUps.at(-1)?.dueAt;
      const expectedFollowUps = upcomingFollowUps.filter(({dueAt}) => dueAt <= lastDueAt);

      expect(describeDoses(notifiedFollowUps), scenarioJson).toEqual(
        describeDoses(expectedFollowUps),
      );
    }
  });

  it('gives follow-ups up to a quarter of the capacity', () => {
    const shares = snapshots.map(({followUpCount, capacity}) => followUpCount / capacity);

    expect(Math.max(...shares)).toBe(1 / 4);
  });

  it('asks the user to open the app exactly when doses follow the covered date', () => {
    for (const {scenarioJson, upcomingDoses, coveredUntil, coverageEndCount} of snapshots) {
      const hasLaterDose = upcomingDoses.some(({dueAt}) => dueAt > coveredUntil);

      expect(coverageEndCount, scenarioJson).toBe(hasLaterDose ? 1 : 0);
    }
  });

  it('never plans more notifications than the capacity', () => {
    for (const {scenarioJson, plannedCount, capacity} of snapshots) {
      expect(plannedCount, scenarioJson).toBeLessThanOrEqual(capacity);
    }
  });
});
