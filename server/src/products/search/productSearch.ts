import type {ProductSearchResult} from '@apobell/contract/products';
import type {Pool} from 'pg';

import {findSummariesByCode} from '../productRepository';
import {
  findProductsByTerms,
  findSimilarTerms,
  lookUpTerms,
  type TermLookup,
} from './searchRepository';
import {replaceWords, tokeniseText} from './searchTerms';
import {type CorrectionCandidate, selectCorrection} from './spelling';

/** Digits, optionally as a pack prints them: `PZN - 01234567`. */
const CODE_QUERY = /^(pzn([\s-]*nr)?)?[\s:.*–-]*\d[\d\s*]*$/i;

const findCorrection = async (
  pool: Pool,
  {term, candidates}: TermLookup,
): Promise<CorrectionCandidate | undefined> =>
  selectCorrection(term, candidates ?? []) ??
  selectCorrection(term, await findSimilarTerms(pool, term));

/**
 * Finds the products that match every word of `query`. Similar names are different medicines, so a
 * word is corrected only when no word in the catalogue starts with it.
 */
export const searchProducts = async (
  pool: Pool,
  query: string,
  offset: number,
): Promise<ProductSearchResult[]> => {
  if (CODE_QUERY.test(query)) {
    return findSummariesByCode(pool, query.replace(/\D/g, ''), offset);
  }
  const {words, numbers} = tokeniseText(query);
  if (words.length === 0) {
    return [];
  }

  const knownTerms: {term: string; productCount: number}[] = [];
  const correctedSpellings = new Map<string, string>();
  for (const lookup of await lookUpTerms(pool, [...new Set(words.map(({term}) => term))])) {
    if (lookup.productCount !== null) {
      knownTerms.push({term: lookup.term, productCount: lookup.productCount});
      continue;
    }
    const correction = await findCorrection(pool, lookup);
    if (!correction) {
      return [];
    }
    knownTerms.push(correction);
    correctedSpellings.set(lookup.term, correction.spelling);
  }

  // The rarest term has the fewest postings to read.
  const [indexTerm, ...otherTerms] = knownTerms
    .sort((first, second) => first.productCount - second.productCount)
    .map(({term}) => term);
  const filterTerms = [...numbers, ...otherTerms];
  const products = await findProductsByTerms(pool, {indexTerm, filterTerms, offset});
  if (correctedSpellings.size === 0) {
    return products;
  }
  const correctedQuery = replaceWords(query, correctedSpellings);
  return products.map(product => ({...product, correctedQuery}));
};
