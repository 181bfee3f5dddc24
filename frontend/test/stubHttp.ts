import axios, { AxiosError } from 'axios';

class ErrorReply {
  constructor(status, body, headers) {
    this.status = status;
    this.body = body;
    this.headers = headers;
  }
}

/** A route, or a route handler's return value, that responds with the API's error format. */
export function replyWithError(status, code, fields, headers = {}) {
  return new ErrorReply(status, { error: { code, message: code, fields } }, headers);
}

/** A route handler for a request that receives no response. */
export function failWithNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * Handles the requests of every axios instance created afterwards. `routes` maps `/path` or
 * `METHOD /path` to a JSON body or to a function of `{ method, path, params, body, headers }`, and is
 * read on each request. Other paths get 404. Returns the array that records the requests.
 */
export function stubHttp(routes) {
  const requests = [];
  axios.defaults.adapter = async (config) => {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const route =
      routes[`${request.method} ${request.path}`] ??
      routes[request.path] ??
      replyWithError(404, 'not_found');
    const reply = await (typeof route === 'function' ? route(request) : route);
    if (!(reply instanceof ErrorReply)) {
      return { status: 200, data: JSON.stringify(reply), headers: {}, config };
    }
    const response = { status: reply.status, data: reply.body, headers: reply.headers, config };
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return requests;
}
