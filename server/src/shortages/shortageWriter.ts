import {type WriteContext, writeInBatches} from '../imports/batchWriter';

/** A row of `product_shortages`. Dates are `YYYY-MM-DD`. */
export type ShortageRecord = {
  product_id: string;
  start_date: string;
  expected_end_date: string | null;
  reason: string | null;
};

export const replaceShortages = async (
  context: WriteContext,
  shortages: ShortageRecord[],
): Promise<void> => {
  await context.client.query('DELETE FROM product_shortages');
  await writeInBatches(
    context,
    'INSERT INTO product_shortages SELECT * FROM json_populate_recordset(NULL::product_shortages, $1)',
    shortages,
  );
};
