import {FORM_CATEGORIES} from '@apobell/contract/dosageForms';
import type {ProductFilterOptions, ProductFilters} from '@apobell/contract/productSearch';

import {type ColumnFilters, passesFilter, type ProductSelection} from './productSelection';
import type {SearchIndex} from './searchIndex';
import {tokeniseText} from './searchTerms';

const MAX_STRENGTH_OPTION_COUNT = 30;

type FilterOption<Value> = {value: Value; productCount: number};

export const resolveFilters = (
  {strengths}: SearchIndex,
  {form, strength}: ProductFilters,
): ColumnFilters => ({
  formIndex: form && FORM_CATEGORIES.indexOf(form),
  strengthIndex: strength === undefined ? undefined : strengths.indexOf(strength),
});

/** Returns the values that occur, the most frequent first. */
const listOptions = <Value extends string>(
  values: readonly Value[],
  productCounts: Uint32Array,
): FilterOption<Value>[] =>
  values
    .map((value, valueIndex) => ({value, productCount: productCounts[valueIndex]}))
    .filter(({value, productCount}) => value !== '' && productCount > 0)
    .sort((first, second) => second.productCount - first.productCount);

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
  {index, wordCount}: ProductSelection,
  {formIndex, strengthIndex}: ColumnFilters,
): ProductFilterOptions => {
  const {
    formIndexes,
    strengthIndexes,
    strengths,
    matchTable: {wordCounts},
  } = index;
  const formCounts = new Uint32Array(FORM_CATEGORIES.length);
  const strengthCounts = new Uint32Array(strengths.length);
  for (let productIndex = 0; productIndex < wordCounts.length; productIndex++) {
    if (wordCounts[productIndex] === wordCount) {
      const form = formIndexes[productIndex];
      const strength = strengthIndexes[productIndex];
      formCounts[form] += passesFilter(strength, strengthIndex) ? 1 : 0;
      strengthCounts[strength] += passesFilter(form, formIndex) ? 1 : 0;
    }
  }
  return {
    forms: listOptions(FORM_CATEGORIES, formCounts),
    strengths: sortStrengths(
      listOptions(strengths, strengthCounts).slice(0, MAX_STRENGTH_OPTION_COUNT),
    ),
  };
};
