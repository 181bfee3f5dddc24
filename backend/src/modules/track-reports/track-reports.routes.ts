import { WALK_MAX_POINT_COUNT } from '@vadrouille/domain/walks/limits';

import { HttpError } from '../../http/http-error';
import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { createRedactedError } from '../../infrastructure/crash-reporter';
import { isConnectionError } from '../../infrastructure/database/database-errors';
import { getRoutingService } from '../routing/routing.service';
import { computeTrackReport } from './track-reports.service';

/** Three numbers at full precision, with their punctuation. */
const POINT_MAX_BYTES = 64;

/** An open walk asks again every 15 minutes. */
const REPORT_RATE_LIMIT = { maxCount: 240, windowS: 3600 };

/** The error handler logs an error's message and fields, in which a position can be quoted. */
function throwRedactedError(error: NodeJS.ErrnoException): never {
  if (error instanceof HttpError || isConnectionError(error)) throw error;
  throw createRedactedError({ type: error.name, code: error.code, stack: error.stack });
}

export const registerTrackReportRoutes: RoutePlugin = async (server, dependencies) => {
  const routing = getRoutingService(server, dependencies);
  registerRoutes(server, 'trails', {
    computeTrackReport: {
      summary: 'Compute the elevation, ways, weather and conditions of a private track',
      description: 'The track is neither stored, cached nor logged.',
      bodyLimit: WALK_MAX_POINT_COUNT * POINT_MAX_BYTES,
      rateLimit: REPORT_RATE_LIMIT,
      handler: ({ body }, reply) => {
        reply.header('Cache-Control', 'no-store');
        return computeTrackReport(dependencies, routing, body).catch(throwRedactedError);
      },
    },
  });
};
