import {z} from 'zod';

import {instantSchema} from './fields';

const newsSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  publishedAt: instantSchema,
  /** A path relative to the API address. */
  imageUrl: z.string().nullable(),
  sourceName: z.string(),
});

export const newsItemSchema = newsSummarySchema.extend({
  bodyHtml: z.string(),
  /** The article on the publisher's site. */
  link: z.string().nullable(),
});

export const newsListSchema = z.array(newsSummarySchema);

export type NewsSummary = z.infer<typeof newsSummarySchema>;
export type NewsItem = z.infer<typeof newsItemSchema>;
