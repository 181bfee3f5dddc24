import { createCourse } from '@vadrouille/domain/navigation/create-course';
import { listDirectionArrows } from '@vadrouille/domain/navigation/direction-arrows';
import type { TrailPlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { NavigationProgress } from '@vadrouille/domain/navigation/navigation-progress';
import { type ReactElement, useMemo } from 'react';

import { TrackLayer } from '@/features/trails/TrackLayer';

const ARROW_SPACING_M = 120;
const LOOKAHEAD_M = 1500;

/** The arrows are listed again each time the walker advances this distance (m). */
const REFRESH_STEP_M = 25;

interface FollowedTrackLayerProps {
  plan: TrailPlan;
  progress: NavigationProgress;
}

function roundToStep(distanceM: number): number {
  return Math.round(distanceM / REFRESH_STEP_M) * REFRESH_STEP_M;
}

/** Draws a trail with arrows on the part just ahead, in the direction walked. */
export function FollowedTrackLayer({ plan, progress }: FollowedTrackLayerProps): ReactElement {
  const course = useMemo(() => createCourse(plan), [plan]);
  const { direction } = progress;
  const startM = roundToStep(progress.progressM);
  const lengthM = Math.min(LOOKAHEAD_M, roundToStep(progress.remainingLineM));
  const arrows = useMemo(
    () => listDirectionArrows(course, { startM, lengthM, direction }, ARROW_SPACING_M),
    [course, startM, lengthM, direction],
  );
  return <TrackLayer trail={plan.trail} arrows={arrows} />;
}
