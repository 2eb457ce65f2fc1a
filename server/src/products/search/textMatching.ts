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
    .sort((first, second) => first.priority - second.priority);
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
  const ignoredWords: QueryWord[] = [];
  for (const {word} of others) {
    if (!narrowSelection(selection, word.matches)) {
      ignoredWords.push(word);
    }
  }
  const isTooVague = ignoredWords.length > 0 && lead.priority === PRIORITIES.attribute;
  return isTooVague ? undefined : {selection, ignoredWords};
};
