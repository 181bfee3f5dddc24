import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';

import { NotFoundError } from '../../http/http-error';
import { registerRoute, type RoutePlugin } from '../../http/register-route';
import { getSponsorImageUrl } from './load-sponsors';

const tags = ['ads'];

export const registerAdRoutes: RoutePlugin = async (server, { sponsors = [] }) => {
  registerRoute(server, ENDPOINTS.listSponsors, {
    summary: 'List the sponsor banners, which are the same for every user',
    tags,
    handler: () => ({ items: sponsors }),
  });

  registerRoute(server, ENDPOINTS.getSponsorImage, {
    summary: 'Get the image of a sponsor banner',
    tags,
    handler: ({ params: { hash } }, reply) => {
      const image = sponsors.find(({ imageUrl }) => imageUrl === getSponsorImageUrl(hash))?.image;
      if (!image) throw new NotFoundError('image', hash);
      return reply
        .type('image/png')
        .header('Cache-Control', 'public, max-age=31536000, immutable')
        .send(image);
    },
  });
};
