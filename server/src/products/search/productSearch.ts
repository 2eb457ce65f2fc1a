import {getBarcodeKey} from '@apobell/contract/productCodes';
import {PRODUCT_PAGE_SIZE} from '@apobell/contract/products';
import type {
  ProductFilterOptions,
  ProductQuery,
  ProductSearchResult,
} from '@apobell/contract/productSearch';

import {
  createMatch,
  type ProductSelection,
  rankSelection,
  selectProducts,
} from './productSelection';
import {type QueryWord, resolveQueryWords} from './queryWords';
import {applyFilters, listFilterOptions} from './searchFilters';
import type {SearchIndex} from './searchIndex';
import {replaceWords, type SearchWord, tokeniseText} from './searchTerms';
import {selectByWords} from './textMatching';
import {filterByPrefix} from './vocabulary';

/** Digits, optionally as a pack prints them: `PZN - 01234567`. */
const CODE_QUERY = /^(pzn([\s-]*nr)?)?[\s:.*–-]*\d[\d\s*]*$/i;

type QueryChanges = Pick<ProductSearchResult, 'correctedQuery' | 'ignoredWords'>;
type QueryMatch = {selection: ProductSelection; queryChanges?: QueryChanges};

/** Selects the products that have the code `digits`, then those whose id starts with it. */
const selectByCode = (index: SearchIndex, digits: string): QueryMatch => {
  const getId = (productIndex: number): string => index.summaries[productIndex].id;
  const key = getBarcodeKey(digits);
  const idMatches = filterByPrefix(index.productIndexesInIdOrder, getId, key).slice(0, 1);
  const productIndexesByCost = [
    idMatches.filter(productIndex => getId(productIndex) === key),
    index.productIndexesByBarcode.get(key),
    filterByPrefix(index.productIndexesInIdOrder, getId, digits),
  ];
  return {
    selection: selectProducts(
      index,
      productIndexesByCost.map((productIndexes = [], cost) =>
        createMatch(new Int32Array(productIndexes), cost),
      ),
    ),
  };
};

const describeQueryChanges = (
  query: string,
  typedWords: SearchWord[],
  queryWords: QueryWord[],
  ignoredWords: QueryWord[],
): QueryChanges | undefined => {
  if (ignoredWords.length === 0 && !queryWords.some(({correction}) => correction)) {
    return undefined;
  }
  const replacements = typedWords.map(({term}): [string, string] => {
    const spellings = queryWords
      .filter(word => word.sourceTerm === term && !ignoredWords.includes(word))
      .map(word => (word.correction ?? word).spelling);
    return [term, [...new Set(spellings)].join(' ')];
  });
  return {
    correctedQuery: replaceWords(query, new Map(replacements)),
    ...(ignoredWords.length > 0 && {
      ignoredWords: [...new Set(ignoredWords.map(({spelling}) => spelling))],
    }),
  };
};

const selectByText = (index: SearchIndex, query: string): QueryMatch | undefined => {
  const {words, numbers} = tokeniseText(query);
  const queryWords = resolveQueryWords(index.vocabulary, words);
  const match = selectByWords(index, queryWords, numbers);
  return (
    match && {
      selection: match.selection,
      queryChanges: describeQueryChanges(query, words, queryWords, match.ignoredWords),
    }
  );
};

const selectByQuery = (index: SearchIndex, query: string): QueryMatch | undefined =>
  CODE_QUERY.test(query)
    ? selectByCode(index, query.replace(/\D/g, ''))
    : selectByText(index, query);

export const searchProducts = (
  index: SearchIndex,
  query: ProductQuery & {offset: number},
): ProductSearchResult[] => {
  const match = selectByQuery(index, query.q);
  if (!match || !applyFilters(match.selection, query)) {
    return [];
  }
  const {selection, queryChanges} = match;
  return rankSelection(selection, query.offset + PRODUCT_PAGE_SIZE)
    .slice(query.offset)
    .map(productIndex => {
      const summary = index.summaries[productIndex];
      const groupMatch = index.matchTable.groupFlags[productIndex]
        ? {isGroupMatch: true}
        : undefined;
      // A spread would take twice as long.
      return groupMatch || queryChanges
        ? Object.assign({}, summary, groupMatch, queryChanges)
        : summary;
    });
};

export const findFilterOptions = (
  index: SearchIndex,
  query: ProductQuery,
): ProductFilterOptions => {
  const match = selectByQuery(index, query.q);
  return match ? listFilterOptions(match.selection, query) : {forms: [], strengths: []};
};
