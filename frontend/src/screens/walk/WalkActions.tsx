import { createWalkPlace } from '@vadrouille/domain/walks/summarize-walk';
import type { WalkSummary } from '@vadrouille/domain/walks/walk';
import type { ReactElement } from 'react';

import { useDirectionsAction } from '@/features/directions/useDirectionsAction';
import { useStartTrailAction } from '@/features/navigation/useStartTrailAction';
import { ActionButtons } from '@/screens/place-detail/PlaceActionBar';
import { usePlanAction } from '@/screens/place-detail/usePlanAction';

export function WalkActions({ walk }: { walk: WalkSummary }): ReactElement {
  const place = createWalkPlace(walk);
  const primary = [useDirectionsAction(place), useStartTrailAction(place)];
  return (
    <ActionButtons
      primary={primary.filter((action) => action !== null)}
      secondary={[usePlanAction(place)]}
    />
  );
}
