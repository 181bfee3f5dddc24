import { newPlaceSchema } from '../community/community';
import { publicProfileSchema, winSchema } from '../explorers/public-profile';
import { userReportInputSchema, userReportReceiptSchema } from '../moderation/user-report';
import { photoWithPlaceSchema } from '../photos/photo';
import { reviewWithPlaceSchema } from '../reviews/review';
import { defineEndpoints, defineList } from './endpoint';

export const EXPLORER_ENDPOINTS = defineEndpoints({
  getExplorer: { route: 'GET /explorers/:id', access: 'visitor', reply: publicProfileSchema },
  reportExplorer: {
    route: 'POST /explorers/:id/reports',
    access: 'explorer',
    body: userReportInputSchema,
    status: 201,
    reply: userReportReceiptSchema,
  },
  listExplorerPlaces: defineList('GET /explorers/:id/places', 'visitor', newPlaceSchema),
  listExplorerPhotos: defineList('GET /explorers/:id/photos', 'visitor', photoWithPlaceSchema),
  listExplorerReviews: defineList('GET /explorers/:id/reviews', 'visitor', reviewWithPlaceSchema),
  listExplorerWins: defineList('GET /explorers/:id/wins', 'visitor', winSchema),
});
