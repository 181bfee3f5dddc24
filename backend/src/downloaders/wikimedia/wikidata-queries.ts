import type { PlaceCategory } from '@vadrouille/domain/places/category';

import { LABELS_BY_ID, VILLAGE_LABELS_BY_ID, WIKIDATA_CLASSES } from './wikidata-classes';

// A query has 60 s. So one query per class selects only ids, and details are fetched by id.
// Queries are standard SPARQL, which both engines of the query service, QLever and Blazegraph, run.

/** Member of, heritage designation, award received, instance of. */
const DESIGNATION_PATH = 'wdt:P463|wdt:P1435|wdt:P166|wdt:P31';

const PREFIXES = `PREFIX wd: <http://www.wikidata.org/entity/>
PREFIX wdt: <http://www.wikidata.org/prop/direct/>
PREFIX wikibase: <http://wikiba.se/ontology#>
PREFIX schema: <http://schema.org/>
PREFIX rdfs: <http://www.w3.org/2000/01/rdf-schema#>`;

function formatEntities(ids: readonly string[], separator = ' '): string {
  return ids.map((id) => `wd:${id}`).join(separator);
}

/** Lists the queries that select item ids, by decreasing priority of their category. */
export function listIdQueries(): { category: PlaceCategory; query: string }[] {
  // The associations are French. A country pattern could make the join start from all of France.
  const villageQuery = `${PREFIXES}
SELECT DISTINCT ?item WHERE {
VALUES ?designation { ${formatEntities(Object.keys(VILLAGE_LABELS_BY_ID))} }
?item ${DESIGNATION_PATH} ?designation.
}`;
  // Instances of a class or its subclasses, whose country is France, with coordinates.
  const classQueries = WIKIDATA_CLASSES.map(([id, category, minSitelinkCount]) => ({
    category,
    query: `${PREFIXES}
SELECT DISTINCT ?item WHERE {
?item wdt:P31/wdt:P279* wd:${id} .
?item wdt:P17 wd:Q142; wdt:P625 ?point.
?item wikibase:sitelinks ?sitelinks. FILTER(?sitelinks >= ${minSitelinkCount})
}`,
  }));
  return [{ category: 'village', query: villageQuery }, ...classQueries];
}

/** Every pattern is optional, so a complete response has at least one row for each id. */
export function buildDetailQuery(itemIds: readonly string[]): string {
  return `${PREFIXES}
SELECT ?item ?labelFr ?labelMul ?labelEn ?point ?sitelinks ?image ?elevation ?designation
?descriptionFr ?descriptionEn ?articleFr ?articleEn WHERE {
VALUES ?item { ${formatEntities(itemIds)} }
OPTIONAL { ?item wdt:P625 ?point }
OPTIONAL { ?item wikibase:sitelinks ?sitelinks }
OPTIONAL { ?item wdt:P18 ?image }
OPTIONAL { ?item wdt:P2044 ?elevation }
OPTIONAL { ?item ${DESIGNATION_PATH} ?designation.
FILTER(?designation IN (${formatEntities(Object.keys(LABELS_BY_ID), ',')})) }
OPTIONAL { ?item schema:description ?descriptionFr. FILTER(LANG(?descriptionFr) = "fr") }
OPTIONAL { ?item schema:description ?descriptionEn. FILTER(LANG(?descriptionEn) = "en") }
OPTIONAL { ?articleFr schema:about ?item; schema:isPartOf <https://fr.wikipedia.org/> }
OPTIONAL { ?articleEn schema:about ?item; schema:isPartOf <https://en.wikipedia.org/> }
OPTIONAL { ?item rdfs:label ?labelFr. FILTER(LANG(?labelFr) = "fr") }
OPTIONAL { ?item rdfs:label ?labelMul. FILTER(LANG(?labelMul) = "mul") }
OPTIONAL { ?item rdfs:label ?labelEn. FILTER(LANG(?labelEn) = "en") }
}`;
}
