import fc from 'fast-check';

import {findNextDose} from '../../../src/features/medications/intakes/nextDose';
import {syncReminders} from '../../../src/features/reminders/reminderSync';
import {MINUTE_MS} from '../../../src/shared/datetime/localDate';
import {buildRegimen, listStoredMedications, markDose} from '../../support/medicationBuilders';
import {createReminderPhone} from '../../support/reminderPhone';

const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 30};

const intakeTimesArbitrary = fc.uniqueArray(
  fc.record({
    time: fc.constantFrom('00:00', '02:30', '08:00', '09:00', '18:00', '23:30'),
    amount: fc.constantFrom(0.5, 0.75, 1, 2),
  }),
  {minLength: 1, maxLength: 3, selector: ({time}) => time},
);

const frequencyArbitrary = fc.constantFrom(
  {kind: 'daily'},
  {kind: 'weekdays', weekdays: [1]},
  {kind: 'weekdays', weekdays: [2, 3, 6]},
  {kind: 'interval', intervalDays: 3},
  {kind: 'cycle', intakeDays: 5, breakDays: 9},
  {kind: 'monthly', intervalMonths: 1},
);

const phaseArbitrary = fc
  .record({frequency: frequencyArbitrary, intakeTimes: intakeTimesArbitrary})
  .map(shorthand => buildRegimen(shorthand).phases[0]);

const phasesArbitrary = fc
  .tuple(fc.array(phaseArbitrary, {maxLength: 2}), fc.integer({min: 1, max: 9}), phaseArbitrary)
  .map(([phases, dayCount, lastPhase]) => [
    ...phases.map(phase => ({...phase, dayCount})),
    lastPhase,
  ]);

/** The smallest stock lasts a day, so that there is a 09:00 before it runs out. */
const medicationArbitrary = fc.record({
  phases: phasesArbitrary,
  timeZone: fc.constantFrom(null, 'America/New_York'),
  hasIntakeReminders: fc.boolean(),
  stockCount: fc.integer({min: 12, max: 24}),
  refillThreshold: fc.option(fc.nat(12), {freq: 2}),
  refillLeadDays: fc.integer({min: 1, max: 14}),
});

/** Repeated over the doses. With null alone, the app is never opened. */
const marksArbitrary = fc.oneof(
  fc.constant([null]),
  fc
    .array(fc.constantFrom('taken', 'skipped', null), {maxLength: 5})
    .map(marks => ['taken', ...marks]),
);

/** Takes every dose that is not skipped, and returns when the pack lacks the next one. */
const consumePack = async ({services, advanceClock}, marks) => {
  const {clock} = services;
  const [medication] = await listStoredMedications(services);
  const findComingDose = firstDate =>
    findNextDose(
      medication,
      firstDate,
      clock.getTimeZone(),
      ({dueAt}) => dueAt > clock.getCurrentTime(),
    );
  let remainingCount = medication.stockCount;
  let dose = findComingDose(medication.startDate);
  for (let index = 0; remainingCount >= dose.amount; index++) {
    const state = marks[index % marks.length];
    remainingCount -= state === 'skipped' ? 0 : dose.amount;
    await advanceClock(dose.dueAt);
    if (state) {
      await markDose(services, {date: dose.scheduledDate, time: dose.scheduledTime, state});
      await syncReminders(services);
    }
    dose = findComingDose(dose.date);
  }
  await advanceClock(dose.dueAt.getTime() - MINUTE_MS);
};

it.each([
  ['Android', true],
  ['iOS', false],
])(
  'delivers one refill reminder before the pack runs out on %s, for any regimen and marks',
  (_platform, reportsDeliveries) =>
    fc.assert(
      fc.asyncProperty(medicationArbitrary, marksArbitrary, async (medication, marks) => {
        const phone = await createReminderPhone({
          time: '2027-03-20T12:00+01:00',
          medications: [{...medication, startDate: '2027-03-19'}],
          reportsDeliveries,
        });
        const deliveredIds = new Set();
        phone.device.subscribeToChanges(() =>
          phone.listDisplayedIds().forEach(id => deliveredIds.add(id)),
        );

        await consumePack(phone, marks);
        await syncReminders(phone.services);

        expect([...deliveredIds].filter(id => id.startsWith('refill'))).toHaveLength(1);
        expect(phone.listPending('refill')).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    ),
);
