import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { listDecisions } from '../decision-log/decision-log.service';
import { decideTarget, editTarget } from './decisions.service';

export const registerDecisionRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'moderation', {
    createDecision: {
      summary: 'Approve, reject or restore content, close a report, or suspend a user',
      handler: ({ body, user }) => decideTarget(dependencies, user.id, body),
    },
    moderatePlace: {
      summary: 'Edit a place',
      handler: ({ params, body, user }) =>
        editTarget(dependencies, user.id, { targetType: 'place', targetId: params.id }, body),
    },
    moderatePhoto: {
      summary: 'Move a photo to another place',
      handler: ({ params, body, user }) =>
        editTarget(dependencies, user.id, { targetType: 'photo', targetId: params.id }, body),
    },
    moderateReview: {
      summary: 'Edit the text of a review',
      handler: ({ params, body, user }) =>
        editTarget(dependencies, user.id, { targetType: 'review', targetId: params.id }, body),
    },
    moderateReply: {
      summary: 'Edit the text of a reply',
      handler: ({ params, body, user }) =>
        editTarget(dependencies, user.id, { targetType: 'reply', targetId: params.id }, body),
    },
    moderateDanger: {
      summary: 'Edit a danger report',
      handler: ({ params, body, user }) =>
        editTarget(dependencies, user.id, { targetType: 'danger', targetId: params.id }, body),
    },
    listDecisions: {
      summary: 'List every decision, newest first',
      handler: ({ query }) => listDecisions(dependencies, query),
    },
    listOwnDecisions: {
      summary: 'List the decisions on my content, my reports and my account',
      handler: ({ query, user }) => listDecisions(dependencies, query, user.id),
    },
  });
};
