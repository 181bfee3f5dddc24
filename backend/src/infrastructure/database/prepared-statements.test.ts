import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { startTestBackend } from '../../../../test/backend-fixture';
import { prepareStatement } from './prepared-statements';

it('prepares a marked statement once per connection, and no other statement', async () => {
  const { database } = await startTestBackend();

  await database.connection().execute(async (connection) => {
    for (const value of [1, 2]) {
      const statement = prepareStatement(sql`SELECT ${value}::integer AS value`);
      expect((await statement.execute(connection)).rows).toEqual([{ value }]);
    }

    const { rows } = await sql`SELECT statement FROM pg_prepared_statements`.execute(connection);
    expect(rows).toEqual([{ statement: expect.stringContaining('AS value') }]);
  });
});
