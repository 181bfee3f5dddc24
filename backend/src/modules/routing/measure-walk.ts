import { computeDurationMin } from '@vadrouille/domain/trails/duration';
import {
  computeElevationProfile,
  type ElevationProfile,
} from '@vadrouille/domain/trails/elevation-profile';
import { computeGainAndLoss } from '@vadrouille/domain/trails/profile-statistics';
import { interpolateSeries, type Series } from '@vadrouille/domain/trails/series';
import { type MeasuredSegment, measureTrack, type Track } from '@vadrouille/domain/trails/track';
import { levelTunnelsAndBridges } from '@vadrouille/domain/trails/track-elevation';

import type { ElevationFiller } from '../elevation/fill-elevation';
import {
  type CallValhalla,
  type ValhallaEdge,
  ValhallaError,
  type ValhallaLeg,
  type ValhallaManeuver,
} from './engine/valhalla-api';
import { createCosting, MAX_SAC_SCALE } from './valhalla-request';

/** Under this climb, the terrain over a tunnel or below a bridge cannot add more than 5 minutes. */
const MIN_LEVELED_GAIN_M = 30;

const EDGE_ATTRIBUTES = ['begin_shape_index', 'end_shape_index', 'sac_scale', 'tunnel', 'bridge'];

interface WalkLeg {
  shape: ValhallaLeg['shape'];
  maneuvers: Pick<ValhallaManeuver, 'time' | 'begin_shape_index' | 'end_shape_index' | 'ferry'>[];
  summary: Pick<ValhallaLeg['summary'], 'has_toll'>;
}

export interface WalkStatistics {
  /** One per maneuver. */
  durationsS: number[];
  gainM: number | null;
  hasDemandingPath: boolean;
}

/** Resolves to undefined when Valhalla cannot match the line, as when it has no length. */
async function listEdges(
  callValhalla: CallValhalla,
  { shape }: WalkLeg,
): Promise<ValhallaEdge[] | undefined> {
  try {
    const { edges } = await callValhalla('traceAttributes', {
      ...createCosting('walk'),
      encoded_polyline: shape,
      shape_match: 'walk_or_snap',
      filters: { action: 'include', attributes: EDGE_ATTRIBUTES.map((name) => `edge.${name}`) },
    });
    return edges;
  } catch (error) {
    if (error instanceof ValhallaError) return undefined;
    throw error;
  }
}

/** Returns the seconds that the slopes add up to each point. Their total is the trail formula's. */
function accumulateClimbTimes(profile: ElevationProfile): Series {
  const points = profile.flat();
  let totalMin = 0;
  const minutes = points.map(({ elevationM }, index) => {
    const changeM = elevationM - (points[index - 1]?.elevationM ?? elevationM);
    return (totalMin += computeDurationMin(0, Math.max(changeM, 0), Math.max(-changeM, 0)));
  });
  const { gainM, lossM } = computeGainAndLoss(profile);
  const scale = totalMin > 0 ? computeDurationMin(0, gainM, lossM) / totalMin : 0;
  return {
    distancesM: points.map(({ distanceM }) => distanceM),
    values: minutes.map((value) => value * scale * 60),
  };
}

function listDurations(
  { maneuvers }: WalkLeg,
  { distancesM }: MeasuredSegment,
  profile: ElevationProfile,
): number[] {
  const climbTimes = accumulateClimbTimes(profile);
  return maneuvers.map((maneuver) => {
    if (maneuver.ferry) return maneuver.time;
    const startM = distancesM[maneuver.begin_shape_index] ?? 0;
    const endM = distancesM[maneuver.end_shape_index] ?? 0;
    const climbS = interpolateSeries(climbTimes, endM) - interpolateSeries(climbTimes, startM);
    return computeDurationMin((endM - startM) / 1000, 0, 0) * 60 + climbS;
  });
}

/** Returns the climb before smoothing, which costs much less than a profile. */
function computeRawGainM(track: Track): number {
  const samples = track.map((points) =>
    points
      .filter((point) => point[2] !== undefined)
      .map((point) => ({ elevationM: point[2] ?? 0 })),
  );
  return computeGainAndLoss(samples).gainM;
}

/** Times a walk by the trail formula where fine elevation is stored, and finds its T3 paths. */
export async function measureWalk(
  callValhalla: CallValhalla,
  filler: ElevationFiller,
  leg: WalkLeg,
  line: MeasuredSegment,
): Promise<WalkStatistics> {
  const track = (await filler.sampleTrack([line.points])) ?? [];

  // The importer tags T3 paths as toll ways, so a walk without a toll has none.
  const mayBeDemanding = leg.summary.has_toll;
  const isHilly = computeRawGainM(track) >= MIN_LEVELED_GAIN_M;
  const edges = mayBeDemanding || isHilly ? await listEdges(callValhalla, leg) : undefined;
  const hasDemandingPath =
    edges?.some((edge) => edge.sac_scale === MAX_SAC_SCALE) ?? mayBeDemanding;

  const structures = (edges ?? [])
    .filter(({ tunnel, bridge }) => tunnel || bridge)
    .map((edge) => ({
      startM: line.distancesM[edge.begin_shape_index] ?? 0,
      endM: line.distancesM[edge.end_shape_index] ?? 0,
      isTunnelOrBridge: true,
    }));
  const profile = computeElevationProfile(measureTrack(levelTunnelsAndBridges(track, structures)));
  if (profile.length === 0) {
    return { durationsS: leg.maneuvers.map(({ time }) => time), gainM: null, hasDemandingPath };
  }
  return {
    durationsS: listDurations(leg, line, profile),
    gainM: Math.round(computeGainAndLoss(profile).gainM),
    hasDemandingPath,
  };
}
