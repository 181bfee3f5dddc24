import { ELEVATION_ENDPOINTS } from '@vadrouille/domain/api/elevation';
import type { Track } from '@vadrouille/domain/trails/track';

import type { ApiClient } from '@/services/api/apiClient';

/** Resolves to the segments of `track` with the terrain's elevations, where the server has them. */
export async function fetchElevation(
  api: ApiClient,
  track: Track,
  signal?: AbortSignal,
): Promise<Track> {
  const reply = await api.sendRequest(ELEVATION_ENDPOINTS.sampleTrackElevation, {
    body: { track },
    signal,
  });
  return reply.track ?? track;
}
