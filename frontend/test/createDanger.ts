import { TEST_PLACE } from './createPlaceRoutes';

export function createDanger(overrides = {}) {
  return {
    id: '00000000-0000-4000-8000-0000000000d1',
    placeId: TEST_PLACE.id,
    placeName: TEST_PLACE.name,
    type: 'rockfall',
    note: '',
    lat: TEST_PLACE.lat,
    lon: TEST_PLACE.lon,
    photo: null,
    status: 'active',
    isOwn: false,
    observedAt: new Date().toISOString(),
    createdAt: new Date().toISOString(),
    expiresAt: null,
    ...overrides,
  };
}
