import type {Recommendation} from '@apobell/contract/vaccines';

import type {SqlReader} from '../../../shared/database/database';
import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {joinTexts} from '../../../shared/text/joinTexts';
import {
  formatSectionTitle,
  isDiarySection,
  type ReportScope,
  type ReportSection,
} from '../reportScope';
import {cacheTranslations} from '../translationCache';
import {readDiaryBlocks} from './diaryBlocks';
import {readIntakeBlocks} from './intakeBlocks';
import {readMedicationNotes} from './medicationNotes';
import {readMedicationSheet} from './medicationSheet';
import type {ReportBlock, ReportContent} from './reportBlocks';
import {readVaccinationTables} from './vaccinationTables';

const readSectionBlocks = async (
  reader: SqlReader,
  scope: ReportScope,
  section: ReportSection,
  recommendations: Recommendation[],
): Promise<ReportBlock[]> => {
  if (isDiarySection(section)) {
    return readDiaryBlocks(reader, scope, section);
  }
  switch (section) {
    case 'medications':
      return [await readMedicationNotes(reader, scope)];
    case 'vaccinations':
      return readVaccinationTables(reader, scope, recommendations);
    case 'intakes':
      return readIntakeBlocks(reader, scope);
  }
};

/** `recommendations` is the vaccination calendar from which next dates are derived. */
export const readReportContent = async (
  reader: SqlReader,
  scope: ReportScope,
  sections: readonly ReportSection[],
  recommendations: Recommendation[] = [],
): Promise<ReportContent> => {
  const {profile, period, clockReading, i18n} = scope;
  const t = i18n.getFixedT(null, 'reports');
  const formatLongDate = (date: LocalDate): string => formatDate(date, 'long', i18n.language);
  const sectionScope = {...scope, i18n: cacheTranslations(i18n)};
  const subtitleParts = [
    profile.birthDate && t('pdf.birthDate', {date: formatLongDate(profile.birthDate)}),
    t('pdf.period', {start: formatLongDate(period.startDate), end: formatLongDate(period.endDate)}),
  ];
  return {
    language: i18n.language,
    createdAt: clockReading.currentTime,
    title: t('pdf.title'),
    profileName: profile.name,
    subtitle: joinTexts(subtitleParts, ' · '),
    footer: t('pdf.footer', {date: formatLongDate(clockReading.today)}),
    formatPageNumber: (pageNumber, pageCount) => t('pdf.page', {pageNumber, pageCount}),
    medicationSheet: sections.includes('medications')
      ? await readMedicationSheet(reader, scope)
      : null,
    sections: await Promise.all(
      sections.map(async section => {
        const title =
          section === 'medications' ? t('pdf.medicationNotes') : formatSectionTitle(section, i18n);
        const blocks = await readSectionBlocks(reader, sectionScope, section, recommendations);
        return {title, continuationTitle: t('pdf.continued', {title}), blocks};
      }),
    ),
  };
};
