import {
  filterByPrefix,
  findEverydayLists,
  isName,
  type PostingList,
  type SearchField,
  type Vocabulary,
} from './vocabulary';

const FIELD_COSTS: Record<SearchField, number> = {
  name: 0,
  group: 2,
  qualifier: 2,
  detail: 4,
  form: 6,
};
const INEXACT_COST = 8;
/** Shorter prefixes complete no everyday words. */
const MIN_EVERYDAY_PREFIX_LENGTH = 3;

/** A posting list that matches a word. Products rank by the sum of their costs, the lowest first. */
export type ListMatch = {list: PostingList; cost: number; isWholeWord: boolean};

export const convertToCompletion = (list: PostingList): ListMatch => ({
  list,
  cost: FIELD_COSTS[list.field] + INEXACT_COST,
  isWholeWord: false,
});

/** Returns the lists of `term` and, unless it is a name, of its inflections. */
export const findWholeWordMatches = (vocabulary: Vocabulary, term: string): ListMatch[] => {
  const entry = vocabulary.entriesByTerm.get(term);
  const exactLists = new Set(entry?.postingLists);
  const stemLists = entry && isName(entry) ? [] : findEverydayLists(vocabulary, term);
  const inflectionLists = stemLists.filter(list => !exactLists.has(list));
  return [...exactLists, ...inflectionLists].map(list => ({
    list,
    cost: FIELD_COSTS[list.field] + (exactLists.has(list) ? 0 : INEXACT_COST),
    isWholeWord: true,
  }));
};

/** Also returns the lists of the completions of `term`. */
export const findMatches = (vocabulary: Vocabulary, term: string): ListMatch[] => {
  const matches = findWholeWordMatches(vocabulary, term);
  const matchedLists = new Set(matches.map(({list}) => list));
  // `Gel` is a whole word, and not the start of `Gelenke`.
  const completesEverydayWords =
    term.length >= MIN_EVERYDAY_PREFIX_LENGTH && !matches.some(({list}) => list.field === 'form');
  for (const entry of filterByPrefix(vocabulary.sortedEntries, ({term: key}) => key, term)) {
    for (const list of entry.postingLists) {
      if (list.field === 'name' || list.field === 'detail') {
        // These lists belong to one term, so they need no entry in the slower set.
        if (entry.term !== term) {
          matches.push(convertToCompletion(list));
        }
      } else if (completesEverydayWords && !matchedLists.has(list)) {
        matchedLists.add(list);
        matches.push(convertToCompletion(list));
      }
    }
  }
  return matches;
};
