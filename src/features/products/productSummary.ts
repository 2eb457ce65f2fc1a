import {isStrengthInName} from '@apobell/contract/nameAmounts';
import {parsePzn} from '@apobell/contract/productCodes';
import type {ProductSummary} from '@apobell/contract/products';
import {foldText} from '@apobell/contract/textFolding';

const MAX_LISTED_SUBSTANCE_COUNT = 3;

/** Leaves out a strength that the name already states. */
export const formatPackDescription = ({name, strength, form, packSize}: ProductSummary): string =>
  [strength && !isStrengthInName(name, strength) && strength, form, packSize]
    .filter(Boolean)
    .join(' · ');

/** Splits `query` into folded words and numbers. */
export const listSearchTerms = (query: string): string[] =>
  foldText(query).match(/\d+|[^\s\d.,-]+/g) ?? [];

/** The offline search: keeps the products that contain every word and number of `query`. */
export const filterProducts = (products: ProductSummary[], query: string): ProductSummary[] => {
  const words = listSearchTerms(query);
  return products.filter(({id, name, strength, activeIngredients}) => {
    const text = foldText([id, name, strength, ...activeIngredients].join(' '));
    return words.every(word => text.includes(word));
  });
};

/** Distinguishes packs of one name: the substances that the name omits, and the PZN. */
export const formatProductIdentity = ({id, name, baseSubstances}: ProductSummary): string => {
  const isNamedBySubstances = baseSubstances.every(substance =>
    name.toLowerCase().includes(substance.toLowerCase()),
  );
  const substances =
    baseSubstances.length > MAX_LISTED_SUBSTANCE_COUNT
      ? [...baseSubstances.slice(0, MAX_LISTED_SUBSTANCE_COUNT), '…']
      : baseSubstances;
  return [!isNamedBySubstances && substances.join(', '), parsePzn(id) === id && `PZN ${id}`]
    .filter(Boolean)
    .join(' · ');
};
