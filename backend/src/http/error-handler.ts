import { type ErrorResponse, getFieldCode } from '@vadrouille/domain/http/error-response';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import {
  hasSqlState,
  isConnectionError,
  SQL_STATE,
} from '../infrastructure/database/database-errors';
import { StorageUnavailableError } from '../infrastructure/object-storage/object-storage';
import { isStorageFullError } from '../infrastructure/object-storage/storage-full';
import {
  ConflictError,
  HttpError,
  InvalidInputError,
  OverloadError,
  StorageFullError,
} from './http-error';

function convertValidationError({ issues }: ZodError): InvalidInputError {
  const fields = new Map<string, string>();
  const messages: string[] = [];
  for (const issue of issues) {
    const fieldName = String(issue.path[0] ?? 'request');
    if (fields.has(fieldName)) continue;
    fields.set(fieldName, getFieldCode(issue));
    messages.push(`${fieldName}: ${issue.message}`);
  }
  return new InvalidInputError(messages.join('; '), Object.fromEntries(fields));
}

function convertToHttpError(error: FastifyError): HttpError {
  const { statusCode = 500, validationContext } = error;
  if (error instanceof HttpError) return error;
  if (validationContext && error instanceof ZodError) return convertValidationError(error);
  if (hasSqlState(error, SQL_STATE.characterNotInRepertoire)) {
    return new InvalidInputError('Text must not contain a NUL character');
  }
  if (hasSqlState(error, SQL_STATE.foreignKeyViolation)) {
    return new ConflictError('conflict', 'A concurrent request changed a referenced record');
  }
  if (hasSqlState(error, SQL_STATE.deadlockDetected)) {
    return new HttpError(
      503,
      'service_unavailable',
      'A deadlock rolled the request back: retry it',
    );
  }
  if (isStorageFullError(error)) return new StorageFullError();
  if (statusCode === 413) return new HttpError(413, 'too_large', error.message);
  if (statusCode < 500) return new InvalidInputError(error.message);
  if (error instanceof StorageUnavailableError || isConnectionError(error)) {
    return new HttpError(503, 'service_unavailable', 'A dependency of the server is unreachable');
  }
  return new HttpError(500, 'internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, fields, headers } = convertToHttpError(error);
  if (statusCode >= 500 && !(error instanceof OverloadError)) {
    request.log.error({ err: error }, 'Request failed');
  }
  const body: ErrorResponse = { error: { code, message, fields } };
  void reply.status(statusCode).headers(headers).type('application/json').send(body);
}
