import { roundToTenth } from '@vadrouille/domain/math/round-to-tenth';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

/** Logs the route pattern and never the URL: query strings and tile paths reveal positions. */
export function logRequest(
  request: FastifyRequest,
  reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: roundToTenth(reply.elapsedTime),
    },
    'Request completed',
  );
  done();
}
