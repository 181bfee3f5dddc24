import { randomUUID } from 'node:crypto';

/**
 * Stubs the archive endpoints: pass `routes` to `stubHttp` or `renderApp`. A test may replace
 * `bytes` and `tiles`, or script the next file response with `fetch.mockImplementationOnce`.
 */
export function createArchiveServer(bytes) {
  const id = randomUUID();
  const server = {
    bytes,
    routes: {
      'POST /offline/archives': { id, status: 'building', progress: 0.4 },
      [`/offline/archives/${id}`]: () => ({
        id,
        status: 'ready',
        url: '/archive.zip',
        sizeBytes: server.bytes.length,
        etag: '"1"',
        tiles: server.tiles,
      }),
    },
  };
  globalThis.fetch = jest.fn(async (_url, { headers }) =>
    createStreamResponse(server.bytes.subarray(Number(/\d+/.exec(headers.Range)))),
  );
  return server;
}

/** Sends `bytes`. A further read awaits `onDrained`, then fails as a lost connection does. */
export function createStreamResponse(bytes, { status = 206, onDrained } = {}) {
  const read = jest
    .fn(async () => {
      await onDrained?.();
      throw new TypeError('Network request failed');
    })
    .mockResolvedValueOnce({ done: false, value: bytes });
  return { ok: true, status, body: { getReader: () => ({ read }) } };
}
