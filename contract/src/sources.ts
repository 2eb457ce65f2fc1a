import {z} from 'zod';

const dataSourceSchema = z.object({
  /** The import kind that loaded the data set, such as `pharmacies` or `duties`. */
  kind: z.string(),
  name: z.string(),
  licence: z.string().nullable(),
  date: z.iso.date(),
  isDemo: z.boolean(),
});

export const dataSourceListSchema = z.array(dataSourceSchema);

export type DataSource = z.infer<typeof dataSourceSchema>;
