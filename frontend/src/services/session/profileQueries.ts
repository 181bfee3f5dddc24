import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type Profile, type UserUpdate, userUpdateSchema } from '@vadrouille/domain/accounts/user';
import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';

import type { WriteKind } from '../api/invalidation';
import { getQueryKey } from '../api/queryKeys';
import { useApi } from '../api/useApi';
import { getSession, refreshSessionUser, updateSessionUser, useSessionUser } from './session';

type ProfileFormValues = Partial<Record<keyof UserUpdate, unknown>>;

/** Copies the server's profile to the session, from which screens read it. */
export function useProfileQuery(): UseQueryResult<Profile> {
  const api = useApi();
  const userId = useSessionUser()?.id;
  return useQuery({
    queryKey: getQueryKey(ACCOUNT_ENDPOINTS.getProfile, { userId }),
    enabled: userId !== undefined,
    queryFn: async ({ signal }) => {
      const userAtRequest = getSession()?.user;
      const profile = await api.sendRequest(ACCOUNT_ENDPOINTS.getProfile, { signal });
      refreshSessionUser(profile, userAtRequest);
      return profile;
    },
  });
}

/** Validates form values, then saves them. */
export function useProfileMutation(
  writeKind?: WriteKind,
): UseMutationResult<Profile, Error, ProfileFormValues> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { writeKind },
    // Mutations of one scope run in sequence, so that responses apply in order.
    scope: { id: 'profile' },
    mutationFn: async (changes) =>
      api.sendRequest(ACCOUNT_ENDPOINTS.updateProfile, { body: userUpdateSchema.parse(changes) }),
    onSuccess: async (profile) => {
      await queryClient.cancelQueries({ queryKey: getQueryKey(ACCOUNT_ENDPOINTS.getProfile) });
      updateSessionUser(profile);
    },
  });
}
