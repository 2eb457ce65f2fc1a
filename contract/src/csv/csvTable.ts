import Papa from 'papaparse';

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;

export type CsvLayout<Column extends string> = {
  /** The header spellings of each column, in addition to its own name. */
  columns: Record<Column, string[]>;
  requiredColumns: NoInfer<Column>[];
  /** Sets `hasExtraCells` for a shifted row that has no content past the last column. */
  isRowShifted?: (cells: string[], header: CsvHeader<string>) => boolean;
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

export type CsvErrorReason = 'missingHeader' | 'duplicateColumn' | 'unclosedQuote' | 'truncated';

export class CsvFormatError extends Error {
  readonly reason: CsvErrorReason;
  /** The header text or row number at fault, for a translated message. */
  readonly location: string | number | undefined;

  constructor(reason: CsvErrorReason, message: string, location?: string | number) {
    super(message);
    this.reason = reason;
    this.location = location;
  }
}

type CsvHeader<Column> = {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: (Column | undefined)[];
};

const normaliseHeader = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^a-z0-9äöüß]/g, '');

const findHeader = <Column extends string>(
  text: string,
  layout: CsvLayout<Column>,
): CsvHeader<Column> => {
  const columnsBySpelling = new Map(
    (Object.keys(layout.columns) as Column[]).flatMap(column =>
      [column, ...layout.columns[column]].map(
        spelling => [normaliseHeader(spelling), column] as const,
      ),
    ),
  );
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {delimiter, preview: HEADER_SEARCH_ROW_COUNT}).data.map(
      (cells, rowIndex) => ({
        delimiter,
        rowIndex,
        cells,
        columns: cells.map(cell => columnsBySpelling.get(normaliseHeader(cell))),
      }),
    ),
  );
  const [header] = candidates
    .filter(({columns}) => columns.some(Boolean))
    .filter(({columns}) => layout.requiredColumns.every(column => columns.includes(column)))
    .sort(
      (first, second) =>
        second.columns.filter(Boolean).length - first.columns.filter(Boolean).length,
    );
  if (!header) {
    throw new CsvFormatError(
      'missingHeader',
      `No header row has the required columns: ${layout.requiredColumns.join(', ')}`,
    );
  }
  const duplicate = header.columns.find(
    (column, index) => column && header.columns.indexOf(column) < index,
  );
  if (duplicate) {
    throw new CsvFormatError(
      'duplicateColumn',
      `The header has the column ${duplicate} twice`,
      header.cells[header.columns.lastIndexOf(duplicate)].trim(),
    );
  }
  return header;
};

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

/** Reads CSV with any common delimiter, header case, column order, title rows and empty rows. */
export const parseCsvTable = <Column extends string>(
  fileText: string,
  layout: CsvLayout<Column>,
): CsvTable<Column> => {
  // Papa Parse accepts only one kind of line ending per file.
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text, layout);
  const {delimiter, rowIndex, cells: headerCells, columns} = header;
  const {data, errors} = Papa.parse<string[]>(removeQuotePadding(text, headerCells), {delimiter});
  if (errors.length > 0) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new CsvFormatError('unclosedQuote', `Row ${rowNumber}: ${errors[0].message}`, rowNumber);
  }
  const lastCells = data[data.length - 1];
  if (hasContent(lastCells) && lastCells.length < columns.length) {
    throw new CsvFormatError(
      'truncated',
      `The file is truncated: row ${data.length} ends after ${lastCells.length} of ${columns.length} cells`,
      data.length,
    );
  }
  const records = data
    .map((cells, index) => ({cells, rowNumber: index + 1}))
    .slice(rowIndex + 1)
    .filter(({cells}) => hasContent(cells));
  return {
    headers: mapCells(data[rowIndex], columns),
    ignoredHeaders: data[rowIndex].flatMap((cell, index) =>
      !columns[index] && records.some(({cells}) => cells[index]?.trim())
        ? cell.trim() || String(index + 1)
        : [],
    ),
    rows: records.map(({cells, rowNumber}) => ({
      rowNumber,
      values: mapCells(cells, columns),
      hasExtraCells:
        hasContent(cells.slice(columns.length)) || (layout.isRowShifted?.(cells, header) ?? false),
    })),
  };
};
