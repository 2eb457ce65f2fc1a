import {type Product, PRODUCT_PAGE_SIZE, type ProductSummary} from '@apobell/contract/products';
import type {Pool, QueryConfig} from 'pg';

import {queryRows} from '../database/servingPool';
import {assessDoping, type DopingAssessment} from '../doping/dopingAssessment';
import {getBarcodeKey} from './barcodeKey';

export const SUMMARY_COLUMNS = `id, name, strength, form, pack_size AS "packSize",
  active_ingredients AS "activeIngredients", base_substances AS "baseSubstances",
  form_category AS "formCategory", dose_unit AS "doseUnit", composition_key AS "compositionKey"`;

const PRODUCT_COLUMNS = `${SUMMARY_COLUMNS}, manufacturer, barcodes,
  register_strength AS "registerStrength",
  leaflet_html AS "leafletHtml", insert_html AS "insertHtml", intake_advice AS "intakeAdvice",
  photo_urls AS "photoUrls", video_urls AS "videoUrls",
  (
    SELECT json_build_object(
      'startDate', start_date, 'expectedEndDate', expected_end_date, 'reason', reason)
    FROM current_shortages WHERE product_id = products.id
  ) AS shortage`;

const queryProducts = async (pool: Pool, query: QueryConfig): Promise<Product[]> => {
  const rows = await queryRows<Omit<Product, keyof DopingAssessment>>(pool, query);
  return rows.map(row => ({...row, ...assessDoping(row)}));
};

export const findProductById = async (pool: Pool, id: string): Promise<Product | undefined> => {
  const products = await queryProducts(pool, {
    name: 'find-product-by-id',
    text: `SELECT ${PRODUCT_COLUMNS} FROM products WHERE id = $1`,
    values: [id],
  });
  return products.at(0);
};

export const findProductsByBarcode = (pool: Pool, code: string): Promise<Product[]> =>
  queryProducts(pool, {
    name: 'find-products-by-barcode',
    text: `SELECT ${PRODUCT_COLUMNS} FROM products
           WHERE id = $1 OR barcode_keys @> ARRAY[$1] ORDER BY name, id`,
    values: [getBarcodeKey(code)],
  });

/** Returns a page of the products that have the code `digits`, then those whose id starts with it. */
export const findSummariesByCode = (
  pool: Pool,
  digits: string,
  offset: number,
): Promise<ProductSummary[]> =>
  queryRows<ProductSummary>(pool, {
    name: 'find-product-summaries-by-code',
    text: `
      WITH matches AS (
        SELECT id, 0 AS rank FROM products WHERE id = $1 OR barcode_keys @> ARRAY[$1]
        UNION ALL
        (SELECT id, 1 FROM products WHERE id BETWEEN $2 AND $2 || '~'
         ORDER BY id LIMIT $3::integer + ${PRODUCT_PAGE_SIZE})
      ), page AS (
        SELECT id, min(rank) AS rank FROM matches GROUP BY id
        ORDER BY rank, id OFFSET $3::integer LIMIT ${PRODUCT_PAGE_SIZE}
      )
      SELECT ${SUMMARY_COLUMNS} FROM page JOIN products USING (id) ORDER BY rank, id`,
    values: [getBarcodeKey(digits), digits, offset],
  });

export const findSummariesByPznPrefix = (pool: Pool, prefix: string): Promise<ProductSummary[]> =>
  queryRows<ProductSummary>(pool, {
    name: 'find-product-summaries-by-pzn-prefix',
    text: `SELECT ${SUMMARY_COLUMNS} FROM products
           WHERE id BETWEEN $1 || '00000' AND $1 || '99999' AND length(id) = 8 ORDER BY id`,
    values: [prefix],
  });
