import type { Client } from '@bugsnag/core';
import Constants from 'expo-constants';

import type { CrashReporter } from './crashReporter';
import { redactEvent } from './redactEvent';
import { startBugsnag } from './startBugsnag';

/** Reports to Bugsnag. Without `apiKey` nothing is started or sent. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  let pendingClient: Promise<Client | undefined> | undefined;

  function startReporting(): void {
    if (!apiKey) return;
    pendingClient = startBugsnag({
      apiKey,
      appVersion: Constants.expoConfig?.version,
      // Sessions carry a device id; breadcrumbs record URLs and the text of pressed controls.
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      onError: redactEvent,
    }).catch((error: unknown) => {
      console.warn('Bugsnag failed to start', error);
      return undefined;
    });
  }

  function reportError(error: Error): void {
    void pendingClient?.then((client) => client?.notify(error));
  }

  return { startReporting, reportError };
}
