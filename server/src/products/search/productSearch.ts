import {PRODUCT_PAGE_SIZE} from '@apobell/contract/products';
import type {
  ProductFilterOptions,
  ProductQuery,
  ProductSearchResult,
} from '@apobell/contract/productSearch';

import {getBarcodeKey} from '../barcodeKey';
import {type QueryWord, resolveQueryWords} from './queryWords';
import {applyFilters, countFilterOptions} from './searchFilters';
import type {SearchIndex} from './searchIndex';
import {replaceWords, type SearchWord, tokeniseText} from './searchTerms';
import {findTextMatches} from './textMatching';
import {selectByPrefix} from './vocabulary';

/** Digits, optionally as a pack prints them: `PZN - 01234567`. */
const CODE_QUERY = /^(pzn([\s-]*nr)?)?[\s:.*–-]*\d[\d\s*]*$/i;

type QueryChanges = Pick<ProductSearchResult, 'correctedQuery' | 'ignoredWords'>;

type Matches = {productIndexes: number[]; queryChanges?: QueryChanges; groupFlags?: Uint8Array};

/** Returns the products that have the code `digits`, then those whose id starts with it. */
const findCodeMatches = (
  {ids, productIndexesInIdOrder, productIndexesByBarcode}: SearchIndex,
  digits: string,
): number[] => {
  const selectByIdPrefix = (prefix: string): number[] =>
    selectByPrefix(productIndexesInIdOrder, productIndex => ids[productIndex], prefix);
  const key = getBarcodeKey(digits);
  const idMatches = selectByIdPrefix(key)
    .slice(0, 1)
    .filter(productIndex => ids[productIndex] === key);
  const exactMatches = new Set([...idMatches, ...(productIndexesByBarcode.get(key) ?? [])]);
  const prefixMatches = selectByIdPrefix(digits);
  return exactMatches.size === 0
    ? prefixMatches
    : [...exactMatches, ...prefixMatches.filter(productIndex => !exactMatches.has(productIndex))];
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
  const getSearchedSpelling = ({term}: SearchWord): string => {
    const parts = queryWords.filter(
      word => word.sourceTerm === term && !ignoredWords.includes(word),
    );
    return [...new Set(parts.map(part => (part.correction ?? part).spelling))].join(' ');
  };
  return {
    correctedQuery: replaceWords(
      query,
      new Map(typedWords.map(word => [word.term, getSearchedSpelling(word)])),
    ),
    ...(ignoredWords.length > 0 && {
      ignoredWords: [...new Set(ignoredWords.map(({spelling}) => spelling))],
    }),
  };
};

const findMatches = (index: SearchIndex, query: string): Matches => {
  if (CODE_QUERY.test(query)) {
    return {productIndexes: findCodeMatches(index, query.replace(/\D/g, ''))};
  }
  const {words, numbers} = tokeniseText(query);
  const queryWords = resolveQueryWords(index.vocabulary, words);
  const {productIndexes, ignoredWords} = findTextMatches(index, queryWords, numbers);
  return {
    productIndexes,
    queryChanges: describeQueryChanges(query, words, queryWords, ignoredWords),
    groupFlags: index.matchTable.groupFlags,
  };
};

export const searchProducts = (
  index: SearchIndex,
  query: ProductQuery & {offset: number},
): ProductSearchResult[] => {
  const {productIndexes, queryChanges, groupFlags} = findMatches(index, query.q);
  return applyFilters(index, productIndexes, query)
    .slice(query.offset, query.offset + PRODUCT_PAGE_SIZE)
    .map(productIndex =>
      Object.assign(
        JSON.parse(index.summaryJsons[productIndex]),
        queryChanges,
        groupFlags?.[productIndex] ? {isGroupMatch: true} : undefined,
      ),
    );
};

export const findFilterOptions = (index: SearchIndex, query: ProductQuery): ProductFilterOptions =>
  countFilterOptions(index, findMatches(index, query.q).productIndexes, query);
