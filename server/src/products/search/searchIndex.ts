import {setImmediate} from 'node:timers/promises';

import {FORM_CATEGORIES} from '@apobell/contract/dosageForms';
import type {ProductSummary} from '@apobell/contract/products';

import {createDocumentBuilder, type SearchableProduct} from './searchDocument';
import type {Vocabulary} from './vocabulary';
import {createVocabularyBuilder, YIELD_INTERVAL} from './vocabularyBuilder';

export type ProductRow = Omit<SearchableProduct, 'summary'> & {
  summaryJson: string;
  barcodeKeys: string[] | null;
  /** The product's 0-based position in id order. */
  idPosition: number;
  hasPzn: boolean;
  /** True when the search result looks the same as that of an earlier pack. */
  isDuplicate: boolean;
};

/** A product index is a position in the order of the rows. The arrays hold one item per product. */
export type SearchIndex = {
  vocabulary: Vocabulary;
  /**
   * Each summary as JSON, without the closing brace. Buffers lie outside the heap, which V8 lets grow
   * to four times its live size before it collects a replaced index.
   */
  summaryJsons: Buffer[];
  /** The products with a German PZN precede all others. */
  pznProductCount: number;
  duplicateFlags: Uint8Array;
  /** Indexes into `FORM_CATEGORIES`. */
  formIndexes: Uint8Array;
  /** Indexes into `strengths`. */
  strengthIndexes: Uint32Array;
  /** The distinct label strengths. The first is empty and stands for none. */
  strengths: string[];
  ids: string[];
  productIndexesInIdOrder: number[];
  productIndexesByBarcode: Map<string, number[]>;
  /** Working memory that each search overwrites, which is safe because a search is synchronous. */
  matchTable: {wordCounts: Uint8Array; costs: Uint8Array; groupFlags: Uint8Array};
};

/** Indexes `rows`, which must be in rank order. It yields to the event loop every few milliseconds. */
export const buildSearchIndex = async (
  productCount: number,
  rows: AsyncIterable<ProductRow>,
): Promise<SearchIndex> => {
  const buildDocument = createDocumentBuilder();
  const vocabularyBuilder = createVocabularyBuilder();
  const indexesByStrength = new Map([['', 0]]);
  const index: Omit<SearchIndex, 'vocabulary' | 'strengths'> = {
    summaryJsons: [],
    pznProductCount: 0,
    duplicateFlags: new Uint8Array(productCount),
    formIndexes: new Uint8Array(productCount),
    strengthIndexes: new Uint32Array(productCount),
    ids: [],
    productIndexesInIdOrder: new Array<number>(productCount).fill(0),
    productIndexesByBarcode: new Map(),
    matchTable: {
      wordCounts: new Uint8Array(productCount),
      costs: new Uint8Array(productCount),
      groupFlags: new Uint8Array(productCount),
    },
  };

  for await (const row of rows) {
    const summary: ProductSummary = JSON.parse(row.summaryJson);
    const productIndex = index.ids.length;
    const strength = summary.strength ?? '';
    const strengthIndex = indexesByStrength.get(strength) ?? indexesByStrength.size;
    indexesByStrength.set(strength, strengthIndex);

    index.ids.push(summary.id);
    index.summaryJsons.push(Buffer.from(row.summaryJson.slice(0, -1)));
    index.pznProductCount += Number(row.hasPzn);
    index.duplicateFlags[productIndex] = Number(row.isDuplicate);
    index.formIndexes[productIndex] = FORM_CATEGORIES.indexOf(summary.formCategory);
    index.strengthIndexes[productIndex] = strengthIndex;
    index.productIndexesInIdOrder[row.idPosition] = productIndex;
    for (const key of row.barcodeKeys ?? []) {
      const productIndexes = index.productIndexesByBarcode.get(key) ?? [];
      index.productIndexesByBarcode.set(key, productIndexes.concat(productIndex));
    }
    vocabularyBuilder.addDocument(productIndex, buildDocument({summary, ...row}));
    if (productIndex % YIELD_INTERVAL === 0) {
      await setImmediate();
    }
  }
  const vocabulary = await vocabularyBuilder.buildVocabulary();
  return {...index, vocabulary, strengths: [...indexesByStrength.keys()]};
};
