import { challengeSchema } from '../challenges/challenge';
import { newPlaceSchema, reviewQueueItemSchema } from '../community/community';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { uploadedPhotoSchema } from '../photos/photo';
import { defineEndpoints } from './endpoint';

export const COMMUNITY_ENDPOINTS = defineEndpoints({
  listReviewQueue: {
    route: 'GET /review-queue',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(reviewQueueItemSchema),
  },
  listNewPlaces: {
    route: 'GET /places/new',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(newPlaceSchema),
  },
  getCurrentChallenge: {
    route: 'GET /challenges/current',
    access: 'visitor',
    reply: challengeSchema,
  },
  listPastChallenges: {
    route: 'GET /challenges/past',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(challengeSchema),
  },
  getChallenge: { route: 'GET /challenges/:id', access: 'visitor', reply: challengeSchema },
  listChallengeEntries: {
    route: 'GET /challenges/:id/entries',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(uploadedPhotoSchema),
  },
});
