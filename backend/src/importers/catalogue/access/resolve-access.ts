import type { PlaceAccess } from '@vadrouille/domain/places/access';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import type { PlaceLabel } from '@vadrouille/domain/places/place-label';

import { type ParsedName, parseName } from '../../../geography/names/parse-name';
import type { CatalogueEntry } from '../catalogue-place';
import { listClauses } from './list-clauses';
import type { ListingContext } from './listing-context';
import { readStatedAccess } from './read-stated-access';

// Text patterns are matched against normalized text.

/** Public space. A closure in its description concerns something that it contains. */
const PUBLIC_CATEGORIES: readonly PlaceCategory[] = ['village', 'market', 'trail'];
const OUTDOOR_CATEGORIES: readonly PlaceCategory[] = ['beach', 'viewpoint', 'panorama'];

/** These labels are awarded only to places that receive the public. */
const OPEN_LABELS: readonly PlaceLabel[] = [
  'museum_of_france',
  'remarkable_garden',
  'illustrious_house',
  'grand_site',
  'national_park',
];

const PUBLIC_MONUMENT =
  /^(?:cathedrale|basilique|pont|viaduc|place|fontaine|porte|arc|remparts?)\b/;

const FORMER_MUSEUM =
  /^(?:\w+ ){0,14}?(?:etait un (?:\w+ )?musee|est un ancien musee)|^ancien musee\b|\b(?:musee|il) (?:\w+ ){0,3}(?:ferme|a ferme|est ferme)(?: ses portes)? (?:en|depuis|le) (?:\w+ ){0,2}(?:19|20[01])\d+\b(?!.*\b(?:rouv|reouv|travaux|renov))/;

const DEMOLISHED =
  /^(?:\w+ ){0,25}?(?:aujourd hui (?:detruite?|disparue?|demolie?)|etait un chateau)\b/;
const REMAINS = /\b(?:ruines?|vestiges?|subsist\w+|reste\w*|partie\w*|parc|jardins?|abrite)\b/;

const UNDERWATER =
  /^(?:\w+ ){0,12}?(?:canyon|vallee|grotte|mont|site|recif|relief) (?:sous marine?|immergee?)\b|^(?:\w+ ){0,10}?est (?:une epave|un haut fond|un (?:site|spot) de plongee)|^epave\b/;

const CAVING = /\bspeleo\w*|\bsiphons?\b|\bdeveloppement\b|\breseau (?:karstique|souterrain)/;
const CAVE_SYSTEM = /^(?:reseau|systeme|trou souffleur)\b/;
const DEEP_CAVE =
  /\bentrees? du reseau\b|\bplus profonde?s? (?:cavite|gouffre)|\b(?:cavite|gouffre)s? les? plus profond/;
const PREHISTORIC_CAVE =
  /\b(?:grottes?|cavite|abris?(?: sous roche)?) (?:\w+ )?(?:ornee?s?|sepulcrale|prehistorique)|\b(?:site|gisement)s? (?:\w+ )?(?:prehistorique|archeologique|paleolithique|paleontologique)|\bparietal\w*/;

/** Water or a sanctuary that is seen from the surface, although the sources class it as a cave. */
const SURFACE_FEATURE =
  /^(?:fontaine|source|fosse|resurgence|sanctuaire|chapelle)\b|\b(?:pelerinage|grotte marine|source vauclusienne|cenote)\b/;

/** Metres. In France, nearly every higher summit is reached over a glacier or by climbing. */
const GLACIER_MIN_ELEVATION_M = 3500;
const NEEDLE_MIN_ELEVATION_M = 3150;
const NEEDLE =
  /^(?:l |les? |la |grande? |petite? )*(?:aiguilles?|dents?|drus?|clocher|doigt|domes?|glacier)\b/;
const CLIMBING_MIN_ELEVATION_M = 2000;
const CLIMBING =
  /\b(?:voies? d (?:escalade|alpinisme)|course d alpinisme|(?:prisee?|connue?|frequentee?|appreciee?) (?:\w+ ){1,2}(?:alpinistes|grimpeurs)|(?:uniquement|qu) (?:par l|en) escalade)\b/;
const EASY_ASCENT = /\b(?:telepherique|telecabine|funiculaire|randonn\w+|sentiers?)\b/;

interface Evidence {
  name: ParsedName;
  /** All the descriptions. */
  text: string;
  isListed: boolean;
  hasArticle: boolean;
}

function requiresMountaineering(elevationM: number, { name, text }: Evidence): boolean {
  if (elevationM < CLIMBING_MIN_ELEVATION_M || EASY_ASCENT.test(text)) return false;
  return (
    elevationM >= GLACIER_MIN_ELEVATION_M ||
    (elevationM >= NEEDLE_MIN_ELEVATION_M && NEEDLE.test(name.normalized)) ||
    CLIMBING.test(text)
  );
}

/** Where tourist offices publish, they list nearly every show cave. */
function resolveCaveAccess(
  { name, text, isListed, hasArticle }: Evidence,
  listings: ListingContext,
): PlaceAccess {
  if (SURFACE_FEATURE.test(`${name.normalized} ${text}`)) return 'unknown';
  if (isListed || listings.hasListedNamesake) return 'open';
  if (CAVE_SYSTEM.test(name.normalized) || DEEP_CAVE.test(text)) return 'specialists';
  if (hasArticle && !listings.isAreaCovered) return 'unknown';
  if (PREHISTORIC_CAVE.test(text)) return 'closed';
  return name.kind === 'pit' || CAVING.test(text) ? 'specialists' : 'unknown';
}

/** A monument that cannot be entered is still seen from the street. A private estate is not. */
function getClosedAccess(category: PlaceCategory): PlaceAccess {
  return category === 'monument' ? 'exterior_only' : 'closed';
}

/** Weighs the evidence about one place. Private ownership alone is no evidence. */
export function resolveAccess(
  { place, cluster }: CatalogueEntry,
  getListingContext: () => ListingContext,
): PlaceAccess {
  const { category, labels, practicalInfo, elevationM } = place;
  if (PUBLIC_CATEGORIES.includes(category)) return 'open';
  const name = parseName(place.name);
  const sources = cluster.map(({ source, record }) => {
    const clauses = listClauses(record.descriptionFr);
    return { source, record, clauses, statedAccess: readStatedAccess(clauses, name) };
  });
  const listings = sources.filter(({ source }) => source === 'datatourisme');
  const text = sources.flatMap(({ clauses }) => clauses).join(' ');
  const evidence = {
    name,
    text,
    isListed: listings.length > 0,
    hasArticle: place.wikipediaUrl !== null,
  };

  if (/^(?:off|closed)$/i.test(practicalInfo.openingHours ?? '')) return 'closed';
  const hasGate = Boolean(practicalInfo.openingHours) || practicalInfo.fee === 'paid';
  // A tourist office knows the present state better than an encyclopedia.
  const trustedSources =
    category === 'museum' && evidence.isListed ? listings : [...listings, ...sources];
  const statedAccess = trustedSources.find((source) => source.statedAccess)?.statedAccess;
  if (statedAccess === 'exterior_only' && category !== 'cave') return statedAccess;
  if (hasGate) return 'open';
  if (statedAccess && statedAccess !== 'open') return getClosedAccess(category);

  if (sources.some(({ clauses }) => UNDERWATER.test(clauses[0] ?? ''))) return 'specialists';
  if (category === 'natural_site' && requiresMountaineering(elevationM ?? 0, evidence)) {
    return 'specialists';
  }
  if (category === 'museum' && !evidence.isListed) {
    const isFormer = sources.some(({ clauses }) =>
      clauses.some((clause) => FORMER_MUSEUM.test(clause)),
    );
    return isFormer ? 'closed' : 'open';
  }
  if (statedAccess || labels.some((label) => OPEN_LABELS.includes(label))) return 'open';
  if (category === 'cave') return resolveCaveAccess(evidence, getListingContext());
  if (evidence.isListed) {
    const isPrivate = listings.some(({ clauses }) =>
      /(?<!ancienne )propriete privee/.test(clauses.join()),
    );
    return isPrivate && category === 'castle' ? 'exterior_only' : 'open';
  }
  if (sources.some(({ clauses }) => DEMOLISHED.test(clauses[0] ?? '')) && !REMAINS.test(text)) {
    return 'closed';
  }
  // In OpenStreetMap, this flag is the tag `access=private` or `access=no`.
  if (sources.some(({ source, record }) => source === 'osm' && record.privatelyOwned)) {
    return getClosedAccess(category);
  }
  const isPublic = OUTDOOR_CATEGORIES.includes(category) || PUBLIC_MONUMENT.test(name.normalized);
  return isPublic ? 'open' : 'unknown';
}
