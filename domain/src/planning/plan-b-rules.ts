import type { PlaceCategory } from '../places/category';
import type { Place, PlaceSummary } from '../places/place';
import type { PlaceFilter } from '../places/place-query';
import { TRAIL_DIFFICULTIES } from '../trails/trail-attributes';

export const PLAN_B_LIMITS = {
  /** Places in each of the two lists. */
  placeCount: 3,
  similarRadiusKm: 60,
  indoorRadiusKm: 40,
} as const;

/** Whole words, also matched with a final "s". Caves and gorges flood when it rains upstream. */
// prettier-ignore
export const FLOOD_PRONE_WORDS = [
  'gorge', 'canyon', 'clue', 'défilé', 'ravin', 'grotte', 'gouffre', 'aven', 'caverne', 'cave',
  'souterrain', 'souterraine',
];
export const RUIN_WORDS = ['ruine', 'ruiné', 'ruinée', 'vestige', 'restes', 'ruin', 'ruined'];
export const OPEN_AIR_WORDS = ['plein air', 'plein-air', 'ciel ouvert', 'open-air'];
export const OUTDOOR_NAME_WORDS = ['jardin', 'parc', 'site archéologique', 'site gallo-romain'];

/** No source states that a castle is roofed and open, so one of these must imply it. */
export const INDOOR_CASTLE_LABELS = ['museum_of_france', 'illustrious_house'];
export const INDOOR_CASTLE_WORDS = ['abrite un musée', 'abrite le musée', 'château-musée'];

export function hasIndoorVisit({ name, description, labels }: Place): boolean {
  const text = [name, description].join(' ').toLowerCase();
  return (
    INDOOR_CASTLE_LABELS.some((label) => labels.includes(label)) ||
    INDOOR_CASTLE_WORDS.some((word) => text.includes(word))
  );
}

const SIMILAR_CATEGORIES: Partial<Record<PlaceCategory, PlaceCategory[]>> = {
  beach: ['beach', 'lake'],
  lake: ['lake', 'beach'],
  waterfall: ['waterfall', 'lake'],
  cave: ['natural_site'],
  panorama: ['panorama', 'viewpoint'],
  viewpoint: ['viewpoint', 'panorama'],
};

const MAX_DURATION_RATIO = 1.5;
/** A hike of up to this duration may replace any other. */
const SHORT_HIKE_DURATION_MIN = 180;

/** A hike is replaced only by one that is no harder and not much longer. */
export function createSimilarityFilter({
  category,
  trail,
}: Pick<PlaceSummary, 'category' | 'trail'>): Pick<
  PlaceFilter,
  'category' | 'difficulty' | 'maxDurationMin'
> {
  if (category !== 'trail') return { category: SIMILAR_CATEGORIES[category] ?? [category] };
  const difficultyIndex = TRAIL_DIFFICULTIES.indexOf(trail?.difficulty ?? 'moderate');
  return {
    difficulty: TRAIL_DIFFICULTIES.slice(0, difficultyIndex + 1),
    maxDurationMin: Math.max(
      SHORT_HIKE_DURATION_MIN,
      Math.round((trail?.durationMin ?? 0) * MAX_DURATION_RATIO),
    ),
  };
}
