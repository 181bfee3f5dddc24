import { authorSchema } from '@vadrouille/domain/contributions/author';
import {
  BLOCKS_PER_HOUR,
  blockTargetSchema,
  coverReplacementsSchema,
} from '@vadrouille/domain/explorers/block';
import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';

import { getSignedInUser } from '../../http/access';
import { noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { blockUser, getCoverReplacements, listBlockedUsers, unblockUser } from './blocks.service';

const tags = ['explorers'];

export const registerBlockRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/me/blocks',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the users that I have blocked',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(authorSchema) },
      },
    },
    (request) => listBlockedUsers(dependencies, getSignedInUser(request).id, request.query),
  );

  server.get(
    '/me/cover-replacements',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Get the covers that my blocks replace, for places stored on the device',
        tags,
        response: { 200: coverReplacementsSchema },
      },
    },
    (request) => getCoverReplacements(dependencies, getSignedInUser(request).id),
  );

  server.post(
    '/me/blocks',
    {
      config: { access: 'account', rateLimit: { maxCount: BLOCKS_PER_HOUR, windowS: 3600 } },
      schema: {
        summary: 'Block a user',
        tags,
        body: blockTargetSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      const blockerId = getSignedInUser(request).id;
      await blockUser(dependencies, { blockerId, blockedId: request.body.userId });
      return reply.status(204).send();
    },
  );

  server.delete(
    '/me/blocks/:userId',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Unblock a user',
        tags,
        params: blockTargetSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      const blockerId = getSignedInUser(request).id;
      await unblockUser(dependencies, { blockerId, blockedId: request.params.userId });
      return reply.status(204).send();
    },
  );
};
