import {narrowSelection, type ProductSelection, selectProducts} from './productSelection';
import type {QueryWord} from './queryWords';
import type {SearchIndex} from './searchIndex';
import type {SearchWord} from './searchTerms';
import {
  convertToCompletion,
  findMatches,
  findWholeWordMatches,
  type ListMatch,
} from './termMatches';

/** The order in which words narrow a search. An `attribute` alone identifies no medicine. */
const PRIORITIES = {exact: 0, approximate: 1, attribute: 2};

type PrioritisedWord = {word: QueryWord; priority: number};

const identifiesMedicine = ({list: {field, productIndexes}}: ListMatch): boolean =>
  (field === 'name' || field === 'group') && productIndexes.length > 0;

const getPriority = ({matches, correction}: QueryWord): number => {
  const wholeWordMatches = matches.filter(match => match.isWholeWord);
  const fields = wholeWordMatches.map(({list}) => list.field);
  const onlyNarrows =
    (fields.includes('form') || fields.includes('qualifier')) && !fields.includes('group');
  if (onlyNarrows || !matches.some(identifiesMedicine)) {
    return PRIORITIES.attribute;
  }
  const isExact = !correction && wholeWordMatches.some(identifiesMedicine);
  return isExact ? PRIORITIES.exact : PRIORITIES.approximate;
};

/** Exact words stay in the typed order. Of the others, the one with fewer readings comes first. */
const compareWords = (first: PrioritisedWord, second: PrioritisedWord): number =>
  first.priority - second.priority ||
  (first.priority === PRIORITIES.exact
    ? 0
    : first.word.matches.length - second.word.matches.length);

/** True when every product of `narrowWord` also has `word`, as for `tab` and `tablette`. */
const isImpliedBy = (word: QueryWord, narrowWord: QueryWord): boolean => {
  const lists = new Set(word.matches.map(({list}) => list));
  return narrowWord.matches.every(({list}) => lists.has(list));
};

/** Returns the words that would leave no product. Skipping implied words bounds a query's time. */
const narrowByWords = (
  selection: ProductSelection,
  leadWord: QueryWord,
  words: QueryWord[],
): QueryWord[] => {
  const appliedWords = [leadWord];
  for (const word of words) {
    if (
      appliedWords.some(applied => isImpliedBy(word, applied)) ||
      narrowSelection(selection, word.matches)
    ) {
      appliedWords.push(word);
    }
  }
  return words.filter(word => !appliedWords.includes(word));
};

/** A number is completed only when no product has it whole: 10 mg is not 100 mg. */
const narrowByNumber = (selection: ProductSelection, term: string): boolean =>
  narrowSelection(selection, findWholeWordMatches(selection.index.vocabulary, term)) ||
  narrowSelection(selection, findMatches(selection.index.vocabulary, term));

/**
 * Selects the products that have the most specific word and every number. Each other word narrows
 * the selection, unless it would empty it. A number is never ignored: it is a strength.
 * Returns undefined when no product matches.
 */
export const selectByWords = (
  index: SearchIndex,
  words: QueryWord[],
  numbers: SearchWord[],
): {selection: ProductSelection; ignoredWords: QueryWord[]} | undefined => {
  const [lead, ...others] = words
    .map(word => ({word, priority: getPriority(word)}))
    .sort(compareWords);
  if (!lead) {
    return undefined;
  }
  const {matches, correction} = lead.word;
  // `hydroc` is whole only as an abbreviation inside a name, which is no better than a completion.
  const isFragment = lead.priority === PRIORITIES.approximate && !correction;
  const selection = selectProducts(
    index,
    isFragment ? matches.map(({list}) => convertToCompletion(list)) : matches,
  );
  const numberTerms = [...new Set(numbers.map(({term}) => term))];
  if (!numberTerms.every(term => narrowByNumber(selection, term))) {
    return undefined;
  }
  const ignoredWords = narrowByWords(
    selection,
    lead.word,
    others.map(({word}) => word),
  );
  const isTooVague = ignoredWords.length > 0 && lead.priority === PRIORITIES.attribute;
  return isTooVague ? undefined : {selection, ignoredWords};
};
