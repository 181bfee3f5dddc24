import type { UserRole } from '@vadrouille/domain/accounts/user';
import type { Locale } from '@vadrouille/domain/i18n/locale';

/** The user whose session token a request carries. */
export interface SessionUser {
  id: string;
  sessionId: string;
  email: string;
  displayName: string | null;
  locale: Locale;
  role: UserRole;
  termsAcceptedAt: Date | null;
  suspensionReason: string | null;
  createdAt: Date;
}

export function isProfileComplete({
  displayName,
  termsAcceptedAt,
}: Omit<SessionUser, 'sessionId'>): boolean {
  return displayName !== null && termsAcceptedAt !== null;
}
