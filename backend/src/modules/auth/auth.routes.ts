import {
  codeRequestSchema,
  codeVerificationSchema,
  sessionSchema,
} from '@vadrouille/domain/accounts/sign-in';

import { getSignedInUser } from '../../http/access';
import { getRequestOrigin } from '../../http/client-network';
import { noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { limitCodeRequest, limitVerification } from './network-limits.service';
import { endSession } from './sessions.service';
import { requestSignInCode, verifySignInCode } from './sign-in.service';

export const registerAuthRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/auth/request',
    {
      config: { access: 'visitor', isIoBound: true },
      schema: {
        summary: 'Mail a sign-in code',
        description: 'The reply is the same whether or not the address has an account.',
        tags: ['accounts'],
        body: codeRequestSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await limitCodeRequest(dependencies, getRequestOrigin(dependencies, request), () =>
        requestSignInCode(dependencies, request.body),
      );
      return reply.status(204).send();
    },
  );

  server.post(
    '/auth/verify',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Exchange a sign-in code for a session',
        description: 'A refusal is a 422 whose `fields.code` is `wrong_code` or `expired_code`.',
        tags: ['accounts'],
        body: codeVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) =>
      limitVerification(dependencies, getRequestOrigin(dependencies, request), () =>
        verifySignInCode(dependencies, request.body),
      ),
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
