import { simplifyTrack } from '@vadrouille/domain/trails/simplify-track';
import { measureTrack, type Track } from '@vadrouille/domain/trails/track';
import { densifyTrack } from '@vadrouille/domain/trails/track-elevation';
import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';
import pMap from 'p-map';

import { decodeTrack, encodeTrack } from '../../geography/track-codec';
import type { Database } from '../../infrastructure/database/database';
import { writePlaceBatch } from '../places/place-batches.service';
import { saveTrailSummaries } from '../places/place-editing.service';
import { MAX_RUNNING_TASK_COUNT } from '../routing/engine/routing-engine';
import { RouteError } from '../routing/route-error';
import {
  createRoutingService,
  findRoutingGraph,
  type RoutingDependencies,
  type RoutingService,
} from '../routing/routing.service';
import { describeTrack } from './describe-track';
import { addHighlights } from './highlights/highlights.service';
import { removeElevations } from '@vadrouille/domain/trails/create-trail-reply';
import {
  listMatchInputs,
  listUnmatchedTrailIds,
  type MatchInput,
  type MatchWrite,
  updateMatchedTrails,
} from './trail-ways.repository';

const BATCH_TRAIL_COUNT = 100;

/** After this many trails that end a new engine process, the engine itself is at fault. */
const MAX_FAILURE_COUNT = 5;

/** The precision with which the unmatched parts of a line are cut. */
const CUT_SPACING_M = 15;

interface MatchOptions {
  /** Restricts the work to one trail. */
  placeId?: string;
  reportProgress?: (message: string) => void;
}

type DescribedWrite = MatchWrite & ReturnType<typeof describeTrack>;

function extractUnmatchedLine(track: Track, { stretches }: TrailWays): Track {
  const parts: Track = [];
  let stretchIndex = 0;
  for (const { points, distancesM } of measureTrack(densifyTrack(track, CUT_SPACING_M))) {
    parts.push([]);
    points.forEach((point, index) => {
      const distanceM = distancesM[index] ?? 0;
      while ((stretches[stretchIndex]?.endM ?? Infinity) < distanceM) stretchIndex++;
      if (distanceM < (stretches[stretchIndex]?.startM ?? Infinity)) parts.at(-1)?.push(point);
      else if (parts.at(-1)?.length) parts.push([]);
    });
  }
  return simplifyTrack(parts.filter(({ length }) => length > 1));
}

async function matchTrail(routing: RoutingService, input: MatchInput): Promise<DescribedWrite> {
  const source = decodeTrack(input.trackData);
  const line = removeElevations(source.track);
  const ways = (await routing.matchTrack(line)) ?? undefined;
  return {
    placeId: input.placeId,
    previousTrackData: input.trackData,
    trackData: encodeTrack({ ...source, ways }),
    unmatchedLine: ways ? extractUnmatchedLine(line, ways) : null,
    ...describeTrack({ ...source, ways }),
  };
}

function saveMatches(database: Database, graphId: string, writes: DescribedWrite[]): Promise<void> {
  const placeIds = writes.map(({ placeId }) => placeId);
  return writePlaceBatch(database, placeIds, async (transaction) => {
    const savedIds = await updateMatchedTrails(transaction, graphId, writes);
    const savedWrites = writes.filter(({ placeId }) => savedIds.includes(placeId));
    await saveTrailSummaries(transaction, await addHighlights(transaction, savedWrites));
  });
}

/**
 * Matches the trails whose track or graph has changed, and regrades them. Resolves to the number of
 * trails that the engine failed on: they keep their state, and the next call retries them.
 */
export async function refreshTrailWays(
  dependencies: RoutingDependencies,
  { placeId, reportProgress }: MatchOptions = {},
): Promise<number> {
  const { database } = dependencies;
  const graph = await findRoutingGraph(database);
  const placeIds = graph ? await listUnmatchedTrailIds(database, graph.id, placeId) : [];
  if (!graph || placeIds.length === 0) return 0;
  reportProgress?.(`Matching trails to the path network: ${placeIds.length}`);

  let routing = createRoutingService(dependencies);
  let [savedCount, failureCount] = [0, 0];
  const tryMatch = (input: MatchInput): Promise<DescribedWrite | undefined> =>
    matchTrail(routing, input).catch((error: unknown) => {
      if (error instanceof RouteError) return undefined;
      throw error;
    });

  async function restartEngine(): Promise<void> {
    await routing.close();
    routing = createRoutingService(dependencies);
  }

  /** A crash fails every running task, so each of those is retried alone. */
  async function matchBatch(inputs: MatchInput[]): Promise<DescribedWrite[]> {
    const writes = await pMap(inputs, tryMatch, { concurrency: MAX_RUNNING_TASK_COUNT });
    if (writes.includes(undefined)) await restartEngine();
    for (const [index, input] of inputs.entries()) {
      if (failureCount >= MAX_FAILURE_COUNT) break;
      if ((writes[index] ??= await tryMatch(input))) continue;
      failureCount++;
      await restartEngine();
    }
    return writes.filter((write) => write !== undefined);
  }

  try {
    for (let start = 0; start < placeIds.length; start += BATCH_TRAIL_COUNT) {
      if (failureCount >= MAX_FAILURE_COUNT) break;
      const batchIds = placeIds.slice(start, start + BATCH_TRAIL_COUNT);
      const writes = await matchBatch(await listMatchInputs(database, batchIds));
      await saveMatches(database, graph.id, writes);
      savedCount += writes.length;
    }
  } finally {
    await routing.close();
  }
  return failureCount > 0 ? placeIds.length - savedCount : 0;
}
