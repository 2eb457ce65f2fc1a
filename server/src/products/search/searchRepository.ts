import {Client, type Pool, types} from 'pg';

import {queryRows} from '../../database/servingPool';
import {readInBatches} from '../../imports/batchReader';
import {memoiseByText} from '../../memoise';
import {SUMMARY_COLUMNS} from '../productRepository';
import {buildSearchIndex, type ProductRow, type SearchIndex} from './searchIndex';

const CONNECTION_TIMEOUT_MS = 5000;
/** Sorting a large catalogue takes longer than the serving pool allows. */
const QUERY_TIMEOUT_MS = 120_000;

// This order decides between products that match a query equally well.
const PRODUCT_ROWS_QUERY = `
  SELECT
    ${SUMMARY_COLUMNS},
    manufacturer, register_strength AS "registerStrength", has_trade_name AS "hasTradeName",
    barcode_keys AS "barcodeKeys", id ~ '^\\d{8}$' AS "hasPzn",
    row_number() OVER (ORDER BY id)::integer - 1 AS "idPosition",
    row_number() OVER (
      PARTITION BY name COLLATE "C", strength COLLATE "C", form COLLATE "C", pack_size COLLATE "C"
      ORDER BY NOT has_leaflet, id
    ) > 1 AS "isDuplicate"
  FROM products
  ORDER BY "hasPzn" DESC, cardinality(base_substances) <> 1, form_category IN ('injection', 'eye'),
    NOT has_leaflet, NOT has_trade_name, cardinality(string_to_array(name, ' ')), name COLLATE "C", id`;

/** Returns a value that changes with each committed write to the products. */
export const readCatalogueVersion = async (pool: Pool): Promise<string> => {
  const [{version}] = await queryRows<{version: string}>(pool, {
    text: 'SELECT version FROM catalogue_version',
  });
  return version;
};

/** Builds the index from one snapshot, on a connection of its own. */
export const loadSearchIndex = async (
  databaseUrl: string,
  signal: AbortSignal,
): Promise<SearchIndex> => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Equal values then share one string or array, which saves memory.
    types: {getTypeParser: typeId => memoiseByText(types.getTypeParser(typeId))},
  });
  const closeClient = (): Promise<void> => client.end();
  // A lost or closed connection rejects the current or next query, which ends the build.
  client.on('error', () => {});
  await client.connect();
  signal.addEventListener('abort', closeClient);
  try {
    signal.throwIfAborted();
    await client.query(`BEGIN READ ONLY; SET LOCAL jit = off; SET LOCAL work_mem = '64MB'`);
    return await buildSearchIndex(readInBatches<ProductRow>(client, PRODUCT_ROWS_QUERY));
  } finally {
    signal.removeEventListener('abort', closeClient);
    await closeClient();
  }
};
