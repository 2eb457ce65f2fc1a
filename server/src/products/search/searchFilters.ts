import type {ProductFilters} from '@apobell/contract/productSearch';

import {createMatch, narrowSelection, type ProductSelection} from './productSelection';
import {tokeniseText} from './searchTerms';

type FilterOption<Value> = {value: Value; productCount: number};

/** Narrows `selection`. Returns false when no product passes the filters. */
export const applyFilters = (
  selection: ProductSelection,
  {form, strength}: ProductFilters,
): boolean => {
  const {productIndexesByForm, productIndexesByStrength} = selection.index;
  return (
    (!form || narrowSelection(selection, [createMatch(productIndexesByForm.get(form))])) &&
    (!strength || narrowSelection(selection, [createMatch(productIndexesByStrength.get(strength))]))
  );
};

/** Returns the values that the selected products have, the most frequent first. */
export const countOptions = <Value>(
  {index, wordCount}: ProductSelection,
  productIndexesByValue: Map<Value, number[]>,
): FilterOption<Value>[] => {
  const {wordCounts} = index.matchTable;
  const options: FilterOption<Value>[] = [];
  for (const [value, productIndexes] of productIndexesByValue) {
    let productCount = 0;
    for (const productIndex of productIndexes) {
      productCount += wordCounts[productIndex] === wordCount ? 1 : 0;
    }
    if (productCount > 0) {
      options.push({value, productCount});
    }
  }
  return options.sort((first, second) => second.productCount - first.productCount);
};

/** Orders by unit, with single substances first, and then by amount. */
export const sortStrengths = (options: FilterOption<string>[]): FilterOption<string>[] =>
  options
    .map(option => ({
      option,
      unit: option.value.replace(/[\d.,]/g, ''),
      amounts: tokeniseText(option.value).numbers.map(({term}) => Number(term)),
    }))
    .sort(
      (first, second) =>
        first.amounts.length - second.amounts.length ||
        first.unit.localeCompare(second.unit) ||
        (first.amounts.map((amount, index) => amount - second.amounts[index]).find(Boolean) ?? 0),
    )
    .map(({option}) => option);
