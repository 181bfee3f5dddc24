import { randomUUID } from 'node:crypto';

import type { Database } from '@vadrouille/backend/infrastructure/database/database';
import type { ServerDependencies } from '@vadrouille/backend/infrastructure/server-dependencies';
import { createSession } from '@vadrouille/backend/modules/auth/sessions.service';
import type { UsersTable } from '@vadrouille/backend/modules/users/users.tables';
import type { Insertable } from 'kysely';

/** Inserts an explorer with a complete profile. */
export function insertUser(database: Database, overrides: Partial<Insertable<UsersTable>> = {}) {
  return database
    .insertInto('users')
    .values({
      email: `${randomUUID()}@example.org`,
      displayName: 'Camille',
      locale: 'en',
      termsAcceptedAt: new Date(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Inserts a user with a session. Pass its `headers` to `server.inject`. */
export async function createSignedInUser(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
  overrides?: Partial<Insertable<UsersTable>>,
) {
  const user = await insertUser(dependencies.database, overrides);
  const token = await createSession(dependencies, user.id);
  return { ...user, token, headers: { authorization: `Bearer ${token}` } };
}
