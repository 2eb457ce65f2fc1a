import Papa from 'papaparse';

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;

export type CsvLayout<Column extends string> = {
  /** The header spellings of each column, in addition to its own name. */
  columns: Record<Column, string[]>;
  requiredColumns: NoInfer<Column>[];
};

export type CsvRow<Column extends string> = {
  /** The 1-based row number, as a spreadsheet shows it. */
  rowNumber: number;
  /** Trimmed cells. A column that the file lacks is undefined. */
  values: Partial<Record<Column, string>>;
  /** Set when the cells do not line up with the header. The caller must refuse the row. */
  hasExtraCells: boolean;
};

export type CsvTable<Column extends string> = {
  /** The header text of each column that the file has. */
  headers: Partial<Record<Column, string>>;
  /** The header text, or else the 1-based number, of each unknown column that has content. */
  ignoredHeaders: string[];
  rows: CsvRow<Column>[];
};

type CsvErrorReason = 'missingHeader' | 'duplicateColumn' | 'unclosedQuote' | 'truncated';

export class CsvFormatError extends Error {
  readonly reason: CsvErrorReason;
  /** The row at fault, for a translated message. */
  readonly rowNumber: number | undefined;

  constructor(reason: CsvErrorReason, message: string, rowNumber?: number) {
    super(message);
    this.reason = reason;
    this.rowNumber = rowNumber;
  }
}

export const normaliseHeader = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^a-z0-9äöüß]/g, '');

const hasContent = (cells: string[]): boolean => cells.some(cell => cell.trim() !== '');

const mapCells = <Column extends string>(
  cells: string[],
  columns: (Column | undefined)[],
): Partial<Record<Column, string>> => {
  const values: Partial<Record<Column, string>> = {};
  columns.forEach((column, index) => {
    if (column) {
      values[column] = cells[index]?.trim() ?? '';
    }
  });
  return values;
};

/** In a file written as `1, "text"`, the space would make the quotes part of the cell. */
const removeQuotePadding = (text: string, headerCells: string[]): string =>
  headerCells.slice(1).every(cell => cell.startsWith(' '))
    ? text.replace(/(^|[;,\t|]) *((?:"[^"]*")+)/gm, '$1$2')
    : text;

/**
 * Splits `fileText` at the delimiter under which one of the first rows gets the highest score.
 * `expectedColumns` completes the error message for a file in which every row scores 0.
 */
export const readCsvRows = (
  fileText: string,
  scoreRow: (cells: string[]) => number,
  expectedColumns: string,
): {delimiter: string; rows: string[][]; bestRowIndex: number} => {
  // Papa Parse accepts only one kind of line ending per file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const [bestRow] = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {delimiter, preview: HEADER_SEARCH_ROW_COUNT}).data.map(
      (cells, index) => ({delimiter, index, cells, score: scoreRow(cells)}),
    ),
  )
    .filter(({score}) => score > 0)
    .sort((first, second) => second.score - first.score);
  if (!bestRow) {
    throw new CsvFormatError(
      'missingHeader',
      `No header row has the required columns: ${expectedColumns}`,
    );
  }
  const {delimiter, index, cells} = bestRow;
  const {data, errors} = Papa.parse<string[]>(removeQuotePadding(text, cells), {delimiter});
  if (errors.length > 0) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new CsvFormatError('unclosedQuote', `Row ${rowNumber}: ${errors[0].message}`, rowNumber);
  }
  return {delimiter, rows: data, bestRowIndex: index};
};

export const assertLastRowComplete = (rows: string[][], columnCount: number): void => {
  const lastCells = rows[rows.length - 1];
  if (hasContent(lastCells) && lastCells.length < columnCount) {
    throw new CsvFormatError(
      'truncated',
      `The file is truncated: row ${rows.length} ends after ${lastCells.length} of ${columnCount} cells`,
      rows.length,
    );
  }
};

/** Reads CSV with any common delimiter, header case, column order, title rows and empty rows. */
export const parseCsvTable = <Column extends string>(
  fileText: string,
  layout: CsvLayout<Column>,
): CsvTable<Column> => {
  const columnsBySpelling = new Map(
    (Object.keys(layout.columns) as Column[]).flatMap(column =>
      [column, ...layout.columns[column]].map(
        spelling => [normaliseHeader(spelling), column] as const,
      ),
    ),
  );
  const findColumn = (cell: string): Column | undefined =>
    columnsBySpelling.get(normaliseHeader(cell));
  const scoreHeader = (cells: string[]): number => {
    const knownColumns = cells.map(findColumn).filter(Boolean);
    const isComplete = layout.requiredColumns.every(column => knownColumns.includes(column));
    return isComplete ? knownColumns.length : 0;
  };
  const {rows, bestRowIndex} = readCsvRows(
    fileText,
    scoreHeader,
    layout.requiredColumns.join(', '),
  );
  const headerCells = rows[bestRowIndex];
  const columns = headerCells.map(findColumn);
  const duplicate = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (duplicate) {
    throw new CsvFormatError('duplicateColumn', `The header has the column ${duplicate} twice`);
  }
  assertLastRowComplete(rows, columns.length);
  const records = rows
    .map((cells, index) => ({cells, rowNumber: index + 1}))
    .slice(bestRowIndex + 1)
    .filter(({cells}) => hasContent(cells));
  return {
    headers: mapCells(headerCells, columns),
    ignoredHeaders: headerCells.flatMap((cell, index) =>
      !columns[index] && records.some(({cells}) => cells[index]?.trim())
        ? cell.trim() || String(index + 1)
        : [],
    ),
    rows: records.map(({cells, rowNumber}) => ({
      rowNumber,
      values: mapCells(cells, columns),
      hasExtraCells: hasContent(cells.slice(columns.length)),
    })),
  };
};
