import { formatFilterParams, parseFilterParams } from './filterParams';
import {
  clearFilters,
  clearTown,
  selectPeriod,
  selectRadius,
  selectRegion,
  selectTown,
  toggleCategory,
  toggleDifficulty,
  useFiltersStore,
} from './filtersStore';
import { DEFAULT_FILTERS } from './placeFilters';
import { buildPlaceQueryParams } from './placeQueryParams';
import { countSheetFilters, resolveSearch } from './resolveSearch';

const ANNECY = { name: 'Annecy', lon: 6.13, lat: 45.9 };
const LOCATED = { status: 'located', coordinates: { lon: 2.35, lat: 48.85 } };
const DENIED = { status: 'denied', coordinates: null };

function resolveFilters(filters, location, today = '2027-07-14') {
  return resolveSearch({ ...DEFAULT_FILTERS, ...filters }, location, today);
}

test('counts a town and its radius as one filter, like their chip', () => {
  const search = resolveFilters({ town: ANNECY, radiusKm: 25, withChildren: true }, DENIED);

  expect(countSheetFilters(search)).toBe(2);
});

describe('request parameters', () => {
  test.each([
    ['omit a position that no filter uses', {}, LOCATED, { sort: 'popularity' }],
    [
      'sort a text by relevance',
      { text: ' lac ' },
      LOCATED,
      { q: 'lac', near: '2.35,48.85', sort: 'relevance' },
    ],
    ['ignore relevance without a text', { sort: 'relevance' }, LOCATED, { sort: 'popularity' }],
    [
      'include the position for a radius',
      { radiusKm: 10 },
      LOCATED,
      { near: '2.35,48.85', radiusKm: 10, sort: 'popularity' },
    ],
    [
      'convert the hike filters',
      {
        difficulties: ['easy', 'hard'],
        durationId: 'half_day',
        shapes: ['loop'],
        highlights: ['lake', 'sea'],
        length: '5-10',
        gain: '-200',
        height: '2000-',
      },
      DENIED,
      {
        difficulty: 'easy,hard',
        minDurationMin: 120,
        maxDurationMin: 240,
        shape: 'loop',
        highlight: 'lake,sea',
        minDistanceKm: 5,
        maxDistanceKm: 10,
        maxGainM: 200,
        minHighestPointM: 2000,
        sort: 'popularity',
      },
    ],
    [
      'prefer the town to the position',
      { town: ANNECY, sort: 'distance' },
      LOCATED,
      { near: '6.13,45.9', sort: 'distance' },
    ],
    [
      'drop radius and distance sort without an origin',
      { radiusKm: 10, sort: 'distance' },
      DENIED,
      { sort: 'popularity' },
    ],
  ])('%s', (_title, filters, location, expectedParams) => {
    expect(buildPlaceQueryParams(resolveFilters(filters, location))).toEqual(expectedParams);
  });

  test.each([
    ['weekend', '2027-07-12', '2027-07-17,2027-07-18'],
    ['weekend', '2027-07-17', '2027-07-17,2027-07-18'],
    ['weekend', '2027-07-18', '2027-07-18'],
    ['2027-07-20', '2027-07-14', '2027-07-20'],
    ['2027-07-21', '2027-07-14', undefined],
    ['2027-07-13', '2027-07-14', undefined],
  ])('resolve day=%s on %s to favorableDate=%s', (day, today, expectedDates) => {
    const search = resolveFilters({ day }, DENIED, today);

    expect(buildPlaceQueryParams(search).favorableDate).toBe(expectedDates);
    expect(search.day).toBe(expectedDates ? day : null);
  });

  test.each([
    [{}, '1.22,44.89'],
    [{ text: 'lac', sort: 'popularity' }, '1.22,44.89'],
    [{ radiusKm: 25 }, '1.22,44.89'],
    [{ radiusKm: 5 }, '1.2167,44.8891'],
    [{ sort: 'distance' }, '1.2167,44.8891'],
    [{ sort: 'popularity' }, undefined],
  ])('of Explore with %j have near=%s', (filters, expectedNear) => {
    const location = { status: 'located', coordinates: { lon: 1.2167, lat: 44.8891 } };
    const params = buildPlaceQueryParams(resolveFilters(filters, location), { canMix: true });

    expect(params.near).toBe(expectedNear);
  });

  test('wait for a pending position only when a filter uses it', () => {
    const locating = { status: 'locating', coordinates: null };
    const isAwaitingPosition = (filters) => resolveFilters(filters, locating).isAwaitingPosition;

    expect(isAwaitingPosition({ sort: 'distance' })).toBe(true);
    expect(isAwaitingPosition({ sort: 'distance', town: ANNECY })).toBe(false);
    expect(isAwaitingPosition({})).toBe(false);
  });
});

describe('route parameters', () => {
  test('round-trip every filter', () => {
    const filters = {
      text: 'lac & château',
      categories: ['castle', 'lake'],
      regionId: 'alps',
      town: ANNECY,
      radiusKm: 24.1,
      favorableWeather: true,
      day: 'weekend',
      bestMonth: 5,
      lesserKnown: true,
      withChildren: true,
      visitFeatures: ['free', 'train'],
      openDay: 'weekend',
      difficulties: ['easy', 'hard'],
      durationId: 'half_day',
      shapes: ['loop', 'one_way'],
      highlights: ['summit'],
      length: '4.8-9.7',
      gain: '-200',
      height: '2000-',
      sort: 'distance',
    };
    expect(parseFilterParams(formatFilterParams(filters))).toEqual(filters);
    expect(parseFilterParams({})).toEqual(DEFAULT_FILTERS);
  });

  test('read the loop filter of an older link, and drop a malformed range', () => {
    expect(parseFilterParams({ loop: 'true', length: '-', gain: '1e9-' })).toEqual({
      ...DEFAULT_FILTERS,
      shapes: ['loop'],
    });
  });

  test('drop invalid values and keep valid ones', () => {
    const filters = parseFilterParams({
      q: ['a', 'b'],
      category: 'lake,volcano',
      region: 'atlantis',
      town: 'Annecy',
      near: '6.13,945',
      radiusKm: '-5',
      sort: 'price',
      difficulty: 'extreme',
      duration: 'week',
      day: '2027-02-30',
      bestMonth: '13',
    });
    expect(filters).toEqual({ ...DEFAULT_FILTERS, categories: ['lake'] });
  });
});

describe('filters store', () => {
  beforeEach(clearFilters);

  test('keeps categories in catalogue order', () => {
    ['lake', 'cave', 'beach', 'cave'].forEach(toggleCategory);
    expect(useFiltersStore.getState().categories).toEqual(['beach', 'lake']);
  });

  test('stores either hike filters or categories without hikes', () => {
    toggleCategory('beach');
    toggleDifficulty('easy');
    expect(useFiltersStore.getState()).toEqual({ ...DEFAULT_FILTERS, difficulties: ['easy'] });
    toggleCategory('beach');
    expect(useFiltersStore.getState()).toEqual({ ...DEFAULT_FILTERS, categories: ['beach'] });
  });

  test('stores one period at a time', () => {
    for (const period of [{ favorableWeather: true }, { day: 'weekend' }, { bestMonth: 5 }]) {
      selectPeriod(period);
      expect(useFiltersStore.getState()).toEqual({ ...DEFAULT_FILTERS, ...period });
    }
  });

  test('stores either a region or a town', () => {
    selectRegion('brittany');
    selectTown(ANNECY, 25);
    expect(useFiltersStore.getState()).toEqual({ ...DEFAULT_FILTERS, town: ANNECY, radiusKm: 25 });

    selectRegion('alps');
    expect(useFiltersStore.getState()).toEqual({ ...DEFAULT_FILTERS, regionId: 'alps' });
  });

  test('keeps the selected radius for a town, and clears it with the town', () => {
    selectRadius(100);
    selectTown(ANNECY, 25);
    expect(useFiltersStore.getState().radiusKm).toBe(100);

    clearTown();
    expect(useFiltersStore.getState()).toEqual(DEFAULT_FILTERS);
  });
});
