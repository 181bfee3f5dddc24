import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { ClusterQuery } from '@vadrouille/domain/map/clusters';
import {
  createPointSetInSteps,
  type PointSet,
  replacePoints,
} from '@vadrouille/domain/map/point-set';
import type { PointSource } from '@vadrouille/domain/map/point-tree';
import { mergeCriteria, type QueryCriteria } from '@vadrouille/domain/search/query-criteria';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { createPlaceCriteria, listWeatherConditions } from '../places/place-conditions.sql';
import { readQuery } from '../places/query-reading.service';
import { readPoints } from './clusters.repository';
import { type ChangeCursor, readChangeCursor, readPlaceChanges } from './place-changes.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

export type PointQuery = Omit<ClusterQuery, 'bbox' | 'zoom'>;

interface PointSelection {
  query: PointQuery;
  today: string;
  /** The reading of `query.q`. */
  criteria: QueryCriteria;
}

/** The places that match `query`, with every write up to `cursor` unless `isStale`. */
export interface PointState extends PointSelection {
  pointSet: PointSet;
  cursor: ChangeCursor;
  /** True after a change that only a new load applies: a bulk write, or a new date of the scores. */
  isStale: boolean;
}

function readSelectedPoints(
  { database }: Dependencies,
  { query: { includeWeather, ...filter }, today, criteria }: PointSelection,
  positions?: Coordinates[],
): Promise<PointSource> {
  return readPoints(database, createPlaceCriteria(mergeCriteria(filter, criteria), today), {
    weatherDate: includeWeather ? today : undefined,
    positions,
  });
}

async function buildPointSet(source: PointSource): Promise<PointSet> {
  const steps = createPointSetInSteps(source);
  let step = steps.next();
  while (!step.done) {
    await setImmediate();
    step = steps.next();
  }
  return step.value;
}

export async function loadPointState(
  dependencies: Dependencies,
  query: PointQuery,
): Promise<PointState> {
  // Read first: a write during the load is then applied again, which is harmless.
  const cursor = await readChangeCursor(dependencies.database);
  const today = getParisDate(dependencies.clock.getNow());
  const { criteria } = await readQuery(dependencies.database, query, today);
  const selection = { query, today, criteria };
  const pointSet = await buildPointSet(await readSelectedPoints(dependencies, selection));
  return { ...selection, pointSet, cursor, isStale: false };
}

/** Applies the writes since `state`. Returns undefined if they change how its text is read. */
export async function updatePointState(
  dependencies: Dependencies,
  state: PointState,
): Promise<PointState | undefined> {
  const { query, criteria, pointSet } = state;
  const today = getParisDate(dependencies.clock.getNow());
  const usesScores = Boolean(query.includeWeather || query.favorableWeather);
  const includesWeather =
    usesScores ||
    listWeatherConditions(createPlaceCriteria(mergeCriteria(query, criteria), today)).length > 0;
  const { positions, isComplete, cursor } = await readPlaceChanges(
    dependencies.database,
    state.cursor,
    { includesWeather },
  );
  const isStale = state.isStale || !isComplete || (usesScores && today !== state.today);
  const nextState = { ...state, today, cursor, isStale };
  if (positions.length === 0 && today === state.today) return nextState;
  const reading = await readQuery(dependencies.database, query, today);
  if (!isDeepStrictEqual(reading.criteria, criteria)) return undefined;
  if (positions.length === 0) return nextState;
  const source = await readSelectedPoints(dependencies, nextState, positions);
  return { ...nextState, pointSet: replacePoints(pointSet, positions, source) };
}
