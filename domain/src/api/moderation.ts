import {
  challengeChangesSchema,
  challengeInputSchema,
  challengeSchema,
} from '../challenges/challenge';
import { dangerEditSchema, moderatedDangerSchema } from '../dangers/moderated-danger';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import {
  decisionInputSchema,
  decisionQuerySchema,
  loggedDecisionSchema,
} from '../moderation/decision';
import {
  photoEditSchema,
  placeEditSchema,
  replyEditSchema,
  reviewEditSchema,
} from '../moderation/edits';
import { listingReportSchema } from '../moderation/listing-report';
import { queueCountsSchema, suspendedUserSchema } from '../moderation/queue';
import { userReportSchema } from '../moderation/user-report';
import { queuedPhotoSchema } from '../photos/photo';
import { replySchema } from '../replies/reply';
import { reviewWithPlaceSchema } from '../reviews/review';
import { submissionSchema } from '../submissions/submission';
import { trailSchema } from '../trails/trail';
import { defineEndpoints, idParamsSchema } from './endpoint';

const EDIT_FIELDS = {
  method: 'PATCH',
  access: 'moderator',
  params: idParamsSchema,
  reply: loggedDecisionSchema,
} as const;

export const MODERATION_ENDPOINTS = defineEndpoints({
  getQueueCounts: {
    method: 'GET',
    path: '/moderation/counts',
    access: 'moderator',
    reply: queueCountsSchema,
  },
  createDecision: {
    method: 'POST',
    path: '/moderation/decisions',
    access: 'moderator',
    body: decisionInputSchema,
    status: 201,
    reply: loggedDecisionSchema,
  },
  listDecisions: {
    method: 'GET',
    path: '/moderation/decisions',
    access: 'moderator',
    query: decisionQuerySchema,
    reply: createPageSchema(loggedDecisionSchema),
  },
  getModeratedTrail: {
    method: 'GET',
    path: '/moderation/places/:id/trail',
    access: 'moderator',
    params: idParamsSchema,
    reply: trailSchema,
  },
  listChallenges: {
    method: 'GET',
    path: '/moderation/challenges',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(challengeSchema),
  },
  createChallenge: {
    method: 'POST',
    path: '/moderation/challenges',
    access: 'moderator',
    body: challengeInputSchema,
    status: 201,
    reply: challengeSchema,
  },
  editChallenge: {
    method: 'PATCH',
    path: '/moderation/challenges/:id',
    access: 'moderator',
    params: idParamsSchema,
    body: challengeChangesSchema,
    reply: challengeSchema,
  },
  deleteChallenge: {
    method: 'DELETE',
    path: '/moderation/challenges/:id',
    access: 'moderator',
    params: idParamsSchema,
    status: 204,
  },
  openChallenge: {
    method: 'POST',
    path: '/moderation/challenges/:id/open',
    access: 'moderator',
    params: idParamsSchema,
    reply: challengeSchema,
  },
  closeChallenge: {
    method: 'POST',
    path: '/moderation/challenges/:id/close',
    access: 'moderator',
    params: idParamsSchema,
    reply: challengeSchema,
  },
  listQueuedSubmissions: {
    method: 'GET',
    path: '/moderation/submissions',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(submissionSchema),
  },
  listModeratedDangers: {
    method: 'GET',
    path: '/moderation/dangers',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(moderatedDangerSchema),
  },
  listQueuedPhotos: {
    method: 'GET',
    path: '/moderation/photos',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(queuedPhotoSchema),
  },
  listQueuedReviews: {
    method: 'GET',
    path: '/moderation/reviews',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(reviewWithPlaceSchema),
  },
  listQueuedReplies: {
    method: 'GET',
    path: '/moderation/replies',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(replySchema),
  },
  listQueuedUserReports: {
    method: 'GET',
    path: '/moderation/user-reports',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(userReportSchema),
  },
  listQueuedReports: {
    method: 'GET',
    path: '/moderation/reports',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(listingReportSchema),
  },
  listSuspendedUsers: {
    method: 'GET',
    path: '/moderation/suspended-users',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(suspendedUserSchema),
  },
  moderatePlace: { ...EDIT_FIELDS, path: '/moderation/places/:id', body: placeEditSchema },
  moderatePhoto: { ...EDIT_FIELDS, path: '/moderation/photos/:id', body: photoEditSchema },
  moderateReview: { ...EDIT_FIELDS, path: '/moderation/reviews/:id', body: reviewEditSchema },
  moderateReply: { ...EDIT_FIELDS, path: '/moderation/replies/:id', body: replyEditSchema },
  moderateDanger: { ...EDIT_FIELDS, path: '/moderation/dangers/:id', body: dangerEditSchema },
});
