import type {SearchIndex} from './searchIndex';
import type {ListMatch} from './termMatches';

/**
 * The products whose entry in `index.matchTable.matchCounts` equals `matchCount`. A selection is valid
 * until it is ranked or the next one starts.
 */
export type ProductSelection = {index: SearchIndex; leadMatches: ListMatch[]; matchCount: number};

/** Wraps products that are found by something other than a word. */
export const createMatch = (
  productIndexes: Int32Array = new Int32Array(),
  cost = 0,
): ListMatch => ({
  list: {field: 'detail', productIndexes, rank: 0},
  cost,
  isWholeWord: true,
});

const compareMatches = (first: ListMatch, second: ListMatch): number =>
  first.cost - second.cost || first.list.rank - second.list.rank;

/** Counts one more match for the products that have `matchCount`, and returns their number. */
const recordMatch = (
  {matchCounts, costs, groupFlags}: SearchIndex['matchTable'],
  matchCount: number,
  {list: {field, productIndexes}, cost}: ListMatch,
): number => {
  const groupFlag = field === 'group' || field === 'qualifier' ? 1 : 0;
  let productCount = 0;
  // `for...of` would take twice as long.
  for (let position = 0; position < productIndexes.length; position++) {
    const productIndex = productIndexes[position];
    if (matchCounts[productIndex] === matchCount) {
      matchCounts[productIndex] = matchCount + 1;
      costs[productIndex] = matchCount === 0 ? cost : cost + costs[productIndex];
      if (matchCount === 0 || groupFlag === 1) {
        groupFlags[productIndex] = groupFlag;
      }
      productCount++;
    }
  }
  return productCount;
};

/** Keeps the products that are in `matches`. Returns false and changes nothing when there is none. */
export const narrowSelection = (selection: ProductSelection, matches: ListMatch[]): boolean => {
  let productCount = 0;
  for (const match of matches.toSorted((first, second) => first.cost - second.cost)) {
    productCount += recordMatch(selection.index.matchTable, selection.matchCount, match);
  }
  if (productCount > 0) {
    selection.matchCount++;
  }
  return productCount > 0;
};

export const excludeProducts = ({index}: ProductSelection, matches: ListMatch[]): void => {
  for (const {list} of matches) {
    for (const productIndex of list.productIndexes) {
      index.matchTable.matchCounts[productIndex] = 0;
    }
  }
};

/** Starts a selection with the products of `matches`, whose ranks break ties in the ranking. */
export const selectProducts = (index: SearchIndex, matches: ListMatch[]): ProductSelection => {
  const leadMatches = matches.toSorted(compareMatches);
  index.matchTable.matchCounts.fill(0);
  leadMatches.forEach(match => recordMatch(index.matchTable, 0, match));
  return {index, leadMatches, matchCount: 1};
};

/** Returns the first selected product of `list` with the lowest cost. */
const findBestProduct = (
  {index, matchCount}: ProductSelection,
  {list: {productIndexes}}: ListMatch,
): number | undefined => {
  const {matchCounts, costs} = index.matchTable;
  let bestIndex: number | undefined;
  let bestCost = Infinity;
  for (const productIndex of productIndexes) {
    if (matchCounts[productIndex] === matchCount && costs[productIndex] < bestCost) {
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
  const {index, leadMatches, matchCount} = selection;
  const {baseCosts, pznProductCount} = index;
  const {matchCounts, costs} = index.matchTable;
  const bestIndexes = new Int32Array(
    leadMatches.flatMap(match => findBestProduct(selection, match) ?? []),
  );
  const pznBuckets: number[][] = [];
  const foreignBuckets: number[][] = [];
  for (const productIndexes of [bestIndexes, ...leadMatches.map(({list}) => list.productIndexes)]) {
    for (let position = 0; position < productIndexes.length; position++) {
      const productIndex = productIndexes[position];
      if (matchCounts[productIndex] === matchCount) {
        // A later list must not rank the product again.
        matchCounts[productIndex] = 0;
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
