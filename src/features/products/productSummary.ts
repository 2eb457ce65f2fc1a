import {parsePzn} from '@apobell/contract/productCodes';
import type {ProductSummary} from '@apobell/contract/products';
import {foldText} from '@apobell/contract/textFolding';

import {getLabelStrength} from './labelStrength';

const MAX_LISTED_SUBSTANCE_COUNT = 3;

export const formatPackDescription = (product: ProductSummary): string =>
  [getLabelStrength(product), product.form, product.packSize].filter(Boolean).join(' · ');

/** The offline search: keeps the products that contain every word and number of `query`. */
export const filterProducts = (products: ProductSummary[], query: string): ProductSummary[] => {
  const words = foldText(query).match(/\d+|[^\s\d.,-]+/g) ?? [];
  return products.filter(({id, name, strength, activeIngredients}) => {
    const text = foldText([id, name, strength, ...activeIngredients].join(' '));
    return words.every(word => text.includes(word));
  });
};

/** Distinguishes packs of one name: the substances that the name omits, and the PZN. */
export const formatProductIdentity = ({id, name, activeIngredients}: ProductSummary): string => {
  const isNamedBySubstances = activeIngredients.every(substance =>
    name.toLowerCase().includes(substance.toLowerCase()),
  );
  const substances =
    activeIngredients.length > MAX_LISTED_SUBSTANCE_COUNT
      ? [...activeIngredients.slice(0, MAX_LISTED_SUBSTANCE_COUNT), '…']
      : activeIngredients;
  return [!isNamedBySubstances && substances.join(', '), parsePzn(id) === id && `PZN ${id}`]
    .filter(Boolean)
    .join(' · ');
};
