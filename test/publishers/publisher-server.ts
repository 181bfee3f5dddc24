import { downloadConfigSchema } from '@vadrouille/backend/downloaders/download-config';
import { downloadDataDirectory } from '@vadrouille/backend/downloaders/download-data-directory';
import { listSources } from '@vadrouille/backend/downloaders/list-sources';
import { createDownloadClient } from '@vadrouille/backend/infrastructure/download/download-client';

import { createBulletinFiles } from '../factories/bulletin-factory';
import { createDataDirectory } from '../factories/data-directory-factory';
import { formatListings } from '../factories/listing-factory';
import { startFileServer } from '../file-server';
import { FACT_PUBLISHER_FILES } from './fact-publishers';
import { createSparqlApi } from './sparql-api';
import { createCommonsApi, createWikipediaApi } from './wikimedia-api';

const MERIMEE_HEADER =
  'Reference|Titre_editorial_de_la_notice|Denomination_de_l_edifice|Commune_forme_editoriale|' +
  'Historique|Statut_juridique_de_l_edifice|coordonnees_au_format_WGS84';

const LISTED_MUSEUM = { id: 'museum', name: 'Musée des Cloches', description: 'Cent cloches.' };
const LISTED_MARKET = {
  id: 'market',
  name: 'Marché du samedi',
  classes: ['EntertainmentAndEvent', 'Market'],
  periods: '2026-01-01<->2026-12-31',
};
const LISTED_CONCERT = { id: 'concert', name: 'Concert', classes: ['EntertainmentAndEvent'] };

const IGN_WALK = {
  geometry: {
    type: 'LineString',
    coordinates: [
      [2.6, 45.1],
      [2.65, 45.1],
    ],
  },
  properties: {
    cleabs: 'ITI_AUT_1',
    nature: 'Itinéraire de randonnée pédestre',
    toponyme: 'Les Burons',
  },
};

export function formatMerimeeCsv(monuments) {
  const lines = monuments.map(({ id, name, commune, descriptionFr, privatelyOwned, lat, lon }) => {
    const owner = privatelyOwned ? 'propriété privée' : 'propriété de la commune';
    return [
      id.replace('merimee:', ''),
      name,
      '',
      commune,
      descriptionFr,
      owner,
      lat && `${lat},${lon}`,
    ]
      .map((value) => `"${(value ?? '').replaceAll('"', '""')}"`)
      .join('|');
  });
  return [MERIMEE_HEADER, ...lines, ''].join('\n');
}

/** As with two equal names, a later page starts with the previous one's last row, and omits a row. */
function createPagedApi(listResults) {
  return (parameters) => {
    const rows = listResults(parameters);
    if (parameters.has('no_page')) return rows.map(({ id }) => ({ id }));
    const [page, pageSize] = ['page', 'page_size'].map((name) => Number(parameters.get(name)));
    const startIndex = (page - 1) * pageSize;
    return {
      count: rows.length,
      next: page * pageSize < rows.length ? `?page=${page + 1}` : null,
      results: rows.slice(startIndex, page * pageSize).with(0, rows[Math.max(0, startIndex - 1)]),
    };
  };
}

/** Serves features of the national trail schema as the Geotrek API does. */
function createGeotrekApi(trails) {
  const listValues = (name) => [...new Set(trails.map(({ properties }) => properties[name]))];
  const [practices, difficulties] = [listValues('pratique'), listValues('difficulte')];
  const treks = trails.map(({ geometry, properties }) => ({
    id: properties.eid,
    name: properties.nom_itineraire,
    description_teaser: properties.presentation_courte,
    duration: properties.duree,
    ascent: properties.denivele_positif,
    practice: practices.indexOf(properties.pratique),
    difficulty: difficulties.indexOf(properties.difficulte),
    published: true,
    geometry,
  }));
  return {
    ...Object.fromEntries(treks.map((trek) => [`/trek/${trek.id}/`, () => trek])),
    '/trek_practice/': createPagedApi(() => practices.map((name, id) => ({ id, name }))),
    '/trek_difficulty/': createPagedApi(() => difficulties.map((label, id) => ({ id, label }))),
    '/trek/': createPagedApi((parameters) => {
      const practiceIds = parameters.get('practices').split(',').map(Number);
      return treks.filter(({ practice }) => practiceIds.includes(practice));
    }),
  };
}

/** Points every URL variable at `origin`, so that none keeps its default. */
function createEnvironment(origin) {
  const urlVariables = Object.keys(downloadConfigSchema.shape).filter((name) =>
    name.endsWith('_URL'),
  );
  const feed = { id: 'park', apiUrl: origin, publisher: 'Test park', license: 'Licence Ouverte' };
  return {
    ...Object.fromEntries(urlVariables.map((name) => [name, origin])),
    DOWNLOAD_CONTACT: 'operator@example.org',
    WIKIDATA_SPARQL_URL: `${origin}/sparql`,
    WIKIPEDIA_FR_API_URL: `${origin}/fr/api.php`,
    WIKIPEDIA_EN_API_URL: `${origin}/en/api.php`,
    COMMONS_API_URL: `${origin}/commons/api.php`,
    IGN_WFS_URL: `${origin}/wfs`,
    GEOTREK_FEEDS: JSON.stringify([feed]),
  };
}

/** Serves data in the format of each publisher, on a loopback port, until the current test ends. */
export async function startPublisherServer({
  items,
  photos,
  monuments,
  trails,
  bathingCsv,
  files,
}) {
  const server = await startFileServer();
  const { origin } = server;
  Object.assign(
    server.files,
    FACT_PUBLISHER_FILES,
    createBulletinFiles('2027-01-05'),
    files,
    createGeotrekApi(trails),
    {
      ...Object.fromEntries(photos.map(({ content }, index) => [`/thumb/${index}.jpg`, content])),
      '/sparql': createSparqlApi(items),
      '/fr/api.php': createWikipediaApi(items.flatMap((item) => item.fr ?? [])),
      '/en/api.php': createWikipediaApi(items.flatMap((item) => item.en ?? [])),
      '/commons/api.php': createCommonsApi(photos, origin),
      '/wfs': () => ({ features: [IGN_WALK], numberMatched: 1 }),
      '/datasets/': () => ({ data: [] }),
      '/merimee.csv': formatMerimeeCsv(monuments),
      '/sites.csv': Buffer.from(bathingCsv, 'latin1'),
      '/listings.csv': formatListings([LISTED_MUSEUM], { hasPeriods: false }),
      '/events.csv': formatListings([LISTED_MARKET, LISTED_CONCERT]),
      '/datasets/5b598be088ee387c0c353714/': () => ({
        resources: [
          { title: 'datatourisme-fma.csv', url: `${origin}/events.csv` },
          { title: 'datatourisme-place.csv', url: `${origin}/listings.csv` },
        ],
      }),
      '/datasets/57fce28ac751df0e4079df72/': () => ({
        resources: [
          {
            title: 'saison-balneaire-2023-liste-des-sites-de-baignade.csv',
            url: `${origin}/old.csv`,
          },
          {
            title: 'liste des sites de baignade saison 2024 opendata.csv',
            url: `${origin}/sites.csv`,
          },
          {
            title: 'saison-balneaire-2024-caracteristiques-des-sites-de-baignade.csv',
            url: `${origin}/classes.csv`,
          },
          {
            title: 'saison-balneaire-2024-informations-sur-la-saison.csv',
            url: `${origin}/seasons.csv`,
          },
          { title: 'saison-balneaire-2025-resultats-danalyses.csv', url: `${origin}/analyses.csv` },
        ],
      }),
    },
  );
  const environment = createEnvironment(origin);
  const dataDirectory = await createDataDirectory({});
  const messages = [];

  /** Downloads the sources whose name matches `sourcePattern`. */
  function downloadSources(
    sourcePattern = /./,
    { clock, dryRun, retryCount = 0, variables, ...selection } = {},
  ) {
    const config = downloadConfigSchema.parse({ ...environment, ...variables });
    const client = createDownloadClient({ retryCount, maxBackoffMs: 1 });
    const sources = listSources(config, {
      articleCount: 100,
      elevationArea: 'region',
      photoCount: photos.length,
      ...selection,
    });
    return downloadDataDirectory({
      config,
      client,
      wikimediaClient: client,
      dataDirectory,
      clock,
      dryRun,
      sources: sources.filter(({ name }) => sourcePattern.test(name)),
      onProgress: (message) => messages.push(message),
    });
  }

  return { ...server, environment, dataDirectory, messages, downloadSources };
}
