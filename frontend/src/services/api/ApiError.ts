interface ApiErrorDetails {
  status: number | null;
  code: string;
  fields?: Record<string, string>;
  retryAfterS?: number;
}

/** A failed API call. The message omits the query string, which may contain a position. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The server's error code, or `network`, `timeout` or `invalid_response`. */
  readonly code: string;
  /** Maps each invalid field to an error code. */
  readonly fields: Record<string, string>;
  /** The Retry-After header of a 429 or 503 response. */
  readonly retryAfterS?: number;

  constructor(message: string, { status, code, fields = {}, retryAfterS }: ApiErrorDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfterS = retryAfterS;
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Status 422 is the response to an id that is not a UUID, as in a truncated link. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 422);
}
