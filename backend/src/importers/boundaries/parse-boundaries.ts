import { basename } from 'node:path';

import { z } from 'zod';

import { listRings } from '../../geography/list-rings';
import { ImportError } from '../../infrastructure/import-error';
import type { BoundariesTable } from '../../modules/towns/towns.tables';
import { assertAxisOrder } from '../files/assert-axis-order';
import { identifier, parseOrThrow, requiredText } from '../files/field-schemas';
import { type AreaGeometry, areaGeometrySchema } from '../files/geometry-schemas';
import { readGeoJson } from '../files/read-geojson';

const landSchema = z.compile(z.object({ geometry: areaGeometrySchema }));
export const divisionSchema = z.compile(
  z.object({
    geometry: areaGeometrySchema,
    properties: z.object({ code: identifier, nom: requiredText }),
  }),
);

/** Regions and departments share properties and codes, so the file name determines the kind. */
function getBoundaryKind(path: string): BoundariesTable['kind'] {
  const fileName = basename(path).toLowerCase();
  if (fileName.startsWith('regions')) return 'region';
  return fileName.startsWith('departements') ? 'department' : 'land';
}

/** An invalid feature fails the file, since a missing outline would mislabel its places. */
export async function parseBoundaries(
  path: string,
): Promise<{ boundaries: BoundariesTable[]; attribution?: string }> {
  const kind = getBoundaryKind(path);
  const boundaries: (BoundariesTable & { geometry: AreaGeometry })[] = [];
  const { attribution } = await readGeoJson(path, (feature, position) => {
    if (kind === 'land') {
      const { geometry } = parseOrThrow(landSchema, feature, position);
      boundaries.push({ kind, code: String(boundaries.length), name: 'France', geometry });
      return;
    }
    const { geometry, properties } = parseOrThrow(divisionSchema, feature, position);
    const code = properties.code.padStart(2, '0');
    if (boundaries.some((boundary) => boundary.code === code)) {
      throw new ImportError(`${position}: properties.code (${code}) is repeated`);
    }
    boundaries.push({ kind, code, name: properties.nom, geometry });
  });
  if (boundaries.length === 0) throw new ImportError('features must not be empty');

  const firstPositions = boundaries
    .flatMap(({ geometry }) => listRings(geometry))
    .flatMap((ring) => ring.slice(0, 1));
  assertAxisOrder(firstPositions.map(([lon, lat]) => ({ lon, lat })));
  return { boundaries, attribution };
}
