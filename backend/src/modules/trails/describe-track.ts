import { createTrailSketch } from '@vadrouille/domain/trails/create-trail-sketch';
import { simplifyTrack } from '@vadrouille/domain/trails/simplify-track';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import { trailSummarySchema } from '@vadrouille/domain/trails/trail-summary';

import type { AttributedTrack } from '../../geography/track-codec';
import { removeElevations } from '@vadrouille/domain/trails/create-trail-reply';
import type { TrailWrite } from './trails.tables';

/** The summary lacks `highlights`, which depend on other places. */
export function describeTrack(source: AttributedTrack): Pick<TrailWrite, 'summary' | 'line'> {
  const statistics = computeTrailStatistics(source.track, source);
  const line = removeElevations(simplifyTrack(source.track));
  const sketch = createTrailSketch(line, statistics.profile);
  return {
    summary: trailSummarySchema.parse({ ...statistics, ...sketch, isDemo: source.isDemo ?? false }),
    line,
  };
}
