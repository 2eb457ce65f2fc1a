import type {SqlReader} from '../../shared/database/database';
import {getMonthRange} from '../../shared/datetime/calendarMonth';
import type {LocalDate} from '../../shared/datetime/localDate';
import {getWallDate, type WallClockTime} from '../../shared/datetime/wallClockTime';
import {hasBleeding, hasSymptoms} from './definitions/menstrual';
import {MIGRAINE_DIARY} from './definitions/migraine';
import type {DiaryEntry, DiaryType} from './diaryEntry';
import {findFirstDate, listEntriesInPeriod} from './diaryRepository';
import {isAttack, listAttackDates} from './migraineAttacks';

const SYMPTOM_KINDS = ['migraine', 'bleeding', 'menstrualSymptoms'] as const;
export type SymptomKind = (typeof SYMPTOM_KINDS)[number];

export type SymptomMonth = {
  migraineEntries: DiaryEntry<'migraine'>[];
  menstrualEntries: DiaryEntry<'menstrual'>[];
  /** The date of the oldest entry of both diaries. */
  firstDate: LocalDate | null;
};

export const readSymptomMonth = async (
  reader: SqlReader,
  profileId: string,
  monthStart: LocalDate,
): Promise<SymptomMonth> => {
  const month = getMonthRange(monthStart);
  const migraineDiary = {profileId, type: 'migraine'} as const;
  const menstrualDiary = {profileId, type: 'menstrual'} as const;
  const firstDates = [
    await findFirstDate(reader, migraineDiary),
    await findFirstDate(reader, menstrualDiary),
  ];
  return {
    migraineEntries: await listEntriesInPeriod(
      reader,
      migraineDiary,
      MIGRAINE_DIARY.extendPeriod(month),
    ),
    menstrualEntries: await listEntriesInPeriod(reader, menstrualDiary, month),
    firstDate: firstDates.filter(date => date !== null).sort()[0] ?? null,
  };
};

/** Returns the entries that cover `date`, and what the calendar marks for them. */
export const getSymptomDay = (
  month: SymptomMonth,
  date: LocalDate,
  currentTime: WallClockTime,
): {entries: DiaryEntry[]; kinds: SymptomKind[]} => {
  const migraineEntries = month.migraineEntries.filter(entry =>
    listAttackDates(entry, currentTime).includes(date),
  );
  const menstrualEntries = month.menstrualEntries.filter(
    entry => getWallDate(entry.recordedAt) === date,
  );
  const isBleeding = menstrualEntries.some(hasBleeding);
  const isMarked: Record<SymptomKind, boolean> = {
    migraine: migraineEntries.some(isAttack),
    bleeding: isBleeding,
    menstrualSymptoms: !isBleeding && menstrualEntries.some(hasSymptoms),
  };
  return {
    entries: [...migraineEntries, ...menstrualEntries],
    kinds: SYMPTOM_KINDS.filter(kind => isMarked[kind]),
  };
};

/** Leaves out the markers of the other diary while it has no entries in the month. */
export const listLegendKinds = (month: SymptomMonth, openedType: DiaryType): SymptomKind[] =>
  SYMPTOM_KINDS.filter(kind =>
    kind === 'migraine'
      ? openedType === 'migraine' || month.migraineEntries.length > 0
      : openedType === 'menstrual' || month.menstrualEntries.length > 0,
  );
