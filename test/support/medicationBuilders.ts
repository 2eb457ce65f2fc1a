import {setDoseStates} from '../../src/features/medications/intakes/intakeLogging';
import {saveMedication} from '../../src/features/medications/medicationActions';
import {ANNA} from './profileBuilders';

export const buildIntakeTime = (time, overrides = {}) => ({
  time,
  amount: 1,
  reminderOn: true,
  ...overrides,
});

/** One tablet a day from 1 January 2027. `times` is a shorthand for `intakeTimes`. */
export const buildMedication = ({times = ['08:00'], ...overrides} = {}) => ({
  id: 'ramipril',
  profileId: ANNA.id,
  productId: null,
  name: 'Ramipril',
  doseAmount: 1,
  doseUnit: 'tablet',
  frequency: {kind: 'daily'},
  intakeTimes: times.map(time => buildIntakeTime(time)),
  intakeAdvice: null,
  notes: null,
  photoUri: null,
  startDate: '2027-01-01',
  endDate: null,
  refillThreshold: null,
  refillReminder: false,
  ...overrides,
});

/** Creates or edits `buildMedication(overrides)` at the device's current time. */
export const storeMedication = ({database, clock}, overrides = {}, changeStart = undefined) =>
  database.runTransaction(transaction =>
    saveMedication(transaction, buildMedication(overrides), clock, changeStart),
  );

/** `state` is `taken`, `skipped`, or null to undo. */
export const markDose = (
  {database, clock},
  {medicationId = 'ramipril', date = '2027-01-11', time = '08:00', state = 'taken'} = {},
) =>
  database.runTransaction(transaction =>
    setDoseStates(transaction, [{medicationId, date, time}], state, clock),
  );
