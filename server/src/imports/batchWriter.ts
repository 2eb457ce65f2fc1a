import type {ImportContext} from './importer';

const BATCH_SIZE = 5000;

export type WriteContext = Pick<ImportContext, 'client' | 'reportProgress'>;

/** Runs `sql` once per batch of `rows`. `$1` is the batch as a JSON array, for `json_to_recordset`. */
export const writeInBatches = async (
  {client, reportProgress}: WriteContext,
  sql: string,
  rows: Iterable<object> | AsyncIterable<object>,
): Promise<number> => {
  let batch: object[] = [];
  let rowCount = 0;
  const flushBatch = async (): Promise<void> => {
    await client.query(sql, [JSON.stringify(batch)]);
    rowCount += batch.length;
    batch = [];
    reportProgress(`Wrote ${rowCount} rows`);
  };

  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) {
      await flushBatch();
    }
  }
  if (batch.length > 0) {
    await flushBatch();
  }
  return rowCount;
};
