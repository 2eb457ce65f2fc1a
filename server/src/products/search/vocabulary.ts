import type {SearchWord} from './searchTerms';
import {computeCorrectionCost, getPhoneticKey, listCorrectionKeys, type Spelling} from './spelling';

const INFLECTION_ENDING = /(?<=.{4})[emnrs]{1,4}$/;
/** The shortest word that is corrected by 1 or 2 edits. */
const MIN_LENGTH_BY_DISTANCE = {1: 4, 2: 9};
/** A shorter word is edited only into a name, since `Kater` is no misspelling of `water`. */
const MIN_LENGTH_FOR_ANY_CORRECTION = 7;

/**
 * - `name`: the first word of a product's name or of a substance.
 * - `group`: an everyday word for a substance.
 * - `qualifier`: an everyday word that narrows a search to some products of a substance.
 * - `detail`: any other word or number of the product.
 * - `form`: an everyday word for the form.
 */
export type SearchField = 'name' | 'group' | 'qualifier' | 'detail' | 'form';

/** The products that have one term in one field, the best first. Synonyms share a list. */
export type PostingList = {
  field: SearchField;
  productIndexes: Int32Array;
  /** Lists of equal relevance are read in ascending order of this. */
  rank: number;
};

export type VocabularyEntry = SearchWord &
  Spelling & {productCount: number; postingLists: PostingList[]};

export type Vocabulary = {
  entriesByTerm: Map<string, VocabularyEntry>;
  sortedEntries: VocabularyEntry[];
  everydayListsByStem: Map<string, PostingList[]>;
  entriesByCorrectionKey: Map<string, VocabularyEntry[]>;
};

/** Equal for `trocken` and `trockener`, and for `erkältung` and the start of `erkältungstee`. */
export const getStem = (term: string): string => term.replace(INFLECTION_ENDING, '');

export const isName = ({postingLists}: VocabularyEntry): boolean =>
  postingLists.some(({field}) => field === 'name');

export const findEverydayLists = ({everydayListsByStem}: Vocabulary, term: string): PostingList[] =>
  everydayListsByStem.get(getStem(term)) ?? [];

/** Returns the items whose key starts with `prefix`. `items` must be sorted by their keys. */
export const filterByPrefix = <Item>(
  items: Item[],
  getKey: (item: Item) => string,
  prefix: string,
): Item[] => {
  const [start, end] = [prefix, `${prefix}\uffff`].map(bound => {
    let [low, high] = [0, items.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (getKey(items[middle]) < bound) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  });
  return items.slice(start, end);
};

/** Returns the entry closest to `term` by sound or letters. Ties go to the more common one. */
export const findCorrection = (
  {entriesByCorrectionKey}: Vocabulary,
  term: string,
  maxDistance: 1 | 2,
): VocabularyEntry | undefined => {
  if (term.length < MIN_LENGTH_BY_DISTANCE[maxDistance]) {
    return undefined;
  }
  const typed = {term, phoneticKey: getPhoneticKey(term)};
  const candidates = new Set<VocabularyEntry>();
  for (const key of listCorrectionKeys(typed, maxDistance)) {
    entriesByCorrectionKey.get(key)?.forEach(entry => candidates.add(entry));
  }
  const isShort = term.length < MIN_LENGTH_FOR_ANY_CORRECTION;
  let bestEntry: VocabularyEntry | undefined;
  let bestCost = Infinity;
  for (const entry of candidates) {
    const cost = computeCorrectionCost(typed, entry, isShort && !isName(entry) ? 0 : maxDistance);
    const isMoreCommon = entry.productCount > (bestEntry?.productCount ?? Infinity);
    if (cost < bestCost || (cost === bestCost && isMoreCommon)) {
      bestEntry = entry;
      bestCost = cost;
    }
  }
  return bestEntry;
};
