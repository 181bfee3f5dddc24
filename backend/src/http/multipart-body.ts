import type {} from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { HttpError, InvalidInputError } from './http-error';

const TEXT_FIELD_LIMITS = { fields: 10, fieldSize: 1000 };

/** Bytes allowed for boundaries, part headers and text fields. */
const ENVELOPE_MAX_BYTES = 20_000;

export const fileSchema = z
  .custom<Buffer>(Buffer.isBuffer, { error: 'must be a file', params: { code: 'required' } })
  .meta({ type: 'string', format: 'binary' });

async function readParts(request: FastifyRequest, maxFileBytes: number): Promise<object> {
  const limits = { ...TEXT_FIELD_LIMITS, files: 1, fileSize: maxFileBytes };
  const body: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({ limits })) {
      body[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    }
  } catch (error) {
    const { statusCode, message } = error as FastifyError;
    // The parser's syntax errors have no status code.
    throw statusCode ? error : new InvalidInputError(`Malformed multipart body: ${message}`);
  }
  return body;
}

/** A `preValidation` hook that sets `request.body` to the text fields and the one file of a form. */
export async function readMultipartBody(
  request: FastifyRequest,
  maxFileBytes: number,
): Promise<void> {
  const maxBodyBytes = maxFileBytes + ENVELOPE_MAX_BYTES;
  const sizeError = new HttpError(413, 'too_large', `file must have at most ${maxFileBytes} bytes`);
  if (Number(request.headers['content-length']) > maxBodyBytes) throw sizeError;
  request.body = await new Promise((resolve, reject) => {
    readParts(request, maxFileBytes).then(resolve, reject);
    // A chunked body has no Content-Length, and the parser reports an oversized part only at its end.
    let byteCount = 0;
    request.raw.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > maxBodyBytes) reject(sizeError);
    });
  });
}
