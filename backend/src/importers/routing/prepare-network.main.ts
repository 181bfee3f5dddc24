import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import { runEntryPoint } from '../../infrastructure/operator-error';
import { extractNetwork } from './extract-network';
import { mergeNetworks, type NetworkFile } from './merge-networks';

export interface NetworkSource extends NetworkFile {
  /** Read only when `networkPath` does not exist yet. */
  extractPath: string;
}

/** `outputPath` is left absent when `sources` hold no way. */
export interface NetworkJob {
  sources: readonly NetworkSource[];
  outputPath: string;
}

await runEntryPoint(async () => {
  const [{ sources, outputPath }] = (await once(process, 'message')) as [NetworkJob];
  for (const { extractPath, networkPath } of sources) {
    if (!existsSync(networkPath)) await extractNetwork(extractPath, networkPath);
  }
  if ((await mergeNetworks(sources, outputPath)) === 0) await rm(outputPath);
});
