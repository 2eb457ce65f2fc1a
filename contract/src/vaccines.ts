import {z} from 'zod';

const vaccineSchema = z.object({
  code: z.string(),
  name: z.string(),
  barcodes: z.array(z.string()),
  diseaseCodes: z.array(z.string()),
  infoHtml: z.string(),
});

export const vaccineListSchema = z.array(vaccineSchema);

export type Vaccine = z.infer<typeof vaccineSchema>;
