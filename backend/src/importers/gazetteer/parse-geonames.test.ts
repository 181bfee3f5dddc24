import { expect, it } from 'vitest';

import {
  createDataFile,
  formatGeoNamesLine,
} from '../../../../test/factories/data-directory-factory';
import { parseGeoNames } from './parse-geonames';

it.each(['-9999', '-9999.0', '−9999'])('reads the no-data elevation %s as null', async (text) => {
  const path = await createDataFile('FR.txt', formatGeoNamesLine({ elevationM: text }));

  expect(await parseGeoNames(path, () => undefined)).toMatchObject([{ elevationM: null }]);
});
