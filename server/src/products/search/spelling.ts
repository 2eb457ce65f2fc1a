/** The shortest typed word that may be 0 or 1 edit away from the beginning of a term. */
const MIN_PREFIX_LENGTH_BY_DISTANCE = [4, 6];
/** Ranks a completion behind a whole word with the same number of edits. */
const COMPLETION_COST = 1.5;
/** Ranks a match by sound behind one by letters with the same number of edits. */
const SOUND_COST = 0.25;
const INDEXED_PREFIX_LENGTH = 6;
const INDEXED_SUFFIX_LENGTH = 3;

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
  [/(.)\1{1,2}/g, '$1'],
];

export type Spelling = {term: string; phoneticKey: string};
type Comparison = {typed: string; target: string; maxDistance: number};

export const getPhoneticKey = (term: string): string =>
  PHONETIC_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), term);

/**
 * Returns keys of which two words share one when they are `maxDistance` edits apart: the first
 * letters, whole and with each one deleted, and for two edits among those the last letters.
 */
export const listCorrectionKeys = (
  {term, phoneticKey}: Spelling,
  maxDistance: 1 | 2,
): Set<string> => {
  const keys = new Set<string>();
  for (const text of [term, phoneticKey]) {
    const prefix = text.slice(0, INDEXED_PREFIX_LENGTH);
    for (let index = 0; index <= prefix.length; index++) {
      keys.add(prefix.slice(0, index) + prefix.slice(index + 1));
    }
  }
  return maxDistance === 1 ? keys : keys.add(`-${term.slice(-INDEXED_SUFFIX_LENGTH)}`);
};

/** Compares the texts from the given indexes on, and tries each edit at the first difference. */
const computeEditCost = (
  comparison: Comparison,
  typedStart = 0,
  targetStart = 0,
  distance = 0,
): number => {
  const {typed, target, maxDistance} = comparison;
  let [typedIndex, targetIndex] = [typedStart, targetStart];
  while (
    typedIndex < typed.length &&
    targetIndex < target.length &&
    typed[typedIndex] === target[targetIndex]
  ) {
    typedIndex++;
    targetIndex++;
  }
  if (typedIndex === typed.length || targetIndex === target.length) {
    const wordDistance = distance + typed.length - typedIndex + target.length - targetIndex;
    const isWord = wordDistance <= maxDistance;
    const isPrefix =
      typedIndex === typed.length &&
      typed.length >= (MIN_PREFIX_LENGTH_BY_DISTANCE[distance] ?? Infinity);
    return Math.min(
      isWord ? wordDistance : Infinity,
      isPrefix ? distance + COMPLETION_COST : Infinity,
    );
  }
  const surplusLength = typed.length - typedIndex - (target.length - targetIndex);
  if (distance + Math.max(1, surplusLength) > maxDistance) {
    return Infinity;
  }
  const isTransposed =
    typed[typedIndex] === target.at(targetIndex + 1) &&
    typed.at(typedIndex + 1) === target[targetIndex];
  return Math.min(
    computeEditCost(comparison, typedIndex + 1, targetIndex, distance + 1),
    computeEditCost(comparison, typedIndex, targetIndex + 1, distance + 1),
    computeEditCost(comparison, typedIndex + 1, targetIndex + 1, distance + 1),
    isTransposed
      ? computeEditCost(comparison, typedIndex + 2, targetIndex + 2, distance + 1)
      : Infinity,
  );
};

/** Returns Infinity when `typed` is over `maxDistance` edits from `target`, by letters and by sound. */
export const computeCorrectionCost = (
  typed: Spelling,
  target: Spelling,
  maxDistance: number,
): number =>
  Math.min(
    computeEditCost({typed: typed.term, target: target.term, maxDistance}),
    computeEditCost({typed: typed.phoneticKey, target: target.phoneticKey, maxDistance}) +
      SOUND_COST,
  );
