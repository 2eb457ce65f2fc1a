import Papa from 'papaparse';

const formatRows = (rows, delimiter = ',') => `${Papa.unparse(rows, {delimiter})}\r\n`;

const replaceInCells = (rows, pattern, replacement) =>
  rows.map(cells => cells.map(cell => cell.replace(pattern, replacement)));

const convertToDecimalCommas = rows => replaceInCells(rows, /(\d)\.(\d)/g, '$1,$2');

/** Each function writes `rows`, a header and records with ISO dates and decimal points, as CSV. */
export const CSV_VARIANTS = {
  commas: rows => formatRows(rows),
  semicolons: rows => formatRows(rows, ';'),
  'a byte order mark': rows => `\uFEFF${formatRows(rows)}`,
  'upper-case headers': ([header, ...records]) =>
    formatRows([header.map(cell => cell.toUpperCase()), ...records]),
  'lower-case headers': ([header, ...records]) =>
    formatRows([header.map(cell => cell.toLowerCase()), ...records]),
  'decimal commas and semicolons': rows => formatRows(convertToDecimalCommas(rows), ';'),
  'quoted decimal commas': rows => formatRows(convertToDecimalCommas(rows)),
  'German dates': rows => formatRows(replaceInCells(rows, /(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')),
  'empty rows': rows => formatRows(rows.flatMap(cells => [cells.map(() => ''), cells, ['']])),
  'a title above the header': rows => `Export, Januar 2027\r\n\r\n${formatRows(rows)}`,
};
