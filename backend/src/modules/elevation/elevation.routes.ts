import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { sampleTrackElevation } from './track-elevation.service';

export const registerElevationRoutes: RoutePlugin = async (server, { database }) => {
  registerRoutes(server, 'routing', {
    sampleTrackElevation: {
      summary: 'Add the terrain’s elevations to a private line, without storing it',
      handler: async ({ body }) => ({ track: await sampleTrackElevation(database, body.track) }),
    },
  });
};
