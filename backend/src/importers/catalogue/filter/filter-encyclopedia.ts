import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { VIEW_WORD } from '../../../geography/names/vocabulary';
import type { Cluster } from '../merge/candidate';
import type { SkipReason } from '../source-record';

/** Characters of an encyclopedia extract that are searched for its definition. */
const DEFINITION_MAX_LENGTH = 400;

/** Captures the predicate of "X est une ancienne Y". */
const DEFINITION =
  /\b(?:est|sont|forment?|constituen?t?|designen?t?|etait|etaient|fut) (?:a la fois )?(?:une?|des|les?|la|l) (.*)/;

const LARGE_AREA_PREDICATE =
  /^(?:(?:petite?|vaste|grande?|ancien) )?(?:chaine|massif(?! (?:forestier|dunaire))|region|sous ensemble|subdivision|province|pays)\b/;
const LARGE_AREA_NAME = /^(?:massif|chaine|alpes|prealpes|pyrenees|peninsule|monts)\b/;

/** A whole mountain range or a province has no position to drive to, however famous it is. */
const MAJOR_RANGE_NAME =
  /^(?:(?:massif|chaine) (?:des |du )?)?(?:(?:pre)?alpes|pyrenees|central|armoricain|jura|vosges|ardennes?)\b|^vallee\b/;

/** Monthly page views from which a smaller area, such as the Camargue, is a destination. */
const FAMOUS_AREA_MIN_PAGEVIEWS = 1800;

const WINE_ESTATE_PREDICATE =
  /^(?:(?:ancien|ancienne|petite?|grande?|celebre) )?(?:(?:domaine|propriete|exploitation|chateau) (?:viticole|vinicole|vitivinicole)|vignoble|(?:premier |grand )?cru|vin|maison de (?:champagne|cognac))\b/;

/** Features of the sea floor, episodes of a war, and paintings of a place. */
const INACCESSIBLE_PREDICATE =
  /^(?:\w+ )?(?:(?:canyon|mont|volcan|source|plateau|vallee|fosse) sous marine?s?|haut fond|ecueil|zone de (?:resistance|repli)|tableau|peinture)\b/;

const NON_DESTINATION_PREDICATE =
  /^(?:(?:ancien|ancienne|petite?|grande?) )?(?:petrolier|navire|paquebot|cargo|sous marin|cuirasse|epave|gare|station de metro|stade|bataille|riviere|fleuve|cours d eau|ruisseau|circuit|parcours de montagnes|montagnes russes|attraction|parc (?:d attractions?|de loisirs|a themes?|aquatique)|complexe touristique|magasin|centre commercial|entreprise|societe|autoroute|aeroport|centrale|lycee|universite)\b/;

const DEMOLISHED_BUILDING =
  /\b(?:aujourd hui|desormais|maintenant) (?:entierement |totalement |completement )?(?:detruit|disparu|demoli|rase)e?s?\b|\bil ne (?:reste|subsiste) (?:plus )?(?:rien|aucune)/;

const FORMER_BUILDING = /\betait situee?\b|^(?:la|l) \w+ primitive\b/;

/** A dated destruction: "détruit en 1944". A "village détruit" is a memorial site. */
const DATED_DESTRUCTION =
  /\b(?:detruit|demoli|disparu|rase)e?s? (?:en \d{4}|au \w+ siecle|a la revolution)/;
const STILL_STANDING_PATTERN = /\b(?:reconstr|rebati|restaur|remplac|parti|village)/;
const SENTENCE_END = /\.\s+(?=\p{Lu})/u;

const RESTRICTED_SITE = /\bsert de base (?:sous marine|militaire|navale)\b/;

const COPULA = /\b(?:est|sont|etait|etaient)\b/;
const REMAINS = /\b(?:ruines?|vestiges?|restes?|subsisten?t?|abrite)\b/;

/** An article in the past tense describes a former building, unless another source lists it. */
function isDemolished(cluster: Cluster, opening: string): boolean {
  if (DEMOLISHED_BUILDING.test(opening)) return true;
  const isPastTense = COPULA.exec(opening)?.[0].startsWith('etai') ?? false;
  const [firstSentence = ''] = cluster[0].record.descriptionFr?.split(SENTENCE_END) ?? [];
  const isDestroyed =
    DATED_DESTRUCTION.test(normalizeSearchText(firstSentence)) &&
    !STILL_STANDING_PATTERN.test(opening);
  return (
    (isPastTense || isDestroyed || FORMER_BUILDING.test(opening)) &&
    !REMAINS.test(opening) &&
    cluster.every(({ source }) => source === 'wikidata')
  );
}

/** Evaluates a Wikidata item from the opening definition of its Wikipedia extract. */
export function findEncyclopediaSkipReason(cluster: Cluster): SkipReason | undefined {
  const [{ record, name }] = cluster;
  const { category, descriptionFr = '', labels = [], monthlyPageviews = 0 } = record;
  const opening = normalizeSearchText(descriptionFr.slice(0, DEFINITION_MAX_LENGTH));
  const [, predicate = ''] = DEFINITION.exec(opening) ?? [];

  if (category === 'natural_site' && name.kind !== 'summit' && name.kind !== 'wilderness') {
    const isLargeArea =
      LARGE_AREA_NAME.test(name.normalized) ||
      LARGE_AREA_PREDICATE.test(predicate) ||
      (name.kind === undefined && predicate.startsWith('peninsule'));
    const isFamous = labels.includes('grand_site') || monthlyPageviews >= FAMOUS_AREA_MIN_PAGEVIEWS;
    if (isLargeArea)
      return isFamous && !MAJOR_RANGE_NAME.test(name.normalized) ? undefined : 'large_area';
  }
  if (WINE_ESTATE_PREDICATE.test(predicate) || INACCESSIBLE_PREDICATE.test(predicate)) {
    return 'not_a_destination';
  }
  const isBuilding = category === 'monument' || category === 'castle' || category === 'museum';
  if (isBuilding && predicate.startsWith('commune ')) return 'not_a_destination';
  // The article of a spring is often that of its river.
  if (labels.length > 0 || name.normalized.startsWith('source ')) return undefined;
  if (isBuilding && !VIEW_WORD.test(name.normalized) && isDemolished(cluster, opening))
    return 'not_a_destination';
  if (RESTRICTED_SITE.test(opening)) return 'not_a_destination';
  return NON_DESTINATION_PREDICATE.test(predicate) ? 'not_a_destination' : undefined;
}
