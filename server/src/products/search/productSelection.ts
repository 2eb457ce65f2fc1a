import type {SearchIndex} from './searchIndex';
import type {ListMatch} from './termMatches';

/**
 * The products whose entry in `index.matchTable.wordCounts` equals `wordCount`. A selection is valid
 * until it is ranked or the next one starts.
 */
export type ProductSelection = {index: SearchIndex; leadMatches: ListMatch[]; wordCount: number};

/** Wraps products that are found by something other than a word. */
export const createMatch = (productIndexes: number[] = [], cost = 0): ListMatch => ({
  list: {field: 'detail', productIndexes: new Int32Array(productIndexes), rank: 0},
  cost,
  isWholeWord: true,
});

const compareMatches = (first: ListMatch, second: ListMatch): number =>
  first.cost - second.cost || first.list.rank - second.list.rank;

/** Keeps the products that are in `matches`. Returns false and changes nothing when there is none. */
export const narrowSelection = (selection: ProductSelection, matches: ListMatch[]): boolean => {
  const {wordCounts, costs, groupFlags} = selection.index.matchTable;
  const {wordCount} = selection;
  const isLead = wordCount === 0;
  for (const {list, cost} of matches.toSorted(compareMatches)) {
    const groupFlag = list.field === 'group' || list.field === 'qualifier' ? 1 : 0;
    const {productIndexes} = list;
    // `for...of` would take twice as long.
    for (let position = 0; position < productIndexes.length; position++) {
      const productIndex = productIndexes[position];
      if (wordCounts[productIndex] === wordCount) {
        wordCounts[productIndex] = wordCount + 1;
        costs[productIndex] = isLead ? cost : cost + costs[productIndex];
        groupFlags[productIndex] = isLead ? groupFlag : groupFlag | groupFlags[productIndex];
        selection.wordCount = wordCount + 1;
      }
    }
  }
  return selection.wordCount > wordCount;
};

/** Starts a selection with the products of `matches`, whose ranks break ties in the ranking. */
export const selectProducts = (index: SearchIndex, matches: ListMatch[]): ProductSelection => {
  const leadMatches = matches.toSorted(compareMatches);
  index.matchTable.wordCounts.fill(0);
  narrowSelection({index, leadMatches, wordCount: 0}, leadMatches);
  return {index, leadMatches, wordCount: 1};
};

/** Returns the first selected product of `list` with the lowest cost. */
const findBestProduct = (
  {index, wordCount}: ProductSelection,
  {list: {productIndexes}}: ListMatch,
): number | undefined => {
  const {wordCounts, costs} = index.matchTable;
  let bestIndex: number | undefined;
  let bestCost = Infinity;
  for (const productIndex of productIndexes) {
    if (wordCounts[productIndex] === wordCount && costs[productIndex] < bestCost) {
      bestIndex = productIndex;
      bestCost = costs[productIndex];
    }
  }
  return bestIndex;
};

/**
 * Returns the first `limit` product indexes, by a bucket sort. The best product of each completion or
 * substance precedes the others of its cost, so that a common medicine does not hide a rare one.
 */
export const rankSelection = (selection: ProductSelection, limit: number): number[] => {
  const {index, leadMatches, wordCount} = selection;
  const {baseCosts, pznProductCount} = index;
  const {wordCounts, costs} = index.matchTable;
  const bestIndexes = new Int32Array(
    leadMatches.flatMap(match => findBestProduct(selection, match) ?? []),
  );
  const pznBuckets: number[][] = [];
  const foreignBuckets: number[][] = [];
  for (const productIndexes of [bestIndexes, ...leadMatches.map(({list}) => list.productIndexes)]) {
    for (const productIndex of productIndexes) {
      if (wordCounts[productIndex] === wordCount) {
        // A later list must not rank the product again.
        wordCounts[productIndex] = 0;
        const buckets = productIndex < pznProductCount ? pznBuckets : foreignBuckets;
        const bucket = (buckets[costs[productIndex] + baseCosts[productIndex]] ??= []);
        if (bucket.length < limit) {
          bucket.push(productIndex);
        }
      }
    }
  }
  return new Array<number>()
    .concat(...[...pznBuckets, ...foreignBuckets].filter(Boolean))
    .slice(0, limit);
};
