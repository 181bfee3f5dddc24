import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { Candidate, Cluster } from '../merge/candidate';
import type { SkipReason } from '../source-record';
import { isInventory } from '../sources';
import type { FeatureKind } from '../text/vocabulary';

/** Characters of an encyclopedia extract that are searched for its definition. */
const DEFINITION_MAX_LENGTH = 400;

/** Metres. A lower summit, pass or pond of which nothing is known is a hill or a farm pond. */
const MOUNTAIN_MIN_ELEVATION_M = 1000;

/** Captures the verb and the predicate of "X est une ancienne Y". */
const DEFINITION =
  /\b(est|sont|forment?|constituen?t?|designen?t?|etait|etaient|fut) (?:a la fois )?(?:une?|des|les?|la|l) (.*)/;

const LARGE_AREA_PREDICATE =
  /^(?:(?:petite?|vaste|grande?|ancien) )?(?:chaine|massif(?! (?:forestier|dunaire))|region|sous ensemble|subdivision|province|pays)\b/;
const LARGE_AREA_NAME = /^(?:massif|chaine|alpes|prealpes|pyrenees|peninsule|monts)\b/;

const NON_DESTINATION_PREDICATE =
  /^(?:(?:ancien|ancienne|petite?|grande?) )?(?:petrolier|navire|paquebot|cargo|sous marin|cuirasse|epave|gare|station de metro|stade|bataille|riviere|fleuve|cours d eau|ruisseau|circuit|parcours de montagnes|montagnes russes|attraction|parc (?:d attractions?|de loisirs|a themes?|aquatique)|complexe touristique|magasin|centre commercial|entreprise|societe|autoroute|aeroport|centrale|lycee|universite)\b/;

const VANISHED_BUILDING =
  /\b(?:aujourd hui|desormais|maintenant) (?:entierement |totalement |completement )?(?:detruit|disparu|demoli|rase)e?s?\b|\bil ne (?:reste|subsiste) (?:plus )?(?:rien|aucune)/;

const RUIN = /\b(?:ruines?|vestiges|restes)\b/i;

/** Monuments of these kinds are worth a stop even when only their name is known. */
const LANDMARK_KINDS: ReadonlySet<FeatureKind | undefined> = new Set<FeatureKind>([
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

/** Reads the opening definition of the record's Wikipedia extract. */
function findEncyclopediaSkipReason({ record, name }: Candidate): SkipReason | undefined {
  const { category, descriptionFr = '', labels = [] } = record;
  const opening = normalizeSearchText(descriptionFr.slice(0, DEFINITION_MAX_LENGTH));
  const [, , predicate = ''] = DEFINITION.exec(opening) ?? [];

  if (category === 'natural_site' && name.kind !== 'summit' && name.kind !== 'wilderness') {
    const isLargeArea =
      LARGE_AREA_NAME.test(name.normalized) || LARGE_AREA_PREDICATE.test(predicate);
    if (isLargeArea || (name.kind === undefined && predicate.startsWith('peninsule')))
      return 'large_area';
  }
  const isBuilding = category === 'monument' || category === 'castle' || category === 'museum';
  if (isBuilding && predicate.startsWith('commune ')) return 'not_a_destination';
  if (labels.length > 0) return undefined;
  if (isBuilding && VANISHED_BUILDING.test(opening)) return 'not_a_destination';
  return NON_DESTINATION_PREDICATE.test(predicate) ? 'not_a_destination' : undefined;
}

function isSelfEvident({ record, name }: Candidate, category: PlaceCategory): boolean {
  const isInMountains = (record.elevationM ?? 0) >= MOUNTAIN_MIN_ELEVATION_M;
  switch (category) {
    case 'castle':
      return /^(?:citadelle|forteresse|chateau fort) /.test(name.normalized);
    case 'monument':
      return (
        LANDMARK_KINDS.has(name.kind) || /^(?:abbaye|cathedrale|basilique) /.test(name.normalized)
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

/** Judges a feature that only OSM and Mérimée know. */
function findInventorySkipReason(
  cluster: Cluster,
  category: PlaceCategory,
): SkipReason | undefined {
  const records = cluster.map(({ record }) => record);
  if (records.some(({ wikipedia, labels }) => wikipedia ?? labels?.length)) return undefined;

  const { kind } = cluster[0].name;
  const hasPhoto = records.some(({ commonsFile }) => commonsFile);
  if (records.some(({ privatelyOwned }) => privatelyOwned)) {
    const isDwelling = category === 'castle' || kind === 'abbey' || kind === 'house';
    const isRuin = records.some(({ name }) => RUIN.test(name));
    return hasPhoto && (isRuin || !isDwelling) ? undefined : 'private_house';
  }
  if (cluster.some((candidate) => isSelfEvident(candidate, category))) return undefined;

  const isListed = cluster.some(
    ({ source, record }) => source === 'merimee' && record.descriptionFr,
  );
  if (category === 'castle') {
    const isMansion =
      kind === 'house' || /^(?:manoir|logis|domaine)\b/.test(cluster[0].name.normalized);
    return isListed || (hasPhoto && !isMansion) ? undefined : 'private_house';
  }
  const hasEntry = records.some(({ wikidata, descriptionFr }) => wikidata ?? descriptionFr);
  return isListed || hasPhoto || (hasEntry && category !== 'monument') ? undefined : 'undocumented';
}

/** Returns why the feature is no destination, judging from everything that sources say of it. */
export function findClusterSkipReason(
  cluster: Cluster,
  category: PlaceCategory,
): SkipReason | undefined {
  if (cluster[0].source === 'wikidata') return findEncyclopediaSkipReason(cluster[0]);
  if (cluster.every(({ source }) => isInventory(source))) {
    return findInventorySkipReason(cluster, category);
  }
  return undefined;
}
