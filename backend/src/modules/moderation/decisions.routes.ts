import { dangerEditSchema } from '@vadrouille/domain/dangers/moderated-danger';
import { createPageSchema } from '@vadrouille/domain/http/pagination';
import {
  decisionInputSchema,
  decisionQuerySchema,
  decisionSchema,
  loggedDecisionSchema,
} from '@vadrouille/domain/moderation/decision';
import {
  getCollectionName,
  photoEditSchema,
  placeEditSchema,
  replyEditSchema,
  reviewEditSchema,
} from '@vadrouille/domain/moderation/edits';

import { getSignedInUser } from '../../http/access';
import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { listDecisions } from './decision-log.service';
import { decideTarget, editTarget } from './decisions.service';

const tags = ['moderation'];

const EDIT_ROUTES = [
  { targetType: 'place', body: placeEditSchema, summary: 'Edit a place' },
  { targetType: 'photo', body: photoEditSchema, summary: 'Move a photo to another place' },
  { targetType: 'review', body: reviewEditSchema, summary: 'Edit the text of a review' },
  { targetType: 'reply', body: replyEditSchema, summary: 'Edit the text of a reply' },
  { targetType: 'danger', body: dangerEditSchema, summary: 'Edit a danger report' },
] as const;

export const registerDecisionRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/moderation/decisions',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Approve, reject or restore content, close a report, or suspend a user',
        tags,
        body: decisionInputSchema,
        response: { 201: loggedDecisionSchema },
      },
    },
    async (request, reply) => {
      const decision = await decideTarget(dependencies, getSignedInUser(request).id, request.body);
      return reply.status(201).send(decision);
    },
  );

  for (const { targetType, body, summary } of EDIT_ROUTES) {
    server.patch(
      `/moderation/${getCollectionName(targetType)}/:id`,
      {
        config: { access: 'moderator' },
        schema: {
          summary,
          tags,
          params: idParamsSchema,
          body,
          response: { 200: loggedDecisionSchema },
        },
      },
      (request) => {
        const target = { targetType, targetId: request.params.id };
        return editTarget(dependencies, getSignedInUser(request).id, target, request.body);
      },
    );
  }

  server.get(
    '/moderation/decisions',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'List every decision, newest first',
        tags,
        querystring: decisionQuerySchema,
        response: { 200: createPageSchema(loggedDecisionSchema) },
      },
    },
    (request) => listDecisions(dependencies, request.query),
  );

  server.get(
    '/me/moderation-decisions',
    {
      config: { access: 'account' },
      schema: {
        summary: 'List the decisions on my content, my reports and my account',
        tags,
        querystring: decisionQuerySchema,
        response: { 200: createPageSchema(decisionSchema) },
      },
    },
    (request) => listDecisions(dependencies, request.query, getSignedInUser(request).id),
  );
};
