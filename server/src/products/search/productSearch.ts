import {getBarcodeKey} from '@apobell/contract/productCodes';
import {PRODUCT_PAGE_SIZE} from '@apobell/contract/products';
import type {
  ProductFilterOptions,
  ProductQuery,
  ProductSearchResult,
} from '@apobell/contract/productSearch';

import {type ProductSelection, rankSelection, selectProducts} from './productSelection';
import {type QueryWord, resolveQueryWords} from './queryWords';
import {countFilterOptions, resolveFilters} from './searchFilters';
import type {SearchIndex} from './searchIndex';
import {replaceWords, type SearchWord, tokeniseText} from './searchTerms';
import {selectByWords} from './textMatching';
import {selectByPrefix} from './vocabulary';

/** Digits, optionally as a pack prints them: `PZN - 01234567`. */
const CODE_QUERY = /^(pzn([\s-]*nr)?)?[\s:.*–-]*\d[\d\s*]*$/i;
const [ARRAY_START, COMMA, ARRAY_END] = ['[', ',', ']'].map(text => Buffer.from(text));

type QueryChanges = Pick<ProductSearchResult, 'correctedQuery' | 'ignoredWords'>;

/** Selects the products that have the code `digits`, then those whose id starts with it. */
const selectByCode = (index: SearchIndex, digits: string): ProductSelection => {
  const getId = (productIndex: number): string => index.ids[productIndex];
  const key = getBarcodeKey(digits);
  const idMatches = selectByPrefix(index.productIndexesInIdOrder, getId, key).slice(0, 1);
  const productIndexesByCost = [
    idMatches.filter(productIndex => getId(productIndex) === key),
    index.productIndexesByBarcode.get(key) ?? [],
    selectByPrefix(index.productIndexesInIdOrder, getId, digits),
  ];
  return selectProducts(
    index,
    productIndexesByCost.map((tier, cost) => ({
      list: {field: 'name', tiers: [tier], rank: 0},
      cost,
    })),
  );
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

const selectByQuery = (
  index: SearchIndex,
  query: string,
): {selection: ProductSelection; queryChanges?: QueryChanges} => {
  if (CODE_QUERY.test(query)) {
    return {selection: selectByCode(index, query.replace(/\D/g, ''))};
  }
  const {words, numbers} = tokeniseText(query);
  const queryWords = resolveQueryWords(index.vocabulary, words);
  const match = selectByWords(index, queryWords, numbers);
  return match
    ? {
        selection: match.selection,
        queryChanges: describeQueryChanges(query, words, queryWords, match.ignoredWords),
      }
    : {selection: selectProducts(index, [])};
};

/** Returns the end of a JSON object that has `fields` as its last members. */
const serialiseLastFields = (fields: Partial<ProductSearchResult>): Buffer =>
  Buffer.from(Object.keys(fields).length > 0 ? `,${JSON.stringify(fields).slice(1)}` : '}');

/**
 * Returns a page of `ProductSearchResult` as JSON. Parsing and serialising the stored summaries
 * again would take longer than the search does.
 */
export const searchProducts = (
  index: SearchIndex,
  query: ProductQuery & {offset: number},
): Buffer<ArrayBuffer> => {
  const {selection, queryChanges = {}} = selectByQuery(index, query.q);
  const ending = serialiseLastFields(queryChanges);
  const groupMatchEnding = serialiseLastFields({isGroupMatch: true, ...queryChanges});
  const parts = rankSelection(
    selection,
    resolveFilters(index, query),
    query.offset + PRODUCT_PAGE_SIZE,
  )
    .slice(query.offset)
    .flatMap(productIndex => [
      COMMA,
      index.summaryJsons[productIndex],
      index.matchTable.groupFlags[productIndex] ? groupMatchEnding : ending,
    ]);
  return Buffer.concat([ARRAY_START, ...parts.slice(1), ARRAY_END]);
};

export const findFilterOptions = (index: SearchIndex, query: ProductQuery): ProductFilterOptions =>
  countFilterOptions(selectByQuery(index, query.q).selection, resolveFilters(index, query));
