import { z } from 'zod';

import { routeSchema } from '../routing/route';
import { trailSchema } from '../trails/trail';
import { trailAmenitiesSchema } from '../trails/trail-amenities';

const destinationSchema = z.object({
  placeId: z.string(),
  name: z.string(),
  lon: z.number(),
  lat: z.number(),
});
export type Destination = z.infer<typeof destinationSchema>;

const routePlanSchema = z.object({
  kind: z.literal('route'),
  destination: destinationSchema,
  route: routeSchema,
});
export type RoutePlan = z.infer<typeof routePlanSchema>;

const trailPlanSchema = z.object({
  kind: z.literal('trail'),
  destination: destinationSchema,
  trail: trailSchema,
  isReversed: z.boolean(),
  amenities: trailAmenitiesSchema.shape.items.optional(),
});
export type TrailPlan = z.infer<typeof trailPlanSchema>;

/** All the input data of a navigation, so that it runs and resumes without a network. */
export const navigationPlanSchema = z.discriminatedUnion('kind', [
  routePlanSchema,
  trailPlanSchema,
]);
export type NavigationPlan = z.infer<typeof navigationPlanSchema>;
