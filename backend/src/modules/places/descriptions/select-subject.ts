import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { CataloguePlace } from '../plan-place-changes';
import type { Phrase } from './description-parts';

/** What a beach is made of or, failing that, the water that it lies on. */
export type BeachType = 'sand' | 'pebbles' | 'sea' | 'lake' | 'river';

type Noun = [pattern: RegExp, fr: string, en: string];

const CATEGORY_SUBJECTS: Record<PlaceCategory, Phrase> = {
  beach: { fr: 'Plage', en: 'Beach' },
  waterfall: { fr: 'Cascade', en: 'Waterfall' },
  castle: { fr: 'Édifice historique', en: 'Historic building' },
  // The sources also file zoos and workshops as museums.
  museum: { fr: 'Lieu de visite', en: 'Visitor attraction' },
  trail: { fr: 'Itinéraire à pied', en: 'Walking route' },
  village: { fr: 'Village', en: 'Village' },
  cave: { fr: 'Cavité', en: 'Cave' },
  lake: { fr: "Plan d'eau", en: 'Lake' },
  panorama: { fr: 'Panorama', en: 'Panoramic view' },
  viewpoint: { fr: 'Point de vue', en: 'Viewpoint' },
  market: { fr: 'Marché', en: 'Market' },
  monument: { fr: 'Site patrimonial', en: 'Heritage site' },
  natural_site: { fr: 'Site naturel', en: 'Natural site' },
};

const BEACH_SUBJECTS: Record<BeachType, Phrase> = {
  sand: { fr: 'Plage de sable', en: 'Sandy beach' },
  pebbles: { fr: 'Plage de galets', en: 'Pebble beach' },
  sea: { fr: 'Plage en bord de mer', en: 'Sea beach' },
  lake: { fr: "Baignade en plan d'eau", en: 'Lake bathing spot' },
  river: { fr: 'Baignade en rivière', en: 'River bathing spot' },
};

const GARDEN_NOUNS: Noun[] = [
  [/^jardins?\b/, 'Jardin', 'Garden'],
  [/^parc\b/, 'Parc', 'Park'],
  [/^arboretum\b/, 'Arboretum', 'Arboretum'],
];

const FORTIFICATION_NOUNS: Noun[] = [
  [/^chateau\b(?! d eau)/, 'Château', 'Château'],
  [/^manoir\b/, 'Manoir', 'Manor house'],
  [/^(?:fort|forteresse|citadelle|redoute|batterie|remparts?)\b/, 'Fortification', 'Fortification'],
  [/^(?:tour|donjon|beffroi)\b/, 'Tour', 'Tower'],
];

/** Only nouns that leave no doubt within their category: a "pointe" is a summit or a headland. */
const NOUNS: Partial<Record<PlaceCategory, Noun[]>> = {
  castle: FORTIFICATION_NOUNS,
  museum: [[/\b(?:eco)?muse(?:e|um)\b/, 'Musée', 'Museum'], ...GARDEN_NOUNS],
  cave: [
    [/^grottes?\b/, 'Grotte', 'Cave'],
    [/^(?:aven|gouffre|igue|scialet)\b/, 'Gouffre', 'Cave'],
  ],
  lake: [
    [/^lacs?\b/, 'Lac', 'Lake'],
    [/^etangs?\b/, 'Étang', 'Lake'],
  ],
  viewpoint: [
    [
      /^table d orientation\b/,
      "Point de vue avec table d'orientation",
      'Viewpoint with an orientation table',
    ],
  ],
  market: [[/^(?:halles?|marche couvert)\b/, 'Halle de marché', 'Market hall']],
  monument: [
    ...FORTIFICATION_NOUNS,
    ...GARDEN_NOUNS,
    [/^cathedrale\b/, 'Cathédrale', 'Cathedral'],
    [/^(?:eglise|collegiale|basilique|abbatiale)\b/, 'Église', 'Church'],
    [/^chapelle\b/, 'Chapelle', 'Chapel'],
    [/^abbaye\b/, 'Abbaye', 'Abbey'],
    [/^prieure\b/, 'Prieuré', 'Priory'],
    [/^couvent\b/, 'Couvent', 'Convent'],
    [/^site archeologique\b/, 'Site archéologique', 'Archaeological site'],
    [/^(?:pont|viaduc)\b/, 'Pont', 'Bridge'],
    [/^aqueduc\b/, 'Aqueduc', 'Aqueduct'],
    [/^phare\b/, 'Phare', 'Lighthouse'],
    [/^moulin\b/, 'Moulin', 'Mill'],
    [/^(?:dolmens?|menhirs?|allee couverte|cromlechs?)\b/, 'Mégalithe', 'Megalith'],
  ],
  natural_site: [
    ...GARDEN_NOUNS,
    [/^(?:sommet|pic|cime|mont|montagne|puy)\b/, 'Sommet', 'Summit'],
    [/^col\b/, 'Col', 'Pass'],
    [/^(?:ile|ilot)\b/, 'Île', 'Island'],
    [/^gorges?\b/, 'Gorges', 'Gorge'],
    [/^foret\b/, 'Forêt', 'Forest'],
    [/^reserve (?:naturelle|biologique)\b/, 'Réserve naturelle', 'Nature reserve'],
  ],
};

const NAME_PREFIX = /^(?:(?:l[ea]?|les|ancien(?:ne)?|grande?|petite?) )+/;

/** From this population, a place of the village category is a town. */
const TOWN_MIN_POPULATION = 2000;

interface SubjectEvidence {
  beachType?: BeachType;
  population?: number;
}

/** Says what the place is, from its name, its source's label ("Sommet français") or its category. */
export function selectSubject(
  { name, category, descriptionFr }: Pick<CataloguePlace, 'name' | 'category' | 'descriptionFr'>,
  { beachType, population = 0 }: SubjectEvidence,
): Phrase {
  if (category === 'beach' && beachType) return BEACH_SUBJECTS[beachType];
  if (category === 'village' && population >= TOWN_MIN_POPULATION)
    return { fr: 'Ville', en: 'Town' };
  const label = descriptionFr?.includes('.') ? '' : (descriptionFr ?? '');
  for (const text of [name, label]) {
    const subject = normalizeSearchText(text).replace(NAME_PREFIX, '');
    const noun = NOUNS[category]?.find(([pattern]) => pattern.test(subject));
    if (noun) return { fr: noun[1], en: noun[2] };
  }
  return CATEGORY_SUBJECTS[category];
}
