import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

const MAX_BUNDLE_COUNT = 400;
const BUNDLE_TYPE_PATTERN = /javascript|css|font\/(ttf|otf)/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** In order of preference. */
const ENCODERS = Object.entries<(content: Buffer) => Promise<Buffer>>({
  br: (content) => promisify(brotliCompress)(content, BROTLI_OPTIONS),
  gzip: promisify(gzip),
});

type SendHook = (
  request: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
) => Promise<unknown>;

/** Returns an `onSend` hook for static files, which compresses each script, style and font once. */
export function createBundleCompressor(): SendHook {
  const bundles = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    max: MAX_BUNDLE_COUNT,
    fetchMethod: (_key, _staleBundle, { context: compressFile }) => compressFile(),
  });

  return async ({ method, headers, params }, reply, payload) => {
    const acceptedEncodings = String(headers['accept-encoding']).split(/,\s*/);
    const encoder = ENCODERS.find(([name]) => acceptedEncodings.includes(name));
    const isWholeBundle =
      method === 'GET' &&
      reply.statusCode === 200 &&
      BUNDLE_TYPE_PATTERN.test(String(reply.getHeader('content-type')));
    if (!encoder || !isWholeBundle || !(payload instanceof Readable)) return payload;

    const [encoding, encodeContent] = encoder;
    // Every spelling of a path has the same base name. The ETag encodes the size and the mtime.
    const fileName = path.basename((params as { '*': string })['*']);
    const bundle = await bundles.forceFetch([encoding, fileName, reply.getHeader('etag')].join(), {
      context: async () => encodeContent(await buffer(payload)),
    });
    payload.destroy();
    reply.headers({
      'Content-Encoding': encoding,
      'Content-Length': bundle.length,
      Vary: 'accept-encoding',
    });
    return bundle;
  };
}
