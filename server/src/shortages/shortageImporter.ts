import {isAscii, isUtf8} from 'node:buffer';

import {type CsvRow, parseCsvTable} from '@apobell/contract/csv/csvTable';
import {parseDateCell} from '@apobell/contract/csv/dateCell';

import type {ImportContext, Importer} from '../imports/importer';
import {readInputFile} from '../imports/inputFile';
import {EXTRA_CELLS_REASON} from '../imports/skipReasons';
import {parsePznCell} from '../products/pznCell';
import {replaceShortages, type ShortageRecord} from './shortageWriter';

const MAX_FILE_BYTE_COUNT = 10_000_000;
const MISSING_VALUE = /^(n\/a)?$/i;
const CLOSING_REPORT_TYPE = /^(ab|lösch)meldung$/i;
const DATE_COLUMNS = ['Beginn', 'Ende', 'Datum der letzten Meldung'] as const;

const COLUMNS = {
  PZN: [],
  Bearbeitungsnummer: [],
  'Referenzierte Erstmeldung': [],
  Meldungsart: [],
  Beginn: [],
  Ende: [],
  'Datum der letzten Meldung': [],
  Grund: [],
};

type Column = keyof typeof COLUMNS;

type ShortageReport = {
  /** Shared by a first report and its follow-up reports. */
  caseKey: string;
  reportNumber: string;
  reportDate: string;
  isClosing: boolean;
  shortage: ShortageRecord;
};

const parseReport = ({
  rowNumber,
  values,
  hasExtraCells,
}: CsvRow<Column>): ShortageReport | {skipReason: string} => {
  const getCell = (column: Column): string => values[column]?.replace(MISSING_VALUE, '') ?? '';
  if (hasExtraCells) {
    return {skipReason: EXTRA_CELLS_REASON};
  }
  const pzn = parsePznCell(getCell('PZN'));
  if (!pzn) {
    return {skipReason: `PZN must be a valid PZN, received ${values.PZN || 'nothing'}`};
  }
  const dates = DATE_COLUMNS.map(column => parseDateCell(getCell(column)));
  const [startDate, endDate, reportDate] = dates;
  const invalidColumn = DATE_COLUMNS.find((column, index) => getCell(column) && !dates[index]);
  if (invalidColumn || !startDate) {
    const column = invalidColumn ?? 'Beginn';
    return {skipReason: `${column} must be DD.MM.YYYY, received ${values[column] || 'nothing'}`};
  }
  const reportNumber = getCell('Bearbeitungsnummer');
  return {
    caseKey: `${pzn} ${getCell('Referenzierte Erstmeldung') || reportNumber || rowNumber}`,
    reportNumber,
    reportDate: reportDate ?? '',
    isClosing: CLOSING_REPORT_TYPE.test(getCell('Meldungsart')),
    shortage: {
      product_id: pzn,
      start_date: startDate,
      expected_end_date: endDate,
      reason: getCell('Grund') || null,
    },
  };
};

const readReports = async ({
  filePath,
  reportSkippedRow,
}: ImportContext): Promise<ShortageReport[]> => {
  const content = await readInputFile(filePath, MAX_FILE_BYTE_COUNT);
  // Every byte sequence is valid Windows-1252, so the decoder cannot report another encoding.
  if (isUtf8(content) && !isAscii(content)) {
    throw new Error(`${filePath} must be Windows-1252, as BfArM exports it, received UTF-8`);
  }
  const {rows} = parseCsvTable(new TextDecoder('windows-1252').decode(content), {
    columns: COLUMNS,
    requiredColumns: ['PZN', 'Beginn', 'Ende'],
  });
  return rows.flatMap(row => {
    const report = parseReport(row);
    if ('skipReason' in report) {
      reportSkippedRow(row.rowNumber, report.skipReason);
      return [];
    }
    return report;
  });
};

export const shortageImporter: Importer = {
  kind: 'shortages',
  description: "BfArM's CSV list of supply shortages, which replaces the previous list",
  deletableRecordsSql: "SELECT 'shortages' AS scope, product_id AS label FROM current_shortages",
  importFile: async context => {
    const reports = (await readReports(context)).sort(
      (first, second) =>
        first.reportDate.localeCompare(second.reportDate) ||
        first.reportNumber.localeCompare(second.reportNumber),
    );
    const latestReports = new Map(reports.map(report => [report.caseKey, report]));
    await replaceShortages(
      context,
      [...latestReports.values()]
        .filter(report => !report.isClosing)
        .map(report => report.shortage),
    );
    return {
      importedRowCount: reports.length,
      source: {
        name: 'BfArM Lieferengpassmeldungen',
        licence: 'dl-de/by-2-0',
        date: reports.at(-1)?.reportDate || undefined,
      },
    };
  },
};
