import { existsSync } from 'node:fs';
import path from 'node:path';

import { computeFileHash } from '../pipeline/import-changed-files';
import type { ImportContext } from '../pipeline/import-context';
import { type HashedExtract, listHashedExtracts } from './hashed-extracts.repository';
import type { NetworkSource } from './prepare-network.main';

/** Several times the highest id of OpenStreetMap. */
const AREA_ID_RANGE = 2 ** 36;

/** Extracts whose boxes are this close can share a way. */
const NEIGHBOR_MARGIN_DEGREES = 0.02;

function areNeighbors(left: HashedExtract, right: HashedExtract): boolean {
  const gapDegrees = Math.max(
    left.minLon - right.maxLon,
    right.minLon - left.maxLon,
    left.minLat - right.maxLat,
    right.minLat - left.maxLat,
  );
  return gapDegrees <= NEIGHBOR_MARGIN_DEGREES;
}

/** Returns the lowest index among the extracts that a chain of neighbours links to `extract`. */
function findAreaIndex(extract: HashedExtract, extracts: readonly HashedExtract[]): number {
  const area = new Set([extract]);
  for (const member of area) {
    for (const other of extracts) if (areNeighbors(member, other)) area.add(other);
  }
  return extracts.findIndex((other) => area.has(other));
}

async function isFileUnchanged({ path, sha256 }: HashedExtract): Promise<boolean> {
  return existsSync(path) && sha256 === (await computeFileHash({ path, relativePath: path }));
}

/** Separate areas get separate ids, since those of a renumbered extract are not unique. */
export async function listNetworkSources(
  { transaction, readPaths, reportProgress }: ImportContext,
  networksDirectory: string,
): Promise<NetworkSource[]> {
  const extracts = await listHashedExtracts(transaction);
  const sources: NetworkSource[] = [];
  for (const extract of extracts) {
    const currentPath = path.join(networksDirectory, `${extract.sha256}.2.osm.pbf`);
    // The first format lacks the walking routes. It serves when the extract has been deleted.
    const legacyPath = path.join(networksDirectory, `${extract.sha256}.osm.pbf`);
    const isAvailable =
      existsSync(currentPath) || readPaths.has(extract.path) || (await isFileUnchanged(extract));
    if (isAvailable || existsSync(legacyPath)) {
      const networkPath = isAvailable ? currentPath : legacyPath;
      const idOffset = findAreaIndex(extract, extracts) * AREA_ID_RANGE;
      sources.push({ extractPath: extract.path, networkPath, idOffset });
    } else {
      reportProgress(
        `No directions in ${extract.path}: STORAGE_DIR lacks its roads. Import it again`,
      );
    }
  }
  return sources;
}
