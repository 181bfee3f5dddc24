import type { Profile, UserRole, UserUpdate } from '@vadrouille/domain/accounts/user';

import {
  ForbiddenError,
  InvalidInputError,
  NotFoundError,
  UnauthorizedError,
} from '../../http/http-error';
import { isProfileComplete } from '../../http/session-user';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listTextReasons } from '../content-check/text-rules';
import {
  countContributions,
  type ExplorerRow,
  findExplorer,
  findUserByEmail,
  updateUser,
} from './users.repository';
import type { UserRow } from './users.tables';

export {
  deleteUser,
  filterExistingUserIds,
  findOrInsertUser,
  findUserByEmail,
  lockUser,
  lockUserKey,
} from './users.repository';

type Dependencies = Pick<ServerDependencies, 'database'>;

export async function getProfile({ database }: Dependencies, user: UserRow): Promise<Profile> {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    locale: user.locale,
    role: user.role,
    acceptsTerms: user.termsAcceptedAt !== null,
    isProfileComplete: isProfileComplete(user),
    suspensionReason: user.suspensionReason,
    createdAt: user.createdAt.toISOString(),
    ...(await countContributions(database, user.id)),
  };
}

/** Initials and nicknames need not be pronounceable, so the gibberish rule does not apply. */
function assertAcceptableName(displayName: string): void {
  const reason = listTextReasons(displayName).find((code) => code !== 'gibberish');
  if (reason) {
    throw new InvalidInputError(`displayName fails the ${reason} check`, { displayName: reason });
  }
}

export async function updateProfile(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  user: UserRow,
  { displayName, locale, acceptsTerms }: UserUpdate,
): Promise<Profile> {
  if (displayName !== undefined) assertAcceptableName(displayName);
  const termsAcceptedAt = acceptsTerms && (user.termsAcceptedAt ?? clock.getNow());
  const updatedUser = await updateUser(database, user.id, { displayName, locale, termsAcceptedAt });
  if (!updatedUser) throw new UnauthorizedError();
  return getProfile({ database }, updatedUser);
}

/** Returns false when `email` has no account. */
export async function assignRole(
  { database }: Dependencies,
  email: string,
  role: UserRole,
): Promise<boolean> {
  const user = await findUserByEmail(database, email);
  return Boolean(user && (await updateUser(database, user.id, { role })));
}

export async function getExplorer(database: Database, id: string): Promise<ExplorerRow> {
  const explorer = await findExplorer(database, id);
  if (!explorer) throw new NotFoundError('explorer', id);
  return explorer;
}

/** Checks that `targetId` has a public profile, and is not `userId`. */
export async function assertOtherExplorer(
  database: Database,
  targetId: string,
  userId: string,
): Promise<void> {
  if (targetId === userId) {
    throw new ForbiddenError('own_account', `user (${targetId}) is the signed-in user`);
  }
  await getExplorer(database, targetId);
}

/** A null `suspensionReason` ends the suspension. */
export async function saveSuspension(
  database: Database,
  id: string,
  suspensionReason: string | null,
): Promise<void> {
  await updateUser(database, id, { suspensionReason });
}
