import {type WriteContext, writeInBatches} from '../imports/batchWriter';
import {saveProductLabels} from './labels/labelWriter';

type TextColumn =
  | 'reference_name'
  | 'reference_strength'
  | 'reference_form'
  | 'name'
  | 'strength'
  | 'form'
  | 'pack_size'
  | 'manufacturer'
  | 'leaflet_hash'
  | 'insert_hash'
  | 'intake_advice';

type ListColumn =
  | 'reference_ingredients'
  | 'active_ingredients'
  | 'barcodes'
  | 'barcode_keys'
  | 'photo_urls'
  | 'video_urls';

export type ProductColumn = TextColumn | ListColumn;

/** A row of `product_records`. */
export type ProductRecord = {id: string} & Partial<
  Record<TextColumn, string | null> & Record<ListColumn, string[] | null>
>;

/**
 * Adds or updates `columns` of `records`, whose ids must be distinct, and reindexes the products
 * that changed. Other columns keep their values. Returns the number of records.
 */
export const saveProducts = async (
  context: WriteContext,
  columns: ProductColumn[],
  records: Iterable<ProductRecord> | AsyncIterable<ProductRecord>,
): Promise<number> => {
  const {client} = context;
  const listColumns = (prefix = ''): string => columns.map(column => prefix + column).join(', ');

  await client.query(
    `SET LOCAL work_mem = '64MB';
     SET LOCAL jit = off;
     CREATE TEMPORARY TABLE changed_products (id text COLLATE "C")`,
  );
  const recordCount = await writeInBatches(
    context,
    `WITH changed AS (
       INSERT INTO product_records (id, ${listColumns()})
       SELECT id, ${listColumns()} FROM json_populate_recordset(NULL::product_records, $1)
       ON CONFLICT (id) DO UPDATE SET (${listColumns()}) = ROW(${listColumns('excluded.')})
       WHERE (${listColumns('product_records.')}) IS DISTINCT FROM (${listColumns('excluded.')})
       RETURNING id
     )
     INSERT INTO changed_products SELECT id FROM changed`,
    records,
  );
  const {rowCount} = await client.query(
    'SELECT WHERE EXISTS (TABLE changed_products) OR NOT EXISTS (TABLE product_labels)',
  );
  if (rowCount) {
    await saveProductLabels(context);
  }
  await client.query('ANALYZE changed_products, product_records');
  await client.query('DROP TABLE changed_products');
  return recordCount;
};
