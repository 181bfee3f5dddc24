import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import {
  ownReviewQuerySchema,
  reviewChangesSchema,
  reviewInputSchema,
  reviewSchema,
  reviewWithPlaceSchema,
} from '@vadrouille/domain/reviews/review';

import { getSignedInUser } from '../../http/access';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import {
  createReview,
  deleteOwnReview,
  editOwnReview,
  getPublicReview,
  listOwnReviews,
  listPlaceReviews,
} from './reviews.service';

const WRITE_RATE_LIMIT = { maxCount: 60, windowS: 3600 };

export const registerReviewRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/places/:id/reviews',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the reviews of a place',
        tags: ['reviews'],
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(reviewSchema) },
      },
    },
    (request) => listPlaceReviews(dependencies, request.params.id, request.query, request.user?.id),
  );

  server.post(
    '/places/:id/reviews',
    {
      config: { access: 'explorer', rateLimit: WRITE_RATE_LIMIT },
      schema: {
        summary: 'Review a place',
        description: 'A second review of the same place answers 409 `already_reviewed`.',
        tags: ['reviews'],
        params: idParamsSchema,
        body: reviewInputSchema,
        response: { 201: reviewSchema },
      },
    },
    (request, reply) => {
      reply.status(201);
      const userId = getSignedInUser(request).id;
      return createReview(dependencies, userId, request.params.id, request.body);
    },
  );

  server.get(
    '/reviews/:id',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get a public review',
        tags: ['reviews'],
        params: idParamsSchema,
        response: { 200: reviewWithPlaceSchema },
      },
    },
    (request) => getPublicReview(dependencies.database, request.params.id, request.user?.id),
  );

  server.patch(
    '/reviews/:id',
    {
      config: { access: 'explorer', rateLimit: WRITE_RATE_LIMIT },
      schema: {
        summary: "Edit one of the signed-in user's reviews",
        tags: ['reviews'],
        params: idParamsSchema,
        body: reviewChangesSchema,
        response: { 200: reviewSchema },
      },
    },
    (request) =>
      editOwnReview(dependencies, getSignedInUser(request).id, request.params.id, request.body),
  );

  server.delete(
    '/reviews/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: "Delete one of the signed-in user's reviews",
        tags: ['reviews'],
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await deleteOwnReview(dependencies, getSignedInUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me/reviews',
    {
      config: { access: 'account' },
      schema: {
        summary: "List the signed-in user's reviews",
        tags: ['reviews'],
        querystring: ownReviewQuerySchema,
        response: { 200: createPageSchema(reviewWithPlaceSchema) },
      },
    },
    (request) => listOwnReviews(dependencies, getSignedInUser(request).id, request.query),
  );
};
