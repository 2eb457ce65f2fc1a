import type {SqlReader, Transaction} from '../../shared/database/database';
import {MINUTE_MS} from '../../shared/datetime/localDate';
import type {DoseKey} from '../medications/intakes/dueDoses';

export const SNOOZE_MINUTES = 15;

type Snooze = DoseKey & {snoozedUntil: string};

export const listSnoozes = (reader: SqlReader, earliestEnd: Date): Promise<Snooze[]> =>
  reader.selectRows<Snooze>(
    `SELECT medication_id AS medicationId, date AS scheduledDate, time AS scheduledTime,
       snoozed_until AS snoozedUntil
     FROM intake_snoozes WHERE snoozed_until >= ? ORDER BY date`,
    [earliestEnd.toISOString()],
  );

export const snoozeDoses = async (
  transaction: Transaction,
  doseKeys: DoseKey[],
  currentTime: Date,
): Promise<void> => {
  const currentMinute = Math.floor(currentTime.getTime() / MINUTE_MS);
  const snoozedUntil = new Date((currentMinute + SNOOZE_MINUTES) * MINUTE_MS).toISOString();
  for (const {medicationId, scheduledDate, scheduledTime} of doseKeys) {
    await transaction.executeStatement(
      `INSERT OR REPLACE INTO intake_snoozes (medication_id, date, time, snoozed_until)
       VALUES (?, ?, ?, ?)`,
      [medicationId, scheduledDate, scheduledTime, snoozedUntil],
    );
  }
};
