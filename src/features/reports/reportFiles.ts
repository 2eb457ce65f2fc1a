import {strToU8} from 'fflate';

import type {Services} from '../core/services/services';
import type {SharedFile} from '../sharing/sharedFiles';
import {readReportContent} from './content/reportContent';
import {createCsvExport} from './csvExport';
import {
  type CsvSection,
  formatSectionTitle,
  type ReportScope,
  type ReportSection,
} from './reportScope';

const createBaseName = (title: string, {profile, clockReading}: ReportScope): string =>
  `${title} ${profile.name} ${clockReading.today}`.normalize('NFC').replace(/[^\p{L}\d]+/gu, '-');

export const createPdfFile = async (
  {database, fileStorage}: Services,
  scope: ReportScope,
  sections: readonly ReportSection[],
): Promise<SharedFile> => {
  const content = await readReportContent(database, scope, sections);
  // The PDF and font libraries are slow to evaluate, so they load on first use.
  const {renderReportPdf} = await import('./pdf/reportPdf');
  return {
    name: `${createBaseName(content.title, scope)}.pdf`,
    mimeType: 'application/pdf',
    content: await renderReportPdf(content, fileStorage),
  };
};

export const createCsvFile = async (
  {database}: Services,
  scope: ReportScope,
  section: CsvSection,
): Promise<SharedFile> => ({
  name: `${createBaseName(formatSectionTitle(section, scope.i18n), scope)}.csv`,
  mimeType: 'text/csv',
  content: strToU8(await createCsvExport(database, scope, section)),
});
