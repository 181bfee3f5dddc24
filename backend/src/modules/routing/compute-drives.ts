import type { Coordinates } from '@vadrouille/domain/geo/coordinates';

import { type DriveDuration, findRoadEnds, listDriveDurations } from './compute-duration-matrix';
import { type Gap, measureGap } from './measure-gap';
import type { RoutingContext } from './routing-context';

export interface DrivesQuery {
  origin: Coordinates;
  targets: Coordinates[];
  date: string;
}

/** `unreachable` is a target behind a closure or water. `unknown` is one with no imported road. */
export type Drive = { durationS: number; gapM: number } | 'unreachable' | 'unknown';

/** Returns the drive from `origin` to each of `targets`, with no ferry. */
export async function computeDrives(
  context: RoutingContext,
  { origin, targets, date }: DrivesQuery,
): Promise<Drive[]> {
  const roadEnds = await findRoadEnds(context.callValhalla, [origin, ...targets]);
  const gaps = new Map<Coordinates, Gap>();
  for (const [to, from] of roadEnds.has(origin) ? roadEnds : []) {
    gaps.set(to, await measureGap(context, { from, to, mode: 'car', date }));
  }
  const originGap = gaps.get(origin);
  if (!originGap || originGap.isAcrossWater) return targets.map(() => 'unknown');

  const listDurations = (group: Coordinates[]): Promise<DriveDuration[] | undefined> =>
    listDriveDurations(context, { sources: [origin], targets: group, date, excludesFerries: true });
  const coveredTargets = targets.filter((target) => gaps.get(target)?.isAcrossWater === false);
  const durations =
    (coveredTargets.length > 1 ? await listDurations(coveredTargets) : undefined) ??
    (await Promise.all(coveredTargets.map(async (target) => (await listDurations([target]))?.[0])));
  return targets.map((target): Drive => {
    const gap = gaps.get(target);
    const durationS = durations[coveredTargets.indexOf(target)];
    if (gap?.isAcrossWater || durationS === null) return 'unreachable';
    if (!gap || durationS === undefined) return 'unknown';
    return { durationS, gapM: originGap.lengthM + gap.lengthM };
  });
}
