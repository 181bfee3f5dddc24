import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { Geography } from '../../../geography/create-geography';
import { type FeatureKind, VIEW_WORD } from '../../../geography/names/vocabulary';
import type { Candidate, Cluster } from '../merge/candidate';
import type { SkipReason } from '../source-record';
import { hasEarlyWikidataId, isInventory } from '../sources';
import { findEncyclopediaSkipReason } from './filter-encyclopedia';
import { isListedSight } from './filter-listing';

/** Metres. A lower summit, pass or pond of which nothing is known is a hill or a farm pond. */
const MOUNTAIN_MIN_ELEVATION_M = 1000;

/** Inhabitants. In a larger commune, mappers tag any photogenic street corner as a viewpoint. */
const RURAL_MAX_POPULATION = 20_000;

/** Matched against the one-line description that an OSM feature takes from Wikidata. */
const STREET_FEATURE_DESCRIPTION =
  /^(?:ancien(?:ne)? )?(?:place (?!forte)|square|voie (?!romaine)|rue |statue|sculpture|œuvre|buste|stèle|monument (?:à|aux?|commémoratif) |mairie|hôtel de ville|bibliothèque|salle|école|tribunal|palais de justice)/i;
const NON_SIGHT_DESCRIPTION = /^(?:ancienne )?(?:gare|bataille)\b/i;
const DWELLING_DESCRIPTION = /^(?:maison (?!forte)|immeuble|villa |hôtel particulier)/i;

const RUIN = /\b(?:ruines?|vestiges|restes)\b/i;

/** Monuments of these kinds are kept even when only their name is known. */
const ANCIENT_OR_COASTAL_KINDS: ReadonlySet<FeatureKind | undefined> = new Set<FeatureKind>([
  'megalith',
  'antiquity',
  'lighthouse',
]);

const SCENIC_KINDS: ReadonlySet<FeatureKind | undefined> = new Set<FeatureKind>([
  'headland',
  'island',
  'gorge',
  'wilderness',
]);

function isStreetFeature({ record, name }: Candidate): boolean {
  const description = record.descriptionFr ?? '';
  if (NON_SIGHT_DESCRIPTION.test(description)) return true;
  return (
    !hasEarlyWikidataId(record) &&
    (name.kind === 'square' || STREET_FEATURE_DESCRIPTION.test(description))
  );
}

function isMinorUrbanViewpoint([candidate]: Cluster, { communes }: Geography): boolean {
  const { record, name } = candidate;
  if (record.wikidata || name.kind === 'summit' || SCENIC_KINDS.has(name.kind)) return false;
  return (
    !VIEW_WORD.test(name.normalized) &&
    (communes.findByPosition(candidate)?.population ?? 0) > RURAL_MAX_POPULATION
  );
}

function isDestinationByKind({ record, name }: Candidate, category: PlaceCategory): boolean {
  const isInMountains = (record.elevationM ?? 0) >= MOUNTAIN_MIN_ELEVATION_M;
  switch (category) {
    case 'castle':
      return /^(?:citadelle|forteresse|chateau fort) /.test(name.normalized);
    case 'monument':
      return (
        ANCIENT_OR_COASTAL_KINDS.has(name.kind) ||
        /^(?:abbaye|cathedrale|basilique) /.test(name.normalized)
      );
    case 'natural_site':
      return isInMountains || SCENIC_KINDS.has(name.kind);
    case 'lake':
      return isInMountains || /\b(?:lacs?|estany|plan d eau)\b/.test(name.normalized);
    case 'cave':
      return name.kind === 'cave' && !name.isGeneric && !/\d/.test(name.normalized);
    case 'market':
      return (
        /\b(?:marches?|halles?)\b/.test(name.normalized) || Boolean(record.marketWeekdays?.length)
      );
    default:
      return true;
  }
}

function isMappedCastle({ source, record, name }: Candidate): boolean {
  return (
    source === 'osm' &&
    Boolean(record.wikidata) &&
    !name.isGeneric &&
    name.normalized.startsWith('chateau ')
  );
}

/** Evaluates a `cluster` whose only sources are OSM and Mérimée. */
function findInventorySkipReason(
  cluster: Cluster,
  category: PlaceCategory,
  geography: Geography,
): SkipReason | undefined {
  const records = cluster.map(({ record }) => record);
  if (records.some(({ wikipedia, labels }) => wikipedia ?? labels?.length)) return undefined;

  const { kind } = cluster[0].name;
  const hasPhoto = records.some(({ commonsFile }) => commonsFile);
  const isListed = cluster.some(
    ({ source, record }) => source === 'merimee' && record.descriptionFr,
  );
  if (records.some(({ privatelyOwned }) => privatelyOwned)) {
    if (isListed && cluster.some(isMappedCastle)) return undefined;
    const isDwelling = category === 'castle' || kind === 'abbey' || kind === 'house';
    const isRuin = records.some(({ name }) => RUIN.test(name));
    return hasPhoto && (isRuin || !isDwelling) ? undefined : 'private_house';
  }
  if (category === 'viewpoint' && isMinorUrbanViewpoint(cluster, geography))
    return 'not_a_destination';
  if (cluster.some((candidate) => isDestinationByKind(candidate, category))) return undefined;

  if (category === 'castle') {
    const isMansion =
      kind === 'house' ||
      DWELLING_DESCRIPTION.test(cluster[0].record.descriptionFr ?? '') ||
      /^(?:manoir|logis|domaine)\b/.test(cluster[0].name.normalized);
    return isListed || (hasPhoto && !isMansion) ? undefined : 'private_house';
  }
  if (category === 'monument' && !isListed && isStreetFeature(cluster[0])) {
    return 'not_a_destination';
  }
  const hasEntry = records.some(({ wikidata, descriptionFr }) => wikidata ?? descriptionFr);
  return isListed || hasPhoto || (hasEntry && category !== 'monument') ? undefined : 'undocumented';
}

/** Returns the reason to skip `cluster`, based on all its records. */
export function findClusterSkipReason(
  cluster: Cluster,
  category: PlaceCategory,
  geography: Geography,
): SkipReason | undefined {
  const [first, ...others] = cluster.filter(({ source }) => source !== 'datatourisme');
  if (first?.source === 'wikidata') return findEncyclopediaSkipReason([first, ...others]);
  if (first && ![first, ...others].every(({ source }) => isInventory(source))) return undefined;
  if (isListedSight(cluster, category)) return undefined;
  return first
    ? findInventorySkipReason([first, ...others], category, geography)
    : 'not_a_destination';
}
