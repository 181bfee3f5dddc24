import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import { z } from 'zod';

import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { decodeStoredState, encodeStoredState } from '../storage/storedState';
import { readCredential, writeCredential } from './credentialStorage';
import { getSession, setSession } from './session';

/** Stores the tokens of the sessions that have ended on the device, but not yet on the server. */
const STORAGE_KEY = 'vadrouille.pendingSignOuts';
const STORED_FORMAT = { version: 1, schema: z.object({ tokens: z.array(z.string()) }) };

async function readPendingTokens(): Promise<string[]> {
  const result = decodeStoredState((await readCredential(STORAGE_KEY)) ?? '', STORED_FORMAT);
  return result.status === 'valid' ? result.state.tokens : [];
}

async function updatePendingTokens(transform: (tokens: string[]) => string[]): Promise<void> {
  const tokens = transform(await readPendingTokens());
  const storedText = tokens.length > 0 ? encodeStoredState({ tokens }, STORED_FORMAT) : null;
  await writeCredential(STORAGE_KEY, storedText);
}

async function revokeToken(api: ApiClient, token: string): Promise<void> {
  try {
    await api.sendRequest(ACCOUNT_ENDPOINTS.signOut, { token });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
  }
  await updatePendingTokens((tokens) => tokens.filter((pendingToken) => pendingToken !== token));
}

/** Never rejects: a token whose revocation fails stays pending. */
export async function revokePendingTokens(api: ApiClient): Promise<void> {
  for (const token of await readPendingTokens().catch(() => [])) {
    await revokeToken(api, token).catch(() => undefined);
  }
}

/** Returns to visitor mode at once. Offline, `revokePendingTokens` ends the session later. */
export async function signOut(api: ApiClient): Promise<void> {
  const token = getSession()?.token;
  if (!token) return;
  await Promise.allSettled([setSession(null), updatePendingTokens((tokens) => [...tokens, token])]);
  await revokeToken(api, token).catch(() => undefined);
}
