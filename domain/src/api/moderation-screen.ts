import {
  challengeChangesSchema,
  challengeInputSchema,
  challengeSchema,
} from '../challenges/challenge';
import { dangerEditSchema, moderatedDangerSchema } from '../dangers/moderated-danger';
import { createPageSchema } from '../http/pagination';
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
import { defineEndpoints, defineList } from './endpoint';

const EDIT = { access: 'moderator', reply: loggedDecisionSchema } as const;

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
  moderatePlace: { route: 'PATCH /moderation/places/:id', body: placeEditSchema, ...EDIT },
  moderatePhoto: { route: 'PATCH /moderation/photos/:id', body: photoEditSchema, ...EDIT },
  moderateReview: { route: 'PATCH /moderation/reviews/:id', body: reviewEditSchema, ...EDIT },
  moderateReply: { route: 'PATCH /moderation/replies/:id', body: replyEditSchema, ...EDIT },
  moderateDanger: { route: 'PATCH /moderation/dangers/:id', body: dangerEditSchema, ...EDIT },
  listChallenges: defineList('GET /moderation/challenges', 'moderator', challengeSchema),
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
  listQueuedSubmissions: defineList('GET /moderation/submissions', 'moderator', submissionSchema),
  listModeratedDangers: defineList('GET /moderation/dangers', 'moderator', moderatedDangerSchema),
  listQueuedPhotos: defineList('GET /moderation/photos', 'moderator', queuedPhotoSchema),
  listQueuedReviews: defineList('GET /moderation/reviews', 'moderator', reviewWithPlaceSchema),
  listQueuedReplies: defineList('GET /moderation/replies', 'moderator', replySchema),
  listQueuedUserReports: defineList('GET /moderation/user-reports', 'moderator', userReportSchema),
  listQueuedReports: defineList('GET /moderation/reports', 'moderator', listingReportSchema),
  listSuspendedUsers: defineList(
    'GET /moderation/suspended-users',
    'moderator',
    suspendedUserSchema,
  ),
});
