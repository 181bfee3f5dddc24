import { loopListSchema, loopQuerySchema } from '../routing/loop';
import { defineEndpoints } from './endpoint';

export const LOOP_ENDPOINTS = defineEndpoints({
  listLoops: {
    route: 'GET /loops',
    access: 'visitor',
    query: loopQuerySchema,
    reply: loopListSchema,
  },
});
