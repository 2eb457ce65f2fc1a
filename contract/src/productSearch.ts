import {z} from 'zod';

import {FORM_CATEGORIES} from './dosageForms';
import {createParameterError, createTextParameter} from './fields';
import {productSummarySchema} from './products';

const MAX_PRODUCT_OFFSET = 10_000;

const offsetError = createParameterError(
  'offset',
  `an integer between 0 and ${MAX_PRODUCT_OFFSET}`,
);
const formError = createParameterError('form', `one of ${FORM_CATEGORIES.join(', ')}`);

export const productQuerySchema = z.object({
  q: createTextParameter('q'),
  form: z.enum(FORM_CATEGORIES, formError).optional(),
  /** A label strength, spelled as in a summary. */
  strength: createTextParameter('strength').optional(),
});

export const productSearchParameterSchema = z.compile(
  productQuerySchema.extend({
    offset: z
      .string()
      .refine(text => /^\d+$/.test(text) && Number(text) <= MAX_PRODUCT_OFFSET, offsetError)
      .transform(Number)
      .default(0),
  }),
);

const productSearchResultSchema = productSummarySchema.extend({
  /** The query that was searched, when a word of the typed one was corrected or ignored. */
  correctedQuery: z.string().optional(),
  /** The words of the query that were left out, because no product matched with them. */
  ignoredWords: z.array(z.string()).optional(),
  /** Present when a word matches only an everyday word for one of the product's substances. */
  isGroupMatch: z.boolean().optional(),
});

export const productSearchResultListSchema = z.array(productSearchResultSchema);

export const productFilterOptionsSchema = z.object({
  forms: z.array(
    z.object({value: productSummarySchema.shape.formCategory, productCount: z.number()}),
  ),
  strengths: z.array(z.object({value: z.string(), productCount: z.number()})),
});

export type ProductQuery = z.infer<typeof productQuerySchema>;
export type ProductFilters = Omit<ProductQuery, 'q'>;
export type ProductSearchResult = z.infer<typeof productSearchResultSchema>;
export type ProductFilterOptions = z.infer<typeof productFilterOptionsSchema>;
