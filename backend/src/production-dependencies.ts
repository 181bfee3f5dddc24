import { fileURLToPath } from 'node:url';

import parseAddresses from 'nodemailer/lib/addressparser';
import type { Logger } from 'pino';

import { systemClock } from './infrastructure/clock';
import type { ServerConfig } from './infrastructure/config';
import { openProductionDatabase } from './infrastructure/database/open-production-database';
import { createLogger } from './infrastructure/logger';
import { SmtpMailer } from './infrastructure/mail/smtp-mailer';
import { createObjectStorage } from './infrastructure/object-storage/create-object-storage';
import type { ServerDependencies } from './infrastructure/server-dependencies';
import { replayAccountDeletions } from './modules/accounts/account-deletion.service';
import { loadSponsors } from './modules/ads/load-sponsors';
import { challengeSchedule } from './modules/challenges/challenge-schedule.service';
import { automaticChecker } from './modules/content-check/automatic-checker';
import { InboxPushGateway } from './modules/notifications/inbox-push-gateway';

const WEB_DIRECTORY = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

/** Builds the real adapters for the server and the job worker, and brings the database up to date. */
export async function createProductionDependencies(
  config: ServerConfig,
  logger: Logger = createLogger(config.LOG_LEVEL),
): Promise<ServerDependencies> {
  const sponsors = config.SPONSORS_FILE ? await loadSponsors(config.SPONSORS_FILE) : [];
  const objectStorage = await createObjectStorage(config.STORAGE_DIR);
  const database = await openProductionDatabase(config.DATABASE_URL, logger);
  const dependencies: ServerDependencies = {
    database,
    storageDirectory: config.STORAGE_DIR,
    objectStorage,
    clock: systemClock,
    logger,
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushGateway: new InboxPushGateway(database, systemClock),
    submissionChecker: automaticChecker,
    challengeSchedule,
    authSecret: config.AUTH_SECRET,
    operator: {
      name: config.OPERATOR_NAME ?? null,
      postalAddress: config.OPERATOR_ADDRESS ?? null,
      email:
        config.OPERATOR_EMAIL ?? parseAddresses(config.MAIL_FROM)[0]?.address ?? config.MAIL_FROM,
      hostingProvider: config.HOSTING_PROVIDER ?? null,
    },
    sponsors,
    trustedProxies: config.TRUST_PROXY,
    publicUrl: config.PUBLIC_URL,
    phoneApps: {
      iosAppId: config.IOS_APP_ID,
      androidPackage: config.ANDROID_PACKAGE,
      androidFingerprints: config.ANDROID_CERT_FINGERPRINTS,
    },
    webDirectory: WEB_DIRECTORY,
    isDemoCatalogue: false,
  };
  const accountCount = await replayAccountDeletions(dependencies);
  if (accountCount > 0)
    logger.warn({ accountCount }, 'Deleted the accounts that a backup restored');
  return dependencies;
}
