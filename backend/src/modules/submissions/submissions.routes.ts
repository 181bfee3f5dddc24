import { SUBMITTED_GPX_MAX_BYTES } from '@vadrouille/domain/trails/limits';

import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { submitPlace } from './submission-creation.service';
import { findDuplicates, listSubmissions, withdrawSubmission } from './submissions.service';

export const registerSubmissionRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'submissions', {
    submitPlace: {
      summary: 'Submit a place',
      description: 'The place is pending until the automatic check or a moderator decides.',
      rateLimit: { maxCount: 30, windowS: 3600 },
      // JSON escapes the quotes, tabs and line ends of `gpx`.
      bodyLimit: 1.5 * SUBMITTED_GPX_MAX_BYTES,
      handler: ({ body, user }) => submitPlace(dependencies, user, body),
    },
    listDuplicatePlaces: {
      summary: 'List the published places that a submission at this position may duplicate',
      handler: ({ query }) => findDuplicates(dependencies, query),
    },
    listOwnSubmissions: {
      summary: "List the signed-in user's submissions",
      handler: ({ query, user }) => listSubmissions(dependencies, { userId: user.id }, query),
    },
    withdrawSubmission: {
      summary: 'Delete a pending or rejected submission',
      handler: ({ params, user }) => withdrawSubmission(dependencies, user.id, params.id),
    },
  });
};
