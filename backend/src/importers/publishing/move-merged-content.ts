import type { Database } from '../../infrastructure/database/database';
import { redirectDangers } from '../../modules/dangers/dangers.service';
import { redirectListingReports } from '../../modules/moderation/reports.service';
import { redirectPhotos } from '../../modules/photos/photos.service';
import { redirectReviews } from '../../modules/reviews/reviews.service';

/**
 * For each table with a foreign key to `places`: how its rows follow `place_redirects` after a
 * merge, or null when they stay. A test fails when a table is missing here.
 */
export const MERGE_HANDLERS: Record<string, ((transaction: Database) => Promise<void>) | null> = {
  dangers: redirectDangers,
  imported_places: null,
  listing_reports: redirectListingReports,
  photos: redirectPhotos,
  place_redirects: null,
  place_weather: null,
  reviews: redirectReviews,
  submissions: null,
  trails: null,
};

export async function moveMergedContent(transaction: Database): Promise<void> {
  for (const moveRows of Object.values(MERGE_HANDLERS)) await moveRows?.(transaction);
}
