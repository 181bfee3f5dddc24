import {
  LABELS_BY_ID,
  WIKIDATA_CLASSES,
} from '@vadrouille/backend/downloaders/wikimedia/wikidata-classes';
import { mapLabels } from '@vadrouille/backend/importers/catalogue/labels';
import { Store } from 'oxigraph';

const PREFIXES = `
  @prefix wd: <http://www.wikidata.org/entity/> .
  @prefix wdt: <http://www.wikidata.org/prop/direct/> .
  @prefix wikibase: <http://wikiba.se/ontology#> .
  @prefix schema: <http://schema.org/> .
  @prefix rdfs: <http://www.w3.org/2000/01/rdf-schema#> .`;
const FILE_PREFIX = 'http://commons.wikimedia.org/wiki/Special:FilePath/';
const VILLAGE_ASSOCIATION_ID = 'Q1010307';

function formatItem(item) {
  const subject = `wd:${item.wikidata}`;
  const formatText = (text, language) => text && `${JSON.stringify(text)}@${language}`;
  const labels = mapLabels(item.labels ?? []);
  const labelIds = Object.keys(LABELS_BY_ID).filter((id) => labels.includes(LABELS_BY_ID[id]));
  const statements = [
    ['wdt:P31', `wd:${item.category}`],
    ['wdt:P17', 'wd:Q142'],
    ['wdt:P463', item.category === 'village' && `wd:${VILLAGE_ASSOCIATION_ID}`],
    // QLever writes the keyword in capitals.
    ['wdt:P625', `"POINT(${item.lon} ${item.lat})"`],
    ['wdt:P18', item.commonsFile && `<${FILE_PREFIX}${encodeURIComponent(item.commonsFile)}>`],
    ['wdt:P2044', item.elevationM],
    ['wikibase:sitelinks', item.sitelinkCount ?? 1],
    ['rdfs:label', formatText(item.name, item.labelLanguage ?? 'fr')],
    ['rdfs:label', formatText('Sehenswürdigkeit', 'de')],
    ['schema:description', formatText(item.descriptionFr, 'fr')],
    ['schema:description', formatText(item.descriptionEn, 'en')],
    ...labelIds.map((id) => ['wdt:P1435', `wd:${id}`]),
  ];
  const articles = ['fr', 'en'].filter((language) => item[language]);
  return [
    ...statements.flatMap(([predicate, object]) =>
      object ? `${subject} ${predicate} ${object} .` : [],
    ),
    ...articles.map(
      (language) =>
        `<${item[language].url}> schema:about ${subject}; ` +
        `schema:isPartOf <https://${language}.wikipedia.org/> .`,
    ),
  ].join('\n');
}

function createStore(items) {
  const store = new Store();
  // Each category is a subclass of all its Wikidata classes.
  const classes = WIKIDATA_CLASSES.map(([id, category]) => `wd:${category} wdt:P279 wd:${id} .`);
  store.load([PREFIXES, ...classes, ...items.map(formatItem)].join('\n'), {
    format: 'ttl',
    lenient: true,
  });
  return store;
}

/** Evaluates standard SPARQL on a graph of `items`, with no label service and no implicit prefix. */
export function createSparqlApi(items) {
  const completeStore = createStore(items);
  return (parameters) => {
    const query = parameters.get('query');
    // Oxigraph scans the whole graph for each OPTIONAL, so a query by id gets a graph of its items.
    const ids = new Set(/VALUES \?item \{(.*?)\}/.exec(query)?.[1].match(/Q\d+/g));
    const store =
      ids.size > 0 ? createStore(items.filter(({ wikidata }) => ids.has(wikidata))) : completeStore;
    return JSON.parse(store.query(query, { results_format: 'json' }));
  };
}
