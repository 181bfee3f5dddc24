import { REPORTS_PER_HOUR } from '@vadrouille/domain/moderation/listing-report';
import {
  userReportInputSchema,
  userReportReceiptSchema,
} from '@vadrouille/domain/moderation/user-report';

import { getSignedInUser } from '../../http/access';
import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { createUserReport } from './user-reports.service';

export const registerUserReportRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/explorers/:id/reports',
    {
      config: { access: 'explorer', rateLimit: { maxCount: REPORTS_PER_HOUR, windowS: 3600 } },
      schema: {
        summary: 'Report a user to the moderators',
        description: 'A second report while the first is open answers 409 `already_reported`.',
        tags: ['moderation'],
        params: idParamsSchema,
        body: userReportInputSchema,
        response: { 201: userReportReceiptSchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      const userId = getSignedInUser(request).id;
      return createUserReport(dependencies, userId, request.params.id, request.body);
    },
  );
};
