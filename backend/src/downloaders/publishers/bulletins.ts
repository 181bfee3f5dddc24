import { BULLETIN_FEEDS } from '../../importers/bulletins/bulletin-feeds';
import { parseBulletinFile } from '../../importers/bulletins/import-bulletins';
import { systemClock } from '../../infrastructure/clock';
import type { DownloadSource, PlannedFile } from '../pipeline/download-source';
import { planRemoteFile } from '../pipeline/plan-remote-file';

export const BULLETIN_SOURCES: DownloadSource[] = BULLETIN_FEEDS.map(({ name, listFiles }) => ({
  name,
  async planFiles({ client, config, clock = systemClock }): Promise<PlannedFile[]> {
    const plannedFiles: PlannedFile[] = [];
    for (const file of await listFiles({ client, config, now: clock.getNow() })) {
      const verifyFile = async (path: string): Promise<void> =>
        void (await parseBulletinFile(path, file.relativePath));
      plannedFiles.push(await planRemoteFile(client, { ...file, verifyFile }));
    }
    return plannedFiles;
  },
}));
