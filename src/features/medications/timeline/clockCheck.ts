import type {Transaction} from '../../../shared/database/database';
import {MINUTE_MS} from '../../../shared/datetime/localDate';
import type {Medication} from '../medication';

/** A phone that synchronises its clock may set it back by a little. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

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
  for (const id of medicationIds) {
    await transaction.executeStatement(
      'UPDATE medications SET created_at = MIN(created_at, ?) WHERE id = ?',
      [currentTime.toISOString(), id],
    );
  }
};
