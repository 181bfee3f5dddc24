import type { Client, Config } from '@bugsnag/core';

/** Loads the browser notifier as a separate chunk. @bugsnag/expo cannot run in a browser. */
export async function startBugsnag(config: Config): Promise<Client> {
  const { default: Bugsnag } = await import('@bugsnag/js');
  return Bugsnag.start({ ...config, collectUserIp: false, generateAnonymousId: false });
}
