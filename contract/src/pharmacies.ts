import {z} from 'zod';

import {createNumberParameter, createTextParameter, instantSchema} from './fields';

/** A response holds the duties that start within this many days of the request. */
export const DUTY_HORIZON_DAYS = 31;

/** The app lets the user choose any time of today and of this many following days. */
export const MAX_DAYS_AHEAD = 6;

const radiusParameter = createNumberParameter('radiusKm', 1, 50).default(20);

export const positionQuerySchema = z.object({
  lat: createNumberParameter('lat', -90, 90),
  lon: createNumberParameter('lon', -180, 180),
  radiusKm: radiusParameter,
});

export const localityQuerySchema = z.object({
  q: createTextParameter('q'),
  radiusKm: radiusParameter,
});

const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

/** A half-open interval of one day in Europe/Berlin. `to` is after `from` and may be `24:00`. */
const timeRangeSchema = z.object({from: clockTimeSchema, to: clockTimeSchema});

/** `weekday` is the ISO weekday: 1 is Monday. */
const openingIntervalSchema = timeRangeSchema.extend({weekday: z.int().min(1).max(7)});

const dutySchema = z.object({
  start: instantSchema,
  end: instantSchema,
  kind: z.enum(['standby', 'onCall']),
});

export const pharmacySchema = z.object({
  id: z.string(),
  name: z.string(),
  street: z.string().nullable(),
  postcode: z.string().nullable(),
  town: z.string(),
  /** True when the source has no postcode. It and `town` may then be a neighbouring locality's. */
  isPostcodeDerived: z.boolean().optional(),
  /** The ISO 3166-2 subdivision without the country prefix, such as `BY`. */
  stateCode: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** True when only the postcode is known, so that `lat` and `lon` are its centre. */
  isPositionApproximate: z.boolean().optional(),
  phone: z.string().nullable(),
  email: z.string().nullish(),
  web: z.string().nullish(),
  /** Null when the hours are unknown. */
  openingHours: z.array(openingIntervalSchema).nullable(),
  holidayHours: z.array(timeRangeSchema),
  /** By date, the ranges that replace the weekday's. Despite the name, they can also be longer. */
  reducedHours: z.record(z.iso.date(), z.array(timeRangeSchema)).nullish(),
  openingHoursNote: z.string().nullish(),
  duties: z.array(dutySchema),
  nearest: z.boolean().optional(),
});

export const localitySchema = z.object({
  name: z.string(),
  postcode: z.string().nullable(),
  district: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** The municipality that a borough, village or pharmacy belongs to. */
  town: z.string().nullish(),
  /** Set when the hit is a pharmacy, whose name is then `name`. */
  pharmacyId: z.string().optional(),
  street: z.string().nullish(),
  /** `corrected`: `q` only resembles the name. `shortened`: some words of `q` were not used. */
  correction: z.enum(['corrected', 'shortened']).optional(),
});

/** Compiled, since the phone validates some 700 pharmacies in the response for a large city. */
export const pharmacySearchResponseSchema = z.compile(
  z.object({
    localities: z.array(localitySchema),
    /** Doubtful hits, which the user must confirm. Version 1.0.0 of the app ignores them. */
    suggestions: z.array(localitySchema).optional(),
    pharmacies: z.array(pharmacySchema),
    alternativePharmacies: z.array(pharmacySchema),
    dutyRosterValidUntil: instantSchema.nullable(),
    /** When the roster of the searched district was last imported. */
    dutyRosterUpdatedAt: instantSchema.nullish(),
  }),
);

export type TimeRange = z.infer<typeof timeRangeSchema>;
export type OpeningInterval = z.infer<typeof openingIntervalSchema>;
export type Duty = z.infer<typeof dutySchema>;
export type Pharmacy = z.infer<typeof pharmacySchema>;
export type Locality = z.infer<typeof localitySchema>;
export type PharmacySearchResponse = z.infer<typeof pharmacySearchResponseSchema>;
