import path from 'node:path';

import type {CsvRow} from '@apobell/contract/csv/csvTable';

import type {ImportContext, Importer} from '../../imports/importer';
import {EXTRA_CELLS_REASON} from '../../imports/skipReasons';
import {deleteUnreferencedMedia} from '../../media/mediaRepository';
import {deleteUnreferencedDocuments} from '../productDocuments';
import {buildStoredValuesQuery, type ProductRecord, saveProducts} from '../productWriter';
import {streamCsvTables} from './csvStream';
import {InvalidCellError, parseIdCell} from './productCells';
import {CELL_CONVERTERS, type ContentColumn, PRODUCT_CSV_LAYOUT} from './productColumns';
import {createProductFileWriter, type ProductFileWriter} from './productFiles';

const convertCells = async (
  cells: Partial<Record<ContentColumn, string>>,
  fileWriter: ProductFileWriter,
): Promise<Omit<ProductRecord, 'id'>> => {
  const fields: Record<string, unknown> = {};
  for (const [column, text] of Object.entries(cells)) {
    if (text.includes('\0')) {
      throw new InvalidCellError(column, 'printable text', 'a NUL byte');
    }
    const cellFields = await CELL_CONVERTERS[column as ContentColumn](text, fileWriter);
    for (const [field, value] of Object.entries(cellFields)) {
      if (value && fields[field]) {
        throw new InvalidCellError(column, 'empty when another column gives the document', 'both');
      }
      fields[field] ??= value;
    }
  }
  return fields;
};

async function* readRows(filePath: string): AsyncGenerator<CsvRow<ContentColumn | 'id'>> {
  for await (const {headers, rows} of streamCsvTables(filePath, PRODUCT_CSV_LAYOUT)) {
    if (Object.keys(headers).every(column => column === 'id')) {
      throw new Error(`The header must have one of: ${Object.keys(CELL_CONVERTERS).join(', ')}`);
    }
    yield* rows;
  }
}

async function* generateRecords(context: ImportContext): AsyncGenerator<ProductRecord> {
  const fileWriter = await createProductFileWriter(context);
  const rowNumbersById = new Map<string, number>();
  for await (const {rowNumber, values, hasExtraCells} of readRows(context.filePath)) {
    if (hasExtraCells) {
      context.reportSkippedRow(rowNumber, EXTRA_CELLS_REASON);
      continue;
    }
    try {
      const {id: idText = '', ...cells} = values;
      const id = parseIdCell(idText);
      if (rowNumbersById.has(id)) {
        throw new InvalidCellError('id', 'unique', `${id} as in row ${rowNumbersById.get(id)}`);
      }
      yield {id, ...(await convertCells(cells, fileWriter))};
      rowNumbersById.set(id, rowNumber);
    } catch (error) {
      if (!(error instanceof InvalidCellError)) {
        throw error;
      }
      context.reportSkippedRow(rowNumber, error.message);
    }
  }
}

export const productCsvImporter: Importer = {
  kind: 'products',
  description: 'a CSV file that adds products or updates the columns it has',
  deletableRecordsSql: buildStoredValuesQuery([
    'name',
    'active_ingredients',
    'barcodes',
    'leaflet_hash',
    'insert_hash',
    'photo_urls',
  ]),
  importFile: async context => {
    const result = await saveProducts(context, generateRecords(context));
    await deleteUnreferencedDocuments(context.client);
    await deleteUnreferencedMedia(context.client);
    return {...result, source: {name: path.basename(context.filePath)}};
  },
};
