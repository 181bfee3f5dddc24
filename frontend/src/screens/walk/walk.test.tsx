import { onlineManager } from '@tanstack/react-query';
import { WALK_MAX_POINT_COUNT } from '@vadrouille/domain/walks/limits';
import { File, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';

import { listWalks } from '@/services/walks/walksStore';
import { readWalk } from '@/services/walks/walkStorage';

import { formatGpx, formatGpxTrack } from '../../../../test/factories/track-file-factory';
import { createLine } from '../../../../test/factories/trail-factory';
import { redirectSystemPath } from '../../../app/+native-intent';
import { advanceTime } from '../../../test/advanceTime';
import { createTrackReport } from '../../../test/createTrackReport';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { failWithNetworkError } from '../../../test/stubHttp';

// prettier-ignore
const LINE = createLine([[0, 0, 1000], [0, 2000, 1400], [0, 0, 1000]]);
const FLAT_LINE = LINE.map(([lon, lat]) => [lon, lat]);
const WAYPOINTS = [1, 2, 3, 4, 5]
  .map((number) => `<wpt lat="45.00${number}" lon="6"><name>Cairn ${number}</name></wpt>`)
  .join('');

const createReport = () => createTrackReport({ track: [LINE] });

function writeFile(path, text) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

async function openWith(file, report = createReport) {
  const routes = { 'POST /tracks/report': report, '/dangers': { items: [] } };
  const app = await renderApp(redirectSystemPath({ path: file.uri }), { routes });
  await advanceTime(2000);
  return app;
}

const openGpx = (content, report?) => openWith(writeFile('amis.gpx', formatGpx(content)), report);

it('leaves a link unchanged, and opens no file that it names', () => {
  const path = 'vadrouille://open-track?uri=file:///secret.gpx';
  expect(redirectSystemPath({ path })).toBe(path);
});

it('takes the elevation from the server, and keeps its report for offline use', async () => {
  const app = await openGpx(formatGpxTrack('Crête', FLAT_LINE));

  expect(await screen.findByLabelText(/^Total ascent, 400/)).toBeVisible();
  expect(await screen.findByText('Refuge du Col')).toBeVisible();
  const [walk] = listWalks();
  expect(walk).toMatchObject({ name: 'Crête', origin: 'file', trail: { durationMin: 108 } });
  expect(app.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  expect(JSON.stringify(app.requests)).not.toMatch(new RegExp(`Crête|timesMs|${walk.id}`));

  app.unmount();
  jest.setSystemTime(Date.now() + 3_600_000);
  onlineManager.setOnline(false);
  await renderApp(`/walk/${walk.id}`, { routes: { '/tracks/report': failWithNetworkError } });
  expect(await screen.findByLabelText(/^Total ascent, 400/)).toBeVisible();
  expect(await screen.findByText('Refuge du Col')).toBeVisible();
});

it('shows the statistics of a file that is opened without a network', async () => {
  await openGpx(formatGpxTrack('Crête', LINE), failWithNetworkError);
  expect(await screen.findByLabelText(/^Total ascent, 400/)).toBeVisible();
});

it('offers a choice among three tracks, and keeps the five waypoints', async () => {
  const tracks = ['Nord', 'Sud', 'Est'].map((name) => formatGpxTrack(name, LINE)).join('');
  const file = writeFile('trois.gpx', formatGpx(WAYPOINTS + tracks));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  await renderApp('/plan?segment=walks');
  await pressButton('New walk');
  await pressButton(/^Open a file/);
  await screen.findByText(/^This file has 3 tracks/);
  await advanceTime(1000);
  await pressButton(/^Sud/);

  expect(await screen.findByText('Cairn 5')).toBeVisible();
  expect(listWalks()).toMatchObject([{ name: 'Sud', waypointCount: 5 }]);
});

it('shows a file of waypoints without asking the server', async () => {
  const app = await openGpx(WAYPOINTS);
  expect(await screen.findByText('Cairn 1')).toBeVisible();
  expect(listWalks()).toMatchObject([{ name: 'amis' }]);
  expect(app.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

it('downsamples a long track, and keeps its ends and times', async () => {
  // prettier-ignore
  const line = createLine([[0, 0, 1000], [0, WALK_MAX_POINT_COUNT, 1400]], 1);
  await openGpx(formatGpxTrack('Longue', line), () => ({ status: 'outside_france' }));

  expect(await screen.findByText(/^This walk is outside France/)).toBeVisible();
  const { track, timesMs } = await readWalk(listWalks()[0].id);
  expect(track[0].length).toBeLessThanOrEqual(WALK_MAX_POINT_COUNT);
  expect(track[0].at(-1)).toEqual(line.at(-1));
  expect(timesMs[0]).toHaveLength(track[0].length);
});

it('stores nothing for a truncated file, and deletes the copy that iOS made', async () => {
  const gpx = formatGpx(formatGpxTrack('Crête', LINE));
  const file = writeFile('Documents/Inbox/coupé.gpx', gpx.slice(0, 900));
  await openWith(file);

  expect(await screen.findByText(/^The file is cut short/)).toBeVisible();
  expect(listWalks()).toEqual([]);
  expect(file.exists).toBe(false);
});
