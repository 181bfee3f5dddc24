import { z } from 'zod';

import { PHOTO_VARIANTS } from '../photos/photo';
import { defineEndpoints, idParamsSchema } from './endpoint';

const okStatusSchema = z.object({ status: z.literal('ok') });

/** The app imports none of these: it receives the URLs of the files in replies. */
export const SERVER_ONLY_ENDPOINTS = defineEndpoints({
  checkStorage: {
    method: 'GET',
    path: '/health/storage',
    access: 'visitor',
    reply: okStatusSchema,
  },
  checkLiveness: { method: 'GET', path: '/health/live', access: 'visitor', reply: okStatusSchema },
  getPhotoFile: {
    method: 'GET',
    path: '/photos/:id/:variant.jpg',
    access: 'visitor',
    params: idParamsSchema.extend({ variant: z.enum(PHOTO_VARIANTS) }),
    query: z.object({ signature: z.string().optional() }),
  },
  getSponsorImage: {
    method: 'GET',
    path: '/sponsors/:hash.png',
    access: 'visitor',
    params: z.object({ hash: z.string() }),
  },
});
