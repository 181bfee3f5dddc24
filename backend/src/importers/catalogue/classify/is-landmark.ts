import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { FeatureKind } from '../../../geography/names/vocabulary';
import { isListedSight } from '../filter/filter-listing';
import { type Cluster, findMaximum } from '../merge/candidate';
import { hasEarlyWikidataId } from '../sources';

/** Monthly page views from which an article makes a destination. Private houses have articles too. */
const HOUSE_MIN_PAGEVIEWS = 400;
const STRONGHOLD_MIN_PAGEVIEWS = 200;
const MONUMENT_MIN_PAGEVIEWS = 120;
const MEGALITH_MIN_PAGEVIEWS = 35;
const NATURAL_SITE_MIN_PAGEVIEWS = 30;

/** No ferry serves most of the smaller islands. */
const ISLET_MIN_PAGEVIEWS = 700;
const ISLET = /^.{0,160}(?:est|sont) (?:une?|des|l')\s?(?:\S+ )?[îi]l(?:e|ot)s?\b/;

// Every other pattern is matched against normalized text.

const OPEN_TO_VISITORS =
  /\b(?:ouverte?s? (?:au public|a la visite|aux visit)|(?<!ne )se visite|visites guidees|visiteurs|(?:abrite|accueille|heberge) (?:\w+ ){0,3}musee|centre des monuments nationaux)/;
const RUIN = /\b(?:ruines?|ruine?e|chateau cathare|forteresse|citadelle|vauban)\b/;

const ABBEY_REMAINS = /\b(?:abbatiale|cloitre|ruines|communaute|eglise paroissiale)\b/;
const STRONGHOLD = /\b(?:chateau fort|forteresse|ruines?|donjon|tour genoise)\b/;

const MAJOR_MONUMENT_NAME =
  /^(?:ancienne |grande? )?(?:abbatiale|cathedrale|basilique|collegiale|phare|beffroi|remparts|arenes|amphitheatre|theatre (?:antique|romain|gallo)|citadelle)\b/;
const CIVIC_BUILDING_NAME = /^(?:hotel de ville|mairie|theatre municipal)\b/;
const BAT_RESERVE_NAME = /^reserve .*\b(?:grottes?|gouffre|cavites?|mines?)\b/;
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

/** What the records of one place say about it, apart from its listings. */
interface Evidence {
  cluster: Cluster;
  labels: PlaceLabel[];
  pageviews: number;
  hasArticle: boolean;
  hasPhoto: boolean;
  isPrivate: boolean;
  isInMountains: boolean;
  hasName(pattern: RegExp): boolean;
  hasText(pattern: RegExp): boolean;
}

function collectEvidence(cluster: Cluster): Evidence {
  const records = cluster.map(({ record }) => record);
  let text: string | undefined;
  return {
    cluster,
    labels: records.flatMap((record) => record.labels ?? []),
    pageviews: findMaximum(cluster, 'monthlyPageviews'),
    hasArticle: records.some(({ wikipedia }) => wikipedia),
    hasPhoto: records.some(({ commonsFile }) => commonsFile),
    isPrivate: records.some(({ privatelyOwned }) => privatelyOwned),
    isInMountains: findMaximum(cluster, 'elevationM') >= MOUNTAIN_MIN_ELEVATION_M,
    hasName: (pattern) => cluster.some(({ name }) => pattern.test(name.normalized)),
    hasText(pattern) {
      text ??= normalizeSearchText(
        records.map(({ descriptionFr }) => descriptionFr ?? '').join(' '),
      );
      return pattern.test(text);
    },
  };
}

/** Compilations of OSM data call any exhibit a museum. An operator's own row credits another source. */
function isMuseumDestination({ cluster, labels, hasArticle, hasName }: Evidence): boolean {
  return (
    labels.length > 0 ||
    hasArticle ||
    hasName(MUSEUM_NAME) ||
    cluster.some(
      ({ record }) => record.wikidata ?? !/OpenStreetMap|DATAtourisme/.test(record.attribution),
    )
  );
}

function isCastleDestination(evidence: Evidence): boolean {
  const { cluster, pageviews, hasArticle, hasPhoto, isPrivate, hasName, hasText } = evidence;
  if (pageviews >= HOUSE_MIN_PAGEVIEWS || hasText(OPEN_TO_VISITORS)) return true;
  const isListed = cluster.some(({ source }) => source === 'datatourisme');
  if (hasArticle && isListed) return true;
  if (pageviews >= STRONGHOLD_MIN_PAGEVIEWS && hasText(STRONGHOLD)) return true;
  return hasPhoto && !isPrivate && (hasName(FORTRESS_NAME) || (hasArticle && hasText(RUIN)));
}

function isMonumentDestination(evidence: Evidence): boolean {
  const { cluster, labels, pageviews, hasPhoto, isPrivate, hasName, hasText } = evidence;
  const [{ source, record, name }] = cluster;
  if (hasText(OPEN_TO_VISITORS)) return true;
  const isClassified = labels.includes('classified_monument');
  // Most former abbeys have vanished, or are farms and houses.
  if (name.kind === 'abbey') {
    const isStanding = hasPhoto && !isPrivate && (isClassified || hasText(ABBEY_REMAINS));
    return pageviews >= (isStanding ? MONUMENT_MIN_PAGEVIEWS / 2 : HOUSE_MIN_PAGEVIEWS);
  }
  if (name.kind === 'megalith') return pageviews >= MEGALITH_MIN_PAGEVIEWS;
  if (pageviews >= MONUMENT_MIN_PAGEVIEWS) return true;
  if (source === 'osm' && hasEarlyWikidataId(record) && !hasName(CIVIC_BUILDING_NAME)) return true;
  return hasPhoto && !isPrivate && (isClassified || hasName(MAJOR_MONUMENT_NAME));
}

function isNaturalDestination(evidence: Evidence): boolean {
  const { cluster, labels, pageviews, hasPhoto, isInMountains, hasName } = evidence;
  const [{ name, record }] = cluster;
  const isIslet = name.noun === 'ilot' || ISLET.test(record.descriptionFr ?? '');
  if (isIslet) return pageviews >= ISLET_MIN_PAGEVIEWS;
  if (hasName(BAT_RESERVE_NAME)) return false;
  if (pageviews >= NATURAL_SITE_MIN_PAGEVIEWS || labels.length > 0) return true;
  const isKnown = hasEarlyWikidataId(record) && (name.kind !== 'summit' || isInMountains);
  return hasPhoto && (SCENIC_KINDS.has(name.kind) || isKnown);
}

function isViewpointDestination({ hasArticle, hasPhoto, hasName }: Evidence): boolean {
  return hasArticle || hasPhoto || hasName(VIEWPOINT_NAME);
}

/** A category without a rule has destinations only. */
const DESTINATION_RULES: Partial<Record<PlaceCategory, (evidence: Evidence) => boolean>> = {
  museum: isMuseumDestination,
  castle: isCastleDestination,
  monument: isMonumentDestination,
  natural_site: isNaturalDestination,
  panorama: isViewpointDestination,
  viewpoint: isViewpointDestination,
  cave: ({ pageviews, hasText }) =>
    pageviews >= MONUMENT_MIN_PAGEVIEWS || hasText(OPEN_TO_VISITORS),
  lake: ({ hasArticle, hasPhoto, isInMountains, hasName }) =>
    hasArticle || (hasPhoto && (isInMountains || hasName(/^lacs?\b/))),
  market: ({ cluster, hasArticle, hasName }) =>
    hasArticle ||
    hasName(MARKET_HALL_NAME) ||
    cluster.some(({ record }) => record.marketWeekdays?.length),
  waterfall: ({ cluster, hasPhoto }) => hasPhoto || cluster.some(({ name }) => !name.isGeneric),
};

/**
 * Tests whether nothing in `cluster` shows that the place is worth an outing. Such a place is kept
 * for the map and for a search by name.
 */
export function isLandmark(cluster: Cluster, category: PlaceCategory): boolean {
  const isDestination = DESTINATION_RULES[category];
  if (!isDestination) return false;
  const hasGate = cluster.some(
    ({ record }) => record.practicalInfo?.openingHours ?? record.practicalInfo?.fee,
  );
  // A row of an operator's own file is curated.
  const isCurated = category !== 'museum' && cluster.some(({ source }) => source === 'other');
  if (hasGate || isCurated || isListedSight(cluster, category)) return false;
  const evidence = collectEvidence(cluster);
  // A protection label says nothing about visits, unlike the others.
  const hasVisitorLabel = evidence.labels.some(
    (label) => !/_(?:monument|site)$/.test(label) || label === 'grand_site',
  );
  return !hasVisitorLabel && !isDestination(evidence);
}
