import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@vadrouille/domain/http/error-response';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import packageManifest from '../../package.json' with { type: 'json' };

/** Serves the OpenAPI document of every route registered after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Vadrouille API', version: packageManifest.version },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response ?? {}), default: errorResponseSchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
