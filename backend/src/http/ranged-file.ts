import { Readable } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

import type { ByteRange } from '../infrastructure/object-storage/object-storage';
import { HttpError } from './http-error';

export interface RangedFile {
  contentType: string;
  sizeBytes: number;
  /** A strong validator, with its quotes. */
  etag: string;
  openStream(range?: ByteRange): Promise<Readable>;
}

const UNSATISFIABLE_RANGE = -1;

/** As RFC 9110 allows, a request for several ranges gets the whole file. */
function selectRange(
  { headers }: FastifyRequest,
  { sizeBytes, etag }: RangedFile,
): ByteRange | undefined {
  const { range, 'if-range': expectedEtag = etag } = headers;
  if (!range?.startsWith('bytes=') || expectedEtag !== etag) return undefined;
  const ranges = parseRange(sizeBytes, range, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    const message = `Range (${range}) selects none of the file's ${sizeBytes} bytes`;
    const error = new HttpError(416, 'range_not_satisfiable', message);
    error.headers['Content-Range'] = `bytes */${sizeBytes}`;
    throw error;
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Streams `file`, or the part of it that the Range and If-Range headers select. */
export async function sendRangedFile(reply: FastifyReply, file: RangedFile): Promise<FastifyReply> {
  const { contentType, sizeBytes, etag } = file;
  const range = selectRange(reply.request, file);
  // Fastify would read and discard the whole stream of a HEAD request.
  const body = reply.request.method === 'HEAD' ? Readable.from([]) : await file.openStream(range);
  if (range) {
    reply.status(206).header('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  }
  const contentLength = range ? range.end - range.start + 1 : sizeBytes;
  return reply
    .type(contentType)
    .headers({ 'Accept-Ranges': 'bytes', 'Content-Length': contentLength, ETag: etag })
    .send(body);
}
