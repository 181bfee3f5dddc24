import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { BLOCKS_PER_HOUR } from '@vadrouille/domain/explorers/block';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { blockUser, getCoverReplacements, listBlockedUsers, unblockUser } from './blocks.service';

const tags = ['explorers'];

export const registerBlockRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.listBlockedUsers, {
    summary: 'List the users that I have blocked',
    tags,
    handler: ({ query, user }) => listBlockedUsers(dependencies, user.id, query),
  });

  registerRoute(server, ENDPOINTS.getCoverReplacements, {
    summary: 'Get the covers that my blocks replace, for places stored on the device',
    tags,
    handler: ({ user }) => getCoverReplacements(dependencies, user.id),
  });

  registerRoute(server, ENDPOINTS.blockUser, {
    summary: 'Block a user',
    tags,
    rateLimit: { maxCount: BLOCKS_PER_HOUR, windowS: 3600 },
    handler: ({ body, user }) =>
      blockUser(dependencies, { blockerId: user.id, blockedId: body.userId }),
  });

  registerRoute(server, ENDPOINTS.unblockUser, {
    summary: 'Unblock a user',
    tags,
    handler: ({ params, user }) =>
      unblockUser(dependencies, { blockerId: user.id, blockedId: params.userId }),
  });
};
