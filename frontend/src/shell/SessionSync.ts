import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useLocale } from '@/i18n/useLocale';
import { ACCOUNT_KEY, matchesAnyKey, MODERATION_KEY } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { useIsOnline } from '@/services/connectivity';
import { useProfileMutation, useProfileQuery } from '@/services/session/profileQueries';
import { useSessionUser } from '@/services/session/session';
import { revokePendingTokens } from '@/services/session/signOut';

/** Public responses also vary by user. Those on screen stay until refetched, which keeps drafts. */
function discardUserQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries({
    predicate: (query) => matchesAnyKey(query, [ACCOUNT_KEY, MODERATION_KEY]),
  });
  void queryClient.invalidateQueries();
}

/** Keeps the server, the profile and the query cache consistent with the session and its locale. */
export function SessionSync(): null {
  const api = useApi();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const user = useSessionUser();
  const userId = user?.id;
  const previousUserIdRef = useRef(userId);
  const locale = useLocale();
  const shouldSendLocale = isOnline && user !== null && user.locale !== locale;
  const { mutate: updateProfile } = useProfileMutation();
  useProfileQuery();

  useEffect(() => {
    if (previousUserIdRef.current !== userId) discardUserQueries(queryClient);
    previousUserIdRef.current = userId;
  }, [queryClient, userId]);

  useEffect(() => {
    if (shouldSendLocale) updateProfile({ locale });
  }, [shouldSendLocale, locale, updateProfile]);

  useEffect(() => {
    if (isOnline) void revokePendingTokens(api);
  }, [api, isOnline]);

  return null;
}
