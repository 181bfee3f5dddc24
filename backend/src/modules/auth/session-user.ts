import type { UserRow } from '../users/users.tables';

/** The user whose session token a request carries. */
export interface SessionUser extends UserRow {
  sessionId: string;
}

export function isProfileComplete({ displayName, termsAcceptedAt }: UserRow): boolean {
  return displayName !== null && termsAcceptedAt !== null;
}
