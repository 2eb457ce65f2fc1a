import axios, {isAxiosError} from 'axios';
import type {z} from 'zod';

import type {HttpOptions} from '../../../shared/dependencies/dependencies';

const REQUEST_TIMEOUT_MS = 10_000;

/** `unavailable` covers a timeout, an error status and a body that breaks the contract. */
export type ApiFailure = 'offline' | 'unavailable' | 'notFound';

export type ApiRequest<Data> = {
  /** Encode any variable segment with `encodeURIComponent`. */
  path: string;
  parameters?: Record<string, string | number>;
  schema: z.ZodType<Data>;
};

export type ApiClient = {
  fetchJson: <Data>(request: ApiRequest<Data>) => Promise<Data>;
  getMediaUrl: (path: string) => string;
};

export const getApiFailure = (error: unknown): ApiFailure => {
  if (!isAxiosError(error)) {
    return 'unavailable';
  }
  if (error.code === 'ERR_NETWORK') {
    return 'offline';
  }
  return error.response?.data?.error?.code === 'not_found' ? 'notFound' : 'unavailable';
};

export const createApiClient = ({baseUrl, adapter}: HttpOptions): ApiClient => ({
  fetchJson: async ({path, parameters, schema}) => {
    // On iOS, axios's own timeout measures only the silence between packets.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await axios.get(baseUrl + path, {
        params: parameters,
        signal: controller.signal,
        adapter,
      });
      return schema.parse(response.data);
    } finally {
      clearTimeout(timer);
    }
  },
  getMediaUrl: path => baseUrl + path,
});
