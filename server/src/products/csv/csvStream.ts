import {
  CsvFormatError,
  type CsvLayout,
  type CsvTable,
  parseCsvTable,
} from '@apobell/contract/csv/csvTable';

import {streamInputText} from '../../imports/inputFile';

const BLOCK_LENGTH = 1_000_000;
const MAX_ROW_LENGTH = 16_000_000;
const MAX_ROW_COUNT = 1_000_000;
/** A quoted cell, which the end of the text may cut off, or else a line break. */
const QUOTED_CELL_OR_ROW_END =
  /"(?<=(?:^|[;,\t|\r\n]) *")[^"]*(?:""[^"]*)*(?:"|$)|(\r?\n|\r(?!$))/g;

/** Complete rows. `rowEnds` holds the index after each line break that ends one. */
type Block = {text: string; rowEnds: number[]};

const findRowEnds = (text: string): number[] =>
  [...text.matchAll(QUOTED_CELL_OR_ROW_END)].flatMap(({1: lineBreak, index}) =>
    lineBreak ? index + lineBreak.length : [],
  );

async function* readBlocks(filePath: string): AsyncGenerator<Block> {
  let text = '';
  let nextSplitLength = BLOCK_LENGTH;
  for await (const chunk of streamInputText(filePath)) {
    text += chunk;
    if (text.length < nextSplitLength) {
      continue;
    }
    const rowEnds = findRowEnds(text);
    if (rowEnds.length > 0) {
      yield {text: text.slice(0, rowEnds.at(-1)), rowEnds};
      text = text.slice(rowEnds.at(-1));
    }
    if (text.length > MAX_ROW_LENGTH) {
      throw new Error(
        `${filePath} has an unclosed quote or a row of over ${MAX_ROW_LENGTH} characters`,
      );
    }
    nextSplitLength = text.length + BLOCK_LENGTH;
  }
  yield {text, rowEnds: findRowEnds(text)};
}

const assertRowCount = async (filePath: string): Promise<void> => {
  let rowCount = 0;
  for await (const {rowEnds} of readBlocks(filePath)) {
    rowCount += rowEnds.length;
    if (rowCount > MAX_ROW_COUNT) {
      throw new Error(`${filePath} must have at most ${MAX_ROW_COUNT} rows; split it`);
    }
  }
};

/** `rowOffset` converts a row number within `text` to one within the file. */
const parseBlock = <Column extends string>(
  text: string,
  layout: CsvLayout<Column>,
  rowOffset: number,
): CsvTable<Column> => {
  try {
    // A cell is a slice of `text` and would keep all of it in memory, hence the copy.
    const table = structuredClone(parseCsvTable(text, layout));
    for (const row of table.rows) {
      row.rowNumber += rowOffset;
    }
    return table;
  } catch (error) {
    if (error instanceof CsvFormatError && error.rowNumber !== undefined) {
      const rowNumber = error.rowNumber + rowOffset;
      const message = error.message.replace(`${error.rowNumber}`, `${rowNumber}`);
      throw new CsvFormatError(error.reason, message, rowNumber);
    }
    throw error;
  }
};

/** Yields a CSV file as consecutive tables with one header. There is at least one table. */
export async function* streamCsvTables<Column extends string>(
  filePath: string,
  layout: CsvLayout<Column>,
): AsyncGenerator<CsvTable<Column>> {
  await assertRowCount(filePath);
  // The rows before the first record. They are parsed again in front of every block.
  let header: Block | undefined;
  let readRowCount = 0;
  for await (const {text, rowEnds} of readBlocks(filePath)) {
    const table = header
      ? parseBlock(header.text + text, layout, readRowCount - header.rowEnds.length)
      : parseBlock(text, layout, 0);
    if (!header) {
      const headerRowEnds = rowEnds.slice(0, (table.rows.at(0)?.rowNumber ?? Infinity) - 1);
      header = {text: text.slice(0, headerRowEnds.at(-1)), rowEnds: headerRowEnds};
    }
    readRowCount += rowEnds.length;
    yield table;
  }
}
