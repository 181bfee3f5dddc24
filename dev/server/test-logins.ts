import type { Database } from '@vadrouille/backend/infrastructure/database/database';
import { findOrInsertUser } from '@vadrouille/backend/modules/users/users.repository';

export const TEST_LOGINS = [
  { email: 'camille@example.org', displayName: 'Camille', locale: 'fr', role: 'explorer' },
  { email: 'sam@example.org', displayName: 'Sam', locale: 'en', role: 'explorer' },
  { email: 'moderator@example.org', displayName: 'Maud', locale: 'fr', role: 'moderator' },
] as const;

export async function seedTestLogins(database: Database): Promise<void> {
  for (const login of TEST_LOGINS) {
    await findOrInsertUser(database, { ...login, termsAcceptedAt: new Date() });
  }
}

export function formatTestLogins(): string {
  const lines = TEST_LOGINS.map(({ email, role }) => `  ${email} (${role})`);
  return ['Test logins (request a code in the app, and it is printed here):', ...lines].join('\n');
}
