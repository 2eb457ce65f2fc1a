import type {SearchIndex} from './searchIndex';
import type {PostingList} from './vocabulary';

/** A posting list that matches a word. Products rank by the sum of their costs, the lowest first. */
export type ListMatch = {list: PostingList; cost: number};

/**
 * The products whose entry in `index.matchTable.wordCounts` equals `wordCount`. A selection is valid
 * until it is ranked or the next one starts.
 */
export type ProductSelection = {index: SearchIndex; leadMatches: ListMatch[]; wordCount: number};

/** The required values of `formIndexes` and `strengthIndexes`. */
export type ColumnFilters = {formIndex: number | undefined; strengthIndex: number | undefined};

/** The order of the products that have one cost. */
const BUCKETS = {bestOfList: 0, other: 1, duplicate: 2};
const BUCKETS_PER_COST = Object.keys(BUCKETS).length;

export const passesFilter = (valueIndex: number, requiredIndex: number | undefined): boolean =>
  requiredIndex === undefined || valueIndex === requiredIndex;

/** Keeps the products that are in `matches`. Returns false and changes nothing when there is none. */
export const narrowSelection = (selection: ProductSelection, matches: ListMatch[]): boolean => {
  const {wordCounts, costs, groupFlags} = selection.index.matchTable;
  const {wordCount} = selection;
  for (const {list, cost} of matches) {
    const groupFlag = list.field === 'group' ? 1 : 0;
    for (const tier of list.tiers) {
      for (let position = 0; position < tier.length; position++) {
        const productIndex = tier[position];
        if (wordCounts[productIndex] === wordCount) {
          wordCounts[productIndex] = wordCount + 1;
          costs[productIndex] += cost;
          groupFlags[productIndex] |= groupFlag;
          selection.wordCount = wordCount + 1;
        }
      }
    }
  }
  return selection.wordCount > wordCount;
};

/** Starts a selection with the products of `leadMatches`, whose order breaks ties in the ranking. */
export const selectProducts = (index: SearchIndex, leadMatches: ListMatch[]): ProductSelection => {
  Object.values(index.matchTable).forEach(column => column.fill(0));
  narrowSelection({index, leadMatches, wordCount: 0}, leadMatches);
  return {index, leadMatches, wordCount: 1};
};

/**
 * Returns the first `limit` product indexes, by a bucket sort. The best product of each completion or
 * substance precedes the others of its cost, so that a common medicine does not hide a rare one.
 */
export const rankSelection = (
  {index, leadMatches, wordCount}: ProductSelection,
  {formIndex, strengthIndex}: ColumnFilters,
  limit: number,
): number[] => {
  const {formIndexes, strengthIndexes, duplicateFlags, pznProductCount} = index;
  const {wordCounts, costs} = index.matchTable;
  const pznBuckets: number[][] = [];
  const foreignBuckets: number[][] = [];

  const addToBucket = (productIndex: number, bucketOffset: number): void => {
    const buckets = productIndex < pznProductCount ? pznBuckets : foreignBuckets;
    const bucket = (buckets[BUCKETS_PER_COST * costs[productIndex] + bucketOffset] ??= []);
    if (bucket.length < limit) {
      bucket.push(productIndex);
    }
    // A higher count marks the product as ranked.
    wordCounts[productIndex] += 1;
  };
  const passesFilters = (productIndex: number): boolean =>
    passesFilter(formIndexes[productIndex], formIndex) &&
    passesFilter(strengthIndexes[productIndex], strengthIndex);
  const isSelected = (productIndex: number): boolean =>
    wordCounts[productIndex] >= wordCount && passesFilters(productIndex);

  for (const {list, cost} of leadMatches.filter(match => match.cost > 0)) {
    const bestIndex = list.tiers.find(tier => tier.some(isSelected))?.find(isSelected);
    // A product with a lower cost also matches a better list, and keeps its position there.
    if (
      bestIndex !== undefined &&
      wordCounts[bestIndex] === wordCount &&
      costs[bestIndex] >= cost
    ) {
      addToBucket(bestIndex, BUCKETS.bestOfList);
    }
  }
  for (const {list} of leadMatches) {
    for (const tier of list.tiers) {
      for (let position = 0; position < tier.length; position++) {
        const productIndex = tier[position];
        if (wordCounts[productIndex] === wordCount && passesFilters(productIndex)) {
          addToBucket(
            productIndex,
            duplicateFlags[productIndex] ? BUCKETS.duplicate : BUCKETS.other,
          );
        }
      }
    }
  }
  return new Array<number>()
    .concat(...[...pznBuckets, ...foreignBuckets].filter(Boolean))
    .slice(0, limit);
};
