import { computeDurationMin } from '@vadrouille/domain/trails/duration';

import type { ElevationFiller } from '../../elevation/fill-elevation';
import type { WalkNetwork } from './walk-network';

/** A loop descends what it climbs, so a metre of height takes the mean time of both, either way. */
const FLAT_METERS_PER_METER_OF_HEIGHT =
  (1000 * computeDurationMin(0, 0.5, 0.5)) / computeDurationMin(1, 0, 0);

/** Sets the `lengthM` of each edge to the flat length that takes as long, where elevation is held. */
export async function weighClimbs(
  filler: ElevationFiller,
  { nodes, edges }: WalkNetwork,
): Promise<void> {
  const samples = await filler.sampleTrack(nodes.map(({ position }) => [position]));
  for (const edge of edges) {
    const [fromM, toM] = [samples?.[edge.from]?.[0]?.[2], samples?.[edge.to]?.[0]?.[2]];
    if (fromM === undefined || toM === undefined || edge.distanceM === 0) continue;
    edge.lengthM = edge.distanceM + FLAT_METERS_PER_METER_OF_HEIGHT * Math.abs(toM - fromM);
    edge.cost *= edge.lengthM / edge.distanceM;
  }
}
