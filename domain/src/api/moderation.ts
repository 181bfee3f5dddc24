import { decisionInputSchema, loggedDecisionSchema } from '../moderation/decision';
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
});
