import type { Client, Config } from '@bugsnag/core';
import Bugsnag from '@bugsnag/expo';

export async function startBugsnag(config: Config): Promise<Client> {
  return Bugsnag.start(config);
}
