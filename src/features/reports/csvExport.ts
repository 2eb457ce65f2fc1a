import {formatCsv} from '@apobell/contract/csv/csvWriter';

import type {SqlReader} from '../../shared/database/database';
import {formatDecimal} from '../../shared/numbers/decimalFormat';
import {readDiaryCsvRows} from '../diaries/diaryCsv';
import {formatUnit} from '../medications/doseFormat';
import {CSV_NUMBER_LANGUAGE, formatDateCells} from '../sharing/csvCells';
import {formatIntakeState, listIntakeRecords} from './intakeRecords';
import type {CsvSection, ReportScope} from './reportScope';
import {cacheTranslations} from './translationCache';

const readIntakeRows = async (reader: SqlReader, scope: ReportScope): Promise<string[][]> => {
  const t = scope.i18n.getFixedT(null, 'reports');
  const tMedication = cacheTranslations(scope.i18n).getFixedT(null, 'medications');
  const columns = ['date', 'time', 'medication', 'dose', 'unit', 'state'] as const;
  const records = await listIntakeRecords(reader, scope);
  return [
    columns.map(column => t(`columns.${column}`)),
    ...records.map(record => [
      ...formatDateCells(record),
      record.medicationName,
      formatDecimal(record.amount, CSV_NUMBER_LANGUAGE),
      formatUnit(record.unit, record.amount, tMedication),
      formatIntakeState(record.state, tMedication),
    ]),
  ];
};

export const createCsvExport = async (
  reader: SqlReader,
  scope: ReportScope,
  section: CsvSection,
): Promise<string> =>
  formatCsv(
    section === 'intakes'
      ? await readIntakeRows(reader, scope)
      : await readDiaryCsvRows(reader, {profileId: scope.profile.id, type: section}, scope),
  );
