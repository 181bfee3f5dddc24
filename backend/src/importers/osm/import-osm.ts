import { setImmediate } from 'node:timers/promises';

import type { Amenity } from '@vadrouille/domain/amenities/amenity';

import type { Database } from '../../infrastructure/database/database';
import { nameFileInErrors } from '../../infrastructure/import-error';
import { replaceFileAmenities } from '../../modules/amenities/amenities.service';
import type { DataFile } from '../pipeline/data-directory';
import { type FileResult, importChangedFiles } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { cleanSourceRows } from '../sources/clean-source-rows';
import { removeAbsentRecords } from '../sources/remove-absent-records';
import {
  deleteFileRecords,
  insertSourceRecords,
  listFileSourceIds,
  moveFileRecords,
} from '../sources/source-records.repository';
import type { SourceRow } from '../sources/source-row';
import { createElementHandler } from './create-element-handler';
import {
  deleteExtract,
  insertExtract,
  listOsmExtracts,
  type NewOsmExtract,
} from './extracts.repository';
import { isSameExtract } from './is-same-extract';
import { FeatureBatch } from './layers/feature-batch';
import {
  createPartition,
  createStagingTable,
  markDuplicates,
  stageFeatures,
} from './layers/features.repository';
import { readOsmFile } from './pbf/read-osm-file';

export const OSM_ATTRIBUTION = '© OpenStreetMap contributors, ODbL 1.0';
const BATCH_MIN_FEATURE_COUNT = 2000;
const PROGRESS_INTERVAL_FEATURE_COUNT = 2_000_000;

interface StagedExtract {
  extract: NewOsmExtract;
  featureCount: number;
  placeRows: SourceRow[];
  amenities: Amenity[];
}

/** Streams a file into the staging table. The server inserts one batch while the next is built. */
async function stageExtract(
  transaction: Database,
  path: string,
  onProgress: (featureCount: number) => void,
): Promise<StagedExtract> {
  const batch = new FeatureBatch();
  const placeRows: SourceRow[] = [];
  const amenities: Amenity[] = [];
  let featureCount = 0;
  let reportedFeatureCount = 0;
  let pendingInsert = Promise.resolve();

  async function flushBatch(): Promise<void> {
    await pendingInsert;
    featureCount += batch.featureCount;
    pendingInsert = stageFeatures(transaction, batch.takeColumns());
    // The next await rethrows a failure. Until then it must not count as an unhandled rejection.
    pendingInsert.catch(() => undefined);
    if (featureCount - reportedFeatureCount < PROGRESS_INTERVAL_FEATURE_COUNT) return;
    reportedFeatureCount = featureCount;
    onProgress(featureCount);
  }

  await createStagingTable(transaction);
  const { header, nodeBbox } = await readOsmFile(path, {
    ...createElementHandler(batch, placeRows, amenities),
    async flushOutput() {
      // A statement exceeds the socket's buffer, so sending it takes several event loop turns.
      await setImmediate();
      if (batch.featureCount >= BATCH_MIN_FEATURE_COUNT) await flushBatch();
    },
  });
  await flushBatch();
  await pendingInsert;
  if (featureCount + placeRows.length + amenities.length === 0)
    throw new Error('has no map feature and no place');

  const [minLon, minLat, maxLon, maxLat] = header.bbox ?? nodeBbox;
  const extract = {
    path,
    minLon,
    minLat,
    maxLon,
    maxLat,
    hasHeaderBox: header.bbox !== undefined,
    replicatedAt: header.replicatedAt ?? null,
  };
  return { extract, featureCount, placeRows, amenities };
}

async function savePlaceRows(
  context: ImportContext,
  file: DataFile,
  { extract, placeRows }: StagedExtract,
  storedIds: readonly string[],
): Promise<void> {
  const { transaction, readSourceIds, skipRow } = context;
  const { path, relativePath } = file;
  const cleanRows = cleanSourceRows(
    { rows: placeRows, attribution: OSM_ATTRIBUTION },
    (position, { reason, message }) => skipRow({ file: relativePath, position, reason, message }),
  );
  const extractTimestampMs = extract.replicatedAt?.getTime() ?? 0;
  const readIds = new Set(cleanRows.map(({ record }) => record.id));
  for (const id of readIds) readSourceIds.add(id);
  const absentIds = storedIds.filter((id) => !readIds.has(id));
  await removeAbsentRecords(context, { file, storedRowCount: storedIds.length, absentIds });
  if (storedIds.length > 0) await deleteFileRecords(transaction, path, [...readIds]);
  await insertSourceRecords(
    transaction,
    cleanRows.map(({ position, record }) => ({
      position,
      record: { ...record, extractTimestampMs },
      sourceId: record.id,
      filePath: path,
    })),
  );
}

async function importExtract(
  context: ImportContext,
  file: DataFile,
  files: readonly DataFile[],
): Promise<FileResult> {
  const { transaction, reportProgress } = context;
  const staged = await nameFileInErrors(file.relativePath, () =>
    stageExtract(transaction, file.path, (featureCount) =>
      reportProgress(`Reading ${file.relativePath}: ${featureCount} map features`),
    ),
  );
  let storedIds: string[] = [];
  for (const storedExtract of await listOsmExtracts(transaction)) {
    const isSibling = files.some((other) => other !== file && other.path === storedExtract.path);
    if (isSibling || !isSameExtract(storedExtract, staged.extract)) continue;
    await deleteExtract(transaction, storedExtract);
    await replaceFileAmenities(transaction, storedExtract.path, []);
    await moveFileRecords(transaction, storedExtract.path, file.path);
    storedIds = await listFileSourceIds(transaction, file.path);
  }
  await createPartition(transaction, await insertExtract(transaction, staged.extract));
  await savePlaceRows(context, file, staged, storedIds);
  await replaceFileAmenities(transaction, file.path, staged.amenities);
  return { rowCount: staged.featureCount + staged.placeRows.length, attribution: OSM_ATTRIBUTION };
}

/** Reads OpenStreetMap extracts into the map layers, the amenities and the stored source records. */
export async function importOsmExtracts(
  context: ImportContext,
  files: readonly DataFile[],
): Promise<void> {
  const { transaction, readPaths } = context;
  await importChangedFiles(context, files, (file) => importExtract(context, file, files));
  if (!files.some(({ path }) => readPaths.has(path))) return;
  if ((await listOsmExtracts(transaction)).length > 1) await markDuplicates(transaction);
}
