import { existsSync } from 'node:fs';
import path from 'node:path';

import pLimit from 'p-limit';

import { createCachedReader } from '../../../infrastructure/cached-reader';
import { getConnectionString } from '../../../infrastructure/database/database';
import type { ServerDependencies } from '../../../infrastructure/server-dependencies';
import { createCoverageError, ROUTE_ENDS, RouteError } from '../route-error';
import { getGraphsDirectory } from '../routing-directories';
import { findRoutingGraph } from '../routing.repository';
import type { RunTask, TaskInput, TaskName, TaskResult } from './engine-messages';
import { EngineProcess } from './engine-process';

const ENGINE_THREAD_COUNT = 4;

/** Twice the threads, so that no thread idles while a reply and the next task are in transit. */
export const MAX_RUNNING_TASK_COUNT = 2 * ENGINE_THREAD_COUNT;
export const MAX_QUEUED_TASK_COUNT = 64;

/** Where Valhalla cannot load, this keeps each request from starting a process. */
const RESTART_INTERVAL_MS = 5000;

export interface RoutingEngine {
  runTask: RunTask;
  close(): Promise<void>;
}

interface GraphSession {
  graphId: string;
  process: EngineProcess;
  startedAtMs: number;
  taskCount: number;
}

/** Starts Valhalla at the first task, and again whenever an import has replaced the graph. */
export function createRoutingEngine({
  database,
  clock,
  storageDirectory,
}: Pick<ServerDependencies, 'database' | 'clock' | 'storageDirectory'>): RoutingEngine {
  const readGraph = createCachedReader(clock, () => findRoutingGraph(database));
  const limit = pLimit(MAX_RUNNING_TASK_COUNT);
  const sessions = new Set<GraphSession>();
  let current: GraphSession | undefined;

  function getSession(graphId: string): GraphSession {
    const nowMs = clock.getNow().getTime();
    if (
      current?.graphId === graphId &&
      (!current.process.hasExited || Math.abs(nowMs - current.startedAtMs) < RESTART_INTERVAL_MS)
    ) {
      return current;
    }
    const graphDirectory = path.join(getGraphsDirectory(storageDirectory), graphId);
    // Valhalla would report every point as out of coverage.
    if (!existsSync(graphDirectory)) {
      throw new RouteError('routing_unavailable', `STORAGE_DIR lacks the graph (${graphId})`);
    }
    const environment = { DATABASE_URL: getConnectionString(database), GRAPH_DIR: graphDirectory };
    const process = new EngineProcess(environment, ENGINE_THREAD_COUNT);
    current = { graphId, process, startedAtMs: nowMs, taskCount: 0 };
    sessions.add(current);
    return current;
  }

  function closeReplacedSessions(): void {
    for (const session of sessions) {
      if (session === current || session.taskCount > 0) continue;
      sessions.delete(session);
      void session.process.terminate();
    }
  }

  return {
    async runTask<Name extends TaskName>(
      name: Name,
      input: TaskInput<Name>,
    ): Promise<TaskResult<Name>> {
      if (limit.pendingCount >= MAX_QUEUED_TASK_COUNT) {
        throw new RouteError('routing_busy', `${MAX_QUEUED_TASK_COUNT} routes are already queued`);
      }
      return limit(async () => {
        const graph = await readGraph();
        if (!graph) throw createCoverageError(ROUTE_ENDS);
        const session = getSession(graph.id);
        session.taskCount++;
        try {
          return await session.process.runTask(name, input);
        } finally {
          session.taskCount--;
          closeReplacedSessions();
        }
      });
    },
    async close(): Promise<void> {
      await Promise.all([...sessions].map((session) => session.process.terminate()));
    },
  };
}
