import type { Profile, UserRole, UserUpdate } from '@vadrouille/domain/accounts/user';

import { InvalidInputError, UnauthorizedError } from '../../http/http-error';
import { isProfileComplete } from '../../http/session-user';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listTextReasons } from '../submissions/check/text-rules';
import { countContributions, findUserByEmail, updateUser } from './users.repository';
import type { UserRow } from './users.tables';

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
