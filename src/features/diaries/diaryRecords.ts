import type {SqlReader} from '../../shared/database/database';
import type {LocalDate} from '../../shared/datetime/localDate';
import {getWallDate, type WallClockTime} from '../../shared/datetime/wallClockTime';
import {listEntryDates} from './aggregation';
import {getDiaryDefinition} from './diaryDefinitions';
import {type DiaryDose, listDiaryDoses} from './diaryDoses';
import type {Diary, DiaryEntry, DiaryType} from './diaryEntry';
import {countPeriodDays, type DiaryPeriod, isDateInPeriod} from './diaryPeriod';
import {findFirstDate, listEntriesInPeriod, readGlucoseUnit} from './diaryRepository';
import type {GlucoseUnit} from './glucoseUnit';
import {type DiaryTarget, readDiaryTarget} from './target/targetRepository';

const MAX_DAYS_WITH_ALL_DOSES = 7;

export type DiaryRecords<Type extends DiaryType = DiaryType> = {
  type: Type;
  period: DiaryPeriod;
  currentTime: WallClockTime;
  glucoseUnit: GlucoseUnit;
  /** The entries of `period`, oldest first. */
  entries: DiaryEntry<Type>[];
  /** `entries` and those that the definition's `extendPeriod` adds. */
  surroundingEntries: DiaryEntry<Type>[];
  /** The date on which a symptom diary began. */
  firstDate: LocalDate | null;
  target: DiaryTarget;
  doses: DiaryDose[];
};

/** In a long period, a dose on a date without a reading is unrelated to the diary. */
const listRelatedDoses = async (
  reader: SqlReader,
  profileId: string,
  period: DiaryPeriod,
  entries: DiaryEntry[],
): Promise<DiaryDose[]> => {
  const doses = await listDiaryDoses(reader, profileId, period);
  const entryDates = new Set(listEntryDates(entries));
  return countPeriodDays(period) <= MAX_DAYS_WITH_ALL_DOSES
    ? doses
    : doses.filter(dose => entryDates.has(getWallDate(dose.takenAt)));
};

/** Reads all that a chart screen or a report needs of one diary in one period. */
export const readDiaryRecords = async (
  reader: SqlReader,
  diary: Diary,
  period: DiaryPeriod,
  currentTime: WallClockTime,
): Promise<DiaryRecords> => {
  const {type, profileId} = diary;
  const definition = getDiaryDefinition(type);
  const scope = {type, period, currentTime, glucoseUnit: await readGlucoseUnit(reader, profileId)};
  if (definition.kind === 'measurement') {
    const entries = await listEntriesInPeriod(reader, diary, period);
    return {
      ...scope,
      entries,
      surroundingEntries: entries,
      firstDate: null,
      target: await readDiaryTarget(reader, diary),
      doses: definition.showsDoses
        ? await listRelatedDoses(reader, profileId, period, entries)
        : [],
    };
  }
  const surroundingEntries = await listEntriesInPeriod(
    reader,
    diary,
    definition.extendPeriod(period),
  );
  return {
    ...scope,
    entries: surroundingEntries.filter(entry =>
      isDateInPeriod(getWallDate(entry.recordedAt), period),
    ),
    surroundingEntries,
    firstDate: await findFirstDate(reader, diary),
    target: {},
    doses: [],
  };
};
