import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { OperatorError } from '../../infrastructure/operator-error';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { refreshPlaceAlerts } from '../../modules/bulletins/bulletins.service';
import { BULLETIN_FEEDS, type FeedContext } from './bulletin-feeds';
import { storeBulletinFile } from './import-bulletins';

interface Dependencies extends Pick<ServerDependencies, 'database' | 'clock'> {
  client: FeedContext['client'];
  reportProgress: (message: string) => void;
}

/** Downloads and imports the current bulletins. Returns the failures, none of which stops it. */
export async function updateBulletins(
  dependencies: Dependencies,
  config: FeedContext['config'],
): Promise<string[]> {
  const { database, clock, client, reportProgress } = dependencies;
  const failures: string[] = [];
  const outputDirectory = await mkdtemp(join(tmpdir(), 'vadrouille-bulletins-'));
  try {
    for (const { name, listFiles } of BULLETIN_FEEDS) {
      const recordFailure = (error: unknown): void => {
        if (!(error instanceof OperatorError)) throw error;
        failures.push(`${name} update failed: ${error.message}`);
      };
      let bulletinCount = 0;
      const files = await listFiles({ client, config, now: clock.getNow() }).catch(recordFailure);
      for (const [index, { url, relativePath }] of (files ?? []).entries()) {
        const path = join(outputDirectory, `${index}-${basename(relativePath)}`);
        try {
          await client.downloadFile(url, path);
          bulletinCount += await storeBulletinFile(database, { path, relativePath });
        } catch (error) {
          recordFailure(error);
        }
      }
      if (files) reportProgress(`${name}: read ${bulletinCount} bulletins`);
    }
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
  await refreshPlaceAlerts(dependencies);
  return failures;
}
