import type { ContributionCounts } from '@vadrouille/domain/accounts/user';
import type { PublicProfile } from '@vadrouille/domain/explorers/public-profile';
import { type Insertable, type NotNull, sql, type Updateable } from 'kysely';

import type { Database } from '../../infrastructure/database/database';
import type { UserRow, UsersTable } from './users.tables';

export function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function filterExistingUserIds(
  database: Database,
  userIds: readonly string[],
): Promise<string[]> {
  const query = database.selectFrom('users').where('id', '=', sql<string>`ANY(${userIds})`);
  return (await query.select('id').execute()).map(({ id }) => id);
}

/** Returns the account of `user.email`, which is inserted when it does not exist. */
export function findOrInsertUser(
  database: Database,
  user: Insertable<UsersTable>,
): Promise<UserRow> {
  // DO NOTHING would return no row for an existing account.
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: user.email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Until `transaction` ends, no other transaction can insert a row that references the user. */
export function lockUser(transaction: Database, id: string): Promise<UserRow | undefined> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export function updateUser(
  database: Database,
  id: string,
  changes: Updateable<UsersTable>,
): Promise<UserRow | undefined> {
  // Setting `id` keeps the statement valid when `changes` is empty.
  return database
    .updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteUser(database: Database, id: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', id).execute();
}

export function countContributions(
  database: Database,
  userId: string,
): Promise<ContributionCounts> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM submissions WHERE user_id = ${userId})`.as(
        'submissionCount',
      ),
      sql<number>`(SELECT count(*) FROM reviews WHERE user_id = ${userId})`.as('reviewCount'),
      sql<number>`(
        SELECT count(*) FROM photos JOIN places ON places.id = place_id
        WHERE user_id = ${userId} AND places.status = 'published'
      )`.as('photoCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Takes the shared lock that inserting a row which references the user would take. */
export async function lockUserKey(transaction: Database, id: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', id).forKeyShare().execute();
}

export type ExplorerRow = Pick<PublicProfile, 'id' | 'displayName'> & { createdAt: Date };

/** An account is private until its profile is complete. */
export function findExplorer(database: Database, id: string): Promise<ExplorerRow | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'createdAt'])
    .where('id', '=', id)
    .where('displayName', 'is not', null)
    .where('termsAcceptedAt', 'is not', null)
    .$narrowType<{ displayName: NotNull }>()
    .executeTakeFirst();
}
