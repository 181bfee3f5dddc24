import { TEST_PLACE } from './createPlaceRoutes';

function createContribution(index) {
  const id = `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
  return {
    id,
    userId: id,
    author: { id, displayName: `Explorer ${index}` },
    placeId: TEST_PLACE.id,
    place: TEST_PLACE,
    status: 'visible',
    hiddenReason: null,
    checkReasons: [],
    helpful: 0,
    flags: 0,
    viewerVote: null,
    createdAt: '2026-06-01T10:00:00.000Z',
  };
}

export function createReview(index, overrides = {}) {
  return {
    ...createContribution(index),
    rating: 4,
    text: `Text ${index}`,
    visitMonth: null,
    editedAt: null,
    replyCount: 0,
    ...overrides,
  };
}

export function createPhoto(index, overrides = {}) {
  return {
    ...createContribution(index),
    url: `/photos/${index}/full.jpg`,
    thumbnailUrl: `/photos/${index}/thumbnail.jpg`,
    width: 800,
    height: 600,
    credit: null,
    ...overrides,
  };
}
