import {z} from 'zod';

import type {Transaction} from '../../shared/database/database';
import {listNumberFields} from './diaryDefinitions';
import type {DiaryEntry, ValuesByField} from './diaryEntry';

const originalReadingSchema = z.object({
  recordedAt: z.string(),
  values: z.record(z.string(), z.number().nullable()),
});

export const parseOriginalReading = (json: string): z.infer<typeof originalReadingSchema> =>
  originalReadingSchema.parse(JSON.parse(json));

/** Keeps the time and numbers from before the first edit, by which an import recognises `entry`. */
export const keepOriginalReading = async (
  transaction: Transaction,
  entry: DiaryEntry & ValuesByField,
): Promise<void> => {
  const values = Object.fromEntries(
    listNumberFields(entry.type, 'mgPerDl').map(({name}) => [name, entry[name]]),
  );
  await transaction.executeStatement(
    'UPDATE diary_entries SET original_json = ? WHERE id = ? AND original_json IS NULL',
    [JSON.stringify({recordedAt: entry.recordedAt, values}), entry.id],
  );
};
