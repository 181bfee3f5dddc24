import { ENDPOINTS } from '@vadrouille/domain/api/endpoints';
import { GPX_MEDIA_TYPE } from '@vadrouille/domain/trails/write-gpx';

import { registerRoute, type RoutePlugin } from '../../http/register-route';
import {
  exportTrailGpx,
  getHighestPointWeather,
  getTrail,
  getTrailForModeration,
  listTrailPlaces,
} from './trails.service';

export const registerTrailRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoute(server, ENDPOINTS.getTrail, {
    summary: 'Get the track, the statistics and the elevation profile of a hike',
    description: 'A null figure is unknown. A place without a track gives 404.',
    tags: ['trails'],
    handler: ({ params }) => getTrail(dependencies, params.id),
  });

  registerRoute(server, ENDPOINTS.getModeratedTrail, {
    summary: 'Get the trail of a hike, whether it is published or not',
    tags: ['moderation'],
    handler: ({ params }) => getTrailForModeration(dependencies, params.id),
  });

  registerRoute(server, ENDPOINTS.getHighestPointWeather, {
    summary: 'Get seven days of weather at the highest point of a hike',
    description: 'A hike without a `highestPoint` gives 404.',
    tags: ['trails'],
    handler: ({ params }) => getHighestPointWeather(dependencies, params.id),
  });

  registerRoute(server, ENDPOINTS.listTrailPlaces, {
    summary: 'List the places along a hike, in the order of its track',
    tags: ['trails'],
    handler: ({ params }) => listTrailPlaces(dependencies, params.id),
  });

  registerRoute(server, ENDPOINTS.exportTrailGpx, {
    summary: 'Export every point of a hike as GPX 1.1',
    tags: ['trails'],
    handler: async ({ params }, reply) => {
      const gpx = await exportTrailGpx(dependencies, params.id);
      reply
        .type(`${GPX_MEDIA_TYPE}; charset=utf-8`)
        .header('Content-Disposition', `attachment; filename="${params.id}.gpx"`);
      return gpx;
    },
  });
};
