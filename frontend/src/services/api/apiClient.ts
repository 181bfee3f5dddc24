import { errorResponseSchema } from '@vadrouille/domain/http/error-response';
import { AxiosError, create as createAxios, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { ApiError } from './ApiError';

/** Milliseconds after which a request fails with the code `timeout`. */
const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions {
  /** Query parameters. Undefined and null values are omitted. */
  params?: object;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with an `ApiError`, also when the response body does not match `schema`. */
  get: <Body>(path: string, schema: z.ZodType<Body>, options?: RequestOptions) => Promise<Body>;
  /** Makes a server-relative URL, such as a photo's, absolute. */
  resolveApiUrl: (url: string) => string;
}

function convertAxiosError(error: AxiosError, requestLabel: string): ApiError {
  if (!error.response) {
    const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
    return new ApiError(`${requestLabel} received no response (${code})`, { status: null, code });
  }
  const { status, data } = error.response;
  const details = errorResponseSchema.safeParse(data).data?.error;
  const code = details?.code ?? 'invalid_response';
  return new ApiError(`${requestLabel} failed with status ${status} (${code})`, {
    status,
    code,
    fields: details?.fields,
  });
}

export function createApiClient(apiUrl: string): ApiClient {
  const httpClient = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function get<Body>(
    path: string,
    schema: z.ZodType<Body>,
    options?: RequestOptions,
  ): Promise<Body> {
    const requestLabel = `GET ${path}`;
    const response = await httpClient.get<unknown>(path, options).catch((error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      throw convertAxiosError(error, requestLabel);
    });
    const result = schema.safeParse(response.data);
    if (result.success) return result.data;
    throw new ApiError(
      `${requestLabel} returned an invalid body: ${z.prettifyError(result.error)}`,
      { status: response.status, code: 'invalid_response' },
    );
  }

  function resolveApiUrl(url: string): string {
    return httpClient.getUri({ url });
  }

  return { get, resolveApiUrl };
}
