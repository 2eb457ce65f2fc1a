import type {SearchWord} from './searchTerms';
import {getPhoneticKey, listBigrams, selectCorrection} from './spelling';

const MAX_CANDIDATE_COUNT = 6;
/** The rarest bigrams identify a long word, and have the shortest lists. */
const MAX_BIGRAM_COUNT = 10;
/** An edit changes two bigrams, and a transposition three. */
const MAX_MISSING_BIGRAM_COUNT = 4;
const MAX_SHARED_COUNT_DEFICIT = 2;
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
  const bigramLists = listBigrams(phoneticKey)
    .map(bigram => entryIndexesByBigram.get(bigram) ?? [])
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_BIGRAM_COUNT);
  const minSharedCount = Math.max(2, bigramLists.length - MAX_MISSING_BIGRAM_COUNT);
  const sharedCounts = new Uint8Array(sortedEntries.length);
  const entryIndexes: number[] = [];
  for (const bigramList of bigramLists) {
    for (let position = 0; position < bigramList.length; position++) {
      const entryIndex = bigramList[position];
      sharedCounts[entryIndex] += 1;
      if (sharedCounts[entryIndex] === minSharedCount) {
        entryIndexes.push(entryIndex);
      }
    }
  }
  const maxSharedCount = entryIndexes.reduce(
    (count, entryIndex) => Math.max(count, sharedCounts[entryIndex]),
    0,
  );
  const candidates = entryIndexes
    .filter(entryIndex => sharedCounts[entryIndex] >= maxSharedCount - MAX_SHARED_COUNT_DEFICIT)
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
