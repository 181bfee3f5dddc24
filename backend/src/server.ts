import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import { loadShorelines } from './geography/shorelines';
import { loadTideIndex } from './geography/tide-stations';
import { registerAccessControl, registerAuthentication } from './http/access';
import { registerAdmissionControl } from './http/admission/admission-control';
import { registerUploadQuota } from './http/admission/upload-quota';
import { getProxyTrust, registerProxyWarnings } from './http/client-network';
import { handleError } from './http/error-handler';
import { registerJsonParser } from './http/json-body';
import { registerOpenApi } from './http/openapi';
import { logRequest } from './http/request-log';
import { setSecurityHeaders } from './http/security-headers';
import { compileSerializer, compileValidator } from './http/validation';
import { registerWebApp } from './http/web-app';
import { OperatorError } from './infrastructure/operator-error';
import type { ServerDependencies } from './infrastructure/server-dependencies';
import { authenticateToken } from './modules/auth/sessions.service';
import { registerCoverReplacement } from './modules/blocks/cover-replacement';
import { registerStorageMonitor } from './modules/health/storage-monitor';
import { registerAppLinkRoutes } from './modules/link-previews/app-links.routes';
import { registerLinkPreviewRoute } from './modules/link-previews/link-preview.routes';
import { registerLiveRoute } from './modules/notifications/live.routes';
import { registerTileSource } from './modules/tiles/tiles.routes';
import { ROUTE_PLUGINS } from './route-list';

const PREFLIGHT_MAX_AGE_S = 86_400;

/** The time to receive a request. Fastify's default is none, which keeps a stalled upload in memory. */
const REQUEST_TIMEOUT_MS = 300_000;

/** Parsing JSON blocks the event loop. A route that takes a file sets its own limit. */
const BODY_LIMIT_BYTES = 100_000;

/** Builds the HTTP server. The caller listens, and closes the dependencies after the server. */
export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = fastify({
    loggerInstance,
    // Fastify's own request lines contain the whole URL, so `logRequest` replaces them.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: getProxyTrust(dependencies),
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: handleError,
  });
  registerJsonParser(server);
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.addHook('onRequest', setSecurityHeaders);
  server.addHook('onResponse', logRequest);

  // Any origin is safe, since the API uses no cookies.
  await server.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Content-Range', 'ETag', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_S,
  });
  await server.register(compress, { globalDecompression: false });
  registerProxyWarnings(server, dependencies);
  // Admission needs the user, and precedes access control so it also throttles rejected requests.
  registerAuthentication(server, (token) => authenticateToken(dependencies, token));
  registerAdmissionControl(server);
  registerAccessControl(server, dependencies);
  registerCoverReplacement(server, dependencies);
  registerUploadQuota(server);
  registerStorageMonitor(server, dependencies);
  registerTileSource(server, dependencies);
  await registerOpenApi(server);

  await registerLiveRoute(server, dependencies);
  for (const routePlugin of ROUTE_PLUGINS) await server.register(routePlugin, dependencies);
  const { phoneApps, webDirectory } = dependencies;
  await registerWebApp(server, webDirectory);
  if (phoneApps) registerAppLinkRoutes(server, phoneApps);
  if (webDirectory) registerLinkPreviewRoute(server, dependencies, webDirectory);
  return server;
}

export async function startListening(
  server: FastifyInstance,
  { HOST, PORT }: { HOST: string; PORT: number },
): Promise<void> {
  await server.ready();
  loadShorelines();
  loadTideIndex();
  try {
    await server.listen({ host: HOST, port: PORT });
  } catch (error) {
    throw new OperatorError(
      `Cannot listen on HOST (${HOST}) and PORT (${PORT}): ${(error as Error).message}`,
    );
  }
}
