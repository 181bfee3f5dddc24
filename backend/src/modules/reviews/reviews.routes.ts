import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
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
  registerRoute(server, ENDPOINTS.listPlaceReviews, {
    summary: 'List the reviews of a place',
    tags: ['reviews'],
    handler: ({ params, query, user }) =>
      listPlaceReviews(dependencies, params.id, query, user?.id),
  });

  registerRoute(server, ENDPOINTS.createReview, {
    summary: 'Review a place',
    description: 'A second review of the same place answers 409 `already_reviewed`.',
    tags: ['reviews'],
    rateLimit: WRITE_RATE_LIMIT,
    handler: ({ params, body, user }) => createReview(dependencies, user.id, params.id, body),
  });

  registerRoute(server, ENDPOINTS.getReview, {
    summary: 'Get a public review',
    tags: ['reviews'],
    handler: ({ params, user }) => getPublicReview(dependencies.database, params.id, user?.id),
  });

  registerRoute(server, ENDPOINTS.editReview, {
    summary: "Edit one of the signed-in user's reviews",
    tags: ['reviews'],
    rateLimit: WRITE_RATE_LIMIT,
    handler: ({ params, body, user }) => editOwnReview(dependencies, user.id, params.id, body),
  });

  registerRoute(server, ENDPOINTS.deleteReview, {
    summary: "Delete one of the signed-in user's reviews",
    tags: ['reviews'],
    handler: ({ params, user }) => deleteOwnReview(dependencies, user.id, params.id),
  });

  registerRoute(server, ENDPOINTS.listOwnReviews, {
    summary: "List the signed-in user's reviews",
    tags: ['reviews'],
    handler: ({ query, user }) => listOwnReviews(dependencies, user.id, query),
  });
};
