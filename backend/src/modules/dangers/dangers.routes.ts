import { DANGER_REPORTS_PER_HOUR } from '@vadrouille/domain/dangers/limits';

import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { updateAlertPosition } from './danger-alerting.service';
import { createDanger } from './danger-creation.service';
import { listDangers, listPlaceDangers, resolveDanger } from './dangers.service';

export const registerDangerRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'notifications', {
    updateAlertPosition: {
      summary: "Register this device's position for danger alerts. Ignored unless opted in",
      description: 'Each active danger within 10 km then sends its alert, once per user.',
      rateLimit: { maxCount: 120, windowS: 3600 },
      handler: ({ body, user: { id, sessionId } }) =>
        updateAlertPosition(dependencies, id, { sessionId, position: body }),
    },
  });

  registerRoutes(server, 'dangers', {
    createDanger: {
      summary: 'Report a danger',
      rateLimit: { maxCount: DANGER_REPORTS_PER_HOUR, windowS: 3600 },
      handler: ({ body, user }) => createDanger(dependencies, user.id, body),
    },
    listDangers: {
      summary: 'List the active dangers in a box, newest first',
      handler: ({ query, user }) => listDangers(dependencies, query, user?.id),
    },
    listPlaceDangers: {
      summary: 'List the active dangers reported on a place or close to its track, newest first',
      handler: ({ params, query, user }) =>
        listPlaceDangers(dependencies, params.id, query, user?.id),
    },
    resolveDanger: {
      summary: 'Mark a danger as resolved, as its author or a moderator',
      handler: ({ params, user }) => resolveDanger(dependencies, user, params.id),
    },
  });
};
