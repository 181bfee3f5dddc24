import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { writeFiles } from '../../../../test/factories/data-directory-factory';
import { GAZETTEER, startImportFixture } from '../../../../test/import-fixture';
import { createPublisherData } from '../../../../test/publishers/generated-data';
import { startPublisherServer } from '../../../../test/publishers/publisher-server';
import { describeWithRealFiles } from '../../../../test/real-files';
import { parseAmenityFile } from '../../importers/amenities/parse-amenity-file';

const data = await createPublisherData();
const { importDirectory, listPlaces, getJson } = await startImportFixture();

it('downloads the amenities, commune and water class of a beach', async () => {
  const { dataDirectory, downloadSources } = await startPublisherServer(data);
  expect(await downloadSources(/Bathing|Water|SNCF|refuges|Commune/)).toEqual([]);
  await writeFiles(dataDirectory, GAZETTEER);
  await importDirectory(dataDirectory);

  const [{ id }] = await listPlaces();
  expect(await getJson(`/places/${id}`)).toMatchObject({
    commune: 'Anglefort',
    bathingQuality: { year: 2024, grade: 'good' },
    bathingSeason: { startDate: '2024-07-01', endDate: '2024-08-31' },
  });
  expect((await getJson(`/places/${id}/amenities`)).items).toMatchObject([
    { id: 'osm:way/11', kind: 'toilets', hasFee: false },
    { id: 'osm:node/12', isDrinkable: true },
    { id: 'refuges-info:3', kind: 'water' },
    {
      id: 'refuges-info:1',
      kind: 'shelter',
      capacity: 6,
      websiteUrl: expect.stringContaining('/point/1/'),
    },
    { kind: 'station', name: 'Halte du Rhône' },
  ]);
  expect((await getJson('/catalogue')).attributions.join()).toMatch(
    /^(?=.*SNCF)(?=.*refuges)(?=.*Insee)/,
  );
});

it('refuses the partial result of a query that timed out', async () => {
  const { downloadSources, files } = await startPublisherServer(data);
  files['/interpreter'] = () => ({ elements: [], remark: 'runtime error: Query timed out' });
  expect(await downloadSources(/toilets/)).toEqual([expect.stringContaining('Query timed out')]);
});

describeWithRealFiles('SAMPLE_FILES_DIR', 'a real reply of refuges.info', (directory) => {
  it('gives the open shelters in France', async () => {
    const { dataDirectory, downloadSources, files } = await startPublisherServer(data);
    files['/bbox'] = readFileSync(`${directory}/refuges-info-reply.geojson`);
    expect(await downloadSources(/refuges/)).toEqual([]);
    const { amenities } = await parseAmenityFile(`${dataDirectory}/amenities/refuges-info.geojson`);
    expect(amenities.length).toBeGreaterThan(400);
    expect(amenities.length).toBeLessThan(610);
  });
});
