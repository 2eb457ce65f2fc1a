import {normaliseProductCode} from '@apobell/contract/productCodes';
import type {ProductSummary} from '@apobell/contract/products';
import type {TFunction} from 'i18next';
import {z} from 'zod';

import type {LocalDate} from '../../shared/datetime/localDate';
import {type NumberLimits, parseAmountInput} from '../medications/amountInput';
import type {ScannedPack} from '../products/productRouteParams';
import {parsePackBarcode} from '../scanner/packBarcode';
import {BLANK_PRODUCT_FIELDS, type CabinetPack, createPack, toProductFields} from './cabinetPack';
import {formatExpiryDate, parseExpiryInput} from './expiryInput';
import {type ExpiryFields, getUseByDate} from './packExpiry';

const MAX_LENGTHS = {name: 300, batch: 40};
const PERIOD_LIMITS: NumberLimits = {minimum: 1, maximum: 365, isInteger: true};

export type PackFormValues = Pick<CabinetPack, 'openedDate' | 'useWithinUnit' | 'medicationId'> &
  Record<'name' | 'productCode' | 'expiryDate' | 'batch' | 'useWithinCount', string> & {
    /** The result of a lookup that the user requested, with the text that was looked up. */
    lookup: {codeText: string; product: ProductSummary} | null;
  };

export const createProductPack = ({product, expiryDate, batch}: ScannedPack): CabinetPack =>
  createPack({
    ...toProductFields(product),
    productCode: normaliseProductCode(product.id),
    expiryDate: expiryDate ?? null,
    batch: batch ?? null,
  });

export const toPackFormValues = (pack: CabinetPack): PackFormValues => ({
  name: pack.name ?? '',
  productCode: pack.productCode ?? '',
  expiryDate: pack.expiryDate ? formatExpiryDate(pack.expiryDate) : '',
  batch: pack.batch ?? '',
  openedDate: pack.openedDate,
  useWithinCount: String(pack.useWithinCount ?? ''),
  useWithinUnit: pack.useWithinUnit,
  medicationId: pack.medicationId,
  lookup: null,
});

const parseExpiryFields = (values: PackFormValues): ExpiryFields => ({
  expiryDate: parseExpiryInput(values.expiryDate),
  openedDate: values.openedDate,
  useWithinCount: parseAmountInput(values.useWithinCount, PERIOD_LIMITS),
  useWithinUnit: values.useWithinUnit,
});

export const previewUseByDate = (values: PackFormValues): LocalDate | null =>
  getUseByDate(parseExpiryFields(values));

/** Another code discards what the catalogue said about the former one, including its name. */
const applyIdentity = (
  pack: CabinetPack,
  productCode: string | null,
  name: string | null,
): CabinetPack => {
  if (productCode === pack.productCode && name !== null) {
    return {...pack, name};
  }
  const isFormerProductName = productCode !== null && pack.productId !== null && name === pack.name;
  return {
    ...pack,
    ...BLANK_PRODUCT_FIELDS,
    productCode,
    name: isFormerProductName ? null : name,
    isLookupPending: productCode !== null,
  };
};

export const createPackSchema = (
  pack: CabinetPack,
  today: LocalDate,
  t: TFunction<'cabinet'>,
): z.ZodType<CabinetPack, PackFormValues> =>
  z.custom<PackFormValues>().transform((values, context) => {
    const reportError = (field: keyof PackFormValues, message: string): void =>
      context.addIssue({code: 'custom', path: [field], message});
    const readText = (field: keyof typeof MAX_LENGTHS): string | null => {
      if (values[field].length > MAX_LENGTHS[field]) {
        reportError(field, t('errors.tooLong', {maximum: MAX_LENGTHS[field]}));
      }
      return values[field].trim() || null;
    };

    const barcode = parsePackBarcode(values.productCode);
    const parsed = {
      ...parseExpiryFields(values),
      productCode: barcode?.pzn ?? barcode?.gtin ?? null,
    };
    for (const field of ['productCode', 'expiryDate', 'useWithinCount'] as const) {
      if (parsed[field] === null && values[field].trim() !== '') {
        reportError(field, t(`errors.${field}`));
      }
    }
    const name = readText('name');
    if (name === null && values.productCode.trim() === '') {
      reportError('name', t('errors.name'));
    }
    if (values.openedDate !== null && values.openedDate > today) {
      reportError('openedDate', t('errors.openedDate'));
    }
    const {lookup, medicationId} = values;
    return {
      ...applyIdentity(pack, parsed.productCode, name),
      ...(lookup?.codeText === values.productCode && {...toProductFields(lookup.product), name}),
      ...parsed,
      batch: readText('batch'),
      medicationId,
    };
  });
