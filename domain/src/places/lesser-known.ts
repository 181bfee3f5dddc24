import type { PlaceLabel } from './place-label';

/** The values of the "Lesser-known places" rule, which docs/user/exploring.md describes. */
export const LESSER_KNOWN_LIMITS = {
  /** Exclusive. */
  maxPopularity: 450,
  /** An average rating from this value up is a qualifying criterion. */
  goodRating: 4,
  /** An average rating below this value excludes the place. */
  minRating: 3,
  /** In characters. Shorter descriptions mostly state the type and the commune. */
  minDescriptionLength: 200,
} as const;

/** These labels imply fame, or no public access. Any other label qualifies the place. */
export const LESSER_KNOWN_EXCLUDED_LABELS: readonly PlaceLabel[] = [
  'unesco',
  'grand_site',
  'national_park',
  'most_beautiful_village',
  'private_property',
];
