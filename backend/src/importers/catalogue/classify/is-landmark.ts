import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { FeatureKind } from '../../../geography/names/vocabulary';
import { isListedSight } from '../filter/filter-listing';
import { type Cluster, findMaximum } from '../merge/candidate';
import { hasEarlyWikidataId } from '../sources';

/** Monthly page views from which an article alone makes a destination. Private houses have articles too. */
const MIN_PAGEVIEWS: Partial<Record<PlaceCategory, number>> = {
  castle: 400,
  monument: 120,
  cave: 120,
  natural_site: 30,
};

/** The same for a medieval fortress, which is seldom a private house, and for a listed castle. */
const STRONGHOLD_MIN_PAGEVIEWS = 200;

/** The same for an island. No ferry serves most of the smaller ones. */
const ISLET_MIN_PAGEVIEWS = 700;
const ISLET = /^.{0,160}(?:est|sont) (?:une?|des|l')\s?(?:\S+ )?[îi]l(?:e|ot)s?\b/;

// Every other pattern is matched against normalized text.

const OPEN_TO_VISITORS =
  /\b(?:ouverte?s? (?:au public|a la visite|aux visit)|(?<!ne )se visite|visites guidees|visiteurs|(?:abrite|accueille|heberge) (?:\w+ ){0,3}musee|centre des monuments nationaux)/;
const RUIN = /\b(?:ruines?|ruine?e|chateau cathare|forteresse|citadelle|vauban)\b/;

const STRONGHOLD = /\b(?:chateau fort|forteresse|ruines?|donjon|tour genoise)\b/;

const MAJOR_MONUMENT_NAME =
  /^(?:ancienne |grande? )?(?:abbaye|abbatiale|cathedrale|basilique|collegiale|phare|beffroi|remparts|arenes|amphitheatre|theatre (?:antique|romain|gallo)|alignements?|cairn|cloitre|citadelle)\b/;
const MEGALITH_NAME = /^(?:grand )?(?:dolmens?|menhirs?|allee couverte|tumulus|cromlech)\b/;
const FORTRESS_NAME = /^(?:citadelle|forteresse|chateau fort|ruines)\b/;
const VIEWPOINT_NAME = /\b(?:belvedere|panoram\w+|orientation|point sublime)\b/;
const MARKET_HALL_NAME = /\b(?:halles?|couvert)\b/;

const MUSEUM_NAME =
  /\b(?:\w*muse\w*|maison (?:d[eu]s?|natale)|memorial|historial|fondation|cite|interpretation|conservatoire|chateau|moulin|aquarium|planetarium|collections?|tresor|mines?|site)\b/;

const SCENIC_KINDS: ReadonlySet<FeatureKind | undefined> = new Set<FeatureKind>([
  'wilderness',
  'gorge',
  'garden',
]);

/** Metres. A lower summit or pond needs an article or a listing. */
const MOUNTAIN_MIN_ELEVATION_M = 1000;

function isMinorIslet(cluster: Cluster): boolean {
  const [{ name, record }] = cluster;
  if (findMaximum(cluster, 'monthlyPageviews') >= ISLET_MIN_PAGEVIEWS) return false;
  return name.noun === 'ilot' || ISLET.test(record.descriptionFr ?? '');
}

/**
 * Tests whether nothing in `cluster` shows that the place is worth an outing. Such a place is kept
 * for the map and for a search by name.
 */
export function isLandmark(cluster: Cluster, category: PlaceCategory): boolean {
  if (category === 'trail' || category === 'village' || category === 'beach') return false;
  const records = cluster.map(({ record }) => record);
  const hasName = (pattern: RegExp): boolean =>
    cluster.some(({ name }) => pattern.test(name.normalized));
  if (records.some(({ practicalInfo }) => practicalInfo?.openingHours ?? practicalInfo?.fee))
    return false;
  if (isListedSight(cluster, category)) return false;

  const labels = records.flatMap((record) => record.labels ?? []);
  if (category === 'museum') {
    if (labels.length > 0 || records.some(({ wikidata, wikipedia }) => wikidata ?? wikipedia))
      return false;
    // Compilations of OSM data call any exhibit a museum. An operator's own row has no attribution to OSM.
    const isMapped = records.every(({ attribution }) =>
      /OpenStreetMap|DATAtourisme/.test(attribution),
    );
    return isMapped && !hasName(MUSEUM_NAME);
  }
  // A row of an operator's own file is curated.
  if (cluster.some(({ source }) => source === 'other')) return false;
  if (labels.some((label) => !label.endsWith('_monument') && !label.endsWith('_site')))
    return false;

  if (category === 'natural_site' && isMinorIslet(cluster)) return true;
  const hasArticle = records.some(({ wikipedia }) => wikipedia);
  if (hasArticle && findMaximum(cluster, 'monthlyPageviews') >= (MIN_PAGEVIEWS[category] ?? 0)) {
    return false;
  }
  if (
    cluster[0].source === 'osm' &&
    category !== 'castle' &&
    category !== 'natural_site' &&
    hasEarlyWikidataId(cluster[0].record) &&
    !hasName(/^(?:hotel de ville|mairie)\b/)
  )
    return false;

  const hasPhoto = records.some(({ commonsFile }) => commonsFile);
  const isInMountains = findMaximum(cluster, 'elevationM') >= MOUNTAIN_MIN_ELEVATION_M;
  const isPrivate = records.some(({ privatelyOwned }) => privatelyOwned);
  const readText = (): string =>
    normalizeSearchText(records.map(({ descriptionFr }) => descriptionFr ?? '').join(' '));
  switch (category) {
    case 'castle': {
      const text = readText();
      if (OPEN_TO_VISITORS.test(text)) return false;
      const isRead = findMaximum(cluster, 'monthlyPageviews') >= STRONGHOLD_MIN_PAGEVIEWS;
      const isListed = cluster.some(({ source }) => source === 'datatourisme');
      if (isRead && (isListed || STRONGHOLD.test(text))) return false;
      return isPrivate || !hasPhoto || !(hasName(FORTRESS_NAME) || (hasArticle && RUIN.test(text)));
    }
    case 'monument':
      if (OPEN_TO_VISITORS.test(readText())) return false;
      if (hasName(MEGALITH_NAME)) return !(hasArticle && hasPhoto);
      return (
        isPrivate ||
        !hasPhoto ||
        !(hasName(MAJOR_MONUMENT_NAME) || labels.includes('classified_monument'))
      );
    case 'cave':
      return !OPEN_TO_VISITORS.test(readText());
    case 'market':
      return (
        !records.some(({ marketWeekdays }) => marketWeekdays?.length) && !hasName(MARKET_HALL_NAME)
      );
    case 'waterfall':
      return cluster.every(({ name }) => name.isGeneric) && !hasPhoto;
    case 'panorama':
    case 'viewpoint':
      return !hasPhoto && !hasName(VIEWPOINT_NAME);
    case 'lake':
      return !hasPhoto || !(hasName(/^lacs?\b/) || isInMountains);
    case 'natural_site': {
      const isScenic = SCENIC_KINDS.has(cluster[0].name.kind);
      const isKnown =
        records.some(hasEarlyWikidataId) && (cluster[0].name.kind !== 'summit' || isInMountains);
      return labels.length === 0 && !(hasPhoto && (isScenic || isKnown));
    }
  }
}
