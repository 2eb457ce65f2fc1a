import type {FormCategory} from '@apobell/contract/dosageForms';
import type {ProductSummary} from '@apobell/contract/products';

import type {LocalDate} from '../../shared/datetime/localDate';
import {createRecordId} from '../../shared/identifiers/recordId';
import {getNameWithStrength} from '../medications/productPrefill';
import {formatPackDescription} from '../products/productSummary';

export const PERIOD_UNITS = ['days', 'weeks', 'months'] as const;

/** A copy of the catalogue's entry, so that the list needs no request. */
type ProductFields = {
  productId: string | null;
  name: string | null;
  /** The form and the pack size. */
  description: string | null;
  substanceNames: string | null;
  formCategory: FormCategory | null;
};

/** One physical pack. It belongs to the household, not to a profile. */
export type CabinetPack = ProductFields & {
  id: string;
  /** The PZN, or the GTIN-14 of a pack without one. */
  productCode: string | null;
  /** `productCode` has not been looked up yet. */
  isLookupPending: boolean;
  /** The last day of use while unopened. */
  expiryDate: LocalDate | null;
  batch: string | null;
  openedDate: LocalDate | null;
  useWithinCount: number | null;
  useWithinUnit: (typeof PERIOD_UNITS)[number];
  medicationId: string | null;
};

export const BLANK_PRODUCT_FIELDS: ProductFields = {
  productId: null,
  name: null,
  description: null,
  substanceNames: null,
  formCategory: null,
};

export const createPack = (fields: Partial<CabinetPack> = {}): CabinetPack => ({
  ...BLANK_PRODUCT_FIELDS,
  id: createRecordId(),
  productCode: null,
  isLookupPending: false,
  expiryDate: null,
  batch: null,
  openedDate: null,
  useWithinCount: null,
  useWithinUnit: 'weeks',
  medicationId: null,
  ...fields,
});

export const toProductFields = (product: ProductSummary): ProductFields => ({
  productId: product.id,
  name: getNameWithStrength(product),
  description: formatPackDescription({...product, strength: null}) || null,
  substanceNames: product.baseSubstances.join(', ') || null,
  formCategory: product.formCategory,
});
