import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { REPORTS_PER_HOUR } from '@vadrouille/domain/moderation/listing-report';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { createListingReport, createUserReport } from './reports.service';

export const registerReportRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.reportListing, {
    summary: "Report a problem with a place's listing",
    tags: ['moderation'],
    rateLimit: { maxCount: REPORTS_PER_HOUR, windowS: 3600 },
    handler: ({ params, body, user }) =>
      createListingReport(dependencies, user.id, params.id, body),
  });

  registerRoute(server, ENDPOINTS.reportExplorer, {
    summary: 'Report a user to the moderators',
    description: 'A second report while the first is open answers 409 `already_reported`.',
    tags: ['moderation'],
    rateLimit: { maxCount: REPORTS_PER_HOUR, windowS: 3600 },
    handler: ({ params, body, user }) => createUserReport(dependencies, user.id, params.id, body),
  });
};
