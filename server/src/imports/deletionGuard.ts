import type {Client} from 'pg';

import type {ImportResult} from './importer';

/** A scope may shrink by this share of its records, or by this count if that is more. */
const MAX_LOST_SHARE = 0.1;
const MAX_LOST_COUNT = 2;
const MAX_LISTED_SCOPE_COUNT = 16;

type ScopeLoss = {
  scope: string;
  storedCount: number;
  deletedCount: number;
  addedCount: number;
  examples: string[];
};

const buildLossQuery = (recordsSql: string): string =>
  `SELECT * FROM (
     SELECT scope, count(stored.label)::integer AS "storedCount",
       count(*) FILTER (WHERE imported.label IS NULL)::integer AS "deletedCount",
       count(*) FILTER (WHERE stored.label IS NULL)::integer AS "addedCount",
       (array_agg(label ORDER BY label) FILTER (WHERE imported.label IS NULL))[:3] AS examples
     FROM (SELECT DISTINCT * FROM stored_records) stored
     FULL JOIN (SELECT DISTINCT scope::text, label::text FROM (${recordsSql}) records) imported
       USING (scope, label)
     GROUP BY scope
   ) scopes
   WHERE "deletedCount" - "addedCount" > greatest($1::float8 * "storedCount", $2)
   ORDER BY "deletedCount" DESC, scope`;

const describeRefusal = (summary: string, losses: string[]): string => {
  const unlistedCount = losses.length - MAX_LISTED_SCOPE_COUNT;
  return [
    summary,
    ...losses.slice(0, MAX_LISTED_SCOPE_COUNT).map(loss => `  ${loss}`),
    ...(unlistedCount > 0 ? [`  and ${unlistedCount} more groups`] : []),
    'Nothing was changed. If the file is complete, repeat the command with --allow-deletions.',
  ].join('\n');
};

const describeLosses = (losses: ScopeLoss[]): string => {
  const deletedCount = losses.reduce((sum, loss) => sum + loss.deletedCount, 0);
  const addedCount = losses.reduce((sum, loss) => sum + loss.addedCount, 0);
  return describeRefusal(
    `The import would delete ${deletedCount} records and add ${addedCount} in their place:`,
    losses.map(
      loss =>
        `${loss.scope}: ${loss.deletedCount} of ${loss.storedCount}, such as ${loss.examples.join('; ')}`,
    ),
  );
};

/**
 * Runs `writeRecords` and throws if it shrank a scope of `recordsSql` by more than an ordinary
 * update does. `client` must be in a transaction, which the caller rolls back on the error.
 */
export const guardDeletions = async (
  client: Client,
  recordsSql: string,
  writeRecords: () => Promise<ImportResult>,
): Promise<ImportResult> => {
  await client.query(
    `CREATE TEMPORARY TABLE stored_records ON COMMIT DROP AS
     SELECT scope::text, label::text FROM (${recordsSql}) records`,
  );
  const result = await writeRecords();
  if (result.isUnchanged) {
    return result;
  }
  const tolerance = result.isIncomplete ? [0, 0] : [MAX_LOST_SHARE, MAX_LOST_COUNT];
  const {rows: losses} = await client.query<ScopeLoss>(buildLossQuery(recordsSql), tolerance);
  if (losses.length > 0) {
    throw new Error(describeLosses(losses));
  }
  if (result.losses?.length) {
    throw new Error(describeRefusal('The import would lose records:', result.losses));
  }
  return result;
};
