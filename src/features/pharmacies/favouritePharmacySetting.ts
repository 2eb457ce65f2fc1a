import {type Pharmacy, pharmacySchema} from '@apobell/contract/pharmacies';

import type {Setting} from '../core/settings/settingsRepository';

/** Drops what holds for one response only: rosters change, and `nearest` belongs to a search. */
export const toStoredPharmacy = ({nearest, ...pharmacy}: Pharmacy): Pharmacy => ({
  ...pharmacy,
  duties: [],
});

/** The value has no duties, so a status computed from it reflects the opening hours alone. */
export const FAVOURITE_PHARMACY_SETTING: Setting<Pharmacy | null> = {
  name: 'favouritePharmacy',
  schema: pharmacySchema.transform(toStoredPharmacy).nullable(),
  defaultValue: null,
};
