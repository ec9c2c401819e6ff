import { endpoints, ERROR_STATUS } from '@second-take/contract';
import axios, { AxiosError } from 'axios';

/** Return this from a handler to send an error response. */
export const buildErrorReply = (code, message = 'Refused.', details = {}) => ({
  error: { code, message, ...details },
});

function parseRequest({ method, url, data }) {
  const [path, search] = url.split('?');
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
    if (!match || endpoint.method !== method.toUpperCase()) continue;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    return {
      name,
      params: { ...match.groups },
      query: Object.fromEntries(new URLSearchParams(search)),
      body,
    };
  }
  throw new Error(`The contract has no ${method} ${path}.`);
}

/**
 * Replaces the axios adapter. `handlers` maps an endpoint name to a response body, or to a function of
 * `{ params, query, body }` that returns one. Endpoints without a handler return 503.
 */
export function createFakeServer(handlers) {
  const requests = [];
  const server = {
    handlers: { health: { status: 'ok' }, ...handlers },
    reachable: true,
    getRequests: (name) => requests.filter((request) => request.name === name),
  };

  axios.defaults.adapter = async (config) => {
    if (!server.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request = parseRequest(config);
    requests.push(request);
    const handler =
      request.name in server.handlers ? server.handlers[request.name] : buildErrorReply('unavailable');
    const reply = await (typeof handler === 'function' ? handler(request) : handler);
    const status = ERROR_STATUS[reply?.error?.code] ?? 200;
    const response = { config, status, headers: {}, data: reply ? JSON.stringify(reply) : '' };
    if (status !== 200) throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, {}, response);
    return response;
  };

  return server;
}
