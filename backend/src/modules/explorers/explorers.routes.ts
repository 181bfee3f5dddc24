import { newPlaceSchema } from '@vadrouille/domain/community/community';
import { publicProfileSchema, winSchema } from '@vadrouille/domain/explorers/public-profile';
import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import { photoWithPlaceSchema } from '@vadrouille/domain/photos/photo';
import { reviewWithPlaceSchema } from '@vadrouille/domain/reviews/review';

import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { listNewPlaces } from '../community/community.service';
import {
  getPublicProfile,
  listExplorerPhotos,
  listExplorerReviews,
  listExplorerWins,
} from './explorers.service';

const tags = ['explorers'];

const LIST_ROUTES = [
  { name: 'places', itemSchema: newPlaceSchema, listItems: listNewPlaces },
  { name: 'photos', itemSchema: photoWithPlaceSchema, listItems: listExplorerPhotos },
  { name: 'reviews', itemSchema: reviewWithPlaceSchema, listItems: listExplorerReviews },
  { name: 'wins', itemSchema: winSchema, listItems: listExplorerWins },
];

export const registerExplorerRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/explorers/:id',
    {
      config: { access: 'visitor' },
      schema: {
        summary: "Get an explorer's public profile",
        tags,
        params: idParamsSchema,
        response: { 200: publicProfileSchema },
      },
    },
    ({ params, user }) =>
      getPublicProfile(dependencies, { authorId: params.id, viewerId: user?.id }),
  );

  for (const { name, itemSchema, listItems } of LIST_ROUTES) {
    server.get(
      `/explorers/:id/${name}`,
      {
        config: { access: 'visitor' },
        schema: {
          summary: `List an explorer's public ${name}, newest first`,
          tags,
          params: idParamsSchema,
          querystring: pageQuerySchema,
          response: { 200: createPageSchema<unknown>(itemSchema) },
        },
      },
      ({ params, query, user }) =>
        listItems(dependencies, query, { authorId: params.id, viewerId: user?.id }),
    );
  }
};
