import { TRACK_FILE_MAX_BYTES } from '@vadrouille/domain/walks/limits';
import { zipSync } from 'fflate';

import {
  encodeFit,
  formatGeoJson,
  formatGpx,
  formatGpxTrack,
  formatKml,
  formatTcx,
  START_TIME_MS,
} from '../../../../test/factories/track-file-factory';
import { createLine } from '../../../../test/factories/trail-factory';
import { readTrackFile } from './readTrackFile';

const NAME = 'Crête de l’Étang';
// prettier-ignore
const LINE = createLine([[0, 0, 1000], [0, 5000, 1400]], 10);
const TRACK = formatGpxTrack(NAME, LINE);
const WAYPOINT = '<wpt lat="45" lon="6"><name>Source</name><desc>&lt;b>Potable&lt;/b></desc></wpt>';

function readContent(content, sizeBytes?) {
  const bytes = new Uint8Array(Buffer.from(content));
  return readTrackFile({
    name: 'file',
    sizeBytes: sizeBytes ?? bytes.length,
    readChunks: (handleChunk) => handleChunk(bytes),
  });
}

const createKmz = (kml) =>
  zipSync({ 'photo.jpg': new Uint8Array(9), 'doc.kml': new Uint8Array(Buffer.from(kml)) });

it.each([
  ['GPX', formatGpx(TRACK), NAME, true],
  ['GPX after a byte order mark and a blank line', `\uFEFF\n${formatGpx(TRACK)}`, NAME, true],
  ['KML', formatKml(NAME, LINE), NAME, false],
  ['KML with spaces in its tuples', formatKml(NAME, LINE).replaceAll(',', ', '), NAME, false],
  ['KMZ', createKmz(formatKml(NAME, LINE)), NAME, false],
  ['TCX', formatTcx(NAME, LINE), NAME, true],
  ['GeoJSON', formatGeoJson(NAME, LINE), NAME, false],
  ['FIT', encodeFit(LINE), undefined, true],
])('reads the line of %s, and no heart rate', async (_format, content, name, hasTimes) => {
  const { tracks, timesMs } = await readContent(content);

  expect(tracks).toEqual([
    { name, segments: [LINE.map((point) => point.map((value) => expect.closeTo(value, 4)))] },
  ]);
  const lastTimeMs = START_TIME_MS + (LINE.length - 1) * 1000;
  expect(timesMs.get(tracks[0].segments[0].at(-1))).toBe(hasTimes ? lastTimeMs : undefined);
});

it.each([
  ['Lacs & cols', 'Lacs & cols'],
  ['Lacs &amp; cols', 'Lacs & cols'],
  ['<![CDATA[Lacs & <cols>]]>', 'Lacs & <cols>'],
  ['Monts&notre vallée', 'Monts&notre vallée'],
  ['Lacs&nbsp;d&eacute;gelés', 'Lacs dégelés'],
  ['Lacs\u0001gelés', 'Lacs gelés'],
])('reads the name %j', async (xml, name) => {
  expect((await readContent(formatGpx(formatGpxTrack(xml, LINE)))).tracks[0].name).toBe(name);
});

it('accepts a repeated xmlns', async () => {
  const gpx = `<gpx xmlns="urn:gpx" xmlns="urn:gpx">${TRACK}</gpx>`;
  expect((await readContent(gpx)).tracks).toHaveLength(1);
});

it('reads a route as a track, and a file of waypoints alone', async () => {
  const route = '<rte><rtept lat="45" lon="6"/><rtept lat="45.1" lon="6"/></rte>';
  expect((await readContent(formatGpx(route))).tracks[0].segments[0]).toHaveLength(2);
  expect(await readContent(formatGpx(WAYPOINT))).toMatchObject({
    tracks: [],
    waypoints: [{ name: 'Source', description: 'Potable', lat: 45, lon: 6 }],
  });
});

it('counts projected waypoints, and keeps the track', async () => {
  const gpx = formatGpx(`<wpt lat="6400000" lon="900000"/>${WAYPOINT}${TRACK}`);
  expect(await readContent(gpx)).toMatchObject({
    tracks: [{ name: NAME }],
    waypoints: [{ name: 'Source' }],
    invalidWaypointCount: 1,
  });
});

it('reads the times of a KML track', async () => {
  const fixes = '<when>2026-06-14T08:00:00Z</when><when>2026-06-14T08:01:00Z</when>';
  const coordinates = '<gx:coord>6 45 900</gx:coord><gx:coord>6 45.001 905</gx:coord>';
  const kml = `<kml><Placemark><gx:Track>${fixes}${coordinates}</gx:Track></Placemark></kml>`;
  const { timesMs } = await readContent(kml);
  expect([...timesMs.values()]).toEqual([START_TIME_MS, START_TIME_MS + 60_000]);
});

const latinGpx = formatGpx(formatGpxTrack("Crête de l'Étang", LINE), 'ISO-8859-1');

it.each([
  ['ISO-8859-1', Buffer.from(latinGpx, 'latin1'), 'encoding', { encoding: 'ISO-8859-1' }],
  ['UTF-16', Buffer.from(`\uFEFF${latinGpx}`, 'utf16le'), 'encoding', { encoding: 'UTF-16' }],
  ['an empty file', '', 'empty', {}],
  ['a photo', [0xff, 0xd8, 0xff, 0xe1, 0, 16], 'unsupported', {}],
  ['a web page', '<html><body>Not found</body></html>', 'unsupported', {}],
  ['a truncated GPX', formatGpx(TRACK).slice(0, 5000), 'truncated', {}],
  ['a truncated KMZ', createKmz(formatKml(NAME, LINE)).slice(0, 500), 'truncated', {}],
  ['a truncated FIT', encodeFit(LINE).slice(0, 500), 'truncated', {}],
  ['a truncated GeoJSON', formatGeoJson(NAME, LINE).slice(0, 500), 'truncated', {}],
  ['a mismatched tag', formatGpx('\n<trk></rte>'), 'invalidXml', { line: 3 }],
  ['a projected line', formatGeoJson(NAME, [[900_000, 6_400_000]]), 'invalidPosition', {}],
  ['no content', formatGpx('<trk/>'), 'noTrack', {}],
])('names the cause for %s', async (_name, content, reason, details) => {
  await expect(readContent(content)).rejects.toMatchObject({ reason, details });
});

it('refuses an oversized file without reading it', async () => {
  const file = { name: 'file', sizeBytes: TRACK_FILE_MAX_BYTES + 1, readChunks: jest.fn() };
  await expect(readTrackFile(file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readChunks).not.toHaveBeenCalled();
});

it.each([
  [TRACK_FILE_MAX_BYTES + 1, 'tooLarge'],
  [1000, 'invalidFile'],
])('refuses a ZIP bomb that declares %d bytes', async (declaredBytes, reason) => {
  const archive = Buffer.from(createKmz(`<kml>${Array.from(Array(100_000).keys())}</kml>`));
  const entryOffset = archive.lastIndexOf('PK\u0001\u0002');
  archive.writeUInt32LE(declaredBytes, entryOffset + 24);
  await expect(readContent(archive)).rejects.toMatchObject({ reason });
});
