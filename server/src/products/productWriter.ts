import {type WriteContext, writeInBatches} from '../imports/batchWriter';
import type {ImportResult} from '../imports/importer';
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

type ProductColumn = TextColumn | ListColumn;

/** A row of `product_records`. */
export type ProductRecord = {id: string} & Partial<
  Record<TextColumn, string | null> & Record<ListColumn, string[] | null>
>;

/** Lists which products have a value in each of `columns`, for the deletion guard. */
export const buildStoredValuesQuery = (columns: ProductColumn[]): string =>
  columns
    .map(
      column =>
        `SELECT 'products with ${column}' AS scope, id AS label FROM product_records WHERE ${column} IS NOT NULL`,
    )
    .join(' UNION ALL ');

type ProductRecords = Iterable<ProductRecord> | AsyncIterable<ProductRecord>;

async function* collectColumns(
  records: ProductRecords,
  columns: Set<string>,
): AsyncGenerator<ProductRecord> {
  for await (const record of records) {
    Object.keys(record).forEach(column => columns.add(column));
    yield record;
  }
}

/**
 * Adds or updates `records`, whose ids must be distinct. A column that no record has keeps its
 * values.
 */
export const saveProducts = async (
  context: WriteContext,
  records: ProductRecords,
): Promise<Pick<ImportResult, 'importedRowCount' | 'isUnchanged'>> => {
  const {client} = context;
  const columns = new Set(['id']);
  const listColumns = (prefix = ''): string =>
    [...columns].map(column => prefix + column).join(', ');

  await client.query(
    `SET LOCAL work_mem = '64MB';
     SET LOCAL jit = off;
     CREATE TEMPORARY TABLE imported_products (LIKE product_records)`,
  );
  const importedRowCount = await writeInBatches(
    context,
    'INSERT INTO imported_products SELECT * FROM json_populate_recordset(NULL::product_records, $1)',
    collectColumns(records, columns),
  );
  const {rowCount: changedCount} = await client.query(
    `CREATE TEMPORARY TABLE changed_products AS
     SELECT ${listColumns()} FROM imported_products EXCEPT SELECT ${listColumns()} FROM product_records`,
  );
  const {rowCount: labelCount} = await client.query('SELECT FROM product_labels LIMIT 1');
  // Any write makes every server rebuild its search index.
  if (changedCount !== 0 || labelCount === 0) {
    await client.query(
      `INSERT INTO product_records (${listColumns()}) SELECT * FROM changed_products ORDER BY id
       ON CONFLICT (id) DO UPDATE SET (${listColumns()}) = ROW(${listColumns('excluded.')})`,
    );
    await client.query('ANALYZE product_records');
    await saveProductLabels(context);
  }
  await client.query('DROP TABLE imported_products, changed_products');
  return {importedRowCount, isUnchanged: changedCount === 0};
};
