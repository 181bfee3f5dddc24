import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { getRequestOrigin } from '../../http/client-network';
import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { limitCodeRequest, limitVerification } from './network-limits.service';
import { endSession } from './sessions.service';
import { requestSignInCode, verifySignInCode } from './sign-in.service';

export const registerAuthRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.requestSignInCode, {
    summary: 'Mail a sign-in code',
    description: 'The reply is the same whether or not the address has an account.',
    tags: ['accounts'],
    ioBoundCostMs: 10,
    handler: (request) =>
      limitCodeRequest(dependencies, getRequestOrigin(dependencies, request), () =>
        requestSignInCode(dependencies, request.body),
      ),
  });

  registerRoute(server, ENDPOINTS.verifySignInCode, {
    summary: 'Exchange a sign-in code for a session',
    description: 'A refusal is a 422 whose `fields.code` is `wrong_code` or `expired_code`.',
    tags: ['accounts'],
    handler: (request) =>
      limitVerification(dependencies, getRequestOrigin(dependencies, request), () =>
        verifySignInCode(dependencies, request.body),
      ),
  });

  registerRoute(server, ENDPOINTS.signOut, {
    summary: 'End this session',
    tags: ['accounts'],
    handler: ({ user }) => endSession(dependencies, user),
  });
};
