import type {i18n} from 'i18next';

import type {DateRange} from '../../shared/datetime/localDate';
import type {ClockReading} from '../../shared/datetime/useCurrentTime';
import {DIARY_TYPES} from '../diaries/diaryDefinitions';
import type {DiaryType} from '../diaries/diaryEntry';
import type {Profile} from '../profiles/profileRepository';

export const REPORT_SECTIONS = ['medications', 'intakes', 'vaccinations', ...DIARY_TYPES] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export type CsvSection = 'intakes' | DiaryType;

/** Whose records an export covers, for which dates, and in which language. */
export type ReportScope = {
  profile: Profile;
  period: DateRange;
  clockReading: ClockReading;
  i18n: i18n;
};

export const isDiarySection = (section: ReportSection): section is DiaryType =>
  DIARY_TYPES.some(type => type === section);

export const isCsvSection = (section: ReportSection): section is CsvSection =>
  section === 'intakes' || isDiarySection(section);

export const formatSectionTitle = (section: ReportSection, translator: i18n): string =>
  isDiarySection(section)
    ? translator.t(`types.${section}`, {ns: 'diaries'})
    : translator.t(`sections.${section}`, {ns: 'reports'});
