import type {SqlReader, Transaction} from '../../../shared/database/database';
import type {LocalTime} from '../../../shared/datetime/localDate';
import {getNextLocalDateTime} from '../../../shared/datetime/nextLocalTime';
import {toInstant, toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {type DoseKey, type DueDose, getDoseId, listMedicationDoses} from './dueDoses';

type Snooze = DoseKey & {snoozedUntil: string};

/** The time to which each dose is postponed, by dose id. */
export type Postponements = Map<string, Date>;

export type PostponementError = 'tooEarly' | 'afterNextDose';

export const listSnoozes = (reader: SqlReader, earliestTime: Date): Promise<Snooze[]> =>
  reader.selectRows<Snooze>(
    `SELECT medication_id AS medicationId, date AS scheduledDate, time AS scheduledTime,
       snoozed_until AS snoozedUntil
     FROM intake_snoozes WHERE snoozed_until > ? ORDER BY date`,
    [earliestTime.toISOString()],
  );

/** Returns the postponements that end after `earliestTime`. */
export const readPostponements = async (
  reader: SqlReader,
  earliestTime: Date,
): Promise<Postponements> => {
  const snoozes = await listSnoozes(reader, earliestTime);
  return new Map(snoozes.map(snooze => [getDoseId(snooze), new Date(snooze.snoozedUntil)]));
};

/** Travel to the west can move the due time past the postponement. */
export const getPostponedDueAt = ({dueAt}: DueDose, postponedUntil: Date = dueAt): Date =>
  postponedUntil > dueAt ? postponedUntil : dueAt;

const getEarliestInstant = ({dueAt}: DueDose, {currentTime}: ZonedTime): Date =>
  dueAt > currentTime ? dueAt : currentTime;

/** Returns the first occurrence of `time` after both the current time and the due time. */
export const getPostponementInstant = (dose: DueDose, time: LocalTime, now: ZonedTime): Date => {
  const start = {currentTime: getEarliestInstant(dose, now), timeZone: now.timeZone};
  return toInstant(getNextLocalDateTime(time, start), now.timeZone);
};

/** A reminder at or after the medication's next dose would prompt a double dose. */
export const reachesNextDose = (dose: DueDose, until: Date, timeZone: string): boolean => {
  const range = {startDate: dose.date, endDate: toLocalDateTime(until, timeZone).date};
  return listMedicationDoses(dose.medication, range, timeZone).some(
    ({dueAt}) => dose.dueAt < dueAt && dueAt <= until,
  );
};

export const findPostponementError = (
  dose: DueDose,
  until: Date,
  now: ZonedTime,
): PostponementError | null => {
  if (until <= getEarliestInstant(dose, now)) {
    return 'tooEarly';
  }
  return reachesNextDose(dose, until, now.timeZone) ? 'afterNextDose' : null;
};

export const savePostponement = async (
  transaction: Transaction,
  {medicationId, scheduledDate, scheduledTime}: DoseKey,
  until: Date,
): Promise<void> => {
  await transaction.executeStatement(
    `INSERT OR REPLACE INTO intake_snoozes (medication_id, date, time, snoozed_until)
     VALUES (?, ?, ?, ?)`,
    [medicationId, scheduledDate, scheduledTime, until.toISOString()],
  );
};

/** Moves the reminder of `dose` to `until`, or back to its due time when `until` is null. */
export const postponeDose = async (
  transaction: Transaction,
  dose: DueDose,
  until: Date | null,
  now: ZonedTime,
): Promise<void> => {
  if (until === null) {
    await transaction.executeStatement(
      'DELETE FROM intake_snoozes WHERE medication_id = ? AND date = ? AND time = ?',
      [dose.medicationId, dose.scheduledDate, dose.scheduledTime],
    );
    return;
  }
  const error = findPostponementError(dose, until, now);
  if (error) {
    throw new Error(`until is ${error} for dose ${dose.id}, received ${until.toISOString()}`);
  }
  await savePostponement(transaction, dose, until);
};
