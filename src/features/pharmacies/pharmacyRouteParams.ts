import type {Pharmacy} from '@apobell/contract/pharmacies';

export type PharmacyDetailParams = {
  pharmacy: Pharmacy;
  distanceKm?: number;
  /** From the response that contained `pharmacy`. Without it, duty is shown as unknown. */
  dutyRosterValidUntil?: string | null;
  /** The later time for which the list was shown. */
  laterTime?: string;
  /** Set when `pharmacy` came from the cache because the request failed. */
  cachedAt?: string;
};
