import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { codeRequestSchema, codeVerificationSchema } from '@vadrouille/domain/accounts/sign-in';
import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';

import { useLocale } from '@/i18n/useLocale';
import { useApi } from '@/services/api/useApi';
import { setSession } from '@/services/session/session';
import { signOut } from '@/services/session/signOut';

import { clearPendingCode, savePendingCode } from './pendingCodeStore';

/** Mails a code to the typed address, and resolves with that address normalized. */
export function useCodeRequest(): UseMutationResult<string, Error, string> {
  const api = useApi();
  const locale = useLocale();
  return useMutation({
    mutationFn: async (email) => {
      const codeRequest = codeRequestSchema.parse({ email, locale });
      await api.sendRequest(ACCOUNT_ENDPOINTS.requestSignInCode, { body: codeRequest });
      savePendingCode(codeRequest.email);
      return codeRequest.email;
    },
  });
}

/** Exchanges a code for a session. */
export function useCodeVerification(email: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: async (code) => {
      const body = codeVerificationSchema.parse({ email, code });
      await setSession(await api.sendRequest(ACCOUNT_ENDPOINTS.verifySignInCode, { body }));
      clearPendingCode();
    },
  });
}

export function useSignOut(): () => void {
  const api = useApi();
  return () => void signOut(api);
}
