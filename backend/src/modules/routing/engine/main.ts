import { optimizeOrder } from '@vadrouille/domain/trips/optimize-order';
import { Actor } from '@valhallajs/valhallajs';

import { createCachedReader } from '../../../infrastructure/cached-reader';
import { systemClock } from '../../../infrastructure/clock';
import { createDatabase } from '../../../infrastructure/database/database';
import { isConnectionError } from '../../../infrastructure/database/database-errors';
import { createElevationSampler } from '../../elevation/elevation-sampler';
import { createElevationFiller } from '../../elevation/fill-elevation';
import { readRestrictionIndex } from '../closures/restriction-index';
import { computeDrives } from '../compute-drives';
import { computeDurationMatrix } from '../compute-duration-matrix';
import { computeRoute } from '../compute-route';
import { computeLoops } from '../loops/compute-loops';
import { RouteError } from '../route-error';
import { matchTrack } from '../ways/match-track';
import { openWayTables } from '../ways/way-table';
import type {
  EngineEnvironment,
  TaskInput,
  TaskName,
  TaskReply,
  TaskRequest,
  TaskResult,
} from './engine-messages';
import { type ValhallaAction, ValhallaError, type ValhallaReplies } from './valhalla-api';
import { createValhallaConfig } from './valhalla-config';

const { DATABASE_URL, GRAPH_DIR } = process.env as EngineEnvironment;
const actor = new Actor(createValhallaConfig(GRAPH_DIR));
const database = createDatabase(DATABASE_URL);
const sampler = createElevationSampler(database);
const readFiller = createCachedReader(systemClock, () => createElevationFiller(database, sampler));

/** A native call cannot be cancelled, and `process.exit` would wait for it. */
function killProcess(): void {
  process.kill(process.pid, 'SIGKILL');
}

async function callValhalla<Action extends ValhallaAction>(
  action: Action,
  request: object,
): Promise<ValhallaReplies[Action]> {
  try {
    const reply: unknown = await actor[action](request);
    return reply as ValhallaReplies[Action];
  } catch (error) {
    const { message, code } = error as Error & { code?: number };
    throw new ValhallaError(message, code);
  }
}

const context = {
  callValhalla,
  restrictions: readRestrictionIndex(GRAPH_DIR),
  findWay: openWayTables(GRAPH_DIR),
  database,
  readFiller,
};

const TASKS: { [Name in TaskName]: (input: TaskInput<Name>) => Promise<TaskResult<Name>> } = {
  computeRoute: async (query) => Buffer.from(JSON.stringify(await computeRoute(context, query))),
  orderStops: async (query) => optimizeOrder(await computeDurationMatrix(context, query)),
  computeDrives: (query) => computeDrives(context, query),
  computeLoops: (query) => computeLoops(context, query),
  matchTrack: (track) => matchTrack(context, track),
};

function serializeFailure(error: Error): Omit<TaskReply, 'id'> {
  if (error instanceof RouteError) {
    return { routeError: { code: error.code, message: error.message, fields: error.fields } };
  }
  return isConnectionError(error)
    ? { routeError: { code: 'routing_unavailable', message: 'The database is unreachable' } }
    : { errorStack: error.stack ?? String(error) };
}

async function handleRequest<Name extends TaskName>({
  id,
  name,
  input,
}: TaskRequest<Name>): Promise<TaskReply> {
  try {
    return { id, result: await TASKS[name](input) };
  } catch (error) {
    return { id, ...serializeFailure(error as Error) };
  }
}

process.on('message', (request: TaskRequest) => {
  void handleRequest(request).then((reply) => process.send?.(reply));
});
// A signal to the process group must not end the tasks that the server is still waiting for.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', killProcess);
