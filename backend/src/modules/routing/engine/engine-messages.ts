import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Loop } from '@vadrouille/domain/routing/loop';
import type { Track } from '@vadrouille/domain/trails/track';
import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';
import type { StopOrder } from '@vadrouille/domain/trips/stop-order';

import type { Drive, DrivesQuery } from '../compute-drives';
import type { DatedLoopQuery } from '../loops/compute-loops';
import type { RouteError } from '../route-error';
import type { DatedRouteQuery, TravelConditions } from '../valhalla-request';

export type EngineEnvironment = Record<'DATABASE_URL' | 'GRAPH_DIR', string>;

/** The tasks that the engine process runs. */
interface EngineTasks {
  /** The result is a `Route` as JSON, which the API sends without parsing it. */
  computeRoute: { input: DatedRouteQuery & { isDemo: boolean }; result: Buffer };
  orderStops: { input: TravelConditions & { stops: Coordinates[] }; result: StopOrder };
  computeDrives: { input: DrivesQuery; result: Drive[] };
  computeLoops: { input: DatedLoopQuery; result: Loop[] };
  matchTrack: { input: Track; result: TrailWays | null };
}
export type TaskName = keyof EngineTasks;
export type TaskInput<Name extends TaskName> = EngineTasks[Name]['input'];
export type TaskResult<Name extends TaskName> = EngineTasks[Name]['result'];

export type RunTask = <Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
) => Promise<TaskResult<Name>>;

export interface TaskRequest<Name extends TaskName = TaskName> {
  id: number;
  name: Name;
  input: TaskInput<Name>;
}

/** Has one of `result`, `routeError` and `errorStack`. */
export interface TaskReply {
  id: number;
  result?: unknown;
  routeError?: Pick<RouteError, 'code' | 'message' | 'fields'>;
  errorStack?: string;
}
