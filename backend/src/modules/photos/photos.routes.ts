import multipart from '@fastify/multipart';
import { createPageSchema, pageQuerySchema } from '@vadrouille/domain/http/pagination';
import {
  photoFieldsSchema,
  photoSchema,
  photoWithPlaceSchema,
  UPLOAD_MAX_BYTES,
  uploadedPhotoSchema,
} from '@vadrouille/domain/photos/photo';
import { z } from 'zod';

import { getSignedInUser } from '../../http/access';
import { fileSchema, readMultipartBody } from '../../http/multipart-body';
import { idParamsSchema, noContentResponse } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import { deleteOwnPhoto } from './photo-deletion.service';
import { PHOTO_VARIANTS } from './photo-files';
import { uploadPhoto } from './photo-upload.service';
import { listOwnPhotos, listPlacePhotos, readPhotoFile } from './photos.service';

/** A photo can be hidden later, so shared caches must not keep it. */
const PHOTO_CACHE_CONTROL = 'private, max-age=3600';

export const registerPhotoRoutes: RoutePlugin = async (server, dependencies) => {
  await server.register(multipart);

  server.post(
    '/photos',
    {
      config: { access: 'explorer', rateLimit: { maxCount: 120, windowS: 3600 } },
      bodyLimit: UPLOAD_MAX_BYTES,
      schema: {
        summary: 'Upload a photo',
        description:
          '`challengeId` enters a challenge. Without it or `placeId`, the photo waits for a submission or a danger report.',
        tags: ['photos'],
        consumes: ['multipart/form-data'],
        body: photoFieldsSchema.extend({ file: fileSchema }),
        response: { 201: uploadedPhotoSchema },
      },
      preValidation: (request) => readMultipartBody(request, UPLOAD_MAX_BYTES),
    },
    (request, reply) => {
      reply.status(201);
      return uploadPhoto(dependencies, getSignedInUser(request).id, request.body);
    },
  );

  server.delete(
    '/photos/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: "Delete one of the signed-in user's photos",
        tags: ['photos'],
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await deleteOwnPhoto(dependencies, getSignedInUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  server.get(
    '/places/:id/photos',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the photos of a place',
        tags: ['photos'],
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(photoSchema) },
      },
    },
    (request) => listPlacePhotos(dependencies, request.params.id, request.query, request.user?.id),
  );

  server.get(
    '/me/photos',
    {
      config: { access: 'account' },
      schema: {
        summary: "List the signed-in user's photos of published places",
        tags: ['photos'],
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(photoWithPlaceSchema) },
      },
    },
    (request) => listOwnPhotos(dependencies, getSignedInUser(request).id, request.query),
  );

  server.get(
    '/photos/:id/:variant.jpg',
    {
      config: { access: 'visitor', isIoBound: true },
      schema: {
        summary: 'Get a photo as a JPEG file',
        description: "A photo that is not public needs a valid `signature` or its author's token.",
        tags: ['photos'],
        params: idParamsSchema.extend({ variant: z.enum(PHOTO_VARIANTS) }),
        querystring: z.object({ signature: z.string().optional() }),
      },
    },
    async (request, reply) => {
      const { params, query, user } = request;
      const content = await readPhotoFile(dependencies, params, { ...query, viewerId: user?.id });
      const cacheControl = user ? 'no-store' : PHOTO_CACHE_CONTROL;
      return reply.type('image/jpeg').header('Cache-Control', cacheControl).send(content);
    },
  );
};
