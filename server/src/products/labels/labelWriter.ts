import type {Client} from 'pg';

import {readInBatches} from '../../imports/batchReader';
import {type WriteContext, writeInBatches} from '../../imports/batchWriter';
import {createCatalogueEvidence} from './catalogueEvidence';
import {deriveProductFacts, type ProductSource} from './productFacts';
import {createProductLabel, type ProductLabel} from './productLabel';

// The register's amounts pair with its own list of substances, not with one from a product CSV.
const SOURCES_QUERY = `
  SELECT id, source_name AS "sourceName", publisher_strength AS "publisherStrength", form,
         CASE WHEN has_register_ingredients THEN register_strength END AS "registerStrength",
         active_ingredients AS "activeIngredients"
  FROM product_sources ORDER BY id`;

/** Reads the catalogue twice, so that memory holds the evidence but never all products. */
async function* generateLabels(client: Client): AsyncGenerator<ProductLabel> {
  const evidence = createCatalogueEvidence();
  for await (const source of readInBatches<ProductSource>(client, SOURCES_QUERY)) {
    evidence.addProduct(deriveProductFacts(source));
  }
  for await (const source of readInBatches<ProductSource>(client, SOURCES_QUERY)) {
    yield createProductLabel(deriveProductFacts(source), evidence);
  }
}

/** Labels every product again, since one new trade name can settle the strength of other packs. */
export const saveProductLabels = async (context: WriteContext): Promise<void> => {
  context.reportProgress('Labelling the products');
  await writeInBatches(
    context,
    `INSERT INTO product_labels
     SELECT * FROM json_to_recordset($1) AS label (
       id text COLLATE "C", name text, strength text, "formCategory" text, "doseUnit" text,
       "baseSubstances" text[], "compositionKey" text COLLATE "C")
     ON CONFLICT (id) DO UPDATE
     SET (id, name, strength, form_category, dose_unit, base_substances, composition_key) =
       ROW(excluded.*)
     WHERE product_labels IS DISTINCT FROM excluded`,
    generateLabels(context.client),
  );
  await context.client.query('ANALYZE product_labels');
};
