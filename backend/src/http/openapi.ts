import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@vadrouille/domain/http/error-response';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import packageManifest from '../../package.json' with { type: 'json' };

const SESSION_REQUIREMENT: Record<string, string[]> = { session: [] };

/** Serves the OpenAPI document of every route registered after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vadrouille API', version: packageManifest.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response ?? {}), default: errorResponseSchema };
      const access = route.route.config?.access;
      // An empty requirement makes the session optional.
      const security = access === 'visitor' ? [{}, SESSION_REQUIREMENT] : [SESSION_REQUIREMENT];
      const schema = { ...route.schema, response, security, 'x-access': access };
      return jsonSchemaTransform({ ...route, schema });
    },
  });
  let document: Buffer | undefined;
  server.get('/openapi.json', { schema: { hide: true } }, (_request, reply) => {
    document ??= Buffer.from(JSON.stringify(server.swagger()));
    return reply.type('application/json; charset=utf-8').send(document);
  });
}
