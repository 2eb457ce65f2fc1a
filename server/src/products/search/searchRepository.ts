import {PRODUCT_PAGE_SIZE, type ProductSummary} from '@apobell/contract/products';
import type {Pool} from 'pg';

import {queryRows} from '../../database/servingPool';
import {SUMMARY_COLUMNS} from '../productRepository';
import {type CorrectionCandidate, getDeletionKeys, getPhoneticKey} from './spelling';

const MAX_CANDIDATE_COUNT = 30;
const MAX_COMPLETION_COUNT = 50;
const CANDIDATE_COLUMNS = 'term, spelling, product_count AS "productCount"';

export type TermLookup = {
  term: string;
  /** The number of postings of the terms that start with `term`; null when there are none. */
  productCount: number | null;
  /** For an unknown term, the terms that sound like it or are one edit away. */
  candidates: CorrectionCandidate[] | null;
};

export const lookUpTerms = (pool: Pool, terms: string[]): Promise<TermLookup[]> => {
  const words = terms.map(term => ({
    prefix: term,
    key: getPhoneticKey(term),
    deletions: getDeletionKeys(term),
  }));
  return queryRows<TermLookup>(pool, {
    name: 'look-up-product-terms',
    text: `
      SELECT prefix AS term, posting_count AS "productCount",
        CASE WHEN posting_count IS NULL THEN (
          SELECT json_agg(candidate) FROM (
            SELECT ${CANDIDATE_COLUMNS} FROM product_terms
            WHERE deletion_keys && deletions OR phonetic_key BETWEEN key AND key || '~'
            ORDER BY length(phonetic_key) > length(key) + 1, product_count DESC, term
            LIMIT ${MAX_CANDIDATE_COUNT}
          ) AS candidate
        ) END AS candidates
      FROM json_to_recordset($1) AS word (prefix text, key text, deletions text[]),
        LATERAL (
          SELECT sum(product_count)::integer AS posting_count FROM product_terms
          WHERE term BETWEEN prefix AND prefix || '~'
        ) AS completions`,
    values: [JSON.stringify(words)],
  });
};

/** A trigram search. It is slower than `lookUpTerms` and reaches terms that are two edits away. */
export const findSimilarTerms = (pool: Pool, term: string): Promise<CorrectionCandidate[]> =>
  queryRows<CorrectionCandidate>(pool, {
    name: 'find-similar-product-terms',
    text: `SELECT ${CANDIDATE_COLUMNS} FROM product_terms WHERE phonetic_key % $1
           ORDER BY phonetic_key <-> $1, term LIMIT ${MAX_CANDIDATE_COUNT}`,
    values: [getPhoneticKey(term)],
  });

/**
 * Returns a page of the products that have `indexTerm` and all `filterTerms` as words or prefixes.
 * Whole words come first, then the best product of each completion, then the remaining products.
 * Each posting list is read in index order and only up to the end of the page.
 */
export const findProductsByTerms = async (
  pool: Pool,
  {indexTerm, filterTerms, offset}: {indexTerm: string; filterTerms: string[]; offset: number},
): Promise<ProductSummary[]> => {
  const [{summaries}] = await queryRows<{summaries: ProductSummary[] | null}>(pool, {
    name: 'find-products-by-terms',
    // Separate parameters would make PostgreSQL plan each execution, which takes longer than the query.
    text: `
      SELECT json_agg(summary ORDER BY rank, product_id) AS summaries
      FROM json_to_record($1) AS search (
          prefix text, word_patterns text[], prefix_patterns text[], page_offset integer),
        LATERAL (
          SELECT product_id, min(ARRAY[
            filter_rank, (term <> prefix)::integer, (list_rank > 1)::integer, -product_count, list_rank
          ]) AS rank
          FROM (
            SELECT term, product_count FROM product_terms WHERE term BETWEEN prefix AND prefix || '~'
            ORDER BY term <> prefix, product_count DESC, term LIMIT ${MAX_COMPLETION_COUNT}
          ) AS completions, (
            SELECT 0 AS filter_rank, word_patterns AS patterns
            UNION ALL
            SELECT 1, prefix_patterns WHERE cardinality(prefix_patterns) > 0
          ) AS filters, LATERAL (
            SELECT product_id,
              row_number() OVER (ORDER BY sort_key, product_id ROWS CURRENT ROW) AS list_rank
            FROM product_postings
            WHERE term = completions.term AND search_text LIKE ALL (patterns)
            ORDER BY sort_key, product_id LIMIT page_offset + ${PRODUCT_PAGE_SIZE}
          ) AS postings
          GROUP BY product_id
          ORDER BY rank, product_id OFFSET page_offset LIMIT ${PRODUCT_PAGE_SIZE}
        ) AS page
        JOIN (SELECT ${SUMMARY_COLUMNS} FROM products) AS summary ON id = product_id`,
    values: [
      JSON.stringify({
        prefix: indexTerm,
        word_patterns: filterTerms.map(term => `% ${term} %`),
        prefix_patterns: filterTerms.map(term => `% ${term}%`),
        page_offset: offset,
      }),
    ],
  });
  return summaries ?? [];
};
