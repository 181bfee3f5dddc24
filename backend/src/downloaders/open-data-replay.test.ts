import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { startTestBackend } from '../../../test/backend-fixture';
import { GENERATED_ITEMS } from '../../../test/publishers/generated-data';
import { startPublisherServer } from '../../../test/publishers/publisher-server';
import { describeWithRealFiles } from '../../../test/real-files';
import { importDataDirectory } from '../importers/import-data-directory';

const REPLAY_TIMEOUT_MS = 300_000;
const PHOTO_COUNT = 3;

function readPublisherData(directory) {
  const readBytes = (path) => readFileSync(`${directory}/${path}`);
  const readPlaces = (name) =>
    JSON.parse(gunzipSync(readBytes(`places/${name}.geojson.gz`))).features.map(
      ({ geometry, properties }) =>
        Object.assign(properties, { lon: geometry?.coordinates[0], lat: geometry?.coordinates[1] }),
    );

  // OpenStreetMap's rows with a Wikidata id substitute for the less notable items.
  const items = [...readPlaces('osm-places'), ...readPlaces('wikidata-notable')].filter(
    ({ wikidata }) => /^Q\d+$/.test(wikidata),
  );
  for (const item of items) {
    const { wikipedia: url, descriptionFr: extract, monthlyPageviews: pageviewCount } = item;
    item.fr = url && { url, extract, pageviewCount };
  }
  const itemsById = new Map(items.map((item) => [`wikidata:${item.wikidata}`, item]));
  const photos = JSON.parse(readBytes('photos/credits.json')).map((photo) => ({
    ...photo,
    commonsFile: itemsById.get(photo.placeSourceId)?.commonsFile,
    content: readBytes(`photos/${photo.file}`),
  }));
  return {
    // The real files have no Wikidata item of the last two categories.
    items: [...itemsById.values(), ...GENERATED_ITEMS.slice(-2)],
    photos,
    monuments: readPlaces('merimee-monuments'),
    trails: JSON.parse(readBytes('trails/cevennes-2021.geojson')).features,
    bathingCsv: String(readBytes('places/liste-des-sites-de-baignade-saison-balneaire-2024.csv')),
    files: {
      '/museofile.csv': readBytes('places/musees-de-france-base-museofile.csv'),
      '/FR.zip': readBytes('gazetteer/FR.zip'),
      '/regions.geojson': readBytes('boundaries/regions.geojson'),
      '/departements.geojson': readBytes('boundaries/departements.geojson'),
    },
  };
}

describeWithRealFiles('OPEN_DATA_DIR', 'a replay of the open data', (directory) => {
  it('downloads and imports to a full catalogue', { timeout: REPLAY_TIMEOUT_MS }, async () => {
    const { dataDirectory, downloadSources } = await startPublisherServer(
      readPublisherData(directory),
    );
    expect(await downloadSources(/./, { photoCount: PHOTO_COUNT })).toEqual([]);

    const { database, objectStorage } = await startTestBackend();
    const summary = await importDataDirectory({
      database,
      objectStorage,
      directories: [dataDirectory],
    });
    const covers = await database
      .selectFrom('places')
      .innerJoin('photos', 'photos.id', 'places.coverPhotoId')
      .select('credit')
      .execute();

    expect(summary.placeCount).toBeGreaterThanOrEqual(24_000);
    expect(summary.skippedRowCounts).not.toHaveProperty('invalid_row');
    const credit = { author: expect.any(String), license: expect.stringMatching(/^CC|^Public/) };
    expect(covers).toMatchObject(Array(PHOTO_COUNT).fill({ credit }));
  });
});
