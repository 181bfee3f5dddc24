import { describe, expect, it } from 'vitest';

import { createPlaceChecklist, insertItem } from '../checklists/checklist';
import { isInBoundingBox } from '../geo/coordinates';
import { createSeededRandom } from '../random/seeded-random';
import { TRIP_STOP_MAX_COUNT } from './limits';
import { mergeChecklists } from './merge-checklists';
import { optimizeOrder } from './optimize-order';
import { insertStop, moveStop, replaceStopPlace, sortStops } from './trip';
import { listTripAreas } from './trip-areas';

function createPlace(id, overrides = {}) {
  const locality = { commune: null, department: null, thumbnailUrl: null };
  return { id, name: id, category: 'castle' as const, lon: 6, lat: 45, ...locality, ...overrides };
}

function createTrip(placeIds) {
  const stops = placeIds.map((id) => ({ place: createPlace(id), date: null }));
  return { id: 'trip', name: 'Alps', stops, doneItemKeys: [] };
}

function listPlaceIds(trip) {
  return trip.stops.map(({ place }) => place.id);
}

/** Each direction is up to 60% slower than the straight line. */
function createMatrix(stopCount, seed) {
  const generateRandom = createSeededRandom(seed);
  const points = Array.from({ length: stopCount }, () => ({
    x: generateRandom(),
    y: generateRandom(),
  }));
  return points.map((from) =>
    points.map(
      ({ x, y }) => Math.hypot(x - from.x, y - from.y) * (10_000 + 6000 * generateRandom()),
    ),
  );
}

function computeBruteForceDuration(matrix, from, remaining) {
  if (remaining.length === 0) return 0;
  const durations = remaining.map(
    (to) =>
      matrix[from][to] +
      computeBruteForceDuration(
        matrix,
        to,
        remaining.filter((stop) => stop !== to),
      ),
  );
  return Math.min(...durations);
}

describe('optimizeOrder', () => {
  it.each([3, 4, 5, 6, 7, 8])('is within 5 percent of brute force for %i stops', (stopCount) => {
    for (let seed = 0; seed < 40; seed++) {
      const matrix = createMatrix(stopCount, seed);
      const { order } = optimizeOrder(matrix);
      const durationS = order
        .slice(1)
        .reduce((sum, to, index) => sum + matrix[order[index]!]![to]!, 0);
      expect(order[0]).toBe(0);
      expect([...order].sort()).toEqual([...matrix.keys()]);
      expect(durationS).toBeLessThanOrEqual(
        1.05 * computeBruteForceDuration(matrix, 0, order.slice(1)),
      );
    }
  });

  it('sorts 25 shuffled stops along one road', () => {
    const positions = Array.from({ length: 25 }, (_, index) => (index * 7) % 25);
    const { order } = optimizeOrder(
      positions.map((from) => positions.map((to) => Math.abs(to - from))),
    );
    expect(order.map((index) => positions[index])).toEqual([...positions.keys()]);
  });

  it('keeps the given order when no other is faster', () => {
    expect(optimizeOrder(Array(4).fill([60, 60, 60, 60])).order).toEqual([0, 1, 2, 3]);
  });
});

describe('stops', () => {
  it('rejects a repeated place and a 26th stop, and still reorders a full trip', () => {
    const trip = createTrip(Array.from({ length: TRIP_STOP_MAX_COUNT }, (_, index) => `${index}`));
    const stop = { place: createPlace('a'), date: null };
    expect(insertStop(trip, stop)).toBe(trip);
    expect(insertStop(createTrip(['a']), stop).stops).toHaveLength(1);
    expect(listPlaceIds(moveStop(trip, '24', 0))).toEqual([
      '24',
      ...listPlaceIds(trip).slice(0, 24),
    ]);
  });

  it('keeps a stop that was added while the order was computed', () => {
    expect(listPlaceIds(sortStops(createTrip(['a', 'b', 'c']), ['c', 'deleted', 'a']))).toEqual([
      'c',
      'a',
      'b',
    ]);
  });

  it('keeps one stop for two merged places', () => {
    expect(listPlaceIds(replaceStopPlace(createTrip(['a', 'b']), 'a', createPlace('b')))).toEqual([
      'b',
    ]);
  });
});

describe('mergeChecklists', () => {
  it('lists shared items once, a ticket per place, and the items that the user added', () => {
    const checklist = insertItem(
      createPlaceChecklist(createPlace('b'), () => 'id'),
      { id: 'torch', text: 'Torch', done: false },
    );
    const items = mergeChecklists([createPlace('a'), createPlace('b')], [checklist]);
    expect(items.map(({ key }) => key)).toEqual([
      'booked_ticket:a',
      'audio_guide',
      'identity_document',
      'booked_ticket:b',
      'text:torch',
    ]);
  });
});

describe('listTripAreas', () => {
  const nearbyPlaces = [createPlace('a'), createPlace('b', { lon: 6.1 })];

  it('covers a compact trip and its roads with one area', () => {
    const detour = { lon: 6.05, lat: 45.2 };
    const areas = listTripAreas('Alps', nearbyPlaces, [detour]);
    expect(areas.map(({ bbox }) => isInBoundingBox(detour, bbox))).toEqual([true]);
  });

  it('covers each group of stops of a long trip', () => {
    const places = [...nearbyPlaces, createPlace('c', { lon: 2, lat: 48 })];
    expect(listTripAreas('France', places, []).map(({ name }) => name)).toEqual(['a', 'c']);
  });
});
