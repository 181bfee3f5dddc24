import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

/** After SIGINT or SIGTERM, the timeout for requests and jobs in flight to finish. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

const SHUTDOWN_SIGNALS: closeWithGrace.Signals[] = ['SIGINT', 'SIGTERM'];

/** Calls `close` on a shutdown signal or an uncaught error, then exits the process. */
export async function closeOnShutdown(logger: Logger, close: () => Promise<void>): Promise<void> {
  const options = { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: SHUTDOWN_SIGNALS };
  const shutdown = closeWithGrace(options, async ({ err, signal }) => {
    logger[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await close();
  });
  // npm forwards signals, so one sent to the process group arrives twice, and closeWithGrace
  // would exit on the second without waiting for requests in flight.
  await new Promise((resolve) => SHUTDOWN_SIGNALS.forEach((signal) => process.on(signal, resolve)));
  shutdown.close();
}
