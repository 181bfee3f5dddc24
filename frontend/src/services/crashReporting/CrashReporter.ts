export interface CrashReporter {
  /** Records an error that the app caught. Never throws. */
  reportError: (error: Error) => void;
}
