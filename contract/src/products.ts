import {z} from 'zod';

import {FORM_CATEGORIES, PRODUCT_DOSE_UNITS} from './dosageForms';
import {createParameterError} from './fields';
import {shortageSchema} from './shortages';

export const PRODUCT_PAGE_SIZE = 20;

export const pznPrefixParameterSchema = z.object({
  prefix: z.string().regex(/^\d{3}$/, createParameterError('prefix', '3 digits')),
});

export const productSummarySchema = z.object({
  /** The 8-digit PZN of a German product. */
  id: z.string(),
  name: z.string(),
  /** Null unless it is known to be what the pack says. */
  strength: z.string().nullable(),
  form: z.string().nullable(),
  /** As printed on the pack, such as `20 St` or `100 ml`. */
  packSize: z.string().nullable(),
  activeIngredients: z.array(z.string()),
  /** `activeIngredients` without salts, esters and hydrates. */
  baseSubstances: z.array(z.string()),
  formCategory: z.enum(FORM_CATEGORIES).catch('other'),
  doseUnit: z.enum(PRODUCT_DOSE_UNITS).catch('unit'),
  /** Equal, and not null, only when substances, strength and form provably agree. */
  compositionKey: z.string().nullable(),
});

export const productSchema = productSummarySchema.extend({
  /** The register's amounts, which can be those of the free base or of the whole pack. */
  registerStrength: z.string().nullable(),
  manufacturer: z.string().nullable(),
  barcodes: z.array(z.string()),
  leafletHtml: z.string().nullable(),
  insertHtml: z.string().nullable(),
  intakeAdvice: z.string().nullable(),
  /** Null when the product has not been assessed. False does not mean that it is permitted. */
  dopingWarning: z.boolean().nullable(),
  dopingSubstances: z.array(z.string()),
  dopingListEdition: z.string(),
  /** What the list says about this way of using the substances. Null when it makes no difference. */
  dopingRouteRule: z.enum(['localUse', 'inhaledDoseLimit', 'inCompetition']).nullable().catch(null),
  /** Describes the substances, never what the product is for. */
  substanceGroups: z
    .array(z.object({substance: z.string(), de: z.string(), en: z.string()}))
    .default([]),
  /** One pack of each other trade name with the same `compositionKey`. */
  equivalentProducts: z.array(productSummarySchema).default([]),
  shortage: shortageSchema.nullable(),
  /** Paths relative to the API address. */
  photoUrls: z.array(z.string()),
  videoUrls: z.array(z.string()),
});

export const productSummaryListSchema = z.array(productSummarySchema);
export const productListSchema = z.array(productSchema);

export type ProductSummary = z.infer<typeof productSummarySchema>;
export type Product = z.infer<typeof productSchema>;
