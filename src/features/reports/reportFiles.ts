import type {Recommendation} from '@apobell/contract/vaccines';
import {strToU8} from 'fflate';

import type {Services} from '../core/services/services';
import type {SharedFile} from '../sharing/sharedFiles';
import {readMedicationSheet} from './content/medicationSheet';
import type {ReportContent} from './content/reportBlocks';
import {readReportContent} from './content/reportContent';
import {createCsvExport} from './csvExport';
import {
  type CsvSection,
  formatSectionTitle,
  type ReportScope,
  type ReportSection,
} from './reportScope';

/** `missingCharacters` are those that a PDF prints as a placeholder. */
export type ReportFile = SharedFile & {missingCharacters?: string[]};

type FileScope = Omit<ReportScope, 'period'>;

const createBaseName = (title: string, {profile, clockReading}: FileScope): string =>
  `${title} ${profile.name} ${clockReading.today}`.normalize('NFC').replace(/[^\p{L}\d]+/gu, '-');

const renderPdfFile = async (
  {fileStorage}: Services,
  scope: FileScope,
  content: ReportContent,
): Promise<ReportFile> => {
  // The PDF and font libraries are slow to evaluate, so they load on first use.
  const {renderReportPdf} = await import('./pdf/reportPdf');
  return {
    name: `${createBaseName(content.title, scope)}.pdf`,
    mimeType: 'application/pdf',
    ...(await renderReportPdf(content, fileStorage)),
  };
};

export const createPdfFile = async (
  services: Services,
  scope: ReportScope,
  sections: readonly ReportSection[],
  recommendations?: Recommendation[],
): Promise<ReportFile> =>
  renderPdfFile(
    services,
    scope,
    await readReportContent(services.database, scope, sections, recommendations),
  );

/** Creates the report's first page as a file of its own. */
export const createMedicationSheetFile = async (
  services: Services,
  scope: FileScope,
): Promise<ReportFile> => {
  const {today} = scope.clockReading;
  const todayScope = {...scope, period: {startDate: today, endDate: today}};
  return renderPdfFile(services, scope, {
    ...(await readReportContent(services.database, todayScope, [])),
    title: scope.i18n.t('sheet.fileTitle', {ns: 'reports'}),
    medicationSheet: await readMedicationSheet(services.database, todayScope),
  });
};

export const createCsvFile = async (
  {database}: Services,
  scope: ReportScope,
  section: CsvSection,
): Promise<ReportFile> => ({
  name: `${createBaseName(formatSectionTitle(section, scope.i18n), scope)}.csv`,
  mimeType: 'text/csv',
  content: strToU8(await createCsvExport(database, scope, section)),
});
