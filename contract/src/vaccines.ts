import {z} from 'zod';

import {createParameterError} from './fields';

/** In display order. The app has a name for each, so it needs no network. */
export const DISEASE_CODES = [
  'tetanus',
  'diphtheria',
  'pertussis',
  'polio',
  'hib',
  'hepatitisA',
  'hepatitisB',
  'measles',
  'mumps',
  'rubella',
  'varicella',
  'rotavirus',
  'pneumococcal',
  'meningococcalB',
  'meningococcalAcwy',
  'meningococcalC',
  'hpv',
  'influenza',
  'covid19',
  'rsv',
  'herpesZoster',
  'tickBorneEncephalitis',
  'rabies',
  'typhoid',
  'yellowFever',
  'japaneseEncephalitis',
  'cholera',
  'dengue',
  'chikungunya',
  'mpox',
  'smallpox',
  'tuberculosis',
] as const;

export const localisedTextSchema = z.object({de: z.string().min(1), en: z.string().min(1)});

const vaccineSchema = z.object({
  code: z.string(),
  name: z.string(),
  /** PZNs, or GTIN-14s for packs that have none. */
  barcodes: z.array(z.string()),
  /** Not limited to `DISEASE_CODES`: a newer server may know more diseases than the app. */
  diseaseCodes: z.array(z.string()),
  /** The description, the texts of its diseases and the source, in the requested language. */
  infoHtml: z.string(),
  description: localisedTextSchema.optional(),
  /** The booster intervals for adults do not follow such a vaccine. */
  isForChildren: z.boolean().optional(),
});

const durationSchema = z.iso.duration();

const calendarRowSchema = z.object({
  /** Completed units of age, both ends included: 5 to 6 years ends before the seventh birthday. */
  age: z
    .object({
      unit: z.enum(['weeks', 'months', 'years']),
      from: z.int().min(0),
      to: z.int().min(0).optional(),
    })
    .refine(({from, to = from}) => to >= from, 'age.to must not be less than age.from'),
  kind: z.enum(['primary', 'booster', 'standard', 'catchUp', 'antibody']),
  doseNumber: z.int().min(1).optional(),
  /** Set only where the calendar repeats the vaccination at a fixed interval. */
  intervalYears: z.int().min(1).max(50).optional(),
  earliestBirthDate: z.iso.date().optional(),
  note: localisedTextSchema.optional(),
  /** The minimum time since the previous dose. */
  minInterval: durationSchema.optional(),
  /** Makes the row a whole course: the minimum interval before each dose after the first. */
  doseIntervals: z.array(durationSchema).optional(),
  /** The course needs one more dose if its last dose came sooner than this after the previous one. */
  repeatBelowInterval: durationSchema.optional(),
  /** The age from which the dose is no longer given. The default is the end of the catch-up rows. */
  ageLimit: durationSchema.optional(),
  /** Doses at a lower age do not count. For a booster, the default is `age.from`. */
  countsFromAge: durationSchema.optional(),
  /** By vaccine code: a dose that does not count, and the minimum interval after it. */
  supersededVaccines: z.record(z.string(), durationSchema).optional(),
  exceptAfterVaccineCodes: z.array(z.string()).optional(),
  isWaivedByPrimaryCourse: z.boolean().optional(),
  /** The dose is given together with the next dose for this disease. */
  dueWithDiseaseCode: z.string().optional(),
  /** Spans the turn of the year. Both months are included. */
  season: z
    .object({startMonth: z.int().min(7).max(12), endMonth: z.int().min(1).max(6)})
    .optional(),
});

export const diseaseSchema = z.object({
  code: z.string(),
  information: localisedTextSchema,
  recommendation: localisedTextSchema,
  /** Empty for a vaccination outside the standard calendar. */
  calendar: z
    .array(calendarRowSchema)
    .refine(
      rows =>
        rows.some(({kind}) => kind === 'primary') || !rows.some(row => row.isWaivedByPrimaryCourse),
      'isWaivedByPrimaryCourse requires a row of kind primary',
    ),
});

export const recommendationSourceSchema = z.object({
  name: localisedTextSchema,
  date: z.iso.date(),
  url: z.string(),
});

const recommendationSchema = diseaseSchema.extend({source: recommendationSourceSchema});

export const vaccineListSchema = z.array(vaccineSchema);
export const recommendationListSchema = z.array(recommendationSchema);

export const vaccineQuerySchema = z.object({
  language: z.enum(['de', 'en'], createParameterError('language', 'de or en')).default('de'),
});

export type DiseaseCode = (typeof DISEASE_CODES)[number];
export type LocalisedText = z.infer<typeof localisedTextSchema>;
export type Vaccine = z.infer<typeof vaccineSchema>;
export type CalendarRow = z.infer<typeof calendarRowSchema>;
export type Recommendation = z.infer<typeof recommendationSchema>;
