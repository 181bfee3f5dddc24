import { BLOCKS_PER_HOUR } from '@vadrouille/domain/explorers/block';

import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { blockUser, getCoverReplacements, listBlockedUsers, unblockUser } from './blocks.service';

export const registerBlockRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'explorers', {
    listBlockedUsers: {
      summary: 'List the users that I have blocked',
      handler: ({ query, user }) => listBlockedUsers(dependencies, user.id, query),
    },
    getCoverReplacements: {
      summary: 'Get the covers that my blocks replace, for places stored on the device',
      handler: ({ user }) => getCoverReplacements(dependencies, user.id),
    },
    blockUser: {
      summary: 'Block a user',
      rateLimit: { maxCount: BLOCKS_PER_HOUR, windowS: 3600 },
      handler: ({ body, user }) =>
        blockUser(dependencies, { blockerId: user.id, blockedId: body.userId }),
    },
    unblockUser: {
      summary: 'Unblock a user',
      handler: ({ params, user }) =>
        unblockUser(dependencies, { blockerId: user.id, blockedId: params.userId }),
    },
  });
};
