import { newPlaceSchema } from '../community/community';
import { authorSchema } from '../contributions/author';
import { blockTargetSchema } from '../explorers/block';
import { publicProfileSchema, winSchema } from '../explorers/public-profile';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { userReportInputSchema, userReportReceiptSchema } from '../moderation/user-report';
import { photoWithPlaceSchema } from '../photos/photo';
import { reviewWithPlaceSchema } from '../reviews/review';
import { defineEndpoints, idParamsSchema } from './endpoint';

export const EXPLORER_ENDPOINTS = defineEndpoints({
  getExplorer: {
    method: 'GET',
    path: '/explorers/:id',
    access: 'visitor',
    params: idParamsSchema,
    reply: publicProfileSchema,
  },
  reportExplorer: {
    method: 'POST',
    path: '/explorers/:id/reports',
    access: 'explorer',
    params: idParamsSchema,
    body: userReportInputSchema,
    status: 201,
    reply: userReportReceiptSchema,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    access: 'account',
    query: pageQuerySchema,
    reply: createPageSchema(authorSchema),
  },
  blockUser: {
    method: 'POST',
    path: '/me/blocks',
    access: 'account',
    body: blockTargetSchema,
    status: 204,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/me/blocks/:userId',
    access: 'account',
    params: blockTargetSchema,
    status: 204,
  },
  listExplorerPlaces: {
    method: 'GET',
    path: '/explorers/:id/places',
    access: 'visitor',
    params: idParamsSchema,
    query: pageQuerySchema,
    reply: createPageSchema(newPlaceSchema),
  },
  listExplorerPhotos: {
    method: 'GET',
    path: '/explorers/:id/photos',
    access: 'visitor',
    params: idParamsSchema,
    query: pageQuerySchema,
    reply: createPageSchema(photoWithPlaceSchema),
  },
  listExplorerReviews: {
    method: 'GET',
    path: '/explorers/:id/reviews',
    access: 'visitor',
    params: idParamsSchema,
    query: pageQuerySchema,
    reply: createPageSchema(reviewWithPlaceSchema),
  },
  listExplorerWins: {
    method: 'GET',
    path: '/explorers/:id/wins',
    access: 'visitor',
    params: idParamsSchema,
    query: pageQuerySchema,
    reply: createPageSchema(winSchema),
  },
});
