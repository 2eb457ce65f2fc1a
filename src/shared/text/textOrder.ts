/** Compares by code unit, which is chronological order for ISO dates and times. */
export const compareText = (first: string, second: string): number =>
  Number(first > second) - Number(first < second);

export const getMinText = (first: string, second: string): string =>
  first < second ? first : second;

export const getMaxText = (first: string, second: string): string =>
  first > second ? first : second;
