import got, { HTTPError } from 'got';

import packageManifest from '../../../package.json' with { type: 'json' };
import { OperatorError } from '../operator-error';

const USER_AGENT = `Vadrouille/${packageManifest.version} (open data import)`;
const MAX_RETRY_AFTER_MS = 120_000;
/** Bounds a transfer that is too slow to finish, but never idle. */
const REQUEST_TIMEOUT_MS = 300_000;
const MAX_TEXT_BYTE_COUNT = 16 * 1024 * 1024;

export interface ByteRange {
  offset: number;
  length: number;
}

export interface DownloadOptions {
  /** The longest wait for a connection, or for the next byte of a response. */
  idleTimeoutMs?: number;
  retryCount?: number;
  /** The delay between attempts doubles from 1 s up to this. `Retry-After` overrides it. */
  maxBackoffMs?: number;
}

/** Each method retries network errors, timeouts and transient statuses, then throws a `DownloadError`. */
export interface DownloadClient {
  fetchByteCount(url: string): Promise<number>;
  fetchText(url: string): Promise<string>;
  fetchRange(url: string, range: ByteRange): Promise<Buffer>;
}

export class DownloadError extends OperatorError {
  override readonly name = 'DownloadError';
  readonly isNotFound: boolean;

  constructor(url: string, cause: unknown) {
    // A URL may hold credentials, and so may the message of an HTTPError.
    const { origin, pathname } = new URL(url);
    const status = cause instanceof HTTPError ? cause.response.statusCode : undefined;
    const reason = status ? `HTTP status ${status}` : (cause as Error).message;
    super(`${origin}${pathname}: ${reason}`, { cause });
    this.isNotFound = status === 404;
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

export function createDownloadClient({
  idleTimeoutMs = 30_000,
  retryCount = 4,
  maxBackoffMs = 30_000,
}: DownloadOptions = {}): DownloadClient {
  const http = got.extend({
    headers: { 'user-agent': USER_AGENT },
    // Ranges and lengths must refer to the bytes of the file itself.
    decompress: false,
    timeout: { connect: idleTimeoutMs, socket: idleTimeoutMs, request: REQUEST_TIMEOUT_MS },
    retry: { limit: retryCount, backoffLimit: maxBackoffMs, maxRetryAfter: MAX_RETRY_AFTER_MS },
  });

  return {
    fetchByteCount: (url) =>
      wrapErrors(url, async () => {
        const byteCount = Number((await http.head(url)).headers['content-length']);
        if (!Number.isInteger(byteCount)) throw new Error('the response has no Content-Length');
        return byteCount;
      }),

    fetchText: (url) =>
      wrapErrors(url, (controller) =>
        http(url, { signal: controller.signal })
          .on('downloadProgress', ({ transferred }) => {
            if (transferred <= MAX_TEXT_BYTE_COUNT) return;
            controller.abort(new Error(`the response exceeds ${MAX_TEXT_BYTE_COUNT} bytes`));
          })
          .text(),
      ),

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
