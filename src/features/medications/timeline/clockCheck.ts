import type {Transaction} from '../../../shared/database/database';
import {MINUTE_MS} from '../../../shared/datetime/localDate';
import type {Medication} from '../medication';
import type {RegimenVersion} from './timeline';

/** A phone that synchronises its clock may set it back by a little. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** The app is younger than this. A phone that has lost its time restarts in 1970 or 2000. */
const EARLIEST_VALID_TIME = new Date('2026-01-01T00:00:00Z');

export const isClockReset = (currentTime: Date): boolean => currentTime < EARLIEST_VALID_TIME;

/** True for a version that was saved while the clock was set ahead. */
export const isMisdated = ({savedAt}: RegimenVersion, currentTime: Date): boolean =>
  new Date(savedAt) > currentTime;

export const isClockBeforeCreation = ({createdAt}: Medication, currentTime: Date): boolean =>
  currentTime.getTime() < Date.parse(createdAt) - CLOCK_TOLERANCE_MS;

/** Under a clock that is set back, a change from "now" would replace the medication's history. */
export const assertClockIsPlausible = (medication: Medication, currentTime: Date): void => {
  if (isClockBeforeCreation(medication, currentTime)) {
    throw new Error(
      `currentTime must not be before createdAt ${medication.createdAt}, received ${currentTime.toISOString()}`,
    );
  }
};

/** The user states that the clock is right, so it was wrong when the medications were created. */
export const confirmClock = async (
  transaction: Transaction,
  medicationIds: string[],
  currentTime: Date,
): Promise<void> => {
  if (isClockReset(currentTime)) {
    throw new Error(
      `currentTime must not be before ${EARLIEST_VALID_TIME.toISOString()}, received ${currentTime.toISOString()}`,
    );
  }
  for (const id of medicationIds) {
    await transaction.executeStatement(
      'UPDATE medications SET created_at = MIN(created_at, ?) WHERE id = ?',
      [currentTime.toISOString(), id],
    );
  }
};
