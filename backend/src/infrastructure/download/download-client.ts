import { setTimeout as sleep } from 'node:timers/promises';

import got, { HTTPError, type OptionsOfTextResponseBody } from 'got';

import packageManifest from '../../../package.json' with { type: 'json' };
import { OperatorError } from '../operator-error';
import { createRequestPacer, type HostPace } from './request-pacer';
import { streamToFile, type TransferOptions } from './stream-to-file';

const MAX_RETRY_AFTER_MS = 120_000;
/** Bounds a transfer that is too slow to finish, but never idle. */
const REQUEST_TIMEOUT_MS = 300_000;
/** The first delay after an invalid body. Wikimedia asks for at least 5 s after an error. */
const INVALID_BODY_BACKOFF_MS = 5000;
const MAX_TEXT_BYTE_COUNT = 16 * 1024 * 1024;

export interface ByteRange {
  offset: number;
  length: number;
}

interface RemoteFile {
  /** The URL after redirects. */
  url: string;
  byteCount?: number;
  /** A strong ETag or else the modification date, as `If-Range` takes them. */
  validator?: string;
}

export interface DownloadOptions {
  /** The operator's email address or website, sent in the User-Agent. */
  contact?: string;
  paces?: readonly HostPace[];
  /** The longest wait for a connection, or for the next byte of a response. */
  idleTimeoutMs?: number;
  retryCount?: number;
  /** The delay between attempts doubles from 1 s up to this. `Retry-After` overrides it. */
  maxBackoffMs?: number;
}

/** Each method retries network errors, timeouts and transient statuses, then throws a `DownloadError`. */
export interface DownloadClient {
  fetchByteCount(url: string): Promise<number>;
  fetchMetadata(url: string): Promise<RemoteFile>;
  fetchText(url: string): Promise<string>;
  /** Also retries truncated JSON, and a body that `parseBody` rejects: APIs send errors as 200. */
  fetchJson<Result>(
    url: string,
    parseBody: (body: unknown) => Result,
    mediaType?: string,
  ): Promise<Result>;
  fetchRange(url: string, range: ByteRange): Promise<Buffer>;
  /** Streams to `path`. With a `validator`, it resumes after the bytes that `path` contains. */
  downloadFile(url: string, path: string, options?: TransferOptions): Promise<void>;
}

export class DownloadError extends OperatorError {
  override readonly name = 'DownloadError';
  readonly isNotFound: boolean;
  /** Set when the server responded with an error status. */
  readonly statusCode?: number;

  constructor(url: string, cause: unknown) {
    // A URL may contain credentials, and so may the message of an HTTPError.
    const { origin, pathname } = new URL(url);
    const status = cause instanceof HTTPError ? cause.response.statusCode : undefined;
    const reason = status ? `HTTP status ${status}` : (cause as Error).message;
    super(`${origin}${pathname}: ${reason}`, { cause });
    this.isNotFound = status === 404;
    this.statusCode = status;
  }
}

/** Runs `send`, which may abort its request with an `Error` as the reason. */
async function wrapErrors<Result>(
  url: string,
  send: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  try {
    return await send(controller);
  } catch (error) {
    throw new DownloadError(url, controller.signal.reason ?? error);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error('the response is not complete JSON', { cause });
  }
}

export function createDownloadClient({
  contact,
  paces = [],
  idleTimeoutMs = 30_000,
  retryCount = 4,
  maxBackoffMs = 30_000,
}: DownloadOptions = {}): DownloadClient {
  const comment = ['open data import', contact].filter(Boolean).join('; ');
  const pacer = createRequestPacer(paces);
  const http = got.extend({
    headers: { 'user-agent': `Vadrouille/${packageManifest.version} (${comment})` },
    hooks: {
      beforeRequest: [({ url }) => pacer.waitBeforeRequest(new URL(url!).hostname)],
      afterResponse: [
        (response) => {
          pacer.recordResponse(response.requestUrl.hostname, Date.now() - response.timings.start);
          return response;
        },
      ],
    },
    // Ranges and lengths must refer to the bytes of the file itself.
    decompress: false,
    timeout: { connect: idleTimeoutMs, socket: idleTimeoutMs, request: REQUEST_TIMEOUT_MS },
    retry: { limit: retryCount, backoffLimit: maxBackoffMs, maxRetryAfter: MAX_RETRY_AFTER_MS },
  });

  function fetchMetadata(url: string): Promise<RemoteFile> {
    return wrapErrors(url, async () => {
      const { headers, url: finalUrl } = await http.head(url);
      const byteCount = Number(headers['content-length']);
      return {
        url: finalUrl,
        byteCount: Number.isInteger(byteCount) ? byteCount : undefined,
        validator: headers.etag?.startsWith('"') ? headers.etag : headers['last-modified'],
      };
    });
  }

  function fetchText(url: string, options?: OptionsOfTextResponseBody): Promise<string> {
    return wrapErrors(url, (controller) =>
      http(url, { ...options, signal: controller.signal })
        .on('downloadProgress', ({ transferred }) => {
          if (transferred <= MAX_TEXT_BYTE_COUNT) return;
          controller.abort(new Error(`the response exceeds ${MAX_TEXT_BYTE_COUNT} bytes`));
        })
        .text(),
    );
  }

  return {
    fetchMetadata,
    fetchText: (url) => fetchText(url),

    async fetchByteCount(url) {
      const { byteCount } = await fetchMetadata(url);
      if (byteCount !== undefined) return byteCount;
      throw new DownloadError(url, new Error('the response has no Content-Length'));
    },

    async fetchJson(url, parseBody, mediaType = 'application/json') {
      for (let attemptIndex = 0; ; attemptIndex++) {
        const text = await fetchText(url, { headers: { accept: mediaType }, decompress: true });
        try {
          return parseBody(parseJson(text));
        } catch (error) {
          if (attemptIndex >= retryCount) throw new DownloadError(url, error);
        }
        await sleep(Math.min(maxBackoffMs, INVALID_BODY_BACKOFF_MS * 2 ** attemptIndex));
      }
    },

    downloadFile: (url, path, options = {}) =>
      wrapErrors(url, () => streamToFile(http, url, path, options)),

    fetchRange: (url, { offset, length }) =>
      wrapErrors(url, async (controller) => {
        const range = `${offset}-${offset + length - 1}`;
        const { headers, rawBody } = await http(url, {
          headers: { range: `bytes=${range}` },
          responseType: 'buffer',
          signal: controller.signal,
        }).on('request', (request) =>
          request.once('response', ({ statusCode }) => {
            if (statusCode === 200) controller.abort(new Error('the server ignores byte ranges'));
          }),
        );
        if (!headers['content-range']?.startsWith(`bytes ${range}/`) || rawBody.length !== length) {
          throw new Error(
            `the response (${rawBody.length} bytes, Content-Range ${headers['content-range']}) ` +
              `does not match the range ${range}`,
          );
        }
        return rawBody;
      }),
  };
}
