import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Walk, WalkWaypoint } from '@vadrouille/domain/walks/walk-geometry';

import { useWalkSummary } from '@/services/walks/walksStore';
import { readWalk } from '@/services/walks/walkStorage';

/** Reads a walk with its track. The query is disabled for an unknown id. */
export function useWalkQuery(walkId: string): UseQueryResult<Walk | null> {
  const updatedAt = useWalkSummary(walkId)?.updatedAt;
  return useQuery({
    queryKey: ['walk', walkId, updatedAt],
    queryFn: () => readWalk(walkId),
    placeholderData: (previous) => (previous?.id === walkId ? previous : undefined),
    enabled: updatedAt !== undefined,
    structuralSharing: false,
  });
}

/** Returns undefined for a walk that has none, and for the id of a catalogue place. */
export function useWalkWaypoints(placeId: string): WalkWaypoint[] | undefined {
  const waypoints = useWalkQuery(placeId).data?.waypoints;
  return waypoints?.length ? waypoints : undefined;
}
