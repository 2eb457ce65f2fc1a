import {type Unzipped, unzipSync} from 'fflate';

const MAX_TABLE_BYTE_COUNT = 150_000_000;
const LINE_FEED = 0x0a;

export type ReferenceRow = {rowNumber: number; values: Record<string, string>};

type ReferenceTable = {fileName: string; rows: Iterable<ReferenceRow>};

const extractEntries = (archive: Buffer, tableName: string): Unzipped => {
  try {
    return unzipSync(archive, {
      filter: ({name, originalSize}) => {
        if (originalSize > MAX_TABLE_BYTE_COUNT) {
          throw new Error(
            `${name} must be at most ${MAX_TABLE_BYTE_COUNT} bytes, received ${originalSize}`,
          );
        }
        return name.toUpperCase().endsWith(`${tableName}.DSV`) && !name.startsWith('__MACOSX');
      },
    });
  } catch (error) {
    throw new Error(`Cannot read the file as a zip archive: ${(error as Error).message}`);
  }
};

// One line is decoded at a time, since the rows of a large table would not fit in memory together.
function* readLines(content: Buffer): Generator<string> {
  for (let startIndex = 0; startIndex < content.length;) {
    const lineFeedIndex = content.indexOf(LINE_FEED, startIndex);
    const endIndex = lineFeedIndex === -1 ? content.length : lineFeedIndex;
    yield content.toString('utf8', startIndex, endIndex);
    startIndex = endIndex + 1;
  }
}

/** The tables are pipe-separated and have no quoting. */
function* parseRows(
  fileName: string,
  content: Buffer,
  requiredColumns: string[],
): Generator<ReferenceRow> {
  const splitCells = (line: string): string[] => line.split('|').map(cell => cell.trim());
  const lines = readLines(content);
  const columns = splitCells((lines.next().value ?? '').toUpperCase());
  const missingColumn = requiredColumns.find(column => !columns.includes(column));
  if (missingColumn) {
    throw new Error(`${fileName} has no column ${missingColumn}`);
  }
  let rowNumber = 1;
  for (const line of lines) {
    rowNumber += 1;
    const cells = splitCells(line);
    if (cells.every(cell => cell === '')) {
      continue;
    }
    if (cells.length !== columns.length) {
      throw new Error(
        `${fileName} is damaged: row ${rowNumber} has ${cells.length} cells, expected ${columns.length}`,
      );
    }
    yield {
      rowNumber,
      values: Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
    };
  }
}

export const readReferenceTable = (
  archive: Buffer,
  tableName: string,
  requiredColumns: string[],
): ReferenceTable => {
  const entries = Object.entries(extractEntries(archive, tableName));
  if (entries.length !== 1) {
    throw new Error(`The archive must contain one ${tableName}.dsv file, found ${entries.length}`);
  }
  const [[fileName, {buffer, byteOffset, byteLength}]] = entries;
  const content = Buffer.from(buffer, byteOffset, byteLength);
  return {fileName, rows: parseRows(fileName, content, requiredColumns)};
};
