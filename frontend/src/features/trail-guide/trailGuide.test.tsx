import { TRAIL_ENDPOINTS } from '@vadrouille/domain/api/trails';
import { createTrailSketch } from '@vadrouille/domain/trails/create-trail-sketch';
import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import { printAsync } from 'expo-print';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { clearFilters } from '@/features/filters/filtersStore';
import { readSavedReply } from '@/services/offline/savedReplies';
import { hydratePersistedStores } from '@/services/storage/createPersistedStore';

import { createArchiveFiles, createPlaceEntry } from '../../../../test/factories/archive-factory';
import { createLine, createTrackPoint, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { layOutMap } from '../../../test/layOutMap';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { storeRegion } from '../../../test/storeRegion';
import { selectSheetRows, SHEET_MAX_ROW_COUNT } from './print/selectSheetRows';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const createId = (index) => `00000000-0000-4000-8000-00000000010${index}`;
// prettier-ignore
const LINE = createLine([[0, 0], [0, 2000], [0, 0]], 50);
const STATISTICS = computeTrailStatistics([LINE], { published: { gainM: 300, lossM: 300 } });
const SUMMARY = { ...STATISTICS, ...createTrailSketch([LINE], []), isDemo: false };
const HIKE = {
  ...TEST_PLACE,
  ...TRAILHEAD,
  id: createId(2),
  name: 'Lac <b>"Noir"</b> & Cie',
  category: 'trail',
  trail: SUMMARY,
};
const STAGES = [1, 2, 3].map((index) => ({
  placeId: createId(index),
  name: `Leg ${index}`,
  stageNumber: String(index),
  distanceKm: 4,
}));
const TRAIL = {
  ...SUMMARY,
  placeId: HIKE.id,
  track: { type: 'LineString', coordinates: LINE },
  elevationSource: null,
  ways: {
    lengthM: 4000,
    stretches: [
      { startM: 0, endM: 1000, pathType: 'street', surface: 'paved', name: 'Rue <Haute>' },
      { startM: 1000, endM: 4000, pathType: 'path', sacScale: 3, waymark: { colors: ['yellow'] } },
    ],
    turns: [{ ...TRAILHEAD, distanceM: 1000, type: 'left', reverseType: 'right' }],
  },
  longRoute: { name: 'GR 0', placeId: null, stages: STAGES, previous: STAGES[0], next: STAGES[2] },
};
const AMENITIES = {
  items: [
    { ...TRAILHEAD, id: 'a', kind: 'water', trackDistanceKm: 0.5 },
    { ...TRAILHEAD, id: 'b', kind: 'hut', name: 'Refuge du Lac', trackDistanceKm: 2 },
  ],
  parking: { ...TRAILHEAD, id: 'c', kind: 'parking', hasFee: false, distanceM: 80 },
  station: null,
};

function openHike() {
  const path = `/places/${HIKE.id}/trail`;
  const routes = {
    ...createPlaceRoutes({ place: HIKE }),
    [path]: TRAIL,
    [`${path}/amenities`]: AMENITIES,
    [`${path}/places`]: { items: [{ ...TEST_PLACE, trackDistanceKm: 1.2 }], nextCursor: null },
  };
  return renderApp(`/place/${HIKE.id}`, { routes });
}

beforeEach(clearFilters);

describe("a hike's page", () => {
  it('labels its shape and published figures, and lists surfaces, waypoints and steps', async () => {
    await openHike();
    await screen.findByText('Out and back');
    expect(screen.getByText('Published D+')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Duration without\sbreaks/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Surface, Paved 25%, Unknown 75%')).toBeOnTheScreen();
    await screen.findByText('Water, quality unknown');
    expect(screen.getAllByText(/^After /).map(({ props }) => props.children)).toEqual([
      'After 0.5\u00A0km',
      'After 1.2\u00A0km · Beach',
      'After 2.0\u00A0km · Hut',
    ]);

    await pressButton('Step by step');
    await screen.findByText('Turn left');
    expect(screen.getByText('Path for 3 km · yellow waymarks · graded T3')).toBeOnTheScreen();
  });

  it('opens the drive to its parking', async () => {
    const app = await openHike();
    await pressButton(/^Drive to the start, Free parking 80\sm from the start$/);
    await waitFor(() => expect(app.getPathname()).toBe(`/place/${HIKE.id}/directions`));
    expect(app.getSearchParams()).toMatchObject({ mode: 'car', parking: 'true' });
  });

  it('opens the next stage', async () => {
    const app = await openHike();
    await pressButton('Next stage');
    await waitFor(() => expect(app.getPathname()).toBe(`/place/${STAGES[2].placeId}`));
  });

  it('prints a sheet whose text is escaped, and takes a closed dialog as no failure', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await openHike();
    await screen.findByText('Refuge du Lac');
    await pressButton('Print');
    await waitFor(() => expect(printAsync).toHaveBeenCalled());

    const [{ html }] = printAsync.mock.lastCall;
    expect(html).toContain('Lac &#60;b&#62;&#34;Noir&#34;&#60;/b&#62; &#38; Cie');
    expect(html).toContain('Rue &#60;Haute&#62;');
    expect(html).toContain('<b>Refuge du Lac</b>');
    expect(screen.queryByText(/couldn’t be printed/)).toBeNull();
  });
});

it('fits a long hike on the sheet by keeping its huts, and all its steps or none', () => {
  const createRows = (count, values) =>
    Array.from({ length: count }, (_, index) => ({ trackDistanceKm: index, ...values }));
  const waypoints = [...createRows(200, { type: 'toilets' }), ...createRows(5, { type: 'hut' })];
  for (const stepCount of [40, 400]) {
    const selection = selectSheetRows({ waypoints, steps: createRows(stepCount, {}) });
    expect(selection.rows).toHaveLength(SHEET_MAX_ROW_COUNT);
    expect(selection.rows.filter(({ type }) => type === 'hut')).toHaveLength(5);
    const printedStepCount = selection.rows.filter(({ isWaypoint }) => !isWaypoint).length;
    expect(printedStepCount).toBe(selection.areStepsOmitted ? 0 : stepCount);
    expect(selection.areStepsOmitted).toBe(stepCount === 400);
  }
});

it('lists the hikes that reach a place, as cards with their outline', async () => {
  const routes = { ...createPlaceRoutes(), [`/places/${TEST_PLACE.id}/hikes`]: { items: [HIKE] } };
  await renderApp(`/place/${TEST_PLACE.id}`, { routes });
  await screen.findByText('Hikes that come here');
  expect(screen.getByTestId('trail-sketch', { includeHiddenElements: true })).toBeTruthy();
});

it('draws the hikes in view on the map, and shows the card of a line that is pressed', async () => {
  const routes = {
    '/clusters': { items: [], extent: [6, 45, 6, 45] },
    '/places': { items: [], nextCursor: null },
    '/trails': { items: [{ ...HIKE, line: [LINE] }] },
  };
  await renderApp('/map?center=6,45.01&zoom=14', { routes });
  await layOutMap();
  await screen.findAllByTestId('native-polyline');
  const pressMap = (eastM) => {
    const [longitude, latitude] = createTrackPoint([eastM, 1000]);
    const nativeEvent = { coordinate: { longitude, latitude } };
    act(() => fireEvent(screen.getByTestId('native-map'), 'press', { nativeEvent }));
  };

  pressMap(100);
  expect(await screen.findByText(HIKE.name)).toBeOnTheScreen();
  pressMap(400);
  expect(screen.queryByText(HIKE.name)).toBeNull();
});

it('serves amenities, the hikes of a place and the lines in a box from a saved region', async () => {
  await hydratePersistedStores();
  const bbox = [5.999, 44.999, 6.001, 45.001];
  const entries = [
    { ...createPlaceEntry(HIKE), trail: TRAIL, trailAmenities: AMENITIES },
    { ...createPlaceEntry({ ...TEST_PLACE, ...TRAILHEAD }), hikeIds: [HIKE.id] },
  ];
  await storeRegion({ bbox, files: createArchiveFiles({ bbox, entries }) });
  const { getTrailAmenities, listPlaceHikes, listTrailLines } = TRAIL_ENDPOINTS;
  const listLines = async (query) => (await readSavedReply(listTrailLines, { query })).items;

  expect(await readSavedReply(getTrailAmenities, { params: { id: HIKE.id } })).toEqual(AMENITIES);
  expect(await readSavedReply(listPlaceHikes, { params: { id: TEST_PLACE.id } })).toMatchObject({
    items: [{ id: HIKE.id }],
  });
  expect(await listLines({ bbox: '5.99,45.01,6.01,45.02' })).toMatchObject([{ id: HIKE.id }]);
  expect(await listLines({ bbox: '6.005,45,6.01,45.01' })).toEqual([]);
  expect(await listLines({ bbox: '5.99,45.01,6.01,45.02', shape: 'loop' })).toEqual([]);
});
