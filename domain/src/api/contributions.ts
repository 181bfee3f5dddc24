import {
  createdDangerSchema,
  dangerAreaQuerySchema,
  dangerInputSchema,
  dangerSchema,
} from '../dangers/danger';
import { createPageSchema } from '../http/pagination';
import { listingReportInputSchema, listingReportSchema } from '../moderation/listing-report';
import {
  photoFieldsSchema,
  photoSchema,
  photoWithPlaceSchema,
  uploadedPhotoSchema,
} from '../photos/photo';
import { replyInputSchema, replySchema } from '../replies/reply';
import {
  ownReviewQuerySchema,
  reviewChangesSchema,
  reviewInputSchema,
  reviewSchema,
  reviewWithPlaceSchema,
} from '../reviews/review';
import {
  duplicatePlaceSchema,
  duplicateQuerySchema,
  submissionInputSchema,
  submissionSchema,
} from '../submissions/submission';
import { voteInputSchema, voteResultSchema, voteTargetSchema } from '../votes/vote';
import { defineEndpoints, defineList } from './endpoint';

export const CONTRIBUTION_ENDPOINTS = defineEndpoints({
  listPlaceReviews: defineList('GET /places/:id/reviews', 'visitor', reviewSchema),
  createReview: {
    route: 'POST /places/:id/reviews',
    access: 'explorer',
    body: reviewInputSchema,
    status: 201,
    reply: reviewSchema,
  },
  getReview: { route: 'GET /reviews/:id', access: 'visitor', reply: reviewWithPlaceSchema },
  editReview: {
    route: 'PATCH /reviews/:id',
    access: 'explorer',
    body: reviewChangesSchema,
    reply: reviewSchema,
  },
  deleteReview: { route: 'DELETE /reviews/:id', access: 'account', status: 204 },
  listOwnReviews: {
    route: 'GET /me/reviews',
    access: 'account',
    query: ownReviewQuerySchema,
    reply: createPageSchema(reviewWithPlaceSchema),
  },
  listReplies: defineList('GET /reviews/:id/replies', 'visitor', replySchema),
  createReply: {
    route: 'POST /reviews/:id/replies',
    access: 'explorer',
    body: replyInputSchema,
    status: 201,
    reply: replySchema,
  },
  deleteReply: { route: 'DELETE /replies/:id', access: 'account', status: 204 },
  uploadPhoto: {
    route: 'POST /photos',
    access: 'explorer',
    body: photoFieldsSchema,
    isMultipart: true,
    status: 201,
    reply: uploadedPhotoSchema,
  },
  deletePhoto: { route: 'DELETE /photos/:id', access: 'account', status: 204 },
  listPlacePhotos: defineList('GET /places/:id/photos', 'visitor', photoSchema),
  listOwnPhotos: defineList('GET /me/photos', 'account', photoWithPlaceSchema),
  castVote: {
    route: 'POST /votes',
    access: 'explorer',
    body: voteInputSchema,
    reply: voteResultSchema,
  },
  withdrawVote: {
    route: 'DELETE /votes/:targetType/:targetId',
    access: 'account',
    params: voteTargetSchema,
    status: 204,
  },
  submitPlace: {
    route: 'POST /places',
    access: 'explorer',
    body: submissionInputSchema,
    status: 201,
    reply: submissionSchema,
  },
  listDuplicatePlaces: {
    route: 'GET /places/duplicates',
    access: 'visitor',
    query: duplicateQuerySchema,
    reply: createPageSchema(duplicatePlaceSchema),
  },
  listOwnSubmissions: defineList('GET /me/submissions', 'account', submissionSchema),
  withdrawSubmission: { route: 'DELETE /me/submissions/:id', access: 'account', status: 204 },
  createDanger: {
    route: 'POST /dangers',
    access: 'explorer',
    body: dangerInputSchema,
    status: 201,
    reply: createdDangerSchema,
  },
  listDangers: {
    route: 'GET /dangers',
    access: 'visitor',
    query: dangerAreaQuerySchema,
    reply: createPageSchema(dangerSchema),
  },
  listPlaceDangers: defineList('GET /places/:id/dangers', 'visitor', dangerSchema),
  resolveDanger: { route: 'POST /dangers/:id/resolve', access: 'explorer', reply: dangerSchema },
  reportListing: {
    route: 'POST /places/:id/reports',
    access: 'explorer',
    body: listingReportInputSchema,
    status: 201,
    reply: listingReportSchema,
  },
});
