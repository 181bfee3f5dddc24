import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';
import {
  coverReplacementsSchema,
  type CoverReplacements,
} from '@vadrouille/domain/explorers/block';
import { useEffect } from 'react';
import { z } from 'zod';

import { useApiQuery } from './api/useApiQuery';
import { useSessionUser } from './session/session';
import { createPersistedStore } from './storage/createPersistedStore';

const NO_REPLACEMENTS: CoverReplacements = {};

/** Favourites, trips and offline regions keep a place's cover, and are shown without a request. */
const replacementsStore = createPersistedStore({
  name: 'coverReplacements',
  version: 1,
  isBackupExcluded: true,
  schema: z.object({ userId: z.string().nullable(), replacements: coverReplacementsSchema }),
  initialState: { userId: null, replacements: NO_REPLACEMENTS },
});

/** The covers by users whom the signed-in user has blocked. */
export function useCoverReplacements(): CoverReplacements {
  return replacementsStore.useStore((state) => state.replacements);
}

export function CoverReplacementSync(): null {
  const userId = useSessionUser()?.id ?? null;
  const { data } = useApiQuery(ACCOUNT_ENDPOINTS.getCoverReplacements, {
    userId: userId ?? undefined,
    enabled: userId !== null,
  });

  useEffect(() => {
    if (!data && replacementsStore.getState().userId === userId) return;
    replacementsStore.update(() => ({ userId, replacements: data ?? NO_REPLACEMENTS }));
  }, [data, userId]);

  return null;
}
