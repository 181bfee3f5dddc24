import { GPX_MEDIA_TYPE } from '@vadrouille/domain/trails/write-gpx';

import { registerRoutes, type RoutePlugin } from '../../http/register-route';
import { listPlaceHikes, listTrailLines } from './trail-discovery.service';
import { getTrailHours } from './trail-hours.service';
import {
  exportTrailGpx,
  getHighestPointWeather,
  getTrail,
  getTrailAmenities,
  getTrailForModeration,
  listTrailPlaces,
} from './trails.service';

export const registerTrailRoutes: RoutePlugin = async (server, dependencies) => {
  registerRoutes(server, 'trails', {
    getTrail: {
      summary: 'Get the track, the statistics and the elevation profile of a hike',
      description: 'A null figure is unknown. A place without a track gives 404.',
      handler: ({ params }) => getTrail(dependencies, params.id),
    },
    getHighestPointWeather: {
      summary: 'Get seven days of weather at the highest point of a hike',
      description: 'A hike without a `highestPoint` gives 404.',
      handler: ({ params }) => getHighestPointWeather(dependencies, params.id),
    },
    getTrailHours: {
      summary: 'Get the hourly forecast at a few points along a hike',
      handler: ({ params, query }) => getTrailHours(dependencies, params.id, query),
    },
    listTrailPlaces: {
      summary: 'List the places along a hike, in the order of its track',
      handler: ({ params }) => listTrailPlaces(dependencies, params.id),
    },
    getTrailAmenities: {
      summary:
        'Get the water, toilets and huts along a hike, and the parking and station at its start',
      handler: ({ params }) => getTrailAmenities(dependencies, params.id),
    },
    listPlaceHikes: {
      summary: 'List the best hikes that reach a place',
      handler: ({ params }) => listPlaceHikes(dependencies, params.id),
    },
    listTrailLines: {
      summary: 'List the most popular hikes in a box, with their lines',
      handler: ({ query }) => listTrailLines(dependencies, query),
    },
    exportTrailGpx: {
      summary: 'Export every point of a hike as GPX 1.1',
      handler: async ({ params }, reply) => {
        const gpx = await exportTrailGpx(dependencies, params.id);
        reply
          .type(`${GPX_MEDIA_TYPE}; charset=utf-8`)
          .header('Content-Disposition', `attachment; filename="${params.id}.gpx"`);
        return gpx;
      },
    },
  });

  registerRoutes(server, 'moderation', {
    getModeratedTrail: {
      summary: 'Get the trail of a hike, whether it is published or not',
      handler: ({ params }) => getTrailForModeration(dependencies, params.id),
    },
  });
};
