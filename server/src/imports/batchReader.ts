import type {Client, QueryResultRow} from 'pg';

const BATCH_SIZE = 5000;

/** Yields the rows of `sql` through a cursor. `client` can run other statements in between. */
export async function* readInBatches<Row extends QueryResultRow>(
  client: Client,
  sql: string,
): AsyncGenerator<Row> {
  await client.query(`DECLARE batch_cursor NO SCROLL CURSOR FOR ${sql}`);
  let rows: Row[];
  do {
    ({rows} = await client.query<Row>(`FETCH ${BATCH_SIZE} FROM batch_cursor`));
    yield* rows;
  } while (rows.length === BATCH_SIZE);
  await client.query('CLOSE batch_cursor');
}
