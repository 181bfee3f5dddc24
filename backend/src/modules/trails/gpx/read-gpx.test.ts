import { readdirSync } from 'node:fs';
import path from 'node:path';

import { computeTrailStatistics } from '@vadrouille/domain/trails/trail-statistics';
import { writeGpx } from '@vadrouille/domain/trails/write-gpx';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { describeWithRealFiles } from '../../../../../test/real-files';
import { readText } from '../../../importers/files/read-text';
import { readGpx } from './read-gpx';

const POINTS = '<trkpt lat="45" lon="6"><ele>10.5</ele></trkpt><trkpt lat="45.001" lon="6"/>';

function formatGpx(points = POINTS) {
  return `<gpx><trk><name>Crête</name><trkseg>${points}</trkseg></trk></gpx>`;
}

function readContent(content) {
  return readGpx([content]);
}

it.each([
  ['a byte order mark and a blank line', `\uFEFF\r\n<?xml version="1.0"?>${formatGpx()}`],
  ['a namespace prefix', formatGpx().replace(/<(\/?)/g, '<$1g:')],
  ['decimal commas', formatGpx().replaceAll('.', ',')],
  ['a point recorded without a fix', formatGpx(`<trkpt lat="0" lon="0"/>${POINTS}`)],
  ['an empty segment', formatGpx(`</trkseg><trkseg>${POINTS}`)],
  ['an extension', formatGpx().replace('</ele>', '</ele><extensions><ele>1</ele></extensions>')],
  ['a route', `<gpx><rte><name>Crête</name>${POINTS.replaceAll('trkpt', 'rtept')}</rte></gpx>`],
])('reads a file with %s', async (_, content) => {
  const segment = [
    [6, 45, 10.5],
    [6, 45.001],
  ];
  expect(await readContent(content)).toEqual({ tracks: [{ name: 'Crête', segments: [segment] }] });
});

it.each([
  ['not_gpx', 'the file is empty', ''],
  ['not_gpx', 'the root element is <kml>', '<kml/>'],
  ['invalid_xml', 'truncated', formatGpx().slice(0, -8)],
  ['invalid_xml', 'declares entities', `<!DOCTYPE gpx [<!ENTITY a "b">]>${formatGpx()}`],
  ['invalid_position', 'lat (6450000)', formatGpx('<trkpt lat="6450000" lon="915000"/>')],
  ['no_track', 'two distinct points', formatGpx('<trkpt lat="45" lon="6"/>'.repeat(3))],
  ['too_large', '50000000 bytes', ' '.repeat(50_000_001)],
  ['too_large', '250000 points', formatGpx('<trkpt lat="4" lon="6"/>'.repeat(250_001))],
  ['too_large', '10000 km', formatGpx(`${POINTS}<trkpt lat="-45" lon="170"/>`)],
  ['too_large', 'nested elements', `<gpx>${'<a>'.repeat(100)}`],
])('rejects a file as %s: %s', async (reason, message, content) => {
  await expect(readContent(content)).rejects.toMatchObject({
    reason,
    message: expect.stringContaining(message),
  });
});

describe('export then import', () => {
  it('keeps markup as text, and drops the characters that XML cannot contain', async () => {
    const text = '</name><trk> ]]> &amp; "L’Œil" 🥾';
    const track = [[-1, 0, 6].map((elevationM, index) => [index / 1e7, 45, elevationM])];
    const gpx = writeGpx({ name: `${text}\0\uD800`, description: text, attribution: text, track });
    expect(gpx).toContain('lon="0.0000001"');
    expect(await readContent(gpx)).toEqual({
      name: text,
      author: text,
      tracks: [{ name: text, description: text, segments: track }],
    });
  });

  it('keeps the segments, positions and elevations of any track', async () => {
    const createDecimals = (min, max, scale) =>
      fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
    const position = [createDecimals(-1, 1, 1e7), createDecimals(44, 45, 1e7)];
    const points = fc.oneof(
      fc.tuple(...position),
      fc.tuple(...position, createDecimals(-10, 4800, 100)),
    );
    const segments = fc.uniqueArray(points, { minLength: 2, selector: ([lon]) => lon });
    await fc.assert(
      fc.asyncProperty(fc.array(segments, { minLength: 1, maxLength: 3 }), async (track) => {
        const { tracks } = await readContent(writeGpx({ name: 'Tour', track }));
        expect(tracks).toEqual([{ name: 'Tour', segments: track }]);
      }),
    );
  });
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'real GPX files', (directory) => {
  it('give finite statistics, or are rejected with their cause', { timeout: 30_000 }, async () => {
    const reasons = {};
    const names = readdirSync(directory, { recursive: true }).filter((name) =>
      name.endsWith('.gpx'),
    );
    for (const name of names) {
      const document = await readGpx(readText(path.join(directory, name))).catch((error) => {
        reasons[path.basename(name)] = error.reason ?? error;
      });
      for (const { segments } of document?.tracks ?? []) {
        const { profile, ...scalarStatistics } = computeTrailStatistics(segments);
        const values = [scalarStatistics, ...profile.flat()].flatMap(Object.values);
        expect(values.some(Number.isNaN), name).toBe(false);
      }
    }
    expect(names).toHaveLength(92);
    expect(reasons).toEqual({
      'empty_ele.gpx': 'no_track',
      'empty_trk.gpx': 'no_track',
      'gpx-with-node-with-comments.gpx': 'no_track',
      'gpx1.1_with_extensions_without_namespaces.gpx': 'no_track',
      'trek_no_rtept.gpx': 'no_track',
      'unicode_with_bom.gpx': 'no_track',
      'unicode_with_bom_noencoding.gpx': 'no_track',
      'unique_trkpt.gpx': 'no_track',
      'wpt.gpx': 'no_track',
    });
  });
});
