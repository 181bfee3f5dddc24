import { writeFileAtomically } from '../../infrastructure/files';
import { ImportError, nameFileInErrors } from '../../infrastructure/import-error';
import { BUNDLED_MODEL_PATH, getBundledModel } from '../../modules/climate/climate-model';
import { encodeClimateModel } from '../../modules/climate/model-file';
import { fitClimateModel } from './fit-model';
import { readRelief } from './read-relief';
import { readStations } from './read-stations';

/** Météo-France publishes about 1,300. Far fewer means a partial download. */
const MIN_BUNDLED_STATION_COUNT = 1000;

interface ModelPaths {
  /** An elevation model of France. Without it, the relief of the bundled model is kept. */
  reliefPath?: string;
  /** Without it, the bundled model is replaced. */
  outputPath?: string;
}

/** Fits a model to the stations at `inputPaths`. */
export async function writeClimateModel(
  inputPaths: readonly string[],
  { reliefPath, outputPath }: ModelPaths = {},
): Promise<{ path: string; stationCount: number; byteCount: number }> {
  const stations = await readStations(...inputPaths);
  if (!outputPath && stations.length < MIN_BUNDLED_STATION_COUNT) {
    throw new ImportError(
      `${inputPaths.join(', ')}: ${stations.length} stations in metropolitan France, but the bundled model ` +
        `needs at least ${MIN_BUNDLED_STATION_COUNT}. Use --output to write another file.`,
    );
  }
  const relief = reliefPath ? await readRelief(reliefPath) : getBundledModel().relief;
  const content = encodeClimateModel(fitClimateModel(stations, relief));
  const path = outputPath ?? BUNDLED_MODEL_PATH;
  await nameFileInErrors(path, () => writeFileAtomically(path, content));
  return { path, stationCount: stations.length, byteCount: content.length };
}
