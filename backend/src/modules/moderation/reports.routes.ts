import { REPORTS_PER_HOUR } from '@vadrouille/domain/moderation/listing-report';

import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { createListingReport, createUserReport } from './reports.service';

export const registerReportRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'moderation', {
    reportListing: {
      summary: "Report a problem with a place's listing",
      rateLimit: { maxCount: REPORTS_PER_HOUR, windowS: 3600 },
      handler: ({ params, body, user }) =>
        createListingReport(dependencies, user.id, params.id, body),
    },
    reportExplorer: {
      summary: 'Report a user to the moderators',
      description: 'A second report while the first is open answers 409 `already_reported`.',
      rateLimit: { maxCount: REPORTS_PER_HOUR, windowS: 3600 },
      handler: ({ params, body, user }) => createUserReport(dependencies, user.id, params.id, body),
    },
  });
};
