import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { DANGER_REPORTS_PER_HOUR } from '@vadrouille/domain/dangers/limits';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { updateAlertPosition } from './danger-alerting.service';
import { createDanger } from './danger-creation.service';
import { listDangers, listPlaceDangers, resolveDanger } from './dangers.service';

const tags = ['dangers'];

export const registerDangerRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.updateAlertPosition, {
    summary: "Register this device's position for danger alerts. Ignored unless opted in",
    description: 'Each active danger within 10 km then sends its alert, once per user.',
    tags: ['notifications'],
    rateLimit: { maxCount: 120, windowS: 3600 },
    handler: ({ body, user: { id, sessionId } }) =>
      updateAlertPosition(dependencies, id, { sessionId, position: body }),
  });

  registerRoute(server, ENDPOINTS.createDanger, {
    summary: 'Report a danger',
    tags,
    rateLimit: { maxCount: DANGER_REPORTS_PER_HOUR, windowS: 3600 },
    handler: ({ body, user }) => createDanger(dependencies, user.id, body),
  });

  registerRoute(server, ENDPOINTS.listDangers, {
    summary: 'List the active dangers in a box, newest first',
    tags,
    handler: ({ query, user }) => listDangers(dependencies, query, user?.id),
  });

  registerRoute(server, ENDPOINTS.listPlaceDangers, {
    summary: 'List the active dangers reported on a place or close to its track, newest first',
    tags,
    handler: ({ params, query, user }) =>
      listPlaceDangers(dependencies, params.id, query, user?.id),
  });

  registerRoute(server, ENDPOINTS.resolveDanger, {
    summary: 'Mark a danger as resolved, as its author or a moderator',
    tags,
    handler: ({ params, user }) => resolveDanger(dependencies, user, params.id),
  });
};
