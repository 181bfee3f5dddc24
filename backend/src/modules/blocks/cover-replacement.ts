import { replaceCoverUrl } from '@vadrouille/domain/explorers/block';
import type { FastifyInstance } from 'fastify';

import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getCoverReplacements } from './blocks.service';

const THUMBNAIL_PROPERTY_PATTERN = /(?<="thumbnailUrl":)"([^"]+)"/g;

/**
 * Replaces the covers by blocked users in every reply of a `visitor` route, so that searches and
 * their caches need not know the viewer.
 */
export function registerCoverReplacement(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  server.addHook('onSend', async ({ user, routeOptions }, _reply, body) => {
    if (!user || routeOptions.config.access !== 'visitor') return body;
    if (typeof body !== 'string' || body.search(THUMBNAIL_PROPERTY_PATTERN) < 0) return body;
    const replacements = await getCoverReplacements(dependencies, user.id);
    return body.replace(THUMBNAIL_PROPERTY_PATTERN, (_match, url: string) =>
      JSON.stringify(replaceCoverUrl(replacements, url)),
    );
  });
}
