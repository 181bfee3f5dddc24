import {
  listingReportInputSchema,
  listingReportSchema,
  REPORTS_PER_HOUR,
} from '@vadrouille/domain/moderation/listing-report';

import { getSignedInUser } from '../../http/access';
import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { createListingReport } from './listing-reports.service';

export const registerListingReportRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/places/:id/reports',
    {
      config: { access: 'explorer', rateLimit: { maxCount: REPORTS_PER_HOUR, windowS: 3600 } },
      schema: {
        summary: "Report a problem with a place's listing",
        tags: ['moderation'],
        params: idParamsSchema,
        body: listingReportInputSchema,
        response: { 201: listingReportSchema },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const userId = getSignedInUser(request).id;
      const report = await createListingReport(dependencies, userId, params.id, body);
      return reply.status(201).send(report);
    },
  );
};
