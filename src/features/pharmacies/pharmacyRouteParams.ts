import type {Pharmacy} from '@apobell/contract/pharmacies';

/** A pharmacy with what is known about the response that contained it. */
export type PharmacySnapshot = {
  pharmacy: Pharmacy;
  /** Without it, duty is shown as unknown. */
  dutyRosterValidUntil?: string | null;
  /** Set when `pharmacy` came from the cache because the request failed. */
  cachedAt?: string;
};

export type PharmacyDetailParams = PharmacySnapshot & {
  distanceKm?: number;
  /** The later time for which the list was shown. */
  laterTime?: string;
};
