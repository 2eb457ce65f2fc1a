import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

/** It also matches text that already looks escaped, so that escaping can always be undone. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Writes CSV for a German spreadsheet. An apostrophe keeps a cell from being run as a formula. */
export const formatCsv = (rows: string[][]): string =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, {delimiter: ';', escapeFormulae: FORMULA})}\r\n`;

export const unescapeFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
