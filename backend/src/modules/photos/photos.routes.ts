import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import { photoSchema } from '@vadrouille/domain/photos/photo';
import { z } from 'zod';

import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { PHOTO_VARIANTS } from './photo-files';
import { listPlacePhotos, readPhotoFile } from './photos.service';

/** A photo can be hidden later, so shared caches must not keep it. */
const PHOTO_CACHE_CONTROL = 'private, max-age=3600';

export const registerPhotoRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/places/:id/photos',
    {
      schema: {
        summary: 'List the photos of a place',
        tags: ['photos'],
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(photoSchema) },
      },
    },
    (request) => listPlacePhotos(dependencies, request.params.id, request.query),
  );

  server.get(
    '/photos/:id/:variant.jpg',
    {
      schema: {
        summary: 'Get a photo as a JPEG file',
        tags: ['photos'],
        params: idParamsSchema.extend({ variant: z.enum(PHOTO_VARIANTS) }),
      },
    },
    async (request, reply) => {
      const content = await readPhotoFile(dependencies, request.params.id, request.params.variant);
      return reply.type('image/jpeg').header('Cache-Control', PHOTO_CACHE_CONTROL).send(content);
    },
  );
};
