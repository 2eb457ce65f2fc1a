import {
  excludeProducts,
  narrowSelection,
  type ProductSelection,
  selectProducts,
} from './productSelection';
import type {QueryWord} from './queryWords';
import type {SearchIndex} from './searchIndex';
import type {SearchWord} from './searchTerms';
import {
  convertToCompletion,
  findMatches,
  findWholeWordMatches,
  type ListMatch,
} from './termMatches';
import type {SearchField} from './vocabulary';

/** The order in which words narrow a search. An `attribute` alone identifies no medicine. */
const PRIORITIES = {exact: 0, approximate: 1, attribute: 2};

type PrioritisedWord = {word: QueryWord; priority: number};

const identifiesMedicine = ({list: {field, productIndexes}}: ListMatch): boolean =>
  (field === 'name' || field === 'group') && productIndexes.length > 0;

const hasField = ({matches}: QueryWord, field: SearchField): boolean =>
  matches.some(({list, isWholeWord}) => isWholeWord && list.field === field);

const getPriority = (word: QueryWord): number => {
  const onlyNarrows =
    (hasField(word, 'form') || hasField(word, 'qualifier')) && !hasField(word, 'group');
  const medicineMatches = word.matches.filter(identifiesMedicine);
  if (onlyNarrows || medicineMatches.length === 0) {
    return PRIORITIES.attribute;
  }
  const isExact = !word.correction && medicineMatches.some(({isWholeWord}) => isWholeWord);
  return isExact ? PRIORITIES.exact : PRIORITIES.approximate;
};

/** Exact words stay in the typed order. Of the others, the one with fewer matches comes first. */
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

/** Returns the words that would leave no product. Skipping implied lists bounds a query's time. */
const narrowByWords = (
  selection: ProductSelection,
  leadWord: QueryWord,
  words: QueryWord[],
): QueryWord[] => {
  const appliedWords = [leadWord];
  for (const word of words) {
    const narrowWord = appliedWords.find(applied => isImpliedBy(word, applied));
    // An implied word narrows only as a word of its own, as `AL` does in `Allopurinol AL`.
    const matches = narrowWord
      ? word.matches.filter(
          ({list, isWholeWord}) =>
            isWholeWord && narrowWord.matches.every(match => match.list !== list),
        )
      : word.matches;
    if (narrowSelection(selection, matches) || narrowWord) {
      appliedWords.push(word);
    }
  }
  return words.filter(word => !appliedWords.includes(word));
};

const narrowByWholeTerm = (selection: ProductSelection, term: string): boolean =>
  narrowSelection(selection, findWholeWordMatches(selection.index.vocabulary, term));

const listLeadMatches = (
  {word, priority}: PrioritisedWord,
  otherWords: QueryWord[],
): ListMatch[] => {
  // `hydroc` is whole only as an abbreviation inside a name, which is no better than a completion.
  if (priority === PRIORITIES.approximate && !word.correction) {
    return word.matches.map(({list}) => convertToCompletion(list));
  }
  // `Kalium zu hoch` describes a symptom, and must not find the potassium salt of another substance.
  const isSymptomQuery =
    hasField(word, 'group') && otherWords.some(other => hasField(other, 'qualifier'));
  return isSymptomQuery
    ? word.matches.filter(({list, isWholeWord}) => isWholeWord && list.field !== 'detail')
    : word.matches;
};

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
  const otherWords = others.map(({word}) => word);
  const selection = selectProducts(index, listLeadMatches(lead, otherWords));
  // A negated word is still reported as ignored, since a product's substances may be unknown.
  excludeProducts(
    selection,
    words.flatMap(word => word.excludedMatches ?? []).filter(identifiesMedicine),
  );
  // A whole number excludes its completions, but only after the words have narrowed the selection:
  // `Amoxicillin Stada 100` finds that maker's 1000 mg.
  const pendingTerms = [...new Set(numbers.map(({term}) => term))].filter(
    term => otherWords.length > 0 || !narrowByWholeTerm(selection, term),
  );
  if (
    !pendingTerms.every(term => narrowSelection(selection, findMatches(index.vocabulary, term)))
  ) {
    return undefined;
  }
  const ignoredWords = narrowByWords(selection, lead.word, otherWords);
  pendingTerms.forEach(term => narrowByWholeTerm(selection, term));
  const lacksMedicineWord = ignoredWords.length > 0 && lead.priority === PRIORITIES.attribute;
  return lacksMedicineWord ? undefined : {selection, ignoredWords};
};
