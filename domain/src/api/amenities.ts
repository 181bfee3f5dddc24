import { nearbyAmenitySchema } from '../amenities/amenity';
import { defineEndpoints, defineList } from './endpoint';

export const AMENITY_ENDPOINTS = defineEndpoints({
  listPlaceAmenities: defineList('GET /places/:id/amenities', 'visitor', nearbyAmenitySchema),
});
