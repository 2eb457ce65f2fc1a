import {formatCsv} from '@apobell/contract/csv/csvWriter';
import type {TFunction} from 'i18next';

import type {SqlReader} from '../../shared/database/database';
import type {LocalDateTime} from '../../shared/datetime/zonedTime';
import {formatDecimal, formatFixedDecimal} from '../../shared/numbers/decimalFormat';
import {type DiaryEntryContent, type DiaryType, FLOW_LEVELS} from '../diaries/diaryEntry';
import {listEntriesInPeriod, readGlucoseUnit} from '../diaries/diaryRepository';
import {
  createDiaryTextOptions,
  type DiaryTextOptions,
  formatGlucoseNumber,
} from '../diaries/diaryText';
import type {GlucoseUnit} from '../diaries/glucoseUnit';
import {MEASUREMENT_RANGES} from '../diaries/measurementRanges';
import {splitWallClockTime} from '../diaries/wallClockTime';
import {formatUnit} from '../medications/doseFormat';
import {formatIntakeState, listIntakeRecords} from './intakeRecords';
import type {CsvSection, ReportScope} from './reportScope';

/** Numbers are German in both languages: a German spreadsheet would turn `7.4` into 7 April. */
const NUMBER_LANGUAGE = 'de';

const formatDateCells = ({date, time}: LocalDateTime): string[] => [
  date.split('-').reverse().join('.'),
  time,
];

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
        formatGlucoseNumber(entry.glucoseMgPerDl, {...options, language: NUMBER_LANGUAGE}),
        t(`contexts.${entry.context}`),
      ];
    case 'weight':
      return [formatFixedDecimal(entry.weightKg, NUMBER_LANGUAGE, 1)];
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

const readDiaryRows = async (
  reader: SqlReader,
  {profile, period, i18n}: ReportScope,
  type: DiaryType,
): Promise<string[][]> => {
  const options = createDiaryTextOptions(i18n, await readGlucoseUnit(reader, profile.id));
  const entries = await listEntriesInPeriod(reader, {profileId: profile.id, type}, period);
  return [
    listDiaryHeaders(type, options.glucoseUnit, i18n.getFixedT(null, 'reports')),
    ...entries.map(entry => formatDiaryCells(entry, options)),
  ];
};

const readIntakeRows = async (reader: SqlReader, scope: ReportScope): Promise<string[][]> => {
  const t = scope.i18n.getFixedT(null, 'reports');
  const tMedication = scope.i18n.getFixedT(null, 'medications');
  const columns = ['date', 'time', 'medication', 'dose', 'unit', 'state'] as const;
  const records = await listIntakeRecords(reader, scope);
  return [
    columns.map(column => t(`columns.${column}`)),
    ...records.map(record => [
      ...formatDateCells(record),
      record.medicationName,
      formatDecimal(record.amount, NUMBER_LANGUAGE),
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
      : await readDiaryRows(reader, scope, section),
  );
