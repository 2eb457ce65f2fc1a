import type {SqlReader} from '../../../shared/database/database';
import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {
  formatSectionTitle,
  isDiarySection,
  type ReportScope,
  type ReportSection,
} from '../reportScope';
import {readDiaryBlocks} from './diaryBlocks';
import {readIntakeBlocks} from './intakeBlocks';
import {readMedicationTables, readVaccinationTable} from './recordTables';
import type {ReportBlock, ReportContent} from './reportBlocks';

const readSectionBlocks = async (
  reader: SqlReader,
  scope: ReportScope,
  section: ReportSection,
): Promise<ReportBlock[]> => {
  if (isDiarySection(section)) {
    return readDiaryBlocks(reader, scope, section);
  }
  switch (section) {
    case 'medications':
      return readMedicationTables(reader, scope);
    case 'vaccinations':
      return [await readVaccinationTable(reader, scope)];
    case 'intakes':
      return readIntakeBlocks(reader, scope);
  }
};

export const readReportContent = async (
  reader: SqlReader,
  scope: ReportScope,
  sections: readonly ReportSection[],
): Promise<ReportContent> => {
  const {profile, period, clockReading, i18n} = scope;
  const t = i18n.getFixedT(null, 'reports');
  const formatLongDate = (date: LocalDate): string => formatDate(date, 'long', i18n.language);
  const subtitleParts = [
    profile.birthDate && t('pdf.birthDate', {date: formatLongDate(profile.birthDate)}),
    t('pdf.period', {start: formatLongDate(period.startDate), end: formatLongDate(period.endDate)}),
  ];
  return {
    language: i18n.language,
    createdAt: clockReading.currentTime,
    title: t('pdf.title'),
    profileName: profile.name,
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    footer: t('pdf.footer', {date: formatLongDate(clockReading.today)}),
    formatPageNumber: (pageNumber, pageCount) => t('pdf.page', {pageNumber, pageCount}),
    sections: await Promise.all(
      sections.map(async section => {
        const title = formatSectionTitle(section, i18n);
        const blocks = await readSectionBlocks(reader, scope, section);
        return {title, continuationTitle: t('pdf.continued', {title}), blocks};
      }),
    ),
  };
};
