import { NotFoundError } from '../../http/http-error';
import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { getSponsorImageUrl } from './load-sponsors';

export const registerAdRoutes: RoutePlugin = async (server, { sponsors = [] }) => {
  registerRoutes(server, 'ads', {
    listSponsors: {
      summary: 'List the sponsor banners, which are the same for every user',
      handler: () => ({ items: sponsors }),
    },
    getSponsorImage: {
      summary: 'Get the image of a sponsor banner',
      handler: ({ params: { hash } }, reply) => {
        const image = sponsors.find(({ imageUrl }) => imageUrl === getSponsorImageUrl(hash))?.image;
        if (!image) throw new NotFoundError('image', hash);
        return reply
          .type('image/png')
          .header('Cache-Control', 'public, max-age=31536000, immutable')
          .send(image);
      },
    },
  });
};
