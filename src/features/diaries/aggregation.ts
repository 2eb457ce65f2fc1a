export type Summary = {min: number; max: number; mean: number};

/** `values` must not be empty. */
export const summariseValues = (values: number[]): Summary => ({
  min: values.reduce((min, value) => Math.min(min, value)),
  max: values.reduce((max, value) => Math.max(max, value)),
  mean: values.reduce((sum, value) => sum + value) / values.length,
});

/** Missing values are left out, never counted as zero. Returns null when none remains. */
export const computeMean = (values: (number | null)[]): number | null => {
  const recordedValues = values.filter(value => value !== null);
  return recordedValues.length > 0 ? summariseValues(recordedValues).mean : null;
};
