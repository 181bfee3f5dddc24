import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';
import { destination, type DestinationStream, type Logger, multistream } from 'pino';

import packageManifest from '../../package.json' with { type: 'json' };
import type { ServerConfig } from './config';
import { createLogger } from './logger';

type ReportingConfig = Pick<ServerConfig, 'LOG_LEVEL' | 'BUGSNAG_API_KEY' | 'BUGSNAG_NOTIFY_URL'>;

interface LogRecord {
  err?: { type?: string; code?: unknown; stack?: string };
  job?: string;
}

export interface CrashReporter {
  /** Also reports each `err` that is logged at level `error`. */
  logger: Logger;
  /** Waits for the reports in flight, for at most `FLUSH_TIMEOUT_MS`. */
  flushReports: () => Promise<void>;
}

const FLUSH_TIMEOUT_MS = 2000;

/** An outage fails every request, so identical errors are reported once per interval. */
const DEDUPLICATION_INTERVAL_MS = 60_000;
const MAX_FINGERPRINT_COUNT = 200;

const STACK_FRAME_PATTERN = /^ {4}at .+:\d+:\d+\)?$/gm;

/** Replaces the message by the code, since a message can quote an address, a position or a text. */
export function createRedactedError({
  type = 'Error',
  code,
  stack,
}: Required<LogRecord>['err']): Error {
  const message = String(code ?? '');
  const frames = stack?.match(STACK_FRAME_PATTERN) ?? [];
  return Object.assign(new Error(message), {
    name: type,
    stack: [`${type}: ${message}`, ...frames].join('\n'),
  });
}

/** Without `BUGSNAG_API_KEY`, the Bugsnag library is not loaded and the logger only logs. */
export async function createCrashReporter({
  LOG_LEVEL: level,
  BUGSNAG_API_KEY: apiKey,
  BUGSNAG_NOTIFY_URL: notifyUrl,
}: ReportingConfig): Promise<CrashReporter> {
  if (!apiKey) return { logger: createLogger(level), flushReports: () => Promise.resolve() };

  const { default: Bugsnag } = await import('@bugsnag/node');
  const client = Bugsnag.createClient({
    apiKey,
    appVersion: packageManifest.version,
    // `closeOnShutdown` logs uncaught errors, so they are redacted like any other.
    autoDetectErrors: false,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    sendCode: false,
    logger: createLogger(level),
    ...(notifyUrl && { endpoints: { notify: notifyUrl, sessions: notifyUrl } }),
  });
  const recentDeliveries = new LRUCache<string, Promise<unknown>>({
    max: MAX_FINGERPRINT_COUNT,
    ttl: DEDUPLICATION_INTERVAL_MS,
  });
  const reportStream: DestinationStream = {
    write(line) {
      const { err, job } = JSON.parse(line) as LogRecord;
      if (!err) return;
      const error = createRedactedError(err);
      const fingerprint = [job, error.stack].join();
      if (recentDeliveries.has(fingerprint)) return;
      const delivery = new Promise((resolve) => {
        const eventFields = { severity: 'error', context: job };
        client.notify(error, (event) => void Object.assign(event, eventFields), resolve);
      });
      recentDeliveries.set(fingerprint, delivery);
    },
  };
  const streams = multistream([
    { level, stream: destination() },
    { level: 'error', stream: reportStream },
  ]);
  return {
    logger: createLogger(level === 'silent' ? 'error' : level, streams),
    async flushReports() {
      const timeout = sleep(FLUSH_TIMEOUT_MS, undefined, { ref: false });
      await Promise.race([Promise.all(recentDeliveries.values()), timeout]);
    },
  };
}
