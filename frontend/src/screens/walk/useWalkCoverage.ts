import { useQuery, useQueryClient } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { TrackReport } from '@vadrouille/domain/walks/track-report';
import type { WalkSummary } from '@vadrouille/domain/walks/walk';

import { getWalkCoverageKey } from '@/features/walks/invalidateWalkQueries';
import { getQueryKey } from '@/services/api/queryKeys';
import { useApi } from '@/services/api/useApi';
import { loadWalkReport } from '@/services/walks/walkReports';

/** Loads the walk's report, which completes its trail. Undefined until a first one is received. */
export function useWalkCoverage(walk: WalkSummary): TrackReport['status'] | undefined {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { id: walk.id };
  return useQuery({
    queryKey: getWalkCoverageKey(walk.id),
    queryFn: async () => {
      const { report } = await loadWalkReport(api, walk.id);
      for (const endpoint of [PLACE_ENDPOINTS.getPlace, PLACE_ENDPOINTS.getTrail]) {
        const queryKey = getQueryKey(endpoint, { params });
        // Invalidation does not restart a first read, which may predate the report.
        await queryClient.cancelQueries({ queryKey });
        void queryClient.invalidateQueries({ queryKey });
      }
      return report.status;
    },
    enabled: walk.trail !== undefined,
  }).data;
}
