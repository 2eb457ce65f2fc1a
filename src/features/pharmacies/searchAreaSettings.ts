import {localitySchema} from '@apobell/contract/pharmacies';
import {z} from 'zod';

import type {Setting} from '../core/settings/settingsRepository';

export const searchAreaSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  /** Absent for a position of the phone. */
  placeName: z.string().optional(),
  /** The text that found the place, under which its response is cached. */
  searchText: z.string().optional(),
  locality: localitySchema.optional(),
});

export type SearchArea = z.infer<typeof searchAreaSchema>;

/** The rounded position for which pharmacies were last loaded. */
export const LAST_LOCATION_SETTING: Setting<SearchArea | null> = {
  name: 'lastLocation',
  schema: searchAreaSchema.nullable(),
  defaultValue: null,
};

export const LAST_PLACE_SETTING: Setting<SearchArea | null> = {
  ...LAST_LOCATION_SETTING,
  name: 'lastPharmacyPlace',
};
