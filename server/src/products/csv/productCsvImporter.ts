import path from 'node:path';

import {type CsvRow, parseCsvTable} from '@apobell/contract/csv/csvTable';

import type {ImportContext, Importer} from '../../imports/importer';
import {readInputText} from '../../imports/inputFile';
import {EXTRA_CELLS_REASON} from '../../imports/skipReasons';
import {type ProductColumn, type ProductRecord, saveProducts} from '../productWriter';
import {InvalidCellError, parseIdCell} from './productCells';
import {CELL_CONVERTERS, type ContentColumn, PRODUCT_CSV_LAYOUT} from './productColumns';

// The whole table is held in memory; these limits bound its size.
const MAX_FILE_BYTE_COUNT = 16_000_000;
const MAX_LINE_COUNT = 400_000;

const convertCells = async (
  cells: Partial<Record<ContentColumn, string>>,
  context: ImportContext,
): Promise<Omit<ProductRecord, 'id'>> => {
  const fields = {};
  for (const [column, text] of Object.entries(cells)) {
    if (text.includes('\0')) {
      throw new InvalidCellError(column, 'printable text', 'a NUL byte');
    }
    Object.assign(fields, await CELL_CONVERTERS[column as ContentColumn](text, context));
  }
  return fields;
};

async function* generateRecords(
  rows: CsvRow<ContentColumn | 'id'>[],
  context: ImportContext,
): AsyncGenerator<ProductRecord> {
  const rowNumbersById = new Map<string, number>();
  for (const {rowNumber, values, hasExtraCells} of rows) {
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
      yield {id, ...(await convertCells(cells, context))};
      rowNumbersById.set(id, rowNumber);
    } catch (error) {
      if (!(error instanceof InvalidCellError)) {
        throw error;
      }
      context.reportSkippedRow(rowNumber, error.message);
    }
  }
}

const readCsvText = async (filePath: string): Promise<string> => {
  const text = await readInputText(filePath, MAX_FILE_BYTE_COUNT);
  if (text.trimEnd().split(/\r\n?|\n/, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT) {
    throw new Error(`${filePath} must have at most ${MAX_LINE_COUNT} lines; split it`);
  }
  return text;
};

export const productCsvImporter: Importer = {
  kind: 'products',
  description: 'a CSV file that adds products or updates the columns it has',
  importFile: async context => {
    const {headers, rows} = parseCsvTable(await readCsvText(context.filePath), PRODUCT_CSV_LAYOUT);
    const contentColumns = Object.keys(headers).filter(column => column !== 'id');
    if (contentColumns.length === 0) {
      throw new Error(`The header must have one of: ${Object.keys(CELL_CONVERTERS).join(', ')}`);
    }
    const emptyCells = Object.fromEntries(contentColumns.map(column => [column, '']));
    const recordColumns = Object.keys(await convertCells(emptyCells, context)) as ProductColumn[];
    return {
      importedRowCount: await saveProducts(context, recordColumns, generateRecords(rows, context)),
      source: {name: path.basename(context.filePath)},
    };
  },
};
