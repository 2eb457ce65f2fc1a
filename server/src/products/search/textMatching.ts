import {QUALIFIER_TERMS} from './everydayWords';
import type {QueryWord} from './queryWords';
import {NAME_TIERS} from './searchDocument';
import type {SearchIndex} from './searchIndex';
import {
  findCompletions,
  type PostingList,
  type SearchField,
  type VocabularyEntry,
} from './vocabulary';

/** Bounds the time of a query. Further words are ignored and reported. */
const MAX_WORD_COUNT = 8;
const FIELD_COSTS: Record<SearchField, number> = {name: 0, group: 1, detail: 2, form: 3};
const PREFIX_COST = 4;
/** Shorter prefixes complete only names and substances. */
const MIN_DESCRIPTIVE_PREFIX_LENGTH = 3;

/** The order in which words narrow a search. An `attribute` alone identifies no medicine. */
const PRIORITIES = {exact: 0, approximate: 1, attribute: 2};

type ListMatch = {list: PostingList; cost: number};

export type TextMatches = {productIndexes: number[]; ignoredWords: QueryWord[]};

/** Returns each posting list of `entries` once, the most relevant first. */
const listMatches = (term: string, entries: VocabularyEntry[]): ListMatch[] => {
  const matchesByList = new Map<PostingList, ListMatch>();
  for (const entry of entries) {
    const isWholeWord = entry.term === term;
    for (const list of entry.postingLists) {
      const isSearched =
        isWholeWord || list.field === 'name' || term.length >= MIN_DESCRIPTIVE_PREFIX_LENGTH;
      if (isSearched && !matchesByList.has(list)) {
        matchesByList.set(list, {
          list,
          cost: FIELD_COSTS[list.field] + (isWholeWord ? 0 : PREFIX_COST),
        });
      }
    }
  }
  return [...matchesByList.values()].sort(
    (first, second) => first.cost - second.cost || first.list.rank - second.list.rank,
  );
};

const identifiesMedicine = ({list: {field, tiers}}: ListMatch): boolean =>
  field === 'group' ||
  (field === 'name' &&
    tiers.some((tier, index) => index !== NAME_TIERS.elsewhere && tier.length > 0));

const getPriority = (word: QueryWord, matches: ListMatch[]): number => {
  const wholeWordMatches = matches.filter(({cost}) => cost < PREFIX_COST);
  const fields = wholeWordMatches.map(({list}) => list.field);
  const isFormWord = fields.includes('form') && !fields.includes('group');
  if (isFormWord || QUALIFIER_TERMS.has(word.term) || !matches.some(identifiesMedicine)) {
    return PRIORITIES.attribute;
  }
  const isExact = !word.correction && wholeWordMatches.some(identifiesMedicine);
  return isExact ? PRIORITIES.exact : PRIORITIES.approximate;
};

/**
 * Counts one more word for the products of `matches` that have all `wordCount` earlier words.
 * Returns false, having changed nothing, when there is none.
 */
const intersectMatches = (
  {matchTable: {wordCounts, costs, groupFlags}}: SearchIndex,
  matches: ListMatch[],
  wordCount: number,
): boolean => {
  let hasMatch = false;
  for (const {list, cost} of matches) {
    const groupFlag = Number(list.field === 'group');
    for (const tier of list.tiers) {
      for (const productIndex of tier) {
        if (wordCounts[productIndex] === wordCount) {
          wordCounts[productIndex] += 1;
          costs[productIndex] += cost;
          groupFlags[productIndex] |= groupFlag;
          hasMatch = true;
        }
      }
    }
  }
  return hasMatch;
};

/**
 * A bucket sort of the products that have all `wordCount` words. The best product of each completion
 * or substance precedes the others of its cost, so that a common medicine does not hide a rare one.
 */
const rankProducts = (
  {matchTable: {wordCounts, costs}, duplicateFlags, pznProductCount}: SearchIndex,
  leadMatches: ListMatch[],
  wordCount: number,
): number[] => {
  const pznBuckets: number[][] = [];
  const foreignBuckets: number[][] = [];
  for (const {list, cost} of leadMatches) {
    let isPromoted = cost > 0;
    for (const tier of list.tiers) {
      for (const productIndex of tier) {
        if (wordCounts[productIndex] === wordCount) {
          // Each cost has three buckets: promoted products, the others, and duplicates.
          const bucketIndex =
            3 * costs[productIndex] + (isPromoted ? 0 : 1 + duplicateFlags[productIndex]);
          const buckets = productIndex < pznProductCount ? pznBuckets : foreignBuckets;
          (buckets[bucketIndex] ??= []).push(productIndex);
          wordCounts[productIndex] = 0;
          isPromoted = false;
        }
      }
    }
  }
  return new Array<number>().concat(...[...pznBuckets, ...foreignBuckets].filter(Boolean));
};

/**
 * Ranks the products that have the most specific word and every number. Each other word narrows the
 * result, unless it would empty it. A number is never ignored: it is a strength.
 */
export const findTextMatches = (
  index: SearchIndex,
  words: QueryWord[],
  numbers: string[],
): TextMatches => {
  const noMatches = {productIndexes: [], ignoredWords: []};
  const [lead, ...others] = words
    .slice(0, MAX_WORD_COUNT)
    .map(word => {
      const matches = listMatches((word.correction ?? word).term, word.entries);
      return {word, matches, priority: getPriority(word, matches)};
    })
    .sort((first, second) => first.priority - second.priority);

  Object.values(index.matchTable).forEach(column => column.fill(0));
  let wordCount = 0;
  const narrowMatches = (matches: ListMatch[]): boolean => {
    const hasMatch = intersectMatches(index, matches, wordCount);
    wordCount += Number(hasMatch);
    return hasMatch;
  };
  const narrowByNumber = (term: string): boolean =>
    narrowMatches(listMatches(term, findCompletions(index.vocabulary, term)));
  if (!lead || !narrowMatches(lead.matches) || ![...new Set(numbers)].every(narrowByNumber)) {
    return noMatches;
  }
  const usedWords = [lead, ...others.filter(({matches}) => narrowMatches(matches))];
  const ignoredWords = words.filter(({term}) => !usedWords.some(({word}) => word.term === term));
  if (ignoredWords.length > 0 && lead.priority === PRIORITIES.attribute) {
    return noMatches;
  }
  return {productIndexes: rankProducts(index, lead.matches, wordCount), ignoredWords};
};
