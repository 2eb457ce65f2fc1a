import fc from 'fast-check';

import {pauseMedication, resumeMedication} from '../../src/features/medications/medicationActions';
import {findMedication} from '../../src/features/medications/medicationRepository';
import {MIN_WALL_CLOCK_TIME} from '../../src/shared/datetime/wallClockTime';
import {getCurrentLocalDateTime, readZonedTime} from '../../src/shared/datetime/zonedTime';
import {markDose, storeMedication} from './medicationBuilders';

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
    hasFollowUpReminders: fc.boolean(),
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

export const STEP_RUNNERS = {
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

export const scenarioArbitrary = fc.record({
  time: fc.constantFrom(...START_TIMES),
  notificationCapacity: fc.constantFrom(12, 64),
  medications: fc.tuple(medicationArbitrary),
  steps: fc.array(stepArbitrary, {minLength: 3}),
});
