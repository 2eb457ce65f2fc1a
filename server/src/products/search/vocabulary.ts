import type {SearchWord} from './searchTerms';
import {getPhoneticKey, listBigrams, selectCorrection} from './spelling';

const MAX_CANDIDATE_COUNT = 12;
/** A completion is much longer than the typed word, so length differences count only this far. */
const MAX_LENGTH_PENALTY = 3;

/**
 * `name` is a word of a name or substance, `group` an everyday word for a substance, `detail` a word
 * of the official form or the manufacturer, and `form` an everyday word for the form.
 */
export type SearchField = 'name' | 'group' | 'detail' | 'form';

/** The products that have one term in one field. Synonyms share a list. */
export type PostingList = {
  field: SearchField;
  /** Ascending product indexes. A `name` list has one tier for each `NAME_TIERS` entry. */
  tiers: number[][];
  /** Lists of equal relevance are read in ascending order of this. */
  rank: number;
};

export type VocabularyEntry = SearchWord & {
  phoneticKey: string;
  productCount: number;
  postingLists: PostingList[];
};

export type Vocabulary = {
  entriesByTerm: Map<string, VocabularyEntry>;
  sortedEntries: VocabularyEntry[];
  /** For each bigram of a phonetic key, indexes into `sortedEntries`. */
  entryIndexesByBigram: Map<string, number[]>;
};

const findLowerBound = <Item>(
  items: Item[],
  getKey: (item: Item) => string,
  key: string,
): number => {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getKey(items[middle]) < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** Returns the items whose key starts with `prefix`. `items` must be sorted by their keys. */
export const selectByPrefix = <Item>(
  items: Item[],
  getKey: (item: Item) => string,
  prefix: string,
): Item[] =>
  items.slice(
    findLowerBound(items, getKey, prefix),
    findLowerBound(items, getKey, `${prefix}\uffff`),
  );

export const findCompletions = ({sortedEntries}: Vocabulary, prefix: string): VocabularyEntry[] =>
  selectByPrefix(sortedEntries, entry => entry.term, prefix);

/** Computes edit distances only for the entries that share the most bigrams with `term`. */
export const findCorrection = (
  {sortedEntries, entryIndexesByBigram}: Vocabulary,
  term: string,
): VocabularyEntry | undefined => {
  const phoneticKey = getPhoneticKey(term);
  const bigrams = listBigrams(phoneticKey);
  const minSharedCount = Math.max(2, Math.floor(bigrams.length / 2));
  const sharedCounts = new Uint8Array(sortedEntries.length);
  const entryIndexes: number[] = [];
  for (const bigram of bigrams) {
    for (const entryIndex of entryIndexesByBigram.get(bigram) ?? []) {
      sharedCounts[entryIndex] += 1;
      if (sharedCounts[entryIndex] === minSharedCount) {
        entryIndexes.push(entryIndex);
      }
    }
  }
  const candidates = entryIndexes
    .map(entryIndex => {
      const entry = sortedEntries[entryIndex];
      const lengthDifference = Math.abs(entry.phoneticKey.length - phoneticKey.length);
      return {
        entry,
        score: 2 * sharedCounts[entryIndex] - Math.min(lengthDifference, MAX_LENGTH_PENALTY),
      };
    })
    .sort(
      (first, second) =>
        second.score - first.score || second.entry.productCount - first.entry.productCount,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
  return selectCorrection(
    term,
    candidates.map(({entry}) => entry),
  );
};
