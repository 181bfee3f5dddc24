import { createWalkTrail } from '@vadrouille/domain/walks/summarize-walk';
import type { Walk } from '@vadrouille/domain/walks/walk-geometry';
import { type ReactElement, useMemo } from 'react';

import { TrailStatisticsCard } from '@/features/trails/TrailStatisticsCard';

export function WalkSections({ walk }: { walk: Walk }): ReactElement {
  const trail = useMemo(() => createWalkTrail(walk.id, walk), [walk]);
  return <>{trail && <TrailStatisticsCard trail={trail} />}</>;
}
