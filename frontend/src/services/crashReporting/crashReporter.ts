export interface CrashReporter {
  /** Installs the handlers for uncaught errors. `startApp` calls it once. */
  startReporting: () => void;
  /** Records an error that the app caught. Never throws. */
  reportError: (error: Error) => void;
}
