import type {i18n as Translator, TFunction} from 'i18next';

import type {SqlReader} from '../../shared/database/database';
import type {DateRange} from '../../shared/datetime/localDate';
import {formatFixedDecimal} from '../../shared/numbers/decimalFormat';
import {CSV_NUMBER_LANGUAGE, formatDateCells} from '../sharing/csvCells';
import {type Diary, type DiaryEntryContent, type DiaryType, FLOW_LEVELS} from './diaryEntry';
import {listEntriesInPeriod, readGlucoseUnit} from './diaryRepository';
import {createDiaryTextOptions, type DiaryTextOptions, formatGlucoseNumber} from './diaryText';
import type {GlucoseUnit} from './glucoseUnit';
import {MEASUREMENT_RANGES} from './measurementRanges';
import {splitWallClockTime} from './wallClockTime';

export const listDiaryHeaders = (
  type: DiaryType,
  glucoseUnit: GlucoseUnit,
  t: TFunction<'reports'>,
): string[] => {
  const formatHeader = (name: 'systolic' | 'diastolic' | 'pulse' | 'weightKg'): string =>
    `${t(`columns.${name}`)} (${MEASUREMENT_RANGES[name].unit})`;
  const valueHeaders = {
    bloodPressure: [formatHeader('systolic'), formatHeader('diastolic'), formatHeader('pulse')],
    bloodSugar: [
      `${t('columns.glucose')} (${MEASUREMENT_RANGES[glucoseUnit].unit})`,
      t('columns.context'),
    ],
    weight: [formatHeader('weightKg')],
    migraine: [t('columns.intensity'), t('columns.duration'), t('columns.medication')],
    menstrual: [t('columns.flow'), t('columns.pain'), t('columns.symptoms')],
  };
  return [t('columns.date'), t('columns.time'), ...valueHeaders[type], t('columns.note')];
};

const formatValueCells = (entry: DiaryEntryContent, options: DiaryTextOptions): string[] => {
  const {t} = options;
  switch (entry.type) {
    case 'bloodPressure':
      return [entry.systolic, entry.diastolic, entry.pulse ?? ''].map(String);
    case 'bloodSugar':
      return [
        formatGlucoseNumber(entry.glucoseMgPerDl, {...options, language: CSV_NUMBER_LANGUAGE}),
        t(`contexts.${entry.context}`),
      ];
    case 'weight':
      return [formatFixedDecimal(entry.weightKg, CSV_NUMBER_LANGUAGE, 1)];
    case 'migraine':
      return [entry.intensity, entry.durationMinutes ?? '', entry.medicationTaken ?? ''].map(
        String,
      );
    case 'menstrual':
      return [
        t(`flowLevels.${FLOW_LEVELS[entry.flow]}`),
        String(entry.pain),
        entry.symptoms.map(symptom => t(`symptoms.${symptom}`)).join(', '),
      ];
  }
};

export const formatDiaryCells = (entry: DiaryEntryContent, options: DiaryTextOptions): string[] => [
  ...formatDateCells(splitWallClockTime(entry.recordedAt)),
  ...formatValueCells(entry, options),
  entry.note ?? '',
];

export const readDiaryCsvRows = async (
  reader: SqlReader,
  {profileId, type}: Diary,
  {period, i18n}: {period: DateRange; i18n: Translator},
): Promise<string[][]> => {
  const options = createDiaryTextOptions(i18n, await readGlucoseUnit(reader, profileId));
  const entries = await listEntriesInPeriod(reader, {profileId, type}, period);
  return [
    listDiaryHeaders(type, options.glucoseUnit, i18n.getFixedT(null, 'reports')),
    ...entries.map(entry => formatDiaryCells(entry, options)),
  ];
};
