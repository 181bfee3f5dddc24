import type { Endpoint, Parsed } from '@vadrouille/domain/api/endpoint';
import { type EndpointName, ENDPOINTS, type Endpoints } from '@vadrouille/domain/api/endpoints';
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
import { fileSchema } from './multipart-body';

const noContentSchema = z.undefined().describe('No content');

type RouteRequest<Entry extends Endpoint> = FastifyRequest<{
  Params: Parsed<Entry, 'params'>;
  Querystring: Parsed<Entry, 'query'>;
  Body: Parsed<Entry, 'body'> & (Entry extends { isMultipart: true } ? { file: Buffer } : unknown);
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
export interface Route<Name extends EndpointName>
  extends
    Pick<FastifySchema, 'description'>,
    Pick<FastifyContextConfig, 'rateLimit' | 'ioBoundCostMs' | 'isNeverShed'>,
    Pick<RouteOptions, 'bodyLimit' | 'compress' | 'preValidation'> {
  summary: string;
  handler: (
    request: RouteRequest<Endpoints[Name]>,
    reply: FastifyReply,
  ) => RouteResult<Endpoints[Name]>;
}

function registerRoute<Name extends EndpointName>(
  server: FastifyInstance,
  name: Name,
  tags: string[],
  { handler, ...options }: Route<Name>,
): void {
  const endpoint: Endpoint = ENDPOINTS[name];
  const { method, path, access, params, query: querystring, status = 200 } = endpoint;
  const { summary, description, rateLimit, ioBoundCostMs, isNeverShed, ...rest } = options;
  const body = endpoint.isMultipart
    ? (endpoint.body as z.ZodObject).extend({ file: fileSchema })
    : endpoint.body;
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
      const result = await handler(request as RouteRequest<Endpoints[Name]>, reply.status(status));
      return status === 204 ? reply.send() : result;
    },
  });
}

/**
 * Serves the entries of the endpoint table that `routes` names, with their schemas, access rules and
 * success statuses. `tag` is their group in the OpenAPI document.
 */
export function registerRoutes(
  server: FastifyInstance,
  tag: string,
  routes: { [Name in EndpointName]?: Route<Name> },
): void {
  for (const [name, route] of Object.entries(routes)) {
    registerRoute(server, name as EndpointName, [tag], route as Route<EndpointName>);
  }
}

/** The routes of one module. */
export type RoutePlugin = FastifyPluginAsyncZod<ServerDependencies>;
