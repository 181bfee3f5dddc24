import { act, screen } from 'expo-router/testing-library';

import { listWalks } from '@/services/walks/walksStore';
import { readWalk } from '@/services/walks/walkStorage';

import { advanceTime } from '../../../test/advanceTime';
import { createTrackReport } from '../../../test/createTrackReport';
import { layOutMap } from '../../../test/layOutMap';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { failWithNetworkError, replyWithError } from '../../../test/stubHttp';

const [A, B, C] = [
  [6, 45],
  [6.01, 45.01],
  [6.02, 45],
];

/** Goes east or west, then north or south. */
function createRoute({ params }) {
  const [from, to] = [params.from, params.to].map((text) => text.split(',').map(Number));
  return {
    mode: 'walk',
    distanceM: 0,
    durationS: 0,
    geometry: { type: 'LineString', coordinates: [from, [to[0], from[1]], to] },
    maneuvers: [],
    originGapM: 0,
    destinationGapM: 0,
    gainM: null,
    warnings: [],
    isDemo: false,
  };
}

/** The terrain rises by 100 m from A to B. */
function addElevations({ body }) {
  const addElevation = ([lon, lat]) => [lon, lat, 500 + (lat - 45) * 10_000];
  return { track: body.track.map((line) => line.map(addElevation)) };
}

async function openEditor(route = createRoute, url = '/draw-walk') {
  const routes = { '/route': route, 'POST /tracks/elevation': addElevations };
  const view = await renderApp(url, { routes });
  await layOutMap();
  const region = { longitude: 6, latitude: 45, longitudeDelta: 0.02, latitudeDelta: 0.02 };
  await act(async () => screen.getByTestId('native-map').props.onRegionChangeComplete(region));
  return Object.assign(view, { routes });
}

function createEvent([longitude, latitude]) {
  return { nativeEvent: { coordinate: { longitude, latitude } } };
}

async function tapMap(...points) {
  for (const point of points) {
    act(() => screen.getByTestId('native-map').props.onPress(createEvent(point)));
  }
  await advanceTime(500);
}

async function triggerMarker(label, handlerName, event) {
  const markers = screen.getAllByTestId('native-marker');
  const marker = markers.find(({ props }) => props.accessibilityLabel === label);
  act(() => marker.props[handlerName](event));
  await advanceTime(500);
}

async function pressAndWait(name) {
  await pressButton(name);
  await advanceTime(500);
}

function listLines({ isDashed = false } = {}) {
  return screen
    .queryAllByTestId('native-polyline')
    .filter(({ props }) => props.strokeWidth === 4 && Boolean(props.lineDashPattern) === isDashed)
    .map(({ props }) => props.coordinates.map(({ longitude, latitude }) => [longitude, latitude]));
}

const listLegEnds = () => listLines().map((line) => [line[0], line.at(-1)]);

it('follows the paths, updates the figures, and returns the same way without a request', async () => {
  const { requests } = await openEditor();
  await tapMap(A, B);
  expect(listLines()).toEqual([[A, [6.01, 45], B]]);
  expect(screen.getByText(/^1\.9\skm\s· D\+\s100\sm\s· 33\smin$/)).toBeVisible();

  await pressAndWait('Out and back');
  expect(listLines()[1]).toEqual([B, [6.01, 45], A]);
  expect(screen.getByText(/^3\.8\skm/)).toBeVisible();
  expect(requests.filter(({ path }) => path === '/route')).toHaveLength(1);
});

it('draws the current points whatever the order of the replies', async () => {
  const pendingReplies = [];
  await openEditor(
    (request) => new Promise((resolve) => pendingReplies.push(() => resolve(createRoute(request)))),
  );
  await tapMap(A, B, [6.03, 45.03]);
  await pressAndWait('Undo the last change');
  await tapMap(C);
  expect(screen.getByRole('button', { name: 'Save the walk' })).toBeDisabled();
  for (const sendReply of pendingReplies.reverse()) {
    sendReply();
    await advanceTime(10);
  }
  expect(listLegEnds()).toEqual([
    [A, B],
    [B, C],
  ]);
});

it('moves, inserts and deletes points, and undoes each change', async () => {
  await openEditor();
  await tapMap(A, B);
  await triggerMarker('Point 2', 'onDragEnd', createEvent([6.02, 45.01]));
  expect(listLegEnds()).toEqual([[A, [6.02, 45.01]]]);

  await triggerMarker('Point 2', 'onPress');
  await triggerMarker('Insert a point here', 'onPress');
  await tapMap(B);
  expect(listLegEnds().map(([, end]) => end)).toEqual([B, [6.02, 45.01]]);

  await triggerMarker('Point 3', 'onPress');
  await pressAndWait('Delete this point');
  expect(listLegEnds()).toEqual([[A, B]]);
  await pressAndWait('Clear the drawing');
  await pressAndWait('Undo the last change');
  await pressAndWait('Undo the last change');
  expect(listLegEnds()).toHaveLength(2);
});

it('draws a leg straight without a connection, and routes it on a retry', async () => {
  const { routes } = await openEditor(failWithNetworkError);
  await tapMap(A, B);
  expect(listLines({ isDashed: true })).toEqual([[A, B]]);
  routes['/route'] = createRoute;
  await pressAndWait('Try again');
  expect(listLines({ isDashed: true })).toEqual([]);
  expect(listLegEnds()).toEqual([[A, B]]);
});

it('keeps an unsaved drawing, saves its straight leg as such, and edits it again', async () => {
  const firstView = await openEditor(() => replyWithError(422, 'no_route'));
  await tapMap(A, B);
  expect(screen.getByText(/^Dotted: 1\.4\skm in a straight line/)).toBeVisible();
  firstView.unmount();

  const secondView = await openEditor();
  await pressAndWait('Save the walk');
  await pressAndWait('Save');
  const [{ id, name }] = listWalks();
  expect((await readWalk(id)).straightLines).toHaveLength(1);
  secondView.unmount();

  await openEditor(createRoute, `/draw-walk?id=${id}`);
  await tapMap(C);
  await pressAndWait('Close the loop');
  await pressAndWait('Save the walk');
  expect(listWalks()).toMatchObject([{ id, name, origin: 'drawn', trail: { isLoop: true } }]);
});

it.each([
  ['without a network', false],
  ['when the report of the old line arrives late', true],
])('shows the edited line on the page of the walk, %s', async (_name, isOnline) => {
  const pendingReplies = [];
  const delayReport = ({ body }) =>
    new Promise((resolve) => {
      const report = createTrackReport(body);
      pendingReplies.push(() => resolve(report));
    });
  const { routes } = await openEditor();
  routes['POST /tracks/report'] = isOnline ? delayReport : failWithNetworkError;
  routes['/dangers'] = { items: [] };
  await tapMap(A, B);
  await pressAndWait('Save the walk');
  await pressAndWait('Save');
  expect(await screen.findByLabelText(/^Distance, 1\.9/)).toBeVisible();

  await pressAndWait('Edit the route');
  await pressAndWait('Out and back');
  await pressAndWait('Save the walk');
  while (pendingReplies.length > 0) {
    pendingReplies.shift()();
    await advanceTime(500);
  }
  expect(await screen.findByLabelText(/^Distance, 3\.8/)).toBeVisible();
  expect(listWalks()[0].trail.distanceKm).toBeCloseTo(3.8, 1);
});
