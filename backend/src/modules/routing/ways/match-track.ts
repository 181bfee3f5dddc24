import { createIndexedLine } from '@vadrouille/domain/navigation/indexed-line';
import { SUBMITTED_TRACK_MAX_LENGTH_M } from '@vadrouille/domain/trails/limits';
import { findIndexAtDistance } from '@vadrouille/domain/trails/series';
import {
  computePointDistanceM,
  getLengthM,
  type MeasuredSegment,
  measureTrack,
  type Track,
  type TrackSegment,
} from '@vadrouille/domain/trails/track';
import { STEP_END_MARGIN_M } from '@vadrouille/domain/trails/trail-steps';
import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';

import type { RoutingContext } from '../routing-context';
import { listTurns } from './list-turns';
import { listWayStretches } from './list-way-stretches';
import { traceLine } from './trace-line';

const COORDINATE_DECIMAL_COUNT = 6;

/** A loop is traced this far into a second lap, to find the turn at its own start. */
const SECOND_LAP_LENGTH_M = 100;
const MAX_CLOSING_GAP_M = 20;

/** Returns the points of the start of a second lap. There are none unless the line is closed. */
function listSecondLapPoints({ points, distancesM }: MeasuredSegment): TrackSegment {
  const [startM = 0] = distancesM;
  if (computePointDistanceM(points[0]!, points.at(-1)!) > MAX_CLOSING_GAP_M) return [];
  return points.slice(0, findIndexAtDistance(distancesM, startM + SECOND_LAP_LENGTH_M) + 2);
}

async function matchSegment(
  context: RoutingContext,
  segment: MeasuredSegment,
): Promise<Pick<TrailWays, 'stretches' | 'turns'>> {
  const [startM, endM] = [segment.distancesM[0]!, Math.round(segment.distancesM.at(-1)!)];
  const line = createIndexedLine([[...segment.points, ...listSecondLapPoints(segment)]]);
  const trace = await traceLine(context, line);
  const stretches = listWayStretches(trace.ways, startM, line.lengthM)
    .filter((stretch) => stretch.startM < endM - STEP_END_MARGIN_M)
    .map((stretch) => ({ ...stretch, endM: Math.min(stretch.endM, endM) }));
  const lastStretch = stretches.at(-1);
  if (lastStretch && endM - lastStretch.endM <= STEP_END_MARGIN_M) lastStretch.endM = endM;
  const turns = listTurns(line, trace.junctions)
    .map((turn) => ({ ...turn, distanceM: Math.round(startM + turn.distanceM) }))
    .filter(({ type, distanceM }) =>
      // An out-and-back walk would turn around into its second lap.
      type === 'u_turn'
        ? distanceM < endM - STEP_END_MARGIN_M
        : distanceM <= endM + STEP_END_MARGIN_M,
    )
    .map((turn) => ({
      ...turn,
      lon: Number(turn.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
      lat: Number(turn.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
      distanceM: Math.min(turn.distanceM, endM),
    }))
    .filter(({ distanceM }) =>
      stretches.some((stretch) => stretch.startM <= distanceM && distanceM <= stretch.endM),
    );
  return { stretches, turns };
}

/**
 * Matches a precise track to the path network. Resolves to null when no part of it is on a way, and
 * for a track of over 300 km, which could outlast the engine's timeout.
 */
export async function matchTrack(context: RoutingContext, track: Track): Promise<TrailWays | null> {
  const segments = measureTrack(track);
  const ways: TrailWays = { lengthM: Math.round(getLengthM(segments)), stretches: [], turns: [] };
  if (ways.lengthM > SUBMITTED_TRACK_MAX_LENGTH_M) return null;
  for (const segment of segments.filter(({ points }) => points.length > 1)) {
    const { stretches, turns } = await matchSegment(context, segment);
    ways.stretches.push(...stretches);
    ways.turns.push(...turns);
  }
  return ways.stretches.length > 0 ? ways : null;
}
