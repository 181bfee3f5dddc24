import type { RouteErrorCode } from '@vadrouille/domain/routing/route';

import { HttpError } from '../../http/http-error';

export const ROUTE_ENDS = ['from', 'to'] as const;
export type RouteEnd = (typeof ROUTE_ENDS)[number];

const STATUS_CODES: Record<RouteErrorCode, number> = {
  no_route: 422,
  route_too_long: 422,
  route_unconnected: 422,
  route_closed: 422,
  routing_busy: 503,
  routing_unavailable: 503,
};

export class RouteError extends HttpError {
  declare readonly code: RouteErrorCode;

  constructor(code: RouteErrorCode, message: string, fields?: Record<string, string>) {
    super(STATUS_CODES[code], code, message, fields);
    if (code === 'routing_busy') this.headers['Retry-After'] = '1';
  }
}

export function createCoverageError(ends: readonly RouteEnd[]): RouteError {
  return new RouteError(
    'no_route',
    `The imported road network has no usable way near "${ends.join('" and "')}"`,
    Object.fromEntries(ends.map((end) => [end, 'out_of_coverage'])),
  );
}
