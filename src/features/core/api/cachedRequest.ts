import type {z} from 'zod';

import type {SqlReader} from '../../../shared/database/database';
import type {Services} from '../services/services';
import type {ApiRequest} from './apiClient';

export type CachePolicy = {
  /** Groups the responses that are evicted together, such as `products`. */
  collection: string;
  maxEntryCount: number;
  /** Returns the cache keys that are never evicted. */
  listRetainedKeys?: (personalDatabase: SqlReader) => Promise<string[]>;
};

export type CachedRequest<Data> = ApiRequest<Data> & {cachePolicy: CachePolicy};

export type Fetched<Data> = {data: Data; fetchedAt: string};

export const getCacheKey = ({path, parameters}: ApiRequest<unknown>): string =>
  parameters ? `${path} ${JSON.stringify(parameters)}` : path;

/** An unreadable entry, or one that no longer matches `schema`, is a cache miss. */
export const readCachedResponse = async <Data>(
  {responseCache}: Services,
  cacheKey: string,
  schema: z.ZodType<Data>,
): Promise<Fetched<Data> | null> => {
  try {
    const response = await responseCache.readResponse(cacheKey);
    return (
      response && {data: schema.parse(JSON.parse(response.body)), fetchedAt: response.fetchedAt}
    );
  } catch {
    return null;
  }
};

/** Stores `data` as the response to `request`. A failed write only loses the offline copy. */
export const cacheResponse = async <Data>(
  {clock, database, responseCache}: Services,
  request: CachedRequest<Data>,
  data: Data,
  ageSeconds = 0,
): Promise<Fetched<Data>> => {
  const {collection, maxEntryCount, listRetainedKeys} = request.cachePolicy;
  const fetchedAt = new Date(clock.getCurrentTime().getTime() - ageSeconds * 1000).toISOString();
  try {
    const retainedKeys = (await listRetainedKeys?.(database)) ?? [];
    await responseCache.writeResponse(
      getCacheKey(request),
      {body: JSON.stringify(data), fetchedAt},
      {collection, maxEntryCount, retainedKeys},
    );
  } catch (error) {
    console.warn(`Cache write failed for collection ${collection}`, error);
  }
  return {data, fetchedAt};
};

/** Rejects on any failure, and then leaves the cached response as it is. */
export const fetchAndCache = async <Data>(
  services: Services,
  request: CachedRequest<Data>,
): Promise<Fetched<Data>> => {
  const {data, ageSeconds} = await services.apiClient.fetchResponse(request);
  return cacheResponse(services, request, data, ageSeconds);
};
