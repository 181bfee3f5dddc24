import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Walk } from '@vadrouille/domain/walks/walk-geometry';

import { useWalkSummary } from '@/services/walks/walksStore';
import { readWalk } from '@/services/walks/walkStorage';

/** Reads a walk with its track. The data is null for an unknown id. */
export function useWalkQuery(walkId: string): UseQueryResult<Walk | null> {
  const updatedAt = useWalkSummary(walkId)?.updatedAt;
  return useQuery({
    queryKey: ['walk', walkId, updatedAt],
    queryFn: () => readWalk(walkId),
    placeholderData: (previous) => (previous?.id === walkId ? previous : undefined),
    structuralSharing: false,
  });
}
