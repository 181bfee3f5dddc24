import { createIndexedLine } from '@vadrouille/domain/navigation/indexed-line';
import { SUBMITTED_TRACK_MAX_LENGTH_M } from '@vadrouille/domain/trails/limits';
import { getLengthM, measureTrack, type Track } from '@vadrouille/domain/trails/track';
import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';

import type { RoutingContext } from '../routing-context';
import { listTurns } from './list-turns';
import { listWayStretches } from './list-way-stretches';
import { traceLine } from './trace-line';

const COORDINATE_DECIMAL_COUNT = 6;

/**
 * Matches a precise track to the path network. Resolves to null when no part of it is on a way, and
 * for a track of over 300 km, which could outlast the engine's timeout.
 */
export async function matchTrack(context: RoutingContext, track: Track): Promise<TrailWays | null> {
  const segments = measureTrack(track);
  const ways: TrailWays = { lengthM: Math.round(getLengthM(segments)), stretches: [], turns: [] };
  if (ways.lengthM > SUBMITTED_TRACK_MAX_LENGTH_M) return null;
  for (const { points, distancesM } of segments) {
    const [offsetM = 0] = distancesM;
    const line = createIndexedLine([points]);
    const trace = await traceLine(context, line);
    const stretches = listWayStretches(trace.ways, offsetM, line.lengthM);
    const turns = listTurns(line, trace.junctions)
      .map((turn) => ({
        ...turn,
        lon: Number(turn.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
        lat: Number(turn.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
        distanceM: Math.round(offsetM + turn.distanceM),
      }))
      .filter(({ distanceM }) =>
        stretches.some(({ startM, endM }) => startM <= distanceM && distanceM <= endM),
      );
    ways.stretches.push(...stretches);
    ways.turns.push(...turns);
  }
  return ways.stretches.length > 0 ? ways : null;
}
