import type { Place } from '../places/place';

// Each list contains patterns of whole words, which also match with a final "s".

/** Caves and gorges flood when it rains upstream. */
// prettier-ignore
export const FLOOD_PRONE_WORDS = [
  'gorge', 'canyon', 'clue', 'défilé', 'ravin', 'grotte', 'gouffre', 'aven', 'caverne', 'cave',
  'souterrain', 'souterraine',
];

/** The pattern is valid in JavaScript and PostgreSQL. It skips the end of a name such as Pont-Aven. */
export function createWordPattern(words: readonly string[]): string {
  // PostgreSQL is several times slower with a lookbehind or a lookahead.
  return `(?:^|[^a-zà-ÿ-])(?:${words.join('|')})s?(?:$|[^a-zà-ÿ])`;
}

function compileWords(...words: string[]): RegExp {
  return new RegExp(createWordPattern(words), 'i');
}

/** The sources classify zoos, heritage railways and excavations as museums. */
// prettier-ignore
const OUTDOOR_SITE_WORDS = [
  'zoo(?:parc)?', 'fauconnerie', 'volerie', 'réserve', 'arboretum', 'cimetière', 'nécropole',
  'fouille', 'oppidum', 'ruine', 'vestige', 'archéo(?:site|parc)', 'sentier', 'labyrinthe',
  'sites? (?:archéologique|gallo|antique|préhistorique)', 'villa gallo.romaine', 'marais salant',
  'batterie', 'tranchée', 'village[ -]musée', 'jardin (?:des? )?sculpture', 'ferme pédagogique', 'grotte', 'gouffre', 'aven',
];
const OUTDOOR_NAME = compileWords(...OUTDOOR_SITE_WORDS);
/** These are outdoors only as the subject: a "Musée du Train" is indoors. */
// prettier-ignore
const OUTDOOR_SUBJECT = new RegExp(`^(?:${[
  ...OUTDOOR_SITE_WORDS, 'parc', 'jardin', 'site(?! culturel| de découverte)', 'village', 'hameau',
  'camp', 'parcours', 'carrière', 'train', 'tramway', 'chemin', 'ligne', 'position', 'chantier',
].join('|')})s?(?![a-zà-ÿ])`, 'i');
const LEADING_WORDS = /^(?:(?:l[ea]s?|une?|ancien(?:ne)?|petite?|grande?|vaste) |l['’])+/i;
const OPEN_AIR = compileWords(
  'plein.air',
  'ciel ouvert',
  'open.air',
  'parc (?:zoologique|animalier)',
  'écomusée.* hectare',
);

const MUSEUM = /mus[eé](?:[eéo]|u|al)|exposition/i;
// prettier-ignore
const BUILDING = compileWords(
  'maison', 'centre', 'espace', 'cité', 'galerie', 'atelier', 'villa', 'hôtel', 'exposition',
  'pavillon', 'fondation', 'palais', 'salle', 'grange', 'institut', 'école', 'chapelle', 'église',
  'historial', 'collection', 'halle', 'apothicairerie', 'manoir', 'casa', 'aquarium', 'moulin',
  'manufacture', 'bibliothèque', 'cinémathèque', 'planétarium', 'logis', 'frac', 'fonds régional',
  'micro.folie', 'pinacothèque', 'cabinet', 'appartement', 'trésor', 'hospice', 'bâtiment', 'demeure', 'bunker',
  'abbaye', 'usine', 'forge', 'tapisserie', 'château', 'pressoir', 'distillerie', 'filature',
);

/** The museum is the subject: one housed in a factory that closed is open. */
// prettier-ignore
const CLOSED_MUSEUM = compileWords(
  'était (?:un|le) (?:des [^ .]+ )?musée', 'est un ancien musée', 'fermée? (?:depuis|au public)',
  '(?:est|étant|musée a été) (?:actuellement |désormais |définitivement )?fermée? ?(?:en|pour|le [0-9]+|,|[.]|$)',
  'musée[^.]{0,30} a (?:définitivement )?fermé', 'fermeture du (?:site|musée)',
);
const REOPENED = /r[ée]?ouv(?:ert|r)|(?:à|de) nouveau ouvert|est devenu/i;

const INTERIOR_LABELS = ['museum_of_france', 'illustrious_house'];
// prettier-ignore
const INTERIOR = compileWords(
  '(?:abrite|abritant|accueille|héberge|occupé par|devenu|transformé en)[^.]{0,50} musée',
  'château-musée', 'meublée?', 'intérieurs? se visiten?t?',
);
const OPEN_TO_VISITORS = compileWords('ouverte? (?:au public|à la visite|aux visite)', 'se visite');
// prettier-ignore
const RESIDENCE = compileWords(
  'résidence', 'demeure', 'palais', 'château royal', 'châteaux de la Loire', 'Renaissance',
  'classique', 'collection', 'appartement', 'château de la Loire',
);
// prettier-ignore
const NO_PUBLIC_ROOM = compileWords(
  'ruin(?:e|ée?|ed)?', 'vestige', 'restes', 'détruite?', 'démolie?', 'rasée?', 'incendiée?',
  'disparue?', 'ne (?:se visite|subsiste|reste)', '(?:pas|non) ouverte?', 'fermée? au public',
  'président de la République', 'présidence', 'est le siège', 'ministère', 'ambassade', 'hôtel',
  'viticole', 'chantier de construction', 'seuls? les? (?:parc|jardin|extérieur)', 'journées (?:européennes )?du patrimoine',
  '(?:parc|jardin)s? [^.]{0,40}ouvert',
);
/** A residence this famous is open unless its description says otherwise. */
const FAMOUS_CASTLE_POPULARITY = 730;
/** So is any standing château this famous. Below it, many are only ramparts or are private. */
const MAJOR_CASTLE_POPULARITY = 780;
const CHATEAU_NAME = compileWords('château');

export type DescribedPlace = Pick<Place, 'name' | 'category'> &
  Partial<Pick<Place, 'labels' | 'descriptionFr' | 'descriptionEn' | 'popularity'>>;

function isIndoorMuseum({ name, descriptionFr }: DescribedPlace, hasLabel: boolean): boolean {
  if (CLOSED_MUSEUM.test(descriptionFr ?? '') && !REOPENED.test(descriptionFr ?? '')) return false;
  // The definition of the place in an encyclopedia's first sentence.
  const definition = /^[^.]*? (?:est|sont|était) ([^.]{1,60})/.exec(descriptionFr ?? '')?.[1] ?? '';
  const subjects = [name, definition];
  if (subjects.some((text) => OUTDOOR_SUBJECT.test(text.replace(LEADING_WORDS, '')))) return false;
  const isMuseum = hasLabel || MUSEUM.test(`${name} ${descriptionFr}`);
  return isMuseum || subjects.some((text) => BUILDING.test(text));
}

/** True only on evidence of rooms to visit, since no source states that a place is indoors. */
export function isIndoorPlace(place: DescribedPlace): boolean {
  const { name, category, labels = [], popularity = 0 } = place;
  const text = [name, place.descriptionFr, place.descriptionEn].join(' ');
  const hasLabel = INTERIOR_LABELS.some((label) => labels.includes(label));
  if (OUTDOOR_NAME.test(name) || OPEN_AIR.test(text)) return false;
  if (category === 'museum') return isIndoorMuseum(place, hasLabel);
  if (category !== 'castle' || NO_PUBLIC_ROOM.test(text)) return false;
  if (popularity >= MAJOR_CASTLE_POPULARITY && CHATEAU_NAME.test(name)) return true;
  const isOpen = popularity >= FAMOUS_CASTLE_POPULARITY || OPEN_TO_VISITORS.test(text);
  return hasLabel || INTERIOR.test(text) || (isOpen && RESIDENCE.test(text));
}
