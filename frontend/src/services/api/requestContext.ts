import { errorResponseSchema } from '@vadrouille/domain/http/error-response';

import { expireSession, getSession } from '../session/session';
import { ApiError } from './ApiError';

/** Milliseconds after which a request fails with the code `timeout`. */
export const REQUEST_TIMEOUT_MS = 15_000;

export interface SessionOptions {
  /** Fails with status 401, and sends nothing, unless this user is the one signed in. */
  userId?: string;
  /** Replaces the current session's token. */
  token?: string;
}

interface RequestContext {
  headers: Record<string, string>;
  createConnectionError: (isTimeout: boolean) => ApiError;
  /** Converts an error response, and ends the session on a 401. */
  handleErrorResponse: (status: number, body: unknown, retryAfterHeader: unknown) => ApiError;
}

/** Binds a request to the current session. Throws unless that session is `userId`'s, if given. */
export function createRequestContext(
  requestLabel: string,
  options: SessionOptions = {},
): RequestContext {
  const session = getSession();
  const { userId, token = session?.token } = options;
  if (userId !== undefined && session?.user.id !== userId) {
    throw new ApiError(`${requestLabel} was not sent: userId (${userId}) is not signed in`, {
      status: 401,
      code: 'unauthorized',
    });
  }

  function createConnectionError(isTimeout: boolean): ApiError {
    const code = isTimeout ? 'timeout' : 'network';
    return new ApiError(`${requestLabel} received no response (${code})`, { status: null, code });
  }

  function handleErrorResponse(status: number, body: unknown, retryAfterHeader: unknown): ApiError {
    if (status === 401 && token) expireSession(token);
    const details = errorResponseSchema.safeParse(body).data?.error;
    const code = details?.code ?? 'invalid_response';
    return new ApiError(`${requestLabel} failed with status ${status} (${code})`, {
      status,
      code,
      fields: details?.fields,
      retryAfterS: Number(retryAfterHeader) || undefined,
    });
  }

  return {
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    createConnectionError,
    handleErrorResponse,
  };
}
