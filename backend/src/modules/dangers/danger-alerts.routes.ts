import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { updateAlertPosition } from './danger-alerting.service';

export const registerDangerAlertRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.updateAlertPosition, {
    summary: "Register this device's position for danger alerts. Ignored unless opted in",
    description: 'Each active danger within 10 km then sends its alert, once per user.',
    tags: ['notifications'],
    rateLimit: { maxCount: 120, windowS: 3600 },
    handler: ({ body, user: { id, sessionId } }) =>
      updateAlertPosition(dependencies, id, { sessionId, position: body }),
  });
};
