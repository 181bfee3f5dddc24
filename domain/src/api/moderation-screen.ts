import {
  challengeChangesSchema,
  challengeInputSchema,
  challengeSchema,
} from '../challenges/challenge';
import { dangerEditSchema, moderatedDangerSchema } from '../dangers/moderated-danger';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { decisionQuerySchema, loggedDecisionSchema } from '../moderation/decision';
import {
  photoEditSchema,
  placeEditSchema,
  replyEditSchema,
  reviewEditSchema,
} from '../moderation/edits';
import { listingReportSchema } from '../moderation/listing-report';
import { suspendedUserSchema } from '../moderation/queue';
import { userReportSchema } from '../moderation/user-report';
import { queuedPhotoSchema } from '../photos/photo';
import { replySchema } from '../replies/reply';
import { reviewWithPlaceSchema } from '../reviews/review';
import { submissionSchema } from '../submissions/submission';
import { trailSchema } from '../trails/trail';
import { defineEndpoints } from './endpoint';

/** The entries that only the lazy moderation screen uses. */
export const MODERATION_SCREEN_ENDPOINTS = defineEndpoints({
  listDecisions: {
    route: 'GET /moderation/decisions',
    access: 'moderator',
    query: decisionQuerySchema,
    reply: createPageSchema(loggedDecisionSchema),
  },
  getModeratedTrail: {
    route: 'GET /moderation/places/:id/trail',
    access: 'moderator',
    reply: trailSchema,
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
  listChallenges: {
    route: 'GET /moderation/challenges',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(challengeSchema),
  },
  createChallenge: {
    route: 'POST /moderation/challenges',
    access: 'moderator',
    body: challengeInputSchema,
    status: 201,
    reply: challengeSchema,
  },
  editChallenge: {
    route: 'PATCH /moderation/challenges/:id',
    access: 'moderator',
    body: challengeChangesSchema,
    reply: challengeSchema,
  },
  deleteChallenge: { route: 'DELETE /moderation/challenges/:id', access: 'moderator', status: 204 },
  openChallenge: {
    route: 'POST /moderation/challenges/:id/open',
    access: 'moderator',
    reply: challengeSchema,
  },
  closeChallenge: {
    route: 'POST /moderation/challenges/:id/close',
    access: 'moderator',
    reply: challengeSchema,
  },
  listQueuedSubmissions: {
    route: 'GET /moderation/submissions',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(submissionSchema),
  },
  listModeratedDangers: {
    route: 'GET /moderation/dangers',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(moderatedDangerSchema),
  },
  listQueuedPhotos: {
    route: 'GET /moderation/photos',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(queuedPhotoSchema),
  },
  listQueuedReviews: {
    route: 'GET /moderation/reviews',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(reviewWithPlaceSchema),
  },
  listQueuedReplies: {
    route: 'GET /moderation/replies',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(replySchema),
  },
  listQueuedUserReports: {
    route: 'GET /moderation/user-reports',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(userReportSchema),
  },
  listQueuedReports: {
    route: 'GET /moderation/reports',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(listingReportSchema),
  },
  listSuspendedUsers: {
    route: 'GET /moderation/suspended-users',
    access: 'moderator',
    query: pageQuerySchema,
    reply: createPageSchema(suspendedUserSchema),
  },
});
