import { SIGN_IN_CODE_LIFETIME_MIN } from '@vadrouille/domain/accounts/limits';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

/** Persisted, since the system may end the app while the user reads their mail. */
const pendingCodeStore = createPersistedStore({
  name: 'pendingCode',
  isBackupExcluded: true,
  version: 1,
  schema: z.object({ email: z.string(), sentAtMs: z.number() }).nullable(),
  initialState: null,
});

/** Returns the address whose sign-in code is neither used nor expired. */
export function findPendingCodeEmail(): string | undefined {
  const code = pendingCodeStore.getState();
  const isValid = code && Date.now() - code.sentAtMs < SIGN_IN_CODE_LIFETIME_MIN * 60_000;
  return isValid ? code.email : undefined;
}

export function savePendingCode(email: string): void {
  const code = { email, sentAtMs: Date.now() };
  pendingCodeStore.update(() => code);
}

export function clearPendingCode(): void {
  pendingCodeStore.update(() => null);
}
