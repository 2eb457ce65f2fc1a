import {groupItems} from '@apobell/contract/groupItems';

import {getMonthStart} from '../../shared/datetime/calendarMonth';
import {listDates, type LocalDate, MINUTE_MS} from '../../shared/datetime/localDate';
import {
  addMinutes,
  getWallDate,
  splitWallClockTime,
  type WallClockTime,
} from '../../shared/datetime/wallClockTime';
import {toInstant} from '../../shared/datetime/zonedTime';
import {computeMeanPain} from './aggregation';
import type {DayValue} from './chart/chartSeries';
import type {DiaryEntryContent} from './diaryEntry';
import type {DiaryRecords} from './diaryRecords';

export const MAX_ATTACK_DAYS = 14;
const MAX_ATTACK_MINUTES = MAX_ATTACK_DAYS * 24 * 60;

type MigraineEntry = DiaryEntryContent<'migraine'>;

type MigraineMonth = {monthStart: LocalDate; attackDayCount: number; medicationDayCount: number};

/** An aura can occur without headache. Any other entry at intensity 0 records a pain-free day. */
export const isAttack = (entry: MigraineEntry): boolean => entry.intensity > 0 || entry.hasAura;

/** Returns the duration of an attack that ends at `currentTime`, or null when it is out of range. */
export const getElapsedMinutes = (
  recordedAt: WallClockTime,
  currentTime: Date,
  timeZone: string,
): number | null => {
  const startTime = toInstant(splitWallClockTime(recordedAt), timeZone);
  const minuteCount = Math.floor((currentTime.getTime() - startTime.getTime()) / MINUTE_MS);
  return minuteCount > 0 && minuteCount <= MAX_ATTACK_MINUTES ? minuteCount : null;
};

const getLastMinute = (attack: MigraineEntry, currentTime: WallClockTime): WallClockTime => {
  const {recordedAt, isOngoing, durationMinutes} = attack;
  // Beyond the longest duration, the end of an ongoing attack is unknown.
  const lastsUntilNow =
    isOngoing &&
    currentTime > recordedAt &&
    currentTime <= addMinutes(recordedAt, MAX_ATTACK_MINUTES);
  // The end is exclusive: an attack that ends at midnight does not count for the next day.
  return lastsUntilNow ? currentTime : addMinutes(recordedAt, (durationMinutes ?? 1) - 1);
};

export const listAttackDates = (attack: MigraineEntry, currentTime: WallClockTime): LocalDate[] =>
  listDates({
    startDate: getWallDate(attack.recordedAt),
    endDate: getWallDate(getLastMinute(attack, currentTime)),
  });

/** Returns each date that an attack covers with its mean intensity, given `entries` oldest first. */
export const listAttackDays = (
  entries: MigraineEntry[],
  currentTime: WallClockTime,
): DayValue[] => {
  const occurrences = entries
    .filter(isAttack)
    .flatMap(attack => listAttackDates(attack, currentTime).map(date => ({date, attack})));
  return [...groupItems(occurrences, ({date}) => date)].map(([date, group]) => ({
    date,
    value: computeMeanPain(group.map(({attack}) => attack.intensity)),
  }));
};

/** A typed medicine has no time of intake, so it counts for the day on which the attack began. */
export const listMedicationDates = (entries: MigraineEntry[]): LocalDate[] => {
  const intakeTimes = entries.flatMap(({recordedAt, medicationTaken, intakes}) => [
    ...(medicationTaken === null ? [] : [recordedAt]),
    ...intakes.map(intake => intake.takenAt ?? recordedAt),
  ]);
  return [...new Set(intakeTimes.map(getWallDate))];
};

/**
 * Counts each whole calendar month that the period overlaps, newest first. Months before the diary
 * began are left out, since they would read as free of migraine.
 */
export const listMigraineMonths = (records: DiaryRecords<'migraine'>): MigraineMonth[] => {
  const {surroundingEntries, period, firstDate, currentTime} = records;
  const attackDays = groupItems(listAttackDays(surroundingEntries, currentTime), day =>
    getMonthStart(day.date),
  );
  const medicationDates = groupItems(listMedicationDates(surroundingEntries), getMonthStart);
  if (firstDate === null || surroundingEntries.length === 0) {
    return [];
  }
  return [...new Set(listDates(period).map(getMonthStart))]
    .filter(monthStart => monthStart >= getMonthStart(firstDate))
    .reverse()
    .map(monthStart => ({
      monthStart,
      attackDayCount: attackDays.get(monthStart)?.length ?? 0,
      medicationDayCount: medicationDates.get(monthStart)?.length ?? 0,
    }));
};
