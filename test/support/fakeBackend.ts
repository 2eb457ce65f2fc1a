import {AxiosError, CanceledError} from 'axios';

export const API_URL = 'https://api.apobell.test';

const NOT_FOUND = {
  status: 404,
  data: JSON.stringify({error: {code: 'not_found', message: 'No match'}}),
};

const FAULTY_RESPONSES = {
  serverError: {
    status: 500,
    data: JSON.stringify({error: {code: 'internal_error', message: 'Failed'}}),
  },
  captivePortal: {status: 200, data: '<html><body>Sign in to use this network</body></html>'},
  malformedJson: {status: 200, data: '{"pharmacies": [{"id": '},
};

/**
 * An axios adapter that serves `routes`: a response body by path, or a function from the query
 * parameters to a body. Set `fault` to `slow` or a key of `FAULTY_RESPONSES` to fail on demand.
 */
export const createFakeBackend = (routes = {}) => {
  const getResponse = async (path, config) => {
    if (backend.fault === 'slow') {
      await new Promise(resolve => config.signal.addEventListener('abort', resolve));
      throw new CanceledError();
    }
    if (backend.fault) {
      return FAULTY_RESPONSES[backend.fault];
    }
    const route = backend.routes[path];
    const body = typeof route === 'function' ? await route(config.params ?? {}) : route;
    return body === undefined ? NOT_FOUND : {status: 200, data: JSON.stringify(body)};
  };

  const backend = {
    routes: {'/sources': [], ...routes},
    requests: [],
    fault: null,
    adapter: async config => {
      const path = config.url.slice(API_URL.length);
      backend.requests.push({
        path,
        parameters: config.params ?? {},
        headers: {...config.headers},
        body: config.data,
      });
      const response = {...(await getResponse(path, config)), headers: {}, config};
      if (response.status !== 200) {
        throw new AxiosError(
          `Status ${response.status}`,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          response,
        );
      }
      return response;
    },
  };
  return backend;
};
