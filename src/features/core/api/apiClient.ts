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

/** `ageSeconds` is how long a shared cache has kept the response. */
type ApiResponse<Data> = {data: Data; ageSeconds: number};

export type ApiClient = {
  fetchResponse: <Data>(request: ApiRequest<Data>) => Promise<ApiResponse<Data>>;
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

export const createApiClient = ({baseUrl, adapter}: HttpOptions): ApiClient => {
  const fetchResponse: ApiClient['fetchResponse'] = async ({path, parameters, schema}) => {
    // On iOS, axios's own timeout measures only the silence between packets.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await axios.get(baseUrl + path, {
        params: parameters,
        signal: controller.signal,
        adapter,
      });
      return {data: schema.parse(response.data), ageSeconds: Number(response.headers.age) || 0};
    } finally {
      clearTimeout(timer);
    }
  };
  return {
    fetchResponse,
    fetchJson: async request => (await fetchResponse(request)).data,
    getMediaUrl: path => baseUrl + path,
  };
};
