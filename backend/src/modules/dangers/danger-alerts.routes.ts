import { alertPositionSchema } from '@vadrouille/domain/notifications/alert-position';

import { getSignedInUser } from '../../http/access';
import { noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { updateAlertPosition } from './danger-alerting.service';

export const registerDangerAlertRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/me/alert-position',
    {
      config: { access: 'account', rateLimit: { maxCount: 120, windowS: 3600 } },
      schema: {
        summary: "Register this device's position for danger alerts. Ignored unless opted in",
        description: 'Each active danger within 10 km then sends its alert, once per user.',
        tags: ['notifications'],
        body: alertPositionSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      const { id, sessionId } = getSignedInUser(request);
      await updateAlertPosition(dependencies, id, { sessionId, position: request.body });
      return reply.status(204).send();
    },
  );
};
