import { expect, it, vi } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createLine, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { decodeTrack, encodeTrack } from '../../geography/track-codec';
import { saveTrail } from './trail-storage.service';

vi.mock('../../geography/track-codec', { spy: true });

const { database, server } = await startFileBackend();

function saveLongTrack(placeId, summitElevationM) {
  const corners = [
    [0, 0, 1000],
    [0, 10_000, summitElevationM],
  ];
  return saveTrail(database, placeId, encodeTrack({ track: [createLine(corners, 5)] }));
}

it.each(['', '/gpx', '/places', '/weather'])(
  'processes a long track once for /trail%s',
  async (suffix) => {
    const { id } = await insertPlace(database, { category: 'trail', ...TRAILHEAD });
    await saveLongTrack(id, 1800);
    const url = `/places/${id}/trail${suffix}`;
    const { body } = await server.inject(url);
    vi.mocked(decodeTrack).mockClear();

    expect(await server.inject(url)).toMatchObject({ statusCode: 200, body });
    expect(decodeTrack).not.toHaveBeenCalled();
  },
);

it('exports a new track or name at once, and no unpublished trail', async () => {
  const { id } = await insertPlace(database, { category: 'trail', ...TRAILHEAD });
  const exportGpx = () => server.inject(`/places/${id}/trail/gpx`);
  const updatePlace = (values) =>
    database.updateTable('places').set(values).where('id', '=', id).execute();
  await saveLongTrack(id, 1800);
  await exportGpx();

  await saveLongTrack(id, 1900);
  expect((await exportGpx()).body).toContain('<ele>1900</ele>');
  await updatePlace({ name: 'Crête des Izards' });
  expect((await exportGpx()).body).toContain('<name>Crête des Izards</name>');
  await updatePlace({ status: 'pending' });
  expect((await exportGpx()).statusCode).toBe(404);
});
