import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';

import { runEntryPoint } from '../../infrastructure/operator-error';
import { extractNetwork } from './extract-network';
import { mergeNetworks, type NetworkFile } from './merge-networks';

export interface NetworkSource extends NetworkFile {
  /** Read only when `networkPath` does not exist yet. */
  extractPath: string;
}

/** `outputPath` is left absent when `sources` contain no way. */
export interface NetworkJob {
  sources: readonly NetworkSource[];
  outputPath: string;
  restrictedWaysPath: string;
}

await runEntryPoint(async () => {
  const [job] = (await once(process, 'message')) as [NetworkJob];
  const { sources, outputPath } = job;
  for (const { extractPath, networkPath } of sources) {
    if (!existsSync(networkPath)) await extractNetwork(extractPath, networkPath);
  }
  const { wayCount, restrictedWays } = await mergeNetworks(sources, outputPath);
  await writeFile(job.restrictedWaysPath, JSON.stringify(restrictedWays));
  if (wayCount === 0) await rm(outputPath);
});
