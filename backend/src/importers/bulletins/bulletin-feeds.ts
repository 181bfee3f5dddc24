import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';
import { z } from 'zod';

import type { BulletinConfig } from '../../infrastructure/config';
import { type DownloadClient, DownloadError } from '../../infrastructure/download/download-client';
import { OperatorError } from '../../infrastructure/operator-error';

export interface FeedContext {
  client: DownloadClient;
  config: BulletinConfig;
  now: Date;
}

interface RemoteBulletin {
  url: string;
  /** The path in a data directory. A newer bulletin replaces the file. */
  relativePath: string;
}

interface BulletinFeed {
  name: string;
  /** Returns no file out of season. */
  listFiles: (context: FeedContext) => Promise<RemoteBulletin[]>;
}

const VIGILANCE_MAP_NAME = 'CDP_CARTE_EXTERNE.json';

/** File names by year, month, day and time. */
const treeSchema = z.record(
  z.string(),
  z.record(z.string(), z.record(z.string(), z.record(z.string(), z.array(z.string())))),
);

const AVALANCHE_LINK = /href="[^"]*?([^"/]+)_(\d{14})\.xml"/g;

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof DownloadError && error.isNotFound) return undefined;
  throw error;
}

async function listVigilanceFiles({ client, config }: FeedContext): Promise<RemoteBulletin[]> {
  const baseUrl = `${config.METEO_FRANCE_FILES_URL}/vigilance`;
  const tree = await client.fetchJson(`${baseUrl}/vigilance-hexagone-tree.json`, treeSchema.parse);
  const directories = Object.entries(tree).flatMap(([year, months]) =>
    Object.entries(months).flatMap(([month, days]) =>
      Object.entries(days).flatMap(([day, times]) =>
        Object.entries(times)
          .filter(([, names]) => names.includes(VIGILANCE_MAP_NAME))
          .map(([time]) => `${year}/${month}/${day}/${time}`),
      ),
    ),
  );
  const newest = directories
    .filter((path) => /^[\d/]+$/.test(path))
    .sort()
    .at(-1);
  if (!newest) throw new OperatorError(`the list of vigilance files has no ${VIGILANCE_MAP_NAME}`);
  const url = `${baseUrl}/metropole/${newest}/${VIGILANCE_MAP_NAME}`;
  return [{ url, relativePath: 'bulletins/vigilance.json' }];
}

async function listFireFiles({ client, config, now }: FeedContext): Promise<RemoteBulletin[]> {
  const url = `${config.FIRE_DANGER_BASE_URL}/mdf_${getParisDate(now).slice(0, 4)}.csv.gz`;
  // A year's file appears with its first bulletin.
  const metadata = await client.fetchMetadata(url).catch(ignoreNotFound);
  return metadata ? [{ url, relativePath: 'bulletins/forest-fire.csv.gz' }] : [];
}

/** Yesterday's bulletin applies until this evening. Each massif's last issue of a day is taken. */
async function listAvalancheFiles({ client, config, now }: FeedContext): Promise<RemoteBulletin[]> {
  const files = new Map<string, string>();
  for (const [dayName, dayOffset] of Object.entries({ previous: -1, latest: 0 })) {
    const dayPath = addDays(getParisDate(now), dayOffset).replaceAll('-', '/');
    const directoryUrl = `${config.METEO_FRANCE_FILES_URL}/BULLETIN/BRA/${dayPath}/xml/`;
    const page = (await client.fetchText(directoryUrl).catch(ignoreNotFound)) ?? '';
    const links = [...page.matchAll(AVALANCHE_LINK)].sort((left, right) => +left[2]! - +right[2]!);
    for (const [, massif = '', issueTime] of links) {
      const fileName = massif.replace(/%[\da-f]{2}|[^\w-]/gi, '-');
      const url = new URL(`./${massif}_${issueTime}.xml`, directoryUrl).href;
      files.set(`bulletins/avalanche/${dayName}/${fileName}.xml`, url);
    }
  }
  return [...files].map(([relativePath, url]) => ({ relativePath, url }));
}

export const BULLETIN_FEEDS: readonly BulletinFeed[] = [
  { name: 'Vigilance', listFiles: listVigilanceFiles },
  { name: 'Forest fire danger', listFiles: listFireFiles },
  { name: 'Avalanche danger', listFiles: listAvalancheFiles },
];
