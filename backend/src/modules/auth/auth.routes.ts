import { getRequestOrigin } from '../../http/client-network';
import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { limitCodeRequest, limitVerification } from './network-limits.service';
import { endSession } from './sessions.service';
import { requestSignInCode, verifySignInCode } from './sign-in.service';

export const registerAuthRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'accounts', {
    requestSignInCode: {
      summary: 'Mail a sign-in code',
      description: 'The reply is the same whether or not the address has an account.',
      ioBoundCostMs: 10,
      handler: (request) =>
        limitCodeRequest(dependencies, getRequestOrigin(dependencies, request), () =>
          requestSignInCode(dependencies, request.body),
        ),
    },
    verifySignInCode: {
      summary: 'Exchange a sign-in code for a session',
      description: 'A failure is a 422 whose `fields.code` is `wrong_code` or `expired_code`.',
      handler: (request) =>
        limitVerification(dependencies, getRequestOrigin(dependencies, request), () =>
          verifySignInCode(dependencies, request.body),
        ),
    },
    signOut: {
      summary: 'End this session',
      handler: ({ user }) => endSession(dependencies, user),
    },
  });
};
