import { planBSchema, walkPlanBQuerySchema } from '../planning/plan-b';
import { trackReportRequestSchema, trackReportSchema } from '../walks/track-report';
import { defineEndpoints } from './endpoint';

export const WALK_ENDPOINTS = defineEndpoints({
  computeTrackReport: {
    route: 'POST /tracks/report',
    access: 'visitor',
    body: trackReportRequestSchema,
    reply: trackReportSchema,
  },
  getWalkPlanB: {
    route: 'GET /tracks/plan-b',
    access: 'visitor',
    query: walkPlanBQuerySchema,
    reply: planBSchema,
  },
});
