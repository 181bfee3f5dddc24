import {
  CODE_REQUESTS_PER_IP,
  SIGN_IN_LIMIT_WINDOW_S,
  VERIFICATIONS_PER_IP,
} from '@vadrouille/domain/accounts/limits';
import {
  codeRequestSchema,
  codeVerificationSchema,
  sessionSchema,
} from '@vadrouille/domain/accounts/sign-in';

import { getSignedInUser } from '../../http/access';
import { noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { endSession } from './sessions.service';
import { requestSignInCode, verifySignInCode } from './sign-in.service';

export const registerAuthRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/auth/request',
    {
      config: {
        access: 'visitor',
        rateLimit: { maxCount: CODE_REQUESTS_PER_IP, windowS: SIGN_IN_LIMIT_WINDOW_S },
      },
      schema: {
        summary: 'Mail a sign-in code',
        description: 'The reply is the same whether or not the address has an account.',
        tags: ['accounts'],
        body: codeRequestSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await requestSignInCode(dependencies, request.body);
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: {
        access: 'visitor',
        rateLimit: { maxCount: VERIFICATIONS_PER_IP, windowS: SIGN_IN_LIMIT_WINDOW_S },
      },
      schema: {
        summary: 'Exchange a sign-in code for a session',
        description: 'A refusal is a 422 whose `fields.code` is `wrong_code` or `expired_code`.',
        tags: ['accounts'],
        body: codeVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => verifySignInCode(dependencies, request.body),
  );

  server.post(
    '/auth/sign-out',
    {
      config: { access: 'account' },
      schema: { summary: 'End this session', tags: ['accounts'], response: noContentResponse },
    },
    async (request, reply) => {
      await endSession(dependencies, getSignedInUser(request));
      return reply.status(204).send();
    },
  );
};
