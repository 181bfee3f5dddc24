import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';

import { systemClock } from './infrastructure/clock';
import { parseConfig, serverConfigSchema } from './infrastructure/config';
import { openProductionDatabase } from './infrastructure/database/open-production-database';
import { createLogger } from './infrastructure/logger';
import { SmtpMailer } from './infrastructure/mail/smtp-mailer';
import { DiskObjectStorage } from './infrastructure/object-storage/disk-object-storage';
import { runEntryPoint } from './infrastructure/operator-error';
import { createServer, startListening } from './server';

/** After SIGINT or SIGTERM, requests in flight get this long to finish. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

const SHUTDOWN_SIGNALS: closeWithGrace.Signals[] = ['SIGINT', 'SIGTERM'];

const WEB_DIRECTORY = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

await runEntryPoint(async () => {
  const config = parseConfig(serverConfigSchema);
  const logger = createLogger(config.LOG_LEVEL);
  const database = await openProductionDatabase(config.DATABASE_URL, logger);
  const server = await createServer({
    database,
    objectStorage: new DiskObjectStorage(config.STORAGE_DIR),
    clock: systemClock,
    logger,
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    authSecret: config.AUTH_SECRET,
    trustedProxies: config.TRUST_PROXY,
    webDirectory: WEB_DIRECTORY,
    isDemoCatalogue: false,
  });
  await startListening(server, config);

  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: SHUTDOWN_SIGNALS };
  const shutdown = closeWithGrace(options, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await server.close();
    await database.destroy();
  });
  // npm forwards signals, so one sent to the process group arrives twice, and closeWithGrace
  // would exit on the second without waiting for requests in flight.
  await new Promise((resolve) => SHUTDOWN_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  shutdown.close();
});
