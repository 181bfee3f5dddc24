import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { formatFeatures } from '../factories/data-directory-factory';
import { encodeGridExtract } from '../factories/osm-factory';
import { createJpeg } from '../factories/photo-factory';

const NAMES_BY_CATEGORY = {
  castle: 'Château de Val',
  lake: 'Lac Pavin',
  waterfall: 'Cascade du Ray-Pic',
  cave: 'Grotte de Trabuc',
  beach: 'Plage du Sillon',
  monument: 'Abbaye de Noirlac',
  museum: 'Musée Crozatier',
  natural_site: 'Puy Mary',
  village: 'Salers',
  viewpoint: 'Belvédère des Vautours',
  panorama: 'Tour panoramique de Brison',
  market: 'Halles de Langogne',
};

/** One Wikidata item per category, from the most popular down. */
export const GENERATED_ITEMS = Object.entries(NAMES_BY_CATEGORY).map(([category, name], index) => {
  const articlePath = `wikipedia.org/wiki/${encodeURIComponent(name.replaceAll(' ', '_'))}`;
  return {
    wikidata: `Q${index + 1}`,
    name,
    labelLanguage: category === 'village' ? 'mul' : 'fr',
    category,
    lon: 2.5,
    lat: 44.5 + index / 5,
    sitelinkCount: 20 - index,
    descriptionEn: 'place in France',
    labels: category === 'village' ? ['most_beautiful_village', 'classified_site'] : [],
    commonsFile: `${name}.jpg`,
    fr: {
      url: `https://fr.${articlePath}`,
      extract: `${name} se visite toute l'année.`,
      pageviewCount: Math.ceil(100_000 / 10 ** index),
    },
    en:
      index === 0
        ? { url: `https://en.${articlePath}`, extract: 'It stands by a lake.' }
        : undefined,
  };
});

function createSquare(lon, lat, sideDeg) {
  const [east, north] = [lon + sideDeg, lat + sideDeg];
  const ring = [lon, east, east, lon, lon].map((x, index) => [
    x,
    index === 2 || index === 3 ? north : lat,
  ]);
  return { type: 'Polygon', coordinates: [ring] };
}

function createTrail(_, index) {
  const lat = 44 + index / 50;
  return {
    geometry: { type: 'LineString', coordinates: [3.6, 3.601, 3.602].map((lon) => [lon, lat]) },
    properties: {
      eid: index + 1,
      nom_itineraire: `Sentier du Causse ${index + 1}`,
      pratique: index === 0 ? 'VTT' : 'Rando à pied',
      difficulte: 'Difficile',
    },
  };
}

/** The files of `--region bretagne`, for an outline that overlaps two elevation tiles. */
function createRegionFiles() {
  const museum = { id: 1, lon: -2.758, lat: 47.662, tags: { tourism: 'museum', name: 'La Cohue' } };
  const extract = Buffer.from(encodeGridExtract({ nodes: [museum] }));
  const tile = gzipSync(Buffer.alloc(2 * 1201 ** 2, Buffer.from([0, 42])));
  return {
    '/index-v1.json': formatFeatures([
      { properties: { id: 'bretagne' }, geometry: createSquare(-3.2, 47.2, 0.6) },
    ]),
    '/europe/france/bretagne-latest.osm.pbf': extract,
    '/europe/france/bretagne-latest.osm.pbf.md5': `${hash('md5', extract)}  bretagne-latest.osm.pbf\n`,
    '/N47/N47W003.hgt.gz': tile,
    '/N47/N47W004.hgt.gz': tile,
  };
}

/** Small synthetic data for `startPublisherServer`. It lacks GeoNames. */
export async function createPublisherData() {
  const content = await createJpeg(30, 20);
  const boundaries = formatFeatures([
    { properties: { code: '15', nom: 'Cantal' }, geometry: createSquare(2, 44.6, 1) },
  ]);
  return {
    items: GENERATED_ITEMS,
    photos: ['CC BY-SA 4.0', 'CC BY-NC 2.0', 'CC0', 'CC BY 3.0'].map((license, index) => ({
      commonsFile: GENERATED_ITEMS[index].commonsFile,
      author: 'A. Martin',
      license,
      content,
    })),
    monuments: [
      {
        id: 'PA1',
        name: 'Ancienne abbaye de Bonneval',
        descriptionFr: 'Fondée en 1147.',
        lat: 44.55,
        lon: 2.79,
      },
      { id: 'PA2', name: 'Manoir du Clos', lat: 48.1, lon: -1.5, privatelyOwned: true },
      { id: 'PA3', name: 'Immeuble', descriptionFr: 'Façade de 1780.', lat: 48.8, lon: 2.3 },
    ],
    trails: Array.from({ length: 53 }, createTrail),
    bathingCsv:
      "Saison balnéaire;Code unique d'identification du site de baignade;Nom du site de baignade;" +
      'Longitude (ETRS 89);Latitude (ETRS 89)\r\n2024;FR1;Plage des Pêcheurs;5,812;45,905\r\n',
    files: {
      '/museofile.csv': 'Identifiant|Nom_officiel|Coordonnees\nM1|musée Fabre|43.612, 3.88\n',
      '/regions.geojson': boundaries,
      '/departements.geojson': boundaries,
      ...createRegionFiles(),
    },
  };
}
