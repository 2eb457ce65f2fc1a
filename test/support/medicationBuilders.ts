import {createBlankMedication} from '../../src/features/medications/blankMedication';
import {listDueDoses} from '../../src/features/medications/intakes/dueDoses';
import {setDoseStates} from '../../src/features/medications/intakes/intakeLogging';
import {saveMedication} from '../../src/features/medications/medicationActions';
import {listMedications} from '../../src/features/medications/medicationRepository';
import {getLatestRegimen, isReminderOn} from '../../src/features/medications/medicationState';
import {filterByWeekday, listWeekdays} from '../../src/features/medications/regimen/kinds/weekdays';
import {createRegimen} from '../../src/features/medications/regimen/regimen';
import {readZonedTime} from '../../src/shared/datetime/zonedTime';
import {ANNA} from './profileBuilders';

export const buildIntakeTime = (time, overrides = {}) => ({
  time,
  amount: 1,
  reminderOn: true,
  ...overrides,
});

const buildPhases = (frequency, intakeTimes, amount) => {
  if (frequency === null) {
    return [];
  }
  const {weekdays, ...phase} = frequency;
  if (phase.kind === 'asNeeded') {
    return [{dayCount: null, amount, minIntervalHours: null, maxAmountPer24Hours: null, ...phase}];
  }
  const times = intakeTimes.map(({reminderOn, ...intakeTime}) => intakeTime);
  const weekdayTimes = weekdays?.flatMap(weekday => times.map(time => ({...time, weekday})));
  return [{dayCount: null, intakeTimes: weekdayTimes ?? times, ...phase}];
};

/** `buildDailyPhase({'08:00': 1, '20:00': 0.5}, 5)` lasts five days. */
export const buildDailyPhase = (amountsByTime, dayCount = null) => ({
  kind: 'daily',
  dayCount,
  intakeTimes: Object.entries(amountsByTime).map(([time, amount]) => ({time, amount})),
});

/**
 * One tablet a day from 1 January 2027. The regimen's fields are given directly. `frequency`
 * (a phase without its doses, or null), `intakeTimes` or `times`, and the as-needed `doseAmount`
 * are a shorthand for `phases`.
 */
export const buildMedication = ({
  times = ['08:00'],
  intakeTimes = times.map(time => buildIntakeTime(time)),
  frequency = {kind: 'daily'},
  doseAmount = 1,
  phases = buildPhases(frequency, intakeTimes, doseAmount),
  doseUnit = 'tablet',
  startDate = '2027-01-01',
  startTime = '00:00',
  endDate = null,
  timeZone = null,
  ...overrides
} = {}) => ({
  ...createBlankMedication(ANNA.id, startDate),
  id: 'ramipril',
  name: 'Ramipril',
  stockCount: undefined,
  mutedTimes: intakeTimes.filter(({reminderOn}) => reminderOn === false).map(({time}) => time),
  regimen: {...createRegimen(doseUnit, startDate, phases), startTime, endDate, timeZone},
  ...overrides,
});

export const buildRegimen = overrides => buildMedication(overrides).regimen;

/** Creates or edits `buildMedication(overrides)` at the device's current time. */
export const storeMedication = ({database, clock}, overrides = {}, saveOptions = undefined) =>
  database.runTransaction(transaction =>
    saveMedication(transaction, buildMedication(overrides), clock, saveOptions),
  );

/** The inverse of the shorthand, for the first phase of the regimen that was saved last. */
export const toRegimenShorthand = medication => {
  const {doseUnit, startDate, endDate, phases, suggestedTimes} = getLatestRegimen(medication);
  const {dayCount, amount, intakeTimes = [], ...fields} = phases[0] ?? {};
  const weekdays = listWeekdays(intakeTimes);
  const frequency = {
    ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
    ...(weekdays.length > 0 && {weekdays}),
  };
  return {
    doseUnit,
    startDate,
    endDate,
    doseAmount: amount ?? suggestedTimes[0]?.amount,
    frequency: phases.length > 0 ? frequency : null,
    intakeTimes: filterByWeekday(intakeTimes, weekdays[0]).map(({weekday, ...intakeTime}) => ({
      ...intakeTime,
      reminderOn: isReminderOn(medication, intakeTime.time),
    })),
  };
};

/** Each medication also has the fields of `toRegimenShorthand`. */
export const listStoredMedications = async ({database, clock}, scope = {}) =>
  (await listMedications(database, scope, readZonedTime(clock))).map(medication => ({
    ...medication,
    ...toRegimenShorthand(medication),
  }));

export const listStoredDoses = ({database, clock}, startDate, endDate = startDate) =>
  listDueDoses(database, {startDate, endDate}, readZonedTime(clock));

/** `state` is `taken`, `skipped`, or null to undo. */
export const markDose = (
  {database, clock},
  {medicationId = 'ramipril', date = '2027-01-11', time = '08:00', state = 'taken'} = {},
) =>
  database.runTransaction(transaction =>
    setDoseStates(
      transaction,
      [{medicationId, scheduledDate: date, scheduledTime: time}],
      state,
      clock,
    ),
  );
