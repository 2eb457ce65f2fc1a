import {createParameterError, createTextParameter} from '@apobell/contract/fields';
import {normaliseProductCode} from '@apobell/contract/productCodes';
import {
  diseaseSchema,
  localisedTextSchema,
  recommendationSourceSchema,
} from '@apobell/contract/vaccines';
import {z} from 'zod';

import {readInputFile} from '../imports/inputFile';

const MAX_FILE_BYTE_COUNT = 2_000_000;

const catalogueSchema = z.object({
  publisher: z.string().min(1),
  licence: z.string().optional(),
  source: recommendationSourceSchema,
  diseases: z
    .array(diseaseSchema)
    .refine(
      diseases => new Set(diseases.map(({code}) => code)).size === diseases.length,
      'each code must be unique',
    ),
  // Validated one by one, so that an invalid vaccine does not reject the others.
  vaccines: z.array(z.looseObject({})),
});

export type VaccineCatalogue = z.infer<typeof catalogueSchema>;

/** Accepts a code as it is printed on a pack, such as `PZN - 00633923`. */
const parseBarcode = (text: string): string | null =>
  normaliseProductCode(text.replace(/PZN|[\s-]/gi, ''));

const barcodeSchema = z.coerce
  .string()
  .refine(parseBarcode, createParameterError('barcode', 'a PZN or GTIN with a valid check digit'))
  .transform(parseBarcode)
  .pipe(z.string());

const catalogueVaccineSchema = z.object({
  code: createTextParameter('code'),
  name: createTextParameter('name'),
  diseaseCodes: z
    .array(z.string().trim())
    .min(1)
    .transform(codes => [...new Set(codes)]),
  barcodes: z.array(barcodeSchema).default([]),
  description: localisedTextSchema.nullish(),
  isForChildren: z.boolean().default(false),
});

export type CatalogueVaccine = z.infer<typeof catalogueVaccineSchema>;

const describeIssue = ({issues: [{path, message}]}: z.ZodError): string =>
  path.length > 0 ? `${message} (at ${path.join('.')})` : message;

const readJsonFile = async (filePath: string): Promise<unknown> => {
  const bytes = await readInputFile(filePath, MAX_FILE_BYTE_COUNT);
  try {
    return JSON.parse(new TextDecoder('utf-8', {fatal: true}).decode(bytes));
  } catch (error) {
    throw new Error(`${filePath} must be complete JSON in UTF-8: ${error}`);
  }
};

export const readVaccineCatalogue = async (filePath: string): Promise<VaccineCatalogue> => {
  const result = catalogueSchema.safeParse(await readJsonFile(filePath));
  if (!result.success) {
    throw new Error(`${filePath} is not a vaccine catalogue: ${describeIssue(result.error)}`);
  }
  return result.data;
};

export const listValidVaccines = (
  catalogue: VaccineCatalogue,
  reportSkippedRow: (rowNumber: number, reason: string) => void,
): CatalogueVaccine[] => {
  const diseaseCodes = new Set(catalogue.diseases.map(({code}) => code));
  const vaccinesByCode = new Map<string, CatalogueVaccine>();
  catalogue.vaccines.forEach((row, index) => {
    const {data: vaccine, error} = catalogueVaccineSchema.safeParse(row);
    const unknownCode = vaccine?.diseaseCodes.find(code => !diseaseCodes.has(code));
    if (error) {
      reportSkippedRow(index + 1, describeIssue(error));
    } else if (unknownCode !== undefined) {
      reportSkippedRow(
        index + 1,
        `diseaseCodes must be listed in diseases, received ${unknownCode}`,
      );
    } else if (vaccinesByCode.has(vaccine.code)) {
      reportSkippedRow(index + 1, `code must be unique, received ${vaccine.code} again`);
    } else {
      vaccinesByCode.set(vaccine.code, vaccine);
    }
  });
  return [...vaccinesByCode.values()];
};
