import {QUALIFIER_TERMS} from './everydayWords';
import {
  type ListMatch,
  narrowSelection,
  type ProductSelection,
  selectProducts,
} from './productSelection';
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

/** Gives every field but `group` the same cost. */
const equaliseFieldCost = ({list, cost}: ListMatch): ListMatch => ({
  list,
  cost: (list.field === 'group' ? 0 : 1) + (cost < PREFIX_COST ? 0 : PREFIX_COST),
});

const compareMatches = (first: ListMatch, second: ListMatch): number =>
  first.cost - second.cost || first.list.rank - second.list.rank;

/** `hydroc` is whole only as an abbreviation inside a name, which is no better than a completion. */
const convertToCompletions = (matches: ListMatch[]): ListMatch[] =>
  matches
    .map(({list}) => ({list, cost: FIELD_COSTS[list.field] + PREFIX_COST}))
    .sort(compareMatches);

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
  return [...matchesByList.values()].sort(compareMatches);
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

/** A single digit starts too many numbers, so it is completed only when no product has it whole. */
const narrowByNumber = (selection: ProductSelection, term: string): boolean => {
  const entries = findCompletions(selection.index.vocabulary, term);
  const isWholeDigit = term.length === 1 && entries.at(0)?.term === term;
  return (
    (isWholeDigit && narrowSelection(selection, listMatches(term, entries.slice(0, 1)))) ||
    narrowSelection(selection, listMatches(term, entries))
  );
};

/**
 * Selects the products that have the most specific word and every number. Each other word narrows
 * the selection, unless it would empty it. A number is never ignored: it is a strength.
 * Returns undefined when no product matches.
 */
export const selectByWords = (
  index: SearchIndex,
  words: QueryWord[],
  numbers: string[],
): {selection: ProductSelection; ignoredWords: QueryWord[]} | undefined => {
  const [lead, ...others] = words
    .slice(0, MAX_WORD_COUNT)
    .map(word => {
      const matches = listMatches((word.correction ?? word).term, word.entries);
      return {word, matches, priority: getPriority(word, matches)};
    })
    .sort((first, second) => first.priority - second.priority);
  if (!lead) {
    return undefined;
  }
  const isFragment = lead.priority === PRIORITIES.approximate && !lead.word.correction;
  const selection = selectProducts(
    index,
    isFragment ? convertToCompletions(lead.matches) : lead.matches,
  );
  const hasEveryNumber = [...new Set(numbers)].every(term => narrowByNumber(selection, term));
  if (!hasEveryNumber) {
    return undefined;
  }

  // In `Blutdrucktabletten`, the order of the substances counts, and not whether a name has the form.
  const isGroupSearch = lead.matches.some(({cost}) => cost === FIELD_COSTS.group);
  const usedTerms = [lead.word.term];
  for (const {word, matches} of others) {
    if (narrowSelection(selection, isGroupSearch ? matches.map(equaliseFieldCost) : matches)) {
      usedTerms.push(word.term);
    }
  }
  const ignoredWords = words.filter(({term}) => !usedTerms.includes(term));
  const isTooVague = ignoredWords.length > 0 && lead.priority === PRIORITIES.attribute;
  return isTooVague ? undefined : {selection, ignoredWords};
};
