import type { Session } from '@vadrouille/domain/accounts/sign-in';
import { type Profile, profileSchema } from '@vadrouille/domain/accounts/user';
import { Platform } from 'react-native';
import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedStore } from '../storage/createPersistedStore';
import { decodeStoredState, encodeStoredState } from '../storage/storedState';
import { showToast } from '../toasts';
import { readCredential, writeCredential } from './credentialStorage';

const CREDENTIAL_KEY = 'vadrouille.credential';
const credentialSchema = z.object({ userId: z.string(), token: z.string() });
type Credential = z.infer<typeof credentialSchema>;
const CREDENTIAL_FORMAT = { version: 1, schema: credentialSchema };

/** A session that is valid this long after `DELETE /me` was sent proves that it had no effect. */
const DELETION_TIMEOUT_MS = 60_000;

/** A session that the server ended. */
export interface SessionEnd {
  userId: string;
  cause: 'expired' | 'accountDeleted';
}

const sessionEndListeners = new Set<(event: SessionEnd) => void>();

const useCredentialStore = create<{ credential: Credential | null }>(() => ({ credential: null }));

/** The last known profile, with which the app starts signed in while offline. */
const accountStore = createPersistedStore({
  name: 'account',
  version: 1,
  schema: z.object({
    user: profileSchema.nullable(),
    /** When `DELETE /me` was sent, while its result is unknown. Epoch milliseconds. */
    deletionSentAtMs: z.number().optional(),
  }),
  initialState: { user: null },
});

/** A session needs both parts: the iOS keychain outlives an uninstall, and a backup omits it. */
function combineSession(credential: Credential | null, user: Profile | null): Session | null {
  return user && credential?.userId === user.id ? { token: credential.token, user } : null;
}

/** Returns null for a visitor. */
export function getSession(): Session | null {
  return combineSession(useCredentialStore.getState().credential, accountStore.getState().user);
}

/** Returns null for a visitor. */
export function useSessionUser(): Profile | null {
  const credential = useCredentialStore((state) => state.credential);
  const user = accountStore.useStore((state) => state.user);
  return combineSession(credential, user)?.user ?? null;
}

/** Takes effect at once, and resolves when the token is stored. Null returns to visitor mode. */
export async function setSession(session: Session | null): Promise<void> {
  const credential = session && { userId: session.user.id, token: session.token };
  useCredentialStore.setState({ credential });
  accountStore.update(() => ({ user: session?.user ?? null }));
  const storedText = credential && encodeStoredState(credential, CREDENTIAL_FORMAT);
  await writeCredential(CREDENTIAL_KEY, storedText).catch(() =>
    showToast({ tone: 'error', message: (t) => t('storage.saveFailed') }),
  );
}

/** Ignores `profile` when its user is no longer the one signed in. */
export function updateSessionUser(profile: Profile): void {
  accountStore.update((state) =>
    state.user?.id === profile.id ? { ...state, user: profile } : state,
  );
}

/** Ignores `profile` when the stored one is no longer `userAtRequest`, as after another tab's edit. */
export function refreshSessionUser(profile: Profile, userAtRequest: Profile | undefined): void {
  const minSentAtMs = Date.now() - DELETION_TIMEOUT_MS;
  accountStore.update((state) => {
    const { user, deletionSentAtMs = 0 } = state;
    if (user?.id !== profile.id || JSON.stringify(user) !== JSON.stringify(userAtRequest))
      return state;
    return { ...(deletionSentAtMs > minSentAtMs && state), user: profile };
  });
}

/** While a deletion is pending, a 401 means that it succeeded and that its response was lost. */
export async function setDeletionPending(isPending: boolean): Promise<void> {
  const deletionSentAtMs = isPending ? Date.now() : undefined;
  await accountStore.commit((state) => ({ ...state, deletionSentAtMs }));
}

/** Returns the function that unsubscribes. */
export function subscribeToSessionEnd(listener: (event: SessionEnd) => void): () => void {
  sessionEndListeners.add(listener);
  return () => void sessionEndListeners.delete(listener);
}

/** Handles a 401. A late response to an earlier session's `token` changes nothing. */
export function expireSession(token: string): void {
  const session = getSession();
  if (session?.token !== token) return;
  const isDeleted = accountStore.getState().deletionSentAtMs !== undefined;
  void setSession(null);
  showToast({
    message: (t) =>
      isDeleted ? t('deletion.done', { ns: 'profile' }) : t('codes.unauthorized', { ns: 'errors' }),
  });
  const cause = isDeleted ? 'accountDeleted' : 'expired';
  sessionEndListeners.forEach((listener) => listener({ userId: session.user.id, cause }));
}

/** Returns false when the storage cannot be read. */
async function loadCredential(): Promise<boolean> {
  try {
    const storedText = await readCredential(CREDENTIAL_KEY);
    const result = storedText === null ? null : decodeStoredState(storedText, CREDENTIAL_FORMAT);
    useCredentialStore.setState({ credential: result?.status === 'valid' ? result.state : null });
    return true;
  } catch {
    return false;
  }
}

/** Reads the stored session without the network, and deletes an incomplete one. Never rejects. */
export async function restoreSession(): Promise<void> {
  const [isCredentialLoaded] = await Promise.all([loadCredential(), accountStore.hydrate()]);
  const storedPart = useCredentialStore.getState().credential ?? accountStore.getState().user;
  const isStorageReadable = isCredentialLoaded && accountStore.isSynced();
  if (isStorageReadable && storedPart && !getSession()) await setSession(null);
}

if (Platform.OS === 'web') {
  // The event fires when another tab signs in or out.
  window.addEventListener('storage', (event) => {
    if (event.key === CREDENTIAL_KEY) void loadCredential();
  });
}
