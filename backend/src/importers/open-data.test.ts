import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import { expect, it } from 'vitest';

import { startTestBackend } from '../../../test/backend-fixture';
import { describeWithRealFiles } from '../../../test/real-files';
import { importDataDirectory } from './import-data-directory';

const IMPORT_TIMEOUT_MS = 900_000;

describeWithRealFiles('OPEN_DATA_DIR', 'the open data', (...directories) => {
  it(
    'imports to distinct places of every category, once',
    { timeout: IMPORT_TIMEOUT_MS },
    async () => {
      const { database, objectStorage } = await startTestBackend();
      const summary = await importDataDirectory({ database, objectStorage, directories });
      const places = await database
        .selectFrom('places')
        .select(['name', 'category', 'department'])
        .execute();
      const listDepartments = (pattern) =>
        places
          .filter(({ name }) => pattern.test(name))
          .map(({ department }) => department)
          .sort();

      expect(summary.placeCount).toBeGreaterThanOrEqual(24_000);
      expect(summary.skippedRowCounts).not.toHaveProperty('invalid_row');
      expect(new Set(places.map(({ category }) => category))).toEqual(new Set(PLACE_CATEGORIES));
      expect(listDepartments(/^Lac d['’]Annecy$/i)).toEqual(['Haute-Savoie']);
      expect(listDepartments(/^Château de Chantilly$/i)).toEqual(['Indre-et-Loire', 'Oise']);

      expect(await importDataDirectory({ database, objectStorage, directories })).toMatchObject({
        readFileCount: 0,
        placeCount: summary.placeCount,
      });
    },
  );
});
