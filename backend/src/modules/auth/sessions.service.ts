import { hash, randomBytes } from 'node:crypto';

import { SESSION_IDLE_TIMEOUT_DAYS } from '@vadrouille/domain/accounts/limits';
import { DAY_MS } from '@vadrouille/domain/units/durations';

import type { SessionUser } from '../../http/session-user';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { deleteSession, findSessionUser, insertSession, touchSession } from './sessions.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = SESSION_IDLE_TIMEOUT_DAYS * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const TOUCH_INTERVAL_MS = 600_000;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** A session last used at or before the returned time has expired. */
export function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - IDLE_TIMEOUT_MS);
}

/** Returns the token of a new session. Only its hash is stored. */
export async function createSession(
  { database, clock }: Dependencies,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const now = clock.getNow();
  const tokenHash = hashToken(token);
  await insertSession(database, { tokenHash, userId, createdAt: now, lastUsedAt: now });
  return token;
}

/** Returns the user of `token` and extends its session, or null for an unknown or expired token. */
export async function authenticateToken(
  { database, clock }: Dependencies,
  token: string,
): Promise<SessionUser | null> {
  const now = clock.getNow();
  const row = await findSessionUser(database, hashToken(token), getIdleCutoff(now));
  if (!row) return null;
  const { lastUsedAt, ...user } = row;
  if (now.getTime() - lastUsedAt.getTime() >= TOUCH_INTERVAL_MS) {
    await touchSession(database, user.sessionId, now);
  }
  return user;
}

export function endSession({ database }: Dependencies, user: SessionUser): Promise<void> {
  return deleteSession(database, user.sessionId);
}
