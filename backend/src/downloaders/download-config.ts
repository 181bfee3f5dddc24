import { z } from 'zod';

import {
  baseUrlSchema,
  bulletinConfigSchema,
  mirrorUrlsSchema,
  modelConfigSchema,
} from '../infrastructure/config';

const geotrekFeedSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/, 'id must have only lowercase letters, digits and hyphens'),
  apiUrl: z.string('apiUrl is required').pipe(baseUrlSchema),
  publisher: z.string('publisher is required').trim().min(1, 'publisher is required'),
  license: z.string('license is required').trim().min(1, 'license is required'),
});
export type GeotrekFeed = z.infer<typeof geotrekFeedSchema>;

/** The API states no licence. These are the licences of the same trails on data.gouv.fr. */
const DEFAULT_GEOTREK_FEEDS: GeotrekFeed[] = [
  {
    id: 'cevennes',
    apiUrl: 'https://geotrek-admin.cevennes-parcnational.net/api/v2',
    publisher: 'Parc national des Cévennes',
    license: 'Licence Ouverte',
  },
  {
    id: 'ecrins',
    apiUrl: 'https://geotrek-admin.ecrins-parcnational.fr/api/v2',
    publisher: 'Parc national des Écrins',
    license: 'Licence Ouverte 2.0',
  },
  {
    id: 'chemins-des-parcs',
    apiUrl: 'https://admin.cheminsdesparcs.fr/api/v2',
    publisher: "Parcs naturels régionaux de Provence-Alpes-Côte d'Azur",
    license: 'Licence Ouverte 2.0',
  },
  {
    id: 'alpes-de-haute-provence',
    apiUrl: 'https://admin.rando-alpes-haute-provence.fr/api/v2',
    publisher: 'Département des Alpes-de-Haute-Provence',
    license: 'Licence Ouverte 2.0',
  },
];

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be valid JSON');
    return z.NEVER;
  }
});

const CONTACT_MESSAGE = 'must be your email address or website, which Wikimedia requires';

/** Variables of the open data download. */
export const downloadConfigSchema = z.object({
  DOWNLOAD_CONTACT: z
    .string(CONTACT_MESSAGE)
    .regex(/^(?:https?:\/\/|[!-~]+@)[!-~]+$/, CONTACT_MESSAGE),
  WIKIDATA_SPARQL_URL: mirrorUrlsSchema.default([
    'https://query-next.wikidata.org/sparql',
    'https://query.wikidata.org/sparql',
  ]),
  WIKIPEDIA_FR_API_URL: baseUrlSchema.default('https://fr.wikipedia.org/w/api.php'),
  WIKIPEDIA_EN_API_URL: baseUrlSchema.default('https://en.wikipedia.org/w/api.php'),
  COMMONS_API_URL: baseUrlSchema.default('https://commons.wikimedia.org/w/api.php'),
  CULTURE_BASE_URL: baseUrlSchema.default('https://ministere-culture.s3.sbg.io.cloud.ovh.net/POP'),
  DATA_GOUV_API_URL: baseUrlSchema.default('https://www.data.gouv.fr/api/1'),
  GEONAMES_BASE_URL: baseUrlSchema.default('https://download.geonames.org/export/dump'),
  BOUNDARIES_BASE_URL: baseUrlSchema.default(
    'https://raw.githubusercontent.com/gregoiredavid/france-geojson/master',
  ),
  SNCF_API_URL: baseUrlSchema.default('https://ressources.data.sncf.com/api/explore/v2.1'),
  REFUGES_INFO_API_URL: baseUrlSchema.default('https://www.refuges.info/api'),
  OVERPASS_API_URL: baseUrlSchema.default('https://overpass-api.de/api'),
  GEOFABRIK_BASE_URL: baseUrlSchema.default('https://download.geofabrik.de'),
  IGN_WFS_URL: baseUrlSchema.default('https://data.geopf.fr/wfs/ows'),
  TERRAIN_BASE_URL: baseUrlSchema.default('https://s3.amazonaws.com/elevation-tiles-prod/skadi'),
  ...bulletinConfigSchema.shape,
  ...modelConfigSchema.shape,
  GEOTREK_FEEDS: jsonTextSchema
    .pipe(z.array(geotrekFeedSchema))
    .refine((feeds) => new Set(feeds.map(({ id }) => id)).size === feeds.length, 'ids must differ')
    .default(DEFAULT_GEOTREK_FEEDS),
});
export type DownloadConfig = z.infer<typeof downloadConfigSchema>;
