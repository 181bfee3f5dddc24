import { hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

const MAX_BUNDLE_COUNT = 200;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** Keyed by content hash, so it is valid across servers and web builds. */
const compressedBundles = new LRUCache<string, Buffer, Buffer>({
  max: MAX_BUNDLE_COUNT,
  fetchMethod: (_hash, _staleBundle, { context: content }) =>
    promisify(brotliCompress)(content, BROTLI_OPTIONS),
});

/** An `onSend` hook for static files, which compresses each script once per process. */
export async function sendCompressedBundle(
  request: FastifyRequest,
  reply: FastifyReply,
  payload: unknown,
): Promise<unknown> {
  const acceptsBrotli = String(request.headers['accept-encoding']).split(/,\s*/).includes('br');
  const isWholeScript =
    reply.statusCode === 200 && String(reply.getHeader('content-type')).includes('javascript');
  if (!acceptsBrotli || !isWholeScript || !(payload instanceof Readable)) return payload;

  const content = await buffer(payload);
  const bundle = await compressedBundles.forceFetch(hash('sha256', content), { context: content });
  reply.headers({
    'Content-Encoding': 'br',
    'Content-Length': bundle.length,
    Vary: 'accept-encoding',
  });
  return bundle;
}
