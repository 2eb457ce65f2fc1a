import type {TimeRange} from './pharmacies';

/** Sorts `ranges`, and joins those that overlap or are adjacent. */
export const mergeRanges = (ranges: TimeRange[]): TimeRange[] => {
  const mergedRanges: TimeRange[] = [];
  for (const {from, to} of [...ranges].sort((first, second) =>
    first.from < second.from ? -1 : 1,
  )) {
    const lastRange = mergedRanges.at(-1);
    if (!lastRange || from > lastRange.to) {
      mergedRanges.push({from, to});
    } else if (to > lastRange.to) {
      lastRange.to = to;
    }
  }
  return mergedRanges;
};
