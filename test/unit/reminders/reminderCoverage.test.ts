import fc from 'fast-check';
import moment from 'moment-timezone';

import {listDueDoses} from '../../../src/features/medications/intakes/dueDoses';
import {
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {findMedication} from '../../../src/features/medications/medicationRepository';
import {parsePayload} from '../../../src/features/reminders/notificationPayload';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {addDays} from '../../../src/shared/datetime/localDate';
import {MIN_WALL_CLOCK_TIME} from '../../../src/shared/datetime/wallClockTime';
import {getCurrentLocalDateTime, readZonedTime} from '../../../src/shared/datetime/zonedTime';
import {markDose, storeMedication} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

const SAMPLE_OPTIONS = {seed: 20270111, numRuns: 20};
// The days before the spring and autumn clock changes of Berlin and of New York.
const START_TIMES = [
  '2027-03-26T23:10Z',
  '2027-10-29T23:10Z',
  '2027-03-12T06:40Z',
  '2027-11-05T05:20Z',
];

const timeArbitrary = fc.constantFrom(
  '00:00',
  '01:30',
  '02:00',
  '02:30',
  '03:30',
  '08:00',
  '12:15',
  '18:00',
  '23:59',
);
const idArbitrary = fc.constantFrom('anna-1', 'anna-2', 'ben-1');
const medicationArbitrary = fc
  .record({
    id: idArbitrary,
    frequency: fc.oneof(
      fc.constant({kind: 'daily'}),
      fc.record({
        kind: fc.constant('weekdays'),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
      }),
      fc.record({kind: fc.constant('interval'), intervalDays: fc.integer({min: 2, max: 20})}),
      fc.record({
        kind: fc.constant('cycle'),
        intakeDays: fc.integer({min: 1, max: 21}),
        breakDays: fc.integer({min: 1, max: 7}),
      }),
    ),
    intakeTimes: fc.uniqueArray(
      fc.record({
        time: timeArbitrary,
        amount: fc.constant(1),
        reminderOn: fc.constantFrom(true, true, true, false),
      }),
      {minLength: 1, maxLength: 8, selector: ({time}) => time},
    ),
  })
  .map(medication => ({...medication, profileId: medication.id.split('-')[0]}));

const stepArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('saveMedication'),
    medication: medicationArbitrary,
    confirmedStart: fc.constantFrom(MIN_WALL_CLOCK_TIME, undefined),
  }),
  fc.record({type: fc.constant('togglePause'), medicationId: idArbitrary}),
  fc.record({
    type: fc.constant('markDose'),
    medicationId: idArbitrary,
    time: timeArbitrary,
    state: fc.constantFrom('taken', 'skipped', null),
  }),
  fc.record({type: fc.constant('advanceClock'), minutes: fc.integer({min: 1, max: 3000})}),
  fc.record({
    type: fc.constant('changeZone'),
    timeZone: fc.constantFrom(
      'Europe/Berlin',
      'America/New_York',
      'Asia/Kolkata',
      'Pacific/Auckland',
    ),
  }),
);

const STEP_RUNNERS = {
  saveMedication: ({services}, {medication, confirmedStart}) =>
    storeMedication(services, medication, {confirmedStart}),
  togglePause: ({services: {database, clock}}, {medicationId}) =>
    database.runTransaction(async transaction => {
      const medication = await findMedication(transaction, medicationId, readZonedTime(clock));
      if (medication) {
        const togglePause = medication.status === 'paused' ? resumeMedication : pauseMedication;
        await togglePause(transaction, medicationId, clock);
      }
    }),
  markDose: ({services}, step) =>
    markDose(services, {...step, date: getCurrentLocalDateTime(services.clock).date}),
  advanceClock: ({services, advanceClock}, {minutes}) =>
    advanceClock(services.clock.getCurrentTime().getTime() + minutes * 60_000),
  changeZone: ({device}, {timeZone}) => device.updateState({timeZone}),
};

const scenarioArbitrary = fc.record({
  time: fc.constantFrom(...START_TIMES),
  notificationCapacity: fc.constantFrom(12, 64),
  medications: fc.tuple(medicationArbitrary),
  steps: fc.array(stepArbitrary, {minLength: 3}),
});

// moment is independent of the app's own conversion, and slow enough to need a cache.
const instantCache = {};
const parseInstant = (text, timeZone) =>
  (instantCache[`${text} ${timeZone}`] ??= moment.tz(text, timeZone).toDate());

const listUpcomingDoses = async ({clock, database}) => {
  const startDate = getCurrentLocalDateTime(clock).date;
  const doses = await listDueDoses(
    database,
    {startDate, endDate: addDays(startDate, 40)},
    readZonedTime(clock),
  );
  return doses
    .filter(dose => dose.reminderOn && !dose.log)
    .map(({id, date, time}) => ({
      id,
      dueAt: parseInstant(`${date}T${time}`, clock.getTimeZone()),
    }))
    .filter(({dueAt}) => dueAt > clock.getCurrentTime());
};

// The scenarios run once, and each test checks its property on the state after every step.
const snapshots = [];

beforeAll(async () => {
  for (const {steps, ...options} of fc.sample(scenarioArbitrary, SAMPLE_OPTIONS)) {
    const phone = await createReminderPhone(options);
    phone.removeHandler();
    for (const [index, step] of steps.entries()) {
      await STEP_RUNNERS[step.type](phone, step);
      snapshots.push({
        scenarioJson: JSON.stringify({...options, steps: steps.slice(0, index + 1)}),
        capacity: options.notificationCapacity,
        ...(await syncReminders(phone.services)),
        upcomingDoses: await listUpcomingDoses(phone.services),
        // A change of zone can leave a late reminder, whose dose is no longer upcoming.
        intakeNotifications: phone
          .listPending('intake')
          .filter(request => request.data.dueAt === request.date.toISOString()),
        coverageEndCount: phone.listPending('coverageEnd').length,
      });
    }
  }
});

it('covers each due dose with exactly one notification at its time, up to the covered date', () => {
  for (const {scenarioJson, upcomingDoses, coveredUntil, intakeNotifications} of snapshots) {
    const expectedDoses = upcomingDoses
      .filter(({dueAt}) => coveredUntil === null || dueAt <= coveredUntil)
      .map(({id, dueAt}) => `${id} ${dueAt.toISOString()}`);
    const notifiedDoses = intakeNotifications.flatMap(notification =>
      parsePayload(notification).targets.map(
        ({recordId, date, time}) =>
          `${recordId}/${date}/${time} ${notification.date.toISOString()}`,
      ),
    );

    expect(notifiedDoses.sort(), scenarioJson).toEqual(expectedDoses.sort());
  }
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
