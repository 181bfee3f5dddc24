/**
 * Popularity points added for each property of a match. They are finite so that, for "notre dame",
 * the cathedral of Paris outranks an unknown chapel with exactly that name.
 */
export const RELEVANCE_BONUSES = {
  /** The query is the whole name. */
  exactName: 200,
  /** The name starts with the query, or contains its only word or its category words. */
  phrase: 150,
  /** The query describes the place itself rather than its commune. */
  subject: 200,
  /** The last word is complete: "pau" is Pau before it is Saint-Paul. */
  wholeWords: 100,
} as const;
export type RelevanceBonusName = keyof typeof RELEVANCE_BONUSES;

/** Places farther than this (km) are never suggested as nearby. */
export const NEARBY_RADIUS_KM = 50;

/** Popularity points that a nearby place loses each time that (1 km + its distance) doubles. */
export const NEARBY_DISTANCE_PENALTY = 80;

/** The most bonus points that a match can have without the exact name. */
export const MAX_INEXACT_BONUS =
  RELEVANCE_BONUSES.phrase + RELEVANCE_BONUSES.subject + RELEVANCE_BONUSES.wholeWords;

/** Puts first, among the places around a town, the one that the text also names. */
export const NAMED_PLACE_BONUS = 2000;

/** Popularity from which a place is well known. */
export const POPULAR_PLACE_MIN_POPULARITY = 400;

/** Popularity from which other places can be searched around a place. */
export const LOCATION_MIN_POPULARITY = 150;

export function isPopularPlace({ popularity }: { popularity: number }): boolean {
  return popularity >= POPULAR_PLACE_MIN_POPULARITY;
}
