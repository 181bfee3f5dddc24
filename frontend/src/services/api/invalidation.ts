import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import {
  ACCOUNT_KEY,
  EXPLORER_CONTENT_KEYS,
  listEndpointKeys,
  matchesAnyKey,
  MODERATION_KEY,
  PLACE_KEYS,
} from './queryKeys';

const CHALLENGE_KEYS = listEndpointKeys(
  'getChallenge',
  'getCurrentChallenge',
  'listPastChallenges',
  'listChallengeEntries',
);
const DANGER_KEYS = listEndpointKeys('listDangers', 'listPlaceDangers');
const REPLY_KEYS = listEndpointKeys('listReplies');
const EXPLORER_KEYS = [...listEndpointKeys('getExplorer'), ...EXPLORER_CONTENT_KEYS];
/** The queries that show contributions of every kind. */
const FEED_KEYS = [...listEndpointKeys('listReviewQueue'), ...EXPLORER_KEYS];
/** The queries that show a place's name, rating or cover photo. */
const SUMMARY_KEYS = [...PLACE_KEYS, ...listEndpointKeys('listClusters', 'getPlanB')];
/** The queries that show a review or its reply count. */
const REVIEW_KEYS = [...listEndpointKeys('listPlaceReviews', 'getReview'), ...FEED_KEYS];
/** The queries that show anything that a user wrote. */
const CONTENT_KEYS = [
  ...SUMMARY_KEYS,
  ...REVIEW_KEYS,
  ...REPLY_KEYS,
  ...CHALLENGE_KEYS,
  ...DANGER_KEYS,
];

interface Invalidation {
  /** The lists from which the write is made. It stays pending until they are refetched. */
  awaitedKeys: QueryKey[];
  backgroundKeys: QueryKey[];
}

/** The queries that each kind of write invalidates, from any user or device. */
const INVALIDATIONS = {
  review: {
    awaitedKeys: [ACCOUNT_KEY],
    backgroundKeys: [...SUMMARY_KEYS, ...REVIEW_KEYS, MODERATION_KEY],
  },
  reply: {
    awaitedKeys: REPLY_KEYS,
    backgroundKeys: [...REVIEW_KEYS, ACCOUNT_KEY, MODERATION_KEY],
  },
  photo: {
    awaitedKeys: [ACCOUNT_KEY, ...CHALLENGE_KEYS],
    backgroundKeys: [...SUMMARY_KEYS, ...FEED_KEYS, MODERATION_KEY],
  },
  submission: {
    awaitedKeys: [ACCOUNT_KEY],
    backgroundKeys: [...SUMMARY_KEYS, ...FEED_KEYS, MODERATION_KEY],
  },
  // `updateCachedContent` patches the lists in place, since a refetch would reorder them.
  vote: {
    awaitedKeys: [],
    backgroundKeys: [...listEndpointKeys('getExplorer', 'getReview'), MODERATION_KEY],
  },
  // A vote whose flag hides its target.
  hiding: { awaitedKeys: [], backgroundKeys: [...CONTENT_KEYS, MODERATION_KEY] },
  danger: { awaitedKeys: DANGER_KEYS, backgroundKeys: [MODERATION_KEY] },
  report: { awaitedKeys: [], backgroundKeys: [MODERATION_KEY] },
  challenge: {
    awaitedKeys: [MODERATION_KEY],
    backgroundKeys: [...CHALLENGE_KEYS, ...EXPLORER_KEYS],
  },
  decision: {
    awaitedKeys: [],
    backgroundKeys: [...CONTENT_KEYS, ...listEndpointKeys('getTrail'), ACCOUNT_KEY, MODERATION_KEY],
  },
  block: { awaitedKeys: [ACCOUNT_KEY, ...EXPLORER_KEYS], backgroundKeys: CONTENT_KEYS },
  displayName: {
    awaitedKeys: [],
    backgroundKeys: [...CONTENT_KEYS, ACCOUNT_KEY, MODERATION_KEY],
  },
  inbox: {
    awaitedKeys: listEndpointKeys('listNotifications', 'getUnreadSummary'),
    backgroundKeys: [],
  },
  // Any write whose live event was missed while the connection was down.
  missedEvents: { awaitedKeys: [], backgroundKeys: [...DANGER_KEYS, ACCOUNT_KEY, MODERATION_KEY] },
} satisfies Record<string, Invalidation>;

export type WriteKind = keyof typeof INVALIDATIONS;

declare module '@tanstack/react-query' {
  interface Register {
    /** A mutation that writes to the server declares `meta: { writeKind }`. */
    mutationMeta: { writeKind?: WriteKind };
  }
}

/** Invalidation alone reuses a query's first request, whose response may predate the write. */
async function refreshQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Resolves once the `awaitedKeys` of `writeKind` are refetched. Never rejects. */
export function invalidateAfterWrite(
  queryClient: QueryClient,
  writeKind: WriteKind,
): Promise<void> {
  const { awaitedKeys, backgroundKeys } = INVALIDATIONS[writeKind];
  const isAwaited = (query: Query): boolean => matchesAnyKey(query, awaitedKeys);
  void refreshQueries(
    queryClient,
    (query) => matchesAnyKey(query, backgroundKeys) && !isAwaited(query),
  );
  return refreshQueries(queryClient, isAwaited);
}
