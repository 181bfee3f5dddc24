import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { RouteQuery } from '@vadrouille/domain/routing/route';
import type { StopOrder } from '@vadrouille/domain/trips/stop-order';

import type { RouteError } from '../route-error';

export type EngineEnvironment = Record<'DATABASE_URL' | 'GRAPH_DIR', string>;

/** The tasks that the engine process runs. */
interface EngineTasks {
  /** The result is a `Route` as JSON, which the API sends without parsing it. */
  computeRoute: { input: RouteQuery & { isDemo: boolean }; result: Buffer };
  orderStops: { input: Coordinates[]; result: StopOrder };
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
