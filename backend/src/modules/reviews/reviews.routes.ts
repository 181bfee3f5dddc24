import { registerRoutes, type RoutePlugin } from '../../http/register-route';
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
  registerRoutes(server, 'reviews', {
    listPlaceReviews: {
      summary: 'List the reviews of a place',
      handler: ({ params, query, user }) =>
        listPlaceReviews(dependencies, params.id, query, user?.id),
    },
    createReview: {
      summary: 'Review a place',
      description: 'A second review of the same place answers 409 `already_reviewed`.',
      rateLimit: WRITE_RATE_LIMIT,
      handler: ({ params, body, user }) => createReview(dependencies, user.id, params.id, body),
    },
    getReview: {
      summary: 'Get a public review',
      handler: ({ params, user }) => getPublicReview(dependencies.database, params.id, user?.id),
    },
    editReview: {
      summary: "Edit one of the signed-in user's reviews",
      rateLimit: WRITE_RATE_LIMIT,
      handler: ({ params, body, user }) => editOwnReview(dependencies, user.id, params.id, body),
    },
    deleteReview: {
      summary: "Delete one of the signed-in user's reviews",
      handler: ({ params, user }) => deleteOwnReview(dependencies, user.id, params.id),
    },
    listOwnReviews: {
      summary: "List the signed-in user's reviews",
      handler: ({ query, user }) => listOwnReviews(dependencies, user.id, query),
    },
  });
};
