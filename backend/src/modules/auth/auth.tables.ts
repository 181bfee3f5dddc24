import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { Generated } from 'kysely';

export interface SessionsTable {
  id: Generated<string>;
  tokenHash: Buffer;
  userId: string;
  createdAt: Date;
  lastUsedAt: Date;
}

export interface SignInCodesTable {
  emailHash: Buffer;
  codeHash: Buffer;
  /** The language of the mail, which a new account inherits. */
  locale: Locale;
  failedAttemptCount: number;
  expiresAt: Date;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    sessions: SessionsTable;
    signInCodes: SignInCodesTable;
  }
}
