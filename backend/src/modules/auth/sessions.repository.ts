import { type Insertable, sql } from 'kysely';

import type { SessionUser } from '../../http/session-user';
import type { Database } from '../../infrastructure/database/database';
import { prepareStatement } from '../../infrastructure/database/prepared-statements';
import type { SessionsTable } from './auth.tables';

type SessionUserRow = SessionUser & { lastUsedAt: Date };

export async function insertSession(
  database: Database,
  session: Insertable<SessionsTable>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export async function findSessionUser(
  database: Database,
  tokenHash: Buffer,
  usedAfter: Date,
): Promise<SessionUserRow | undefined> {
  const { rows } = await prepareStatement(sql<SessionUserRow>`
    SELECT users.id, email, display_name, locale, role, terms_accepted_at, suspension_reason,
      users.created_at, sessions.id AS session_id, last_used_at
    FROM sessions JOIN users ON users.id = user_id
    WHERE token_hash = ${tokenHash} AND last_used_at > ${usedAfter}
  `).execute(database);
  return rows[0];
}

export async function touchSession(database: Database, id: string, now: Date): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', id).execute();
}

export async function deleteSession(database: Database, id: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function deleteIdleSessions(database: Database, idleCutoff: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', idleCutoff).execute();
}
