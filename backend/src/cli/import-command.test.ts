import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { afterAll, expect, inject, it } from 'vitest';

import {
  createDataDirectory,
  formatGeoNamesLine,
} from '../../../test/factories/data-directory-factory';
import { createTemporaryDatabase } from '../../../test/temporary-database';

const ENTRY_PATH = fileURLToPath(new URL('main.ts', import.meta.url));
const HEADER = 'id,name,category,lat,lon\n';

const { database, databaseUrl, dropDatabase } = await createTemporaryDatabase(
  inject('templateDatabaseName'),
);
afterAll(dropDatabase);

/** Runs the command as npm does when it is called from `directory`. */
function runImportCommand(directory, ...commandArguments) {
  const env = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    STORAGE_DIR: `${directory}/storage`,
    INIT_CWD: directory,
  };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', ENTRY_PATH, 'import', ...commandArguments],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

it('prints progress, invalid rows and counts, and writes skipped rows to the report', async () => {
  const directory = await createDataDirectory({
    'data/gazetteer/FR.txt': formatGeoNamesLine(),
    'data/places/a.csv': `${HEADER}1,Lac Pavin,lake,45.496,2.888
2,Lac Pavin,lake,45.4961,2.888
3,Lac Vert,lake,north,6
4,Monument aux morts,monument,45,3
`,
  });
  const { exitCode, stdout, stderr } = await runImportCommand(
    directory,
    'data',
    '--report',
    'skipped.txt',
  );

  expect(exitCode).toBe(0);
  expect(stdout).toContain('Read places/a.csv: 4 rows');
  expect(stdout).toMatch(
    /Rows: 1 imported, 1 merged, 2 skipped.*\n {2}invalid_row: 1\n {2}war_memorial: 1\n/,
  );
  expect(stderr).toContain('places/a.csv, row 4: invalid_row: lat ("north")');
  expect(await readFile(`${directory}/skipped.txt`, 'utf8')).toMatch(
    /^places\/a.csv, row 4: invalid_row.*\nplaces\/a.csv, row 5: war_memorial.*\n$/,
  );
});

it('exits with status 1, names the file and the cause, and changes nothing', async () => {
  const listPlaces = () => database.selectFrom('places').selectAll().execute();
  const expected = await listPlaces();
  const directory = await createDataDirectory({
    'places/a.csv': `${HEADER}1,Lac Chauvet,lake,45.46,2.83\n`,
    'places/b.csv': `${HEADER}1,Lac Pavin,lake,2.888,45.496\n`,
  });
  const { exitCode, stderr } = await runImportCommand(directory, '.');

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(
    /Import failed: places\/b.csv: latitude and longitude are swapped.*\nNothing was changed.\n$/,
  );
  expect(await listPlaces()).toEqual(expected);
});
