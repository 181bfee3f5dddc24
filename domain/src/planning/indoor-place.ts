import type { Place } from '../places/place';

/** Whole words, also matched with a final "s". Caves and gorges flood when it rains upstream. */
// prettier-ignore
export const FLOOD_PRONE_WORDS = [
  'gorge', 'canyon', 'clue', 'défilé', 'ravin', 'grotte', 'gouffre', 'aven', 'caverne', 'cave',
  'souterrain', 'souterraine',
];
export const RUIN_WORDS = ['ruine', 'ruiné', 'ruinée', 'vestige', 'restes', 'ruin', 'ruined'];

/** The sources classify zoos, heritage railways and excavations as museums. */
// prettier-ignore
export const OPEN_AIR_WORDS = [
  'plein air', 'plein-air', 'ciel ouvert', 'open-air', 'parc zoologique', 'parc animalier',
  'parc ornithologique', 'parc archéologique', 'est un site archéologique',
];
// prettier-ignore
export const OUTDOOR_NAME_WORDS = [
  ...FLOOD_PRONE_WORDS, ...RUIN_WORDS, 'jardin', 'parc', 'site archéologique', 'site gallo-romain',
  'zoo', 'cimetière', 'tramway', 'chemin de fer de', 'chemin de fer du',
];

/** No source states that a castle is roofed and open, so one of these must imply it. */
export const INDOOR_CASTLE_LABELS = ['museum_of_france', 'illustrious_house'];
export const INDOOR_CASTLE_WORDS = ['abrite un musée', 'abrite le musée', 'château-musée'];

/** The pattern is valid in JavaScript and PostgreSQL. It skips the end of a name such as Pont-Aven. */
export function createWordPattern(words: readonly string[]): string {
  // PostgreSQL is several times slower with a lookbehind or a lookahead.
  return `(?:^|[^a-zà-ÿ-])(?:${words.join('|')})s?(?:$|[^a-zà-ÿ])`;
}

function hasWord(text: string, words: readonly string[]): boolean {
  return new RegExp(createWordPattern(words), 'i').test(text);
}

type DescribedPlace = Pick<Place, 'name' | 'category'> &
  Partial<Pick<Place, 'labels' | 'descriptionFr' | 'descriptionEn'>>;

/** The server's `listIndoorPlaces` applies the same rule in SQL. */
export function isIndoorPlace(place: DescribedPlace): boolean {
  const { name, category, labels = [] } = place;
  const text = [name, place.descriptionFr, place.descriptionEn].join(' ');
  if (hasWord(name, OUTDOOR_NAME_WORDS) || hasWord(text, OPEN_AIR_WORDS)) return false;
  if (category !== 'castle') return category === 'museum';
  const hasMuseum =
    INDOOR_CASTLE_LABELS.some((label) => labels.includes(label)) ||
    hasWord(text, INDOOR_CASTLE_WORDS);
  return hasMuseum && !hasWord(text, RUIN_WORDS);
}
