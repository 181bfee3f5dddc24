import { Command, InvalidArgumentError, Option } from 'commander';

import { downloadConfigSchema } from '../downloaders/download-config';
import { downloadDataDirectory } from '../downloaders/download-data-directory';
import { listSources } from '../downloaders/list-sources';
import { type Region, REGIONS } from '../downloaders/publishers/geofabrik';
import { ELEVATION_AREAS, type ElevationArea } from '../downloaders/publishers/terrain-tiles';
import { WIKIMEDIA_CLIENT_OPTIONS } from '../downloaders/wikimedia/client-options';
import { parseConfig } from '../infrastructure/config';
import { createDownloadClient } from '../infrastructure/download/download-client';
import { OperatorError } from '../infrastructure/operator-error';
import { resolveArgumentPath } from './resolve-argument-path';

interface DownloadFlags {
  region?: Region;
  elevation: ElevationArea;
  photos?: number;
  articles?: number;
  forecast: boolean;
  dryRun?: boolean;
}

function parseCount(text: string): number {
  if (!/^\d{1,6}$/.test(text))
    throw new InvalidArgumentError(`"${text}" must be an integer from 0 to 999999.`);
  return Number(text);
}

async function runDownload(directory: string, flags: DownloadFlags): Promise<void> {
  const {
    region,
    elevation: elevationArea,
    photos: photoCount = Infinity,
    articles: articleCount = Infinity,
    dryRun,
  } = flags;
  if (elevationArea === 'region' && !region) {
    throw new OperatorError('--elevation region requires --region');
  }
  const config = parseConfig(downloadConfigSchema);
  const contact = config.DOWNLOAD_CONTACT;
  const failures = await downloadDataDirectory({
    config,
    client: createDownloadClient({ contact }),
    wikimediaClient: createDownloadClient({ contact, ...WIKIMEDIA_CLIENT_OPTIONS }),
    dataDirectory: resolveArgumentPath(directory),
    sources: listSources(config, {
      region,
      elevationArea,
      photoCount,
      articleCount,
      hasForecast: flags.forecast,
    }),
    dryRun,
    onProgress: console.log,
  });
  if (failures.length > 0) {
    throw new OperatorError(
      [
        'These downloads failed, and their stored files can still be imported:',
        ...failures.map((failure) => `  ${failure}`),
        'Run the same command again to resume.',
      ].join('\n'),
    );
  }
  if (!dryRun) console.log(`Finished. Next: npm run data:import -- ${directory}`);
}

export const downloadCommand = new Command('download')
  .description('fill a data directory from the publishers of open data')
  .argument('<directory>', 'data directory, created if it is missing')
  .addOption(new Option('--region <name>', 'add the OpenStreetMap extract').choices(REGIONS))
  .addOption(
    new Option('--elevation <area>', 'area of the 30 m elevation tiles')
      .choices(ELEVATION_AREAS)
      .default('all'),
  )
  .option('--photos <count>', 'places that get a photo (default: all)', parseCount)
  .option('--articles <count>', 'places that get Wikipedia text (default: all)', parseCount)
  .option('--no-forecast', 'leave out the newest forecast runs')
  .option('--dry-run', 'list the downloads and their sizes, then stop')
  .showHelpAfterError()
  .action(runDownload);
