import type { CrashReporter } from '@/services/crashReporting/crashReporter';

/** Writes reports to the console. Uncaught errors already show in the development overlay. */
export const fakeCrashReporter: CrashReporter = {
  startReporting(): void {
    console.info('[fakeCrashReporter] Crash reports are logged here and not sent');
  },
  reportError(error: Error): void {
    console.warn('[fakeCrashReporter]', error);
  },
};
