import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { Candidate, Cluster } from '../merge/candidate';

// Tourist offices list every parish church and public garden. Every pattern of this module is
// matched against normalized text.

/** Features that are sights by their nature. */
const SIGHT_NAME =
  /^(?:ancienne |grande? )?(?:musees?|museum|ecomusee|historial|abbaye|cathedrale|basilique|citadelle|forteresse|grottes?|gouffre|aven|cascades?|gorges|cirque (?=d|glaciaire)\w*|phare|calanques?|lac|reserve naturelle|belvedere|point de vue|panorama|table d orientation|site archeologique|plage|arboretum|jardins? (?:botanique|exotique|remarquable|des plantes$)|bambouseraie)\b/;

/** Features that are sights when the office has something to say about them. */
const DESCRIBED_SIGHT_NAME =
  /^(?:ancien(?:ne)? |grande? |vieux |eglise )?(?:chateau|fort|ouvrage|donjon|ruines|remparts|prieure|chartreuse|collegiale|abbatiale|cloitre|commanderie|beffroi|dolmens?|oppidum|villa gallo|theatre (?:antique|gallo)|jardins|roseraie|marais|tourbieres?|dunes?|falaises?|chaos|pic|puy|mont|sommet|pointe|cap|baie|ile|presqu|saut|crique|lacs|orgues|salins?|mines?|troglodytes?|maison natale|centre d interpretation)\b/;

/** Landforms that an office's listing suffices for, since some regions publish no description. */
const LANDFORM_NAME =
  /^(?:pointe|cap|baie|golfe|archipel|dunes|presqu ile|gorges|chaos|orgues|falaises) d(?:u|es?)? /;

/** Features that need a protection label or a distinction in their text. */
const COMMON_FEATURE_NAME =
  /^(?:ancien(?:ne)? |grande? |vieux |vieille )?(?:eglise|chapelle|sanctuaire|ermitage|monastere|couvent|synagogue|crypte|tour|pont|viaduc|aqueduc|moulin|menhirs?|allee couverte|palais|manoir|hotel dieu|halles?|memorial|jardin|parc|domaine|foret|etangs?|plan d eau|vallee|vallon|plateau|massif|rochers?|roches?|roc|col|sources?|site|barrage|terrils?|cite|quartier|port|espace naturel)\b/;

const DISTINCTION =
  /\b(?:incontournable|mondialement|exceptionnel\w*|joyau|chef d oeuvre|spectaculaire|grandiose|unique en|(?:les|des|la|le) plus (?:belles?|beaux?|remarquables?)|site classe|patrimoine mondial|peintures murales|fresques|troglodyt\w+|monolithe|vue (?:imprenable|panoramique))\b/;

/** From 30 hectares. */
const LARGE_PARK = /\b(?:[3-9]\d|\d{3}) (?:ha|hectares)\b|\bplus grands? (?:parc|jardin)/;

const VISIT_OFFER =
  /\b(?:visite[sz]?|visiteurs?|visiter|expose\w*|collections?|museo\w+|scenograph\w+|interpretation)\b/;
const ART_SHOP =
  /\b(?:galeries?|artistes?|boutique|vente|art contemporain|expositions temporaires|creations?)\b/;

const BEACH_CLUB =
  /\b(?:paillott?e|plage privee|club de plage|restaurant de (?:la )?plage|cuisine|cocktails?|notre (?:plage|equipe|carte)|vous accueille|etablissement|location de (?:matelas|transats))\b/;

const WINE_TRADE =
  /\b(?:domaine viticole|propriete viticole|degust\w+|cuvees?|vignerons?|chais?|cepages?|crus?|nos vins|aoc|aop)\b/;
const OTHER_USE =
  /\b(?:propriete privee|(?:site|chateau|domaine|demeure) privee?|ne se visite pas|non visitable|chambres? d hotes?|seminaires?|mariages?|actuelle mairie|(?:abrite|accueille|devenu) (?:aujourd hui |desormais )?(?:l hotel de ville|la mairie))\b/;

/** Characters of description that show that an office promotes a place. */
const PROMOTED_MIN_LENGTH = 100;

/** Labels that make any listed feature a sight. */
const MAJOR_LABELS = ['museum_of_france', 'illustrious_house', 'remarkable_garden', 'unesco'];

function isSight(
  { record, name }: Candidate,
  category: PlaceCategory,
  hasOtherSource: boolean,
): boolean {
  const { labels = [], listingClasses = [], practicalInfo, marketWeekdays } = record;
  if (category === 'market') return Boolean(marketWeekdays?.length);
  const text = normalizeSearchText(record.descriptionFr ?? '');
  const { normalized } = name;
  const isKnownFeature =
    DESCRIBED_SIGHT_NAME.test(normalized) || COMMON_FEATURE_NAME.test(normalized);
  if (
    labels.some((label) => MAJOR_LABELS.includes(label) && (label !== 'unesco' || isKnownFeature))
  ) {
    return true;
  }
  if (category === 'beach' && BEACH_CLUB.test(text)) return false;
  if (category === 'castle' && WINE_TRADE.test(text)) return false;
  const isResidence = category === 'castle' || name.kind === 'abbey';
  if (isResidence && OTHER_USE.test(text) && !VISIT_OFFER.test(text.replace(OTHER_USE, '')))
    return false;

  if (listingClasses.includes('NaturalHeritage') && LANDFORM_NAME.test(normalized)) return true;

  const isPromoted = text.length >= PROMOTED_MIN_LENGTH;
  const isProtected = labels.includes('historic_monument');
  const hasWebsite = Boolean(practicalInfo?.websiteUrl);
  if (SIGHT_NAME.test(normalized) || / et ses jardins$/.test(normalized))
    return text !== '' || hasWebsite || isProtected || hasOtherSource;
  if (category === 'museum' && listingClasses.includes('Museum')) {
    return (
      hasOtherSource || (VISIT_OFFER.test(text) && !ART_SHOP.test(text) && !WINE_TRADE.test(text))
    );
  }
  if (category === 'castle') {
    const isRuin = /\b(?:ruines?|forteresse|chateau (?:fort|medieval|feodal))\b/.test(
      `${normalized} ${text}`,
    );
    return isRuin || VISIT_OFFER.test(text) || (hasWebsite && isProtected);
  }
  if (DESCRIBED_SIGHT_NAME.test(normalized))
    return isPromoted || isProtected || hasOtherSource || (hasWebsite && category === 'monument');
  if (!isKnownFeature) return hasOtherSource && isPromoted && category !== 'monument';
  if (name.kind === 'garden' && LARGE_PARK.test(text)) return true;
  if (/^jardin\b/.test(normalized) && hasWebsite && VISIT_OFFER.test(text)) return true;
  return (
    DISTINCTION.test(`${normalized} ${text}`) ||
    (hasOtherSource && isPromoted && (isProtected || category !== 'monument'))
  );
}

/** Tests whether a tourist office's listing in `cluster` presents the place as worth a visit. */
export function isListedSight(cluster: Cluster, category: PlaceCategory): boolean {
  const hasOtherSource = cluster.some(({ source }) => source !== 'datatourisme');
  return cluster.some(
    (candidate) =>
      candidate.source === 'datatourisme' && isSight(candidate, category, hasOtherSource),
  );
}
