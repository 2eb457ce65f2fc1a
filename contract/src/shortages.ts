import {z} from 'zod';

export const shortageSchema = z.object({
  startDate: z.iso.date(),
  expectedEndDate: z.iso.date().nullable(),
  reason: z.string().nullable(),
});

export const shortageListSchema = z.array(shortageSchema.extend({productId: z.string()}));

export type ProductShortage = z.infer<typeof shortageListSchema.element>;
