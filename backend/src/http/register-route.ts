import type { Endpoint, Parsed } from '@vadrouille/domain/api/endpoint';
import type {
  FastifyContextConfig,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteOptions,
} from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerDependencies } from '../infrastructure/server-dependencies';

const noContentSchema = z.undefined().describe('No content');

type RouteRequest<Entry extends Endpoint> = FastifyRequest<{
  Params: Parsed<Entry, 'params'>;
  Querystring: Parsed<Entry, 'query'>;
  Body: Parsed<Entry, 'body'>;
}> &
  (Entry['access'] extends 'visitor' ? unknown : { user: NonNullable<FastifyRequest['user']> });

/**
 * A `Buffer` is a reply that is already serialized. Without a `reply` schema, the handler sends a
 * file itself, or its result is discarded (204).
 */
type RouteResult<Entry> = Entry extends { reply: unknown }
  ? Parsed<Entry, 'reply'> | Promise<Parsed<Entry, 'reply'> | Buffer>
  : unknown;

/** The options that the app has no use for, and that the endpoint table therefore omits. */
interface ServerOptions<Entry extends Endpoint>
  extends
    Pick<FastifySchema, 'description'>,
    Pick<FastifyContextConfig, 'rateLimit' | 'ioBoundCostMs' | 'isNeverShed'>,
    Pick<RouteOptions, 'bodyLimit' | 'compress' | 'preValidation'> {
  summary: string;
  tags: string[];
  handler: (request: RouteRequest<Entry>, reply: FastifyReply) => RouteResult<Entry>;
}

/** Serves an entry of the endpoint table, with its schemas, access rule and success status. */
export function registerRoute<Entry extends Endpoint>(
  server: FastifyInstance,
  endpoint: Entry,
  { handler, ...options }: ServerOptions<NoInfer<Entry>>,
): void {
  const { method, path, access, params, query: querystring, body, status = 200 } = endpoint;
  const { summary, description, tags, rateLimit, ioBoundCostMs, isNeverShed, ...rest } = options;
  const consumes = endpoint.isMultipart && ['multipart/form-data'];
  const replySchema = status === 204 ? noContentSchema : endpoint.reply;
  const response = replySchema && !endpoint.isText && { [status]: replySchema };
  const schema = { summary, description, tags, consumes, params, querystring, body, response };
  server.route({
    ...rest,
    method,
    url: path,
    config: { access, rateLimit, ioBoundCostMs, isNeverShed },
    // Fastify warns about a schema part that is present and undefined.
    schema: Object.fromEntries(Object.entries(schema).filter(([, value]) => value)),
    handler: async (request, reply) => {
      const result = await handler(request as RouteRequest<Entry>, reply.status(status));
      return status === 204 ? reply.send() : result;
    },
  });
}

/** The routes of one module. */
export type RoutePlugin = FastifyPluginAsyncZod<ServerDependencies>;
