import { runTransaction } from '../../infrastructure/database/transaction';
import type { ServerDependencies } from '../../server-dependencies';
import { recordChallengeResults } from '../challenges/challenge-results.service';
import { revokeSignInCode } from '../auth/sign-in.service';
import { deleteUserContributions } from '../community/contribution-deletion.service';
import { deleteUserDangers } from '../dangers/dangers.service';
import { deleteUser, lockUser } from './users.repository';

/**
 * Deletes an account in one transaction, which also queues the job that deletes its files. Foreign
 * keys delete or anonymize the rows that no step here handles.
 */
export async function deleteAccount(
  { database, clock, authSecret }: Pick<ServerDependencies, 'database' | 'clock' | 'authSecret'>,
  userId: string,
): Promise<void> {
  await recordChallengeResults({ database, clock });
  await runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) return;
    await deleteUserDangers(transaction, userId, clock.getNow());
    await deleteUserContributions(transaction, userId);
    await revokeSignInCode({ database: transaction, authSecret }, user.email);
    await deleteUser(transaction, userId);
  });
}
