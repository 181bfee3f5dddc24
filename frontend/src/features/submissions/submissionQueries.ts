import {
  skipToken,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { Page } from '@vadrouille/domain/http/pagination';
import type { DuplicatePlace, Submission } from '@vadrouille/domain/submissions/submission';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { type Upload, useUploads } from '@/features/uploads/uploadsStore';
import { invalidateAfterWrite } from '@/services/api/invalidation';
import { useApiQuery } from '@/services/api/useApiQuery';
import { usePagedQuery } from '@/services/api/usePagedQuery';

import type { Draft } from './draftsStore';

const CHECK_POLL_INTERVAL_MS = 1500;
const MODERATION_POLL_INTERVAL_MS = 30_000;

interface OwnSubmissions {
  query: UseInfiniteQueryResult<Submission[]>;
  /** The submissions that the server does not have yet. */
  uploads: Upload<'submission'>[];
  /** Includes the uploads that are waiting to be sent. */
  pendingCount: number;
}

function getPollIntervalMs(submissions: Submission[]): number | false {
  const pendingSubmissions = submissions.filter(({ status }) => status === 'pending');
  if (pendingSubmissions.length === 0) return false;
  const isCheckRunning = pendingSubmissions.some(({ verdict }) => verdict === null);
  return isCheckRunning ? CHECK_POLL_INTERVAL_MS : MODERATION_POLL_INTERVAL_MS;
}

/** Polls while the screen has focus and a submission is pending. */
export function useOwnSubmissions(): OwnSubmissions {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = usePagedQuery(CONTRIBUTION_ENDPOINTS.listOwnSubmissions, {
    getPollIntervalMs: isFocused ? getPollIntervalMs : undefined,
  });
  const submissions = query.data ?? [];
  const uploads = useUploads('submission').filter(
    ({ payload }) => !submissions.some(({ id }) => id === payload.id),
  );
  const undecidedCount = submissions.filter(({ status }) => status === 'pending').length;
  const previousCountRef = useRef(undecidedCount);

  useEffect(() => {
    if (undecidedCount < previousCountRef.current) {
      void invalidateAfterWrite(queryClient, 'submission');
    }
    previousCountRef.current = undecidedCount;
  }, [undecidedCount, queryClient]);

  const unsentCount = uploads.filter(({ refusal }) => refusal === null).length;
  return { query, uploads, pendingCount: undecidedCount + unsentCount };
}

/** Fails with the field code `outside_france` for such a pin, even before a category is chosen. */
export function useDuplicatesQuery({
  coordinates,
  category,
}: Pick<Draft, 'coordinates' | 'category'>): UseQueryResult<Page<DuplicatePlace>> {
  const near = coordinates && `${coordinates.lon.toFixed(6)},${coordinates.lat.toFixed(6)}`;
  return useApiQuery(CONTRIBUTION_ENDPOINTS.listDuplicatePlaces, {
    query: near ? { near, category } : skipToken,
  });
}
