import { RATING_MAX } from './review';

/** A rating above this raises popularity, and a lower one offsets the good ratings. */
const NEUTRAL_RATING = 2.5;

/** Points for each doubling of the five-star reviews, and of the explorers who added a photo. */
const REVIEW_POINTS = 160;
const PHOTO_POINTS = 40;

/**
 * About the 400th place of France. Points shrink as notability nears it, so that a lesser place
 * needs about twenty five-star reviews to pass it.
 */
const NOTABILITY_CEILING = 700;
const MIN_POINT_SHARE = 0.02;

/** Totals over the visible reviews and photos of one place. */
export interface CommunityActivity {
  ratingCount: number;
  ratingSum: number;
  photographerCount: number;
}

/** Returns the points that in-app activity adds to `notability` in a place's popularity. */
export function computeCommunityScore(
  { ratingCount, ratingSum, photographerCount }: CommunityActivity,
  notability: number,
): number {
  const reviewWeight = (ratingSum - NEUTRAL_RATING * ratingCount) / (RATING_MAX - NEUTRAL_RATING);
  const points =
    REVIEW_POINTS * Math.log2(1 + Math.max(0, reviewWeight)) +
    PHOTO_POINTS * Math.log2(1 + photographerCount);
  return Math.round(points * Math.max(MIN_POINT_SHARE, 1 - notability / NOTABILITY_CEILING));
}
