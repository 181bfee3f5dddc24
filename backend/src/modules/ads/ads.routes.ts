import { sponsorListSchema } from '@vadrouille/domain/ads/sponsor-banner';
import { z } from 'zod';

import { NotFoundError } from '../../http/http-error';
import type { RoutePlugin } from '../../server-dependencies';
import { getSponsorImageUrl } from './load-sponsors';

const tags = ['ads'];

export const registerAdRoutes: RoutePlugin = async (server, { sponsors = [] }) => {
  server.get(
    '/sponsors',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the sponsor banners, which are the same for every user',
        tags,
        response: { 200: sponsorListSchema },
      },
    },
    () => ({ items: sponsors }),
  );

  server.get(
    '/sponsors/:hash.png',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get the image of a sponsor banner',
        tags,
        params: z.object({ hash: z.string() }),
      },
    },
    ({ params: { hash } }, reply) => {
      const image = sponsors.find(({ imageUrl }) => imageUrl === getSponsorImageUrl(hash))?.image;
      if (!image) throw new NotFoundError('image', hash);
      return reply
        .type('image/png')
        .header('Cache-Control', 'public, max-age=31536000, immutable')
        .send(image);
    },
  );
};
