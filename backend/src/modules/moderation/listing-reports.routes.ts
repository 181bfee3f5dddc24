import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { REPORTS_PER_HOUR } from '@vadrouille/domain/moderation/listing-report';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { createListingReport } from './reports.service';

export const registerListingReportRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.reportListing, {
    summary: "Report a problem with a place's listing",
    tags: ['moderation'],
    rateLimit: { maxCount: REPORTS_PER_HOUR, windowS: 3600 },
    handler: ({ params, body, user }) =>
      createListingReport(dependencies, user.id, params.id, body),
  });
};
