import type { UserRole } from '@vadrouille/domain/accounts/user';
import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { Generated, Selectable } from 'kysely';

export interface UsersTable {
  id: Generated<string>;
  email: string;
  displayName: string | null;
  locale: Locale;
  role: Generated<UserRole>;
  termsAcceptedAt: Date | null;
  /** Null unless the user is suspended. */
  suspensionReason: string | null;
  createdAt: Generated<Date>;
}
export type UserRow = Selectable<UsersTable>;

declare module '../../infrastructure/database/tables' {
  interface Tables {
    users: UsersTable;
  }
}
