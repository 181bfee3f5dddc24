import { stat } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';

import { MONTHS } from '@vadrouille/domain/climate/climate';
import { groupBy } from '@vadrouille/domain/collections/group-by';
import { isInBoundingBox } from '@vadrouille/domain/geo/coordinates';

import { ImportError, nameFileInErrors } from '../../infrastructure/import-error';
import { assertAxisOrder } from '../files/assert-axis-order';
import { type DataFile, listDataFiles } from '../pipeline/data-directory';
import { MODEL_BBOX } from './model-grid';
import { parseNormalsCsv } from './parse-normals-csv';
import { parseStationSheet } from './parse-station-sheet';
import { createStation, type NormalsRow, type Station } from './station';

const CSV_PATTERN = /\.[ct]sv(\.gz)?$/i;
const SHEET_PATTERN = /\.data$/i;

async function listInputFiles(path: string): Promise<DataFile[]> {
  const stats = await nameFileInErrors(path, () => stat(path));
  const files = stats.isDirectory() ? await listDataFiles(path) : [{ path, relativePath: path }];
  const inputFiles = files.filter(
    (file) => CSV_PATTERN.test(file.path) || SHEET_PATTERN.test(file.path),
  );
  if (inputFiles.length === 0) throw new ImportError(`${path}: no .csv or .data file`);
  return inputFiles;
}

function assertOneRowPerMonth(stationId: string, rows: readonly NormalsRow[]): void {
  for (const month of MONTHS) {
    const [first, ...repeated] = rows.filter((row) => row.month === month);
    if (!first) {
      throw new ImportError(`truncated or incomplete: station ${stationId} lacks month ${month}`);
    }
    if (!repeated.every((row) => isDeepStrictEqual(row, first))) {
      throw new ImportError(`station ${stationId} has conflicting rows for month ${month}`);
    }
  }
}

async function readStationFile(path: string): Promise<Station[]> {
  const rows = await (SHEET_PATTERN.test(path) ? parseStationSheet(path) : parseNormalsCsv(path));
  assertAxisOrder(rows);
  return [...groupBy(rows, (row) => row.station_id)].map(([stationId, stationRows]) => {
    assertOneRowPerMonth(stationId, stationRows);
    return createStation(stationRows);
  });
}

function mergeStations(earlier: Station | undefined, later: Station): Station {
  const laterNormals = Object.entries(later.normals).filter(([, values]) => values);
  return {
    ...later,
    normals: { ...(earlier ?? later).normals, ...Object.fromEntries(laterNormals) },
  };
}

/**
 * Reads the metropolitan stations of files or directories, sorted by id. If several files give a
 * variable of one station, the last is used, in the order of `paths` and then of names.
 */
export async function readStations(...paths: string[]): Promise<Station[]> {
  const files = (await Promise.all(paths.map(listInputFiles))).flat();
  const stationsById = new Map<string, Station>();
  for (const file of files) {
    const stations = await nameFileInErrors(file.relativePath, () => readStationFile(file.path));
    for (const station of stations) {
      stationsById.set(station.id, mergeStations(stationsById.get(station.id), station));
    }
  }
  return [...stationsById.values()]
    .filter((station) => isInBoundingBox(station, MODEL_BBOX))
    .sort((left, right) => left.id.localeCompare(right.id));
}
