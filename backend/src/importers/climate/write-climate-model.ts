import { writeFileAtomically } from '../../infrastructure/files';
import { ImportError, nameFileInErrors } from '../../infrastructure/import-error';
import { BUNDLED_MODEL_PATH } from '../../modules/climate/climate-model';
import { encodeClimateModel } from '../../modules/climate/model-file';
import { fitClimateModel } from './fit-model';
import { readStations } from './read-stations';

/** Météo-France publishes about 1,300. Far fewer means a partial download. */
const MIN_BUNDLED_STATION_COUNT = 1000;

/** Fits a model to the normals at `inputPath`. Without `outputPath`, replaces the bundled one. */
export async function writeClimateModel(
  inputPath: string,
  outputPath?: string,
): Promise<{ path: string; stationCount: number; byteCount: number }> {
  const stations = await readStations(inputPath);
  if (!outputPath && stations.length < MIN_BUNDLED_STATION_COUNT) {
    throw new ImportError(
      `${inputPath}: ${stations.length} stations in metropolitan France, but the bundled model ` +
        `needs at least ${MIN_BUNDLED_STATION_COUNT}. Use --output to write another file.`,
    );
  }
  const content = encodeClimateModel(fitClimateModel(stations));
  const path = outputPath ?? BUNDLED_MODEL_PATH;
  await nameFileInErrors(path, () => writeFileAtomically(path, content));
  return { path, stationCount: stations.length, byteCount: content.length };
}
