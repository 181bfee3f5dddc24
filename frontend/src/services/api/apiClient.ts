import { AxiosError, create as createAxios, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { ApiError } from './ApiError';
import { createRequestContext, REQUEST_TIMEOUT_MS, type SessionOptions } from './requestContext';

/** Allows a photo of 1.5 MB at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** The schema of a response whose body is empty or unused. */
export const ignoredBodySchema = z.unknown();

export interface RequestOptions extends SessionOptions {
  /** Query parameters. Undefined and null values are omitted. */
  params?: object;
  signal?: AbortSignal;
  /** Gives a large JSON body the longer timeout of a `FormData` one. */
  isUpload?: boolean;
  /** Replaces the default timeout, for an endpoint that is known to be slow. */
  timeoutMs?: number;
}

type RequestWithoutBody = <Result>(
  path: string,
  responseSchema: z.ZodType<Result>,
  options?: RequestOptions,
) => Promise<Result>;

/** A `FormData` body is sent as multipart, and any other as JSON. */
type RequestWithBody = <Result>(
  path: string,
  responseSchema: z.ZodType<Result>,
  body?: object,
  options?: RequestOptions,
) => Promise<Result>;

/** Requests reject with an `ApiError`, also when the response does not match `responseSchema`. */
export interface ApiClient {
  get: RequestWithoutBody;
  head: RequestWithoutBody;
  post: RequestWithBody;
  patch: RequestWithBody;
  delete: RequestWithoutBody;
  /** Makes a server-relative URL, such as a photo's, absolute. */
  resolveApiUrl: (url: string) => string;
}

export function createApiClient(apiUrl: string): ApiClient {
  const httpClient = createAxios({ baseURL: apiUrl, transitional: { clarifyTimeoutError: true } });

  async function sendRequest<Result>(
    method: string,
    path: string,
    responseSchema: z.ZodType<Result>,
    body?: object,
    { userId, token, isUpload = false, timeoutMs, ...options }: RequestOptions = {},
  ): Promise<Result> {
    const requestLabel = `${method} ${path}`;
    const context = createRequestContext(requestLabel, { userId, token });
    const isMultipart = body instanceof FormData;
    const response = await httpClient
      .request<unknown>({
        ...options,
        method,
        url: path,
        data: body,
        // Outside browsers, axios would label the form as URL-encoded, which Android refuses.
        headers: {
          ...context.headers,
          ...(isMultipart && { 'Content-Type': 'multipart/form-data' }),
        },
        timeout: timeoutMs ?? (isUpload || isMultipart ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
      })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        const { response: refusal, code } = error;
        if (isCancel(error)) throw error;
        if (!refusal) throw context.createConnectionError(code === AxiosError.ETIMEDOUT);
        throw context.handleRefusal(refusal.status, refusal.data, refusal.headers['retry-after']);
      });
    const result = responseSchema.safeParse(response.data);
    if (result.success) return result.data;
    throw new ApiError(
      `${requestLabel} returned an invalid body: ${z.prettifyError(result.error)}`,
      { status: response.status, code: 'invalid_response' },
    );
  }

  return {
    get: (path, schema, options) => sendRequest('GET', path, schema, undefined, options),
    head: (path, schema, options) => sendRequest('HEAD', path, schema, undefined, options),
    post: (...parameters) => sendRequest('POST', ...parameters),
    patch: (...parameters) => sendRequest('PATCH', ...parameters),
    delete: (path, schema, options) => sendRequest('DELETE', path, schema, undefined, options),
    resolveApiUrl: (url) => httpClient.getUri({ url }),
  };
}
