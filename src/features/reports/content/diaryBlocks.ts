import type {TFunction} from 'i18next';

import type {SqlReader} from '../../../shared/database/database';
import {splitWallClockTime, toWallClockTime} from '../../../shared/datetime/wallClockTime';
import {toLocalDateTime} from '../../../shared/datetime/zonedTime';
import {analyseDiary} from '../../diaries/diaryAnalysis';
import type {DiaryEntry, DiaryType} from '../../diaries/diaryEntry';
import {readDiaryRecords} from '../../diaries/diaryRecords';
import {createDiaryTextOptions, describeDiaryEntry} from '../../diaries/diaryText';
import type {DiaryTextOptions} from '../../diaries/valueText';
import type {ReportScope} from '../reportScope';
import {createDateColumns, formatDateColumns} from './dateColumns';
import type {ReportBlock, TableBlock} from './reportBlocks';

/** The details and the note share `total`. One character of the details needs about 1.2. */
const DETAIL_WEIGHT = {perCharacter: 1.2, min: 12, max: 36, total: 58};

const createEntryTable = (
  entries: DiaryEntry[],
  options: DiaryTextOptions,
  t: TFunction<'reports'>,
): TableBlock => {
  const texts = entries.map(entry => describeDiaryEntry(entry, options));
  const details = texts.map(text => text.details.join(', '));
  const maxLength = details.reduce((length, text) => Math.max(length, text.length), 0);
  const hasDetails = maxLength > 0;
  const {perCharacter, min, max, total} = DETAIL_WEIGHT;
  const detailWeight = hasDetails ? Math.min(Math.max(maxLength * perCharacter, min), max) : 0;
  return {
    kind: 'table',
    columns: [
      ...createDateColumns(t),
      {title: t('columns.value'), weight: 19, isEmphasised: true},
      ...(hasDetails ? [{title: t('columns.details'), weight: detailWeight}] : []),
      {title: t('columns.note'), weight: total - detailWeight},
    ],
    rows: entries.map((entry, index) => [
      ...formatDateColumns(splitWallClockTime(entry.recordedAt), options.language),
      texts[index].value,
      ...(hasDetails ? [details[index]] : []),
      entry.note ?? '',
    ]),
  };
};

export const readDiaryBlocks = async (
  reader: SqlReader,
  {profile, period, clockReading: {currentTime, timeZone}, i18n}: ReportScope,
  type: DiaryType,
): Promise<ReportBlock[]> => {
  const wallClockTime = toWallClockTime(toLocalDateTime(currentTime, timeZone));
  const records = await readDiaryRecords(
    reader,
    {profileId: profile.id, type},
    period,
    wallClockTime,
  );
  const options = createDiaryTextOptions(i18n, records.glucoseUnit);
  const {charts, statistics, table} = analyseDiary(records, options);
  const blocks = charts.map((chart): ReportBlock => ({kind: 'chart', chart}));
  if (statistics.length > 0) {
    blocks.push({kind: 'statistics', statistics});
  }
  if (table) {
    blocks.push({
      kind: 'table',
      ...table,
      columns: table.columns.map(title => ({title, weight: 1})),
    });
  }
  const entryTable = createEntryTable(records.entries, options, i18n.getFixedT(null, 'reports'));
  return [...blocks, {...entryTable, title: table ? options.t('history.title') : undefined}];
};
