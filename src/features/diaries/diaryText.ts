import type {i18n} from 'i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import {splitWallClockTime, type WallClockTime} from '../../shared/datetime/wallClockTime';
import {joinTexts} from '../../shared/text/joinTexts';
import type {EntryText} from './definitions/diaryDefinition';
import {getDiaryDefinition} from './diaryDefinitions';
import type {DiaryEntryContent} from './diaryEntry';
import type {GlucoseUnit} from './glucoseUnit';
import type {DiaryTextOptions} from './valueText';

export const createDiaryTextOptions = (
  translator: i18n,
  glucoseUnit: GlucoseUnit,
): DiaryTextOptions => ({
  t: translator.getFixedT(null, 'diaries'),
  translator,
  language: translator.language,
  glucoseUnit,
});

export const describeDiaryEntry = (
  entry: DiaryEntryContent,
  options: DiaryTextOptions,
): EntryText => getDiaryDefinition(entry.type).describeEntry(entry, options);

export const formatRecordedAt = (
  recordedAt: WallClockTime,
  today: LocalDate,
  {t, language}: DiaryTextOptions,
): string => {
  const {date, time} = splitWallClockTime(recordedAt);
  if (date === today) {
    return t('values.today', {time});
  }
  if (date === addDays(today, -1)) {
    return t('values.yesterday', {time});
  }
  return `${formatDate(date, 'medium', language)}, ${time}`;
};

/** Returns the texts of a list row, and its accessible name. */
export const describeEntryRow = (
  entry: DiaryEntryContent,
  today: LocalDate,
  options: DiaryTextOptions,
): {title: string; subtitle: string; label: string} => {
  const {value, spokenValue, details} = describeDiaryEntry(entry, options);
  const metadata = [formatRecordedAt(entry.recordedAt, today, options), ...details];
  return {
    title: value,
    subtitle: joinTexts([metadata.join(' · '), entry.note], '\n'),
    label: joinTexts([spokenValue, ...metadata, entry.note], ', '),
  };
};
