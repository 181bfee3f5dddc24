import type { RouteQuery } from '@vadrouille/domain/routing/route';
import type { StopOrder, StopOrderRequest } from '@vadrouille/domain/trips/stop-order';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import type { ServerDependencies } from '../../server-dependencies';
import type { Drive, DrivesQuery } from './compute-drives';
import { createRoutingEngine } from './engine/routing-engine';
import { RouteError } from './route-error';

export interface RoutingService {
  /** Resolves to a `Route` as JSON. */
  findRoute(query: RouteQuery): Promise<Buffer>;
  orderStops(request: StopOrderRequest): Promise<StopOrder>;
  /** Every drive is `unknown` while the engine has no graph, is busy or is down. */
  listDrives(query: DrivesQuery): Promise<Drive[]>;
  close(): Promise<void>;
}

export function createRoutingService(dependencies: ServerDependencies): RoutingService {
  const engine = createRoutingEngine(dependencies);
  const getToday = (): string => getParisDate(dependencies.clock.getNow());
  return {
    findRoute: ({ date = getToday(), ...query }) =>
      engine.runTask('computeRoute', { ...query, date, isDemo: dependencies.isDemoCatalogue }),
    orderStops: ({ date = getToday(), ...request }) =>
      engine.runTask('orderStops', { ...request, date }),
    listDrives: (query) =>
      engine.runTask('computeDrives', query).catch((error: unknown) => {
        if (!(error instanceof RouteError)) throw error;
        return query.targets.map((): Drive => 'unknown');
      }),
    close: () => engine.close(),
  };
}
