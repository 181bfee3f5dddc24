import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { CONTRIBUTION_ENDPOINTS } from '@vadrouille/domain/api/contributions';
import type { Contribution } from '@vadrouille/domain/contributions/contribution';
import type { Page } from '@vadrouille/domain/http/pagination';
import type { VoteKind } from '@vadrouille/domain/votes/vote';

import { EXPLORER_CONTENT_KEYS, getQueryKey, listEndpointKeys } from '@/services/api/queryKeys';

/** The paged lists whose items show `VoteButtons`. */
const VOTABLE_QUERY_KEYS = [
  ...listEndpointKeys(
    'listPlaceReviews',
    'listReviewQueue',
    'listChallengeEntries',
    'listReplies',
    'listPlacePhotos',
  ),
  ...EXPLORER_CONTENT_KEYS,
];

/** Returns `content` with the user's vote replaced by `kind`. Idempotent. */
export function applyVote(content: Contribution, kind: VoteKind | null): Contribution {
  const helpfulChange = Number(kind === 'helpful') - Number(content.viewerVote === 'helpful');
  return { ...content, viewerVote: kind, helpful: content.helpful + helpfulChange };
}

/** Updates `contentId` in every cached list, or removes it when `updateContent` returns null. */
export function updateCachedContent(
  queryClient: QueryClient,
  contentId: string,
  updateContent: (content: Contribution) => Contribution | null,
): void {
  function updatePage(page: Page<Contribution>): Page<Contribution> {
    const items = page.items.flatMap((item) =>
      item.id === contentId ? (updateContent(item) ?? []) : item,
    );
    return { ...page, items };
  }

  queryClient.setQueryData<Contribution>(
    getQueryKey(CONTRIBUTION_ENDPOINTS.getReview, { params: { id: contentId } }),
    (review) => review && (updateContent(review) ?? review),
  );

  for (const queryKey of VOTABLE_QUERY_KEYS) {
    queryClient.setQueriesData<InfiniteData<Page<Contribution>>>(
      { queryKey },
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
    // Setting data marks a list as fresh, although its other items were not refetched.
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    // A response already in flight may predate the update, and would revert it.
    void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
  }
}
