import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { SUBMITTED_GPX_MAX_BYTES } from '@vadrouille/domain/trails/limits';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { submitPlace } from './submission-creation.service';
import { findDuplicates, listSubmissions, withdrawSubmission } from './submissions.service';

export const registerSubmissionRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.submitPlace, {
    summary: 'Submit a place',
    description: 'The place is pending until the automatic check or a moderator decides.',
    tags: ['submissions'],
    rateLimit: { maxCount: 30, windowS: 3600 },
    // JSON escapes the quotes, tabs and line ends of `gpx`.
    bodyLimit: 1.5 * SUBMITTED_GPX_MAX_BYTES,
    handler: ({ body, user }) => submitPlace(dependencies, user, body),
  });

  registerRoute(server, ENDPOINTS.listDuplicatePlaces, {
    summary: 'List the published places that a submission at this position may duplicate',
    tags: ['submissions'],
    handler: ({ query }) => findDuplicates(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.listOwnSubmissions, {
    summary: "List the signed-in user's submissions",
    tags: ['submissions'],
    handler: ({ query, user }) => listSubmissions(dependencies, { userId: user.id }, query),
  });

  registerRoute(server, ENDPOINTS.withdrawSubmission, {
    summary: 'Delete a pending or rejected submission',
    tags: ['submissions'],
    handler: ({ params, user }) => withdrawSubmission(dependencies, user.id, params.id),
  });
};
