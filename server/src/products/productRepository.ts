import {getBarcodeKey} from '@apobell/contract/productCodes';
import {type Product, type ProductSummary} from '@apobell/contract/products';
import type {Pool, QueryConfig} from 'pg';

import {queryRows} from '../database/servingPool';
import {assessDoping, type DopingAssessment} from '../doping/dopingAssessment';
import {findSubstanceGroups} from '../substances/substanceGroups';

const MAX_EQUIVALENT_COUNT = 100;
/** What a substance does says nothing about a homeopathic dilution of it. */
const HOMEOPATHIC_FORM = /verdünnung(en)?\b|streukügelchen|globuli|urtinktur|verreibung/i;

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
  ) AS shortage,
  (
    SELECT coalesce(json_agg(equivalents), '[]') FROM (
      SELECT DISTINCT ON (name) ${SUMMARY_COLUMNS} FROM products AS others
      WHERE composition_key = products.composition_key AND has_trade_name AND name <> products.name
      ORDER BY name, id LIMIT ${MAX_EQUIVALENT_COUNT}
    ) AS equivalents
  ) AS "equivalentProducts"`;

const queryProducts = async (pool: Pool, query: QueryConfig): Promise<Product[]> => {
  const rows = await queryRows<Omit<Product, keyof DopingAssessment | 'substanceGroups'>>(
    pool,
    query,
  );
  return rows.map(row => ({
    ...row,
    ...assessDoping(row),
    substanceGroups: HOMEOPATHIC_FORM.test(row.form ?? '')
      ? []
      : findSubstanceGroups(row.activeIngredients),
  }));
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

export const findSummariesByPznPrefix = (pool: Pool, prefix: string): Promise<ProductSummary[]> =>
  queryRows<ProductSummary>(pool, {
    name: 'find-product-summaries-by-pzn-prefix',
    text: `SELECT ${SUMMARY_COLUMNS} FROM products
           WHERE id BETWEEN $1 || '00000' AND $1 || '99999' AND length(id) = 8 ORDER BY id`,
    values: [prefix],
  });
