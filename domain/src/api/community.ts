import { challengeSchema } from '../challenges/challenge';
import { newPlaceSchema, reviewQueueItemSchema } from '../community/community';
import { uploadedPhotoSchema } from '../photos/photo';
import { defineEndpoints, defineList } from './endpoint';

export const COMMUNITY_ENDPOINTS = defineEndpoints({
  listReviewQueue: defineList('GET /review-queue', 'visitor', reviewQueueItemSchema),
  listNewPlaces: defineList('GET /places/new', 'visitor', newPlaceSchema),
  getCurrentChallenge: {
    route: 'GET /challenges/current',
    access: 'visitor',
    reply: challengeSchema,
  },
  listPastChallenges: defineList('GET /challenges/past', 'visitor', challengeSchema),
  getChallenge: { route: 'GET /challenges/:id', access: 'visitor', reply: challengeSchema },
  listChallengeEntries: defineList('GET /challenges/:id/entries', 'visitor', uploadedPhotoSchema),
});
