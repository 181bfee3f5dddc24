import type { Endpoint } from '@vadrouille/domain/api/endpoint';
import type { EndpointName, Endpoints } from '@vadrouille/domain/api/endpoints';
import { WALK_ENDPOINTS } from '@vadrouille/domain/api/walks';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import type { Place } from '@vadrouille/domain/places/place';
import { planBQuerySchema } from '@vadrouille/domain/planning/plan-b';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';
import { createWalkPlace, createWalkTrail } from '@vadrouille/domain/walks/summarize-walk';
import type { WalkSummary } from '@vadrouille/domain/walks/walk';

import type { ApiClient, Reply, UntypedRequest } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { loadReaders } from '../offline/addOfflineFallback';
import type { Savable } from '../offline/savedReplies';
import { isReportFresh, loadWalkReport, readSavedReport } from './walkReports';
import { readWalk } from './walkStorage';

type WalkReader<Entry> = (
  api: ApiClient,
  walk: WalkSummary,
  request: UntypedRequest,
) => Promise<Reply<Entry> | null>;

/** The endpoints that read a report as they read a hike of an offline region. */
const REPORT_ENDPOINT_NAMES: readonly EndpointName[] = [
  'getHighestPointWeather',
  'getPlaceConditions',
  'getPlaceHours',
  'getPlaceTides',
  'getPlaceWeather',
  'getTrailAmenities',
  'getTrailHours',
  'listTrailPlaces',
];

function createPlace(walk: WalkSummary): Place {
  return {
    ...createWalkPlace(walk),
    region: null,
    description: null,
    descriptionFr: null,
    descriptionEn: null,
    elevationM: null,
    isElevationEstimated: true,
    labels: [],
    marketWeekdays: [],
    practicalInfo: {},
    wikipediaUrl: null,
    status: 'published',
    source: 'community',
    credits: [],
    createdAt: new Date(walk.createdAt).toISOString(),
  };
}

/** Never waits for the server: `useWalkCoverage` invalidates it once a report adds the ways. */
async function readTrail(walkId: string): Promise<Trail | null> {
  const report = (await readSavedReport(walkId))?.report;
  const walk = await readWalk(walkId);
  const trail = report?.status === 'covered' ? report.trail : walk && createWalkTrail(walkId, walk);
  return trail ? { ...trail, placeId: walkId, straightLines: walk?.straightLines } : null;
}

const WALK_READERS: { [Name in EndpointName]?: WalkReader<Endpoints[Name]> } = {
  getPlace: async (_api, walk) => createPlace(walk),
  getTrail: (_api, { id }) => readTrail(id),
  exportTrailGpx: async (_api, { id }) => {
    const walk = await readWalk(id);
    return walk && writeGpx(walk);
  },
  getPlanB: (api, walk, { query, signal }) =>
    api.sendRequest(WALK_ENDPOINTS.getWalkPlanB, {
      query: {
        ...planBQuerySchema.parse(query),
        near: formatPointQuery(walk),
        difficulty: walk.trail?.difficulty ?? undefined,
        durationMin: walk.trail?.durationMin ?? undefined,
      },
      signal,
    }),
  getPlaceClimate: async (api, { id }) => {
    const { report } = await loadWalkReport(api, id);
    return report.status === 'covered' ? report.climate : null;
  },
};

async function readReportReply(
  api: ApiClient,
  walk: WalkSummary,
  endpoint: Endpoint,
  request: UntypedRequest,
): Promise<object | null> {
  const savedReport = await loadWalkReport(api, walk.id);
  const { report } = savedReport;
  if (report.status !== 'covered') return null;
  const trail = { ...report.trail, placeId: walk.id };
  const entry = { ...report, place: createPlace(walk), trail, coverPhoto: null };
  const { readSavedReply } = await loadReaders();
  const reply: Savable<object> | null = await readSavedReply(endpoint, request, entry);
  return reply && isReportFresh(savedReport) ? { ...reply, savedAt: undefined } : reply;
}

/**
 * Answers a request for `/places/:id` and below whose id is a walk's, so that every feature of a
 * hike serves a walk too. What a walk lacks, such as reviews, is a 404.
 */
export async function readWalkReply(
  api: ApiClient,
  walk: WalkSummary,
  endpoint: Endpoint,
  request: UntypedRequest,
): Promise<unknown> {
  const name = endpoint.name as EndpointName;
  const reply = REPORT_ENDPOINT_NAMES.includes(name)
    ? await readReportReply(api, walk, endpoint, request)
    : await WALK_READERS[name]?.(api, walk, request);
  if (reply) return reply;
  throw new ApiError(`${endpoint.route} has no reply for a private walk`, {
    status: 404,
    code: 'not_found',
  });
}
