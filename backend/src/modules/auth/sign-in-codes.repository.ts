import type { Database } from '../../infrastructure/database/database';
import type { SignInCodesTable } from './auth.tables';

/** Stores `code`, replacing the address's previous one. */
export async function upsertSignInCode(database: Database, code: SignInCodesTable): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(code))
    .execute();
}

export function lockSignInCode(
  transaction: Database,
  emailHash: Buffer,
): Promise<SignInCodesTable | undefined> {
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function incrementFailedAttemptCount(
  database: Database,
  emailHash: Buffer,
): Promise<void> {
  await database
    .updateTable('signInCodes')
    .set((builder) => ({ failedAttemptCount: builder('failedAttemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .execute();
}

export async function deleteSignInCode(database: Database, emailHash: Buffer): Promise<void> {
  await database.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
