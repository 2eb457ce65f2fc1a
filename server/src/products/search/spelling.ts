/** The shortest typed word that may be 0, 1 or 2 edits away from a term or from its beginning. */
const MIN_WORD_LENGTH_BY_DISTANCE = [2, 4, 9];
const MIN_PREFIX_LENGTH_BY_DISTANCE = [3, 6];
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

type CorrectionCandidate = {term: string; phoneticKey: string; productCount: number};

export const getPhoneticKey = (term: string): string =>
  PHONETIC_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), term);

/** Returns the distinct pairs of adjacent letters. A space marks the start and the end. */
export const listBigrams = (text: string): string[] => [
  ...new Set(Array.from(`${text} `, (letter, index) => (text[index - 1] ?? ' ') + letter)),
];

/** Returns the edit distance of `source` to each prefix of `target`. A transposition is one edit. */
const computePrefixDistances = (source: string, target: string): number[] => {
  const createRow = (): number[] => new Array<number>(target.length + 1).fill(0);
  let rows = [createRow(), createRow(), createRow().map((_, column) => column)];
  for (let row = 1; row <= source.length; row++) {
    const [current, beforePrevious, previous] = rows;
    current[0] = row;
    for (let column = 1; column <= target.length; column++) {
      current[column] = Math.min(
        previous[column] + 1,
        current[column - 1] + 1,
        previous[column - 1] + (source[row - 1] === target[column - 1] ? 0 : 1),
      );
      if (
        row > 1 &&
        column > 1 &&
        source[row - 1] === target[column - 2] &&
        source[row - 2] === target[column - 1]
      ) {
        current[column] = Math.min(current[column], beforePrevious[column - 2] + 1);
      }
    }
    rows = [beforePrevious, previous, current];
  }
  return rows[2];
};

/** Returns Infinity when `typed` is too far from `target` to be a misspelling of it. */
const computeEditCost = (typed: string, target: string): number => {
  const distances = computePrefixDistances(typed, target);
  const wordDistance = distances[target.length];
  const prefixDistance = Math.min(...distances);
  const isWordMatch = typed.length >= (MIN_WORD_LENGTH_BY_DISTANCE[wordDistance] ?? Infinity);
  const isPrefixMatch = typed.length >= (MIN_PREFIX_LENGTH_BY_DISTANCE[prefixDistance] ?? Infinity);
  return Math.min(
    isWordMatch ? wordDistance : Infinity,
    isPrefixMatch ? prefixDistance + COMPLETION_COST : Infinity,
  );
};

/** Selects the candidate closest to `term` by sound or letters; ties go to the more common one. */
export const selectCorrection = <Candidate extends CorrectionCandidate>(
  term: string,
  candidates: Candidate[],
): Candidate | undefined => {
  const phoneticKey = getPhoneticKey(term);
  return candidates
    .map(candidate => {
      const letterCost = computeEditCost(term, candidate.term);
      const soundCost = computeEditCost(phoneticKey, candidate.phoneticKey);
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
