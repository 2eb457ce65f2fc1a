import type {Medicine} from '../medications/comparison/medicineComparison';
import type {MedicationInput} from '../medications/medication';
import {findRowName, getFallbackName, hasFallbackName, mergeIntakeAdvice} from './planWording';
import {hasSamePzn, type MatchedRow} from './rowMatching';

/** True when the row takes over a stored medication of another strength or form. */
export const isReplacement = ({questions, stored}: MatchedRow): boolean =>
  questions.some(question => question.kind === 'replacement' && question.stored === stored);

/** The stored name stays unless it is the fallback, or describes another pack or prescription. */
const findName = (matchedRow: MatchedRow): string | undefined => {
  const {row, medicine, stored} = matchedRow;
  if (!stored || hasFallbackName(stored)) {
    return medicine.name || undefined;
  }
  const isOtherPack = row.pzn && stored.productId && !hasSamePzn(matchedRow, stored);
  const isReworded = stored.source && findRowName(stored.source.row) !== findRowName(row);
  const isOutdated = isOtherPack || isReworded || isReplacement(matchedRow);
  return isOutdated && medicine.name ? medicine.name : stored.name;
};

const mergeMedicine = (matchedRow: MatchedRow, base: Medicine): Omit<Medicine, 'name'> => {
  const {row, medicine, stored} = matchedRow;
  const substances = medicine.substances.length > 0 ? medicine.substances : base.substances;
  if (!stored || isReplacement(matchedRow) || (row.pzn && !hasSamePzn(matchedRow, stored))) {
    return {...medicine, substances};
  }
  // The stored product stays: the user may have linked the pack that the pharmacy dispensed.
  return {
    productId: base.productId,
    substances,
    compositionKey: base.compositionKey ?? medicine.compositionKey,
    formCategory: medicine.formCategory ?? base.formCategory,
  };
};

const mergeReason = ({row, stored}: MatchedRow): string | null => {
  const toLine = (text?: string | null): string | null => text?.replaceAll('\n', ' ') ?? null;
  const isUserReason =
    stored?.reason && toLine(stored.reason) !== toLine(stored.source?.row.reason);
  return isUserReason ? stored.reason : toLine(row.reason);
};

/** Returns `base` with all that the row says apart from the schedule. The user's own texts stay. */
export const applyRowDetails = (
  matchedRow: MatchedRow,
  base: MedicationInput,
  typedName?: string,
): MedicationInput => {
  const {row, stored} = matchedRow;
  return {
    ...base,
    ...mergeMedicine(matchedRow, base),
    name: typedName ?? findName(matchedRow) ?? getFallbackName(row),
    reason: mergeReason(matchedRow),
    intakeAdvice: mergeIntakeAdvice(row, stored?.source?.row, base.intakeAdvice),
  };
};
