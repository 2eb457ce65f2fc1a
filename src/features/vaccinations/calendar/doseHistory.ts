import type {Vaccination} from '../vaccination';

/** `ordinal` is the dose's position in the disease's series, from 1. */
export type CountedDose = Vaccination & {ordinal: number};

/**
 * Returns each disease's doses, oldest first. A dose number above the count of entries stands for
 * earlier doses that were not entered. It refers to the record's most frequent disease, so MMRV as
 * dose 2 after MMR is still the first varicella dose. Two entries on one date are one dose.
 */
export const groupDosesByDisease = (vaccinations: Vaccination[]): Map<string, CountedDose[]> => {
  const dosesByDisease = new Map<string, CountedDose[]>();
  const getDoseCount = (code: string): number => dosesByDisease.get(code)?.at(-1)?.ordinal ?? 0;
  const sortedVaccinations = [...vaccinations].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  );
  for (const vaccination of sortedVaccinations) {
    const {diseaseCodes, doseNumber, date} = vaccination;
    const knownCount = Math.max(0, ...diseaseCodes.map(getDoseCount));
    const impliedCount = Math.max(0, (doseNumber ?? 1) - 1 - knownCount);
    for (const code of diseaseCodes) {
      const doses = dosesByDisease.get(code) ?? [];
      if (doses.at(-1)?.date !== date) {
        doses.push({...vaccination, ordinal: getDoseCount(code) + impliedCount + 1});
        dosesByDisease.set(code, doses);
      }
    }
  }
  return dosesByDisease;
};
