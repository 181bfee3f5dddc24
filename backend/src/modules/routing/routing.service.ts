import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { RouteQuery } from '@vadrouille/domain/routing/route';
import type { StopOrder } from '@vadrouille/domain/trips/stop-order';

import type { ServerDependencies } from '../../server-dependencies';
import { createRoutingEngine } from './engine/routing-engine';

export interface RoutingService {
  /** Resolves to a `Route` as JSON. */
  findRoute(query: RouteQuery): Promise<Buffer>;
  orderStops(stops: Coordinates[]): Promise<StopOrder>;
  close(): Promise<void>;
}

export function createRoutingService(dependencies: ServerDependencies): RoutingService {
  const engine = createRoutingEngine(dependencies);
  return {
    findRoute: (query) =>
      engine.runTask('computeRoute', { ...query, isDemo: dependencies.isDemoCatalogue }),
    orderStops: (stops) => engine.runTask('orderStops', stops),
    close: () => engine.close(),
  };
}
