import { parseBoundaries } from '../../importers/boundaries/parse-boundaries';
import { parseCommuneOutlines } from '../../importers/boundaries/parse-commune-outlines';
import { parseGeoNames } from '../../importers/gazetteer/parse-geonames';
import type { DownloadSource } from '../pipeline/download-source';
import { planRemoteFile } from '../pipeline/plan-remote-file';
import { verifySourceFile } from '../pipeline/verify-source-file';

// The import reads these files as they are published, and knows their attribution.

export const BOUNDARIES_SOURCE: DownloadSource = {
  name: 'Boundaries',
  planFiles: ({ client, config }) =>
    Promise.all(
      ['regions', 'departements'].map((name) =>
        planRemoteFile(client, {
          url: `${config.BOUNDARIES_BASE_URL}/${name}.geojson`,
          relativePath: `boundaries/${name}.geojson`,
          verifyFile: async (path) => (await parseBoundaries(path)).boundaries.length,
        }),
      ),
    ),
};

export const COMMUNES_SOURCE: DownloadSource = {
  name: 'Commune outlines',
  planFiles: async ({ client, config }) => [
    await planRemoteFile(client, {
      url: `${config.BOUNDARIES_BASE_URL}/communes.geojson`,
      relativePath: 'boundaries/communes.geojson',
      verifyFile: async (path) => (await parseCommuneOutlines(path)).outlines.length,
    }),
  ],
};

export const GEONAMES_SOURCE: DownloadSource = {
  name: 'GeoNames',
  planFiles: async ({ client, config }) => [
    await planRemoteFile(client, {
      url: `${config.GEONAMES_BASE_URL}/FR.zip`,
      relativePath: 'gazetteer/FR.zip',
      verifyFile: async (path) => (await parseGeoNames(path, () => undefined)).length,
    }),
  ],
};

export const MUSEOFILE_SOURCE: DownloadSource = {
  name: 'Muséofile',
  planFiles: async ({ client, config }) => [
    await planRemoteFile(client, {
      url: `${config.CULTURE_BASE_URL}/museofile.csv`,
      relativePath: 'places/museofile.csv',
      verifyFile: verifySourceFile,
    }),
  ],
};
