import multipart from '@fastify/multipart';
import { UPLOAD_MAX_BYTES } from '@vadrouille/domain/photos/photo';

import { readMultipartBody } from '../../http/multipart-body';
import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { deleteOwnPhoto } from './photo-deletion.service';
import { uploadPhoto } from './photo-upload.service';
import { listOwnPhotos, listPlacePhotos, readPhotoFile } from './photos.service';

/** A photo can be hidden later, so shared caches must not keep it. */
const PHOTO_CACHE_CONTROL = 'private, max-age=3600';

export const registerPhotoRoutes: RoutePlugin = async (server, dependencies) => {
  await server.register(multipart);

  registerRoutes(server, 'photos', {
    uploadPhoto: {
      summary: 'Upload a photo',
      description:
        '`challengeId` enters a challenge. Without it or `placeId`, the photo waits for a submission or a danger report.',
      rateLimit: { maxCount: 120, windowS: 3600 },
      bodyLimit: UPLOAD_MAX_BYTES,
      preValidation: (request) => readMultipartBody(request, UPLOAD_MAX_BYTES),
      handler: ({ body, user }) => uploadPhoto(dependencies, user.id, body),
    },
    deletePhoto: {
      summary: "Delete one of the signed-in user's photos",
      handler: ({ params, user }) => deleteOwnPhoto(dependencies, user.id, params.id),
    },
    listPlacePhotos: {
      summary: 'List the photos of a place',
      handler: ({ params, query, user }) =>
        listPlacePhotos(dependencies, params.id, query, user?.id),
    },
    listOwnPhotos: {
      summary: "List the signed-in user's photos of published places",
      handler: ({ query, user }) => listOwnPhotos(dependencies, user.id, query),
    },
    getPhotoFile: {
      summary: 'Get a photo as a JPEG file',
      description: "A photo that is not public needs a valid `signature` or its author's token.",
      ioBoundCostMs: 1,
      handler: async ({ params, query, user }, reply) => {
        const content = await readPhotoFile(dependencies, params, { ...query, viewerId: user?.id });
        const cacheControl = user ? 'no-store' : PHOTO_CACHE_CONTROL;
        return reply.type('image/jpeg').header('Cache-Control', cacheControl).send(content);
      },
    },
  });
};
