import type {TFunction} from 'i18next';

import type {SqlReader} from '../../../shared/database/database';
import {describeChart, describeStatistics, describeTable} from '../../diaries/analysisText';
import {createTimeAxis, createValueAxis} from '../../diaries/chartAxes';
import {type DiaryAnalysis, readDiaryAnalysis} from '../../diaries/diaryAnalysis';
import type {DiaryType} from '../../diaries/diaryEntry';
import {
  createDiaryTextOptions,
  describeDiaryEntry,
  type DiaryTextOptions,
} from '../../diaries/diaryText';
import {splitWallClockTime} from '../../diaries/wallClockTime';
import type {ReportScope} from '../reportScope';
import {createDateColumns, formatDateColumns} from './dateColumns';
import type {ReportBlock, TableBlock} from './reportBlocks';

const DETAIL_WEIGHTS: Record<DiaryType, number> = {
  bloodPressure: 12,
  bloodSugar: 19,
  weight: 0,
  migraine: 32,
  menstrual: 34,
};

const createEntryTable = (
  {type, entries}: DiaryAnalysis,
  options: DiaryTextOptions,
  t: TFunction<'reports'>,
): TableBlock => {
  const detailWeight = DETAIL_WEIGHTS[type];
  const hasDetails = detailWeight > 0;
  return {
    kind: 'table',
    columns: [
      ...createDateColumns(t),
      {title: t('columns.value'), weight: 19, isEmphasised: true},
      ...(hasDetails ? [{title: t('columns.details'), weight: detailWeight}] : []),
      {title: t('columns.note'), weight: 58 - detailWeight},
    ],
    rows: entries.map(entry => {
      const {value, details} = describeDiaryEntry(entry, options);
      return [
        ...formatDateColumns(splitWallClockTime(entry.recordedAt), options.language),
        value,
        ...(hasDetails ? [details.join(', ')] : []),
        entry.note ?? '',
      ];
    }),
  };
};

export const readDiaryBlocks = async (
  reader: SqlReader,
  {profile, period, i18n}: ReportScope,
  type: DiaryType,
): Promise<ReportBlock[]> => {
  const analysis = await readDiaryAnalysis(reader, {profileId: profile.id, type}, period);
  const options = createDiaryTextOptions(i18n, analysis.glucoseUnit);
  const blocks: ReportBlock[] = [];
  if (analysis.trend) {
    const {chart} = analysis.trend;
    blocks.push(
      {
        kind: 'chart',
        chart,
        timeAxis: createTimeAxis(period, options.language),
        valueAxis: createValueAxis(chart, options.language),
        ...describeChart(type, chart, options),
      },
      {kind: 'statistics', statistics: describeStatistics(analysis, options)},
    );
  }
  const table = describeTable(analysis, options);
  if (table) {
    blocks.push({
      kind: 'table',
      ...table,
      columns: table.columns.map(title => ({title, weight: 1})),
    });
  }
  const entryTable = createEntryTable(analysis, options, i18n.getFixedT(null, 'reports'));
  return [...blocks, {...entryTable, title: table ? options.t('history.title') : undefined}];
};
