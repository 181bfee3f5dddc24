import { expect, it } from 'vitest';

import { writeGpx } from './write-gpx';

it('writes the times of each segment, and elevations around zero', () => {
  const gpx = writeGpx({
    name: 'Coast',
    track: [
      [
        [0, 49, -1],
        [0.0000001, 49, 0],
      ],
      [
        [1, 49, 6],
        [1, 49.1],
      ],
    ],
    timesMs: [
      [0, 1000],
      [60_000, 61_000],
    ],
  });
  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  expect(gpx).toContain('lon="0"><ele>-1</ele><time>1970-01-01T00:00:00.000Z</time></trkpt>');
  expect(gpx).toContain('lon="0.0000001"><ele>0</ele>');
  expect(gpx).toContain('lon="1"><time>1970-01-01T00:01:01.000Z</time></trkpt>');
});

it('keeps names as text, and writes no track for waypoints alone', () => {
  const waypoint = { lon: 6, lat: 45, elevationM: 10, name: '</name>&\0', description: '<b>' };
  const gpx = writeGpx({ name: 'Lacs & cols', track: [], waypoints: [waypoint] });
  expect(gpx).toContain(
    '<wpt lat="45" lon="6"><ele>10</ele><name>&lt;/name&gt;&amp;</name><desc>&lt;b&gt;</desc></wpt>',
  );
  expect(gpx).toContain('<name>Lacs &amp; cols</name>');
  expect(gpx).not.toContain('<trk>');
});
