import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { listDecisions } from '../decision-log/decision-log.service';
import { decideTarget, editTarget } from './decisions.service';

const tags = ['moderation'];

const EDIT_ROUTES = [
  { targetType: 'place', endpoint: ENDPOINTS.moderatePlace, summary: 'Edit a place' },
  {
    targetType: 'photo',
    endpoint: ENDPOINTS.moderatePhoto,
    summary: 'Move a photo to another place',
  },
  {
    targetType: 'review',
    endpoint: ENDPOINTS.moderateReview,
    summary: 'Edit the text of a review',
  },
  { targetType: 'reply', endpoint: ENDPOINTS.moderateReply, summary: 'Edit the text of a reply' },
  { targetType: 'danger', endpoint: ENDPOINTS.moderateDanger, summary: 'Edit a danger report' },
] as const;

export const registerDecisionRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.createDecision, {
    summary: 'Approve, reject or restore content, close a report, or suspend a user',
    tags,
    handler: ({ body, user }) => decideTarget(dependencies, user.id, body),
  });

  for (const { targetType, endpoint, summary } of EDIT_ROUTES) {
    registerRoute(server, endpoint, {
      summary,
      tags,
      handler: ({ params, body, user }) =>
        editTarget(dependencies, user.id, { targetType, targetId: params.id }, body),
    });
  }

  registerRoute(server, ENDPOINTS.listDecisions, {
    summary: 'List every decision, newest first',
    tags,
    handler: ({ query }) => listDecisions(dependencies, query),
  });

  registerRoute(server, ENDPOINTS.listOwnDecisions, {
    summary: 'List the decisions on my content, my reports and my account',
    tags,
    handler: ({ query, user }) => listDecisions(dependencies, query, user.id),
  });
};
