import { emailSchema } from '@vadrouille/domain/accounts/sign-in';
import { Command } from 'commander';

import { parseConfig, storageConfigSchema } from '../infrastructure/config';
import { openProductionDatabase } from '../infrastructure/database/open-production-database';
import { OperatorError } from '../infrastructure/operator-error';
import { assignRole } from '../modules/users/users.service';

async function changeRole(address: string, { revoke }: { revoke?: boolean }): Promise<void> {
  const email = emailSchema.safeParse(address).data;
  if (!email) throw new OperatorError(`email (${address}) must be an email address.`);
  const role = revoke ? 'explorer' : 'moderator';
  const database = await openProductionDatabase(parseConfig(storageConfigSchema).DATABASE_URL);
  try {
    if (!(await assignRole({ database }, email, role))) {
      throw new OperatorError(
        `email (${email}) has no account. Its owner must sign in once first.`,
      );
    }
    console.log(`${email} now has the ${role} role.`);
  } finally {
    await database.destroy();
  }
}

export const moderatorCommand = new Command('moderator')
  .description('give an account the moderator role')
  .argument('<email>', "the account's email address")
  .option('--revoke', 'remove the role instead')
  .showHelpAfterError()
  .action(changeRole);
