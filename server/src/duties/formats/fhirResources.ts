import {z} from 'zod';

const referenceSchema = z.object({reference: z.string().optional()});

const telecomSchema = z
  .array(z.object({system: z.string().optional(), value: z.string().optional()}))
  .default([]);

const addressSchema = z.object({
  line: z.array(z.string()).optional(),
  postalCode: z.string().optional(),
  city: z.string().optional(),
});

const extensionSchema = z.object({
  url: z.string(),
  extension: z
    .array(
      z.object({
        valuePeriod: z
          .object({start: z.string().optional(), end: z.string().optional()})
          .optional(),
        valueCoding: z.object({code: z.string().optional()}).optional(),
      }),
    )
    .default([]),
});

const commonFields = {
  id: z.string().optional(),
  name: z.string().optional(),
  telecom: telecomSchema,
};

const serviceSchema = z.object({
  resourceType: z.literal('HealthcareService'),
  ...commonFields,
  providedBy: referenceSchema.optional(),
  location: z.array(referenceSchema).optional(),
  availableTime: z.array(z.object({extension: z.array(extensionSchema).default([])})).default([]),
});

const locationSchema = z.object({
  resourceType: z.literal('Location'),
  ...commonFields,
  address: addressSchema.optional(),
  position: z.object({latitude: z.number(), longitude: z.number()}).optional(),
});

const organizationSchema = z.object({
  resourceType: z.literal('Organization'),
  ...commonFields,
  address: z.array(addressSchema).optional(),
  contact: z.array(z.object({telecom: telecomSchema})).default([]),
});

export const resourceSchema = z.discriminatedUnion('resourceType', [
  serviceSchema,
  locationSchema,
  organizationSchema,
]);

/** Accepts the bundle entries whose resource type describes a pharmacy. */
export const relevantEntrySchema = z.object({
  fullUrl: z.string().optional(),
  resource: z.looseObject({
    resourceType: z.enum(['HealthcareService', 'Location', 'Organization']),
  }),
});

export type FhirResource = z.infer<typeof resourceSchema>;
export type FhirService = z.infer<typeof serviceSchema>;
