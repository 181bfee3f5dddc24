import { isDevelopmentDatabase } from '@vadrouille/backend/infrastructure/database/development-marker';
import { expect, it } from 'vitest';

import { startTestBackend } from '../../test/backend-fixture';
import { insertPlace } from '../../test/factories/place-factory';
import { markDevelopmentDatabase } from './development-database';

it('marks an empty database and accepts it again for the same data set only', async () => {
  const { database } = await startTestBackend();

  await markDevelopmentDatabase(database, 'sample');
  await insertPlace(database);

  await expect(markDevelopmentDatabase(database, 'sample')).resolves.toBeUndefined();
  await expect(markDevelopmentDatabase(database, 'open_data')).rejects.toThrow('sample data set');
});

it('rejects a database that contains other data', async () => {
  const { database } = await startTestBackend();
  await insertPlace(database);

  await expect(markDevelopmentDatabase(database, 'sample')).rejects.toThrow(
    'already contains data',
  );
  expect(await isDevelopmentDatabase(database)).toBe(false);
});
