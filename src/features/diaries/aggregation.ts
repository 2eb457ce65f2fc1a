import type {LocalDate} from '../../shared/datetime/localDate';
import {getWallDate, type WallClockTime} from '../../shared/datetime/wallClockTime';

export type Summary = {min: number; max: number; mean: number};

/** `values` must not be empty. */
export const summariseValues = (values: number[]): Summary => ({
  min: values.reduce((min, value) => Math.min(min, value)),
  max: values.reduce((max, value) => Math.max(max, value)),
  mean: values.reduce((sum, value) => sum + value) / values.length,
});

/** Summarises each column of `rows` separately. `rows` must not be empty. */
export const summariseColumns = (rows: number[][]): Record<keyof Summary, number[]> => {
  const summaries = rows[0].map((_, index) => summariseValues(rows.map(row => row[index])));
  return {
    min: summaries.map(({min}) => min),
    max: summaries.map(({max}) => max),
    mean: summaries.map(({mean}) => mean),
  };
};

/** Leaves out level 0, which says nothing about the intensity of pain. Null when none remains. */
export const summarisePain = (levels: number[]): Summary | null => {
  const painLevels = levels.filter(level => level > 0);
  return painLevels.length > 0 ? summariseValues(painLevels) : null;
};

export const computeMeanPain = (levels: number[]): number => summarisePain(levels)?.mean ?? 0;

/** Returns each date once, in order. */
export const listEntryDates = (entries: {recordedAt: WallClockTime}[]): LocalDate[] =>
  [...new Set(entries.map(entry => getWallDate(entry.recordedAt)))].sort();
