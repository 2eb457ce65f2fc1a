import {z} from 'zod';

import {createParameterError, createTextParameter} from './fields';

export const PRODUCT_PAGE_SIZE = 20;
const MAX_PRODUCT_OFFSET = 10_000;

const offsetError = createParameterError(
  'offset',
  `an integer between 0 and ${MAX_PRODUCT_OFFSET}`,
);

export const productSearchParameterSchema = z.object({
  q: createTextParameter('q'),
  offset: z
    .string()
    .refine(text => /^\d+$/.test(text) && Number(text) <= MAX_PRODUCT_OFFSET, offsetError)
    .transform(Number)
    .default(0),
});

export const pznPrefixParameterSchema = z.object({
  prefix: z.string().regex(/^\d{3}$/, createParameterError('prefix', '3 digits')),
});

const productSummarySchema = z.object({
  /** The 8-digit PZN of a German product. */
  id: z.string(),
  name: z.string(),
  strength: z.string().nullable(),
  form: z.string().nullable(),
  /** As printed on the pack, such as `20 St` or `100 ml`. */
  packSize: z.string().nullable(),
  activeIngredients: z.array(z.string()),
});

const productSearchResultSchema = productSummarySchema.extend({
  /** Present when the product matches only after the spelling of the query was corrected. */
  correctedQuery: z.string().optional(),
});

const shortageSchema = z.object({
  startDate: z.iso.date(),
  expectedEndDate: z.iso.date().nullable(),
  reason: z.string().nullable(),
});

export const productSchema = productSummarySchema.extend({
  manufacturer: z.string().nullable(),
  barcodes: z.array(z.string()),
  leafletHtml: z.string().nullable(),
  insertHtml: z.string().nullable(),
  intakeAdvice: z.string().nullable(),
  /** Null when the product has not been assessed. False does not mean that it is permitted. */
  dopingWarning: z.boolean().nullable(),
  dopingSubstances: z.array(z.string()),
  dopingListEdition: z.string(),
  shortage: shortageSchema.nullable(),
  /** Paths relative to the API address. */
  photoUrls: z.array(z.string()),
  videoUrls: z.array(z.string()),
});

export const productSummaryListSchema = z.array(productSummarySchema);
export const productSearchResultListSchema = z.array(productSearchResultSchema);
export const productListSchema = z.array(productSchema);

export type ProductSummary = z.infer<typeof productSummarySchema>;
export type ProductSearchResult = z.infer<typeof productSearchResultSchema>;
export type Product = z.infer<typeof productSchema>;
