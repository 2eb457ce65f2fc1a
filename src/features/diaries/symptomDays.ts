import {groupItems} from '../../shared/collections/groupItems';
import {type DateRange, type LocalDate, MINUTE_MS} from '../../shared/datetime/localDate';
import {summariseValues} from './aggregation';
import type {DiaryEntry} from './diaryEntry';
import {getMonthStart, listPeriodDates} from './diaryPeriod';
import {splitWallClockTime, toWallTimestamp} from './wallClockTime';

type SymptomEntry = DiaryEntry<'migraine' | 'menstrual'>;

export type SymptomDay = {date: LocalDate; meanIntensity: number};

export type MigraineMonth = {
  monthStart: LocalDate;
  symptomDayCount: number;
  medicationDayCount: number;
};

export const getIntensity = (entry: SymptomEntry): number =>
  entry.type === 'migraine' ? entry.intensity : entry.pain;

export const listEntryDates = (entries: DiaryEntry[]): LocalDate[] =>
  [...new Set(entries.map(entry => splitWallClockTime(entry.recordedAt).date))].sort();

const listSymptomDates = (entry: SymptomEntry): LocalDate[] => {
  const startDate = splitWallClockTime(entry.recordedAt).date;
  if (entry.type === 'menstrual') {
    return entry.flow > 0 || entry.pain > 0 || entry.symptoms.length > 0 ? [startDate] : [];
  }
  // The end is exclusive: an attack that ends at midnight does not count for the next day.
  const lastMinute =
    toWallTimestamp(entry.recordedAt) + ((entry.durationMinutes ?? 1) - 1) * MINUTE_MS;
  return listPeriodDates({startDate, endDate: new Date(lastMinute).toISOString().slice(0, 10)});
};

/** Oldest first, given `entries` in that order. */
export const listSymptomDays = (entries: SymptomEntry[]): SymptomDay[] => {
  const occurrences = entries.flatMap(entry =>
    listSymptomDates(entry).map(date => ({date, intensity: getIntensity(entry)})),
  );
  return [...groupItems(occurrences, occurrence => occurrence.date)].map(([date, group]) => ({
    date,
    meanIntensity: summariseValues(group.map(occurrence => occurrence.intensity)).mean,
  }));
};

/** An entry has no time of intake, so its medication counts for the day on which the attack began. */
export const listMedicationDates = (entries: DiaryEntry<'migraine'>[]): LocalDate[] =>
  listEntryDates(entries.filter(entry => entry.medicationTaken !== null));

/** Counts each whole calendar month that `period` overlaps, newest first. */
export const listMigraineMonths = (
  entries: DiaryEntry<'migraine'>[],
  period: DateRange,
): MigraineMonth[] => {
  const symptomDays = groupItems(listSymptomDays(entries), day => getMonthStart(day.date));
  const medicationDates = groupItems(listMedicationDates(entries), getMonthStart);
  return [...new Set(listPeriodDates(period).map(getMonthStart))].reverse().map(monthStart => ({
    monthStart,
    symptomDayCount: symptomDays.get(monthStart)?.length ?? 0,
    medicationDayCount: medicationDates.get(monthStart)?.length ?? 0,
  }));
};
