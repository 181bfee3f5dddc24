import { newPlaceSchema } from '../community/community';
import { publicProfileSchema, winSchema } from '../explorers/public-profile';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { userReportInputSchema, userReportReceiptSchema } from '../moderation/user-report';
import { photoWithPlaceSchema } from '../photos/photo';
import { reviewWithPlaceSchema } from '../reviews/review';
import { defineEndpoints } from './endpoint';

export const EXPLORER_ENDPOINTS = defineEndpoints({
  getExplorer: { route: 'GET /explorers/:id', access: 'visitor', reply: publicProfileSchema },
  reportExplorer: {
    route: 'POST /explorers/:id/reports',
    access: 'explorer',
    body: userReportInputSchema,
    status: 201,
    reply: userReportReceiptSchema,
  },
  listExplorerPlaces: {
    route: 'GET /explorers/:id/places',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(newPlaceSchema),
  },
  listExplorerPhotos: {
    route: 'GET /explorers/:id/photos',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(photoWithPlaceSchema),
  },
  listExplorerReviews: {
    route: 'GET /explorers/:id/reviews',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(reviewWithPlaceSchema),
  },
  listExplorerWins: {
    route: 'GET /explorers/:id/wins',
    access: 'visitor',
    query: pageQuerySchema,
    reply: createPageSchema(winSchema),
  },
});
