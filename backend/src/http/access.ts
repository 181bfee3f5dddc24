import type { AccessRule } from '@vadrouille/domain/api/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { ServerDependencies } from '../infrastructure/server-dependencies';
import { getClientNetwork, getRequestOrigin } from './client-network';
import { ForbiddenError, UnauthorizedError } from './http-error';
import { consumeNetworkLimit } from './rate-limits/network-limit';
import { consumeRateLimit, type RateLimit } from './rate-limits/rate-limit';
import { isProfileComplete, type SessionUser } from './session-user';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
    /** Counted per user, or per IP address for a visitor. */
    rateLimit?: RateLimit;
  }
  interface FastifyRequest {
    /** Null for a visitor, and on every route that declares no `access`. */
    user: SessionUser | null;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Identifies the subject of a limit: the user, or a visitor's network. */
export function getClientKey(request: FastifyRequest): string {
  return request.user?.id ?? getClientNetwork(request);
}

function assertAccess({ user }: FastifyRequest, access: AccessRule): void {
  if (access === 'visitor') return;
  if (!user) throw new UnauthorizedError();
  if (access === 'account') return;
  if (access === 'moderator' && user.role !== 'moderator') {
    throw new ForbiddenError('forbidden', 'This route requires the moderator role');
  }
  if (user.suspensionReason !== null) {
    throw new ForbiddenError('account_suspended', 'The account is suspended');
  }
  if (!isProfileComplete(user)) {
    throw new ForbiddenError(
      'profile_incomplete',
      'Set displayName and acceptsTerms with PATCH /me first',
    );
  }
}

/** Sets `request.user` on each route that declares `config.access`. */
export function registerAuthentication(
  server: FastifyInstance,
  findUser: (token: string) => Promise<SessionUser | null>,
): void {
  server.decorateRequest('user', null);
  server.addHook('onRequest', async (request) => {
    if (!request.routeOptions.config.access) return;
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.user = await findUser(token);
  });
}

/** Enforces each route's `config.access` and `config.rateLimit` before its body is read. */
export function registerAccessControl(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  server.addHook('onRequest', async (request, reply) => {
    const { access, rateLimit, method, url } = request.routeOptions.config;
    if (!access) return;
    if (access !== 'visitor') reply.header('Cache-Control', 'no-store');
    assertAccess(request, access);
    if (!rateLimit) return;
    const key = `${method} ${url}`;
    if (request.user) {
      await consumeRateLimit(dependencies, { ...rateLimit, key: `${key} ${request.user.id}` });
    } else {
      const origin = getRequestOrigin(dependencies, request);
      await consumeNetworkLimit(dependencies, origin, { ...rateLimit, key });
    }
  });
}
