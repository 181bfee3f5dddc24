import { z } from 'zod';

import { PHOTO_VARIANTS } from '../photos/photo';
import { defineEndpoints, idParamsSchema } from './endpoint';

const okStatusSchema = z.object({ status: z.literal('ok') });

/** The app imports none of these: it receives the URLs of the files in replies. */
export const SERVER_ONLY_ENDPOINTS = defineEndpoints({
  checkStorage: { route: 'GET /health/storage', access: 'visitor', reply: okStatusSchema },
  checkLiveness: { route: 'GET /health/live', access: 'visitor', reply: okStatusSchema },
  getPhotoFile: {
    route: 'GET /photos/:id/:variant.jpg',
    access: 'visitor',
    params: idParamsSchema.extend({ variant: z.enum(PHOTO_VARIANTS) }),
    query: z.object({ signature: z.string().optional() }),
  },
  getSponsorImage: {
    route: 'GET /sponsors/:hash.png',
    access: 'visitor',
    params: z.object({ hash: z.string() }),
  },
});
