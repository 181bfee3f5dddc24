import { challengeSchema } from '../challenges/challenge';
import { newPlaceSchema, reviewQueueItemSchema } from '../community/community';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { uploadedPhotoSchema } from '../photos/photo';
import { defineEndpoints, idParamsSchema } from './endpoint';

export const COMMUNITY_ENDPOINTS = defineEndpoints({
  listReviewQueue: {
    method: 'GET',
    path: '/review-queue',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(reviewQueueItemSchema),
  },
  listNewPlaces: {
    method: 'GET',
    path: '/places/new',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(newPlaceSchema),
  },
  getCurrentChallenge: {
    method: 'GET',
    path: '/challenges/current',
    access: 'visitor',
    reply: challengeSchema,
  },
  listPastChallenges: {
    method: 'GET',
    path: '/challenges/past',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(challengeSchema),
  },
  getChallenge: {
    method: 'GET',
    path: '/challenges/:id',
    access: 'visitor',
    params: idParamsSchema,
    reply: challengeSchema,
  },
  listChallengeEntries: {
    method: 'GET',
    path: '/challenges/:id/entries',
    access: 'visitor',
    params: idParamsSchema,
    query: pageQuerySchema,
    reply: createPageSchema(uploadedPhotoSchema),
  },
});
