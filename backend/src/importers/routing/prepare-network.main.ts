import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';

import { runEntryPoint } from '../../infrastructure/operator-error';
import { getRestrictedWaysPath } from '../../modules/routing/routing-directories';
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
  graphDirectory: string;
}

await runEntryPoint(async () => {
  const [job] = (await once(process, 'message')) as [NetworkJob];
  const { sources, outputPath, graphDirectory } = job;
  for (const { extractPath, networkPath } of sources) {
    if (!existsSync(networkPath)) await extractNetwork(extractPath, networkPath);
  }
  const { wayCount, restrictedWays } = await mergeNetworks(sources, outputPath, graphDirectory);
  await writeFile(getRestrictedWaysPath(graphDirectory), JSON.stringify(restrictedWays));
  if (wayCount === 0) await rm(outputPath);
});
