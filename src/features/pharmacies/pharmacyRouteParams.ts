import type {Pharmacy} from '@apobell/contract/pharmacies';

export type PharmacyDetailParams = {pharmacy: Pharmacy};
