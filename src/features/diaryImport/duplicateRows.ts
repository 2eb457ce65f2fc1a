import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader} from '../../shared/database/database';
import {addDays, MINUTE_MS} from '../../shared/datetime/localDate';
import {
  getDayStart,
  getWallDate,
  toWallTimestamp,
  type WallClockTime,
} from '../../shared/datetime/wallClockTime';
import {compareText} from '../../shared/text/textOrder';
import {listEntryDates} from '../diaries/aggregation';
import {listNumberFields, listSeriesFields} from '../diaries/diaryDefinitions';
import type {Diary, ValuesByField} from '../diaries/diaryEntry';
import {formatFieldColumns} from '../diaries/diaryRepository';
import {roundMeasurement} from '../diaries/measurementRange';
import {parseOriginalReading} from '../diaries/originalReading';
import type {ValidRow} from './readingValidation';

/** The dates of one instant in two time zones are at most this far apart. */
const MAX_ZONE_DAYS = 2;
const UTC_OFFSET_MINUTES = {min: -12 * 60, max: 14 * 60, step: 15};

export type ValidRowGroups = {accepted: ValidRow[]; duplicate: ValidRow[]};

/** An edited entry gives two: as it is now, and as it was first saved. */
type StoredReading = ValuesByField & {
  id: string;
  recordedAt: WallClockTime;
  unixMinute: number | null;
  hasUnknownOrigin: 1 | null;
};

/** A row and a stored reading with equal values match when their keys do. Null matches nothing. */
type TimeRule = {
  getRowKey: (row: ValidRow) => string | number | null;
  getStoredKey: (reading: StoredReading) => string | number | null;
  isMatch?: (row: ValidRow, reading: StoredReading) => boolean;
};

const getWallMinute = (reading: StoredReading): number =>
  toWallTimestamp(reading.recordedAt) / MINUTE_MS;

/** From the most to the least certain. */
const TIME_RULES: TimeRule[] = [
  {getRowKey: row => row.unixMinute, getStoredKey: reading => reading.unixMinute},
  {getRowKey: row => row.entry.recordedAt, getStoredKey: reading => reading.recordedAt},
  // Release 1.0.0 stored only the wall-clock time of an instant, in an unknown time zone.
  {
    getRowKey: ({unixMinute}) =>
      unixMinute === null ? null : unixMinute % UTC_OFFSET_MINUTES.step,
    getStoredKey: reading =>
      reading.hasUnknownOrigin ? getWallMinute(reading) % UTC_OFFSET_MINUTES.step : null,
    isMatch: (row, reading) => {
      const offset = getWallMinute(reading) - Number(row.unixMinute);
      return offset >= UTC_OFFSET_MINUTES.min && offset <= UTC_OFFSET_MINUTES.max;
    },
  },
  // Release 1.0.0 stored midnight where it did not recognise the time column.
  {
    getRowKey: row => getDayStart(getWallDate(row.entry.recordedAt)),
    getStoredKey: reading => (reading.hasUnknownOrigin ? reading.recordedAt : null),
  },
];

const listStoredReadings = async (
  reader: SqlReader,
  {profileId, type}: Diary,
  rows: ValidRow[],
): Promise<StoredReading[]> => {
  const dates = listEntryDates(rows.map(row => row.entry));
  const entries = await reader.selectRows<StoredReading & {originalJson: string | null}>(
    `SELECT id, recorded_at AS recordedAt, unix_minute AS unixMinute, original_json AS originalJson,
       has_unknown_origin AS hasUnknownOrigin, ${formatFieldColumns(type)}
     FROM diary_entries WHERE profile_id = ? AND diary_type = ?
       AND (recorded_at BETWEEN ? AND ? OR original_json IS NOT NULL)`,
    [
      profileId,
      type,
      addDays(dates[0], -MAX_ZONE_DAYS),
      addDays(dates[dates.length - 1], MAX_ZONE_DAYS + 1),
    ],
  );
  return entries.flatMap((entry): StoredReading[] => {
    if (entry.originalJson === null) {
      return [entry];
    }
    const {recordedAt, values} = parseOriginalReading(entry.originalJson);
    return [entry, {...entry, ...values, recordedAt}];
  });
};

/** Each stored entry accounts for one row, so two equal readings with different notes both import. */
const listUnmatchedRows = (
  {type}: Diary,
  rows: ValidRow[],
  storedReadings: StoredReading[],
): ValidRow[] => {
  if (storedReadings.length === 0) {
    return rows;
  }
  // An export in mmol/L is coarser than the stored value.
  const unit = rows.some(row => row.glucoseUnit === 'mmolPerL') ? 'mmolPerL' : 'mgPerDl';
  const seriesFields = listSeriesFields(type, unit);
  const numberFields = listNumberFields(type, unit);
  const formatKey = (timeKey: string | number | null, values: ValuesByField): string | null =>
    timeKey === null
      ? null
      : `${timeKey} ${seriesFields.map(({name, range}) => roundMeasurement(Number(values[name]), range))}`;
  const hasSameOptionalValues = (values: ValuesByField, reading: StoredReading): boolean =>
    numberFields
      .slice(seriesFields.length)
      .every(
        ({name}) =>
          reading[name] === null || values[name] === null || reading[name] === values[name],
      );

  const matchedIds = new Set<string>();
  // In time order, a rule that allows an offset pairs each row with its own reading.
  const sortedReadings = [...storedReadings].sort((a, b) =>
    compareText(a.recordedAt, b.recordedAt),
  );
  let unmatchedRows = [...rows].sort((a, b) => compareText(a.entry.recordedAt, b.entry.recordedAt));
  for (const {getRowKey, getStoredKey, isMatch} of TIME_RULES) {
    const readingsByKey = groupItems(
      sortedReadings.filter(reading => !matchedIds.has(reading.id)),
      reading => formatKey(getStoredKey(reading), reading),
    );
    readingsByKey.delete(null);
    if (readingsByKey.size === 0) {
      continue;
    }
    unmatchedRows = unmatchedRows.filter(row => {
      const match = readingsByKey
        .get(formatKey(getRowKey(row), row.entry))
        ?.find(
          reading =>
            !matchedIds.has(reading.id) &&
            hasSameOptionalValues(row.entry, reading) &&
            (isMatch?.(row, reading) ?? true),
        );
      if (match) {
        matchedIds.add(match.id);
      }
      return !match;
    });
  }
  return unmatchedRows;
};

/** A row is a duplicate when it repeats an earlier row or a stored entry. */
export const separateDuplicates = async (
  reader: SqlReader,
  profileId: string,
  rows: ValidRow[],
): Promise<ValidRowGroups> => {
  const distinctRows = [
    ...groupItems(rows, row => `${row.unixMinute} ${JSON.stringify(row.entry)}`).values(),
  ].map(([firstRow]) => firstRow);
  const newRows = new Set<ValidRow>();
  for (const [type, typeRows] of groupItems(distinctRows, row => row.entry.type)) {
    const diary = {profileId, type};
    const storedReadings = await listStoredReadings(reader, diary, typeRows);
    listUnmatchedRows(diary, typeRows, storedReadings).forEach(row => newRows.add(row));
  }
  return {
    accepted: rows.filter(row => newRows.has(row)),
    duplicate: rows.filter(row => !newRows.has(row)),
  };
};
