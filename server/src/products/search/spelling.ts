const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_LENGTH_FOR_EDITED_PREFIX = 6;
/** Ranks a completion behind a whole word with the same number of edits. */
const COMPLETION_COST = 1.5;

/** Letters that sound alike in German. `c` is heard as `k` or `z`, so the three share a key. */
const PHONETIC_RULES: [RegExp, string][] = [
  [/ph|v|w/g, 'f'],
  [/qu/g, 'kf'],
  [/t[sz]|ch|c|z/g, 'k'],
  [/ks/g, 'x'],
  [/(?<=[aeiourt])h/g, ''],
  [/ae/g, 'e'],
  [/ie|ue|y|j/g, 'i'],
  [/d$/, 't'],
  [/(.)\1+/g, '$1'],
];

export type CorrectionCandidate = {term: string; spelling: string; productCount: number};

export const getPhoneticKey = (term: string): string =>
  PHONETIC_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), term);

/** Returns `key` and its one-letter deletions. Two keys that are one edit apart share an entry. */
export const getDeletionKeys = (key: string): string[] => [
  key,
  ...Array.from(key, (_, index) => key.slice(0, index) + key.slice(index + 1)),
];

/** Returns the edit distance of `source` to each prefix of `target`. A transposition is one edit. */
const computePrefixDistances = (source: string, target: string): number[] => {
  const rows = [Array.from({length: target.length + 1}, (_, column) => column)];
  for (let row = 1; row <= source.length; row++) {
    rows.push([row]);
    for (let column = 1; column <= target.length; column++) {
      const isTransposed =
        row > 1 && source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      rows[row][column] = Math.min(
        rows[row - 1][column] + 1,
        rows[row][column - 1] + 1,
        rows[row - 1][column - 1] + Number(source[row - 1] !== target[column - 1]),
        isTransposed ? rows[row - 2][column - 2] + 1 : Infinity,
      );
    }
  }
  return rows[source.length];
};

/** Returns Infinity when `typed` is too far from `target` to be a misspelling of it. */
const computeEditCost = (typed: string, target: string): number => {
  const distances = computePrefixDistances(typed, target);
  const wordDistance = distances[target.length];
  const prefixDistance = Math.min(...distances);
  const maxWordDistance =
    Number(typed.length >= MIN_LENGTH_FOR_ONE_EDIT) +
    Number(typed.length >= MIN_LENGTH_FOR_TWO_EDITS);
  const maxPrefixDistance = Number(typed.length >= MIN_LENGTH_FOR_EDITED_PREFIX);
  return Math.min(
    wordDistance <= maxWordDistance ? wordDistance : Infinity,
    prefixDistance <= maxPrefixDistance ? prefixDistance + COMPLETION_COST : Infinity,
  );
};

/** Selects the candidate closest to `term` by sound or letters; ties go to the more common one. */
export const selectCorrection = (
  term: string,
  candidates: CorrectionCandidate[],
): CorrectionCandidate | undefined => {
  const phoneticKey = getPhoneticKey(term);
  return candidates
    .map(candidate => {
      const letterCost = computeEditCost(term, candidate.term);
      const soundCost = computeEditCost(phoneticKey, getPhoneticKey(candidate.term));
      return {candidate, cost: Math.min(letterCost, soundCost), isBySound: soundCost < letterCost};
    })
    .filter(({cost}) => cost < Infinity)
    .sort(
      (first, second) =>
        first.cost - second.cost ||
        Number(first.isBySound) - Number(second.isBySound) ||
        second.candidate.productCount - first.candidate.productCount,
    )
    .at(0)?.candidate;
};
