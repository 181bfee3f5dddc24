import type { LoopList, LoopQuery } from '@vadrouille/domain/routing/loop';
import type { RouteQuery } from '@vadrouille/domain/routing/route';
import type { Track } from '@vadrouille/domain/trails/track';
import type { TrailWays } from '@vadrouille/domain/trails/trail-ways';
import type { StopOrder, StopOrderRequest } from '@vadrouille/domain/trips/stop-order';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import type { Drive, DrivesQuery } from './compute-drives';
import { createRoutingEngine } from './engine/routing-engine';
import { RouteError } from './route-error';

export { findRoutingGraph, replaceRoutingGraph } from './routing.repository';

/** A search for loops costs as much as many routes, so it leaves most of the engine to them. */
const MAX_RUNNING_LOOP_COUNT = 2;
const MAX_QUEUED_LOOP_COUNT = 16;

export interface RoutingService {
  /** Resolves to a `Route` as JSON. */
  findRoute(query: RouteQuery): Promise<Buffer>;
  listLoops(query: LoopQuery): Promise<LoopList>;
  orderStops(request: StopOrderRequest): Promise<StopOrder>;
  /** Every drive is `unknown` while the engine has no graph, is busy or is down. */
  listDrives(query: DrivesQuery): Promise<Drive[]>;
  /** Resolves to null when no part of `track` is on the path network. It stores nothing. */
  matchTrack(track: Track): Promise<TrailWays | null>;
  close(): Promise<void>;
}

export type RoutingDependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'storageDirectory'
>;

/** Has an engine process of its own, until it is closed. A route uses `getRoutingService`. */
export function createRoutingService(
  dependencies: RoutingDependencies & { isDemoCatalogue?: boolean },
): RoutingService {
  const { isDemoCatalogue: isDemo = false } = dependencies;
  const engine = createRoutingEngine(dependencies);
  const getToday = (): string => getParisDate(dependencies.clock.getNow());
  const limitLoops = pLimit(MAX_RUNNING_LOOP_COUNT);
  return {
    findRoute: ({ date = getToday(), ...query }) =>
      engine.runTask('computeRoute', { ...query, date, isDemo }),
    async listLoops({ date = getToday(), ...query }) {
      if (limitLoops.pendingCount >= MAX_QUEUED_LOOP_COUNT) {
        throw new RouteError('routing_busy', `${MAX_QUEUED_LOOP_COUNT} loops are already queued`);
      }
      const items = await limitLoops(() => engine.runTask('computeLoops', { ...query, date }));
      return { items, isDemo };
    },
    orderStops: ({ date = getToday(), ...request }) =>
      engine.runTask('orderStops', { ...request, date }),
    listDrives: (query) =>
      engine.runTask('computeDrives', query).catch((error: unknown) => {
        if (!(error instanceof RouteError)) throw error;
        return query.targets.map((): Drive => 'unknown');
      }),
    matchTrack: (track) => engine.runTask('matchTrack', track),
    close: () => engine.close(),
  };
}

const servicesByHttpServer = new WeakMap<object, RoutingService>();

/** The plugins of one server share a service, and so one engine process. It closes with them. */
export function getRoutingService(
  server: Pick<FastifyInstance, 'server' | 'addHook'>,
  dependencies: ServerDependencies,
): RoutingService {
  const existingService = servicesByHttpServer.get(server.server);
  if (existingService) return existingService;
  const service = createRoutingService(dependencies);
  servicesByHttpServer.set(server.server, service);
  server.addHook('onClose', () => service.close());
  return service;
}
