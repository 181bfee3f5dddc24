import { Command } from 'commander';

import { writeClimateModel } from '../importers/climate/write-climate-model';
import { resolveArgumentPath } from './resolve-argument-path';

async function runClimateFit(
  inputs: string[],
  { relief, output }: { relief?: string; output?: string },
): Promise<void> {
  const { path, stationCount, byteCount } = await writeClimateModel(
    inputs.map((input) => resolveArgumentPath(input)),
    {
      reliefPath: relief && resolveArgumentPath(relief),
      outputPath: output && resolveArgumentPath(output),
    },
  );
  console.log(
    `Fitted ${stationCount} stations. Wrote ${Math.round(byteCount / 1000)} kB to ${path}`,
  );
}

export const climateCommand = new Command('climate')
  .description('fit the climate model to station normals, and replace the bundled model')
  .argument('<paths...>', 'station sheets, CSV files of normals or of daily wind, or directories')
  .option('--relief <file>', 'GeoTIFF of all France (default: the relief of the bundled model)')
  .option('--output <file>', 'write the model to this file instead')
  .showHelpAfterError()
  .action(runClimateFit);
