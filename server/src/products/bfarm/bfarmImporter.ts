import {parseDateCell} from '@apobell/contract/csv/dateCell';

import {readInBatches} from '../../imports/batchReader';
import {writeInBatches} from '../../imports/batchWriter';
import type {ImportContext, Importer} from '../../imports/importer';
import {readInputFile} from '../../imports/inputFile';
import {buildStoredValuesQuery, type ProductRecord, saveProducts} from '../productWriter';
import {parsePznCell} from '../pznCell';
import {describeComposition, type ReferenceSubstance} from './composition';
import {readReferenceTable, type ReferenceRow} from './referenceArchive';

const MAX_ARCHIVE_BYTE_COUNT = 60_000_000;

type StagedProduct = {
  id: string;
  name: string | null;
  form: string | null;
  substances: ReferenceSubstance[];
};

function* generateProductRows(
  rows: Iterable<ReferenceRow>,
  {reportSkippedRow}: ImportContext,
): Generator<object> {
  for (const {rowNumber, values} of rows) {
    const id = parsePznCell(values.RMP_PZN);
    if (!id) {
      reportSkippedRow(rowNumber, `RMP_PZN must be a valid PZN, received ${values.RMP_PZN}`);
      continue;
    }
    yield {id, name: values.RMP_MPD_NAME || null, form: values.RMP_PFM_NAME || null};
  }
}

function* generateSubstanceRows(rows: Iterable<ReferenceRow>): Generator<object> {
  for (const {values} of rows) {
    // RPP_KEY is the PZN and the component's number, so the component table is not needed.
    const [pzn, componentNumber] = values.RPP_KEY.split('-');
    yield {
      id: parsePznCell(pzn),
      component_number: Number(componentNumber),
      rank: Number(values.RSE_SUBSTANCE_RANK),
      name: values.RSE_SUBSTANCE_NAME,
      strength: values.RSE_SUBSTANCE_STRENGTH,
    };
  }
}

/** Returns the edition's date, which starts the name of each table file. */
const stageProducts = async (context: ImportContext, archive: Buffer): Promise<string | null> => {
  const {fileName, rows} = readReferenceTable(archive, 'REFERENCE_MEDICINAL_PRODUCT', [
    'RMP_PZN',
    'RMP_PFM_NAME',
  ]);
  context.reportProgress(`Reading ${fileName}`);
  await context.client.query(
    'CREATE TEMPORARY TABLE staged_products (id text COLLATE "C", name text, form text)',
  );
  await writeInBatches(
    context,
    'INSERT INTO staged_products SELECT * FROM json_populate_recordset(NULL::staged_products, $1)',
    generateProductRows(rows, context),
  );
  return parseDateCell(fileName.replace(/.*(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3'));
};

const stageSubstances = async (context: ImportContext, archive: Buffer): Promise<void> => {
  const {fileName, rows} = readReferenceTable(archive, 'REFERENCE_SUBSTANCE', [
    'RPP_KEY',
    'RSE_SUBSTANCE_NAME',
    'RSE_SUBSTANCE_STRENGTH',
  ]);
  context.reportProgress(`Reading ${fileName}`);
  await context.client.query(
    `CREATE TEMPORARY TABLE staged_substances (
       id text COLLATE "C", component_number numeric, rank numeric, name text, strength text)`,
  );
  const rowCount = await writeInBatches(
    context,
    'INSERT INTO staged_substances SELECT * FROM json_populate_recordset(NULL::staged_substances, $1)',
    generateSubstanceRows(rows),
  );
  if (rowCount === 0) {
    throw new Error(`${fileName} has no rows`);
  }
};

async function* generateRecords({client}: ImportContext): AsyncGenerator<ProductRecord> {
  // Editions repeat lines, hence DISTINCT.
  const products = readInBatches<StagedProduct>(
    client,
    `SELECT DISTINCT ON (id) id, name, form, coalesce(substances, '[]') AS substances
     FROM staged_products LEFT JOIN (
       SELECT id, json_agg(
         json_build_object('name', name, 'strength', strength) ORDER BY component_number, rank
       ) AS substances
       FROM staged_substances GROUP BY id
     ) AS compositions USING (id)
     ORDER BY id, name, form`,
  );
  for await (const {id, name, form, substances} of products) {
    const {ingredients, strength} = describeComposition(substances);
    yield {
      id,
      reference_name: name,
      reference_form: form,
      reference_strength: strength,
      reference_ingredients: ingredients,
    };
  }
}

export const bfarmImporter: Importer = {
  kind: 'bfarm',
  description: 'the zip archive of the BfArM reference database',
  deletableRecordsSql: buildStoredValuesQuery(['reference_name', 'reference_strength']),
  importFile: async context => {
    const archive = await readInputFile(context.filePath, MAX_ARCHIVE_BYTE_COUNT);
    const editionDate = await stageProducts(context, archive);
    await stageSubstances(context, archive);
    context.reportProgress('Saving the products');
    const result = await saveProducts(context, generateRecords(context));
    return {
      ...result,
      source: {
        name: 'BfArM Referenzdatenbank',
        licence: 'dl-de/by-2-0',
        date: editionDate ?? undefined,
      },
    };
  },
};
