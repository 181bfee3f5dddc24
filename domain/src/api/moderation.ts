import { dangerEditSchema } from '../dangers/moderated-danger';
import { decisionInputSchema, loggedDecisionSchema } from '../moderation/decision';
import {
  photoEditSchema,
  placeEditSchema,
  replyEditSchema,
  reviewEditSchema,
} from '../moderation/edits';
import { queueCountsSchema } from '../moderation/queue';
import { defineEndpoints } from './endpoint';

export const MODERATION_ENDPOINTS = defineEndpoints({
  getQueueCounts: {
    route: 'GET /moderation/counts',
    access: 'moderator',
    reply: queueCountsSchema,
  },
  createDecision: {
    route: 'POST /moderation/decisions',
    access: 'moderator',
    body: decisionInputSchema,
    status: 201,
    reply: loggedDecisionSchema,
  },
  moderatePlace: {
    route: 'PATCH /moderation/places/:id',
    access: 'moderator',
    body: placeEditSchema,
    reply: loggedDecisionSchema,
  },
  moderatePhoto: {
    route: 'PATCH /moderation/photos/:id',
    access: 'moderator',
    body: photoEditSchema,
    reply: loggedDecisionSchema,
  },
  moderateReview: {
    route: 'PATCH /moderation/reviews/:id',
    access: 'moderator',
    body: reviewEditSchema,
    reply: loggedDecisionSchema,
  },
  moderateReply: {
    route: 'PATCH /moderation/replies/:id',
    access: 'moderator',
    body: replyEditSchema,
    reply: loggedDecisionSchema,
  },
  moderateDanger: {
    route: 'PATCH /moderation/dangers/:id',
    access: 'moderator',
    body: dangerEditSchema,
    reply: loggedDecisionSchema,
  },
});
