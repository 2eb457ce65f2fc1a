import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader, Transaction} from '../../shared/database/database';
import {insertRow, saveRow} from '../../shared/database/rowWriter';

export type Practice = {id: string; name: string; phone: string | null; email: string | null};

/** A practice is stored for as long as a medication names it. */
export type StoredPractice = Practice & {medicationIds: string[]};

/** Returns the practices of all profiles, sorted by name. */
export const listPractices = async (reader: SqlReader): Promise<StoredPractice[]> => {
  const rows = await reader.selectRows<Practice & {medicationId: string}>(
    `SELECT id, name, phone, email, medication_id AS medicationId
     FROM practices JOIN medication_practices ON practice_id = id ORDER BY name COLLATE NOCASE`,
  );
  return [...groupItems(rows, ({id}) => id).values()].map(practiceRows => {
    const [{medicationId, ...practice}] = practiceRows;
    return {...practice, medicationIds: practiceRows.map(row => row.medicationId)};
  });
};

export const findPractice = (
  practices: StoredPractice[],
  medicationId: string,
): StoredPractice | null =>
  practices.find(({medicationIds}) => medicationIds.includes(medicationId)) ?? null;

/** Sets or removes the practice of a medication. Its details change for all that name it. */
export const setPractice = async (
  transaction: Transaction,
  medicationId: string,
  practice: Practice | null,
): Promise<void> => {
  await transaction.executeStatement('DELETE FROM medication_practices WHERE medication_id = ?', [
    medicationId,
  ]);
  if (practice) {
    const {id, name, phone, email} = practice;
    await saveRow(transaction, 'practices', {id, name, phone, email});
    await insertRow(transaction, 'medication_practices', {
      medication_id: medicationId,
      practice_id: id,
    });
  }
};
