import type {ProductFilterOptions, ProductFilters} from '@apobell/contract/productSearch';

import {createMatch, narrowSelection, type ProductSelection} from './productSelection';
import {tokeniseText} from './searchTerms';

const MAX_STRENGTH_OPTION_COUNT = 30;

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

/** Returns the values of the selected products that pass `filters`, the most frequent first. */
const countOptions = <Value>(
  selection: ProductSelection,
  filters: ProductFilters,
  productIndexesByValue: Map<Value, Int32Array>,
): FilterOption<Value>[] => {
  const {matchCounts} = selection.index.matchTable;
  const unfilteredMatchCounts = matchCounts.slice();
  const filteredSelection = {...selection};
  if (!applyFilters(filteredSelection, filters)) {
    return [];
  }
  const options: FilterOption<Value>[] = [];
  for (const [value, productIndexes] of productIndexesByValue) {
    let productCount = 0;
    for (let position = 0; position < productIndexes.length; position++) {
      productCount +=
        matchCounts[productIndexes[position]] === filteredSelection.matchCount ? 1 : 0;
    }
    if (productCount > 0) {
      options.push({value, productCount});
    }
  }
  matchCounts.set(unfilteredMatchCounts);
  return options.sort((first, second) => second.productCount - first.productCount);
};

/** Orders by unit, with single substances first, and then by amount. */
const sortStrengths = (options: FilterOption<string>[]): FilterOption<string>[] =>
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

/** Counts the options of each filter under the other one, so that no option gives an empty list. */
export const listFilterOptions = (
  selection: ProductSelection,
  {form, strength}: ProductFilters,
): ProductFilterOptions => {
  const {productIndexesByForm, productIndexesByStrength} = selection.index;
  const strengths = countOptions(selection, {form}, productIndexesByStrength);
  return {
    forms: countOptions(selection, {strength}, productIndexesByForm),
    strengths: sortStrengths(strengths.slice(0, MAX_STRENGTH_OPTION_COUNT)),
  };
};
