import { createPageSchema } from '@vadrouille/domain/http/pagination';
import { trailPlaceSchema, trailSchema } from '@vadrouille/domain/trails/trail';
import { GPX_MEDIA_TYPE } from '@vadrouille/domain/trails/write-gpx';
import { weatherReportSchema } from '@vadrouille/domain/weather/weather';

import { idParamsSchema } from '../../http/route-schemas';
import type { RoutePlugin } from '../../server-dependencies';
import {
  exportTrailGpx,
  getHighestPointWeather,
  getTrail,
  getTrailForModeration,
  listTrailPlaces,
} from './trails.service';

export const registerTrailRoutes: RoutePlugin = async (server, dependencies) => {
  server.get(
    '/places/:id/trail',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get the track, the statistics and the elevation profile of a hike',
        description: 'A null figure is unknown. A place without a track gives 404.',
        tags: ['trails'],
        params: idParamsSchema,
        response: { 200: trailSchema },
      },
    },
    (request) => getTrail(dependencies, request.params.id),
  );

  server.get(
    '/moderation/places/:id/trail',
    {
      config: { access: 'moderator' },
      schema: {
        summary: 'Get the trail of a hike, whether it is published or not',
        tags: ['moderation'],
        params: idParamsSchema,
        response: { 200: trailSchema },
      },
    },
    (request) => getTrailForModeration(dependencies, request.params.id),
  );

  server.get(
    '/places/:id/trail/weather',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Get seven days of weather at the highest point of a hike',
        description: 'A hike without a `highestPoint` gives 404.',
        tags: ['trails'],
        params: idParamsSchema,
        response: { 200: weatherReportSchema },
      },
    },
    (request) => getHighestPointWeather(dependencies, request.params.id),
  );

  server.get(
    '/places/:id/trail/places',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'List the places along a hike, in the order of its track',
        tags: ['trails'],
        params: idParamsSchema,
        response: { 200: createPageSchema(trailPlaceSchema) },
      },
    },
    (request) => listTrailPlaces(dependencies, request.params.id),
  );

  server.get(
    '/places/:id/trail/gpx',
    {
      config: { access: 'visitor' },
      schema: {
        summary: 'Export every point of a hike as GPX 1.1',
        tags: ['trails'],
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const gpx = await exportTrailGpx(dependencies, request.params.id);
      return reply
        .type(`${GPX_MEDIA_TYPE}; charset=utf-8`)
        .header('Content-Disposition', `attachment; filename="${request.params.id}.gpx"`)
        .send(gpx);
    },
  );
};
