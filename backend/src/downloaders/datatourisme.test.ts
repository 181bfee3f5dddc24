import { readdir, readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { formatListings } from '../../../test/factories/listing-factory';
import { createPublisherData } from '../../../test/publishers/generated-data';
import { startPublisherServer } from '../../../test/publishers/publisher-server';
import { parseSourceFile } from '../importers/sources/parse-source-file';

const data = await createPublisherData();

it('keeps each sight and market once, without a contact, and leaves no raw file', async () => {
  const { files, dataDirectory, downloadSources } = await startPublisherServer(data);
  const garden = {
    id: 'garden',
    name: 'Jardin botanique "Les Iris"',
    contacts: 'Jeanne Martin#+33 6 39 98 12 34#jeanne@example.org#https://iris.example.org/',
    description: 'Trois cents iris. Appelez le 06 39 98 12 34 ou écrivez à jeanne@example.org.',
  };
  const hotel = { name: 'Hôtel du Lac', classes: ['Accommodation', 'Hotel'] };
  files['/listings.csv'] = formatListings([garden, hotel, garden], { hasPeriods: false });

  expect(await downloadSources(/DATAtourisme/)).toEqual([]);

  const path = `${dataDirectory}/places/datatourisme.csv`;
  expect(await readFile(path, 'utf8')).not.toMatch(/39 98|@|Jeanne|Hôtel/);
  expect((await parseSourceFile(path)).rows.map((row) => row.record)).toMatchObject([
    {
      id: 'datatourisme:garden',
      name: 'Jardin botanique "Les Iris"',
      descriptionFr: 'Trois cents iris.',
      practicalInfo: { websiteUrl: 'https://iris.example.org/' },
    },
    { category: 'market', marketWeekdays: [6] },
  ]);
  const paths = await readdir(dataDirectory, { recursive: true });
  expect(paths.filter((name) => /datatourisme-/.test(name))).toEqual([]);
});

it('writes nothing when the publisher serves a web page for one file', async () => {
  const { files, dataDirectory, downloadSources } = await startPublisherServer(data);
  files['/events.csv'] = '<!DOCTYPE html><html><body>Maintenance</body></html>';

  expect(await downloadSources(/DATAtourisme/)).toEqual([expect.stringMatching(/unknown columns/)]);
  expect(await readdir(dataDirectory)).not.toContain('places');
});
