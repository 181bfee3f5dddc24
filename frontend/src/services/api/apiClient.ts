import { buildPath, type Endpoint, type Parsed } from '@vadrouille/domain/api/endpoint';
import { AxiosError, create as createAxios, isAxiosError, isCancel } from 'axios';
import { z } from 'zod';

import { ApiError } from './ApiError';
import { createRequestContext, REQUEST_TIMEOUT_MS, type SessionOptions } from './requestContext';

/** Allows a photo of 1.5 MB at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** A parameter takes its text form, or the number or boolean that this text stands for. */
type QueryValues<Input, Output> = {
  [Name in keyof Input]:
    | (unknown extends Input[Name] ? never : Input[Name])
    | Extract<Output[Name & keyof Output], number | boolean>
    | (object extends Pick<Input, Name> ? null : never);
};

/** Undefined and null values are omitted from the request. */
export type RequestQuery<Entry> = Entry extends { query: infer Schema }
  ? QueryValues<z.input<Schema>, z.output<Schema>>
  : never;

/** `Name` is required if `Value` has a required property. */
type Argument<Name extends string, Value> = [Value] extends [undefined]
  ? Partial<Record<Name, undefined>>
  : object extends Value
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>;

export type UrlArguments<Entry, QueryAlternative = never> = Argument<
  'params',
  Parsed<Entry, 'params'>
> &
  Argument<
    'query',
    Entry extends { query: unknown } ? RequestQuery<Entry> | QueryAlternative : undefined
  >;

type BodyArgument<Entry> = Entry extends { body: infer Schema }
  ? { body: Entry extends { isMultipart: true } ? FormData : z.input<Schema> }
  : { body?: undefined };

/** A last parameter that can be omitted when `Options` has no required property. */
export type OptionsParameter<Options> = object extends Options ? [Options?] : [Options];

export type Reply<Entry> = Parsed<Entry, 'reply'>;

/** `RequestOptions` with the arguments of any entry. */
export interface UntypedRequest extends RequestOptions {
  params?: object;
  query?: object;
  body?: unknown;
}

interface RequestOptions extends SessionOptions {
  signal?: AbortSignal;
  /** Gives a large JSON body the longer timeout of a multipart one. */
  isUpload?: boolean;
  /** Replaces the default timeout, for an endpoint that is known to be slow. */
  timeoutMs?: number;
}

export interface ApiClient {
  /** Rejects with an `ApiError`, also when the response does not match the entry's `reply`. */
  sendRequest: <Entry extends Endpoint>(
    endpoint: Entry,
    ...options: OptionsParameter<UrlArguments<Entry> & BodyArgument<Entry> & RequestOptions>
  ) => Promise<Reply<Entry>>;
  /** Makes a server-relative URL, such as a photo's, absolute. */
  resolveApiUrl: (url: string) => string;
}

/** The signature of `sendRequest` for the code that handles every entry alike. */
export type UntypedSender = (endpoint: Endpoint, request?: UntypedRequest) => Promise<unknown>;

/** For a caller that needs only the status: an invalid body then causes no failure. */
export function omitReply<Entry extends Endpoint>(endpoint: Entry): Omit<Entry, 'reply'> {
  return { ...endpoint, reply: undefined };
}

export function createApiClient(apiUrl: string): ApiClient {
  const httpClient = createAxios({ baseURL: apiUrl, transitional: { clarifyTimeoutError: true } });

  const sendRequest: UntypedSender = async (endpoint, request = {}) => {
    const { method, isMultipart } = endpoint;
    const { query, body, signal, isUpload, timeoutMs } = request;
    const path = buildPath(endpoint, request.params as never);
    const requestLabel = `${method} ${path}`;
    const context = createRequestContext(requestLabel, request);
    const response = await httpClient
      .request<unknown>({
        method,
        url: path,
        params: query,
        data: body,
        signal,
        // Outside browsers, axios would label the form as URL-encoded, which Android rejects.
        headers: {
          ...context.headers,
          ...(isMultipart && { 'Content-Type': 'multipart/form-data' }),
        },
        timeout: timeoutMs ?? (isUpload || isMultipart ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
      })
      .catch((error: unknown) => {
        if (!isAxiosError(error)) throw error;
        const { response: errorResponse, code } = error;
        if (isCancel(error)) throw error;
        if (!errorResponse) throw context.createConnectionError(code === AxiosError.ETIMEDOUT);
        throw context.handleErrorResponse(
          errorResponse.status,
          errorResponse.data,
          errorResponse.headers['retry-after'],
        );
      });
    const result = endpoint.reply?.safeParse(response.data);
    if (!result?.error) return result?.data;
    throw new ApiError(
      `${requestLabel} returned an invalid body: ${z.prettifyError(result.error)}`,
      { status: response.status, code: 'invalid_response' },
    );
  };

  return {
    sendRequest: sendRequest as ApiClient['sendRequest'],
    resolveApiUrl: (url) => httpClient.getUri({ url }),
  };
}
