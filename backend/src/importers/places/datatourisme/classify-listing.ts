import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { ParsedName } from '../../../geography/names/parse-name';
import type { FeatureKind } from '../../../geography/names/vocabulary';

/** A listing needs one of these classes. The national file has few others. */
const SIGHT_CLASSES = ['CulturalSite', 'NaturalHeritage', 'Beach', 'Museum', 'ParkAndGarden'];

/** A listing with one of these classes is a business or an event, whatever its other classes. */
const EXCLUDED_CLASSES = [
  'Accommodation',
  'ArtGalleryOrExhibitionGallery',
  'Cinema',
  'EntertainmentAndEvent',
  'Library',
  'Tour',
  'TouristInformationCenter',
];

/** A museum or a castle often has a shop, a café or tours. Any other such listing is a business. */
const SIDE_BUSINESS_CLASSES = ['FoodEstablishment', 'Product', 'Store', 'TastingProvider'];
const MAIN_SIGHT_CLASSES = ['Museum', 'Castle', 'Abbey', 'ParkAndGarden', 'CaveSinkholeOrAven'];

// Name patterns are matched against the normalized name.

const NON_SIGHT_NOUN =
  /^(?:les? |la |l )?(?:galeries?|ateliers?|expo\w*|micro folies?|salles?|mediatheque|bibliotheque|artotheque|studio|boutique|librairie|cinema|office|association|comite|club|gaec|earl|brasserie|restaurant|camping|gite|spectacle|festival|concert|stage|visites?|visitez|decouv\w+|balade|rando\w*|circuit|parcours|route|itineraire|livret|jeu|escape|halte|cale|embarcadere|aire|poste|base nautique|station|peche|parking|location|fresques?|blason|plaque|stele|tombe|borne|ecole|mairie|gare)\b/;
const NON_SIGHT_WORDS =
  /\b(?:galerie d art|cirque theatre|lac de peche|micro folie|art gallery|ferme pedagogique|plage privee|beach|restaurant|chambres? d hotes?|site nordique|parc (?:eolien|aventure|aquatique|animalier|de loisirs|d attractions?|des expositions|des sports|zoologique)|jardins? (?:partages?|familiaux|d enfants)|chateau d eau|escape game|scolaires?|groupes|pepinieres?|accrobranche|mini golf|aire de (?:jeux|pique))\b/;

const MARKET_NAME = /^(?:les? |la )?(?:(?:grand|petit)e?s? )?(?:marches?|halles?)\b/;
const OCCASIONAL_MARKET_WORDS =
  /\b(?:noel|avent|paques|automne|printemps|brocante|puces|livres?|plantes|createurs|potiers|arts?|artisan\w*|solidaire|nordique|ferme|mensuel|fete|foire|medieval|gourmand|telethon)\b/;

const CATEGORIES_BY_NAME: [pattern: RegExp, category: PlaceCategory][] = [
  [/^(?:table d orientation|table panoramique|panorama)\b/, 'panorama'],
  [/^(?:point de vue|belvedere)\b/, 'viewpoint'],
  [
    /^(?:(?:ruines|vestiges) du )?(?:ancien |vieux )?chateau\b|^(?:fort|forteresse|citadelle|donjon|manoir)\b/,
    'castle',
  ],
  [/^(?:historial|centre d interpretation|(?:petit|atelier|espace|maison) musee)\b/, 'museum'],
  [/^(?:calanques?|baie)\b/, 'natural_site'],
  [/^(?:plages?|baignade|crique|grande plage)\b/, 'beach'],
  [/^(?:lacs?|etangs?|plan d eau)\b/, 'lake'],
];

const CATEGORIES_BY_KIND: Partial<Record<FeatureKind, PlaceCategory>> = {
  museum: 'museum',
  waterfall: 'waterfall',
  cave: 'cave',
  pit: 'cave',
  garden: 'natural_site',
  gorge: 'natural_site',
  wilderness: 'natural_site',
  island: 'natural_site',
  church: 'monument',
  abbey: 'monument',
  lighthouse: 'monument',
  megalith: 'monument',
};

/** The first class of a listing in this order gives its category when its name does not. */
const CATEGORIES_BY_CLASS: [listingClass: string, category: PlaceCategory][] = [
  ['Museum', 'museum'],
  ['Castle', 'castle'],
  ['FortifiedCastle', 'castle'],
  ['CaveSinkholeOrAven', 'cave'],
  ['Waterfall', 'waterfall'],
  ['Beach', 'beach'],
  ['PointOfView', 'viewpoint'],
  ['ParkAndGarden', 'natural_site'],
  ['NaturalHeritage', 'natural_site'],
];

/** Rejects most rows of an export before their name is parsed. */
export function hasSightOrMarketClass(classes: readonly string[]): boolean {
  return classes.some((name) => SIGHT_CLASSES.includes(name) || name.endsWith('Market'));
}

export function isMarketListing(classes: readonly string[], { normalized }: ParsedName): boolean {
  if (!MARKET_NAME.test(normalized) || OCCASIONAL_MARKET_WORDS.test(normalized)) return false;
  // Without its accent, "marché" is also a walk.
  if (classes.includes('SportsEvent') || classes.includes('Tour')) return false;
  return (
    classes.includes('Market') ||
    classes.includes('CoveredMarket') ||
    (classes.includes('CulturalSite') && /^(?:le )?marche\b/.test(normalized))
  );
}

/** False for accommodation, shops, galleries, sports facilities, services and events. */
export function isSightListing(classes: readonly string[], { normalized }: ParsedName): boolean {
  const hasSome = (names: readonly string[]): boolean =>
    names.some((name) => classes.includes(name));
  return (
    hasSome(SIGHT_CLASSES) &&
    !hasSome(EXCLUDED_CLASSES) &&
    (!hasSome(SIDE_BUSINESS_CLASSES) || hasSome(MAIN_SIGHT_CLASSES)) &&
    !NON_SIGHT_NOUN.test(normalized) &&
    !NON_SIGHT_WORDS.test(normalized)
  );
}

export function selectListingCategory(
  classes: readonly string[],
  { normalized, kind }: ParsedName,
): PlaceCategory {
  return (
    CATEGORIES_BY_NAME.find(([pattern]) => pattern.test(normalized))?.[1] ??
    (kind && CATEGORIES_BY_KIND[kind]) ??
    CATEGORIES_BY_CLASS.find(([listingClass]) => classes.includes(listingClass))?.[1] ??
    'monument'
  );
}
