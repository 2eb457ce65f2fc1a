import {
  type Recommendation,
  recommendationListSchema,
  type Vaccine,
  vaccineListSchema,
} from '@apobell/contract/vaccines';

import type {CachedRequest} from '../core/api/cachedRequest';

export const VACCINES_REQUEST: CachedRequest<Vaccine[]> = {
  path: '/vaccines',
  schema: vaccineListSchema,
  cachePolicy: {collection: 'vaccines', maxEntryCount: 1},
};

/** Always the whole list, so the server never learns which vaccination someone recorded. */
export const RECOMMENDATIONS_REQUEST: CachedRequest<Recommendation[]> = {
  path: '/vaccines/recommendations',
  schema: recommendationListSchema,
  cachePolicy: {collection: 'vaccineRecommendations', maxEntryCount: 1},
};

/** `code` is a PZN or a GTIN. An unknown code yields an empty list. */
export const createVaccineBarcodeRequest = (code: string): CachedRequest<Vaccine[]> => ({
  path: `/vaccines/by-barcode/${encodeURIComponent(code)}`,
  schema: vaccineListSchema,
  cachePolicy: {collection: 'vaccineBarcodes', maxEntryCount: 20},
});
