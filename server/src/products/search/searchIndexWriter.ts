import type {Client} from 'pg';

import {readInBatches} from '../../imports/batchReader';
import {writeInBatches} from '../../imports/batchWriter';
import {buildSearchDocument, type SearchableProduct} from './searchDocument';
import {getDeletionKeys, getPhoneticKey} from './spelling';

async function* generatePostingRows(client: Client): AsyncGenerator<object> {
  const products = readInBatches<SearchableProduct>(
    client,
    `SELECT id, name, strength, form, manufacturer, active_ingredients AS "activeIngredients",
            has_trade_name AS "hasTradeName", leaflet_html IS NOT NULL AS "hasLeaflet",
            product_duplicates.id IS NOT NULL AS "isDuplicate"
     FROM products LEFT JOIN product_duplicates USING (id)
     WHERE id IN (SELECT id FROM changed_products)`,
  );
  for await (const product of products) {
    const {searchText, postings} = buildSearchDocument(product);
    yield {
      product_id: product.id,
      search_text: searchText,
      terms: postings.map(({word}) => word.term),
      spellings: postings.map(({word}) => word.spelling),
      sort_keys: postings.map(({sortKey}) => sortKey),
    };
  }
}

async function* generateTermRows(client: Client): AsyncGenerator<object> {
  // Of two spellings, the one with umlauts is the greater.
  const terms = readInBatches<{term: string}>(
    client,
    `SELECT term, spelling, product_count
     FROM (SELECT term, max(spelling) AS spelling FROM staged_postings GROUP BY term) AS spellings
     JOIN term_counts USING (term)
     ORDER BY term`,
  );
  for await (const row of terms) {
    yield {
      ...row,
      phonetic_key: getPhoneticKey(row.term),
      deletion_keys: getDeletionKeys(row.term),
    };
  }
}

const updateDuplicates = async (client: Client): Promise<void> => {
  await client.query(
    `WITH duplicates AS (
       SELECT id FROM (
         SELECT id, min(id) OVER (PARTITION BY name COLLATE "C", strength, form, pack_size) AS first_id
         FROM products
       ) AS packs
       WHERE id <> first_id
     ), removed AS (
       DELETE FROM product_duplicates
       WHERE NOT EXISTS (SELECT FROM duplicates WHERE id = product_duplicates.id) RETURNING id
     ), added AS (
       INSERT INTO product_duplicates
       SELECT id FROM duplicates EXCEPT SELECT id FROM product_duplicates ORDER BY id RETURNING id
     )
     INSERT INTO changed_products SELECT id FROM removed UNION ALL SELECT id FROM added`,
  );
};

const replacePostings = async (client: Client): Promise<void> => {
  await client.query(
    'CREATE TEMPORARY TABLE staged_postings (LIKE product_postings, spelling text COLLATE "C")',
  );
  await writeInBatches(
    {client, reportProgress: () => {}},
    `INSERT INTO staged_postings
     SELECT term, sort_key, product_id, search_text, spelling
     FROM json_to_recordset($1) AS product (
         product_id text, search_text text, terms text[], spellings text[], sort_keys text[]),
       unnest(terms, spellings, sort_keys) AS posting (term, spelling, sort_key)`,
    generatePostingRows(client),
  );
  // Sorted insertion stores the postings of a term on adjacent pages.
  await client.query(
    `DELETE FROM product_postings WHERE product_id IN (SELECT id FROM changed_products);
     INSERT INTO product_postings
     SELECT term, sort_key, product_id, search_text FROM staged_postings
     ORDER BY term, sort_key, product_id`,
  );
};

const updateTerms = async (client: Client): Promise<void> => {
  await client.query(
    `CREATE TEMPORARY TABLE term_counts AS
     SELECT term, count(*)::integer AS product_count FROM product_postings GROUP BY term;
     ALTER TABLE term_counts ADD PRIMARY KEY (term);
     DELETE FROM product_terms
     WHERE NOT EXISTS (SELECT FROM term_counts WHERE term = product_terms.term);
     UPDATE product_terms SET product_count = counts.product_count FROM term_counts AS counts
     WHERE counts.term = product_terms.term AND counts.product_count <> product_terms.product_count`,
  );
  await writeInBatches(
    {client, reportProgress: () => {}},
    `INSERT INTO product_terms SELECT * FROM json_populate_recordset(NULL::product_terms, $1)
     ON CONFLICT (term) DO UPDATE SET spelling = excluded.spelling
     WHERE excluded.spelling > product_terms.spelling`,
    generateTermRows(client),
  );
};

/** Reindexes the products whose ids are in the temporary table `changed_products`. */
export const updateSearchIndex = async (client: Client): Promise<void> => {
  await updateDuplicates(client);
  await replacePostings(client);
  await updateTerms(client);
  await client.query(
    'DROP TABLE staged_postings, term_counts; ANALYZE product_postings, product_terms',
  );
};
