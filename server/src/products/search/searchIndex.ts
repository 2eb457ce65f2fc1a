import {setImmediate} from 'node:timers/promises';

import type {FormCategory} from '@apobell/contract/dosageForms';
import type {ProductSummary} from '@apobell/contract/products';

import {createDocumentBuilder, type SearchDetails} from './searchDocument';
import type {Vocabulary} from './vocabulary';
import {
  addDocument,
  addToGroup,
  buildVocabulary,
  type Postings,
  YIELD_INTERVAL,
} from './vocabularyBuilder';

const MIN_MIXTURE_SIZE = 4;
const MIXTURE_COST = 4;
const DUPLICATE_COST = 1;

export type ProductRow = ProductSummary &
  SearchDetails & {
    barcodeKeys: string[] | null;
    /** The product's 0-based position in id order. */
    idPosition: number;
    hasPzn: boolean;
    /** True when the search result looks the same as that of an earlier pack. */
    isDuplicate: boolean;
  };

/** A product index is a position in `summaries`. */
export type SearchIndex = {
  vocabulary: Vocabulary;
  summaries: ProductSummary[];
  /** Added to the cost of each match of a product. */
  baseCosts: number[];
  /** The products with a German PZN precede all others. */
  pznProductCount: number;
  productIndexesInIdOrder: number[];
  productIndexesByBarcode: Map<string, number[]>;
  productIndexesByForm: Map<FormCategory, Int32Array>;
  productIndexesByStrength: Map<string, Int32Array>;
  /** Working memory that each search overwrites, which is safe because a search is synchronous. */
  matchTable: {matchCounts: Uint8Array; costs: Uint8Array; groupFlags: Uint8Array};
};

/** A mixture has so many words that it would outrank what was meant, as for `Vitamin C`. */
const getBaseCost = ({activeIngredients}: ProductSummary, isDuplicate: boolean): number =>
  (activeIngredients.length >= MIN_MIXTURE_SIZE ? MIXTURE_COST : 0) +
  (isDuplicate ? DUPLICATE_COST : 0);

const convertToTypedArrays = <Key>(groups: Map<Key, number[]>): Map<Key, Int32Array> =>
  new Map([...groups].map(([key, productIndexes]) => [key, new Int32Array(productIndexes)]));

/** Indexes `rows`, which must be in rank order. It yields to the event loop every few milliseconds. */
export const buildSearchIndex = async (rows: AsyncIterable<ProductRow>): Promise<SearchIndex> => {
  const buildDocument = createDocumentBuilder();
  const postings: Postings = {byTerm: new Map(), byRule: new Map()};
  const formGroups = new Map<FormCategory, number[]>();
  const strengthGroups = new Map<string, number[]>();
  const summaries: ProductSummary[] = [];
  const baseCosts: number[] = [];
  const productIndexesInIdOrder: number[] = [];
  const productIndexesByBarcode = new Map<string, number[]>();
  let pznProductCount = 0;

  for await (const row of rows) {
    const {barcodeKeys, idPosition, hasPzn, isDuplicate, ...product} = row;
    const {manufacturer, registerStrength, hasTradeName, ...summary} = product;
    const productIndex = summaries.length;
    summaries.push(summary);
    baseCosts.push(getBaseCost(summary, isDuplicate));
    pznProductCount += Number(hasPzn);
    productIndexesInIdOrder[idPosition] = productIndex;
    barcodeKeys?.forEach(key => addToGroup(productIndexesByBarcode, key, productIndex));
    addToGroup(formGroups, summary.formCategory, productIndex);
    if (summary.strength) {
      addToGroup(strengthGroups, summary.strength, productIndex);
    }
    addDocument(
      postings,
      productIndex,
      buildDocument(summary, {manufacturer, registerStrength, hasTradeName}),
    );
    if (productIndex % YIELD_INTERVAL === 0) {
      await setImmediate();
    }
  }
  const createColumn = (): Uint8Array => new Uint8Array(summaries.length);
  return {
    summaries,
    baseCosts,
    pznProductCount,
    productIndexesInIdOrder,
    productIndexesByBarcode,
    productIndexesByForm: convertToTypedArrays(formGroups),
    productIndexesByStrength: convertToTypedArrays(strengthGroups),
    vocabulary: await buildVocabulary(postings),
    matchTable: {matchCounts: createColumn(), costs: createColumn(), groupFlags: createColumn()},
  };
};
