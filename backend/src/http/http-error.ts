/** An expected failure of a request. The error handler sends it as the standard error body. */
export class HttpError extends Error {
  override readonly name: string = 'HttpError';
  readonly headers: Record<string, string> = {};

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    /** Maps each invalid field to a code that the app translates. */
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class NotFoundError extends HttpError {
  constructor(entityName: string, id: string) {
    super(404, 'not_found', `${entityName} (${id}) does not exist`);
  }
}

export class InvalidInputError extends HttpError {
  constructor(message: string, fields?: Record<string, string>) {
    super(422, 'invalid_input', message, fields);
  }
}

export class UnauthorizedError extends HttpError {
  override readonly headers = { 'WWW-Authenticate': 'Bearer' };

  constructor() {
    super(401, 'unauthorized', 'The Authorization header must contain a valid bearer token');
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: string, message: string) {
    super(403, code, message);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string) {
    super(409, code, message);
  }
}

export class RateLimitError extends HttpError {
  override readonly headers: Record<string, string>;

  constructor(retryAfterS: number) {
    super(429, 'rate_limited', `Rate limit exceeded: retry after ${retryAfterS} s`);
    this.headers = { 'Retry-After': String(retryAfterS) };
  }
}

/** The request was shed before it had any effect. */
export class OverloadError extends HttpError {
  override readonly headers = { 'Retry-After': '1' };

  constructor(message: string) {
    super(503, 'service_unavailable', message);
  }
}

export class StorageFullError extends HttpError {
  override readonly headers = { 'Retry-After': '300' };

  constructor() {
    super(503, 'storage_full', 'The server has no free storage space');
  }
}
