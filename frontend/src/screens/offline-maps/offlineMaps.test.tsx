import { fireEvent, screen } from 'expo-router/testing-library';

import { getRegionsRoot } from '@/services/regions/nativePaths';
import { getRegions } from '@/services/regions/regionsStore';

import {
  createArchiveFiles,
  createPlaceEntry,
  zipArchiveFiles,
} from '../../../../test/factories/archive-factory';
import { createTrailPlan } from '../../../../test/factories/navigation-factory';
import { createTrackPoint, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { advanceTime } from '../../../test/advanceTime';
import { createArchiveServer } from '../../../test/createArchiveServer';
import { createPlaceRoutes, TEST_PLACE } from '../../../test/createPlaceRoutes';
import { layOutMap } from '../../../test/layOutMap';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { storeRegion } from '../../../test/storeRegion';

jest.mock('react-native-zip-archive', () => require('../../../test/zipArchiveMock'));

const NEW_REGION_URL = '/offline-maps/new?bbox=-2.8,47.6,-2.75,47.65';

let archiveBytes;

beforeAll(async () => {
  archiveBytes = await zipArchiveFiles(
    createArchiveFiles({ entries: [createPlaceEntry(TEST_PLACE)] }),
  );
});

function createPreviewRoutes(estimate) {
  return {
    '/offline/estimate': { tileCount: 300, placeCount: 12, isTooLarge: false, ...estimate },
    '/places': { items: [{ ...TEST_PLACE, commune: 'Vannes' }], nextCursor: null, total: 1 },
  };
}

async function openNewRegion(estimate, routes = {}) {
  const view = await renderApp(NEW_REGION_URL, {
    routes: { ...routes, ...createPreviewRoutes(estimate) },
  });
  await layOutMap();
  await advanceTime(500);
  return view;
}

it('shows the estimate, reports a damaged download, and saves the region on retry', async () => {
  const server = createArchiveServer(archiveBytes.subarray(0, 500));
  const { requests } = await openNewRegion({ sizeBytes: 24_000_000 }, server.routes);
  expect(screen.getByText('About 24 MB · 12 places')).toBeVisible();
  expect(screen.getByDisplayValue('Vannes')).toBeVisible();

  await pressButton('Download');
  expect(await screen.findByText('Preparing the map… 40%')).toBeVisible();
  expect(requests.find(({ method }) => method === 'POST').body.scale).toBe(2);
  await advanceTime(1000);
  expect(await screen.findByText('The download was damaged. Please try again.')).toBeVisible();

  server.bytes = archiveBytes;
  await pressButton('Try again');
  await advanceTime(1000);
  expect(await screen.findByText(/^Saved on/)).toBeVisible();
  expect(screen.getByText('1 of 10')).toBeVisible();
});

it('shows a late name suggestion only once the field has lost the focus', async () => {
  await renderApp(NEW_REGION_URL, { routes: createPreviewRoutes({ sizeBytes: 24_000_000 }) });
  const field = await screen.findByLabelText('Name');
  const initialName = field.props.value;

  await fireEvent(field, 'focus');
  await layOutMap();
  await advanceTime(500);
  expect(field).toHaveDisplayValue(initialName);

  await fireEvent(field, 'blur');
  expect(field).toHaveDisplayValue('Vannes');
});

it.each([
  [{ sizeBytes: 620_000_000, isTooLarge: true }, /^Zoom in.*500 MB/],
  [{ sizeBytes: 300_000_000 }, /needs 620 MB of storage, and only 500 MB is free/],
])('rejects the estimate %j', async (estimate, message) => {
  await openNewRegion(estimate);

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});

it('rejects an eleventh region', async () => {
  for (let index = 0; index < 10; index++) await storeRegion();
  await openNewRegion({ sizeBytes: 1_000_000 });

  expect(screen.getByText('You can keep 10 areas. Delete one to add another.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Download' })).toBeDisabled();
});

it('keeps the framed area while the keyboard shrinks the map', async () => {
  const { requests } = await openNewRegion(
    { sizeBytes: 1_000_000 },
    createArchiveServer(archiveBytes).routes,
  );
  const framedBbox = requests.findLast(({ path }) => path === '/offline/estimate').params.bbox;

  fireEvent(screen.getByLabelText('Name'), 'focus');
  const nativeEvent = { layout: { width: 390, height: 200 } };
  fireEvent(screen.getByTestId('map-view'), 'layout', { nativeEvent });
  await advanceTime(500);
  await pressButton('Download');
  await advanceTime(1000);

  expect(await screen.findByText(/^Saved on/)).toBeVisible();
  expect(getRegions()[0].bbox.join()).toBe(framedBbox);
});

it('updates a region that covers a hike but was saved before its publication', async () => {
  const { trail } = createTrailPlan([[createTrackPoint([0, 0]), createTrackPoint([0, 200])]]);
  const hike = { ...TEST_PLACE, ...TRAILHEAD, category: 'trail', trail };
  const bbox = [hike.lon - 0.002, hike.lat - 0.002, hike.lon + 0.002, hike.lat + 0.004];
  const { id } = await storeRegion({ bbox });
  const server = createArchiveServer(archiveBytes);
  await renderApp(`/place/${hike.id}`, {
    routes: {
      ...createPlaceRoutes({ place: hike }),
      ...server.routes,
      [`/places/${hike.id}/trail`]: trail,
    },
  });
  await screen.findByRole('button', { name: 'Save for offline', busy: false });

  await pressButton('Save for offline');
  await advanceTime(1000);

  expect(await screen.findByText('This hike is available offline.')).toBeVisible();
  expect(getRegions()).toMatchObject([{ id }]);
});

it('offers to download again the regions that a restored phone lists without their files', async () => {
  const { id, bbox } = await storeRegion();
  getRegionsRoot().delete();
  const { requests } = await renderApp('/offline-maps', {
    routes: createArchiveServer(archiveBytes).routes,
  });

  expect(await screen.findByText('This map isn’t on this device.')).toBeVisible();
  expect(getRegions()).toEqual([]);
  expect(requests.filter(({ method }) => method === 'POST')).toEqual([]);

  await pressButton('Download');
  await advanceTime(1000);
  expect(await screen.findByText(/^Saved on/)).toBeVisible();
  expect(getRegions()).toMatchObject([{ id, bbox, name: 'Annecy' }]);
});
