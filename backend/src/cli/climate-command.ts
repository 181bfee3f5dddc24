import { Command } from 'commander';

import { writeClimateModel } from '../importers/climate/write-climate-model';
import { resolveArgumentPath } from './resolve-argument-path';

async function runClimateFit(input: string, { output }: { output?: string }): Promise<void> {
  const { path, stationCount, byteCount } = await writeClimateModel(
    resolveArgumentPath(input),
    output === undefined ? undefined : resolveArgumentPath(output),
  );
  console.log(
    `Fitted ${stationCount} stations. Wrote ${Math.round(byteCount / 1000)} kB to ${path}`,
  );
}

export const climateCommand = new Command('climate')
  .description('fit the climate model to station normals, and replace the bundled model')
  .argument('<path>', 'CSV file of normals, or directory of such files or of station sheets')
  .option('--output <file>', 'write the model to this file instead')
  .showHelpAfterError()
  .action(runClimateFit);
