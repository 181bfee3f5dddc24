import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';

import { type ApiClient, omitReply } from '../api/apiClient';
import { ApiError, isConnectionError } from '../api/ApiError';
import { expireSession, getSession, setDeletionPending } from './session';

/** A gateway's error page, like a missing response, does not show the request's result. */
function isResultUnknown(error: unknown): boolean {
  return (
    isConnectionError(error) || (error instanceof ApiError && error.code === 'invalid_response')
  );
}

async function sendDeletion(api: ApiClient, token: string): Promise<void> {
  await api
    .sendRequest(omitReply(ACCOUNT_ENDPOINTS.deleteAccount), { token })
    .catch((error: unknown) => {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
    });
}

/** Deletes the signed-in user's account, and ends the session. */
export async function deleteAccount(api: ApiClient): Promise<void> {
  const token = getSession()?.token;
  if (token === undefined) return;
  // Proves that the session is valid, so that a later 401 can only result from the deletion.
  await api.sendRequest(omitReply(ACCOUNT_ENDPOINTS.getProfile), { token });
  await setDeletionPending(true);
  try {
    await sendDeletion(api, token);
  } catch (error) {
    if (!isResultUnknown(error)) {
      await setDeletionPending(false);
      throw error;
    }
    await sendDeletion(api, token).catch(() => {
      throw new ApiError('DELETE /me has an unknown result', {
        status: 504,
        code: 'deletion_unconfirmed',
      });
    });
  }
  expireSession(token);
}
