import {FORM_CATEGORIES} from '@apobell/contract/dosageForms';
import type {ProductFilterOptions, ProductFilters} from '@apobell/contract/productSearch';

import type {SearchIndex} from './searchIndex';
import {tokeniseText} from './searchTerms';

const MAX_STRENGTH_OPTION_COUNT = 30;

type FilterOption<Value> = {value: Value; productCount: number};

const filterByColumn = (
  productIndexes: number[],
  column: ArrayLike<number>,
  valueIndex: number,
): number[] => productIndexes.filter(productIndex => column[productIndex] === valueIndex);

export const applyFilters = (
  {formIndexes, strengthIndexes, strengths}: SearchIndex,
  productIndexes: number[],
  {form, strength}: ProductFilters,
): number[] => {
  const withStrength = strength
    ? filterByColumn(productIndexes, strengthIndexes, strengths.indexOf(strength))
    : productIndexes;
  return form
    ? filterByColumn(withStrength, formIndexes, FORM_CATEGORIES.indexOf(form))
    : withStrength;
};

/** Returns the values that occur, the most frequent first. */
const countValues = <Value>(
  productIndexes: number[],
  column: ArrayLike<number>,
  values: readonly Value[],
): FilterOption<Value>[] => {
  const productCounts = new Uint32Array(values.length);
  for (const productIndex of productIndexes) {
    productCounts[column[productIndex]] += 1;
  }
  return values
    .map((value, valueIndex) => ({value, productCount: productCounts[valueIndex]}))
    .filter(({productCount}) => productCount > 0)
    .sort((first, second) => second.productCount - first.productCount);
};

/** Orders by unit, with single substances first, and then by amount. */
const sortStrengths = (options: FilterOption<string>[]): FilterOption<string>[] =>
  options
    .map(option => ({
      option,
      unit: option.value.replace(/[\d.,]/g, ''),
      amounts: tokeniseText(option.value).numbers.map(Number),
    }))
    .sort(
      (first, second) =>
        first.amounts.length - second.amounts.length ||
        first.unit.localeCompare(second.unit) ||
        (first.amounts.map((amount, index) => amount - second.amounts[index]).find(Boolean) ?? 0),
    )
    .map(({option}) => option);

/** Counts the options of each filter under the other one, so that no option gives an empty list. */
export const countFilterOptions = (
  index: SearchIndex,
  productIndexes: number[],
  {form, strength}: ProductFilters,
): ProductFilterOptions => {
  const strengths = countValues(
    applyFilters(index, productIndexes, {form}),
    index.strengthIndexes,
    index.strengths,
  );
  return {
    forms: countValues(
      applyFilters(index, productIndexes, {strength}),
      index.formIndexes,
      FORM_CATEGORIES,
    ),
    strengths: sortStrengths(
      strengths.filter(({value}) => value !== '').slice(0, MAX_STRENGTH_OPTION_COUNT),
    ),
  };
};
